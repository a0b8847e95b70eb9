package notify

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// Route says which of a recipient's contacts a message may use.
type Route string

// The routes.
const (
	// RouteSMSOrEmail uses email when SMS cannot reach the recipient today. It is the default.
	RouteSMSOrEmail  Route = "sms_or_email"
	RouteSMSAndEmail Route = "sms_and_email"
	RouteSMS         Route = "sms"
	RouteEmail       Route = "email"
)

// Dispatch is what the messages of one send have in common. Only Kind is required.
type Dispatch struct {
	Kind    Kind
	Route   Route
	EventID uuid.UUID
	// HostID is the host whose SMS limit and unsubscribed addresses apply.
	HostID uuid.UUID
	// PreviousHostIDs are the event's earlier hosts, whose unsubscribed addresses apply too.
	PreviousHostIDs []uuid.UUID
	// BatchID groups the outcomes. For a recipient who is a guest, it defaults to GetNoticeBatchID.
	BatchID uuid.UUID
	// PaymentID is the payment whose payer receives the messages.
	PaymentID uuid.UUID
	// StaleAt is the time after which the messages are not sent.
	StaleAt *time.Time
	// IsScheduled defers the bulk SMS past the limit, because no host is there to see a refusal.
	IsScheduled bool
}

// Recipient is a person's contacts and what they are told.
type Recipient struct {
	Content
	Phone   *string
	Email   *string
	GuestID uuid.UUID
	// BatchID and PaymentID, if set, replace those of the Dispatch.
	BatchID   uuid.UUID
	PaymentID uuid.UUID
}

// Summary counts the recipients of a send, and the SMS and emails that reach them.
type Summary struct {
	ReachedCount     int
	UnreachableCount int
	// CauseByGuestID has an entry for each unreachable guest.
	CauseByGuestID map[uuid.UUID]string
	SMSCount       int
	// DeferredCount is the part of SMSCount that waits for another day's limit.
	DeferredCount int
	EmailCount    int
}

// Preview is the Summary of a send that has not happened.
type Preview struct {
	Summary
	RemainingSMSCount int
}

// SendMessages stores the messages of each recipient in tx, and delivers them after it commits.
// Bulk SMS past a daily limit are refused as a whole. Other SMS wait, in order, for the first day with room.
func (s *Service) SendMessages(tx *gorm.DB, dispatch Dispatch, recipients ...Recipient) (Summary, error) {
	if len(recipients) == 0 {
		return Summary{}, nil
	}
	plan, err := s.planWithinQuota(tx, dispatch, recipients)
	if err != nil {
		return Summary{}, err
	}
	if err := plan.addPushes(tx, recipients); err != nil {
		return Summary{}, err
	}
	if err := tx.Create(&plan.messages).Error; err != nil {
		return Summary{}, fmt.Errorf("store %d messages of kind %s: %w", len(plan.messages), dispatch.Kind, err)
	}
	for channel := range plan.channels {
		database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(channel.GetSweepName()) })
	}
	return plan.Summary, nil
}

// PreviewMessages counts what SendMessages would send, and writes nothing.
func (s *Service) PreviewMessages(db *gorm.DB, dispatch Dispatch, recipients ...Recipient) (Preview, error) {
	plan, err := s.buildPlan(db, dispatch, recipients, math.MaxInt)
	if err != nil {
		return Preview{}, err
	}
	remainingCount, err := s.countRemainingSMS(db, dispatch.HostID)
	return Preview{Summary: plan.Summary, RemainingSMSCount: remainingCount}, err
}

// CanReach reports whether a notice can be sent to one of the contacts.
func (s *Service) CanReach(phone, email *string) bool {
	return email != nil || s.describeSMSRefusal(phone) == ""
}

func (s *Service) planWithinQuota(tx *gorm.DB, dispatch Dispatch, recipients []Recipient) (*sendPlan, error) {
	plan, err := s.buildPlan(tx, dispatch, recipients, math.MaxInt)
	if err != nil {
		return nil, err
	}
	kindPolicy := policyByKind[dispatch.Kind]
	if plan.SMSCount == 0 || kindPolicy.isQuotaExempt {
		return plan, nil
	}
	if kindPolicy.isBulk && !dispatch.IsScheduled {
		return plan, s.reserveHostSMS(tx, dispatch.HostID, plan.SMSCount)
	}
	reservedCount, err := s.reserveAvailableSMS(tx, dispatch.HostID, plan.SMSCount)
	if err != nil || reservedCount == plan.SMSCount {
		return plan, err
	}
	return s.buildPlan(tx, dispatch, recipients, reservedCount)
}

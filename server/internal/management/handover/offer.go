package handover

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/auth"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// Offer proposes an event to the user who has verified its Phone or Email. It is kept for the audit trail once it has ended.
type Offer struct {
	ID       uuid.UUID
	Sequence int64 `gorm:"->"`
	EventID  uuid.UUID
	// SenderID is the event's host for as long as the offer is open.
	SenderID uuid.UUID
	Phone    *string
	Email    *string
	// RecipientName is what the sender typed. The name on the recipient's account is not revealed before they accept.
	RecipientName string
	// Status stays open past ExpiresAt until the sweep runs, so decisions use getStatusAt.
	Status    api.HandoverStatus
	ExpiresAt time.Time
}

// TableName implements GORM's Tabler.
func (Offer) TableName() string { return "handover_offers" }

var actionByStatus = map[api.HandoverStatus]audit.Action{
	api.HandoverStatusOpen:      audit.ActionOfferHandover,
	api.HandoverStatusAccepted:  audit.ActionAcceptHandover,
	api.HandoverStatusDeclined:  audit.ActionDeclineHandover,
	api.HandoverStatusCancelled: audit.ActionCancelHandover,
	api.HandoverStatusExpired:   audit.ActionExpireHandover,
}

var closedMessageByStatus = map[api.HandoverStatus]string{
	api.HandoverStatusAccepted:  "This handover has already been accepted.",
	api.HandoverStatusDeclined:  "You declined this handover. Ask the host to send it again.",
	api.HandoverStatusCancelled: "The host has cancelled this handover.",
	api.HandoverStatusExpired:   "This handover has expired. Ask the host to send it again.",
}

func newClosedError(status api.HandoverStatus) error {
	return apperror.Conflict("handover_closed", closedMessageByStatus[status])
}

func (o Offer) getStatusAt(now time.Time) api.HandoverStatus {
	if o.Status == api.HandoverStatusOpen && !now.Before(o.ExpiresAt) {
		return api.HandoverStatusExpired
	}
	return o.Status
}

// getContact is empty after the recipient's erasure.
func (o Offer) getContact() string {
	return text.FromOptional(cmp.Or(o.Phone, o.Email))
}

// selectReceivedOffers leaves out the user's own offer to a contact that they verified afterwards.
func selectReceivedOffers(db *gorm.DB, user auth.User) *gorm.DB {
	return db.Model(&Offer{}).Where("phone = ? OR email = ?", user.Phone, user.Email).Where("sender_id <> ?", user.ID)
}

// findLatestOffer returns the newest offer of eventID that query selects. Only an event's newest offer can be open.
func findLatestOffer(query *gorm.DB, eventID uuid.UUID) (offer Offer, isFound bool, err error) {
	result := query.Where("event_id = ?", eventID).Order("sequence DESC").Limit(1).Find(&offer)
	if result.Error != nil {
		return Offer{}, false, fmt.Errorf("read latest offer of event %s: %w", eventID, result.Error)
	}
	return offer, result.RowsAffected == 1, nil
}

// closeOffer gives a locked, open offer its final status, and stops its message if that is still unsent.
func (s *Service) closeOffer(tx *gorm.DB, offer Offer, status api.HandoverStatus) error {
	if err := tx.Model(&offer).Update("status", status).Error; err != nil {
		return fmt.Errorf("set status of offer %s to %s: %w", offer.ID, status, err)
	}
	if err := s.Notify.ExpireMessages(tx, offer.EventID, notify.KindHandoverOffer); err != nil {
		return err
	}
	return s.recordStatus(tx, offer, status)
}

func (s *Service) recordStatus(tx *gorm.DB, offer Offer, status api.HandoverStatus) error {
	return audit.Record(tx, audit.Entry{EventID: offer.EventID, Action: actionByStatus[status], ReferenceID: &offer.ID, CreatedAt: s.Clock.Now()})
}

package operator

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

const maxReasonLength = 500

// ActionRequest is an operator's action on an event.
type ActionRequest struct {
	Operator string
	Action   audit.Action
	EventID  uuid.UUID
	// RefundID is required by ActionRetryRefund and ActionPayRefund.
	RefundID uuid.UUID
	Reason   string
}

// PerformAction applies request and appends it to the audit trail, in one transaction.
func (s *Service) PerformAction(ctx context.Context, request ActionRequest) error {
	reason, err := parseReason(request.Reason)
	if err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.Events.LockEvent(tx, request.EventID)
		if err != nil {
			return err
		}
		entry, err := s.applyAction(tx, event, request)
		if err != nil {
			return err
		}
		entry.EventID, entry.Action, entry.CreatedAt = event.ID, request.Action, s.Clock.Now()
		entry.Operator, entry.Reason = request.Operator, reason
		return audit.Record(tx, entry)
	})
}

// ResolveTransfer ends the task of a transfer that matched no event. It has no audit trail, so its row keeps the reason.
func (s *Service) ResolveTransfer(ctx context.Context, transferID uuid.UUID, operatorEmail, reasonInput string) error {
	reason, err := parseReason(reasonInput)
	if err != nil {
		return err
	}
	return s.Payments.ResolveUnmatchedTransfer(s.DB.WithContext(ctx), transferID, operatorEmail, reason)
}

func parseReason(input string) (string, error) {
	reason := text.CleanLine(input)
	if reason == "" {
		return "", apperror.InvalidField("reason", "Give a reason. It’s kept in the audit trail.")
	}
	if utf8.RuneCountInString(reason) > maxReasonLength {
		return "", apperror.InvalidField("reason", fmt.Sprintf("A reason can have at most %d characters.", maxReasonLength))
	}
	return reason, nil
}

// applyAction returns the fields of the audit entry that are particular to the action.
func (s *Service) applyAction(tx *gorm.DB, event events.Event, request ActionRequest) (audit.Entry, error) {
	switch request.Action {
	case audit.ActionFreezeWallet:
		return audit.Entry{}, events.SetWalletFrozen(tx, event.ID, true)
	case audit.ActionUnfreezeWallet:
		return audit.Entry{}, events.SetWalletFrozen(tx, event.ID, false)
	case audit.ActionRetryRefund:
		refund, err := s.Payments.RetryRefund(tx, event.ID, request.RefundID)
		return audit.Entry{ReferenceID: &refund.ID, AmountKobo: refund.AmountKobo}, err
	case audit.ActionPayRefund:
		refund, err := s.Payments.PayUnfundedRefund(tx, event.ID, request.RefundID)
		return audit.Entry{ReferenceID: &refund.ID, AmountKobo: refund.AmountKobo}, err
	case audit.ActionDismissReports:
		return audit.Entry{}, s.Safety.ResolveReports(tx, event.ID)
	case audit.ActionTakeDown:
		return audit.Entry{Detail: "Its title was “" + event.Title + "”"}, s.Safety.TakeDownEvent(tx, event)
	case audit.ActionAddNote:
		return audit.Entry{}, nil
	default:
		return audit.Entry{}, apperror.NotFound("action")
	}
}

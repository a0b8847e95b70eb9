package payouts

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
)

const (
	causeAwaitingApproval = "Ariya still has to approve this transfer. You don’t need to do anything."
	causeNotApproved      = "The transfer wasn’t approved. Please withdraw again."
	causeUnavailable      = "We can’t send transfers right now. Please try again later."
)

// causesByProviderStatus tells the host why a payout is waiting or has failed.
var causesByProviderStatus = map[string]string{
	paystack.TransferOTP:          causeAwaitingApproval,
	paystack.TransferReceived:     causeAwaitingApproval,
	paystack.TransferAbandoned:    causeNotApproved,
	paystack.TransferBlocked:      causeNotApproved,
	paystack.TransferRejected:     causeNotApproved,
	paystack.TransferFailed:       "The transfer couldn’t reach your bank. Please try again later.",
	paystack.TransferReversed:     "Your bank sent the money back. Check that the account can receive this amount.",
	paystack.CodeInvalidRecipient: "This account couldn’t receive the transfer. Add your bank account again.",
}

// Payout is a withdrawal to the host's bank. Its ID is the reference of the Paystack transfer.
type Payout struct {
	ID      uuid.UUID
	EventID uuid.UUID
	// HostID is the host who requested it, and who may since have handed the event over.
	HostID     uuid.UUID
	AmountKobo int64
	Recipient
	Status api.PayoutStatus
	// ProviderStatus is Paystack's last transfer status, or the code of its refusal.
	ProviderStatus string
	AttemptCount   int
	// CheckDueAt is when the transfer is next sent or verified. It is nil when polling has ended.
	CheckDueAt  *time.Time
	CreatedAt   time.Time
	CompletedAt *time.Time
}

// describeCause is empty when the status needs no explanation.
func (p Payout) describeCause() string {
	cause, isKnown := causesByProviderStatus[p.ProviderStatus]
	if !isKnown && p.Status == api.PayoutStatusFailed {
		return causeUnavailable
	}
	return cause
}

func (p Payout) toWithdrawal() wallet.Withdrawal {
	return wallet.Withdrawal{EventID: p.EventID, PayoutID: p.ID, BankName: p.BankName, AmountKobo: p.AmountKobo}
}

// HasOpenPayouts reports whether a payout of eventID is neither paid nor failed.
func HasOpenPayouts(db *gorm.DB, eventID uuid.UUID) (bool, error) {
	var openCount int64
	err := db.Model(&Payout{}).Where("event_id = ? AND status IN ('requested', 'processing')", eventID).Count(&openCount).Error
	return openCount > 0, err
}

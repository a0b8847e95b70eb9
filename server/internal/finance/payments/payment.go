package payments

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

// Payment is one checkout, or one transfer to an event's account. Its ID is the payer's secret and must not reach the host.
type Payment struct {
	ID         uuid.UUID
	EventID    uuid.UUID
	Kind       api.PaymentKind
	AmountKobo int64
	Status     api.PaymentStatus

	// PayerName is empty for an anonymous payer.
	PayerName  string
	PayerEmail *string
	PayerPhone *string
	OriginPath string
	// PayerUserID is the signed-in payer. It is nil for an anonymous gift.
	PayerUserID *uuid.UUID

	// IsAccountTransfer marks a payment without a checkout. Its CreatedAt is Paystack's paid_at.
	IsAccountTransfer bool
	// SenderName keeps the PayerName of a transfer while the host hides it.
	SenderName string

	// CheckoutURL is empty until Paystack has created the checkout.
	CheckoutURL     string
	ProviderRef     string
	ProviderID      int64
	ProviderStatus  string
	ProviderFeeKobo int64
	PlatformFeeKobo int64

	DeclineReason string
	// RefusalReason is set on a succeeded payment that was refunded in place of being credited.
	RefusalReason api.RefusalReason
	// ReturnReason is set on an unconfirmed payment whose money Paystack has sent back.
	ReturnReason api.ReturnReason
	// Mismatch tells the operator why a charge was not credited.
	Mismatch string

	VerifyCount int
	VerifyDueAt *time.Time
	// PolledAt is when the payer's polling last asked Paystack.
	PolledAt    *time.Time
	CreatedAt   time.Time
	CompletedAt *time.Time
}

// IsFulfilled reports whether the payer received what they paid for, even if a refund followed.
func (p Payment) IsFulfilled() bool {
	return p.Status == api.PaymentStatusSucceeded && p.RefusalReason == ""
}

// IsInProgress reports whether the payer's money may be on its way.
func (p Payment) IsInProgress() bool {
	return p.Status == api.PaymentStatusPending && (paystack.IsInProgress(p.ProviderStatus) || p.Mismatch != "")
}

// BuildReceiptURL returns the permanent status page of a payment.
func (s *Service) BuildReceiptURL(paymentID uuid.UUID) string {
	return s.PublicURL + "/p/" + paymentID.String()
}

// GetPayment returns a payment as it is stored. db may be a transaction.
func (s *Service) GetPayment(db *gorm.DB, paymentID uuid.UUID) (Payment, error) {
	return database.TakeRow[Payment](db.Where("id = ?", paymentID), "payment")
}

// findByReference finds nothing for a new transfer, and for a charge that another product made on the same Paystack account.
func findByReference(db *gorm.DB, reference string) (payment Payment, isFound bool, err error) {
	result := db.Where("provider_ref = ?", reference).Find(&payment)
	return payment, result.RowsAffected == 1, result.Error
}

package orders

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/finance/payments"
)

// Method is how the money for an order arrived.
type Method string

// MethodOnline is a checkout, whose money is in the wallet. Staff record the money of every other method.
const MethodOnline Method = "online"

// Payment is one amount towards an order. Its JSON names are the columns of order_payments.
type Payment struct {
	ID      uuid.UUID `json:"id"`
	OrderID uuid.UUID `json:"order_id"`
	// PaymentID is set for MethodOnline. It is the payer's secret and must not reach the host.
	PaymentID  *uuid.UUID `json:"payment_id"`
	Method     Method     `json:"method"`
	AmountKobo int64      `json:"amount_kobo"`
	// KeptKobo was received, and is neither returned nor owed to the buyer. An open dispute claims DisputedKobo of it.
	KeptKobo     int64      `json:"kept_kobo"`
	DisputedKobo int64      `json:"disputed_kobo"`
	ReceivedAt   *time.Time `json:"received_at"`
	RecordedBy   *uuid.UUID `json:"recorded_by"`
	VoidedAt     *time.Time `json:"voided_at"`
	VoidReason   string     `json:"void_reason"`
	// HandedBackKobo is the refunded part of recorded money that staff have returned in person.
	HandedBackKobo int64 `json:"handed_back_kobo"`
}

// TableName implements gorm's schema.Tabler.
func (Payment) TableName() string { return "order_payments" }

func newCheckout(orderID uuid.UUID, payment payments.Payment) Payment {
	return Payment{ID: uuid.New(), OrderID: orderID, PaymentID: &payment.ID, Method: MethodOnline, AmountKobo: payment.AmountKobo}
}

// sumKeptKobo is PaidKobo with the disputed money.
func (o Order) sumKeptKobo() (keptKobo int64) {
	for _, payment := range o.Payments {
		keptKobo += payment.KeptKobo
	}
	return keptKobo
}

package gifts

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/text"
)

// Order describes a gift that is about to be paid for.
type Order struct {
	Event          events.Event
	Kind           api.GiftKind
	FundID         *uuid.UUID
	RegistryItemID *uuid.UUID
	Pledge         *PledgeReference
	AmountKobo     int64
	// Giver and PayerEmail are raw input. StartCheckout validates them.
	Giver      GiverInput
	PayerEmail *string
	// InviteToken is that of the personal link which led to the gift.
	InviteToken *string

	// These fields are those of payments.Order.
	ExpectedAmountKobo *int64
	PreviousPaymentID  *uuid.UUID
	IdempotencyKey     uuid.UUID
	RequestBody        any
	OriginPath         string
	Prepare            func(tx *gorm.DB, payment payments.Payment) error
}

// StartCheckout creates a pending gift and its checkout.
func (s *Service) StartCheckout(ctx context.Context, order Order) (api.Checkout, error) {
	giver, err := ParseGiver(order.Giver)
	if err != nil {
		return api.Checkout{}, err
	}
	payerEmail, err := parsePayerEmail(text.FromOptional(order.PayerEmail))
	if err != nil {
		return api.Checkout{}, err
	}
	return s.Payments.StartCheckout(ctx, payments.Order{
		Event:              order.Event,
		Kind:               api.PaymentKind(order.Kind),
		AmountKobo:         order.AmountKobo,
		ExpectedAmountKobo: order.ExpectedAmountKobo,
		PreviousPaymentID:  order.PreviousPaymentID,
		IdempotencyKey:     order.IdempotencyKey,
		RequestBody:        order.RequestBody,
		PayerName:          text.FromOptional(giver.DisplayName),
		PayerUserID:        findGiverUserID(ctx, giver),
		PayerEmail:         payerEmail,
		OriginPath:         order.OriginPath,
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			guestID, err := findGuestID(ctx, tx, order, giver)
			if err != nil {
				return err
			}
			if err := order.Prepare(tx, payment); err != nil {
				return err
			}
			gift := newPendingGift(order, giver, payment)
			gift.GuestID = cmp.Or(gift.GuestID, guestID)
			return s.insertGift(tx, order.Event, gift, payment.CreatedAt)
		},
	})
}

// insertGift stores gift in the round that was active at givenAt. A registry purchase pays for an item, so it takes no round.
func (s *Service) insertGift(tx *gorm.DB, event events.Event, gift *Gift, givenAt time.Time) (err error) {
	if gift.Kind != api.GiftKindRegistry {
		if gift.RoundID, err = s.FindRoundID(tx, event, givenAt); err != nil {
			return err
		}
	}
	return tx.Create(gift).Error
}

// findGiverUserID returns nil for an anonymous gift, even from a signed-in caller.
func findGiverUserID(ctx context.Context, giver Giver) *uuid.UUID {
	user, isSignedIn := auth.FindCaller(ctx)
	if !isSignedIn || giver.DisplayName == nil {
		return nil
	}
	return &user.ID
}

func parsePayerEmail(input string) (*string, error) {
	if text.CleanLine(input) == "" {
		return nil, nil
	}
	email, err := contact.NormalizeEmail("payerEmail", input)
	return &email, err
}

func newPendingGift(order Order, giver Giver, payment payments.Payment) *Gift {
	gift := &Gift{
		ID:             uuid.New(),
		EventID:        payment.EventID,
		PaymentID:      &payment.ID,
		Kind:           order.Kind,
		FundID:         order.FundID,
		RegistryItemID: order.RegistryItemID,
		AmountKobo:     payment.AmountKobo,
		Giver:          giver,
		Status:         StatusPending,
		CreatedAt:      payment.CreatedAt,
	}
	if order.Kind == api.GiftKindSpray {
		gift.NoteCount = countNotes(gift.AmountKobo)
	}
	if order.Pledge != nil {
		order.Pledge.applyTo(gift)
	}
	return gift
}

// FulfillPayment implements payments.Fulfiller: the gift starts to count.
func (s *Service) FulfillPayment(tx *gorm.DB, payment payments.Payment) error {
	return s.updateGift(tx, payment, Gift{Status: StatusSucceeded, SucceededAt: new(s.Clock.Now())})
}

// ReleasePayment implements payments.Fulfiller. A pending gift holds no stock.
func (s *Service) ReleasePayment(*gorm.DB, payments.Payment) error {
	return nil
}

// AdjustPurchase implements payments.Fulfiller: only the part that is neither returned nor disputed counts.
func (s *Service) AdjustPurchase(tx *gorm.DB, payment payments.Payment, remainder payments.Remainder) (deliveredKobo int64, err error) {
	changes := Gift{Status: StatusSucceeded, AmountKobo: remainder.UndisputedKobo}
	if remainder.UndisputedKobo == 0 {
		changes.Status = StatusRefunded
	}
	return remainder.PaidKobo, s.updateGift(tx, payment, changes)
}

// updateGift writes the non-zero fields of changes and notifies the board after commit.
func (s *Service) updateGift(tx *gorm.DB, payment payments.Payment, changes Gift) error {
	return tx.Model(&Gift{}).Where("payment_id = ?", payment.ID).Updates(changes).Error
}

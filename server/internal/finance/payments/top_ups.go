package payments

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
)

// minTopUpKobo is the smallest charge that Paystack accepts.
const minTopUpKobo = 50 * money.KoboPerNaira

// ComputeTopUpPrice returns the smallest charge that nets shortfallKobo after Paystack's list price.
func ComputeTopUpPrice(shortfallKobo int64) int64 {
	priceKobo := max(shortfallKobo, minTopUpKobo)
	// Adding the fee raises the fee, by less each time.
	for priceKobo-money.EstimateProviderFee(priceKobo) < shortfallKobo {
		priceKobo = shortfallKobo + money.EstimateProviderFee(priceKobo)
	}
	return priceKobo
}

// StartTopUp starts a checkout in which the user of access pays the shortfall of the event's wallet.
func (s *Service) StartTopUp(ctx context.Context, access events.Access, idempotencyKey uuid.UUID) (api.Checkout, error) {
	db := s.DB.WithContext(ctx)
	totals, err := wallet.GetTotals(db, access.Event.ID)
	if err != nil {
		return api.Checkout{}, err
	}
	preview, err := PreviewRefunds(db, access.Event.ID, totals, nil)
	if err != nil {
		return api.Checkout{}, err
	}
	return s.StartCheckout(ctx, Order{
		Event: access.Event, Kind: api.PaymentKindTopUp, AmountKobo: ComputeTopUpPrice(preview.ShortfallKobo),
		IdempotencyKey: idempotencyKey, RequestBody: access.User.ID,
		PayerName: access.User.DisplayName, PayerEmail: access.User.Email, PayerPhone: access.User.Phone, PayerUserID: &access.User.ID,
		// A replay skips Prepare, so it returns its checkout even after that has covered the shortfall.
		Prepare: func(*gorm.DB, Payment) error {
			if preview.ShortfallKobo == 0 {
				return apperror.Conflict("no_shortfall", "This wallet already covers its refunds.")
			}
			return nil
		},
	})
}

// TopUpFulfiller is the Fulfiller of top-ups, which buy nothing but their own credit.
type TopUpFulfiller struct{ Service *Service }

// FulfillPayment implements Fulfiller: the refunds that awaited this money are sent.
func (f TopUpFulfiller) FulfillPayment(tx *gorm.DB, _ Payment) error {
	database.RunAfterCommit(tx, func() { f.Service.Jobs.EnqueueSweep(FundingSweepName) })
	return nil
}

// ReleasePayment implements Fulfiller.
func (TopUpFulfiller) ReleasePayment(*gorm.DB, Payment) error { return nil }

// AdjustPurchase implements Fulfiller.
func (TopUpFulfiller) AdjustPurchase(_ *gorm.DB, _ Payment, remainder Remainder) (int64, error) {
	return remainder.PaidKobo, nil
}

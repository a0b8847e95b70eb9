package payments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
)

func TestPaymentCreditsItsNetAsPending(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.PaySpray(nil)

	expected := wallet.Totals{CollectedKobo: sprayKobo, ProviderFeeKobo: 15_00, PlatformFeeKobo: 20_00, PendingKobo: sprayNetKobo}
	assert.Equal(t, expected, fixture.getTotals())
}

func TestCapAppliesOnlyToThePlatformFee(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(apiclient.JSON{"amountKobo": 1_000_000_00})

	fixture.PayCheckout(checkout, func(charge *fakepaystack.Transaction) { charge.FeeKobo = 39_100_00 })

	assert.EqualValues(t, 1_000_000_00-39_100_00-2_000_00, fixture.getTotals().PendingKobo)
}

func TestNullProviderFeeIsBookedAtTheListPrice(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.PayCheckout(fixture.StartSpray(nil), func(charge *fakepaystack.Transaction) {
		charge.FeeKobo, charge.IsFeeHidden = 139_00, true
	})

	assert.EqualValues(t, 15_00, fixture.getTotals().ProviderFeeKobo)
}

func TestMismatchedChargeCreditsNothing(t *testing.T) {
	t.Parallel()
	overrides := map[string]func(*fakepaystack.Transaction){
		"lower amount":   func(charge *fakepaystack.Transaction) { charge.AmountKobo-- },
		"higher amount":  func(charge *fakepaystack.Transaction) { charge.AmountKobo++ },
		"other currency": func(charge *fakepaystack.Transaction) { charge.Currency = "USD" },
		"other domain":   func(charge *fakepaystack.Transaction) { charge.Domain = "live" },
		"unpaid status":  func(charge *fakepaystack.Transaction) { charge.Status = "abandoned" },
	}
	fixture := startFixture(t)

	for name, override := range overrides {
		fixture.PayCheckout(fixture.StartSpray(nil), override)
		fixture.runDueSweeps()

		assert.Zero(t, fixture.CountRows("ledger_entries"), name)
	}
}

func TestMismatchIsKeptForTheOperator(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.PayCheckout(fixture.StartSpray(nil), func(charge *fakepaystack.Transaction) { charge.AmountKobo = 777 })

	var payment payments.Payment
	require.NoError(t, fixture.DB.Take(&payment).Error)
	assert.Contains(t, payment.Mismatch, "amount 777")
}

func TestSuccessAfterTheEventEndedIsCredited(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)
	fixture.Clock.Advance(5 * 24 * time.Hour)
	fixture.RunSweeps()

	fixture.PayCheckout(checkout)

	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func (f paymentFixture) payAfterCancellation(overrides apiclient.JSON) api.Checkout {
	checkout := f.StartSpray(overrides)
	f.cancelEvent()
	f.PayCheckout(checkout)
	return checkout
}

func TestSuccessAfterCancellationIsRefundedInFull(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	checkout := fixture.payAfterCancellation(nil)

	assert.Equal(t, sprayKobo, fixture.WaitForRefunds(checkout, 1)[0].AmountKobo)
}

func TestSuccessAfterCancellationNeverEntersTheWallet(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.payAfterCancellation(nil)
	fixture.WaitForRefunds(checkout, 1)

	require.NoError(t, fixture.Paystack.FinishRefunds(checkout.CheckoutURL, "processed"))

	assert.Zero(t, fixture.CountRows("ledger_entries"))
}

func TestSuccessAfterCancellationIsExplainedToThePayer(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	fixture.payAfterCancellation(apiclient.JSON{"payerEmail": "tola@example.com"})

	assert.Contains(t, fixture.WaitForMessage("tola@example.com").Body, "refunded because the event was cancelled")
}

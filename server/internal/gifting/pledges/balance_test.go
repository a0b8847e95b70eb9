package pledges_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestPaidAndRecordedGiftsEachCountOnce(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	f.PayPledge(f.pledge, 150_000_00)
	f.recordPayment(50_000_00)

	actual := f.getPledge()
	assert.EqualValues(t, 300_000_00, actual.BalanceKobo)
	assert.Len(t, *actual.Payments, 2)
}

func TestUnpaidCheckoutDoesNotCount(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	f.ReadFormCheckout(f.Public.PostPledgePayment(f.pledge, 150_000_00))

	assert.Equal(t, f.pledge, f.getPledge())
}

func TestConfirmingAGiftWritesNoPledgeRow(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	readRowVersion := func() (version string) {
		require.NoError(t, f.DB.Raw("SELECT xmin::text FROM pledges").Scan(&version).Error)
		return version
	}
	expected := readRowVersion()

	f.PayPledge(f.pledge, 500_000_00)

	assert.Equal(t, expected, readRowVersion())
}

func TestRecordedPaymentTakesThePledgesGiverAndFund(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	gift := f.recordPayment(50_000_00)

	assert.Equal(t, &f.pledge.DisplayName, gift.DisplayName)
	assert.Equal(t, &f.fund.ID, gift.FundID)
}

func TestRecordedPaymentToAnotherFundIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	response := f.Host.PostRecordedGift(f.Event, apiclient.JSON{"pledgeId": f.pledge.ID, "fundId": f.Host.CreateFund(f.Event, nil).ID})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "fundId")
}

func TestPledgeOfAnotherEventTakesNoRecordedPayment(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	other := f.CreateEventFixture()

	other.Host.PostRecordedGift(other.Event, apiclient.JSON{"pledgeId": f.pledge.ID}).RequireError(http.StatusNotFound)
}

func TestVoidReopensTheBalance(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	f.Host.VoidGift(f.recordPayment(500_000_00))

	actual := f.getPledge()
	assert.EqualValues(t, 500_000_00, actual.BalanceKobo)
	assert.False(t, (*actual.Payments)[0].IsCounted)
}

func TestPartialRefundReopensItsPart(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	checkout := f.PayPledge(f.pledge, 500_000_00)

	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, 120_000_00))

	assert.EqualValues(t, 120_000_00, f.getPledge().BalanceKobo)
}

func TestDisputeReopensTheBalanceUntilItIsWon(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	checkout := f.PayPledge(f.pledge, 500_000_00)

	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	assert.EqualValues(t, 500_000_00, f.getPledge().BalanceKobo)

	require.NoError(t, f.Paystack.ResolveDispute(checkout.CheckoutURL, 0))
	assert.Equal(t, api.PledgeStatusPaid, f.getPledge().Status)
}

func TestOverpaymentOffsetsNoOtherPledge(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 80_000_00, FundID: &f.fund.ID})

	f.PayPledge(f.pledge, 550_000_00)

	expected := api.PledgeTotals{Count: 2, OpenCount: 1, AmountKobo: 580_000_00, PaidKobo: 550_000_00, BalanceKobo: 80_000_00}
	assert.Equal(t, expected, apiclient.Decode[api.PledgeTotals](f.Host.Get(f.BuildPath("/pledge-totals"))))
	assert.EqualValues(t, 80_000_00, *f.Host.GetRegistry(f.Event).Funds[0].PledgedKobo)
}

func TestWriteOffClearsOnlyTheRest(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.recordPayment(200_000_00)

	f.updatePledge(api.PledgeChanges{IsWrittenOff: new(true)})
	actual := f.updatePledge(api.PledgeChanges{IsWrittenOff: new(true)})

	assert.Equal(t, api.PledgeStatusWrittenOff, actual.Status)
	assert.EqualValues(t, 300_000_00, actual.WrittenOffKobo)
}

func TestUndoneWriteOffReopensTheBalance(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.updatePledge(api.PledgeChanges{IsWrittenOff: new(true)})

	assert.Equal(t, f.pledge, f.updatePledge(api.PledgeChanges{IsWrittenOff: new(false)}))
}

func TestVoidAfterAWriteOffReopensOnlyItsOwnPart(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	gift := f.recordPayment(200_000_00)
	f.updatePledge(api.PledgeChanges{IsWrittenOff: new(true)})

	f.Host.VoidGift(gift)

	assert.EqualValues(t, 200_000_00, f.getPledge().BalanceKobo)
}

func TestPaymentAfterAWriteOffReducesIt(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.updatePledge(api.PledgeChanges{IsWrittenOff: new(true)})

	f.recordPayment(100_000_00)

	assert.EqualValues(t, 400_000_00, f.getPledge().WrittenOffKobo)
}

func TestVoidReopensAWrittenOffPledgeWhoseAmountWasLowered(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	payment := f.recordPayment(100_000_00)
	f.updatePledge(api.PledgeChanges{IsWrittenOff: new(true)})
	f.updatePledge(api.PledgeChanges{AmountKobo: new(int64(200_000_00))})

	f.Host.VoidGift(payment)

	assert.EqualValues(t, 100_000_00, f.getPledge().BalanceKobo)
}

func TestPaidAndRecordedPaymentsWithoutAFundHaveOneKind(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	f.PayPledge(f.updatePledge(api.PledgeChanges{FundID: new("")}), 5_000_00)
	f.recordPayment(5_000_00)

	assert.Len(t, f.Host.ListGifts(f.Event, "kind=spray"), 2)
}

package closingaccount_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// startWithUnfundedRefund cancels an event after its host has withdrawn the price of its one ticket.
func startWithUnfundedRefund(t *testing.T) testserver.WalletFixture {
	t.Helper()
	f := testserver.StartWithWallet(t)
	f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil))
	f.WithdrawEverything()
	f.CancelEvent()
	f.RunSweeps()
	return f
}

func TestAccountSplitsAFundByMethod(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	fund := f.Host.CreateFund(f.Event, apiclient.JSON{"title": "<b>Roof</b> & walls"})
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(f.GetSpraySlug(), fund, nil)))
	f.Host.RecordGift(f.Event, apiclient.JSON{"fundId": fund.ID, "method": "cheque"})

	actual := readAccount(t, f)[incomeHeading][0]

	assert.Equal(t, printedRow{"<b>Roof</b> & walls", []int64{5_000_00, 0, 0, 20_000_00, 25_000_00}}, actual)
}

func TestAccountNamesWhatItDoesNotCount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 300_000_00})
	f.Host.RecordGift(f.Event, apiclient.JSON{"method": "item", "amountKobo": nil, "description": "Chair", "quantity": 5})

	assert.Contains(t, getAccountPage(f), "Not counted above: ₦300,000 still pledged and 5 items.")
}

func TestAccountSaysWhatIsPendingSettlement(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	f.PayGift()

	assert.Contains(t, getAccountPage(f), "₦4,725 of the wallet is pending settlement")
}

func TestFailedPayoutIsListedAndTakesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	f.SetTransferStatus(f.WithdrawBalance(), "failed")
	f.PollPayouts()

	assert.Contains(t, getAccountPage(f), "₦4,725 failed and came back")
	readAccount(t, f).requireReconciled(t, api.Wallet{AvailableKobo: testserver.GiftNetKobo})
}

func TestPayoutShowsOnlyTheEndOfTheAccountNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	f.WithdrawBalance()

	assert.Contains(t, readAccount(t, f)[payoutHeading], printedRow{"Guaranty Trust Bank ••••••4821", []int64{-testserver.GiftNetKobo}})
}

func TestDisputeAfterAPayoutReconcilesToANegativeWallet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	checkout := f.PayGift()
	f.WithdrawEverything()

	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	readAccount(t, f).requireReconciled(t, api.Wallet{AvailableKobo: -testserver.GiftNetKobo})
}

func TestUnfundedRefundIsNotedAndNotDeducted(t *testing.T) {
	t.Parallel()

	f := startWithUnfundedRefund(t)

	assert.Contains(t, getAccountPage(f), "Refunds of ₦5,000 are still owed")
	readAccount(t, f).requireReconciled(t, api.Wallet{})
}

func TestTopUpReconcilesAndIsNotIncome(t *testing.T) {
	t.Parallel()
	f := startWithUnfundedRefund(t)
	f.Host.RecordGift(f.Event, nil)

	f.PayCheckout(apiclient.Decode[api.Checkout](f.Host.PostTopUp(f.Event)))
	f.RunSweeps()

	account := readAccount(t, f)
	account.requireReconciled(t, f.Host.GetWallet(f.Event))
	assert.Equal(t, []int64{0, 20_000_00, 0, 0, 20_000_00}, account.getTotal(incomeHeading))
}

func TestOverpaidVendorOffsetsNoOtherVendor(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	f.Host.CreateVendor(f.Event, apiclient.JSON{"feeKobo": 500_00, "paidKobo": 200_00})
	f.Host.CreateVendor(f.Event, apiclient.JSON{"name": "DJ", "feeKobo": 100_00, "paidKobo": 150_00, "confirmOverpayment": true})

	assert.Equal(t, []int64{600_00, 350_00, 300_00, 50_00}, readAccount(t, f).getTotal(vendorHeading))
}

func TestTreasurersAccountHasNeitherVendorsNorAttendance(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.Host.CreateVendor(f.Event, nil)
	f.AddGuest()

	page := f.GetPage(f.CreateStaff(api.StaffRoleTreasurer).SignClosingAccountURL(f.Event))

	for _, heading := range []string{vendorHeading, "Attendance"} {
		assert.Contains(t, getAccountPage(f), heading)
		assert.NotContains(t, page, heading)
	}
}

func TestLinkExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	url := f.Host.SignClosingAccountURL(f.Event)

	f.Clock.Advance(16 * time.Minute)

	assert.Equal(t, http.StatusForbidden, f.Public.Get(url).Status)
}

func TestLinkEndsWithTheRoleOfItsSigner(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	coHost := f.CreateAccount()
	assignment := f.Host.AssignStaff(f.Event, coHost, api.StaffRoleCoHost)
	url := coHost.SignClosingAccountURL(f.Event)

	f.Host.Delete(f.BuildPath("/staff/" + assignment.ID.String())).RequireSuccess()

	assert.Equal(t, http.StatusForbidden, f.Public.Get(url).Status)
}

func TestDashboardWrapsUpOnlyAnEventThatIsOver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift()
	f.Host.RecordGift(f.Event, nil)
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()
	require.Nil(t, getDashboard(f).WrapUp)

	f.Host.Post(f.BuildPath("/end"), nil).RequireSuccess()

	assert.Equal(t, &api.WrapUp{PendingGiverCount: 2, ReceivedKobo: 25_000_00}, getDashboard(f).WrapUp)
}

package pledges_test

import (
	"net/http"
	"net/url"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

func TestLinkStaysOpenAfterFundsClose(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Clock.Advance(90 * 24 * time.Hour)

	f.PayPledge(f.pledge, 500_000_00)

	assert.Equal(t, api.PledgeStatusPaid, f.getPledge().Status)
}

func TestLinkStaysOpenForAnArchivedFund(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Host.Delete(f.BuildPath("/funds/" + f.fund.ID.String())).RequireSuccess()

	f.PayPledge(f.pledge, 5_000_00)

	actual := f.Host.GetRegistry(f.Event).Funds[0]
	assert.True(t, actual.IsArchived)
	assert.EqualValues(t, 5_000_00, *actual.RaisedKobo)
}

func TestReceiptLeadsBackToThePledgeAfterTheSprayLinkIsReplaced(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Host.ReplaceSprayLink(f.Event, api.SprayLinkSpray)
	f.Clock.Advance(90 * 24 * time.Hour)

	checkout := f.PayPledge(f.pledge, 5_000_00)

	assert.Contains(t, f.GetPage("/p/"+checkout.PaymentID.String()), path.Base(f.pledge.PayURL)+`">Back to your pledge`)
}

func TestPaymentWithoutAFundDoesNotRevealTheSprayLink(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	checkout := f.PayPledge(f.updatePledge(api.PledgeChanges{FundID: new("")}), 5_000_00)

	receiptPath := "/p/" + checkout.PaymentID.String()
	assert.Equal(t, receiptPath, f.Public.Get(receiptPath+"/return").Header.Get("Location"))
	assert.NotContains(t, f.GetPage(receiptPath+"/notes"), f.GetSpraySlug())
}

func TestMoneyPaidLongAfterTheWalletClosedCanBeWithdrawn(t *testing.T) {
	t.Parallel()
	f := startWithClosedWallet(t)

	f.PayPledge(f.pledge, testserver.GiftGrossKobo)
	f.SettlePayments()

	f.Host.PostPayout(f.Event, testserver.GiftNetKobo).RequireSuccess()
}

func TestPaymentBelowTheMinimumPayoutLeavesByClosingTheWalletAgain(t *testing.T) {
	t.Parallel()
	f := startWithClosedWallet(t)
	f.PayPledge(f.pledge, 500_00)
	f.SettlePayments()

	f.Host.Post(f.BuildPath("/wallet/close"), nil).RequireSuccess()

	assert.Zero(t, f.Host.GetWallet(f.Event).AvailableKobo)
}

func TestPaymentToAClosedWalletIsNoOperatorTask(t *testing.T) {
	t.Parallel()
	f := startWithClosedWallet(t)

	f.PayPledge(f.pledge, 5_000_00)

	assert.NotContains(t, f.ListTaskChecks(), "closed_wallet_not_empty")
}

func TestPaidPledgeTakesNoFurtherCheckout(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.recordPayment(500_000_00)

	assert.Equal(t, http.StatusConflict, f.Public.PostPledgePayment(f.pledge, 5_000_00).Status)
	assert.Contains(t, f.GetPage(f.pledge.PayURL), "nothing left to pay")
}

func TestRepeatedFormReturnsItsCheckoutEvenOnceThePledgeIsPaid(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "amount": {"500000"}}
	expected := f.ReadFormCheckout(f.Public.PostForm(f.pledge.PayURL, form))
	f.PayCheckout(expected)

	assert.Equal(t, expected, f.ReadFormCheckout(f.Public.PostForm(f.pledge.PayURL, form)))
}

func TestPledgePastTheCheckoutLimitIsPaidInParts(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.updatePledge(api.PledgeChanges{AmountKobo: new(int64(25_000_000_00))})

	assert.Contains(t, f.GetPage(f.pledge.PayURL), "up to ₦10,000,000, so please pay in parts")
	assert.Equal(t, http.StatusBadRequest, f.Public.PostPledgePayment(f.pledge, 25_000_000_00).Status)
	f.PayPledge(f.pledge, 10_000_000_00)
	assert.EqualValues(t, 15_000_000_00, f.getPledge().BalanceKobo)
}

func TestGiverCanKeepTheirNameOffTheBoard(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	f.payWithHiddenName()

	board := f.Host.GetBoard(f.Event)
	assert.Equal(t, "A guest", board.Gifts[0].DisplayName)
	assert.Empty(t, *board.Leaderboard)
}

func TestHostCannotRestoreAGiftThatItsGiverHid(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.payWithHiddenName()
	gift := f.Host.ListGifts(f.Event, "")[0]

	response := f.Host.Patch(f.BuildPath("/gifts/"+gift.ID.String()), apiclient.JSON{"hidden": false})

	assert.Equal(t, "hidden_by_giver", response.RequireError(http.StatusConflict).Code)
}

func TestPaymentsOfAnAnonymousPledgeAreAnonymous(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	pledge := f.updatePledge(api.PledgeChanges{DisplayName: new("Anonymous"), GuestID: new(f.AddGuest().ID.String())})

	f.payWithHiddenName()
	f.recordPayment(5_000_00)

	actual := f.Host.ListGifts(f.Event, "")
	assert.Equal(t, []bool{true, true}, []bool{actual[0].Anonymous, actual[1].Anonymous})
	assert.Equal(t, pledge.AmountKobo-10_000_00, f.getPledge().BalanceKobo)
}

func TestPaymentIsTiedToThePledgesGuest(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	guest := f.AddGuest()

	f.PayPledge(f.updatePledge(api.PledgeChanges{GuestID: new(guest.ID.String())}), 5_000_00)

	assert.Equal(t, &guest.ID, f.Host.ListGifts(f.Event, "")[0].GuestID)
}

func TestLinkPreviewHoldsNeitherNameNorAmount(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	head, _, _ := strings.Cut(f.GetPage(f.pledge.PayURL), "<body")

	assert.NotRegexp(t, f.pledge.DisplayName+"|₦", head)
}

func TestReplacedLinkStopsWorking(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	f.Host.Put(f.buildPledgePath("/link"), nil).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.pledge.PayURL).Status)
	f.Public.Get(f.getPledge().PayURL).RequireSuccess()
}

func TestLinkOfAnEndedEventStopsWithItsTakeDown(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t, testserver.ConsoleSettings)
	f.EndEvent()

	f.SignInOperator().PostAction(f.Event, audit.ActionTakeDown, "Fraud")

	assert.Equal(t, http.StatusNotFound, f.Public.PostPledgePayment(f.pledge, 5_000_00).Status)
}

func TestHostsDeletionErasesThePledgeAndEndsItsLink(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.recordPayment(1_000_00)
	f.EndEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Zero(t, f.CountRows("pledges"))
	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.pledge.PayURL).Status)
}

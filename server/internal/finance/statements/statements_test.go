package statements_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

func getLabels(page api.WalletTransactionPage) []string {
	return database.MapRows(page.Items, func(transaction api.WalletTransaction) string { return transaction.Label })
}

func TestGiftIsPendingAtItsNet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	f.PayGift()

	assert.Equal(t, testserver.Balances{PendingKobo: testserver.GiftNetKobo}, f.GetBalances())
}

func TestTransactionShowsGrossBothFeesAndNet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift()

	actual := f.Host.ListTransactions(f.Event, "").Items[0]

	assert.Equal(t, []int64{testserver.GiftGrossKobo, testserver.GiftProviderFeeKobo, testserver.GiftPlatformFeeKobo, testserver.GiftNetKobo},
		[]int64{actual.GrossKobo, actual.ProviderFeeKobo, actual.PlatformFeeKobo, actual.NetKobo})
}

func TestSaturdayGiftIsExpectedOnMonday(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	checkout := f.StartSpray(nil)
	for f.Clock.Now().In(clock.WAT).Weekday() != time.Saturday {
		f.Clock.Advance(24 * time.Hour)
	}

	f.PayCheckout(checkout)

	assert.Equal(t, time.Monday, f.Host.GetWallet(f.Event).ExpectedSettlementAt.In(clock.WAT).Weekday())
}

func TestTransactionsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	for _, name := range []string{"Tola", "Zainab", "Ifeanyi"} {
		f.PaySpray(apiclient.JSON{"displayName": name})
	}

	firstPage := f.Host.ListTransactions(f.Event, "limit=2")
	secondPage := f.Host.ListTransactions(f.Event, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Ifeanyi", "Zainab"}, getLabels(firstPage))
	assert.Equal(t, []string{"Tola"}, getLabels(secondPage))
}

func TestFilterKeepsOneKindOfTransaction(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.WithdrawBalance()
	f.RefundAtPaystack(f.PaySpray(apiclient.JSON{"displayName": "Zainab"}), 1_000_00)

	for filter, expected := range map[string][]string{
		"spray": {"Zainab", "Tola"}, "refund": {"Zainab"}, "payout": {"Guaranty Trust Bank"}, "ticket": {},
	} {
		assert.Equal(t, expected, getLabels(f.Host.ListTransactions(f.Event, "filter="+filter)), filter)
	}
}

var readPaths = []string{"/wallet", "/wallet/transactions", "/wallet/statement", "/wallet/gift-list"}

func TestHostLearnsNothingAboutAnAnonymousGiver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	checkout := f.PaySpray(apiclient.JSON{"anonymous": true, "displayName": "Zainab", "payerEmail": "zainab@example.com"})

	for _, path := range readPaths {
		body := string(f.Host.Get(f.BuildPath(path)).RequireSuccess().Body)
		assert.NotRegexp(t, "(?i)zainab|"+checkout.PaymentID.String(), body, path)
	}
}

func TestOnlyHostsReadTheWallet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	for role, expected := range map[api.StaffRole]int{
		api.StaffRoleCoHost: http.StatusOK, api.StaffRoleChecker: http.StatusForbidden, api.StaffRoleVendorManager: http.StatusForbidden,
	} {
		member := f.CreateStaff(role)
		for _, path := range readPaths {
			assert.Equal(t, expected, member.Get(f.BuildPath(path)).Status, "%s reads %s", role, path)
		}
	}
}

package accounts_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/finance/reconcile"
)

// finishWedding runs an event to its end, with all of its money paid out.
func finishWedding(f testserver.EventFixture) {
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Chiamaka", "email": "chiamaka@example.com"})
	f.Host.CreateVendor(f.Event, apiclient.JSON{"name": "Kolawole"})
	f.PaySpray(apiclient.JSON{"displayName": "Zainab", "message": "Dance well", "amountKobo": 5_000_00})
	f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), apiclient.JSON{"buyerName": "Emeka"}))
	f.EndEvent()
	f.SettlePayments()
	f.WithdrawEverything()
	f.WaitUntil("the payout is paid and every message is sent", func() bool {
		f.RunSweeps()
		return f.DB.Exec("SELECT FROM payouts WHERE status = 'paid'").RowsAffected == 1 && f.CountQueuedMessages() == 0
	})
}

func dumpDatabase(t *testing.T, f testserver.EventFixture) string {
	var tables []string
	require.NoError(t, f.DB.Raw("SELECT table_to_xml(tablename::regclass, false, false, '')::text FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	return strings.Join(tables, "\n")
}

func TestDeletionEndsTheSession(t *testing.T) {
	t.Parallel()
	account := testserver.Start(t).CreateAccount()

	account.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, account.Get("/me").Status)
}

func TestHostOfAnUpcomingEventCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Contains(t, f.Host.Delete("/me").RequireError(http.StatusConflict).Message, f.Event.Title)
}

func TestHostWithAWalletBalanceCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(nil)
	f.EndEvent()

	assert.Equal(t, "wallet_not_empty", f.Host.Delete("/me").RequireError(http.StatusConflict).Code)
}

func TestHostWithAnUnfinishedPayoutCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(apiclient.JSON{"amountKobo": 5_000_00})
	f.EndEvent()
	f.SettlePayments()
	f.Paystack.HoldTransfers("pending")
	f.WithdrawEverything()

	assert.Equal(t, "money_in_transit", f.Host.Delete("/me").RequireError(http.StatusConflict).Code)
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	finishWedding(f)
	var accountNumber string
	require.NoError(t, f.DB.Raw("SELECT account_number FROM bank_accounts").Scan(&accountNumber).Error)

	f.Host.Delete("/me").RequireSuccess()

	dump := dumpDatabase(t, f)
	personalValues := []string{
		"+234", "@example.com", f.Host.User.DisplayName, f.Event.Venue, accountNumber, "Chiamaka", "Kolawole", "Zainab", "Dance well", "Emeka",
	}
	for _, value := range personalValues {
		assert.False(t, strings.Contains(dump, value), "the database still contains %q", value)
	}
}

func TestDeletionKeepsTheLedgerReconciled(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	finishWedding(f)
	entryCount := f.CountRows("ledger_entries")

	f.Host.Delete("/me").RequireSuccess()

	report, err := reconcile.BuildReport(t.Context(), f.DB, f.Clock.Now())
	require.NoError(t, err)
	assert.Empty(t, report.Differences)
	assert.Equal(t, entryCount, f.CountRows("ledger_entries"))
}

func TestWebPageDeletesNothingWithoutTheRightCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	account := server.CreateAccount()

	response := server.Public.PostForm("/account/delete", url.Values{"contact": {*account.User.Phone}, "code": {"123456"}})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Equal(t, http.StatusOK, account.Get("/me").Status)
}

func TestWebPageReportsThatNoAccountExisted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	form := url.Values{"contact": {testserver.GuestPhone}}
	server.Public.PostForm("/account/delete", form).RequireSuccess()
	form.Set("code", server.Outbox.FindCode(testserver.GuestPhone))

	response := server.Public.PostForm("/account/delete", form).RequireSuccess()

	assert.Contains(t, string(response.Body), "nothing was deleted")
}

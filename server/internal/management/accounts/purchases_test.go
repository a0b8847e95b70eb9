package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/reconcile"
)

// startOrder opens a checkout for two tickets with the contact of a new account.
func startOrder(f testserver.EventFixture) (apiclient.Account, api.Checkout) {
	buyer := createVisitor(f)
	return buyer, buyer.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), apiclient.JSON{"quantity": 2, "buyerPhone": buyer.User.Phone})
}

func createVisitor(f testserver.EventFixture) apiclient.Account {
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"visibility": "public"}).RequireSuccess()
	return f.CreateAccount()
}

func TestOrderPaidAfterItsBuyerIsDeletedGetsItsTickets(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	buyer, checkout := startOrder(f)
	buyer.Delete("/me").RequireSuccess()

	f.PayCheckout(checkout)

	assert.Len(t, f.Public.ListPasses(checkout), 2)
}

func TestPaymentAfterTheHostIsDeletedIsRefunded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.StartSpray(nil)
	f.EndEvent()
	f.Host.Delete("/me").RequireSuccess()

	f.PayCheckout(checkout)

	f.WaitForRefunds(checkout, 1)
	assert.Zero(t, f.CountRows("ledger_entries"))
}

func TestDeletionWaitsForAPaymentBeforeItLocksTheOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	buyer, _ := startOrder(f)
	confirmation := f.DB.Begin()
	defer confirmation.Rollback()
	require.NoError(t, confirmation.Exec("SELECT FROM payments FOR NO KEY UPDATE").Error)
	deletionStatus := make(chan int, 1)

	go func() { deletionStatus <- buyer.Delete("/me").Status }()
	f.WaitUntil("the deletion waits for a lock", func() bool {
		return f.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	})

	assert.NoError(t, confirmation.Exec("SELECT FROM ticket_orders FOR NO KEY UPDATE NOWAIT").Error)
	confirmation.Rollback()
	assert.Equal(t, http.StatusNoContent, <-deletionStatus)
}

func TestDeletionErasesTheContactOfOwnTickets(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	buyer, checkout := startOrder(f)
	f.PayCheckout(checkout)

	buyer.Delete("/me").RequireSuccess()

	assert.Nil(t, f.Host.ListGuests(f.Event, "")[0].Phone)
}

func TestDeletionErasesTheCompanyAndAttendeesOfAnUnpaidOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	buyer := createVisitor(f)
	buyer.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), apiclient.JSON{
		"companyName": "Kano Mills Ltd", "attendeeNames": []string{"Zainab"}, "attendeeContacts": []string{"zainab@example.com"},
	})

	buyer.Delete("/me").RequireSuccess()

	var actual string
	require.NoError(t, f.DB.Raw("SELECT concat(company_name, attendee_contacts) FROM orders, ticket_orders").Row().Scan(&actual))
	assert.Empty(t, actual)
}

func TestScannersReceiveTheAnonymizedRequestOfADeletedUser(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	requester := createVisitor(f)
	requester.RequestAttendance(f.Event).RequireSuccess()
	version := f.Host.GetScannerList(f.Event, 0).Version

	requester.Delete("/me").RequireSuccess()

	changedGuests := f.Host.GetScannerList(f.Event, version).Guests
	require.Len(t, changedGuests, 1)
	assert.Equal(t, "Guest", changedGuests[0].Name)
	assert.Nil(t, changedGuests[0].PhoneSuffix)
}

func TestDeletionKeepsAnEntryThatAHostCreated(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.CreateAccount()
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bisi", "phone": account.User.Phone})

	account.Delete("/me").RequireSuccess()

	assert.Equal(t, guest, f.Host.ReloadGuest(guest))
}

func TestPayoutReversedAfterDeletionIsAnOperatorTask(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	finishWedding(f)
	f.Host.Delete("/me").RequireSuccess()

	require.NoError(t, f.Paystack.SetTransferStatus(f.Paystack.ListTransfers()[0].Reference, "reversed"))

	report, err := reconcile.BuildReport(t.Context(), f.DB, f.Clock.Now())
	require.NoError(t, err)
	assert.Contains(t, report.String(), "wallet_of_deleted_host")
}

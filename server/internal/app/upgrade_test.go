package app_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/finance/reconcile"
)

func TestFormat1DataReadsAsItDidBeforeTheUpgrade(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	require.NotEmpty(t, f.Reads)

	for _, read := range f.Reads {
		actual := f.repeatRead(read)

		removeAddedFields(actual, read.Body)
		assert.Equal(t, read.Body, actual, read.Name)
	}
}

func TestFormat1LinksStillOpen(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	require.NotEmpty(t, f.Pages)

	for path, expectedText := range f.Pages {
		assert.Contains(t, f.GetPage(path), expectedText, path)
	}
}

func TestFormat1PassesScanByTheirStoredState(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	actual := map[string]api.ScanStatus{}
	for name, passCode := range f.PassCodes {
		scan := api.ScanUpload{ID: uuid.New(), PassCode: passCode, ScannedAt: f.Clock.Now()}
		actual[name] = f.Host.UploadScans(f.Event, scan)[0].Status
	}

	assert.Equal(t, map[string]api.ScanStatus{
		"unscanned": api.ScanStatusCheckedIn, "ticket": api.ScanStatusCheckedIn,
		"scanned": api.ScanStatusDuplicate, "removed": api.ScanStatusRevoked,
	}, actual)
}

func TestFormat1LedgerReconciles(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	report, err := reconcile.BuildReport(t.Context(), f.DB, f.Clock.Now())

	require.NoError(t, err)
	assert.Empty(t, report.Differences)
}

func TestFormat1TicketOrderPaidAfterTheUpgradeGetsItsPasses(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	f.deliverWebhook("reservedTicketsPaid")

	assert.Len(t, f.Host.ListGuests(f.Event, "filter=accepted&search=Nkechi"), 3)
}

func TestFormat1ItemPaidAfterTheUpgradeIsPurchased(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	f.deliverWebhook("reservedItemPaid")

	item := f.Host.GetRegistry(f.Event).Items[0]
	assert.Equal(t, 3, item.Purchased)
	assert.Zero(t, item.Reserved)
}

func TestFormat1ReservationExpires(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	f.Clock.Advance(time.Hour)

	f.RunSweeps()

	assert.Zero(t, f.Host.GetRegistry(f.Event).Items[0].Reserved)
}

func TestFormat1TicketCanBeRefunded(t *testing.T) {
	t.Parallel()
	const ticketNetKobo = 4_775_00
	f := startFromFormat1(t)
	f.RunSweeps() // Debits the refund that had failed.
	require.NoError(t, f.Paystack.RestoreTransactions(f.DB))
	expectedKobo := f.Host.GetWallet(f.Event).RefundedKobo + ticketNetKobo

	f.Host.PostTicketRefund(f.Event, api.Ticket{ID: f.ValidTicketID}).RequireSuccess()
	f.RunSweeps()

	assert.Equal(t, expectedKobo, f.Host.GetWallet(f.Event).RefundedKobo)
}

func TestFormat1OpenDisputeReturnsItsDebitWhenWon(t *testing.T) {
	t.Parallel()
	const disputedNetKobo = 3_760_00
	f := startFromFormat1(t)
	require.NoError(t, f.Paystack.RestoreTransactions(f.DB))
	expectedKobo := f.Host.GetWallet(f.Event).PendingKobo + disputedNetKobo

	charge := f.Webhooks["openDisputeWon"].Data["transaction"].(map[string]any)
	require.NoError(t, f.Paystack.ResolveDispute(charge["reference"].(string), 0))

	assert.Equal(t, expectedKobo, f.Host.GetWallet(f.Event).PendingKobo)
}

// Format 1 stores a partly lost dispute as a won row and a lost row.
func TestFormat1PartlyLostDisputeIsNotBookedAgain(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	require.NoError(t, f.Paystack.RestoreTransactions(f.DB))
	expected := f.Host.GetWallet(f.Event)

	f.deliverWebhook("disputePartlyLost")

	assert.Equal(t, expected, f.Host.GetWallet(f.Event))
}

func TestFormat1FailedRefundIsDebitedAgain(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	require.NoError(t, f.Paystack.RestoreTransactions(f.DB))
	expectedKobo := f.Host.GetWallet(f.Event).RefundedKobo + 4_725_00

	f.RunSweeps()

	assert.Equal(t, expectedKobo, f.Host.GetWallet(f.Event).RefundedKobo)
}

func TestFormat1GiftOfAWonDisputeIsRestored(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	require.NoError(t, f.Paystack.RestoreTransactions(f.DB))
	expectedKobo := f.sumGifts() + 4_000_00

	f.RunSweeps()

	assert.Equal(t, expectedKobo, f.sumGifts())
}

func TestFormat1PayoutInProgressCompletes(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	f.deliverWebhook("payoutPaid")

	assert.Equal(t, api.PayoutStatusPaid, f.Host.ListTransactions(f.Event, "filter=payout").Items[0].Payout.Status)
}

func TestFormat1QueuedMessageIsDelivered(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	f.Clock.Advance(10 * time.Minute)

	f.RunSweeps()

	assert.Contains(t, f.WaitForMessage("+2348035550104").Body, "Parking is at the second gate.")
}

func TestFormat1EventWithoutASprayConfigTakesSprays(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)
	f.Event.ID = f.EventWithoutSprayConfigID

	f.PaySpray(apiclient.JSON{"amountKobo": giftKobo})

	assert.EqualValues(t, giftKobo, f.Host.GetWallet(f.Event).CollectedKobo)
}

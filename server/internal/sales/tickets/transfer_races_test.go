package tickets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// runInOrder starts requests concurrently, and lets them take their locks in the given order.
func (f fixture) runInOrder(t *testing.T, requests ...func()) {
	f.RunBehindLock(t, "SELECT FROM guest_list_versions FOR UPDATE", requests...)
}

func TestTransferThatLosesARaceIsRefused(t *testing.T) {
	t.Parallel()
	for expected, runFirst := range map[string]func(f transferFixture){
		"already_checked_in": func(f transferFixture) { f.scanGuest(f.holder) },
		"ticket_not_valid":   func(f transferFixture) { f.Host.PostTicketRefund(f.Event, f.ticket) },
		"holder_changed":     func(f transferFixture) { f.Host.PostTicketTransfer(f.Event, f.ticket, nil) },
	} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			f := startWithTicket(t)

			var response apiclient.Response
			f.runInOrder(t, func() { runFirst(f) }, func() { response = f.postTransfer() })

			assert.Equal(t, expected, response.RequireError(http.StatusConflict).Code)
		})
	}
}

func TestRefundDuringATransferReachesTheNewHolder(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	f.runInOrder(t, func() { f.postTransfer() }, func() { f.Host.PostTicketRefund(f.Event, f.ticket) })

	f.waitForMessage(recipientPhone, "was refunded")
	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=accepted"))
}

func TestHostWithAnOutdatedListCannotTakeTheTicketFromItsNewHolder(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	f.transferTicket()

	response := f.Host.PostTicketTransfer(f.Event, f.ticket, nil)

	assert.Equal(t, "holder_changed", response.RequireError(http.StatusConflict).Code)
}

func TestScanFromBeforeTwoTransfersUsesUpTheTicketOnceUploaded(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	offlineScan := apiclient.BuildScan(f.holder, f.Clock.Now())
	f.Clock.Advance(time.Minute)
	f.holder = f.transferTicket()
	lastHolder := f.transferTicket()

	f.Host.UploadScans(f.Event, offlineScan)

	assert.Equal(t, api.ScanStatusDuplicate, f.scanGuest(lastHolder))
}

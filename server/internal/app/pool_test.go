package app_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

// blockedRequestCount exceeds the pool of the test server.
const blockedRequestCount = 10

func blockOnGuestList(t *testing.T, f testserver.EventFixture, sendRequest func(index int)) (unblock func()) {
	blocker := f.DB.Begin()
	assert.EqualValues(t, 1, blocker.Exec("SELECT FROM guest_list_versions WHERE event_id = ? FOR UPDATE", f.Event.ID).RowsAffected)
	return blockRequests(t, f, blocker, sendRequest)
}

// blockRequests returns when every request waits for a lock of blocker or for a connection.
func blockRequests(t *testing.T, f testserver.EventFixture, blocker *gorm.DB, sendRequest func(index int)) (unblock func()) {
	t.Cleanup(func() { blocker.Rollback() })
	var requests sync.WaitGroup
	for index := range blockedRequestCount {
		requests.Go(func() { sendRequest(index) })
	}
	f.WaitUntil("every request waits", func() bool {
		lockWaiters := f.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
		return int(lockWaiters.RowsAffected)+f.GetPoolStats().WaitingCount >= blockedRequestCount
	})
	return func() {
		require.NoError(t, blocker.Commit().Error)
		requests.Wait()
	}
}

// blockedRequestBuilders prepare requests that wait for the guest list, by how they name their event.
var blockedRequestBuilders = map[string]func(t *testing.T, f testserver.EventFixture) func(index int){
	"path": func(t *testing.T, f testserver.EventFixture) func(int) {
		return func(index int) {
			assert.Equal(t, http.StatusCreated, f.Host.Post(f.BuildPath("/guests"), apiclient.JSON{"name": fmt.Sprint("Guest ", index)}).Status)
		}
	},
	"token": func(t *testing.T, f testserver.EventFixture) func(int) {
		guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Adé"})
		return func(int) {
			assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted"}).Status)
		}
	},
	"payment reference": func(t *testing.T, f testserver.EventFixture) func(int) {
		tier := f.Host.CreateTicketTier(f.Event, nil)
		f.Paystack.HoldWebhooks()
		for range blockedRequestCount {
			checkout := f.Host.OrderTickets(tier, nil)
			require.NoError(t, f.Paystack.PayCheckout(checkout.CheckoutURL))
		}
		webhooks := f.Paystack.TakeHeldWebhooks()
		return func(index int) { assert.NoError(t, f.Paystack.DeliverWebhooks(webhooks[index])) }
	},
}

func TestRequestsThatWaitForOneEventDoNotDelayAnother(t *testing.T) {
	t.Parallel()
	for name, buildRequest := range blockedRequestBuilders {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			blocked := testserver.StartWithEvent(t)
			blocked.AddGuest()
			unblock := blockOnGuestList(t, blocked, buildRequest(t, blocked))
			defer unblock()

			other := blocked.CreateEventFixture()
			results := other.Host.UploadScans(other.Event, apiclient.BuildScan(other.AddAcceptedGuest(), other.Clock.Now()))

			assert.Len(t, results, 1)
		})
	}
}

func TestEventWithWaitingWritesStillConfirmsGifts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddGuest()
	checkout := f.StartSpray(nil)
	unblock := blockOnGuestList(t, f, blockedRequestBuilders["token"](t, f))
	defer unblock()

	f.PayCheckout(checkout)

	assert.EqualValues(t, "succeeded", f.GetPayment(checkout).Status)
}

func TestGiftReachesTheBoardWhileReadsHoldThePool(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout, board := f.StartSpray(nil), f.Host.WatchBoard(f.Event)
	var otherEvents []testserver.EventFixture
	for range blockedRequestCount {
		otherEvents = append(otherEvents, f.CreateEventFixture())
	}
	blocker := f.DB.Begin()
	assert.NoError(t, blocker.Exec("LOCK TABLE vendors").Error)
	unblock := blockRequests(t, f, blocker, func(index int) { otherEvents[index].Host.Get(otherEvents[index].BuildPath("/vendors")) })
	defer unblock()

	require.NoError(t, f.Paystack.PayCheckout(checkout.CheckoutURL))

	assert.Len(t, board.WaitForUpdate().Gifts, 1)
	assert.Positive(t, f.GetPoolStats().WaitingCount, "the reads timed out first")
}

func TestFailedRequestsReturnTheirConnections(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Public.Get("/i/%00")
	f.Host.Post(f.BuildPath("/guests"), apiclient.JSON{"name": "Adé", "phone": "1"}).RequireError(http.StatusBadRequest)

	f.WaitUntil("no connection is in use", func() bool { return f.GetPoolStats().InUseCount == 0 })
}

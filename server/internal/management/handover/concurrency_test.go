package handover_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/wallet"
)

// sendOverlapping holds the wallet's lock until first and then second are authorized and wait for a lock, so first commits first.
func (f fixture) sendOverlapping(first, second func() apiclient.Response) (firstResponse, secondResponse apiclient.Response) {
	blocker := f.DB.Begin()
	defer blocker.Rollback()
	require.NoError(f.t, wallet.Lock(blocker, f.Event.ID))

	var requests sync.WaitGroup
	requests.Go(func() { firstResponse = first() })
	f.waitForBlockedRequests(1)
	requests.Go(func() { secondResponse = second() })
	f.waitForBlockedRequests(2)
	require.NoError(f.t, blocker.Commit().Error)
	requests.Wait()
	return firstResponse, secondResponse
}

func (f fixture) waitForBlockedRequests(requestCount int64) {
	f.WaitUntil("the requests wait for locks", func() bool {
		return f.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected >= requestCount
	})
}

// sendDuringAcceptance returns the response to a request that was authorized before the handover committed.
func (f fixture) sendDuringAcceptance(sendRequest func() apiclient.Response) apiclient.Response {
	acceptance, response := f.sendOverlapping(f.postAcceptance, sendRequest)
	acceptance.RequireSuccess()
	return response
}

func (f fixture) postPayout() apiclient.Response {
	return f.Host.PostPayout(f.Event, testserver.GiftNetKobo)
}

func TestWithdrawalDuringAcceptancePaysNobody(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	assert.Equal(t, http.StatusForbidden, f.sendDuringAcceptance(f.postPayout).Status)
	assert.Zero(t, f.CountRows("payouts"))
}

func TestAcceptanceDuringAWithdrawalIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	payout, acceptance := f.sendOverlapping(f.postPayout, f.postAcceptance)

	payout.RequireSuccess()
	assert.Equal(t, "payout_in_progress", acceptance.RequireError(http.StatusConflict).Code)
}

func TestWalletClosingDuringAcceptancePaysNobody(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.EndEvent()

	response := f.sendDuringAcceptance(func() apiclient.Response { return f.Host.PostWalletClosing(f.Event) })

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Zero(t, f.CountRows("payouts"))
}

func TestBankChangeDuringAcceptanceIsNotSaved(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	response := f.sendDuringAcceptance(func() apiclient.Response {
		return f.Host.Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput("0123456789"))
	})

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Nil(t, f.recipient.GetWallet(f.Event).BankAccount)
}

func TestCancellationDuringAcceptanceIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	response := f.sendDuringAcceptance(func() apiclient.Response { return f.Host.DeleteHandoverOffer(f.Event) })

	assert.Contains(t, response.RequireError(http.StatusForbidden).Message, "has been handed over")
}

func TestSecondOfferDuringAcceptanceIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	response := f.sendDuringAcceptance(func() apiclient.Response {
		return f.Host.PostHandoverOffer(f.Event, apiclient.JSON{"email": otherEmail})
	})

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestDoubleAcceptanceHandsOverOnce(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	f.sendDuringAcceptance(f.postAcceptance).RequireSuccess()

	assert.Equal(t, 1, f.CountRows("staff_assignments"))
}

func TestRecipientCannotDeleteTheirAccountDuringAcceptance(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	response := f.sendDuringAcceptance(func() apiclient.Response { return f.recipient.Delete("/me") })

	assert.Equal(t, "hosting_event", response.RequireError(http.StatusConflict).Code)
}

func TestSendersDeletionDuringAcceptanceLeavesTheEventWhole(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	f.sendDuringAcceptance(func() apiclient.Response { return f.Host.Delete("/me") }).RequireSuccess()

	assert.Equal(t, f.Event.Title, apiclient.Decode[api.Event](f.recipient.Get(f.BuildPath(""))).Title)
}

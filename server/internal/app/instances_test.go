package app_test

import (
	"fmt"
	"net/http"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

// startTwoInstances returns an event on the first instance, and its host's client for the second.
func startTwoInstances(t *testing.T) (testserver.EventFixture, apiclient.Client) {
	deployment := testserver.StartDeployment(t, frequentSweeps)
	second := deployment.StartProcess(testserver.ReserveAddress(t))

	f := deployment.CreateEventFixture()
	return f, apiclient.New(t, second.URL, &http.Transport{}).WithHeader("Authorization", "Bearer "+f.Host.Token)
}

func TestGiftConfirmedOnOneInstanceReachesABoardOnTheOther(t *testing.T) {
	t.Parallel()
	f, secondInstance := startTwoInstances(t)
	stream := secondInstance.WatchBoard(f.Event)

	f.PaySpray(apiclient.JSON{"amountKobo": giftKobo})

	assert.Len(t, stream.WaitForUpdate().Gifts, 1)
}

func TestTwoInstancesSendEachInvitationOnce(t *testing.T) {
	t.Parallel()
	f, _ := startTwoInstances(t)
	var guestIDs []uuid.UUID
	for index := range burstSize {
		guestIDs = append(guestIDs, f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Adé", "phone": fmt.Sprintf("0803%07d", index)}).ID)
	}
	f.Outbox.Clear()

	for _, guestID := range guestIDs {
		f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"guestIds": []uuid.UUID{guestID}, "channel": "sms"}).RequireSuccess()
	}
	f.WaitForDeliveries()

	assert.Len(t, f.Outbox.ListMessages(""), burstSize)
}

func TestTwoInstancesSettleAndPayOutOnce(t *testing.T) {
	t.Parallel()
	f, _ := startTwoInstances(t)
	f.PaySpray(apiclient.JSON{"amountKobo": 5_000_00})
	netKobo := f.Host.GetWallet(f.Event).PendingKobo

	f.Paystack.CreateSettlement("success")
	f.WaitUntil("the gift is available", func() bool { return f.Host.GetWallet(f.Event).AvailableKobo > 0 })
	f.Host.AddBankAccount(f.Event)
	f.Host.PostPayout(f.Event, netKobo).RequireSuccess()
	f.WaitUntil("the payout is paid", func() bool { return f.DB.Exec("SELECT FROM payouts WHERE status = 'paid'").RowsAffected == 1 })

	assert.Len(t, f.Paystack.ListTransfers(), 1)
	assert.Zero(t, f.Host.GetWallet(f.Event).AvailableKobo)
}

func TestSIGTERMLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	f := deployment.CreateEventFixture()
	stream := f.Host.WatchBoard(f.Event)
	// The row lock holds the request inside the server until the shutdown has begun.
	lock := f.DB.Begin().Exec("SELECT FROM events FOR NO KEY UPDATE")
	status := make(chan int, 1)
	go func() {
		defer close(status)
		status <- f.Host.Patch(f.BuildPath(""), apiclient.JSON{"title": "Ade’s 40th"}).Status
	}()
	f.WaitUntil("the request waits for the lock", func() bool {
		return f.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	})

	require.NoError(t, deployment.Process.Process.Signal(syscall.SIGTERM))
	stream.RequireEnd()
	require.NoError(t, lock.Commit().Error)

	assert.Equal(t, http.StatusOK, <-status)
	assert.NoError(t, deployment.Process.Wait())
}

package notify_test

import (
	"context"
	"fmt"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

const concurrentSendCount = 8

// startBlockedSend invites guestCount guests by SMS, and returns once the gateway holds the first calls open.
func startBlockedSend(t *testing.T, f testserver.EventFixture, guestCount int) (unblockGateway func()) {
	list := []byte("Name,Phone\n")
	for index := range guestCount {
		list = fmt.Appendf(list, "Musa Garba,0803%07d\n", index)
	}
	f.Host.ImportGuests(f.Event, string(list))
	f.Outbox.Clear()
	ctx, unblockGateway := context.WithCancel(t.Context())
	f.Outbox.BlockDeliveries(ctx)
	f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"channel": "sms"}).RequireSuccess()
	f.WaitUntil("the first calls are in flight", func() bool { return f.Outbox.CountBlockedDeliveries() == concurrentSendCount })
	return unblockGateway
}

func TestSIGTERMRecordsTheCallsInFlightAndStartsNoOther(t *testing.T) {
	t.Parallel()
	const gatewayLatency = 4 * time.Second
	deployment := testserver.StartDeployment(t)
	f := deployment.CreateEventFixture()
	unblockGateway := startBlockedSend(t, f, 60)

	require.NoError(t, deployment.Process.Process.Signal(syscall.SIGTERM))
	time.AfterFunc(gatewayLatency, unblockGateway)
	require.NoError(t, deployment.Process.Wait())

	assert.EqualValues(t, concurrentSendCount, f.DB.Exec("SELECT FROM guests WHERE invite_status = 'sent'").RowsAffected)
	assert.Equal(t, concurrentSendCount, f.Outbox.CountBlockedDeliveries())
}

func TestNoticeOvertakesQueuedInvitations(t *testing.T) {
	t.Parallel()
	const guestCount, staffPhone = 40, "+2348055550100"
	f := testserver.StartWithEvent(t)
	unblockGateway := startBlockedSend(t, f, guestCount)
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": staffPhone, "role": "checker"}).RequireSuccess()

	unblockGateway()
	f.WaitForDeliveries()

	newestFirst := f.Outbox.ListMessages("")
	assert.Contains(t, newestFirst[len(newestFirst)-2*concurrentSendCount:], f.WaitForMessage(staffPhone))
}

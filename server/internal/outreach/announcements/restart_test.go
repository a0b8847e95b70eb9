package announcements_test

import (
	"context"
	"fmt"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
)

func TestRestartDuringAScheduledAnnouncementSendsEachSMSOnce(t *testing.T) {
	t.Parallel()
	const guestCount, gatewayLatency = 12, 2 * time.Second
	deployment := testserver.StartDeployment(t, map[string]string{"SWEEP_INTERVAL": "1s"})
	f := deployment.CreateEventFixture()
	for index := range guestCount {
		f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Musa Garba", "phone": fmt.Sprintf("0803%07d", index)})
	}
	f.Host.CreateAnnouncement(f.Event, JSON{"sendAt": f.Event.StartAt})
	ctx, unblockGateway := context.WithCancel(t.Context())
	f.Outbox.BlockDeliveries(ctx)
	require.NoError(t, f.DB.Exec("UPDATE announcements SET send_at = now()").Error)
	f.WaitUntil("a call is in flight", func() bool { return f.Outbox.CountBlockedDeliveries() > 0 })

	require.NoError(t, deployment.Process.Process.Signal(syscall.SIGTERM))
	time.AfterFunc(gatewayLatency, unblockGateway)
	require.NoError(t, deployment.Process.Wait())
	require.NotZero(t, f.CountQueuedMessages())
	deployment.StartProcess(testserver.ReserveAddress(t))
	f.WaitUntil("no message is queued", func() bool { return f.CountQueuedMessages() == 0 })

	assert.Equal(t, guestCount, f.Outbox.CountBlockedDeliveries())
}

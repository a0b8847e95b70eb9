package deliveries_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/api"
)

const day = 24 * time.Hour

// sweepOldMessages makes every message a year older and runs the sweeps at timeSinceEnd after the event.
func (f fixture) sweepOldMessages(t *testing.T, timeSinceEnd time.Duration) {
	require.NoError(t, f.DB.Exec("UPDATE messages SET created_at = created_at - interval '366 days'").Error)
	f.AdvanceClockTo(f.Event.EndAt.Add(timeSinceEnd))
	f.RunSweeps()
}

func TestCountsOfARetriedBatchSurviveItsMessages(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.addNamedGuest("Mama Titi")
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	batchPath := f.announce()
	f.retryBatch(batchPath)

	f.sweepOldMessages(t, 31*day)

	assert.Zero(t, f.CountRows("messages"))
	assert.Equal(t, api.MessageCounts{SentCount: 1, UnreachableCount: 1, IsArchived: new(true)}, f.getCounts(batchPath))
}

func TestInviteStatusSurvivesItsMessage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()
	f.inviteEveryone()

	f.sweepOldMessages(t, 31*day)

	assert.Zero(t, f.CountRows("messages"))
	assert.Equal(t, api.InviteStatusSent, f.Host.ReloadGuest(guest).InviteStatus)
}

func TestOldMessageStaysForAMonthAfterItsEvent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()
	f.inviteEveryone()

	f.sweepOldMessages(t, 29*day)

	assert.Equal(t, 1, f.CountRows("messages"))
}

func TestOnlyBatchedMessagesOutliveNinetyDays(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateStaff(api.StaffRoleChecker)
	f.AddGuest()
	f.inviteEveryone()
	require.Equal(t, 2, f.CountRows("messages"))

	f.Clock.Advance(91 * day)
	f.RunSweeps()

	var actual []string
	require.NoError(t, f.DB.Table("messages").Pluck("kind", &actual).Error)
	assert.Equal(t, []string{"invitation"}, actual)
}

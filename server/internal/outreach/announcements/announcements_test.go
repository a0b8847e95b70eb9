package announcements_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func postAnnouncement(f testserver.EventFixture, audience string) apiclient.Response {
	return f.Host.Post(f.BuildPath("/announcements"), apiclient.JSON{"message": "We’ve moved to Hall B.", "audience": audience, "channel": "sms"})
}

func TestAnnouncementReachesOnlyItsAudience(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddAcceptedGuest()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": "+2348031234568"})

	postAnnouncement(f, "accepted").RequireSuccess()

	f.WaitForDeliveries()
	assert.Equal(t, "Olayinka & Segun: We've moved to Hall B.", f.WaitForMessage(testserver.GuestPhone).Body)
	assert.Empty(t, f.Outbox.ListMessages("+2348031234568"))
}

func TestSharedPhoneGetsOneAnnouncement(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddGuest()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Nwosu", "phone": testserver.GuestPhone})

	postAnnouncement(f, "all").RequireSuccess()

	f.WaitForDeliveries()
	assert.Len(t, f.Outbox.ListMessages(testserver.GuestPhone), 1)
}

func TestGuestWithoutAPhoneGetsTheAnnouncementByEmail(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "email": testserver.GuestEmail})

	postAnnouncement(f, "all").RequireSuccess()

	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Body, "We’ve moved to Hall B.")
}

func TestHistoryCountsUnreachableGuests(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddGuest()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Mama Titi"})

	postAnnouncement(f, "all").RequireSuccess()

	history := apiclient.Decode[api.AnnouncementPage](f.Host.Get(f.BuildPath("/announcements"))).Items
	require.Len(t, history, 1)
	assert.Equal(t, 1, history[0].ReachedCount)
	assert.Equal(t, 1, history[0].UnreachableCount)
}

func TestAnnouncementToAnEmptyAudienceIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, "no_recipients", postAnnouncement(f, "checked_in").RequireError(http.StatusConflict).Code)
}

func TestCancellationPastTheSMSLimitFallsBackToEmail(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	f.AddGuest()
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": "+2348031234568"})

	f.CancelEvent()

	assert.Contains(t, f.WaitForMessage("+2348031234568").Body, "has been cancelled")
	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Body, "has been cancelled")
}

func TestCancellationWithdrawsThePass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()

	f.CancelEvent()

	invitation := f.GetInvitation(guest)
	assert.Equal(t, api.InvitationStateCancelled, invitation.State)
	assert.Nil(t, invitation.Guest.PassCode)
}

func TestCancellationPastTheSMSLimitContinuesOnTheFollowingDays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	phones := []string{"+2348031234561", "+2348031234562", "+2348031234563"}
	for _, phone := range phones {
		f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": phone})
	}

	f.CancelEvent()

	for dayIndex := range phones {
		f.WaitUntil("the day's one SMS is sent and the rest are deferred", func() bool {
			f.RunSweeps()
			isIdle := f.DB.Exec("SELECT FROM messages WHERE status = 'queued' AND attempt_count > 0").RowsAffected == 0
			return isIdle && f.CountQueuedMessages() == len(phones)-dayIndex-1
		})
		f.Clock.Advance(24 * time.Hour)
	}
	for _, phone := range phones {
		assert.Len(t, f.Outbox.ListMessages(phone), 1)
	}
}

package invitations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) postAnnouncement(audience string) apiclient.Response {
	return f.Host.Post(f.BuildPath("/announcements"), JSON{"message": "We’ve moved to Hall B.", "audience": audience, "channel": "sms"})
}

func TestAnnouncementReachesOnlyItsAudience(t *testing.T) {
	f := startFixture(t)
	f.addAcceptedGuest()
	f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "phone": "+2348031234568"})

	f.postAnnouncement("accepted").RequireSuccess()

	f.waitForDeliveries()
	assert.Equal(t, "Olayinka & Segun: We've moved to Hall B.", f.WaitForMessage(guestPhone).Body)
	assert.Empty(t, f.Outbox.ListMessages("+2348031234568"))
}

func TestSharedPhoneGetsOneAnnouncement(t *testing.T) {
	f := startFixture(t)
	f.addGuest()
	f.Host.AddGuest(f.Event, JSON{"name": "Emeka Nwosu", "phone": guestPhone})

	f.postAnnouncement("all").RequireSuccess()

	f.waitForDeliveries()
	assert.Len(t, f.Outbox.ListMessages(guestPhone), 1)
}

func TestGuestWithoutAPhoneGetsTheAnnouncementByEmail(t *testing.T) {
	f := startFixture(t)
	f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "email": guestEmail})

	f.postAnnouncement("all").RequireSuccess()

	assert.Contains(t, f.WaitForMessage(guestEmail).Body, "We’ve moved to Hall B.")
}

func TestHistoryCountsUnreachableGuests(t *testing.T) {
	f := startFixture(t)
	f.addGuest()
	f.Host.AddGuest(f.Event, JSON{"name": "Mama Titi"})

	f.postAnnouncement("all").RequireSuccess()

	history := apiclient.Decode[api.AnnouncementPage](f.Host.Get(f.BuildPath("/announcements"))).Items
	require.Len(t, history, 1)
	assert.Equal(t, 1, history[0].ReachedCount)
	assert.Equal(t, 1, history[0].UnreachableCount)
}

func TestAnnouncementToAnEmptyAudienceIsRefused(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, "no_recipients", f.postAnnouncement("checked_in").RequireError(http.StatusConflict).Code)
}

func TestCancellationPastTheSMSLimitFallsBackToEmail(t *testing.T) {
	f := startFixture(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	f.addGuest()
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Musa Garba", "phone": "+2348031234568"})

	f.cancelEvent()

	assert.Contains(t, f.WaitForMessage("+2348031234568").Body, "has been cancelled")
	assert.Contains(t, f.WaitForMessage(guestEmail).Body, "has been cancelled")
}

func TestCancellationWithdrawsThePass(t *testing.T) {
	f := startFixture(t)
	guest := f.addAcceptedGuest()

	f.cancelEvent()

	invitation := f.getInvitation(guest)
	assert.Equal(t, api.InvitationStateCancelled, invitation.State)
	assert.Nil(t, invitation.Guest.PassCode)
}

func TestCancellationPastTheSMSLimitContinuesOnTheFollowingDays(t *testing.T) {
	f := startFixture(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	phones := []string{"+2348031234561", "+2348031234562", "+2348031234563"}
	for _, phone := range phones {
		f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "phone": phone})
	}

	f.cancelEvent()

	for dayIndex := range phones {
		f.WaitUntil("the day's one SMS is sent and the rest are deferred", func() bool {
			f.RunSweeps()
			isIdle := f.DB.Exec("SELECT FROM messages WHERE attempt_count > 0").RowsAffected == 0
			return isIdle && f.CountRows("messages") == len(phones)-dayIndex-1
		})
		f.Clock.Advance(24 * time.Hour)
	}
	for _, phone := range phones {
		assert.Len(t, f.Outbox.ListMessages(phone), 1)
	}
}

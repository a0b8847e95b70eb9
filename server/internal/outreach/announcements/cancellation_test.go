package announcements_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestCancellationPastTheSMSLimitFallsBackToEmail(t *testing.T) {
	t.Parallel()
	f := startFixture(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	f.addInvitedGuest(JSON{"name": "Chiamaka Nwosu", "phone": testserver.GuestPhone, "email": testserver.GuestEmail})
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
		f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": phone})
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

func TestCancellationLeavesOutAGuestWhoWasNeverInvited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()

	f.CancelEvent()

	assert.Empty(t, f.listBodies(testserver.GuestPhone))
}

func TestCancellationReachesAnInvitedGuestWhoseLinkWasReplaced(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()
	f.Host.Post(f.BuildPath("/invitations"), JSON{"channel": "email"}).RequireSuccess()
	f.Host.ReissueGuest(guest)

	f.CancelEvent()

	assert.Len(t, f.listBodies(testserver.GuestPhone), 1)
}

func TestCancellationReachesAGuestWithAPrintedCard(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Host.Post(f.BuildPath("/access-cards"), JSON{"guestIds": []any{f.AddGuest().ID}}).RequireSuccess()

	f.CancelEvent()

	assert.Len(t, f.listBodies(testserver.GuestPhone), 1)
}

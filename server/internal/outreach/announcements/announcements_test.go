package announcements_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/testserver"
)

func TestAnnouncementReachesOnlyItsAudience(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.addInvitedGuest(JSON{"name": "Musa Garba", "phone": secondPhone})

	f.Host.CreateAnnouncement(f.Event, JSON{"audience": "accepted"})

	assert.Equal(t, []string{"Olayinka & Segun: We've moved to Hall B."}, f.listBodies(testserver.GuestPhone))
	assert.Empty(t, f.listBodies(secondPhone))
}

func TestEveryoneLeavesOutAGuestWhoWasNeverInvited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()
	f.addInvitedGuest(JSON{"name": "Musa Garba", "phone": secondPhone})

	f.Host.CreateAnnouncement(f.Event, nil)

	assert.Empty(t, f.listBodies(testserver.GuestPhone))
	assert.Len(t, f.listBodies(secondPhone), 1)
}

func TestEveryoneIncludesAGuestWhoRegisteredThemselves(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateEvent(JSON{"visibility": "public"})
	f.CreateAccount().RequestAttendance(f.Event).RequireSuccess()

	assert.Equal(t, 1, f.Host.CreateAnnouncement(f.Event, nil).ReachedCount)
}

func TestSharedPhoneGetsOneAnnouncement(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.addInvitedGuest(JSON{"name": "Emeka Nwosu", "phone": testserver.GuestPhone})

	f.Host.CreateAnnouncement(f.Event, nil)

	assert.Len(t, f.listBodies(testserver.GuestPhone), 1)
}

func TestEachGuestOfASharedPhoneGetsTheirOwnNameAndLink(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	first := f.AddAcceptedGuest()
	second := f.addInvitedGuest(JSON{"name": "Emeka Nwosu", "phone": testserver.GuestPhone})

	f.Host.CreateAnnouncement(f.Event, JSON{"message": "{name}: {link}"})

	expected := []string{"Olayinka & Segun: Chiamaka Nwosu: " + first.InviteURL, "Olayinka & Segun: Emeka Nwosu: " + second.InviteURL}
	assert.ElementsMatch(t, expected, f.listBodies(testserver.GuestPhone))
}

func TestGuestWithoutAPhoneGetsTheAnnouncementByEmail(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.addInvitedGuest(JSON{"name": "Musa Garba", "email": testserver.GuestEmail})

	f.Host.CreateAnnouncement(f.Event, nil)

	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Body, "We’ve moved to Hall B.")
}

func TestHistoryCountsEachOutcome(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.addInvitedGuest(JSON{"name": "Musa Garba", "phone": secondPhone})
	f.addInvitedGuest(JSON{"name": "Mama Titi"})
	f.Outbox.SetRefusedRecipients(secondPhone)

	f.Host.CreateAnnouncement(f.Event, nil)

	f.WaitForDeliveries()
	actual := f.listAnnouncements()[0]
	assert.Equal(t, []int{2, 1, 1, 1}, []int{actual.ReachedCount, actual.SentCount, actual.FailedCount, actual.UnreachableCount})
}

func TestAnnouncementToAnEmptyAudienceIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.Equal(t, "no_recipients", f.Host.PostAnnouncement(f.Event, nil).RequireError(http.StatusConflict).Code)
	assert.Empty(t, f.listAnnouncements())
}

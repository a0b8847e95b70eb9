package announcements_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func (f fixture) listUpdates(guest api.Guest) []string {
	return database.MapRows(f.GetInvitation(guest).Updates, func(update api.HostUpdate) string { return update.Message })
}

func TestAnnouncementShowsOnlyOnTheInvitationsOfItsAudience(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	member := f.addInvitedGuest(JSON{"name": "Mama Titi", "groupName": "Family"})
	outsider := f.AddAcceptedGuest()

	f.Host.CreateAnnouncement(f.Event, JSON{"message": "{name}, we meet on Sunday.", "groupName": "Family", "channel": "whatsapp"})

	assert.Equal(t, []string{"Mama Titi, we meet on Sunday."}, f.listUpdates(member))
	assert.Empty(t, f.listUpdates(outsider))
}

func TestInvitationPageShowsEachUpdateAsText(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddAcceptedGuest()
	f.Host.CreateAnnouncement(f.Event, JSON{"message": "Wear <b>gold</b>"})
	f.Clock.Advance(time.Second)
	f.Host.CreateAnnouncement(f.Event, JSON{"message": "Park behind the chapel"})

	assert.Regexp(t, `(?s)Park behind the chapel.*Wear &lt;b&gt;gold`, f.GetPage(guest.InviteURL))
}

func TestScheduledAnnouncementIsNotOnTheInvitationYet(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddAcceptedGuest()

	f.scheduleAnnouncement(nil)

	assert.Empty(t, f.listUpdates(guest))
}

func TestUpdatesFollowAReplacedLink(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddAcceptedGuest()
	f.Host.CreateAnnouncement(f.Event, nil)

	reissued := apiclient.Decode[api.Guest](f.Host.Post(apiclient.BuildGuestPath(guest)+"/reissue", nil))

	assert.Len(t, f.listUpdates(reissued), 1)
}

func TestEditOfAWhatsAppQueueChangesTheUpdate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddAcceptedGuest()
	announcement := f.Host.CreateAnnouncement(f.Event, JSON{"channel": "whatsapp"})

	f.Host.Patch(apiclient.BuildQueuePath(f.Event, announcement.ID), JSON{"message": "Hall C."}).RequireSuccess()

	assert.Equal(t, []string{"Hall C."}, f.listUpdates(guest))
}

func TestTakeDownHidesTheUpdates(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddAcceptedGuest()
	f.Host.CreateAnnouncement(f.Event, nil)

	require.NoError(t, f.DB.Exec("UPDATE events SET status = 'ended', is_taken_down = true").Error)

	assert.Empty(t, f.listUpdates(guest))
}

func TestLaterGuestSeesOnlyTheAnnouncementsToEveryoneAndToTheAccepted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Musa Garba", "phone": secondPhone, "groupName": "Family", "tableLabel": "4"})
	f.addInvitedGuest(JSON{"name": "Dayo", "email": "dayo@example.org"})
	for _, input := range []JSON{
		{"message": "Everyone", "audience": "all"}, {"message": "Accepted", "audience": "accepted"}, {"message": "No reply", "audience": "invited"},
		{"message": "Group", "groupName": "Family"}, {"message": "Table", "tableLabel": "4"},
	} {
		f.Host.CreateAnnouncement(f.Event, input)
	}

	guest := f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Mama Titi", "groupName": "Family", "tableLabel": "4"})

	assert.ElementsMatch(t, []string{"Everyone", "Accepted"}, f.listUpdates(guest))
}

func TestLaterGuestWithoutAReplySeesNoAnnouncementToTheAccepted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()

	f.Host.CreateAnnouncement(f.Event, JSON{"audience": "accepted"})

	assert.Empty(t, f.listUpdates(f.addInvitedGuest(JSON{"name": "Mama Titi"})))
}

func TestAnnouncementToASubEventShowsOnlyToItsLaterGuests(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Musa Garba", "phone": secondPhone, "groupName": "Family"})
	f.Host.CreateAnnouncement(f.Event, JSON{"audience": "all"})
	subEvent := f.Host.CreateSubEvent(f.Event, JSON{"groupNames": []string{"Family"}})
	require.NoError(t, f.DB.Exec("UPDATE announcements SET sub_event_id = ?", subEvent.ID).Error)

	assert.Len(t, f.listUpdates(f.addInvitedGuest(JSON{"name": "Mama Titi", "groupName": "Family"})), 1)
	assert.Empty(t, f.listUpdates(f.addInvitedGuest(JSON{"name": "Dayo"})))
}

func TestAnnouncementToEveryoneNeedsNoRecordedAudience(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddAcceptedGuest()
	f.Host.CreateAnnouncement(f.Event, JSON{"audience": "all"})

	require.NoError(t, f.DB.Exec("DELETE FROM announcement_guests").Error)

	assert.Len(t, f.listUpdates(guest), 1)
}

package subevents_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// addEngagementGuest adds a party of two that accepts the engagement and declines the reception.
func addEngagementGuest(f testserver.SubEventFixture) api.Guest {
	return f.Host.UpdateGuest(f.AddRelative(), JSON{"partySize": 2, "subEventReplies": buildReplies(f, api.RsvpDeclined)})
}

// buildReplies accepts the engagement.
func buildReplies(f testserver.SubEventFixture, reception api.Rsvp) api.SubEventReplies {
	return api.SubEventReplies{f.Engagement.ID.String(): api.RsvpAccepted, f.Event.ID.String(): reception}
}

func TestPlainAcceptCoversEverySubEventOfTheGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := addEngagementGuest(f)

	f.Public.RecordRsvp(guest, JSON{"rsvp": "accepted"}).RequireSuccess()

	assert.Equal(t, buildReplies(f, api.RsvpAccepted), f.Host.ReloadGuest(guest).SubEventReplies)
}

func TestOneAcceptedSubEventGivesAPass(t *testing.T) {
	t.Parallel()

	assert.NotNil(t, addEngagementGuest(testserver.StartWithSubEvents(t)).PassCode)
}

func TestDecliningTheLastSubEventDeclinesTheEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	actual := f.Host.UpdateGuest(addEngagementGuest(f), JSON{"subEventReplies": JSON{f.Engagement.ID.String(): "declined"}})

	assert.Equal(t, api.RsvpDeclined, actual.Rsvp)
}

func TestHostReplyToOneSubEventLeavesTheOtherOpen(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	actual := f.Host.UpdateGuest(f.AddRelative(), JSON{"subEventReplies": JSON{f.Engagement.ID.String(): "accepted"}})

	assert.Equal(t, buildReplies(f, api.RsvpInvited), actual.SubEventReplies)
}

func TestReplyToAnotherGroupsSubEventIsIgnored(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	actual := f.Host.UpdateGuest(f.AddGuest(), JSON{"subEventReplies": JSON{f.Engagement.ID.String(): "accepted"}})

	assert.Equal(t, api.RsvpInvited, actual.Rsvp)
}

func TestSubEventCannotBeRejected(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	response := f.Host.Patch(apiclient.BuildGuestPath(f.AddRelative()), JSON{"subEventReplies": JSON{f.Engagement.ID.String(): "rejected"}})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "subEventReplies")
}

func TestLaterSubEventTakesTheOverallReply(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	addEngagementGuest(f)

	assert.Equal(t, 2, f.Host.CreateSubEvent(f.Event, JSON{"title": "Thanksgiving"}).ExpectedPeople)
}

func TestHeadCountsFollowEachReply(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	addEngagementGuest(f)

	actual := f.Host.ListSubEvents(f.Event).Items

	assert.Equal(t, []int{2, 0}, []int{actual[0].ExpectedPeople, actual[1].ExpectedPeople})
}

func TestFilterReadsTheReplyToTheChosenSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	addEngagementGuest(f)

	assert.Len(t, f.Host.ListGuests(f.Event, "filter=declined&subEventId="+f.Event.ID.String()), 1)
	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=declined"))
}

func TestGuestWhoDeclinedTheSeatedSubEventNeedsNoSeat(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	guest := addEngagementGuest(f)

	assert.Zero(t, *guest.SeatCount)
	assert.Zero(t, f.Host.GetSeatingPlan(f.Event).UnseatedCount)
}

func TestGuestWhoLeavesTheGroupOfTheirOnlyAcceptanceHasDeclined(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	actual := f.Host.UpdateGuest(addEngagementGuest(f), JSON{"groupName": "Friends"})

	assert.Equal(t, api.RsvpDeclined, actual.Rsvp)
}

func TestInvitingAGroupAgainRestoresItsAcceptances(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	expected := addEngagementGuest(f)
	f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"groupNames": []string{"Choir"}})
	require.Equal(t, api.RsvpDeclined, f.Host.ReloadGuest(expected).Rsvp)

	f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"groupNames": []string{"Family"}})

	assert.Equal(t, expected, f.Host.ReloadGuest(expected))
}

func TestSQLAgreesWithTheGuestsOwnRules(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest, subEventID, tierIDs := guests.Guest{ID: f.AddGuest().ID}, uuid.New(), []uuid.UUID{uuid.New(), uuid.New()}
	replies := rapid.SampledFrom([]api.Rsvp{api.RsvpInvited, api.RsvpAccepted, api.RsvpDeclined, api.RsvpPendingRequest, api.RsvpRejected})

	rapid.Check(t, func(t *rapid.T) {
		subEvent := events.SubEvent{ID: subEventID, Audience: events.Audience{
			IsForEveryone: rapid.Bool().Draw(t, "isForEveryone"),
			GroupNames:    rapid.SliceOfN(rapid.SampledFrom([]string{"Family", "Who's ?"}), 0, 2).Draw(t, "groupNames"),
			TierIDs:       rapid.SliceOfN(rapid.SampledFrom(tierIDs), 0, 2).Draw(t, "tierIDs"),
		}}
		guest.GroupName = rapid.SampledFrom([]string{"", "Family", "family", "Who's ?"}).Draw(t, "groupName")
		guest.TicketTierID = rapid.Ptr(rapid.SampledFrom(tierIDs), true).Draw(t, "tierID")
		guest.SubEventInvitations = rapid.MapOfN(rapid.Just(subEventID), rapid.Bool(), 0, 1).Draw(t, "invitations")
		guest.SubEventReplies = rapid.MapOfN(rapid.Just(subEventID.String()), replies, 0, 1).Draw(t, "replies")
		guest.Rsvp = replies.Draw(t, "rsvp")
		require.NoError(t, f.DB.Select("group_name", "ticket_tier_id", "sub_event_invitations", "sub_event_replies", "rsvp").Updates(&guest).Error)

		var actual struct {
			IsInvited bool
			Reply     api.Rsvp
		}
		query := f.DB.Raw("SELECT ? AS is_invited, "+guests.BuildReplySQL(subEventID)+" AS reply FROM guests", guests.BuildIsInvitedSQL(subEvent))
		require.NoError(t, query.Scan(&actual).Error)

		assert.Equal(t, guest.IsInvitedTo(subEvent), actual.IsInvited)
		assert.Equal(t, guest.GetReplyTo(subEventID), actual.Reply)
	})
}

func TestInvitingAGroupAgainRestoresOnlyAsManyAsItsLinkSeats(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	link := f.Host.CreateInviteLink(f.Event, JSON{"groupName": "Family", "seatLimit": 2})
	for _, name := range []string{"ada", "bisi"} {
		replies := buildReplies(f, api.RsvpDeclined)
		f.Public.PostLinkReply(link, JSON{"name": name, "email": name + "@example.com", "subEventReplies": replies}).RequireSuccess()
	}
	f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"groupNames": []string{"Choir"}})
	f.Public.PostLinkReply(link, nil).RequireSuccess()

	f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"groupNames": []string{"Family"}})

	actual := database.MapRows(f.Host.ListGuests(f.Event, ""), func(guest api.Guest) api.Rsvp { return guest.Rsvp })
	assert.ElementsMatch(t, []api.Rsvp{api.RsvpAccepted, api.RsvpAccepted, api.RsvpDeclined}, actual)
}

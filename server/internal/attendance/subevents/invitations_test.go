package subevents_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func renameGroup(f testserver.SubEventFixture, groupName, newName string) {
	f.Host.Post(f.BuildPath("/guest-groups/rename"), JSON{"groupName": groupName, "newName": newName}).RequireSuccess()
}

func getEventAsGuest(f testserver.SubEventFixture, invitations JSON) api.Event {
	account := f.CreateAccount()
	f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "phone": account.User.Phone, "subEventInvitations": invitations})
	return apiclient.Decode[api.Event](account.Get(f.BuildPath("")))
}

func TestOwnInvitationOverridesTheGroup(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.SetSubEventGuests(f.Event, f.Engagement.ID, false, f.AddRelative())
	f.Host.SetSubEventGuests(f.Event, f.Engagement.ID, true, f.Host.AddGuest(f.Event, JSON{"name": "Bisi"}))

	assert.Equal(t, []string{"Bisi"}, f.ListInvitedNames(f.Engagement.ID))
	actual := f.Host.ListSubEvents(f.Event).Items[0]
	assert.Equal(t, []int{1, 1, 1}, []int{actual.InvitedCount, actual.AddedCount, actual.ExcludedCount})
}

func TestOwnInvitationSurvivesAReissue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "subEventInvitations": JSON{f.Engagement.ID.String(): true}})

	f.Host.ReissueGuest(guest)

	assert.Equal(t, []string{"Bisi"}, f.ListInvitedNames(f.Engagement.ID))
}

func TestTakingAwayTheLastGroupInvitesNobody(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AddRelative()

	assert.Zero(t, f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"groupNames": []string{}}).InvitedCount)
}

func TestGuestOfNoSubEventIsCountedAndListed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.SetSubEventGuests(f.Event, f.Event.ID, false, f.AddRelative(), f.Host.AddGuest(f.Event, JSON{"name": "Bisi"}))

	assert.Equal(t, 1, f.Host.ListSubEvents(f.Event).UninvitedCount)
	assert.Equal(t, []string{"Bisi"}, f.ListInvitedNames(uuid.Nil))
}

func TestRenamedGroupStaysInvited(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AddRelative()

	renameGroup(f, "Family", "Relatives")

	assert.Equal(t, []string{"Relatives"}, f.Host.ListSubEvents(f.Event).Items[0].GroupNames)
}

func TestMergeKeepsItsGuestsInvitedAndInvitesNoOthers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AddRelative()
	f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "groupName": "Friends"})

	renameGroup(f, "Family", "Friends")

	assert.Equal(t, []string{"Ada"}, f.ListInvitedNames(f.Engagement.ID))
}

func startWithTicketHolder(t *testing.T) (testserver.SubEventFixture, api.TicketTier) {
	f := testserver.StartWithSubEvents(t)
	f.UpdateEvent(JSON{"visibility": "public"})
	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"tierIds": []uuid.UUID{tier.ID}})
	f.PayCheckout(f.Public.OrderTickets(tier, JSON{"quantity": 1}))
	return f, tier
}

func TestHolderOfARemovedTierStaysInvited(t *testing.T) {
	t.Parallel()
	f, tier := startWithTicketHolder(t)

	f.Host.Delete(apiclient.BuildTierPath(tier)).RequireSuccess()

	assert.Len(t, f.ListInvitedNames(f.Engagement.ID), 1)
}

func TestRefundEndsTheInvitationOfATier(t *testing.T) {
	t.Parallel()
	f, tier := startWithTicketHolder(t)

	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(tier)[0]).RequireSuccess()

	assert.Empty(t, f.ListInvitedNames(f.Engagement.ID))
}

func TestGuestSeesOnlyTheirSubEvents(t *testing.T) {
	t.Parallel()
	f := startWithSchedule(t)

	actual := getEventAsGuest(f, JSON{})

	assert.Len(t, *actual.SubEvents, 1)
	assert.Len(t, actual.Schedule, 1)
	assert.Equal(t, []any{f.Event.StartAt, f.Event.Venue}, []any{actual.StartAt, actual.Venue})
}

func TestGuestOfNoSubEventSeesNoVenueOrSchedule(t *testing.T) {
	t.Parallel()
	f := startWithSchedule(t)

	actual := getEventAsGuest(f, JSON{f.Event.ID.String(): false})

	assert.Empty(t, *actual.SubEvents)
	assert.Empty(t, actual.Schedule)
	assert.Empty(t, actual.Venue)
}

func TestGuestOfAPastSubEventSeesTheStatusOfTheWholeEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AdvanceClockTo(f.Engagement.EndAt.Add(10 * time.Hour))

	actual := getEventAsGuest(f, JSON{f.Engagement.ID.String(): true, f.Event.ID.String(): false})

	require.Equal(t, f.Engagement.EndAt, actual.EndAt)
	assert.Equal(t, api.EventStatusLive, actual.Status)
}

func TestVisitorLearnsNothingOfAPrivateSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithSchedule(t)
	f.UpdateEvent(JSON{"visibility": "public"})
	visitor := f.CreateAccount()

	assert.NotRegexp(t, "Engagement|Ikeja|Dowry", string(visitor.Get(f.BuildPath("")).RequireSuccess().Body))
	assert.NotContains(t, string(visitor.Get("/discover?search=Ikeja").RequireSuccess().Body), f.Event.ID.String())
}

func TestTablesSeatOnlyTheGuestsOfTheirSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AddRelative()
	f.AddGuest()
	f.Host.CreateTables(f.Event, 1, 10)

	f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"hasTables": true})

	assert.Equal(t, 2, f.Host.SeatAutomatically(f.Event).SeatedCount)
}

package eventpages_test

import (
	"maps"
	"net/url"
	"strings"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// readCalendar returns one property of each entry of the guest's calendar file, by UID.
func readCalendar(t *testing.T, f testserver.SubEventFixture, guest api.Guest, name ics.ComponentProperty) map[uuid.UUID]string {
	t.Helper()
	calendar, err := ics.ParseCalendar(strings.NewReader(f.GetPage(guest.InviteURL + "/calendar.ics")))
	require.NoError(t, err)
	values := map[uuid.UUID]string{}
	for _, entry := range calendar.Events() {
		if property := entry.GetProperty(name); property != nil {
			values[uuid.MustParse(entry.Id())] = property.Value
		}
	}
	return values
}

func buildSessionsForm(f testserver.SubEventFixture, pressedReply, engagementReply, receptionReply string) url.Values {
	return url.Values{
		"rsvp": {pressedReply}, "subEventReplies." + f.Engagement.ID.String(): {engagementReply}, "subEventReplies." + f.Event.ID.String(): {receptionReply},
	}
}

func TestReplyFormAnswersEachSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.AddRelative()

	f.Public.PostForm(guest.InviteURL, buildSessionsForm(f, "accepted", "declined", "accepted"))

	expected := api.SubEventReplies{f.Engagement.ID.String(): api.RsvpDeclined, f.Event.ID.String(): api.RsvpAccepted}
	assert.Equal(t, expected, f.Host.ReloadGuest(guest).SubEventReplies)
}

func TestDeclineAllOverridesTheChoices(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.AddRelative()

	f.Public.PostForm(guest.InviteURL, buildSessionsForm(f, "declined", "accepted", "accepted"))

	assert.Equal(t, api.RsvpDeclined, f.Host.ReloadGuest(guest).Rsvp)
}

func TestGroupLinkOffersTheSubEventsOfItsGroup(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	page := f.GetPage(f.Host.CreateInviteLink(f.Event, JSON{"groupName": "Family"}).URL)

	assert.Contains(t, page, `name="subEventReplies.`+f.Engagement.ID.String())
}

func TestLinkFormAnswersEachSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	form := buildSessionsForm(f, "accepted", "accepted", "declined")
	maps.Copy(form, url.Values{"idempotencyKey": {uuid.NewString()}, "name": {"Hauwa"}, "contact": {testserver.GuestPhone}})

	f.Public.PostForm(f.Host.CreateInviteLink(f.Event, JSON{"groupName": "Family"}).URL, form)

	expected := api.SubEventReplies{f.Engagement.ID.String(): api.RsvpAccepted, f.Event.ID.String(): api.RsvpDeclined}
	assert.Equal(t, expected, f.Host.ListGuests(f.Event, "")[0].SubEventReplies)
}

func TestGuestOfNoSubEventSeesNoTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.AddAcceptedGuest()
	f.Host.SetSubEventGuests(f.Event, f.Event.ID, false, guest)

	page := f.GetPage(guest.InviteURL)

	assert.Contains(t, page, "The host hasn’t added you to a session yet")
	assert.NotRegexp(t, `:\d\d [AP]M`, page)
}

func TestPrintedCardNamesTheSubEventOfItsTable(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.Host.UpdateGuest(f.AddRelative(), JSON{"tableLabel": "4"})

	link := apiclient.Decode[api.AccessCardLink](f.Host.Post(f.BuildPath("/access-cards"), JSON{"subEventId": f.Engagement.ID}))

	assert.Contains(t, f.GetPage(link.URL), "Table 4 at Reception")
}

func TestCalendarHasAnEntryForEachSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	actual := readCalendar(t, f, f.AddRelative(), ics.ComponentPropertySummary)

	assert.Equal(t, map[uuid.UUID]string{f.Engagement.ID: f.Event.Title + ": Engagement", f.Event.ID: f.Event.Title + ": Reception"}, actual)
}

func TestCalendarEntryOfAnEditedSubEventHasAHigherSequence(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.AddRelative()
	previous := readCalendar(t, f, guest, ics.ComponentPropertySequence)

	f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"venue": "Hall B"})

	assert.Greater(t, readCalendar(t, f, guest, ics.ComponentPropertySequence)[f.Engagement.ID], previous[f.Engagement.ID])
}

func TestCalendarCancelsARemovedSubEventForItsGuestsOnly(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	relative, excluded := f.AddRelative(), f.Host.AddGuest(f.Event, JSON{"name": "Bola", "groupName": "Family"})
	f.Host.SetSubEventGuests(f.Event, f.Engagement.ID, false, excluded)

	f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Engagement.ID)).RequireSuccess()

	assert.Equal(t, map[uuid.UUID]string{f.Engagement.ID: "CANCELLED"}, readCalendar(t, f, relative, ics.ComponentPropertyStatus))
	assert.Empty(t, readCalendar(t, f, excluded, ics.ComponentPropertyStatus))
}

func TestCalendarOmitsTheVenueOfARemovedSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Engagement.ID)).RequireSuccess()

	assert.NotContains(t, readCalendar(t, f, f.AddRelative(), ics.ComponentPropertyLocation), f.Engagement.ID)
}

func TestCalendarCancelsADeclinedSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	guest := f.AddRelative()

	f.Public.RecordRsvp(guest, JSON{"rsvp": "accepted", "subEventReplies": JSON{f.Engagement.ID.String(): "declined"}}).RequireSuccess()

	assert.Equal(t, map[uuid.UUID]string{f.Engagement.ID: "CANCELLED"}, readCalendar(t, f, guest, ics.ComponentPropertyStatus))
}

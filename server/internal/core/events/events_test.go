package events_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func getEvent(f testserver.EventFixture) api.Event {
	return apiclient.Decode[api.Event](f.Host.Get(f.BuildPath("")))
}

func listTitles(page api.EventPage) []string {
	return database.MapRows(page.Items, func(event api.Event) string { return event.Title })
}

func TestNewEventIsADraft(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, api.EventStatusDraft, f.Host.CreateDraftEvent(nil).Status)
}

func TestInvalidEventFieldIsNamedInTheError(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	cases := []struct {
		field           string
		value           any
		expectedMessage string
	}{
		{"title", "  ", "Give your event a title."},
		{"title", strings.Repeat("a", 101), "The title can have at most 100 characters."},
		{"endAt", f.Clock.Now(), "The event must end after it starts."},
		{"startAt", "tomorrow", "The start time is not valid."},
		{"coverImageId", "unknown", "We couldn’t find this photo. Add it again."},
	}
	for _, testCase := range cases {
		response := f.Host.Post("/events", f.Host.BuildEventInput(apiclient.JSON{testCase.field: testCase.value}))

		fields := response.RequireError(http.StatusBadRequest).Fields
		assert.Equal(t, &map[string]string{testCase.field: testCase.expectedMessage}, fields)
	}
}

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	expected := getEvent(f)
	expected.Venue, expected.RequireTicket = "Eko Hotel", false

	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"venue": "Eko Hotel", "requireTicket": false}).RequireSuccess()

	assert.Equal(t, expected, getEvent(f))
}

func TestScheduleIsSortedByTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	schedule := []api.ScheduleItem{{Time: f.Event.EndAt, Label: "After-party"}, {Time: f.Event.StartAt, Label: "Ceremony"}}

	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"schedule": schedule}).RequireSuccess()

	assert.Equal(t, []api.ScheduleItem{schedule[1], schedule[0]}, getEvent(f).Schedule)
}

func TestPrivateEventIsNotFoundForAStranger(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, http.StatusNotFound, f.CreateAccount().Get(f.BuildPath("")).Status)
}

func TestPublicDraftIsNotFoundForAStranger(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	draft := f.Host.CreateDraftEvent(apiclient.JSON{"visibility": "public"})

	assert.Equal(t, http.StatusNotFound, f.CreateAccount().Get(apiclient.BuildEventPath(draft, "")).Status)
}

func TestStrangerSeesAPublicEventAsAVisitor(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"visibility": "public"}).RequireSuccess()

	event := apiclient.Decode[api.Event](f.CreateAccount().Get(f.BuildPath("")))

	assert.Equal(t, api.RoleVisitor, event.Role)
}

func TestEventListPagesCurrentEventsBeforeFinishedOnes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	listedAt := f.Clock.Now().AddDate(0, 1, 0)
	for title, dayOffset := range map[string]int{"last week": -7, "tomorrow": 1, "next month": 30} {
		startAt := listedAt.AddDate(0, 0, dayOffset)
		f.Host.CreatePublishedEvent(apiclient.JSON{"title": title, "startAt": startAt, "endAt": startAt.Add(time.Hour)})
	}
	f.AdvanceClockTo(listedAt)

	firstPage := apiclient.Decode[api.EventPage](f.Host.Get("/events?limit=3"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apiclient.Decode[api.EventPage](f.Host.Get("/events?limit=3&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"tomorrow", "next month", "last week"}, listTitles(firstPage))
	assert.Equal(t, []string{f.Event.Title}, listTitles(lastPage))
	assert.Nil(t, lastPage.NextCursor)
}

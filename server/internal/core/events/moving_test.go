package events_test

import (
	"net/http"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

func moveEvent(f testserver.EventFixture, offset time.Duration) apiclient.Response {
	return f.Host.Patch(f.BuildPath(""), apiclient.JSON{"startAt": f.Event.StartAt.Add(offset), "endAt": f.Event.EndAt.Add(offset)})
}

func getTier(f testserver.EventFixture) api.TicketTier {
	return apiclient.Decode[api.TicketTierPage](f.Host.Get(f.BuildPath("/ticket-tiers"))).Items[0]
}

func getCalendarSequence(t *testing.T, f testserver.EventFixture, guest api.Guest) int {
	t.Helper()
	match := regexp.MustCompile(`SEQUENCE:(\d+)`).FindStringSubmatch(f.GetPage(guest.InviteURL + "/calendar.ics"))
	require.NotNil(t, match)
	sequence, err := strconv.Atoi(match[1])
	require.NoError(t, err)
	return sequence
}

func TestMoveIntoThePastIsRefusedWithTheDate(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	const offset = -7 * 24 * time.Hour

	fields := moveEvent(f, offset).RequireError(http.StatusBadRequest).Fields

	assert.Contains(t, (*fields)["endAt"], clock.FormatDate(f.Event.EndAt.Add(offset)))
	assert.Equal(t, f.Event, getEvent(f))
}

func TestPastDraftCannotBePublished(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	draft := f.Host.CreateDraftEvent(nil)
	f.AdvanceClockTo(draft.EndAt)

	response := f.Host.Post(apiclient.BuildEventPath(draft, "/publish"), nil)

	assert.Contains(t, response.RequireError(http.StatusConflict).Message, clock.FormatDate(draft.EndAt))
}

func TestEventPastItsEndTimeCanStillBeEdited(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AdvanceClockTo(f.Event.EndAt.Add(time.Hour))

	f.UpdateEvent(apiclient.JSON{"venue": "Eko Hotel", "endAt": f.Event.EndAt})

	assert.Equal(t, "Eko Hotel", getEvent(f).Venue)
}

func TestPostponedLiveEventIsPublishedWithoutNoShows(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddAcceptedGuest()
	f.AdvanceClockTo(f.Event.StartAt.Add(10 * time.Minute))
	f.RunSweeps()

	moveEvent(f, 4*time.Hour).RequireSuccess()

	assert.Equal(t, api.EventStatusPublished, getEvent(f).Status)
	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=no_show"))
}

func TestEventStartedEarlyStaysLiveAfterAnEdit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()

	f.UpdateEvent(apiclient.JSON{"venue": "Eko Hotel", "startAt": f.Event.StartAt})

	assert.Equal(t, api.EventStatusLive, getEvent(f).Status)
}

func TestScheduleFollowsTheStart(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"schedule": []api.ScheduleItem{{Time: f.Event.StartAt.Add(time.Hour), Label: "Toast"}}})

	moveEvent(f, 4*time.Hour).RequireSuccess()

	assert.Equal(t, f.Event.StartAt.Add(5*time.Hour), getEvent(f).Schedule[0].Time)
}

func TestScheduleSentWithAMoveIsNotShifted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	startAt := f.Event.StartAt.Add(time.Hour)
	schedule := []api.ScheduleItem{{Time: startAt, Label: "Toast"}}

	f.UpdateEvent(apiclient.JSON{"startAt": startAt, "schedule": schedule})

	assert.Equal(t, schedule, getEvent(f).Schedule)
}

func TestSalesWindowFollowsAMove(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	// Every value is in hours from the original start. The event lasts 8.
	cases := []struct {
		name                    string
		now                     int
		event, window, expected [2]int
	}{
		{"a future window shifts", -24, [2]int{4, 12}, [2]int{-5, 0}, [2]int{-1, 4}},
		{"open sales stay open", -24, [2]int{48, 56}, [2]int{-30, 0}, [2]int{-30, 48}},
		{"a closed early-bird tier stays closed", -24, [2]int{48, 56}, [2]int{-40, -30}, [2]int{-40, -30}},
		{"sales that closed at the start reopen", 1, [2]int{48, 56}, [2]int{-30, 0}, [2]int{-30, 48}},
		{"sales until the end follow the end", -24, [2]int{0, 10}, [2]int{0, 8}, [2]int{0, 10}},
		{"an inverted window keeps its duration", -24, [2]int{-20, -12}, [2]int{-25, -22}, [2]int{-45, -42}},
	}
	for _, testCase := range cases {
		f := server.CreateEventFixture()
		toTime := func(hours int) time.Time { return f.Event.StartAt.Add(time.Duration(hours) * time.Hour) }
		f.Host.CreateTicketTier(f.Event, apiclient.JSON{"salesStart": toTime(testCase.window[0]), "salesEnd": toTime(testCase.window[1])})
		f.AdvanceClockTo(toTime(testCase.now))

		f.UpdateEvent(apiclient.JSON{"startAt": toTime(testCase.event[0]), "endAt": toTime(testCase.event[1])})

		tier := getTier(f)
		assert.WithinDuration(t, toTime(testCase.expected[0]), *tier.SalesStart, 0, testCase.name)
		assert.WithinDuration(t, toTime(testCase.expected[1]), *tier.SalesEnd, 0, testCase.name)
	}
}

func TestMoveRaisesTheCalendarSequence(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	previousSequence := getCalendarSequence(t, f, guest)

	moveEvent(f, time.Hour).RequireSuccess()

	assert.Greater(t, getCalendarSequence(t, f, guest), previousSequence)
}

func TestCancellationRaisesTheCalendarSequence(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	previousSequence := getCalendarSequence(t, f, guest)

	f.CancelEvent()

	assert.Greater(t, getCalendarSequence(t, f, guest), previousSequence)
}

package subevents_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/events"
)

type JSON = apiclient.JSON

func getEvent(f testserver.SubEventFixture) api.Event {
	return apiclient.Decode[api.Event](f.Host.Get(f.BuildPath("")))
}

func removeEngagement(f testserver.SubEventFixture) apiclient.Response {
	return f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Engagement.ID))
}

func TestEventStartsWithOneSubEventOfItsOwnTimeAndVenue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	actual := f.Host.ListSubEvents(f.Event).Items

	require.Len(t, actual, 1)
	assert.Equal(t, []any{f.Event.ID, f.Event.StartAt, f.Event.Venue}, []any{actual[0].CheckpointID, actual[0].StartAt, actual[0].Venue})
	assert.Nil(t, f.Event.SubEvents)
}

func TestEventSpansAnEarlierSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	actual := getEvent(f)

	assert.Equal(t, []time.Time{f.Engagement.StartAt, f.Event.EndAt}, []time.Time{actual.StartAt, actual.EndAt})
}

func TestEventStaysLiveBetweenSubEvents(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AdvanceClockTo(f.Engagement.EndAt.Add(10 * time.Hour))

	f.RunSweeps()

	assert.Equal(t, api.EventStatusLive, getEvent(f).Status)
}

func TestInvalidSubEventNamesItsField(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for field, overrides := range map[string]JSON{
		"title":      {"title": " "},
		"endAt":      {"startAt": f.Clock.Now().Add(-2 * time.Hour), "endAt": f.Clock.Now().Add(-time.Hour)},
		"groupNames": {"groupNames": []string{" "}},
	} {
		assert.Contains(t, *f.Host.PostSubEvent(f.Event, overrides).RequireError(http.StatusBadRequest).Fields, field)
	}
}

func TestConcurrentAdditionsStopAtTheLimit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	actual := apiclient.CountConcurrentStatuses(22, func(int) apiclient.Response { return f.Host.PostSubEvent(f.Event, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 19, http.StatusConflict: 3}, actual)
}

func TestConcurrentEditsOfOneSubEventAreBothKept(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	changes := []JSON{{"title": "Introduction"}, {"venue": "Bodija"}}

	apiclient.CountConcurrentStatuses(2, func(index int) apiclient.Response {
		return f.Host.Patch(apiclient.BuildSubEventPath(f.Event, f.Engagement.ID), changes[index])
	})

	actual := f.Host.ListSubEvents(f.Event).Items[0]
	assert.Equal(t, []string{"Introduction", "Bodija"}, []string{actual.Title, actual.Venue})
}

func TestEndedEventRefusesASubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.EndEvent()

	assert.Equal(t, "event_closed", f.Host.PostSubEvent(f.Event, nil).RequireError(http.StatusConflict).Code)
}

func TestMovingTheEventMovesEverySubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.UpdateEvent(JSON{"startAt": f.Engagement.StartAt.Add(48 * time.Hour)})

	assert.Equal(t, f.Event.StartAt.Add(48*time.Hour), f.Host.ListSubEvents(f.Event).Items[1].StartAt)
}

func TestEventWithSubEventsHasNoEndOrVenueOfItsOwn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	for field, value := range (JSON{"endAt": f.Event.EndAt.Add(time.Hour), "venue": "Eko Hotel"}) {
		assert.Contains(t, *f.Host.Patch(f.BuildPath(""), JSON{field: value}).RequireError(http.StatusBadRequest).Fields, field)
	}
}

func TestEarlierSubEventMovesNoSalesWindow(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	tier := f.Host.CreateTicketTier(f.Event, JSON{"salesEnd": f.Event.StartAt})

	f.Host.CreateSubEvent(f.Event, nil)

	assert.Equal(t, tier.SalesEnd, apiclient.Decode[api.TicketTier](f.Host.Patch(apiclient.BuildTierPath(tier), JSON{})).SalesEnd)
}

func TestSalesThatEndWithTheEventFollowALaterSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	tier := f.Host.CreateTicketTier(f.Event, JSON{"salesEnd": f.Event.EndAt})

	secondDay := f.Host.CreateSubEvent(f.Event, JSON{"startAt": f.Event.StartAt.Add(24 * time.Hour), "endAt": f.Event.EndAt.Add(24 * time.Hour)})

	assert.Equal(t, &secondDay.EndAt, apiclient.Decode[api.TicketTier](f.Host.Patch(apiclient.BuildTierPath(tier), JSON{})).SalesEnd)
}

func startWithSchedule(t *testing.T) testserver.SubEventFixture {
	f := testserver.StartWithSubEvents(t)
	f.UpdateEvent(JSON{"schedule": []api.ScheduleItem{{Time: f.Engagement.StartAt, Label: "Dowry"}, {Time: f.Event.StartAt, Label: "First dance"}}})
	return f
}

func TestScheduleItemMovesWithItsSubEventOnly(t *testing.T) {
	t.Parallel()
	f := startWithSchedule(t)

	moved := f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"startAt": f.Engagement.StartAt.Add(time.Hour), "endAt": f.Engagement.EndAt.Add(time.Hour)})

	actual := getEvent(f).Schedule
	assert.Equal(t, []time.Time{moved.StartAt, f.Event.StartAt}, []time.Time{actual[0].Time, actual[1].Time})
}

func TestRemovingTheSecondSubEventRestoresThePlainEvent(t *testing.T) {
	t.Parallel()
	f := startWithSchedule(t)
	expected := f.Event
	expected.Schedule = []api.ScheduleItem{{Time: f.Event.StartAt, Label: "First dance"}}

	removeEngagement(f).RequireSuccess()

	assert.Equal(t, expected, getEvent(f))
}

func TestScheduleItemOfARemovedSubEventIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithSchedule(t)
	staleSchedule := getEvent(f).Schedule
	removeEngagement(f).RequireSuccess()

	assert.Equal(t, http.StatusBadRequest, f.Host.Patch(f.BuildPath(""), JSON{"schedule": staleSchedule}).Status)
}

func TestRepeatedRemovalSucceeds(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	removeEngagement(f).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, removeEngagement(f).Status)
}

func TestOnlySubEventCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, "only_sub_event", f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Event.ID)).RequireError(http.StatusConflict).Code)
}

func TestPrivateSubEventCannotBecomeTheWholeEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	assert.Equal(t, "private_sub_event", f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Event.ID)).RequireError(http.StatusConflict).Code)
}

func TestRemovingTheOriginalLeavesTheOtherAsTheEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	expected := f.Host.UpdateSubEvent(f.Event, f.Engagement.ID, JSON{"isForEveryone": true})
	expected.HasTables = true

	f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Event.ID)).RequireSuccess()

	assert.Equal(t, []api.SubEvent{expected}, f.Host.ListSubEvents(f.Event).Items)
}

func TestRemovalCannotEndTheEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.AdvanceClockTo(f.Engagement.EndAt)

	assert.Equal(t, "end_time_passed", f.Host.Delete(apiclient.BuildSubEventPath(f.Event, f.Event.ID)).RequireError(http.StatusConflict).Code)
}

func TestRemovedContentIncludesTheSubEvents(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	removeEngagement(f).RequireSuccess()

	require.NoError(t, events.RemoveContent(f.DB, f.Event.ID))

	var actual string
	require.NoError(t, f.DB.Raw("SELECT sub_events || removed_sub_events FROM events").Scan(&actual).Error)
	assert.NotRegexp(t, "Engagement|Reception|Ikeja|Lekki|Family", actual)
}

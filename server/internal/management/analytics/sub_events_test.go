package analytics_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// twoDayFixture is an event whose engagement, for the family, has begun. The reception is the original sub-event.
type twoDayFixture struct {
	testserver.EventFixture
	engagement api.SubEvent
	// relative, a party of three, has entered the engagement. friend is a party of two.
	relative, friend api.Guest
}

func startFirstDay(t *testing.T) twoDayFixture {
	f := twoDayFixture{EventFixture: testserver.StartWithEvent(t)}
	f.engagement = f.Host.CreateSubEvent(f.Event, apiclient.JSON{"groupNames": []string{"Family"}, "originalTitle": "Reception"})
	f.relative = f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Ada Obi", "groupName": "Family", "maxPartySize": 3})
	f.friend = f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Hauwa Bello", "maxPartySize": 2})
	f.AdvanceClockTo(f.engagement.StartAt)
	f.scanPass(f.relative, f.engagement.ID)
	return f
}

func (f twoDayFixture) scanPass(guest api.Guest, checkpointID uuid.UUID) {
	f.Host.UploadScans(f.Event, apiclient.BuildCheckpointScan(guest, checkpointID, f.Clock.Now()))
}

func getSubEventReport[Report any](f twoDayFixture, path string, subEventID uuid.UUID) Report {
	return apiclient.Decode[Report](f.Host.Get(f.BuildPath(path + "?subEventId=" + subEventID.String())))
}

func TestCommandCenterCountsTheGuestsOfOneSubEvent(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)

	for subEventID, expected := range map[uuid.UUID][]int{f.engagement.ID: {1, 1, 3, 3, 1}, f.Event.ID: {2, 0, 0, 5, 0}} {
		report := getSubEventReport[api.CommandCenter](f, "/command-center", subEventID)

		actual := []int{report.ConfirmedCount, report.CheckedInCount, report.AttendanceCount, report.ExpectedAttendanceCount, len(report.Activity)}
		assert.Equal(t, expected, actual)
	}
}

func TestReportsDefaultToTheNearestSubEvent(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)

	f.AdvanceClockTo(f.engagement.EndAt.Add(time.Hour))
	assert.Equal(t, &f.engagement.ID, getCommandCenter(f.EventFixture).SubEventID)

	f.AdvanceClockTo(f.Event.StartAt.Add(-time.Hour))
	assert.Equal(t, &f.Event.ID, getCommandCenter(f.EventFixture).SubEventID)
}

func TestReportOfAnUnknownSubEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.Get(f.BuildPath("/analytics?subEventId=" + uuid.NewString())).RequireError(http.StatusNotFound)
}

func TestSubEventHasNoShowsOnlyOnceItHasBegun(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)
	assert.Zero(t, getSubEventReport[api.CommandCenter](f, "/command-center", f.Event.ID).NoShowCount)

	f.AdvanceClockTo(f.Event.StartAt)

	assert.Equal(t, 2, getSubEventReport[api.CommandCenter](f, "/command-center", f.Event.ID).NoShowCount)
	assert.Len(t, f.Host.ListGuests(f.Event, "filter=no_show&subEventId="+f.Event.ID.String()), 2)
}

func TestGuestOfTheSecondDayIsNoNoShowOnTheFirst(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)
	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=no_show"))

	f.AdvanceClockTo(f.Event.StartAt)

	assert.Len(t, f.Host.ListGuests(f.Event, "filter=no_show"), 1)
}

func TestAdmittedGuestStillCountsAfterLeavingTheInvitedGroup(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)

	f.Host.UpdateGuest(f.relative, apiclient.JSON{"groupName": "Choir"})

	assert.Equal(t, 3, getCommandCenter(f.EventFixture).AttendanceCount)
	assert.Len(t, f.Host.ListGuests(f.Event, "filter=checked_in&subEventId="+f.engagement.ID.String()), 1)
}

func TestAnalyticsPlotsTheCheckInsOfOneSubEvent(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)

	assert.Len(t, getSubEventReport[api.Analytics](f, "/analytics", f.engagement.ID).CheckIns.Buckets, 1)
	assert.Empty(t, getSubEventReport[api.Analytics](f, "/analytics", f.Event.ID).CheckIns.Buckets)
}

func TestDashboardCountsTheCurrentSubEventBesideTheWholeEvent(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)
	f.AdvanceClockTo(f.Event.StartAt)
	f.scanPass(f.friend, f.Event.ID)

	dashboard := getDashboard(f.EventFixture)

	require.NotNil(t, dashboard.CurrentSubEvent)
	assert.Equal(t, []int{2, 5}, []int{dashboard.CurrentSubEvent.Guests.AdmittedPeople, dashboard.Guests.AdmittedPeople})
}

func TestEveryReportCountsEachCheckpointByItsKindAndAudience(t *testing.T) {
	t.Parallel()
	f := startFirstDay(t)
	f.AdvanceClockTo(f.Event.StartAt)
	food := f.Host.CreateCheckpoint(f.Event, nil)
	souvenir := f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Souvenir", "kind": "per_party"})
	lounge := f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Lounge", "kind": "re_entry", "groupNames": []string{"Family"}})
	for _, checkpoint := range []api.Checkpoint{food, food, souvenir, souvenir, lounge, lounge} {
		f.scanPass(f.relative, checkpoint.ID)
	}

	expected := api.CheckpointCounts{
		{ID: food.ID, Name: "Food", Kind: food.Kind, AdmittedCount: 3, ExpectedCount: 5},
		{ID: souvenir.ID, Name: "Souvenir", Kind: souvenir.Kind, AdmittedCount: 1, ExpectedCount: 2},
		{ID: lounge.ID, Name: "Lounge", Kind: lounge.Kind, AdmittedCount: 3, ExpectedCount: 3},
	}
	assert.Equal(t, expected, getCommandCenter(f.EventFixture).Checkpoints)
	assert.Equal(t, expected, getAnalytics(f.EventFixture).Checkpoints)
	assert.Equal(t, expected, getDashboard(f.EventFixture).Checkpoints)
}

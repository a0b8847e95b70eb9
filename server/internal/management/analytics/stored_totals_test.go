package analytics_test

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

// randomList is an event with two sub-events and a food checkpoint, whose guest list changes at random.
type randomList struct {
	twoDayFixture
	random *rand.Rand
	food   api.Checkpoint
	scans  []api.ScanUpload
}

func pickOne[Value any](l *randomList, values ...Value) Value {
	return values[l.random.IntN(len(values))]
}

func (l *randomList) pickGroup() string { return pickOne(l, "Family", "Church", "Work") }

func (l *randomList) uploadScan(scan api.ScanUpload) apiclient.Response {
	return l.Host.Post("/checkins/sync", l.Host.BuildScanBatch(l.Event, scan))
}

func (l *randomList) scanGuest(guest api.Guest, checkpointID uuid.UUID) apiclient.Response {
	scan := api.ScanUpload{
		ID: uuid.New(), GuestID: &guest.ID, CheckpointID: &checkpointID, ScannedAt: l.Clock.Now(), AdmittedCount: new(pickOne(l, 1, 2, 4)),
	}
	l.scans = append(l.scans, scan)
	return l.uploadScan(scan)
}

var listOperations = map[string]func(l *randomList, guest api.Guest) apiclient.Response{
	"import": func(l *randomList, _ api.Guest) apiclient.Response {
		content := "Name,Phone,Party size,Group,Table\n"
		for range 2 {
			content += fmt.Sprintf("Guest %07d,0803%07[1]d,4,%s,%s\n", l.random.IntN(10_000_000), l.pickGroup(), pickOne(l, "", "1"))
		}
		return l.Host.PostFile(l.BuildPath("/guests/import"), "guests.csv", []byte(content))
	},
	"reply": func(l *randomList, guest api.Guest) apiclient.Response {
		return l.Host.Patch(apiclient.BuildGuestPath(guest), apiclient.JSON{"rsvp": pickOne(l, "accepted", "declined", "invited")})
	},
	"reply to a sub-event": func(l *randomList, guest api.Guest) apiclient.Response {
		replies := apiclient.JSON{pickOne(l, l.Event.ID, l.engagement.ID).String(): "declined"}
		return l.Host.Patch(apiclient.BuildGuestPath(guest), apiclient.JSON{"rsvp": "accepted", "subEventReplies": replies})
	},
	"resize": func(l *randomList, guest api.Guest) apiclient.Response {
		return l.Host.Patch(apiclient.BuildGuestPath(guest), apiclient.JSON{"rsvp": "accepted", "partySize": pickOne(l, 1, 2, 3)})
	},
	"move": func(l *randomList, guest api.Guest) apiclient.Response {
		return l.Host.Patch(apiclient.BuildGuestPath(guest), apiclient.JSON{"groupName": l.pickGroup(), "tableLabel": pickOne(l, "", "1", "2")})
	},
	"send invitation": func(l *randomList, guest api.Guest) apiclient.Response {
		return l.Host.Post(apiclient.BuildGuestPath(guest)+"/whatsapp-link", nil)
	},
	"scan at the engagement": func(l *randomList, guest api.Guest) apiclient.Response { return l.scanGuest(guest, l.engagement.ID) },
	"scan at the reception":  func(l *randomList, guest api.Guest) apiclient.Response { return l.scanGuest(guest, l.Event.ID) },
	"scan for food":          func(l *randomList, guest api.Guest) apiclient.Response { return l.scanGuest(guest, l.food.ID) },
	"undo": func(l *randomList, _ api.Guest) apiclient.Response {
		scan := pickOne(l, l.scans...)
		scan.VoidedAt = new(l.Clock.Now())
		return l.uploadScan(scan)
	},
	"reissue": func(l *randomList, guest api.Guest) apiclient.Response {
		return l.Host.Post(apiclient.BuildGuestPath(guest)+"/reissue", nil)
	},
	"remove": func(l *randomList, guest api.Guest) apiclient.Response {
		return l.Host.Delete(apiclient.BuildGuestPath(guest))
	},
	"rename group": func(l *randomList, _ api.Guest) apiclient.Response {
		return l.Host.Post(l.BuildPath("/guest-groups/rename"), apiclient.JSON{"groupName": l.pickGroup(), "newName": l.pickGroup()})
	},
	"edit audience": func(l *randomList, _ api.Guest) apiclient.Response {
		return l.Host.Patch(apiclient.BuildSubEventPath(l.Event, l.engagement.ID), apiclient.JSON{"groupNames": []string{l.pickGroup()}})
	},
	"invite to a sub-event": func(l *randomList, guest api.Guest) apiclient.Response {
		input := api.SubEventGuestsInput{GuestIds: []uuid.UUID{guest.ID}, IsInvited: pickOne(l, true, false)}
		return l.Host.Post(apiclient.BuildSubEventPath(l.Event, pickOne(l, l.Event.ID, l.engagement.ID))+"/guests", input)
	},
}

func TestStoredTotalsEqualPlainCountsAfterRandomOperations(t *testing.T) {
	t.Parallel()
	l := &randomList{twoDayFixture: startFirstDay(t), random: rand.New(rand.NewPCG(1, 2))}
	l.food = l.Host.CreateCheckpoint(l.Event, apiclient.JSON{"subEventId": l.Event.ID})
	l.scanGuest(l.friend, l.food.ID).RequireSuccess()
	names := slices.Sorted(maps.Keys(listOperations))
	hasSucceeded := map[string]bool{}

	for range 10 {
		for _, index := range l.random.Perm(len(names)) {
			l.Clock.Advance(time.Second)
			response := listOperations[names[index]](l, pickOne(l, l.Host.ListGuests(l.Event, "")...))
			require.Less(t, response.Status, http.StatusInternalServerError, names[index])
			if response.Status < http.StatusBadRequest {
				hasSucceeded[names[index]] = true
			}
		}

		var event events.Event
		require.NoError(t, l.DB.Take(&event).Error)
		for _, segment := range []guests.Segment{
			{}, {SubEventID: &l.Event.ID}, {SubEventID: &l.engagement.ID}, {GroupName: new("Family")}, {TableLabel: new("1")},
		} {
			requirePlainCounts(t, l, event.AdvanceStatus(l.Clock.Now()), segment)
		}
		requirePlainFoodCount(t, l, event)
		requirePlainSeating(t, l)
	}
	assert.ElementsMatch(t, names, slices.Collect(maps.Keys(hasSucceeded)), "an operation was always refused")
}

func sumPlainPeople(t *testing.T, l *randomList, event events.Event, segment guests.Segment) (expectedPeople, admittedPeople int) {
	reply := "rsvp"
	if segment.SubEventID != nil {
		reply = guests.BuildReplySQL(*segment.SubEventID)
	}
	query := checkins.Entries{EventID: event.ID, SubEventID: segment.SubEventID}.JoinCheckIns(guests.SelectGuests(l.DB, event.ID))
	require.NoError(t, guestlists.FilterWithin(event, segment, api.GuestFilterAll)(query).
		Select("coalesce(sum(greatest(admitted_count, CASE "+reply+" WHEN 'accepted' THEN party_size END)), 0), coalesce(sum(admitted_count), 0)").
		Row().Scan(&expectedPeople, &admittedPeople))
	return expectedPeople, admittedPeople
}

func requirePlainCounts(t *testing.T, l *randomList, event events.Event, segment guests.Segment) {
	countRows := func(filter api.GuestFilter) int {
		var rowCount int64
		require.NoError(t, guests.SelectGuests(l.DB, event.ID).Scopes(guestlists.FilterWithin(event, segment, filter)).Count(&rowCount).Error)
		return int(rowCount)
	}
	expected := api.GuestCounts{
		All: countRows(api.GuestFilterAll), Accepted: countRows(api.GuestFilterAccepted), CheckedIn: countRows(api.GuestFilterCheckedIn),
		NoShow: countRows(api.GuestFilterNoShow), Invited: countRows(api.GuestFilterInvited), Declined: countRows(api.GuestFilterDeclined),
		PendingRequest: countRows(api.GuestFilterPendingRequest), NotSent: countRows(api.GuestFilterNotSent),
		InviteFailed: countRows(api.GuestFilterInviteFailed),
	}
	expected.ExpectedPeople, expected.AdmittedPeople = sumPlainPeople(t, l, event, segment)

	actual, err := guestlists.CountSegment(l.DB, event, segment)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func requirePlainFoodCount(t *testing.T, l *randomList, event events.Event) {
	var servedCount int
	require.NoError(t, guests.SelectGuests(l.DB, event.ID).Joins("JOIN admissions ON guest_id = guests.id AND checkpoint_id = ?", l.food.ID).
		Select("coalesce(sum(admitted_count), 0)").Scan(&servedCount).Error)
	expectedPeople, _ := sumPlainPeople(t, l, event, guests.Segment{SubEventID: &event.ID})

	actual := getSubEventReport[api.CommandCenter](l.twoDayFixture, "/command-center", event.ID).Checkpoints[0]

	require.Equal(t, []int{servedCount, max(servedCount, expectedPeople)}, []int{actual.AdmittedCount, actual.ExpectedCount})
}

// requirePlainSeating compares the dashboard with the seating plan, which reads every guest.
func requirePlainSeating(t *testing.T, l *randomList) {
	plan := l.Host.GetSeatingPlan(l.Event)
	expected := api.SeatingSummary{TableCount: len(plan.Tables), SeatedCount: plan.SeatedCount, UnseatedCount: plan.UnseatedCount}
	if overfull := slices.DeleteFunc(plan.Tables, func(table api.Table) bool { return table.SeatedCount <= table.Capacity }); len(overfull) > 0 {
		expected.OverfullTableCount, expected.FirstOverfullTable = len(overfull), &overfull[0]
	}

	require.Equal(t, expected, getDashboard(l.EventFixture).Seating)
}

func TestPartyThatShrankAfterEnteringDoesNotOffsetOneThatIsStillArriving(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	shrunk := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Ada Obi", "maxPartySize": 3})
	arriving := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Hauwa Bello", "maxPartySize": 3})
	f.Host.UploadScans(f.Event,
		api.ScanUpload{ID: uuid.New(), GuestID: &shrunk.ID, ScannedAt: f.Clock.Now(), AdmittedCount: new(3)},
		api.ScanUpload{ID: uuid.New(), GuestID: &arriving.ID, ScannedAt: f.Clock.Now(), AdmittedCount: new(1)})

	require.NoError(t, f.DB.Exec("UPDATE guests SET party_size = 1 WHERE id = ?", shrunk.ID).Error)

	assert.Equal(t, []int{6, 6}, []int{getDashboard(f).Guests.ExpectedPeople, getCommandCenter(f).ExpectedAttendanceCount})
}

func TestStoredTotalsKeepNoLabelOfARemovedGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Ada Obi", "groupName": "Obi family", "tableLabel": "Ada’s table"})

	f.Host.Delete(apiclient.BuildGuestPath(guest)).RequireSuccess()

	var labels []string
	require.NoError(t, f.DB.Raw("SELECT group_name FROM guest_totals UNION SELECT table_label FROM table_totals").Scan(&labels).Error)
	assert.Empty(t, labels)
}

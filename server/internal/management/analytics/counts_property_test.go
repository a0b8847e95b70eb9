package analytics_test

import (
	"fmt"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

type passCounts struct{ confirmedCount, checkedInCount int }

// countScannerPasses counts the downloaded list as CheckInStore in the app does.
func countScannerPasses(f testserver.EventFixture) (counts passCounts) {
	for _, guest := range f.Host.GetScannerList(f.Event, 0).Guests {
		isCheckedIn := slices.ContainsFunc(guest.Scans, func(scan api.GuestScan) bool { return scan.VoidedAt == nil })
		if isCheckedIn {
			counts.checkedInCount++
		}
		if isCheckedIn || guest.Status == api.ScannerGuestStatusAccepted {
			counts.confirmedCount++
		}
	}
	return counts
}

// guestHistory is one guest of an event, with the scans of their pass.
type guestHistory struct {
	testserver.EventFixture
	guest     api.Guest
	scans     []api.ScanUpload
	isRemoved bool
}

// changeGuest ignores a refusal, as for a removed guest: the counts must agree after that too.
func (h *guestHistory) changeGuest(changes apiclient.JSON) {
	h.Host.Patch(apiclient.BuildGuestPath(h.guest), changes)
}

func (h *guestHistory) scanOffline(personCount int) {
	h.scans = append(h.scans, api.ScanUpload{ID: uuid.New(), GuestID: &h.guest.ID, ScannedAt: h.Clock.Now(), AdmittedCount: &personCount})
}

func (h *guestHistory) removeGuest(int) {
	h.Host.Delete(apiclient.BuildGuestPath(h.guest))
	h.isRemoved = true
}

func (h *guestHistory) removeInBulk(int) {
	h.Host.Post(h.BuildPath("/guests/remove"), apiclient.JSON{"guestIds": []uuid.UUID{h.guest.ID}}).RequireSuccess()
	h.isRemoved = true
}

var guestActions = map[string]func(h *guestHistory, personCount int){
	"accept": func(h *guestHistory, count int) {
		h.changeGuest(apiclient.JSON{"rsvp": "accepted", "partySize": count})
	},
	"decline":        func(h *guestHistory, _ int) { h.changeGuest(apiclient.JSON{"rsvp": "declined"}) },
	"clear reply":    func(h *guestHistory, _ int) { h.changeGuest(apiclient.JSON{"rsvp": "invited"}) },
	"resize":         func(h *guestHistory, count int) { h.changeGuest(apiclient.JSON{"maxPartySize": count}) },
	"remove":         (*guestHistory).removeGuest,
	"remove in bulk": (*guestHistory).removeInBulk,
	"scan offline":   (*guestHistory).scanOffline,
	"admit": func(h *guestHistory, count int) {
		h.scanOffline(count)
		h.Host.UploadScans(h.Event, h.scans...)
	},
	"undo": func(h *guestHistory, _ int) {
		if len(h.scans) > 0 {
			h.scans[len(h.scans)-1].VoidedAt = new(h.Clock.Now())
		}
	},
}

type guestStep struct {
	action      string
	personCount int
}

var guestSteps = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) guestStep {
	return guestStep{
		action:      rapid.SampledFrom(slices.Sorted(maps.Keys(guestActions))).Draw(t, "action"),
		personCount: rapid.IntRange(1, 4).Draw(t, "personCount"),
	}
}), 1, 6)

// listHistories returns every action applied to a checked-in party, and then random histories.
func listHistories() (histories [][]guestStep) {
	for _, action := range slices.Sorted(maps.Keys(guestActions)) {
		histories = append(histories, []guestStep{{"admit", 3}, {action, 1}})
	}
	for seed := range 32 {
		histories = append(histories, guestSteps.Example(seed))
	}
	return histories
}

func TestEverySourceAgreesAfterAnyHistoryOfRepliesAndScans(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()
	var previous api.GuestCounts
	for index, steps := range listHistories() {
		history := &guestHistory{EventFixture: f}
		history.guest = f.Host.AddGuest(f.Event, apiclient.JSON{"name": fmt.Sprintf("Guest %d", index), "maxPartySize": 4})

		for _, step := range steps {
			f.Clock.Advance(time.Second)
			guestActions[step.action](history, step.personCount)
		}
		f.Host.UploadScans(f.Event, history.scans...)

		counts := apiclient.Decode[api.GuestCounts](f.Host.Get(f.BuildPath("/guests/counts")))
		description := fmt.Sprintf("history %d: %v", index, steps)
		if history.isRemoved {
			require.Equal(t, previous, counts, description)
		}
		require.Equal(t, counts.All, counts.CheckedIn+counts.NoShow+counts.Invited+counts.Declined, description)
		require.Equal(t, counts.Accepted, counts.CheckedIn+counts.NoShow, description)
		require.LessOrEqual(t, counts.AdmittedPeople-previous.AdmittedPeople, counts.ExpectedPeople-previous.ExpectedPeople, description)
		requireSourcesAgree(t, f, counts, description)
		previous = counts
	}
}

// requireSourcesAgree compares counts with the data of every screen. Home shows the dashboard's.
func requireSourcesAgree(t *testing.T, f testserver.EventFixture, counts api.GuestCounts, description string) {
	t.Helper()
	center, analytics := getCommandCenter(f), getAnalytics(f)
	require.Equal(t, counts, getDashboard(f).Guests, description)
	require.Equal(t, counts, analytics.Guests, description)
	require.Equal(t, []int{counts.NoShow, counts.AdmittedPeople, counts.ExpectedPeople},
		[]int{center.NoShowCount, center.AttendanceCount, center.ExpectedAttendanceCount}, description)
	for source, actual := range map[string]passCounts{
		"guest list":     {len(f.Host.ListGuests(f.Event, "filter=accepted")), len(f.Host.ListGuests(f.Event, "filter=checked_in"))},
		"command center": {center.ConfirmedCount, center.CheckedInCount},
		"charts":         {sumBuckets(analytics.Acceptances), sumBuckets(analytics.CheckIns)},
		"scanner":        countScannerPasses(f),
	} {
		require.Equal(t, passCounts{counts.Accepted, counts.CheckedIn}, actual, "%s, %s", source, description)
	}
}

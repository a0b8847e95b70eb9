package checkins_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

// engagementFixture adds a sub-event for the guest's group, with a checkpoint for everyone there.
type engagementFixture struct {
	gateFixture
	engagementID, foodID uuid.UUID
}

func startWithEngagement(t *testing.T) engagementFixture {
	t.Helper()
	f := engagementFixture{gateFixture: startGate(t)}
	f.setGroup("Family")
	f.engagementID = f.Host.CreateSubEvent(f.Event, forFamily).ID
	f.foodID = f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"subEventId": f.engagementID}).ID
	return f
}

func (f engagementFixture) setGroup(groupName string) {
	f.Host.UpdateGuest(f.guest, apiclient.JSON{"groupName": groupName})
}

func (f engagementFixture) scanNowAt(checkpointID uuid.UUID) api.ScanUpload {
	scan := f.scanNow()
	scan.CheckpointID = &checkpointID
	return scan
}

func (f engagementFixture) readEligibilityHistory(t *testing.T) []guests.PastEligibility {
	t.Helper()
	var stored guests.Guest
	require.NoError(t, f.DB.Take(&stored, "id = ?", f.guest.ID).Error)
	return stored.EligibilityHistory
}

// exclusions each make the guest ineligible for the engagement's food.
var exclusions = map[string]func(engagementFixture){
	"moved to another group": func(f engagementFixture) { f.setGroup("Friends") },
	"moved twice": func(f engagementFixture) {
		f.setGroup("Friends")
		f.setGroup("Choir")
	},
	"excluded by name": func(f engagementFixture) { f.Host.SetSubEventGuests(f.Event, f.engagementID, false, f.guest) },
	"declined the sub-event": func(f engagementFixture) {
		f.Host.UpdateGuest(f.guest, apiclient.JSON{"subEventReplies": apiclient.JSON{f.engagementID.String(): "declined"}})
	},
	"sub-event given to another group": func(f engagementFixture) {
		f.Host.UpdateSubEvent(f.Event, f.engagementID, apiclient.JSON{"groupNames": []string{"Friends"}})
	},
	"checkpoint given to another group": func(f engagementFixture) {
		patchCheckpoint(f.EventFixture, f.foodID, apiclient.JSON{"groupNames": []string{"Friends"}}).RequireSuccess()
	},
}

func TestScanMadeBeforeAnExclusionCounts(t *testing.T) {
	t.Parallel()
	for name, excludeGuest := range exclusions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithEngagement(t)
			scan := f.scanNowAt(f.foodID)

			excludeGuest(f)

			assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScans(scan)[0].Status)
		})
	}
}

func TestScanMadeAfterAnExclusionIsNotEligible(t *testing.T) {
	t.Parallel()
	for name, excludeGuest := range exclusions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithEngagement(t)

			excludeGuest(f)

			assert.Equal(t, api.ScanStatusNotEligible, f.uploadScans(f.scanNowAt(f.foodID))[0].Status)
		})
	}
}

func TestMoveBetweenUninvitedGroupsMakesNoScanCount(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.setGroup("Friends")
	scan := f.scanNowAt(f.engagementID)

	f.setGroup("Choir")

	assert.Equal(t, api.ScanStatusNotEligible, f.uploadScans(scan)[0].Status)
}

func TestScanDatedBeforeAnExcludedGuestExistedIsNotEligible(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.setGroup("Friends")

	results := f.uploadScans(apiclient.BuildCheckpointScan(f.guest, f.engagementID, time.Unix(0, 0)))

	assert.Equal(t, api.ScanStatusNotEligible, results[0].Status)
}

func TestEligibilityHistoryKeepsFiveChanges(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)

	for index := range 6 {
		f.setGroup("Group " + strconv.Itoa(index))
	}

	assert.Len(t, f.readEligibilityHistory(t), 5)
}

func TestDeletingTheHostErasesTheEligibilityHistory(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Empty(t, f.readEligibilityHistory(t))
}

func TestDeletingTheHostErasesTheAudienceHistory(t *testing.T) {
	t.Parallel()
	f := startWithEngagement(t)
	f.Host.UpdateSubEvent(f.Event, f.engagementID, apiclient.JSON{"isForEveryone": true})
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	var storedJSON string
	require.NoError(t, f.DB.Table("events").Select("sub_events::text").Where("id = ?", f.Event.ID).Scan(&storedJSON).Error)
	require.NotEmpty(t, storedJSON)
	assert.NotContains(t, storedJSON, "Family")
}

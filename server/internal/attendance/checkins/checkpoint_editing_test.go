package checkins_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func listCheckpointNames(f testserver.EventFixture) []string {
	return database.MapRows(f.Host.ListCheckpoints(f.Event), func(checkpoint api.Checkpoint) string { return checkpoint.Name })
}

func patchCheckpoint(f testserver.EventFixture, checkpointID uuid.UUID, changes apiclient.JSON) apiclient.Response {
	return f.Host.Patch(apiclient.BuildCheckpointPath(f.Event, checkpointID), changes)
}

func TestEveryEventHasAnEntryWithItsID(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	expected := []api.Checkpoint{{
		ID: f.Event.ID, SubEventID: f.Event.ID, Name: "Entry", Kind: api.CheckpointKindEntry,
		IsForEveryone: true, GroupNames: []string{}, TierIds: []uuid.UUID{},
	}}
	assert.Equal(t, expected, f.Host.ListCheckpoints(f.Event))
}

func TestCheckpointServesEveryPersonOfTheOriginalSubEventByDefault(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateSubEvent(f.Event, nil)

	actual := f.Host.CreateCheckpoint(f.Event, nil)

	assert.Equal(t, []any{f.Event.ID, api.CheckpointKindPerPerson, true}, []any{actual.SubEventID, actual.Kind, actual.IsForEveryone})
}

func TestCheckpointsAreListedBySubEventWithTheEntryFirst(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	engagement := f.Host.CreateSubEvent(f.Event, apiclient.JSON{"originalTitle": "Reception"})
	f.Host.CreateCheckpoint(f.Event, nil)
	f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Drinks", "subEventId": engagement.ID})

	assert.Equal(t, []string{"Engagement entry", "Drinks", "Reception entry", "Food"}, listCheckpointNames(f))
}

func TestInvalidCheckpointIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": "Souvenir"})

	for _, input := range []apiclient.JSON{
		{"name": " "}, {"name": "souvenir"}, {"kind": "entry"}, {"isForEveryone": false}, {"groupNames": []string{" "}},
	} {
		assert.Equal(t, http.StatusBadRequest, f.Host.PostCheckpoint(f.Event, input).Status, input)
	}
}

func TestCheckpointNeedsASubEventOfItsEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.PostCheckpoint(f.Event, apiclient.JSON{"subEventId": f.Host.CreatePublishedEvent(nil).ID}).RequireError(http.StatusNotFound)
}

func TestCheckpointOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	foreign := f.Host.CreateCheckpoint(f.Host.CreatePublishedEvent(nil), nil)

	patchCheckpoint(f, foreign.ID, apiclient.JSON{"name": "Dinner"}).RequireError(http.StatusNotFound)
	f.Host.Delete(apiclient.BuildCheckpointPath(f.Event, foreign.ID)).RequireError(http.StatusNotFound)
}

func TestSubEventHasAtMostTenFurtherCheckpoints(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	for index := range 10 {
		f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": fmt.Sprintf("Stand %d", index)})
	}

	f.Host.PostCheckpoint(f.Event, nil).RequireError(http.StatusConflict)
}

func TestEntryCannotBeEditedOrRemoved(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	patchCheckpoint(f, f.Event.ID, apiclient.JSON{"name": "Gate"}).RequireError(http.StatusConflict)
	f.Host.Delete(apiclient.BuildCheckpointPath(f.Event, f.Event.ID)).RequireError(http.StatusConflict)
}

func TestCancelledEventTakesNoCheckpoint(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.CancelEvent()

	f.Host.PostCheckpoint(f.Event, nil).RequireError(http.StatusConflict)
}

func TestEditChangesOnlyItsFields(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	expected := f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"kind": "re_entry", "groupNames": []string{"Family"}})

	patchCheckpoint(f, expected.ID, apiclient.JSON{"name": "Lounge"}).RequireSuccess()

	expected.Name = "Lounge"
	assert.Equal(t, expected, f.Host.ListCheckpoints(f.Event)[1])
}

func TestKindIsFixedUntilTheScansAreUndone(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	food := f.Host.CreateCheckpoint(f.Event, nil)
	scan := f.buildScanAt(food.ID, 0)
	changes := apiclient.JSON{"kind": "per_party"}

	f.uploadScans(scan)
	patchCheckpoint(f.EventFixture, food.ID, changes).RequireError(http.StatusConflict)

	f.uploadScans(buildUndo(scan))
	patchCheckpoint(f.EventFixture, food.ID, changes).RequireSuccess()
}

func TestRemovalOfACheckpointCanBeRetried(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	path := apiclient.BuildCheckpointPath(f.Event, f.Host.CreateCheckpoint(f.Event, nil).ID)

	f.Host.Delete(path).RequireSuccess()
	f.Host.Delete(path).RequireSuccess()

	assert.Equal(t, []string{"Entry"}, listCheckpointNames(f))
}

func TestRemovingASubEventRemovesItsCheckpoints(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	engagement := f.Host.CreateSubEvent(f.Event, nil)
	f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"subEventId": engagement.ID})

	f.Host.Delete(apiclient.BuildSubEventPath(f.Event, engagement.ID)).RequireSuccess()

	assert.Equal(t, []string{"Entry"}, listCheckpointNames(f))
}

func TestCheckpointFollowsARenamedGroup(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Obi", "groupName": "Family"})
	f.Host.CreateCheckpoint(f.Event, forFamily)

	f.Host.Post(f.BuildPath("/guest-groups/rename"), apiclient.JSON{"groupName": "Family", "newName": "Obi family"}).RequireSuccess()

	assert.Equal(t, []string{"Obi family"}, f.Host.ListCheckpoints(f.Event)[1].GroupNames)
}

func TestDraftWithACheckpointCanBeDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	draft := f.Host.CreateDraftEvent(nil)
	f.Host.CreateCheckpoint(draft, nil)

	f.Host.Delete(apiclient.BuildEventPath(draft, "")).RequireSuccess()
}

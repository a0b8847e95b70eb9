package checkins_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestAnyDeliveryOrderEndsWithEachCheckpointsEarliestScanThatIsNotVoided(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	entryIDs := []uuid.UUID{f.Event.ID, f.Host.CreateSubEvent(f.Event, nil).ID}
	checkpointIDs := slices.Clone(entryIDs)
	for _, kind := range []string{"per_person", "per_party", "re_entry"} {
		checkpointIDs = append(checkpointIDs, f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"name": kind, "kind": kind}).ID)
	}
	for seed := range 30 {
		f.guest = f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": fmt.Sprintf("Guest %d", seed)})
		history := f.generateHistory(checkpointIDs).Example(seed)

		for _, batch := range history.batches {
			f.uploadScans(batch...)
		}

		require.Equal(t, history.findFirstTime(entryIDs...), f.reloadGuest().CheckedInAt, "seed %d", seed)
		for index, replayed := range f.uploadScans(history.scans...) {
			require.Equal(t, history.findFirstTime(*history.scans[index].CheckpointID), replayed.CheckedInAt, "seed %d", seed)
		}
	}
}

type uploadHistory struct {
	// scans are sorted by time. activeScans are those among them that are never undone.
	scans, activeScans []api.ScanUpload
	batches            [][]api.ScanUpload
}

// findFirstTime returns the time of the earliest active scan at any of checkpointIDs, or nil.
func (h uploadHistory) findFirstTime(checkpointIDs ...uuid.UUID) *time.Time {
	for _, scan := range h.activeScans {
		if slices.Contains(checkpointIDs, *scan.CheckpointID) {
			return &scan.ScannedAt
		}
	}
	return nil
}

// generateHistory delivers each scan and undo of f.guest twice, in a random order.
func (f gateFixture) generateHistory(checkpointIDs []uuid.UUID) *rapid.Generator[uploadHistory] {
	return rapid.Custom(func(t *rapid.T) (history uploadHistory) {
		var undos []api.ScanUpload
		minutes := rapid.SliceOfN(rapid.IntRange(0, 50), 2, 7).Draw(t, "minutes")
		for _, minute := range slices.Sorted(slices.Values(minutes)) {
			scan := f.buildScanAt(rapid.SampledFrom(checkpointIDs).Draw(t, "checkpointID"), minute)
			history.scans = append(history.scans, scan)
			if rapid.Bool().Draw(t, "isUndone") {
				undos = append(undos, buildUndo(scan))
			} else {
				history.activeScans = append(history.activeScans, scan)
			}
		}
		deliveries := rapid.Permutation(slices.Repeat(slices.Concat(history.scans, undos), 2)).Draw(t, "deliveries")
		history.batches = slices.Collect(slices.Chunk(deliveries, rapid.IntRange(1, 4).Draw(t, "batchSize")))
		return history
	})
}

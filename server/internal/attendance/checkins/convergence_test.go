package checkins_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestAnyDeliveryOrderEndsWithTheEarliestScanThatIsNotVoided(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	for seed := range 30 {
		f.guest = f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": fmt.Sprintf("Guest %d", seed)})
		history := f.generateHistory().Example(seed)

		for _, batch := range history.batches {
			f.uploadScans(batch...)
		}

		require.Equal(t, history.expectedCheckedInAt, f.reloadGuest().CheckedInAt, "seed %d", seed)
	}
}

type uploadHistory struct {
	batches             [][]api.ScanUpload
	expectedCheckedInAt *time.Time
}

// generateHistory delivers each scan and undo of f.guest twice, in a random order.
func (f gateFixture) generateHistory() *rapid.Generator[uploadHistory] {
	return rapid.Custom(func(t *rapid.T) (history uploadHistory) {
		var uploads []api.ScanUpload
		for _, minute := range rapid.SliceOfN(rapid.IntRange(0, 50), 1, 5).Draw(t, "minutes") {
			scan := f.buildScan(minute)
			uploads = append(uploads, scan)
			if rapid.Bool().Draw(t, "isUndone") {
				uploads = append(uploads, buildUndo(scan))
			} else if history.expectedCheckedInAt == nil || scan.ScannedAt.Before(*history.expectedCheckedInAt) {
				history.expectedCheckedInAt = &scan.ScannedAt
			}
		}
		deliveries := rapid.Permutation(slices.Repeat(uploads, 2)).Draw(t, "deliveries")
		history.batches = slices.Collect(slices.Chunk(deliveries, rapid.IntRange(1, 4).Draw(t, "batchSize")))
		return history
	})
}

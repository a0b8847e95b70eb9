package seed

import (
	"math"
	"math/rand/v2"
	"slices"
	"time"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/text"
)

const (
	checkedInGuestCount = 248
	arrivalPeriod       = 2 * time.Hour
	checkpointDelay     = 20 * time.Minute
)

var checkpointSamples = []struct {
	input          apiclient.JSON
	arrivalPercent int
}{
	{apiclient.JSON{"name": "Food", "kind": api.CheckpointKindPerPerson}, 60},
	{apiclient.JSON{"name": "Souvenir", "kind": api.CheckpointKindPerParty}, 40},
	{apiclient.JSON{"name": "Family lounge", "kind": api.CheckpointKindReEntry, "groupNames": []string{"Bride’s family", "Groom’s family"}}, 50},
}

// seedCheckIns leaves the guest login's pass unscanned.
func (s *seeder) seedCheckIns() {
	arrivals := slices.DeleteFunc(s.host.ListGuests(s.wedding, "filter=accepted"), func(guest api.Guest) bool {
		return text.FromOptional(guest.Phone) == guestLogin.Phone
	})
	rand.New(rand.NewPCG(1, 1)).Shuffle(len(arrivals), func(left, right int) {
		arrivals[left], arrivals[right] = arrivals[right], arrivals[left]
	})
	arrivals = arrivals[:min(checkedInGuestCount, len(arrivals))]

	firstArrival := s.Clock.Now().Add(-arrivalPeriod)
	scans := make([]api.ScanUpload, len(arrivals))
	for index, guest := range arrivals {
		// The inverse of a cosine ramp: few guests arrive early or late, and most in the middle.
		elapsedFraction := math.Acos(1-2*float64(index+1)/float64(len(arrivals))) / math.Pi
		scans[index] = apiclient.BuildScan(guest, firstArrival.Add(time.Duration(elapsedFraction*float64(arrivalPeriod))))
	}
	s.checker.UploadScans(s.wedding, scans...)
	s.seedCheckpoints(arrivals, scans)
}

// seedCheckpoints takes the earliest of arrivals, whose entry scans are entries, to each checkpoint that is for them.
func (s *seeder) seedCheckpoints(arrivals []api.Guest, entries []api.ScanUpload) {
	for _, sample := range checkpointSamples {
		checkpoint := s.host.CreateCheckpoint(s.wedding, sample.input)
		var scans []api.ScanUpload
		for index, guest := range arrivals[:len(arrivals)*sample.arrivalPercent/100] {
			if checkpoint.IsForEveryone || slices.Contains(checkpoint.GroupNames, guest.GroupName) {
				scans = append(scans, apiclient.BuildCheckpointScan(guest, checkpoint.ID, entries[index].ScannedAt.Add(checkpointDelay)))
			}
		}
		s.coHost.UploadScans(s.wedding, scans...)
	}
}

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
)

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
}

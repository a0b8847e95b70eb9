package analytics

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/attendance/checkins"
)

func TestDeviceIsAnIssueOnlyAfterTenMinutes(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.February, 13, 14, 0, 0, 0, time.UTC)
	atLimit, pastLimit := now.Add(-10*time.Minute), now.Add(-10*time.Minute-time.Second)
	for name, testCase := range map[string]struct {
		device   checkins.ScannerDevice
		expected bool
	}{
		"queue at the limit":               {checkins.ScannerDevice{OldestQueuedAt: &atLimit, LastContactAt: now}, false},
		"queue past the limit":             {checkins.ScannerDevice{OldestQueuedAt: &pastLimit, LastContactAt: now}, true},
		"open and silent at the limit":     {checkins.ScannerDevice{IsScannerOpen: true, LastContactAt: atLimit}, false},
		"open and silent past the limit":   {checkins.ScannerDevice{IsScannerOpen: true, LastContactAt: pastLimit}, true},
		"closed and silent past the limit": {checkins.ScannerDevice{LastContactAt: pastLimit}, false},
	} {
		_, hasIssue := checkDevice(testCase.device, now)

		assert.Equal(t, testCase.expected, hasIssue, name)
	}
}

func TestBucketSizeIsTheSmallestThatCoversTheSpan(t *testing.T) {
	t.Parallel()
	const maxBucketCount = 12
	for span, expected := range map[time.Duration]time.Duration{
		0:                5 * time.Minute,
		59 * time.Minute: 5 * time.Minute,
		time.Hour:        10 * time.Minute,
		23 * day:         2 * day,
		24 * day:         week,
		12 * week:        2 * week,
	} {
		assert.Equal(t, expected, chooseBucketSize(bucketOrigin, bucketOrigin.Add(span), maxBucketCount), "span %s", span)
	}
}

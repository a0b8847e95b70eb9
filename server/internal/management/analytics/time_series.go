package analytics

import (
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

const (
	day  = 24 * time.Hour
	week = 7 * day
)

var (
	// bucketOrigin is midnight on a Monday in Lagos, so buckets follow Lagos days and weeks.
	bucketOrigin = time.Date(2001, time.January, 1, 0, 0, 0, 0, clock.WAT)
	bucketSizes  = []time.Duration{
		5 * time.Minute, 10 * time.Minute, 15 * time.Minute, 30 * time.Minute,
		time.Hour, 3 * time.Hour, 6 * time.Hour, day, 2 * day,
	}
)

// readTimeSeries counts the column `occurred_at` of the query timestamps in at most maxBucketCount buckets.
// It runs the query once, for buckets of the smallest size, of which every other size is a multiple.
func readTimeSeries(tx, timestamps *gorm.DB, maxBucketCount int) (api.TimeSeries, error) {
	var smallBuckets []api.TimeBucket
	err := tx.Raw("SELECT date_bin(make_interval(mins => ?), occurred_at, ?) AS start_at, count(*) FROM (?) AS timestamps GROUP BY 1 ORDER BY 1",
		int(bucketSizes[0].Minutes()), bucketOrigin, timestamps).Scan(&smallBuckets).Error
	if err != nil {
		return api.TimeSeries{}, err
	}
	if len(smallBuckets) == 0 {
		return api.TimeSeries{Buckets: []api.TimeBucket{}}, nil
	}

	first, last := smallBuckets[0].StartAt, smallBuckets[len(smallBuckets)-1].StartAt
	size := chooseBucketSize(first, last, maxBucketCount)
	firstStart := truncateToBucket(first, size)
	series := api.TimeSeries{BucketMinutes: int(size.Minutes())}
	for start := firstStart; !start.After(last); start = start.Add(size) {
		series.Buckets = append(series.Buckets, api.TimeBucket{StartAt: start.UTC()})
	}
	for _, bucket := range smallBuckets {
		series.Buckets[bucket.StartAt.Sub(firstStart)/size].Count += bucket.Count
	}
	return series, nil
}

// chooseBucketSize returns the smallest size that covers first to last in maxBucketCount buckets.
func chooseBucketSize(first, last time.Time, maxBucketCount int) time.Duration {
	isLargeEnough := func(size time.Duration) bool {
		return int(last.Sub(truncateToBucket(first, size))/size) < maxBucketCount
	}
	for _, size := range bucketSizes {
		if isLargeEnough(size) {
			return size
		}
	}
	size := week
	for !isLargeEnough(size) {
		size += week
	}
	return size
}

func truncateToBucket(timestamp time.Time, size time.Duration) time.Time {
	return bucketOrigin.Add(timestamp.Sub(bucketOrigin).Truncate(size))
}

package analytics_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

func getAnalytics(f testserver.EventFixture) api.Analytics {
	return apiclient.Decode[api.Analytics](f.Host.Get(f.BuildPath("/analytics")))
}

// acceptGuestsAt records one acceptance at each offset from the next Lagos midnight, which it returns.
func acceptGuestsAt(f testserver.EventFixture, offsets ...time.Duration) time.Time {
	midnight := clock.TruncateToDay(f.Clock.Now()).AddDate(0, 0, 1)
	for index, offset := range offsets {
		f.Clock.Advance(midnight.Add(offset).Sub(f.Clock.Now()))
		f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": fmt.Sprint("Guest ", index)})
	}
	return midnight.UTC()
}

func listCounts(series api.TimeSeries) []int {
	return database.MapRows(series.Buckets, func(bucket api.TimeBucket) int { return bucket.Count })
}

func TestEventWithoutDataHasNoBuckets(t *testing.T) {
	t.Parallel()
	report := getAnalytics(testserver.StartWithEvent(t))

	assert.Empty(t, report.Acceptances.Buckets)
	assert.Empty(t, report.CheckIns.Buckets)
}

func TestOneAcceptanceGivesOneBucket(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	acceptGuestsAt(f, time.Minute)

	assert.Equal(t, []int{1}, listCounts(getAnalytics(f).Acceptances))
}

func TestDailyBucketsSplitAtLagosMidnight(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"endAt": f.Clock.Now().AddDate(0, 3, 0)}).RequireSuccess()

	// 23:30 and 00:30 in Lagos fall on the same day in UTC.
	midnight := acceptGuestsAt(f, 23*time.Hour+30*time.Minute, 24*time.Hour+30*time.Minute, 80*time.Hour)

	series := getAnalytics(f).Acceptances
	assert.Equal(t, []int{1, 1, 0, 1}, listCounts(series))
	assert.Equal(t, midnight, series.Buckets[0].StartAt)
}

func TestMonthOfRepliesIsBucketedByWeeksFromMonday(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"endAt": f.Clock.Now().AddDate(0, 3, 0)}).RequireSuccess()

	acceptGuestsAt(f, time.Hour, 30*24*time.Hour)

	series := getAnalytics(f).Acceptances
	assert.Equal(t, 7*24*60, series.BucketMinutes)
	assert.Equal(t, "Mon 00:00", series.Buckets[0].StartAt.In(clock.WAT).Format("Mon 15:04"))
}

func TestScanFromAPhoneWithAWrongDateDoesNotStretchTheCurve(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	first := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Adé"})
	second := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí"})

	f.Host.UploadScans(f.Event, apiclient.BuildScan(first, time.Unix(0, 0)), apiclient.BuildScan(second, f.Clock.Now()))

	assert.Equal(t, 30, getAnalytics(f).CheckIns.BucketMinutes)
}

func TestActivityIsNewestFirstAcrossSources(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Adé"})

	f.Host.UploadScans(f.Event, apiclient.BuildScan(guest, f.Clock.Now()))
	f.PaySpray(apiclient.JSON{"displayName": "Tola"})
	f.Host.MarkVendorArrived(f.Host.CreateVendor(f.Event, apiclient.JSON{"name": "DJ"}))

	names := database.MapRows(getCommandCenter(f).Activity, func(item api.Activity) string { return item.Name })
	assert.Equal(t, []string{"DJ", "Tola", "Adé"}, names)
}

func TestActivityDoesNotNameAnAnonymousGiver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.PaySpray(apiclient.JSON{"displayName": "Zainab", "anonymous": true})

	activity := getCommandCenter(f).Activity
	require.Len(t, activity, 1)
	assert.Empty(t, activity[0].Name)
}

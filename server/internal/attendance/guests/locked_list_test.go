package guests_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

func listVersionsAfter(t *testing.T, f testserver.EventFixture, version int64) []int64 {
	var versions []int64
	require.NoError(t, f.DB.Table("guests").Distinct().Where("version > ?", version).Order("version").Pluck("version", &versions).Error)
	return versions
}

func getListVersion(t *testing.T, f testserver.EventFixture) int64 {
	version, err := guests.GetListVersion(f.DB, f.Event.ID)
	require.NoError(t, err)
	return version
}

func TestBulkWriteGivesEachGuestANewVersionOfItsOwn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	importNumberedGuests(f, 1200)
	selection := apiclient.Decode[api.GuestIDList](f.Host.Get(f.BuildPath("/guests/ids")))
	versionBefore := getListVersion(t, f)

	f.Host.Post(f.BuildPath("/guests/assign-table"), JSON{"guestIds": selection.GuestIds, "tableLabel": "4"}).RequireSuccess()

	assert.Len(t, listVersionsAfter(t, f, versionBefore), 1200)
	assert.Empty(t, listVersionsAfter(t, f, getListVersion(t, f)))
}

func TestRemovalLeavesATombstoneWithANewVersion(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddGuest(f.Event, JSON{"name": "Bisi"})
	versionBefore := getListVersion(t, f)

	f.Host.Delete(apiclient.BuildGuestPath(guest)).RequireSuccess()

	assert.Len(t, listVersionsAfter(t, f, versionBefore), 1)
}

func TestReaderThatFollowsVersionsMissesNoConcurrentWrite(t *testing.T) {
	t.Parallel()
	const guestCount = 60
	f := testserver.StartWithEvent(t)
	var writes sync.WaitGroup
	defer writes.Wait()
	for index := range guestCount {
		writes.Go(func() { f.Host.AddGuest(f.Event, JSON{"name": fmt.Sprint("Guest ", index)}) })
	}

	readCount, cursor := 0, int64(0)
	f.WaitUntil("the reader has reached the last version", func() bool {
		for _, cursor = range listVersionsAfter(t, f, cursor) {
			readCount++
		}
		return cursor == guestCount
	})

	assert.Equal(t, guestCount, readCount)
}

package sprays_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestNewEventHasTheDefaultSettings(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	config := f.Host.GetSprayConfig(f.Event)

	assert.True(t, config.IsOpen)
	assert.Equal(t, []int64{200_00, 500_00, 1_000_00, 5_000_00}, config.PresetsKobo)
	assert.EqualValues(t, 100_00, config.MinKobo)
	assert.EqualValues(t, 1_000_000_00, config.MaxKobo)
	assert.Regexp(t, `/s/[2-9b-z]{8}$`, config.SprayURL)
}

func TestConcurrentFirstReadsGetOneSlug(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	slugs := make([]string, 8)

	var group sync.WaitGroup
	for index := range slugs {
		group.Go(func() { slugs[index] = f.GetSpraySlug() })
	}
	group.Wait()

	assert.Len(t, slices.Compact(slugs), 1)
}

func TestPresetsAreSortedWithoutDuplicates(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	config := f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"presetsKobo": []int{900_00, 100_00, 900_00}})

	assert.Equal(t, []int64{100_00, 900_00}, config.PresetsKobo)
}

func TestInvalidSettingsAreRefusedAndChangeNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	expected := f.Host.GetSprayConfig(f.Event)
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"minKobo", 49_99},
		{"maxKobo", 99_99},
		{"maxKobo", 100_000_000_01},
		{"presetsKobo", []int{99_99}},
		{"presetsKobo", []int{}},
	} {
		response := f.Host.Patch(f.BuildPath("/spray-config"), apiclient.JSON{"enabled": false, testCase.field: testCase.value})

		assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, testCase.field)
	}
	assert.Equal(t, expected, f.Host.GetSprayConfig(f.Event))
}

func TestGuestsSeeOnlyThePresetsWithinTheLimits(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	config := f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"minKobo": 500_00, "maxKobo": 2_000_00})

	page := apiclient.Decode[api.SprayPage](f.Public.Get("/spray-pages/" + config.PublicSlug))

	assert.Equal(t, []int64{500_00, 1_000_00}, page.PresetsKobo)
}

func TestSlugIsCaseInsensitive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Public.Get("/s/" + strings.ToUpper(f.GetSpraySlug())).RequireSuccess()
}

func TestSlugRevealsNeitherVenueNorEventID(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, prefix := range []string{"/spray-pages/", "/s/"} {
		body := string(f.Public.Get(prefix + f.GetSpraySlug()).RequireSuccess().Body)

		assert.NotContains(t, body, f.Event.Venue)
		assert.NotContains(t, body, f.Event.ID.String())
	}
}

func TestReplacingTheSprayLinkRevokesOnlyThatLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	previous := f.Host.GetSprayConfig(f.Event)

	current := f.Host.ReplaceSprayLink(f.Event, api.SprayLinkSpray)

	f.Public.Post("/sprays", apiclient.BuildSprayInput(previous.PublicSlug, nil)).RequireError(http.StatusNotFound)
	f.Public.StartSpray(current.PublicSlug, nil)
	assert.Equal(t, previous.BigScreenURL, current.BigScreenURL)
}

func TestReplacingTheBigScreenLinkKeepsTheSprayLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	previous := f.Host.GetSprayConfig(f.Event)

	current := f.Host.ReplaceSprayLink(f.Event, api.SprayLinkBigScreen)

	assert.NotEqual(t, previous.BigScreenURL, current.BigScreenURL)
	assert.Equal(t, previous.SprayURL, current.SprayURL)
}

func TestCheckerCannotReadTheSettings(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.CreateStaff(api.StaffRoleChecker).Get(f.BuildPath("/spray-config")).RequireError(http.StatusForbidden)
}

package events_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestEventIsLiveFromItsStartTimeWithoutASweep(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Clock.Advance(f.Event.StartAt.Sub(f.Clock.Now()))

	assert.Equal(t, api.EventStatusLive, getEvent(f).Status)
}

func TestEventEndsSixHoursAfterItsEndTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Clock.Advance(f.Event.EndAt.Sub(f.Clock.Now()) + 6*time.Hour - time.Minute)
	assert.Equal(t, api.EventStatusLive, getEvent(f).Status)
	f.Clock.Advance(time.Minute)
	assert.Equal(t, api.EventStatusEnded, getEvent(f).Status)
}

func TestSweepStoresTheAutomaticStatus(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Clock.Advance(f.Event.EndAt.Sub(f.Clock.Now()) + 6*time.Hour)

	f.RunSweeps()

	var storedStatus string
	require.NoError(t, f.DB.Raw("SELECT status FROM events").Scan(&storedStatus).Error)
	assert.Equal(t, "ended", storedStatus)
}

func TestHostStartsAndEndsAnEventManually(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, api.EventStatusLive, apiclient.Decode[api.Event](f.Host.Post(f.BuildPath("/start"), nil)).Status)
	assert.Equal(t, api.EventStatusEnded, apiclient.Decode[api.Event](f.Host.Post(f.BuildPath("/end"), nil)).Status)
}

func TestDraftCannotGoLive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := f.Host.Post(apiclient.BuildEventPath(f.Host.CreateDraftEvent(nil), "/start"), nil)

	assert.Equal(t, "invalid_status", response.RequireError(http.StatusConflict).Code)
}

func TestEndedEventCannotBeReopenedByAnEdit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Clock.Advance(72 * time.Hour)

	response := f.Host.Patch(f.BuildPath(""), apiclient.JSON{"endAt": f.Clock.Now().AddDate(0, 1, 0)})

	assert.Equal(t, "event_closed", response.RequireError(http.StatusConflict).Code)
}

func TestCancelledDraftStaysHiddenFromItsGuests(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	draft, guest := f.Host.CreateDraftEvent(apiclient.JSON{"visibility": "public"}), f.CreateAccount()
	f.Host.AddGuest(draft, apiclient.JSON{"name": "Bísí", "phone": guest.User.Phone})

	f.Host.Post(apiclient.BuildEventPath(draft, "/cancel"), nil).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, guest.Get(apiclient.BuildEventPath(draft, "")).Status)
	assert.NotContains(t, string(guest.Get("/invitations").Body), draft.ID.String())
}

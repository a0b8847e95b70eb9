package accesscards_test

import (
	"encoding/hex"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

func printCards(f testserver.EventFixture, input apiclient.JSON) api.AccessCardLink {
	return apiclient.Decode[api.AccessCardLink](f.Host.Post(f.BuildPath("/access-cards"), input))
}

func TestPrintingChangesNoGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	f.GetPage(printCards(f, apiclient.JSON{}).URL)

	assert.Equal(t, guest, f.Host.ReloadGuest(guest))
}

func TestCardOfAnUnrepliedGuestAdmitsThePartyThatItStates(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	secret, err := hex.DecodeString(f.Host.GetScannerList(f.Event, 0).EventSecret)
	require.NoError(t, err)

	page := f.GetPage(printCards(f, apiclient.JSON{}).URL)
	f.Host.UploadScans(f.Event, api.ScanUpload{ID: uuid.New(), PassCode: guests.BuildPassCode(secret, guest.ID), ScannedAt: f.Clock.Now()})

	assert.Contains(t, page, "Admits 3")
	assert.Equal(t, 3, f.Host.ReloadGuest(guest).AdmittedCount)
}

func TestSelectedGuestWhoDeclinedGetsNoCard(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.UpdateGuest(f.AddGuest(), apiclient.JSON{"rsvp": "declined"})

	response := f.Host.Post(f.BuildPath("/access-cards"), apiclient.JSON{"guestIds": []any{guest.ID}})

	assert.Equal(t, "no_cards", response.RequireError(http.StatusConflict).Code)
}

func TestPrintingFollowsTheGroup(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddGuest()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Mama Titi", "groupName": "Choir"})

	assert.Equal(t, 1, printCards(f, apiclient.JSON{"groupName": "Choir"}).CardCount)
}

func TestPrintingForEveryoneSkipsDeclinedGuests(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.UpdateGuest(f.AddGuest(), apiclient.JSON{"rsvp": "declined"})
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Mama Titi"})

	page := f.GetPage(printCards(f, apiclient.JSON{}).URL)

	assert.Contains(t, page, "Mama Titi")
	assert.NotContains(t, page, "Chiamaka")
}

func TestPrintLinkExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	link := printCards(f, apiclient.JSON{"numberedCount": 1})

	f.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusForbidden, f.Public.Get(link.URL).Status)
}

func TestCardsPastAThousandGoToTheNextPart(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	secondPart := f.GetPage(printCards(f, apiclient.JSON{"numberedCount": 1001}).URL + "?part=2")

	assert.Contains(t, secondPart, "Card 1001")
	assert.NotContains(t, secondPart, "Card 1000")
}

package accesscards_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func printCards(f testserver.EventFixture, input apiclient.JSON) api.AccessCardLink {
	return apiclient.Decode[api.AccessCardLink](f.Host.Post(f.BuildPath("/access-cards"), input))
}

func TestPrintingACardAcceptsTheGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	printCards(f, apiclient.JSON{"guestIds": []any{guest.ID}})

	assert.Equal(t, api.RsvpAccepted, f.Host.ReloadGuest(guest).Rsvp)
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

package invitations_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) getPage(url string) string {
	return string(f.Public.Get(url).RequireSuccess().Body)
}

func (f fixture) printCards(input JSON) api.AccessCardLink {
	return apiclient.Decode[api.AccessCardLink](f.Host.Post(f.BuildPath("/access-cards"), input))
}

func TestOpeningALinkChangesNothing(t *testing.T) {
	f := startFixture(t)
	guest := f.addGuest()

	for _, method := range []string{http.MethodGet, http.MethodHead} {
		f.Public.Send(method, guest.InviteURL+"?rsvp=accepted", "", nil).RequireSuccess()
	}

	assert.Equal(t, guest, f.Host.ReloadGuest(guest))
}

func TestLinkPreviewShowsOnlyTitleAndCover(t *testing.T) {
	f := startFixture(t)

	head, _, _ := strings.Cut(f.getPage(f.addGuest().InviteURL), "</head>")

	assert.Regexp(t, `(?s)og:title.*og:image`, head)
	assert.NotRegexp(t, "Chiamaka|Lekki", head)
}

func TestInvitationPageIsKeptFromSearchEnginesAndReferrers(t *testing.T) {
	f := startFixture(t)

	header := f.Public.Get(f.addGuest().InviteURL).Header

	assert.Equal(t, "noindex", header.Get("X-Robots-Tag"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}

func TestCalendarFileKeepsTheHostsTextInItsFields(t *testing.T) {
	f := startFixture(t)
	f.updateEvent(JSON{"title": "Ade; 40", "description": "Hi\nEND:VEVENT"})

	calendar := f.getPage(f.addGuest().InviteURL + "/calendar.ics")

	assert.Contains(t, calendar, "\r\nSUMMARY:Ade\\; 40\r\n")
	assert.Equal(t, 1, strings.Count(calendar, "\nEND:VEVENT"))
}

func TestCalendarFileStartsAtTheEventsTime(t *testing.T) {
	f := startFixture(t)

	calendar := f.getPage(f.addGuest().InviteURL + "/calendar.ics")

	assert.Contains(t, calendar, "DTSTART:"+f.Event.StartAt.UTC().Format("20060102T150405Z"))
}

func TestPassImageNeedsAnAcceptedInvitation(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.addGuest().InviteURL+"/pass.png").Status)
}

func TestPassImageIsDrawnForTheLongestName(t *testing.T) {
	f := startFixture(t)
	guest := f.Host.AddAcceptedGuest(f.Event, JSON{"name": "🎉" + strings.Repeat("Wẹ́", 33)})

	response := f.Public.Get(guest.InviteURL + "/pass.png").RequireSuccess()

	assert.Equal(t, "image/png", http.DetectContentType(response.Body))
}

func TestPrivateEventHasNoPublicPage(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, http.StatusNotFound, f.Public.Get("/e/"+f.Event.ID.String()).Status)
}

func TestPrintingACardAcceptsTheGuest(t *testing.T) {
	f := startFixture(t)
	guest := f.addGuest()

	f.printCards(JSON{"guestIds": []any{guest.ID}})

	assert.Equal(t, api.RsvpAccepted, f.Host.ReloadGuest(guest).Rsvp)
}

func TestPrintingForEveryoneSkipsDeclinedGuests(t *testing.T) {
	f := startFixture(t)
	f.Host.UpdateGuest(f.addGuest(), JSON{"rsvp": "declined"})
	f.Host.AddGuest(f.Event, JSON{"name": "Mama Titi"})

	page := f.getPage(f.printCards(JSON{}).URL)

	assert.Contains(t, page, "Mama Titi")
	assert.NotContains(t, page, "Chiamaka")
}

func TestPrintLinkExpiresAfter15Minutes(t *testing.T) {
	f := startFixture(t)
	link := f.printCards(JSON{"numberedCount": 1})

	f.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusForbidden, f.Public.Get(link.URL).Status)
}

func TestCardsPastAThousandGoToTheNextPart(t *testing.T) {
	f := startFixture(t)

	secondPart := f.getPage(f.printCards(JSON{"numberedCount": 1001}).URL + "?part=2")

	assert.Contains(t, secondPart, "Card 1001")
	assert.NotContains(t, secondPart, "Card 1000")
}

package eventpages_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestOpeningALinkChangesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	for _, method := range []string{http.MethodGet, http.MethodHead} {
		f.Public.Send(method, guest.InviteURL+"?rsvp=accepted", "", nil).RequireSuccess()
	}

	assert.Equal(t, guest, f.Host.ReloadGuest(guest))
}

func TestLinkPreviewNamesNoGuestAndNoVenue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	head, _, _ := strings.Cut(f.GetPage(f.AddGuest().InviteURL), "</head>")

	assert.Regexp(t, `(?s)og:title.*og:image`, head)
	assert.NotRegexp(t, "Chiamaka|Lekki", head)
}

func TestInvitationPageIsKeptFromSearchEnginesAndReferrers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	header := f.Public.Get(f.AddGuest().InviteURL).Header

	assert.Equal(t, "noindex", header.Get("X-Robots-Tag"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}

func TestCalendarFileKeepsTheHostsTextInItsFields(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"title": "Ade; 40", "description": "Hi\nEND:VEVENT"})

	calendar := f.GetPage(f.AddGuest().InviteURL + "/calendar.ics")

	assert.Contains(t, calendar, "\r\nSUMMARY:Ade\\; 40\r\n")
	assert.Equal(t, 1, strings.Count(calendar, "\nEND:VEVENT"))
}

func TestCalendarFileStartsAtTheEventsTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	calendar := f.GetPage(f.AddGuest().InviteURL + "/calendar.ics")

	assert.Contains(t, calendar, "DTSTART:"+f.Event.StartAt.UTC().Format("20060102T150405Z"))
}

func TestPassImageNeedsAnAcceptedInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.AddGuest().InviteURL+"/pass.png").Status)
}

func TestPassImageIsDrawnForTheLongestName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "🎉" + strings.Repeat("Wẹ́", 33)})

	response := f.Public.Get(guest.InviteURL + "/pass.png").RequireSuccess()

	assert.Equal(t, "image/png", http.DetectContentType(response.Body))
}

func TestPrivateEventHasNoPublicPage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.Equal(t, http.StatusNotFound, f.Public.Get("/e/"+f.Event.ID.String()).Status)
}

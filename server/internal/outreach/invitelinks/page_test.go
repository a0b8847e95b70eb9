package invitelinks_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func buildForm() url.Values {
	return url.Values{
		"idempotencyKey": {uuid.NewString()}, "name": {"Hauwa Yakubu"}, "contact": {"0803 555 0177"}, "partySize": {"2"}, "rsvp": {"accepted"},
	}
}

func requireRedirect(t *testing.T, response apiclient.Response) string {
	t.Helper()
	require.Equal(t, http.StatusSeeOther, response.Status)
	return response.Header.Get("Location")
}

func TestSubmittingTheFormTwiceLeadsToOnePass(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	form := buildForm()

	passPath := requireRedirect(t, f.Public.PostForm(f.link.URL, form))

	assert.Equal(t, passPath, requireRedirect(t, f.Public.PostForm(f.link.URL, form)))
	assert.Contains(t, f.GetPage(passPath), "Your pass")
}

func TestFormThatBackRestoredRepliesForAnotherPerson(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	form := buildForm()
	requireRedirect(t, f.Public.PostForm(f.link.URL, form))

	form.Set("contact", buildPhone(1))
	requireRedirect(t, f.Public.PostForm(f.link.URL, form))

	assert.Len(t, f.listGuests(), 2)
}

func TestRefusedFormKeepsWhatWasTyped(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	form := buildForm()
	form.Set("contact", "0803")

	page := string(f.Public.PostForm(f.link.URL, form).Body)

	for _, expected := range []string{`value="Hauwa Yakubu"`, `value="0803"`, `value="2" selected`, "Enter a full phone number"} {
		assert.Contains(t, page, expected)
	}
}

func TestFormSendsAListedContactItsCode(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	guest, form := f.AddGuest(), buildForm()
	form.Set("name", guest.Name)
	form.Set("contact", testserver.GuestPhone)
	assert.Contains(t, string(f.Public.PostForm(f.link.URL, form).Body), `name="code"`)

	form.Set("code", f.Outbox.FindCode(testserver.GuestPhone))

	assert.Equal(t, "/i/"+apiclient.GetInviteToken(guest), requireRedirect(t, f.Public.PostForm(f.link.URL, form)))
}

func TestFullLinkShowsThePassOnlyToTheBrowserThatReplied(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 2})
	response := f.Public.PostForm(f.link.URL, buildForm())
	passPath := requireRedirect(t, response)

	assert.Contains(t, string(f.Public.WithCookies(response).Get(f.link.URL).Body), passPath)
	assert.NotContains(t, f.GetPage(f.link.URL), passPath)
}

func TestPageShowsTheReasonInPlaceOfTheForm(t *testing.T) {
	t.Parallel()
	for reason, stopReplies := range map[string]func(f linkFixture){
		"Every seat on this link is taken": func(f linkFixture) { f.sendReply(nil) },
		"The host has closed this link":    func(f linkFixture) { f.Host.UpdateInviteLink(f.link, JSON{"isClosed": true}) },
		"This event was cancelled":         linkFixture.CancelEvent,
		"This event has ended":             linkFixture.EndEvent,
		"Replies closed on": func(f linkFixture) {
			now := f.Clock.Now()
			f.UpdateEvent(JSON{"startAt": now.AddDate(0, 0, 10), "endAt": now.AddDate(0, 0, 11), "replyBy": now.AddDate(0, 0, 1).Format(time.DateOnly)})
			f.Clock.Advance(72 * time.Hour)
		},
	} {
		t.Run(reason, func(t *testing.T) {
			t.Parallel()
			f := startWithLink(t, JSON{"seatLimit": 1})

			stopReplies(f)

			page := f.GetPage(f.link.URL)
			assert.Contains(t, page, reason)
			assert.NotContains(t, page, "<form")
		})
	}
}

func TestLinkPreviewLeavesOutTheVenue(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	head, body, _ := strings.Cut(f.GetPage(f.link.URL), "</head>")

	assert.Contains(t, head, "og:description")
	assert.NotContains(t, head, f.Event.Venue)
	assert.Contains(t, body, f.Event.Venue)
}

func TestTypedTokenIgnoresCase(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	assert.Contains(t, f.GetPage("/j/"+strings.ToUpper(f.link.Token)), "<form")
}

package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	livestreamHost = "live.example"
	livestreamURL  = "https://" + livestreamHost + "/wedding"
)

func startWithLivestream(t *testing.T) testserver.EventFixture {
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"livestreamUrl": livestreamURL, "visibility": "public", "requireApproval": true})
	return f
}

func TestDefaultPatternFollowsTheType(t *testing.T) {
	t.Parallel()
	host := testserver.Start(t).CreateAccount()

	for eventType, expected := range map[string]api.CoverPattern{
		"religious": "lace", "fundraiser": "lace", "conference": "pinstripe", "corporate": "pinstripe", "wedding": "adire-rings",
	} {
		assert.Equal(t, expected, host.CreateDraftEvent(apiclient.JSON{"type": eventType}).CoverPattern, eventType)
	}
}

func TestHostedByDefaultsToTheHostsCurrentName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.Patch("/me", apiclient.JSON{"displayName": "Tola Adé"}).RequireSuccess()

	assert.Equal(t, new("Tola Adé"), f.GetInvitation(f.AddGuest()).HostName)
}

func TestHostedByReplacesTheHostsNameOnThePages(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.UpdateEvent(apiclient.JSON{"hostedBy": "the <Okafor> family", "visibility": "public"})

	for _, url := range []string{f.AddGuest().InviteURL, "/e/" + f.Event.ID.String()} {
		assert.Contains(t, f.GetPage(url), "Hosted by the &lt;Okafor&gt; family")
	}
}

func TestLivestreamLinkWithoutASchemeGetsHTTPS(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.UpdateEvent(apiclient.JSON{"livestreamUrl": " live.example/wedding "})

	assert.Equal(t, new(livestreamURL), getEvent(f).LivestreamURL)
}

func TestLivestreamLinkMustBeAWebLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, link := range []string{
		"javascript:alert(1)", "javascript://live.example/%0Aalert(1)", "ftp://live.example", "mailto:tola@live.example",
		"https://bank.example@live.example", "https://", "on YouTube", "https://live.example/a passcode 1234",
	} {
		fields := f.Host.Patch(f.BuildPath(""), apiclient.JSON{"livestreamUrl": link}).RequireError(http.StatusBadRequest).Fields

		assert.Contains(t, *fields, "livestreamUrl", link)
	}
}

func TestAcceptedGuestGetsTheLivestreamLink(t *testing.T) {
	t.Parallel()
	f := startWithLivestream(t)

	guest := f.AddAcceptedGuest()

	assert.Equal(t, new(livestreamURL), f.GetInvitation(guest).Event.LivestreamURL)
	assert.Contains(t, f.GetPage(guest.InviteURL), `href="`+livestreamURL+`"`)
}

func TestGuestWhoIsNotGoingGetsNoLivestreamLink(t *testing.T) {
	t.Parallel()
	f := startWithLivestream(t)
	invited := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí"})
	declined := f.Host.UpdateGuest(f.AddAcceptedGuest(), apiclient.JSON{"rsvp": "declined"})
	pending := apiclient.Decode[api.Guest](f.CreateAccount().RequestAttendance(f.Event))

	for _, guest := range []api.Guest{invited, declined, pending} {
		for _, url := range []string{apiclient.BuildInvitationPath(guest), guest.InviteURL, guest.InviteURL + "/calendar.ics"} {
			assert.NotContains(t, f.GetPage(url), livestreamHost, guest.Rsvp)
		}
	}
}

func TestUserWhoCannotEditGetsNoLivestreamLink(t *testing.T) {
	t.Parallel()
	f := startWithLivestream(t)
	eventID := f.Event.ID.String()
	paths := []string{"/events", f.BuildPath(""), f.BuildPath("/ticket-catalog"), "/discover", "/discover/" + eventID, "/e/" + eventID}

	for _, account := range []apiclient.Account{f.CreateAccount(), f.CreateStaff(api.StaffRoleChecker), f.CreateStaff(api.StaffRoleVendorManager)} {
		for _, path := range paths {
			assert.NotContains(t, string(account.Get(path).RequireSuccess().Body), livestreamHost, path)
		}
	}
}

func TestCancellationWithdrawsTheLivestreamLink(t *testing.T) {
	t.Parallel()
	f := startWithLivestream(t)
	guest := f.AddAcceptedGuest()

	f.CancelEvent()

	assert.Nil(t, f.GetInvitation(guest).Event.LivestreamURL)
}

func TestDeletingTheHostErasesHostedByAndTheLivestreamLink(t *testing.T) {
	t.Parallel()
	f := startWithLivestream(t)
	f.UpdateEvent(apiclient.JSON{"hostedBy": "the Okafor family"})
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	var actual []string
	require.NoError(t, f.DB.Raw("SELECT hosted_by || livestream_url FROM events").Scan(&actual).Error)
	assert.Equal(t, []string{""}, actual)
}

package invitelinks_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestNewEventHasOneMainLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	links := f.Host.ListInviteLinks(f.Event)

	require.Len(t, links, 1)
	assert.True(t, links[0].IsMain)
	assert.Regexp(t, `/j/[a-z2-9]{12}$`, links[0].URL)
}

func TestDraftLinkIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	link := f.Host.ListInviteLinks(f.Host.CreateDraftEvent(nil))[0]

	f.Public.Get("/invite-links/" + link.Token).RequireError(http.StatusNotFound)
	f.Public.PostLinkReply(link, nil).RequireError(http.StatusNotFound)
}

func TestWhatsAppMessageEndsWithTheLink(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	whatsAppURL, err := url.Parse(f.link.WhatsAppURL)

	require.NoError(t, err)
	assert.Regexp(t, f.link.URL+"$", whatsAppURL.Query().Get("text"))
}

func TestReplacingALinkRevokesItsOldURL(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	replaced := apiclient.Decode[api.InviteLink](f.Host.Post(apiclient.BuildInviteLinkPath(f.link)+"/replace", nil))

	f.postReply(nil).RequireError(http.StatusNotFound)
	f.Public.PostLinkReply(replaced, nil).RequireSuccess()
}

func TestReplacingALinkKeepsItsSeats(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.sendReply(JSON{"partySize": 2})

	f.Host.Post(apiclient.BuildInviteLinkPath(f.link)+"/replace", nil).RequireSuccess()

	assert.Equal(t, 2, f.countTakenSeats())
}

func TestGuestOfARemovedLinkCanStillChangeTheirReply(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.link = f.Host.CreateInviteLink(f.Event, JSON{"seatLimit": 1})
	guest := f.sendReply(nil).Guest

	f.Host.Delete(apiclient.BuildInviteLinkPath(f.link)).RequireSuccess()

	f.Public.RecordRsvp(guest, JSON{"rsvp": "accepted", "partySize": 2}).RequireSuccess()
}

func TestMainLinkCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	assert.Equal(t, "main_link", f.Host.Delete(apiclient.BuildInviteLinkPath(f.link)).RequireError(http.StatusConflict).Code)
}

func TestLinkOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	other := f.CreateEventFixture()

	other.Host.Patch(other.BuildPath("/invite-links/"+f.link.ID.String()), JSON{"isClosed": true}).RequireError(http.StatusNotFound)
}

func TestSeatLimitOfZeroRemovesTheLimit(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 5})

	f.Host.UpdateInviteLink(f.link, JSON{"seatLimit": 0})

	assert.Nil(t, f.Host.ListInviteLinks(f.Event)[0].SeatLimit)
}

func TestReplyJoinsTheLinksGroupUnderItsCurrentName(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"groupName": "Choir"})
	f.Host.Post(f.BuildPath("/guest-groups/rename"), JSON{"groupName": "Choir", "newName": "Church"}).RequireSuccess()

	f.sendReply(nil)

	assert.Equal(t, "Church", f.listGuests()[0].GroupName)
}

func TestStoryPictureFillsAPhoneScreen(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	picture := apiclient.Decode[api.Picture](f.Host.Get(apiclient.BuildInviteLinkPath(f.link) + "/story-picture"))

	config, err := jpeg.DecodeConfig(bytes.NewReader(picture.Base64))
	require.NoError(t, err)
	assert.Equal(t, []int{1080, 1920}, []int{config.Width, config.Height})
}

func TestDeletingTheHostsAccountDeletesTheLinks(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Zero(t, f.CountRows("invite_links"))
}

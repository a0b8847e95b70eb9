package invitelinks_test

import (
	"fmt"
	"testing"
	"time"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

type JSON = apiclient.JSON

// linkFixture is a published private event and its main link.
type linkFixture struct {
	testserver.EventFixture
	link api.InviteLink
}

func startWithLink(t *testing.T, changes JSON) linkFixture {
	t.Helper()
	f := testserver.StartWithEvent(t)
	link := f.Host.ListInviteLinks(f.Event)[0]
	if changes != nil {
		link = f.Host.UpdateInviteLink(link, changes)
	}
	return linkFixture{EventFixture: f, link: link}
}

func (f linkFixture) postReply(overrides JSON) apiclient.Response {
	return f.Public.PostLinkReply(f.link, overrides)
}

// sendReply is postReply for a reply that must succeed. It returns what the personal link shows.
func (f linkFixture) sendReply(overrides JSON) api.Invitation {
	return f.openResult(f.postReply(overrides))
}

func (f linkFixture) openResult(response apiclient.Response) api.Invitation {
	return f.GetInvitation(api.Guest{InviteURL: apiclient.Decode[api.InviteLinkReply](response).InviteURL})
}

func (f linkFixture) requestCode(phone string) string {
	f.Clock.Advance(time.Minute)
	f.Public.Post("/auth/code", JSON{"phone": phone}).RequireSuccess()
	return f.Outbox.FindCode(phone)
}

func (f linkFixture) countTakenSeats() int {
	return f.Host.ListInviteLinks(f.Event)[0].TakenSeatCount
}

func (f linkFixture) listGuests() []api.Guest {
	return f.Host.ListGuests(f.Event, "")
}

func buildPhone(index int) string {
	return fmt.Sprintf("+234807%07d", index)
}

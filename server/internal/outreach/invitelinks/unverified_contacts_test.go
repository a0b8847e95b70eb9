package invitelinks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f linkFixture) assertLinkRevoked(t *testing.T, guest api.Guest) {
	t.Helper()
	assert.Equal(t, http.StatusNotFound, f.Public.Get(apiclient.BuildInvitationPath(guest)).Status)
}

func (f linkFixture) sendVerifiedReply() api.Invitation {
	return f.sendReply(JSON{"code": f.requestCode(apiclient.LinkGuestPhone)})
}

func (f linkFixture) inviteGuest(guest api.Guest, channel string) {
	f.Host.Post(f.BuildPath("/invitations"), JSON{"guestIds": []any{guest.ID}, "channel": channel}).RequireSuccess()
	f.WaitForDeliveries()
}

func TestVerifiedReplyRevokesAStrangersLink(t *testing.T) {
	t.Parallel()
	for _, rsvp := range []string{"accepted", "declined"} {
		t.Run(rsvp, func(t *testing.T) {
			t.Parallel()
			f := startWithLink(t, nil)
			strangersCopy := f.sendReply(JSON{"rsvp": rsvp}).Guest

			f.sendVerifiedReply()

			f.assertLinkRevoked(t, strangersCopy)
		})
	}
}

func TestVerifiedReplyReplacesAStrangersPass(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	strangersCopy := f.sendReply(nil).Guest

	assert.NotEqual(t, *strangersCopy.PassCode, *f.sendVerifiedReply().Guest.PassCode)
}

func TestVerifiedReplyKeepsTheSeatOfTheUnverifiedOne(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})
	f.sendReply(nil)

	f.sendVerifiedReply()

	assert.Equal(t, 1, f.countTakenSeats())
}

func TestBrowserThatRepliedKeepsItsLinkWhenItVerifies(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	firstResponse, form := f.Public.PostForm(f.link.URL, buildForm()), buildForm()
	form.Set("code", f.requestCode(apiclient.LinkGuestPhone))

	secondResponse := f.Public.WithCookies(firstResponse).PostForm(f.link.URL, form)

	assert.Equal(t, requireRedirect(t, firstResponse), requireRedirect(t, secondResponse))
}

func TestRequestToAttendRevokesAStrangersLink(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.UpdateEvent(JSON{"visibility": "public"})
	strangersCopy := f.sendReply(nil).Guest

	f.SignIn(apiclient.LinkGuestPhone).RequestAttendance(f.Event).RequireSuccess()

	f.assertLinkRevoked(t, strangersCopy)
}

func TestTicketBoughtWithASessionDoesNotGoToAStrangersLink(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	strangersCopy := f.sendReply(nil).Guest
	tier := f.Host.CreateTicketTier(f.Event, nil)

	f.PayCheckout(f.SignIn(apiclient.LinkGuestPhone).OrderTickets(tier, JSON{"buyerName": strangersCopy.Name}))

	assert.Len(t, f.Host.ListTickets(tier), 1)
	assert.Nil(t, f.GetInvitation(strangersCopy).Guest.TicketID)
}

func TestInvitationBySMSCarriesALinkThatAStrangerLacks(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	strangersCopy := f.sendReply(JSON{"rsvp": "declined"}).Guest

	f.inviteGuest(strangersCopy, "sms")

	f.assertLinkRevoked(t, strangersCopy)
	assert.Contains(t, f.Outbox.ListMessages(apiclient.LinkGuestPhone)[0].Body, f.Host.ReloadGuest(strangersCopy).InviteURL)
}

func TestInvitationByWhatsAppCarriesALinkThatAStrangerLacks(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	strangersCopy := f.sendReply(JSON{"rsvp": "declined"}).Guest

	chat := apiclient.Decode[api.WhatsAppLink](f.Host.Post(apiclient.BuildGuestPath(strangersCopy)+"/whatsapp-link", nil))

	f.assertLinkRevoked(t, strangersCopy)
	assert.Contains(t, chat.URL, apiclient.GetInviteToken(f.Host.ReloadGuest(strangersCopy)))
}

func TestSecondInvitationKeepsTheLinkOfTheFirst(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	guest := f.sendReply(JSON{"rsvp": "declined"}).Guest
	f.inviteGuest(guest, "sms")
	expected := f.Host.ReloadGuest(guest).InviteURL

	f.inviteGuest(guest, "sms")

	assert.Equal(t, expected, f.Host.ReloadGuest(guest).InviteURL)
}

func TestInvitationKeepsTheLinkOfAnUnreachableGuest(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	guest := f.sendReply(JSON{"rsvp": "declined"}).Guest

	f.inviteGuest(guest, "email")

	assert.Equal(t, guest.InviteURL, f.Host.ReloadGuest(guest).InviteURL)
}

func TestInvitationKeepsTheLinkOfAPass(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	guest := f.sendReply(nil).Guest

	f.inviteGuest(guest, "sms")

	assert.Equal(t, guest.InviteURL, f.Host.ReloadGuest(guest).InviteURL)
}

func TestUnverifiedReplyWithoutAPassDoesNotBindTheContactsAccount(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})
	f.UpdateEvent(JSON{"visibility": "public"})
	f.Host.UpdateGuest(f.sendReply(nil).Guest, JSON{"rsvp": "rejected"})

	ownGuest := apiclient.Decode[api.Guest](f.SignIn(apiclient.LinkGuestPhone).RequestAttendance(f.Event))

	assert.Equal(t, api.RsvpAccepted, ownGuest.Rsvp)
}

func TestPassAppearsInTheAccountOfItsContact(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	owner := f.SignIn(apiclient.LinkGuestPhone)

	f.sendReply(nil)

	assert.Len(t, owner.ListInvitations("hasPass=true").Items, 1)
}

func TestDeletingAnAccountErasesItsUnverifiedReplies(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.sendReply(JSON{"rsvp": "declined"})

	f.SignIn(apiclient.LinkGuestPhone).Delete("/me").RequireSuccess()

	assert.Empty(t, f.listGuests())
}

func TestUnverifiedReplyGetsOnlyItsOwnFreeTicket(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	tier := f.Host.CreateTicketTier(f.Event, JSON{"priceKobo": 0})
	order := JSON{"inviteToken": f.sendReply(nil).Token}
	f.Public.OrderTickets(tier, order)

	assert.Equal(t, "free_ticket_limit", f.Public.PostTicketOrder(tier, order).RequireError(http.StatusConflict).Code)
}

package invitations_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestSMSInvitationCarriesThePersonalLink(t *testing.T) {
	f := startFixture(t)

	guest := f.inviteGuest(f.addGuest(), "sms")

	message := f.WaitForMessage(guestPhone)
	assert.Contains(t, message.Body, "Chiamaka Nwosu, you're invited to Olayinka & Segun")
	assert.Equal(t, []string{guest.InviteURL}, message.Links)
	assert.Equal(t, api.InviteStatusSent, guest.InviteStatus)
}

func TestEmailShowsTheHostsMessageAsText(t *testing.T) {
	f := startFixture(t)
	f.addGuest()

	f.postInvitations(JSON{"channel": "email", "message": "Wear <b>gold</b>"}).RequireSuccess()

	message := f.WaitForMessage(guestEmail)
	assert.Contains(t, message.Body, "Wear <b>gold</b>")
	assert.Contains(t, message.HTML, "Wear &lt;b&gt;gold&lt;/b&gt;")
}

func TestEmailedQRCodeDecodesToThePass(t *testing.T) {
	f := startFixture(t)

	guest := f.inviteGuest(f.addAcceptedGuest(), "email")

	message := f.WaitForMessage(guestEmail)
	assert.Contains(t, message.HTML, `src="cid:pass.png"`)
	assert.Equal(t, *guest.PassCode, decodeQRCode(t, message.InlinePNG))
}

func TestEmailHasNoPassBeforeTheGuestAccepts(t *testing.T) {
	f := startFixture(t)

	f.inviteGuest(f.addGuest(), "email")

	assert.Empty(t, f.WaitForMessage(guestEmail).InlinePNG)
}

func TestDraftSendsNoInvitation(t *testing.T) {
	f := startFixture(t)
	f.Event = f.Host.CreateDraftEvent(nil)
	f.addGuest()

	refusal := f.postInvitations(JSON{"channel": "sms"}).RequireError(http.StatusConflict)

	assert.Equal(t, "event_draft", refusal.Code)
}

func TestRepeatedKeySendsOneInvitation(t *testing.T) {
	f := startFixture(t)
	guest := f.addGuest()
	f.Host.Client = f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	f.inviteGuest(guest, "sms")
	f.inviteGuest(guest, "sms")

	assert.Len(t, f.Outbox.ListMessages(guestPhone), 1)
}

func TestQueuedInvitationIsNotQueuedAgain(t *testing.T) {
	f := startFixture(t)
	guest := f.addGuest()
	// A real delivery leaves the queued state too soon to be observed reliably.
	require.NoError(t, f.DB.Exec("UPDATE guests SET invite_status = 'queued'").Error)

	result := apiclient.Decode[api.SendInvitationsResult](f.postInvitations(JSON{"guestIds": []any{guest.ID}, "channel": "sms"}))

	assert.Zero(t, result.QueuedCount)
}

func TestHostSendsAtMost3000SMSADay(t *testing.T) {
	f := startFixture(t)
	list := []byte("Name,Phone\n")
	for index := range 3001 {
		list = fmt.Appendf(list, "Musa Garba,0803%07d\n", index)
	}
	f.Host.ImportGuests(f.Event, string(list))

	refusal := f.postInvitations(JSON{"channel": "sms"}).RequireError(http.StatusTooManyRequests)

	assert.Contains(t, refusal.Message, "3,000 SMS a day")
}

func TestInvitingEveryoneSkipsGuestsAlreadyInvited(t *testing.T) {
	f := startFixture(t)
	f.inviteGuest(f.addGuest(), "sms")
	f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "phone": "08031234568"})

	result := apiclient.Decode[api.SendInvitationsResult](f.postInvitations(JSON{"channel": "sms"}))

	assert.Equal(t, 1, result.QueuedCount)
}

func TestRetrySendsOnlyFailedInvitations(t *testing.T) {
	f := startFixture(t)
	f.Outbox.SetRefusedRecipients(guestPhone)
	f.inviteGuest(f.addGuest(), "sms")
	f.Outbox.SetRefusedRecipients()
	f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "phone": "08031234568"})

	f.postInvitations(JSON{"channel": "sms", "onlyFailed": true}).RequireSuccess()

	f.waitForDeliveries()
	actual := apiclient.Decode[api.InvitationProgress](f.Host.Get(f.BuildPath("/invitation-progress")))
	assert.Equal(t, api.InvitationProgress{SentCount: 1, UnsentWithPhoneCount: 1}, actual)
}

func TestFailureIsMarkedOnTheGuestWithItsCause(t *testing.T) {
	f := startFixture(t)
	f.Outbox.SetRefusedRecipients(guestPhone)
	for phone, expectedCause := range map[string]string{
		"":              "This guest has no phone number.",
		"+447911123456": "We can’t send SMS to this country. Use email instead.",
		guestPhone:      "We couldn’t deliver it. Check the contact and try again.",
	} {
		guest := f.inviteGuest(f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "phone": phone}), "sms")

		assert.Equal(t, api.InviteStatusFailed, guest.InviteStatus)
		assert.Equal(t, &expectedCause, guest.InviteError)
	}
}

func TestMissingContactDoesNotUndoASentInvitation(t *testing.T) {
	f := startFixture(t)
	guest := f.inviteGuest(f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "phone": guestPhone}), "sms")

	assert.Equal(t, api.InviteStatusSent, f.inviteGuest(guest, "email").InviteStatus)
}

func TestBatchPastTheSMSLimitQueuesNothing(t *testing.T) {
	f := startFixture(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	guest := f.addGuest()
	f.Host.AddGuest(f.Event, JSON{"name": "Musa Garba", "phone": "08031234568"})

	f.postInvitations(JSON{"channel": "sms"}).RequireError(http.StatusTooManyRequests)

	assert.Equal(t, api.InviteStatusNotSent, f.Host.ReloadGuest(guest).InviteStatus)
}

func TestGuestOfAnotherEventCannotBeInvited(t *testing.T) {
	f := startFixture(t)
	otherGuest := fixture{f.CreateEventFixture()}.addGuest()

	f.postInvitations(JSON{"guestIds": []any{otherGuest.ID}, "channel": "sms"}).RequireError(http.StatusNotFound)
}

func TestGuestWithTheAppAlsoGetsAPush(t *testing.T) {
	f := startFixture(t)
	f.SignIn(guestPhone).Patch("/me", JSON{"pushToken": "device-1"}).RequireSuccess()

	f.inviteGuest(f.addGuest(), "email")

	assert.Equal(t, "You’re invited to "+f.Event.Title, f.WaitForMessage("device-1").Subject)
}

func TestFailedPushDoesNotFailTheInvitation(t *testing.T) {
	f := startFixture(t)
	f.SignIn(guestPhone).Patch("/me", JSON{"pushToken": "device-1"}).RequireSuccess()
	f.Outbox.SetRefusedRecipients("device-1")

	assert.Equal(t, api.InviteStatusSent, f.inviteGuest(f.addGuest(), "sms").InviteStatus)
}

func TestWhatsAppLinkOpensTheGuestsChat(t *testing.T) {
	f := startFixture(t)
	guest := f.addGuest()

	link := apiclient.Decode[api.WhatsAppLink](f.Host.Post(apiclient.BuildGuestPath(guest)+"/whatsapp-link", nil))

	assert.Regexp(t, `^https://wa\.me/2348031234567\?text=Chiamaka%20Nwosu[^&+ ]+`+apiclient.GetInviteToken(guest)+"$", link.URL)
}

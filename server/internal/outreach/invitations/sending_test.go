package invitations_test

import (
	"bytes"
	"fmt"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestSMSInvitationCarriesThePersonalLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := inviteGuest(f, f.AddGuest(), "sms")

	message := f.WaitForMessage(testserver.GuestPhone)
	assert.Contains(t, message.Body, "Chiamaka Nwosu, you're invited to Olayinka & Segun")
	assert.Equal(t, []string{guest.InviteURL}, message.Links)
	assert.Equal(t, api.InviteStatusSent, guest.InviteStatus)
}

func TestEmailShowsTheHostsMessageAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddGuest()

	postInvitations(f, apiclient.JSON{"channel": "email", "message": "Wear <b>gold</b>"}).RequireSuccess()

	message := f.WaitForMessage(testserver.GuestEmail)
	assert.Contains(t, message.Body, "Wear <b>gold</b>")
	assert.Contains(t, message.HTML, "Wear &lt;b&gt;gold&lt;/b&gt;")
}

func TestEmailAsksForAReplyByTheDay(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"replyBy": "2027-01-13"})

	inviteGuest(f, f.AddGuest(), "email")

	assert.Contains(t, f.WaitForMessage(testserver.GuestEmail).Body, "Reply by Wed 13 Jan")
}

func TestEmailedQRCodeDecodesToThePass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := inviteGuest(f, f.AddAcceptedGuest(), "email")

	message := f.WaitForMessage(testserver.GuestEmail)
	assert.Contains(t, message.HTML, `src="cid:pass.png"`)
	assert.Equal(t, *guest.PassCode, decodeQRCode(t, message.InlinePNG))
}

func TestEmailHasNoPassBeforeTheGuestAccepts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	inviteGuest(f, f.AddGuest(), "email")

	assert.Empty(t, f.WaitForMessage(testserver.GuestEmail).InlinePNG)
}

func TestDraftSendsNoInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Event = f.Host.CreateDraftEvent(nil)
	f.AddGuest()

	appError := postInvitations(f, apiclient.JSON{"channel": "sms"}).RequireError(http.StatusConflict)

	assert.Equal(t, "event_draft", appError.Code)
}

func TestRepeatedKeySendsOneInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	f.Host.Client = f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	inviteGuest(f, guest, "sms")
	inviteGuest(f, guest, "sms")

	assert.Len(t, f.Outbox.ListMessages(testserver.GuestPhone), 1)
}

func TestQueuedInvitationIsNotQueuedAgain(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	// A real delivery leaves the queued state too soon to be observed reliably.
	require.NoError(t, f.DB.Exec("UPDATE guests SET invite_status = 'queued'").Error)

	result := apiclient.Decode[api.SendInvitationsResult](postInvitations(f, apiclient.JSON{"guestIds": []any{guest.ID}, "channel": "sms"}))

	assert.Zero(t, result.QueuedCount)
}

func TestHostSendsAtMost3000SMSADay(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	list := []byte("Name,Phone\n")
	for index := range 3001 {
		list = fmt.Appendf(list, "Musa Garba,0803%07d\n", index)
	}
	f.Host.ImportGuests(f.Event, string(list))

	appError := postInvitations(f, apiclient.JSON{"channel": "sms"}).RequireError(http.StatusTooManyRequests)

	assert.Contains(t, appError.Message, "3,000 SMS a day")
}

func TestInvitingEveryoneSkipsGuestsAlreadyInvited(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	inviteGuest(f, f.AddGuest(), "sms")
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": "08031234568"})

	result := apiclient.Decode[api.SendInvitationsResult](postInvitations(f, apiclient.JSON{"channel": "sms"}))

	assert.Equal(t, 1, result.QueuedCount)
}

func TestRetrySendsOnlyFailedInvitations(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	inviteGuest(f, f.AddGuest(), "sms")
	f.Outbox.SetRefusedRecipients()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": "08031234568"})

	postInvitations(f, apiclient.JSON{"channel": "sms", "onlyFailed": true}).RequireSuccess()

	f.WaitForDeliveries()
	actual := apiclient.Decode[api.InvitationProgress](f.Host.Get(f.BuildPath("/invitation-progress")))
	assert.Equal(t, api.InvitationProgress{SentCount: 1, UnsentWithPhoneCount: 1}, actual)
}

func TestFailureIsMarkedOnTheGuestWithItsCause(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := failInvitation(f)

	assert.Equal(t, api.InviteStatusFailed, guest.InviteStatus)
	assert.Equal(t, new("We couldn’t deliver it. Check the contact and try again."), guest.InviteError)
}

func TestMissingContactDoesNotUndoASentInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := inviteGuest(f, f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": testserver.GuestPhone}), "sms")

	assert.Equal(t, api.InviteStatusSent, inviteGuest(f, guest, "email").InviteStatus)
}

func TestBatchPastTheSMSLimitQueuesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	guest := f.AddGuest()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Musa Garba", "phone": "08031234568"})

	postInvitations(f, apiclient.JSON{"channel": "sms"}).RequireError(http.StatusTooManyRequests)

	assert.Equal(t, api.InviteStatusNotSent, f.Host.ReloadGuest(guest).InviteStatus)
}

func TestGuestOfAnotherEventCannotBeInvited(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	otherGuest := f.CreateEventFixture().AddGuest()

	postInvitations(f, apiclient.JSON{"guestIds": []any{otherGuest.ID}, "channel": "sms"}).RequireError(http.StatusNotFound)
}

func TestGuestWithTheAppAlsoGetsAPush(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.SignIn(testserver.GuestPhone).Patch("/me", apiclient.JSON{"pushToken": "device-1"}).RequireSuccess()

	inviteGuest(f, f.AddGuest(), "email")

	assert.Equal(t, "You’re invited to "+f.Event.Title, f.WaitForMessage("device-1").Subject)
}

func TestFailedPushDoesNotFailTheInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.SignIn(testserver.GuestPhone).Patch("/me", apiclient.JSON{"pushToken": "device-1"}).RequireSuccess()
	f.Outbox.SetRefusedRecipients("device-1")

	assert.Equal(t, api.InviteStatusSent, inviteGuest(f, f.AddGuest(), "sms").InviteStatus)
}

func TestWhatsAppLinkOpensTheGuestsChat(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	link := apiclient.Decode[api.WhatsAppLink](f.Host.Post(apiclient.BuildGuestPath(guest)+"/whatsapp-link", nil))

	assert.Regexp(t, `^https://wa\.me/2348031234567\?text=Chiamaka%20Nwosu[^&+ ]+`+apiclient.GetInviteToken(guest)+"$", link.URL)
}

func decodeQRCode(t *testing.T, encodedPNG []byte) string {
	t.Helper()
	picture, err := png.Decode(bytes.NewReader(encodedPNG))
	require.NoError(t, err)
	bitmap, err := gozxing.NewBinaryBitmapFromImage(picture)
	require.NoError(t, err)
	// The detector misses a small share of perfect codes, which would make a test on a random pass flaky.
	result, err := qrcode.NewQRCodeReader().Decode(bitmap, map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_PURE_BARCODE: true})
	require.NoError(t, err)
	return result.GetText()
}

func postInvitations(f testserver.EventFixture, input apiclient.JSON) apiclient.Response {
	return f.Host.Post(f.BuildPath("/invitations"), input)
}

// inviteGuest returns the guest once the delivery has ended.
func inviteGuest(f testserver.EventFixture, guest api.Guest, channel string) api.Guest {
	postInvitations(f, apiclient.JSON{"guestIds": []any{guest.ID}, "channel": channel}).RequireSuccess()
	f.WaitForDeliveries()
	return f.Host.ReloadGuest(guest)
}

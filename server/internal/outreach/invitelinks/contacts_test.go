package invitelinks_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// buildListedReply returns the reply of the guest that EventFixture.AddGuest adds, with their name in another order and case.
func buildListedReply(code string) JSON {
	return JSON{"name": "nwosu chiamaka", "phone": testserver.GuestPhone, "code": code}
}

func TestListedContactNeedsACode(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.AddGuest()

	for _, contact := range []JSON{{"phone": testserver.GuestPhone}, {"email": testserver.GuestEmail}} {
		assert.Equal(t, "verification_required", f.postReply(contact).RequireError(http.StatusForbidden).Code)
	}
}

func TestOnlyOneOfConcurrentStrangersGetsAContact(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	statusCounts := apiclient.CountConcurrentStatuses(8, func(int) apiclient.Response { return f.postReply(nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusForbidden: 7}, statusCounts)
}

func TestFiveWrongCodesLockTheCode(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.AddGuest()
	code := f.requestCode(testserver.GuestPhone)

	for range 5 {
		f.postReply(buildListedReply("wrong")).RequireError(http.StatusBadRequest)
	}

	f.postReply(buildListedReply(code)).RequireError(http.StatusTooManyRequests)
}

func TestCodeUpdatesTheGuestWithTheSameName(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	listed := f.AddGuest()

	guest := f.sendReply(buildListedReply(f.requestCode(testserver.GuestPhone))).Guest

	assert.Equal(t, listed.ID, guest.ID)
	assert.Equal(t, api.RsvpAccepted, guest.Rsvp)
}

func TestGuestWhomTheHostInvitedNeedsNoApprovalOrSeatOfTheLink(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})
	f.AddGuest()

	invitation := f.sendReply(buildListedReply(f.requestCode(testserver.GuestPhone)))

	assert.Equal(t, api.InvitationStateGoing, invitation.State)
	assert.Zero(t, f.countTakenSeats())
}

func TestCodeAddsAFamilyMemberWithAnotherName(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	listed := f.AddGuest()

	f.sendReply(JSON{"name": "Emeka Nwosu", "phone": testserver.GuestPhone, "code": f.requestCode(testserver.GuestPhone)})

	assert.Len(t, f.listGuests(), 2)
	assert.Equal(t, api.RsvpInvited, f.Host.ReloadGuest(listed).Rsvp)
}

func TestCodeServesOneReply(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	reply := buildListedReply(f.requestCode(testserver.GuestPhone))
	f.sendReply(reply)

	assert.Contains(t, *f.postReply(reply).RequireError(http.StatusBadRequest).Fields, "code")
}

func TestRepeatSucceedsWithItsUsedCode(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.AddGuest()
	client, reply := f.Public.WithHeader("Idempotency-Key", uuid.NewString()), buildListedReply(f.requestCode(testserver.GuestPhone))
	expected := f.openResult(client.PostLinkReply(f.link, reply)).Token

	assert.Equal(t, expected, f.openResult(client.PostLinkReply(f.link, reply)).Token)
}

func TestRefusedReplyKeepsItsCode(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"seatLimit": 1})
	code := f.requestCode(apiclient.LinkGuestPhone)
	assertLinkFull(t, f.postReply(JSON{"code": code, "partySize": 2}))

	f.postReply(JSON{"code": code}).RequireSuccess()
}

func TestSessionProvesOnlyItsOwnContact(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.AddGuest()

	f.CreateAccount().PostLinkReply(f.link, buildListedReply("")).RequireError(http.StatusForbidden)
	f.SignIn(testserver.GuestPhone).PostLinkReply(f.link, buildListedReply("")).RequireSuccess()
}

func TestWithdrawnRequestStillNeedsApproval(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, JSON{"requireApproval": true})
	owner := f.SignIn(apiclient.LinkGuestPhone)
	owner.PostLinkReply(f.link, nil).RequireSuccess()
	assert.Equal(t, api.InvitationStateDeclined, f.openResult(owner.PostLinkReply(f.link, JSON{"rsvp": "declined"})).State)

	assert.Equal(t, api.InvitationStateAwaitingApproval, f.openResult(owner.PostLinkReply(f.link, nil)).State)
}

func TestOneContactRepliesForAtMostTenGuests(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	owner := f.SignIn(apiclient.LinkGuestPhone)

	for _, name := range []string{"Adé", "Bísí", "Chidi", "Dayọ̀", "Efe", "Fúnmi", "Garba", "Halima", "Ify", "Jídé"} {
		owner.PostLinkReply(f.link, JSON{"name": name}).RequireSuccess()
	}

	assert.Equal(t, "contact_limit", owner.PostLinkReply(f.link, nil).RequireError(http.StatusConflict).Code)
}

package events_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// The test clock starts at noon in Lagos on 13 January 2027.
const timeUntilMidnight = 12 * time.Hour

var acceptance = apiclient.JSON{"rsvp": "accepted"}

func buildTimesOn(day string) apiclient.JSON {
	return apiclient.JSON{"startAt": day + "T14:00:00+01:00", "endAt": day + "T22:00:00+01:00"}
}

// startWithReplyBy returns a public event on 13 February.
func startWithReplyBy(t *testing.T, replyBy string) testserver.EventFixture {
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(buildTimesOn("2027-02-13"))
	f.UpdateEvent(apiclient.JSON{"replyBy": replyBy, "visibility": "public"})
	return f
}

func startPastReplyBy(t *testing.T) testserver.EventFixture {
	f := startWithReplyBy(t, "2027-01-13")
	f.Clock.Advance(timeUntilMidnight)
	return f
}

func TestGuestCanAcceptUntilMidnightInLagos(t *testing.T) {
	t.Parallel()
	f := startWithReplyBy(t, "2027-01-13")
	f.Clock.Advance(timeUntilMidnight - time.Minute)

	assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(f.AddGuest(), acceptance).Status)
}

func TestGuestCannotAcceptAfterTheReplyByDay(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)

	actual := f.Public.RecordRsvp(f.AddGuest(), acceptance).RequireError(http.StatusConflict)

	assert.Equal(t, api.Error{Code: "replies_closed", Message: "Replies closed on Wed 13 Jan."}, actual)
}

func TestPartyCannotGrowAfterTheReplyByDay(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)
	guest := f.AddGuest()

	for partySize, expected := range map[int]int{1: http.StatusOK, 2: http.StatusOK, 3: http.StatusConflict} {
		f.Host.UpdateGuest(guest, apiclient.JSON{"rsvp": "accepted", "partySize": 2})

		actual := f.Public.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted", "partySize": partySize}).Status

		assert.Equal(t, expected, actual, "partySize %d", partySize)
	}
}

func TestGuestCanDeclineAfterTheReplyByDay(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)

	assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(f.AddAcceptedGuest(), apiclient.JSON{"rsvp": "declined"}).Status)
}

func TestHostCanAcceptForAGuestAfterTheReplyByDay(t *testing.T) {
	t.Parallel()

	assert.NotNil(t, startPastReplyBy(t).AddAcceptedGuest().PassCode)
}

func TestRequestToAttendIsRefusedAfterTheReplyByDay(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)

	assert.Equal(t, "replies_closed", f.CreateAccount().RequestAttendance(f.Event).RequireError(http.StatusConflict).Code)
}

func TestPublicPageStillOffersTicketsAfterTheReplyByDay(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)
	f.Host.CreateTicketTier(f.Event, nil)

	assert.Contains(t, f.GetPage("/e/"+f.Event.ID.String()), "Get tickets")
}

func TestInvitationPageShowsTheReplyByDay(t *testing.T) {
	t.Parallel()
	f := startWithReplyBy(t, "2027-01-30")

	assert.Contains(t, f.GetPage(f.AddGuest().InviteURL), "Reply by Sat 30 Jan")
}

func TestInvitationPageReplacesAcceptWithTheReason(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)

	page := f.GetPage(f.AddGuest().InviteURL)

	assert.Contains(t, page, "Replies closed on Wed 13 Jan")
	assert.NotContains(t, page, `value="accepted"`)
}

func TestRemovingTheReplyByDayReopensReplies(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)

	f.UpdateEvent(apiclient.JSON{"replyBy": ""})

	assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(f.AddGuest(), acceptance).Status)
}

func TestAnotherEditKeepsAPassedReplyByDay(t *testing.T) {
	t.Parallel()
	f := startPastReplyBy(t)

	f.UpdateEvent(apiclient.JSON{"venue": "Eko Hotel"})

	assert.Equal(t, new("2027-01-13"), getEvent(f).ReplyBy)
}

func TestReplyByDayMovesWithTheEvent(t *testing.T) {
	t.Parallel()
	f := startWithReplyBy(t, "2027-01-30")

	f.UpdateEvent(buildTimesOn("2027-02-20"))

	assert.Equal(t, new("2027-02-06"), getEvent(f).ReplyBy)
}

func TestMovingAnEventEarlierKeepsRepliesOpenToday(t *testing.T) {
	t.Parallel()
	f := startWithReplyBy(t, "2027-01-30")

	f.UpdateEvent(buildTimesOn("2027-01-16"))

	assert.Equal(t, new("2027-01-13"), getEvent(f).ReplyBy)
}

func TestReplyByDayOutsideTodayToTheEventIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithReplyBy(t, "")

	for _, replyBy := range []string{"2027-01-12", "2027-02-14", "2027-01-32", "soon"} {
		fields := f.Host.Patch(f.BuildPath(""), apiclient.JSON{"replyBy": replyBy}).RequireError(http.StatusBadRequest).Fields

		assert.Contains(t, *fields, "replyBy", replyBy)
	}
}

func TestDraftPastItsReplyByDayIsNotPublished(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	draft := f.Host.CreateDraftEvent(apiclient.JSON{"replyBy": "2027-01-13"})
	f.Clock.Advance(timeUntilMidnight)

	response := f.Host.Post(apiclient.BuildEventPath(draft, "/publish"), nil)

	assert.Equal(t, "replies_closed", response.RequireError(http.StatusConflict).Code)
}

package questions_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) patchOwnAnswers(guest api.Guest, answers api.Answers) apiclient.Response {
	return f.Public.Patch(apiclient.BuildInvitationPath(guest)+"/answers", JSON{"answers": answers})
}

func TestHostSeesTheAnswersOfAReply(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	guest := f.addAnsweringGuest("Adé", 1, f.chooseMeal(" Amala "))

	assert.Equal(t, f.chooseMeal("Amala"), f.Host.ReloadGuest(guest).Answers)
}

func TestRefusedAnswerRecordsNoReply(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	guest := f.AddGuest()

	for _, answers := range []api.Answers{{}, f.chooseMeal(" "), f.chooseMeal("Suya")} {
		refusal := f.Public.RecordRsvp(guest, JSON{"rsvp": "accepted", "answers": answers}).RequireError(http.StatusBadRequest)
		assert.Contains(t, *refusal.Fields, f.getMealField())
	}

	assert.Equal(t, api.RsvpInvited, f.Host.ReloadGuest(guest).Rsvp)
}

func TestAnswerToAnUnknownQuestionIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	refusal := f.patchOwnAnswers(f.AddGuest(), api.Answers{uuid.NewString(): "Amala"}).RequireError(http.StatusBadRequest)

	assert.Contains(t, *refusal.Fields, "answers")
}

func TestRequestsWithoutTheAnswersFieldIgnoreARequiredQuestion(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.UpdateEvent(JSON{"visibility": "public"})

	assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(f.AddGuest(), JSON{"rsvp": "accepted"}).Status)
	assert.Equal(t, http.StatusCreated, f.CreateAccount().RequestAttendance(f.Event).Status)
	assert.Equal(t, http.StatusCreated, f.Public.PostTicketOrder(f.Host.CreateTicketTier(f.Event, nil), nil).Status)
}

func TestDecliningRequiresNoAnswer(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(f.AddGuest(), JSON{"rsvp": "declined", "answers": JSON{}}).Status)
}

func TestChangeKeepsTheAnswersThatItDoesNotName(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	song := f.Host.CreateQuestion(f.Event, JSON{"kind": "text"})
	guest := f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))

	f.patchOwnAnswers(guest, apiclient.BuildAnswers(song, "Sweet Mother")).RequireSuccess()

	assert.Equal(t, api.Answers{f.meal.ID.String(): "Amala", song.ID.String(): "Sweet Mother"}, f.GetInvitation(guest).Guest.Answers)
}

func TestGuestKeepsAChoiceThatWasWithdrawn(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	guest := f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))
	f.updateMeal(JSON{"choices": []string{"Jollof rice", "Eba"}}).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, f.patchOwnAnswers(guest, f.chooseMeal("Amala")).Status)
}

func TestAnswerToAQuestionRemovedMeanwhileIsKept(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.removeMeal()

	guest := f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))

	assert.Equal(t, f.chooseMeal("Amala"), f.Host.ReloadGuest(guest).Answers)
}

func TestCancelledEventRefusesAGuestsChange(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	guest := f.AddAcceptedGuest()
	f.CancelEvent()

	assert.Equal(t, http.StatusConflict, f.patchOwnAnswers(guest, f.chooseMeal("Amala")).Status)
}

func TestHostAnswersWhenReplyingForAGuest(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	guest := f.Host.UpdateGuest(f.AddGuest(), JSON{"rsvp": "accepted", "answers": f.chooseMeal("Amala")})

	assert.Equal(t, f.chooseMeal("Amala"), f.GetInvitation(guest).Guest.Answers)
}

func TestHostCanClearARequiredAnswer(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	guest := f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))

	f.Host.UpdateGuest(guest, JSON{"answers": f.chooseMeal("")})

	assert.Nil(t, f.Host.ReloadGuest(guest).Answers)
}

func TestRequestToAttendShowsItsAnswersBeforeApproval(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.UpdateEvent(JSON{"visibility": "public", "requireApproval": true})

	f.CreateAccount().Post(f.BuildPath("/attendance-requests"), JSON{"answers": f.chooseMeal("Amala")}).RequireSuccess()

	assert.Equal(t, f.chooseMeal("Amala"), f.Host.ListGuests(f.Event, "filter=pending_request")[0].Answers)
}

func TestEachTicketHolderGetsTheirOwnAnswers(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	invited := f.Host.AddGuest(f.Event, JSON{"name": "Adé"})

	f.PayCheckout(f.Public.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), JSON{
		"quantity": 2, "inviteToken": apiclient.GetInviteToken(invited), "attendeeNames": []string{"Adé", "Bísí"},
		"attendeeAnswers": []api.Answers{f.chooseMeal("Amala"), f.chooseMeal("Jollof rice")},
	}))

	actual := map[string]api.Answers{}
	for _, guest := range f.Host.ListGuests(f.Event, "") {
		actual[guest.Name] = guest.Answers
	}
	assert.Equal(t, map[string]api.Answers{"Adé": f.chooseMeal("Amala"), "Bísí": f.chooseMeal("Jollof rice")}, actual)
}

func TestOrderIsRefusedAtTheTicketThatLacksAnAnswer(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	order := JSON{"quantity": 2, "attendeeAnswers": []api.Answers{f.chooseMeal("Amala"), {}}}

	refusal := f.Host.PostTicketOrder(f.Host.CreateTicketTier(f.Event, nil), order).RequireError(http.StatusBadRequest)

	assert.Contains(t, *refusal.Fields, "attendeeAnswers.1."+f.meal.ID.String())
}

func TestAnswersFollowAReissuedGuest(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	guest := f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))

	reissued := apiclient.Decode[api.Guest](f.Host.Post(apiclient.BuildGuestPath(guest)+"/reissue", nil))

	assert.Equal(t, f.chooseMeal("Amala"), reissued.Answers)
}

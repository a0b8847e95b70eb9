package questions_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

type JSON = apiclient.JSON

// fixture is a published event with a required choice between "Jollof rice" and "Amala".
type fixture struct {
	testserver.EventFixture
	meal api.Question
}

func startWithQuestion(t *testing.T) fixture {
	f := testserver.StartWithEvent(t)
	return fixture{EventFixture: f, meal: f.Host.CreateQuestion(f.Event, JSON{"isRequired": true})}
}

func (f fixture) chooseMeal(answer string) api.Answers {
	return apiclient.BuildAnswers(f.meal, answer)
}

func (f fixture) getMealField() string {
	return "answers." + f.meal.ID.String()
}

func (f fixture) updateMeal(changes JSON) apiclient.Response {
	return f.Host.Patch(apiclient.BuildQuestionPath(f.Event, f.meal), changes)
}

func (f fixture) removeMeal() {
	f.Host.Delete(apiclient.BuildQuestionPath(f.Event, f.meal)).RequireSuccess()
}

// addAnsweringGuest adds a guest who has accepted for partySize people with answers.
func (f fixture) addAnsweringGuest(name string, partySize int, answers api.Answers) api.Guest {
	guest := f.Host.AddGuest(f.Event, JSON{"name": name, "maxPartySize": partySize})
	f.Public.RecordRsvp(guest, JSON{"rsvp": "accepted", "partySize": partySize, "answers": answers}).RequireSuccess()
	return guest
}

func (f fixture) listQuestions() []api.Question {
	return apiclient.Decode[api.QuestionPage](f.Host.Get(f.BuildPath("/questions"))).Items
}

func TestConcurrentCreatesStopAtFiveQuestions(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { f.Host.Post(f.BuildPath("/questions"), JSON{"prompt": "Your song?"}) })
	}
	group.Wait()

	assert.Len(t, f.listQuestions(), 5)
}

func TestRemovedQuestionCannotReturnAsASixth(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.removeMeal()
	for range 5 {
		f.Host.CreateQuestion(f.Event, nil)
	}

	assert.Equal(t, "question_limit", f.updateMeal(JSON{"isRemoved": false}).RequireError(http.StatusConflict).Code)
}

func TestInvalidQuestionIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	for _, testCase := range []struct {
		changes       JSON
		expectedField string
	}{
		{JSON{"prompt": " "}, "prompt"},
		{JSON{"choices": []string{"Amala", " "}}, "choices"},
		{JSON{"choices": []string{"Amala", "Eba", "amala "}}, "choices"},
	} {
		assert.Contains(t, *f.updateMeal(testCase.changes).RequireError(http.StatusBadRequest).Fields, testCase.expectedField)
	}
}

func TestQuestionOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	other := f.CreateEventFixture()

	assert.Equal(t, http.StatusNotFound, other.Host.Delete(apiclient.BuildQuestionPath(other.Event, f.meal)).Status)
}

func TestCancelledEventRefusesAnEdit(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.CancelEvent()

	assert.Equal(t, "event_closed", f.updateMeal(JSON{"prompt": "Lunch?"}).RequireError(http.StatusConflict).Code)
}

func TestGuestsAreNotAskedARemovedQuestion(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	song := f.Host.CreateQuestion(f.Event, JSON{"kind": "text"})

	f.removeMeal()

	assert.Equal(t, []api.Question{song}, f.GetInvitation(f.AddGuest()).Questions)
}

func TestListsOfInvitationsAndPublicEventsHoldTheQuestions(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.UpdateEvent(JSON{"visibility": "public"})
	user := f.CreateAccount()
	f.Host.AddGuest(f.Event, JSON{"name": "Bísí", "phone": user.User.Phone})

	assert.Equal(t, []api.Question{f.meal}, user.ListInvitations("").Items[0].Questions)
	assert.Equal(t, []api.Question{f.meal}, apiclient.Decode[api.DiscoveredEventPage](user.Get("/discover")).Items[0].Questions)
}

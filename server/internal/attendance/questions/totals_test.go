package questions_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func TestTotalsCountConfirmedGuestsAndTheirPeople(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.addAnsweringGuest("Adé", 3, f.chooseMeal("Amala"))
	f.addAnsweringGuest("Bísí", 1, f.chooseMeal("Amala"))
	f.Host.UpdateGuest(f.addAnsweringGuest("Chidi", 1, f.chooseMeal("Amala")), JSON{"rsvp": "declined"})

	expected := []api.ChoiceTotal{{Answer: "Jollof rice"}, {Answer: "Amala", GuestCount: 2, PeopleCount: 4}}
	assert.Equal(t, expected, f.Host.GetAnswerTotals(f.Event).Questions[0].Choices)
}

func TestTotalsOfATextQuestionOnlyCountItsAnswers(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	question := apiclient.Decode[api.Question](f.updateMeal(JSON{"kind": "text"}))
	f.addAnsweringGuest("Adé", 1, f.chooseMeal("Suya"))
	f.addAnsweringGuest("Bísí", 1, f.chooseMeal("Moi moi"))
	f.AddAcceptedGuest()

	expected := api.AnswerTotals{
		ConfirmedCount: 3, Questions: []api.QuestionTotals{{Question: question, AnsweredCount: 2, Choices: []api.ChoiceTotal{}}},
	}
	assert.Equal(t, expected, f.Host.GetAnswerTotals(f.Event))
}

func TestTotalsSurviveRewording(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))

	f.updateMeal(JSON{"prompt": "Lunch?", "choices": []string{"Eba", "Suya"}}).RequireSuccess()

	expected := []api.ChoiceTotal{{Answer: "Eba"}, {Answer: "Suya"}, {Answer: "Amala", GuestCount: 1, PeopleCount: 1}}
	assert.Equal(t, expected, f.Host.GetAnswerTotals(f.Event).Questions[0].Choices)
}

func TestTotalsKeepOnlyTheRemovedQuestionsThatHaveAnswers(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))
	f.Host.Delete(apiclient.BuildQuestionPath(f.Event, f.Host.CreateQuestion(f.Event, nil))).RequireSuccess()

	f.removeMeal()

	totals := f.Host.GetAnswerTotals(f.Event).Questions
	assert.Equal(t, []int{1}, database.MapRows(totals, func(total api.QuestionTotals) int { return total.AnsweredCount }))
}

func TestAnswerListFiltersByAnswer(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.addAnsweringGuest("Bísí", 1, f.chooseMeal("Amala"))
	f.addAnsweringGuest("Adé", 1, f.chooseMeal("Jollof rice"))
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Chidi"})

	for query, expected := range map[string][]string{"": {"Adé", "Bísí"}, "answer=Amala": {"Bísí"}, "answer=": {"Chidi"}} {
		page := apiclient.Decode[api.GuestAnswerPage](f.Host.Get(apiclient.BuildQuestionPath(f.Event, f.meal) + "/answers?" + query))
		assert.Equal(t, expected, database.MapRows(page.Items, func(item api.GuestAnswer) string { return item.Name }), query)
	}
}

func TestExportKeepsTheAnswersToARemovedQuestion(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))
	f.Host.Delete(apiclient.BuildQuestionPath(f.Event, f.Host.CreateQuestion(f.Event, JSON{"prompt": "Unanswered"}))).RequireSuccess()
	f.removeMeal()

	export := string(f.Host.Get(f.BuildPath("/guests/export")).Body)

	assert.Regexp(t, `Guest ID,Answer: What would you like to eat\?\s+Adé,.*,Amala\s+$`, export)
}

func TestExportedAnswerIsNoFormula(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.updateMeal(JSON{"kind": "text"}).RequireSuccess()
	f.addAnsweringGuest("Adé", 1, f.chooseMeal("=1+1"))

	assert.Contains(t, f.Host.Get(f.BuildPath("/guests/export")).ReadCSVRecords()[0], "'=1+1")
}

func TestExportImportsUnchangedAlthoughQuestionsResembleItsColumns(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	f.removeMeal()
	answers := api.Answers{}
	for prompt, answer := range map[string]string{
		"Your first name": "Junior", "WhatsApp number": "08035550177", "How many children are coming?": "4",
		"Did you pay 0803 555 0199, or write to bisi@example.com?": "me@example.com", "Which side; bride or groom?": "Bride’s family",
	} {
		answers[f.Host.CreateQuestion(f.Event, JSON{"prompt": prompt, "kind": "text"}).ID.String()] = answer
	}
	f.addAnsweringGuest("Adé Bello", 2, answers)
	expected := f.Host.ListGuests(f.Event, "")

	result := f.Host.ImportGuests(f.Event, string(f.Host.Get(f.BuildPath("/guests/export")).Body))

	assert.Len(t, result.Rows, 1)
	assert.Equal(t, expected, f.Host.ListGuests(f.Event, ""))
}

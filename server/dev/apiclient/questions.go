package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// CreateQuestion adds an optional choice between "Jollof rice" and "Amala", with overrides applied.
func (a Account) CreateQuestion(event api.Event, overrides JSON) api.Question {
	a.reporter.Helper()
	input := JSON{"prompt": "What would you like to eat?", "kind": "choice", "choices": []string{"Jollof rice", "Amala"}}
	maps.Copy(input, overrides)
	return Decode[api.Question](a.Post(BuildEventPath(event, "/questions"), input))
}

// GetAnswerTotals counts the answers of the event's confirmed guests.
func (a Account) GetAnswerTotals(event api.Event) api.AnswerTotals {
	a.reporter.Helper()
	return Decode[api.AnswerTotals](a.Get(BuildEventPath(event, "/answer-totals")))
}

// BuildQuestionPath returns the path at which a host changes or removes question.
func BuildQuestionPath(event api.Event, question api.Question) string {
	return BuildEventPath(event, "/questions/"+question.ID.String())
}

// BuildAnswers returns the answers of a guest who answers only question.
func BuildAnswers(question api.Question, answer string) api.Answers {
	return api.Answers{question.ID.String(): answer}
}

package site

import (
	"slices"
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// QuestionField is one element of the data of the questionFields partial.
type QuestionField struct {
	api.Question
	Name, Value, Error string
}

// QuestionForm is the part of a form in which one guest answers the host's questions.
type QuestionForm struct {
	// Field is the request field of the answers. Each input is named Field.<question id>.
	Field     string
	Questions []api.Question
	// Saved holds the guest's earlier answers, when the form may show them.
	Saved api.Answers
}

// ListFields returns the form's inputs, with what was submitted and the field error of apiError.
func (f QuestionForm) ListFields(c fiber.Ctx, apiError api.Error) []QuestionField {
	return database.MapRows(f.Questions, func(question api.Question) QuestionField {
		name, saved := f.Field+"."+question.ID.String(), f.Saved[question.ID.String()]
		field := QuestionField{Question: question, Name: name, Value: saved, Error: optional.GetOr(apiError.Fields, nil)[name]}
		// Another form of the page may have been submitted, so only a posted input replaces a saved answer.
		if saved == "" || c.Request().PostArgs().Has(name) {
			field.Value = ReadField(c, name)
		}
		if saved != "" && question.Kind == api.QuestionKindChoice && !slices.Contains(question.Choices, saved) {
			field.Choices = slices.Concat(question.Choices, []string{saved})
		}
		return field
	})
}

// ReadAnswers returns the submitted answers of the QuestionForm whose Field is field. It is never nil.
func ReadAnswers(c fiber.Ctx, field string) api.Answers {
	answers := api.Answers{}
	for name, value := range c.Request().PostArgs().All() {
		if questionID, isAnswer := strings.CutPrefix(string(name), field+"."); isAnswer {
			answers[questionID] = string(value)
		}
	}
	return answers
}

// HasFieldError reports whether one of fields shows an error.
func HasFieldError(fields []QuestionField) bool {
	return slices.ContainsFunc(fields, func(field QuestionField) bool { return field.Error != "" })
}

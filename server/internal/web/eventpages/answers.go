package eventpages

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/attendance/questions"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/optional"
	"ariya/internal/web/site"
)

// HasAnswerError reports whether the page is shown again because an answer was refused.
func (i invitationPage) HasAnswerError() bool {
	return site.HasFieldError(i.QuestionFields)
}

// CountUnansweredQuestions returns the number of asked questions that the guest has not answered.
func (i invitationPage) CountUnansweredQuestions() int {
	unansweredCount := 0
	for _, question := range i.Questions {
		if i.Guest.Answers[question.ID.String()] == "" {
			unansweredCount++
		}
	}
	return unansweredCount
}

func (i invitationPage) listQuestionFields(c fiber.Ctx, apiError api.Error) []site.QuestionField {
	return site.QuestionForm{Field: questions.AnswersField, Questions: i.Questions, Saved: i.Guest.Answers}.ListFields(c, apiError)
}

func (p Pages) submitAnswers(c fiber.Ctx) error {
	token := c.Params("token")
	if err := p.Questions.UpdateOwnAnswers(c.Context(), token, site.ReadAnswers(c, questions.AnswersField)); err != nil {
		return p.showRefusedAnswer(c, err, nil)
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To("/i/" + token)
}

// showRefusedAnswer shows the invitation again with the submitted answers and partySize.
// It returns a refusal that is about no answer.
func (p Pages) showRefusedAnswer(c fiber.Ctx, refusal error, partySize *int) error {
	page, err := p.loadInvitationPage(c)
	if err != nil {
		return err
	}
	status, apiError := httpserver.DescribeError(refusal)
	page.QuestionFields = page.listQuestionFields(c, apiError)
	if !page.HasAnswerError() {
		return refusal
	}
	page.Guest.PartySize = optional.GetOr(partySize, page.Guest.PartySize)
	return p.renderInvitation(c.Status(status), page)
}

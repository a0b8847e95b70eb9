package eventpages

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/platform/contact"
	"ariya/internal/web/site"
)

type attendanceRequestPage struct {
	publicEventPage
	Name           string
	Form           site.VerificationForm
	QuestionFields []site.QuestionField
}

func (p Pages) showAttendanceRequest(c fiber.Ctx) error {
	page, err := p.loadPublicEventPage(c)
	if err != nil {
		return err
	}
	return p.renderAttendanceRequest(c, attendanceRequestPage{publicEventPage: page})
}

func (p Pages) submitAttendanceRequest(c fiber.Ctx) error {
	page, err := p.loadPublicEventPage(c)
	if err != nil {
		return err
	}
	if page.FindAttendanceRestriction() != nil {
		return p.renderAttendanceRequest(c.Status(fiber.StatusConflict), attendanceRequestPage{publicEventPage: page})
	}
	name := c.FormValue("name")
	var guest guests.Guest
	form, err := site.SubmitVerificationForm(c, p.Auth, func(destination contact.Contact, code string) (err error) {
		guest, err = p.Discover.RequestAttendanceByCode(c.Context(), page.PublicEvent, name, destination, code, site.ReadAnswers(c, questions.AnswersField))
		return err
	})
	if err != nil {
		return err
	}
	if form.IsDone {
		return c.Redirect().To("/i/" + guest.InviteToken)
	}
	return p.renderAttendanceRequest(c, attendanceRequestPage{publicEventPage: page, Name: name, Form: form})
}

func (p Pages) renderAttendanceRequest(c fiber.Ctx, page attendanceRequestPage) error {
	page.QuestionFields = site.QuestionForm{Field: questions.AnswersField, Questions: page.Questions}.ListFields(c, api.Error{})
	return p.Site.RenderPage(c, area, "attendance-request", site.View{Title: page.Event.Title, Theme: site.NewTheme(page.Event), Data: page})
}

package ticketpages

import (
	"fmt"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/sales/tickets"
	"ariya/internal/web/site"
)

// attendeeForm holds the fields of one ticket in the "attendeeFields" partial.
type attendeeForm struct {
	NameField site.InputField
	// ContactField is nil in an order of one ticket, whose pass goes to the buyer.
	ContactField   *site.InputField
	QuestionFields []site.QuestionField
}

func (page orderSummaryPage) listAttendeeForms(c fiber.Ctx, apiError api.Error) []attendeeForm {
	buildField := func(name, label, hint string) site.InputField {
		return page.FillField(c, site.InputField{Name: name, Label: label, Hint: hint, Type: "text", Autocomplete: "off", IsOptional: true})
	}
	forms := make([]attendeeForm, page.Quantity)
	for index := range forms {
		questionForm := site.QuestionForm{Field: tickets.BuildAnswersField(index), Questions: page.Questions}
		form := attendeeForm{QuestionFields: questionForm.ListFields(c, apiError)}
		if page.Quantity == 1 {
			form.NameField = buildField(buildNameField(index), "Another name on the pass", "")
		} else {
			form.NameField = buildField(buildNameField(index), fmt.Sprintf("Ticket %d", index+1), "")
			form.ContactField = new(buildField(tickets.BuildContactField(index), "Their phone number or email", "They get only this pass."))
		}
		forms[index] = form
	}
	return forms
}

func buildNameField(index int) string {
	return fmt.Sprintf("attendeeNames.%d", index)
}

// readAttendeeValues returns the submitted value of the field that buildField names for each of quantity tickets.
func readAttendeeValues(c fiber.Ctx, quantity int, buildField func(index int) string) []string {
	values := make([]string, quantity)
	for index := range values {
		values[index] = c.FormValue(buildField(index))
	}
	return values
}

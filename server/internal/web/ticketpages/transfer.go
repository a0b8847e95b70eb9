package ticketpages

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/web/site"
)

// transferPage is the data of templates/transfer.html.
type transferPage struct {
	site.CheckoutForm
	EventTitle string
	TierName   string
	HolderName string
	PassPath   string
	Fields     []site.InputField
}

// transferredPage is the data of templates/transferred.html.
type transferredPage struct {
	api.TicketRecipient
	// InvitationPath is empty unless the previous holder is still a guest.
	InvitationPath string
	HasPass        bool
}

var transferFields = []site.InputField{
	{Name: "name", Label: "Their name", Type: "text", Autocomplete: "off"},
	{Name: "contact", Label: "Their phone number or email", Type: "text", Autocomplete: "off", Hint: "We send the new pass here, so check it carefully."},
}

func (p Pages) showTransfer(c fiber.Ctx) error {
	return p.renderTransfer(c, api.Error{})
}

func (p Pages) submitTransfer(c fiber.Ctx) error {
	idempotencyKey, err := uuid.Parse(c.FormValue("idempotencyKey"))
	if err != nil {
		return p.renderTransfer(c.Status(fiber.StatusBadRequest), api.Error{Message: "This page was out of date. Please check it and try again."})
	}
	recipient := api.TicketRecipient{Name: c.FormValue("name"), Contact: c.FormValue("contact")}
	eventID, err := p.Tickets.TransferOwnTicket(c.Context(), c.Params("token"), idempotencyKey, recipient)
	if apperror.HasKind(err, apperror.KindInvalid) || apperror.HasKind(err, apperror.KindRateLimited) {
		status, apiError := httpserver.DescribeError(err)
		return p.renderTransfer(c.Status(status), apiError)
	}
	if err != nil {
		return err
	}
	return p.renderTransferred(c, eventID, recipient)
}

func (p Pages) renderTransfer(c fiber.Ctx, apiError api.Error) error {
	ticket, event, err := p.Tickets.GetTransferableTicket(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	form := site.NewCheckoutForm(c, apiError)
	return p.Site.RenderPage(c, area, "transfer", site.View{Title: "Transfer ticket", Theme: site.NewTheme(event), Data: transferPage{
		CheckoutForm: form, EventTitle: event.Title, TierName: ticket.TierName, HolderName: ticket.HolderName, PassPath: "/i/" + ticket.InviteToken,
		Fields: database.MapRows(transferFields, func(field site.InputField) site.InputField { return form.FillField(c, field) }),
	}})
}

func (p Pages) renderTransferred(c fiber.Ctx, eventID uuid.UUID, recipient api.TicketRecipient) error {
	db, page := p.DB.WithContext(c.Context()), transferredPage{TicketRecipient: recipient}
	event, err := p.Events.GetEvent(db, eventID)
	if err != nil {
		return err
	}
	switch guest, err := guests.GetGuestByToken(db, c.Params("token")); {
	case err == nil:
		page.InvitationPath, page.HasPass = "/i/"+guest.InviteToken, guest.HasPass()
	case !apperror.HasKind(err, apperror.KindNotFound):
		return err
	}
	return p.Site.RenderPage(c, area, "transferred", site.View{Title: "Ticket transferred", Theme: site.NewTheme(event), Data: page})
}

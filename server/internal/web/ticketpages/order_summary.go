package ticketpages

import (
	"cmp"
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/text"
	"ariya/internal/sales/stock"
	"ariya/internal/sales/tickets"
	"ariya/internal/web/site"
)

// orderSummaryPage is the data of templates/order-summary.html.
type orderSummaryPage struct {
	ticketsPage
	site.CheckoutForm
	Tier tierCard
	// IsTierOffered is false when Tier has only its id. A repeated submission still leads to its order, which may have used up the tier's code.
	IsTierOffered bool
	Quantity      int
	DiscountKobo  int64
	TotalKobo     int64
	NameField     site.InputField
	ContactFields []site.InputField
	Attendees     []attendeeForm
	// Verification replaces ContactFields when NeedsCode.
	Verification site.VerificationForm
}

// NeedsCode reports whether the tickets are free, and a verified contact is all that the buyer lacks.
func (page orderSummaryPage) NeedsCode() bool {
	return page.TotalKobo == 0 && !page.HasInvitation && !page.NeedsApproval && page.Tier.MaxOrderQuantity > 0
}

var nameField = site.InputField{Name: "buyerName", Label: "Your name", Type: "text", Autocomplete: "name"}

var contactFields = []site.InputField{
	{Name: "buyerPhone", Label: "Phone number", Type: "tel", Autocomplete: "tel"},
	{Name: "payerEmail", Label: "Email address", Type: "email", Autocomplete: "email", Hint: "We send your passes by email, and by SMS where we can."},
}

func (p Pages) showOrderSummary(c fiber.Ctx) error {
	page, err := p.loadOrderSummary(c)
	if err != nil {
		return err
	}
	return p.renderOrderSummary(c, page, api.Error{})
}

func (p Pages) submitTicketOrder(c fiber.Ctx) error {
	page, err := p.loadOrderSummary(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderOrderSummary(c, page, apiError) })

	attendeeNames := readAttendeeValues(c, page.Quantity, buildNameField)
	input := api.TicketOrderInput{
		TierID: page.Tier.ID, Quantity: page.Quantity, InviteToken: new(c.Params("token")), AttendeeNames: &attendeeNames,
		BuyerName: c.FormValue("buyerName"), BuyerPhone: new(c.FormValue("buyerPhone")), PayerEmail: new(c.FormValue("payerEmail")),
		PreviousPaymentID: site.FindPreviousPaymentID(c), ExpectedAmountKobo: site.ReadExpectedAmount(c, page.Quantity),
		DiscountCode: text.ToOptional(readOrderDiscount(c)),
	}
	input.AttendeeContacts = new(readAttendeeValues(c, page.Quantity, tickets.BuildContactField))
	input.CompanyName = site.ReadCompanyName(c)
	if len(page.Questions) > 0 {
		input.AttendeeAnswers = new(readAttendeeAnswers(c, page.Quantity))
	}
	// The code of a repeated submission still leads to its order, even if that took the last ticket.
	if page.NeedsCode() || c.FormValue("code") != "" {
		return p.submitOrderByCode(c, page, input)
	}
	return p.Site.SubmitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		return p.Tickets.CreateOrder(c.Context(), idempotencyKey, input)
	})
}

func (p Pages) submitOrderByCode(c fiber.Ctx, page orderSummaryPage, input api.TicketOrderInput) error {
	idempotencyKey, err := site.ReadIdempotencyKey(c)
	if err != nil {
		return err
	}
	var checkout api.Checkout
	page.Verification, err = site.SubmitVerificationForm(c, p.Auth, func(destination contact.Contact, code string) (err error) {
		checkout, err = p.Tickets.CreateOrderByCode(c.Context(), idempotencyKey, input, destination, code)
		return err
	})
	switch {
	case err != nil:
		return err
	case page.Verification.IsDone:
		return c.Redirect().Status(fiber.StatusSeeOther).To(checkout.CheckoutURL)
	case page.NeedsCode():
		return p.renderOrderSummary(c, page, api.Error{})
	default: // The tier has sold out or has a price now, so the page has no code field to show the refusal at.
		return p.renderOrderSummary(c, page, api.Error{Message: page.Verification.Error})
	}
}

func (p Pages) loadOrderSummary(c fiber.Ctx) (orderSummaryPage, error) {
	eventID, err := p.getEventID(c)
	if err != nil {
		return orderSummaryPage{}, err
	}
	page, err := p.loadTicketsPage(c, eventID, readOrderDiscount(c))
	if err != nil {
		return orderSummaryPage{}, err
	}
	var tier tierCard
	tier.ID, _ = uuid.Parse(c.Params("tierId")) // A malformed id matches no tier.
	tierIndex := slices.IndexFunc(page.Tiers, func(card tierCard) bool { return card.ID == tier.ID })
	if tierIndex >= 0 {
		tier = page.Tiers[tierIndex]
	} else if page.Discount.Error == "" {
		return orderSummaryPage{}, apperror.NotFound("ticket")
	}
	quantity := fiber.Query(c, "quantity", 1)
	return orderSummaryPage{
		ticketsPage: page, Tier: tier, IsTierOffered: tierIndex >= 0, Quantity: quantity,
		DiscountKobo: (tier.PriceKobo - tier.PayableKobo) * int64(quantity), TotalKobo: tier.PayableKobo * int64(quantity),
	}, stock.CheckOrderQuantity(quantity)
}

func (p Pages) renderOrderSummary(c fiber.Ctx, page orderSummaryPage, apiError api.Error) error {
	if !page.IsTierOffered {
		return p.renderTickets(c, page.ticketsPage)
	}
	page.CheckoutForm = site.NewCheckoutForm(c, apiError)
	page.FormError = cmp.Or(page.FormError, page.Errors[discountField], page.Discount.Error)
	fillField := func(field site.InputField) site.InputField { return page.FillField(c, field) }
	page.NameField = fillField(nameField)
	page.NameField.Value = cmp.Or(page.NameField.Value, page.GuestName)
	page.ContactFields = database.MapRows(contactFields, fillField)
	page.Attendees = page.listAttendeeForms(c, apiError)
	return p.Site.RenderPage(c, area, "order-summary", site.View{Title: "Tickets for " + page.Event.Title, Theme: site.NewResponseTheme(page.Event), Data: page})
}

func readAttendeeAnswers(c fiber.Ctx, quantity int) []api.Answers {
	attendeeAnswers := make([]api.Answers, quantity)
	for index := range attendeeAnswers {
		attendeeAnswers[index] = site.ReadAnswers(c, tickets.BuildAnswersField(index))
	}
	return attendeeAnswers
}

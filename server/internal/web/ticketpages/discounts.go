package ticketpages

import (
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
	"ariya/internal/sales/tickets"
	"ariya/internal/web/site"
)

const discountField = "discountCode"

// discountForm is the data of the "discountForm" partial.
type discountForm struct {
	SalesPath string
	// Applied is nil without a working code.
	Applied *api.AppliedDiscount
	// Input is the refused text that the buyer typed.
	Input string
	Error string
}

// GetToken returns the token of the applied code, or "".
func (form discountForm) GetToken() string {
	if form.Applied == nil {
		return ""
	}
	return form.Applied.Token
}

// DescribeTerms returns a text like "20% off · Covers 2 tickets" for the applied code.
func (form discountForm) DescribeTerms() string {
	discount, coverage := "Unlocks tickets", ""
	if percentOff := form.Applied.PercentOff; percentOff != nil {
		discount = fmt.Sprintf("%d%% off", *percentOff)
	} else if amountOffKobo := form.Applied.AmountOffKobo; amountOffKobo != nil {
		discount = money.FormatNaira(*amountOffKobo) + " off each"
	}
	if useCount := form.Applied.RemainingUseCount; useCount != nil && *useCount == 1 {
		coverage = "Covers 1 ticket"
	} else if useCount != nil {
		coverage = fmt.Sprintf("Covers %d tickets", *useCount)
	}
	return text.JoinNonEmpty(" · ", discount, coverage)
}

// discountLinkPage is the data of templates/discount-link.html. It has nothing of the private event.
type discountLinkPage struct {
	// Code is empty when the code no longer works.
	Code        string
	Restriction *api.Restriction
}

// openDiscountLink leads to the tickets. For a private event it saves the code, which applies when the buyer opens their invitation.
func (p Pages) openDiscountLink(c fiber.Ctx) error {
	link, err := p.Discounts.GetLink(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	if !link.NeedsInvitation {
		return c.Redirect().Status(fiber.StatusSeeOther).To(tickets.BuildSalesPath(link.Event.ID, "") + "?" + discountField + "=" + link.Token)
	}
	if link.Text != nil {
		p.Site.SaveDiscount(c, link.Event.ID, link.Token)
	}
	page := discountLinkPage{Code: text.FromOptional(link.Text), Restriction: link.Event.FindRestriction(api.EventActionSellTickets)}
	return p.Site.RenderPage(c, area, "discount-link", site.View{Title: "Your ticket code", Data: page})
}

// readListDiscount returns the code for the list of tiers: that of the URL, which may be empty to remove it, or else the saved one.
func readListDiscount(c fiber.Ctx, eventID uuid.UUID) string {
	if c.Request().URI().QueryArgs().Has(discountField) {
		return c.Query(discountField)
	}
	return site.FindSavedDiscount(c, eventID)
}

// readOrderDiscount returns the code for an order's form. A submission has the code that its form showed, whatever its URL has.
func readOrderDiscount(c fiber.Ctx) string {
	if c.Method() == fiber.MethodPost {
		return string(c.Request().PostArgs().Peek(discountField))
	}
	return c.Query(discountField)
}

package ticketpages

import (
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/web/site"
)

// ticketOrderPage is the data of templates/ticket-order.html.
type ticketOrderPage struct {
	api.TicketOrder
	PassCards    []orderPass
	HasValidPass bool
	ReceiptPath  string
	// Restriction is nil while the passes admit their holders.
	Restriction *api.Restriction
}

type orderPass struct {
	api.TicketPass
	Number       int
	Card         site.PassCard
	ShareMessage string
	// RefundStatus is empty unless Ariya requested a refund.
	RefundStatus api.RefundStatus
}

func (p Pages) showTicketOrder(c fiber.Ctx) error {
	paymentID, _ := uuid.Parse(c.Params("id")) // A malformed id matches no order.
	order, err := p.Tickets.GetOrder(c.Context(), paymentID)
	if err != nil {
		return err
	}
	db := p.DB.WithContext(c.Context())
	event, err := p.Events.GetEvent(db, order.Event.ID)
	if err != nil {
		return err
	}

	page := ticketOrderPage{TicketOrder: order, ReceiptPath: "/p/" + paymentID.String(), Restriction: event.FindRestriction(api.EventActionScan)}
	for index, pass := range order.Passes {
		guest, err := database.TakeRow[guests.Guest](db.Where("id = ?", pass.GuestID), "pass")
		if err != nil {
			return err
		}
		if err := checkins.LoadCheckIns(db, &guest); err != nil {
			return err
		}
		page.HasValidPass = page.HasValidPass || (pass.PassCode != nil && page.Restriction == nil)
		page.PassCards = append(page.PassCards, orderPass{
			TicketPass: pass, Number: index + 1, Card: site.NewPassCard(event, guest), RefundStatus: optional.GetOr(pass.RefundStatus, ""),
			ShareMessage: fmt.Sprintf("Here’s your pass for %s: %s", event.Title, pass.InviteURL),
		})
	}
	return p.Site.RenderPage(c, area, "ticket-order", site.View{Title: "Your tickets for " + event.Title, Theme: site.NewTheme(event), Data: page})
}

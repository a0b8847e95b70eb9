package eventpages

import (
	"cmp"
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/seating"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
	"ariya/internal/web/site"
)

const unseatedHeading = "Unseated"

type guestListPage struct {
	seating.PrintedList
	Sections  []guestListSection
	PrintedAt time.Time
}

// guestListSection is one table, or the whole alphabetical list without a Heading.
type guestListSection struct {
	Heading string
	Summary string
	Guests  []guests.Guest
}

// ListFilters names the sub-event, the group and the table that the list is limited to.
func (g guestListPage) ListFilters() []string {
	var filters []string
	if g.SubEventID != nil {
		subEvent, _ := g.Event.FindSubEvent(*g.SubEventID)
		filters = append(filters, cmp.Or(subEvent.Title, "No session"))
	}
	if g.GroupName != nil {
		filters = append(filters, cmp.Or(*g.GroupName, "No group"))
	}
	if g.TableLabel != nil {
		filters = append(filters, cmp.Or(site.FormatTable(*g.TableLabel), unseatedHeading))
	}
	return filters
}

// DescribeTotals returns "120 guests, 215 people".
func (g guestListPage) DescribeTotals() string {
	return formatQuantity(len(g.Guests), "guest", "guests") + ", " + formatQuantity(countSeats(g.Guests), "person", "people")
}

func (p Pages) showGuestList(c fiber.Ctx) error {
	list, err := p.Seating.GetPrintedList(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	page := guestListPage{PrintedList: list, Sections: database.MapRows(list.Tables, newTableSection), PrintedAt: p.Clock.Now()}
	if list.Order == api.PrintedListOrderName && len(list.Guests) > 0 {
		page.Sections = []guestListSection{{Guests: list.Guests}}
	}
	return p.Site.RenderPage(c, area, "guest-list", site.View{Title: "Guest list for " + list.Event.Title, Theme: site.NewTheme(list.Event), Data: page})
}

func newTableSection(table seating.PrintedTable) guestListSection {
	section := guestListSection{Heading: unseatedHeading, Summary: formatQuantity(countSeats(table.Guests), "person", "people"), Guests: table.Guests}
	if table.Label != "" {
		section.Heading = site.FormatTable(table.Label)
		section.Summary = fmt.Sprintf("%s, %s", section.Summary, formatQuantity(table.Capacity, "seat", "seats"))
	}
	return section
}

func countSeats(listed []guests.Guest) int {
	seatCount := 0
	for _, guest := range listed {
		seatCount += guest.CountSeats()
	}
	return seatCount
}

func formatQuantity(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return text.FormatCount(count) + " " + plural
}

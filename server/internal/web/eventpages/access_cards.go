package eventpages

import (
	"slices"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/web/site"
)

// cardsPerSheet is the grid of styles/access-cards.css.
const cardsPerSheet = 8

// The most characters that fit a card at the regular type size.
const (
	regularEventLength = 140
	regularGuestLength = 44
)

// maxListedSubEventCount is the most sub-events that fit a card with a line each.
const maxListedSubEventCount = 4

type accessCard struct{ site.PassCard }

// DescribeEvent returns the lines under the title.
func (a accessCard) DescribeEvent() string {
	if len(a.SubEvents) > maxListedSubEventCount {
		return a.Summary
	}
	return a.TimeAndVenue
}

// HasLongEventText reports whether the title and the venue need smaller type.
func (a accessCard) HasLongEventText() bool {
	return utf8.RuneCountInString(a.Title+a.DescribeEvent()) > regularEventLength
}

// HasLongGuestText reports whether the name and the table need smaller type.
func (a accessCard) HasLongGuestText() bool {
	return utf8.RuneCountInString(a.Name+a.DescribeTable()) > regularGuestLength
}

type accessCardsPage struct {
	Sheets     [][]accessCard
	CardCount  int
	PartNumber int
	PartCount  int
}

// GetNextPartNumber returns 0 on the last part.
func (a accessCardsPage) GetNextPartNumber() int {
	if a.PartNumber == a.PartCount {
		return 0
	}
	return a.PartNumber + 1
}

func (p Pages) showAccessCards(c fiber.Ctx) error {
	partNumber := fiber.Query(c, "part", 1)
	part, err := p.AccessCards.GetCardPart(c.Context(), c.Params("token"), partNumber)
	if err != nil {
		return err
	}
	cards := database.MapRows(part.Guests, func(guest guests.Guest) accessCard { return accessCard{site.NewPassCard(part.Event, guest)} })
	page := accessCardsPage{
		Sheets: slices.Collect(slices.Chunk(cards, cardsPerSheet)), CardCount: len(cards), PartNumber: partNumber, PartCount: part.PartCount,
	}
	return p.Site.RenderPage(c, area, "access-cards", site.View{Title: "Access cards for " + part.Event.Title, Theme: site.NewTheme(part.Event), Data: page})
}

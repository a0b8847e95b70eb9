package emceepages

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/gifting/emcee"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/web/site"
)

// ageResolution makes the ages of all gifts change together, so that most polls are answered with 304.
const ageResolution = 30 * time.Second

// viewNames holds the values of the query parameter `view`. The first is the default.
var viewNames = []string{"unread", "read", "rounds"}

// emceePage is the data of templates/emcee.html.
type emceePage struct {
	emcee.Snapshot
	Path     string
	ViewName string
	// IsEarlierPage is true past the first page of the read gifts.
	IsEarlierPage bool
	theme         site.Theme
	now           time.Time
}

// giftCard is the data of the template "gift".
type giftCard struct {
	emcee.Gift
	Path string
	Age  string
}

func (p Pages) showPage(c fiber.Ctx) error {
	page, err := p.loadPage(c)
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "emcee", site.View{
		Title: "MC’s page for " + page.EventTitle, Theme: page.theme, PreviewDescription: "The gifts to read out.", Data: page,
	})
}

func (p Pages) sendContent(c fiber.Ctx) error {
	page, err := p.loadPage(c)
	if err != nil {
		return err
	}
	return area.RenderFragment(c, "emcee", "liveContent", page)
}

func (p Pages) loadPage(c fiber.Ctx) (emceePage, error) {
	event, err := p.Emcee.GetEventByToken(c.Context(), c.Params("token"))
	if err != nil {
		return emceePage{}, err
	}
	page := emceePage{
		Path:          buildPagePath(c),
		ViewName:      viewNames[0],
		IsEarlierPage: c.Query("cursor") != "",
		theme:         site.NewTheme(event),
		now:           p.Clock.Now().Truncate(ageResolution),
	}
	if slices.Contains(viewNames, c.Query("view")) {
		page.ViewName = c.Query("view")
	}
	page.Snapshot, err = p.Emcee.GetSnapshot(c.Context(), event, c.Query("cursor"))
	return page, err
}

func buildPagePath(c fiber.Ctx) string {
	return "/m/" + c.Params("token")
}

func (p emceePage) IsCalm() bool {
	return p.GiftStyle == api.GiftStyleCalm
}

func (p emceePage) FindActiveRound() *emcee.Round {
	if index := slices.IndexFunc(p.Rounds, func(round emcee.Round) bool { return round.IsActive }); index >= 0 {
		return &p.Rounds[index]
	}
	return nil
}

// FindNextRoundIndex returns the index of the first round that was never started, or -1.
func (p emceePage) FindNextRoundIndex() int {
	return slices.IndexFunc(p.Rounds, func(round emcee.Round) bool { return round.StartedAt == nil })
}

// ListLastBatch returns the gifts that Undo makes unread.
func (p emceePage) ListLastBatch() []emcee.Gift {
	if p.IsEarlierPage {
		return nil
	}
	return slices.DeleteFunc(slices.Clone(p.Read.Gifts), func(gift emcee.Gift) bool { return gift.BatchID != p.Read.Gifts[0].BatchID })
}

func (p emceePage) BuildCards(gifts []emcee.Gift) []giftCard {
	return database.MapRows(gifts, func(gift emcee.Gift) giftCard {
		return giftCard{Gift: gift, Path: p.Path, Age: formatAge(gift.ReceivedAt, p.now)}
	})
}

// JoinIDs returns the value of the form field giftIds.
func (emceePage) JoinIDs(gifts []emcee.Gift) string {
	return strings.Join(database.MapRows(gifts, func(gift emcee.Gift) string { return gift.ID.String() }), ",")
}

func formatAge(receivedAt, now time.Time) string {
	switch age := now.Sub(receivedAt); {
	case age < time.Minute:
		return "Just now"
	case age < time.Hour:
		return fmt.Sprintf("%d min ago", int(age.Minutes()))
	case age < 24*time.Hour:
		return fmt.Sprintf("%d hr ago", int(age.Hours()))
	default:
		return clock.FormatDate(receivedAt)
	}
}

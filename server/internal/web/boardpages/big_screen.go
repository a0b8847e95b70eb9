package boardpages

import (
	"net/url"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/board"
	"ariya/internal/web/site"
)

// bigScreenFeedSize is the number of gifts under the latest one.
const bigScreenFeedSize = 3

// bigScreenPage has a fixed number of rows. static/big-screen.js refills them, so the document never grows.
type bigScreenPage struct {
	api.BoardSnapshot
	LatestGift      api.BoardGift
	FeedRows        [bigScreenFeedSize]api.BoardGift
	LeaderboardRows [board.LeaderboardSize]api.LeaderboardEntry
	GiftURL         *url.URL
	StreamPath      string
}

// HasBreakdown reports whether the fund shows its direct gifts and pledges.
func (p bigScreenPage) HasBreakdown() bool {
	return p.Fund != nil && p.Fund.ReceivedKobo != nil
}

// SumReceivedAndPledged returns where the fund's bar ends. It requires HasBreakdown.
func (p bigScreenPage) SumReceivedAndPledged() int64 {
	return *p.Fund.ReceivedKobo + *p.Fund.PledgedKobo
}

func (p Pages) showBigScreen(c fiber.Ctx) error {
	event, err := p.getBigScreenEvent(c)
	if err != nil {
		return err
	}
	snapshot, err := p.Board.GetSnapshot(c.Context(), event.ID)
	if err != nil {
		return err
	}
	page := bigScreenPage{
		BoardSnapshot: snapshot,
		StreamPath:    "/events/" + event.ID.String() + "/board?token=" + c.Params("token"),
	}
	if page.GiftURL, err = url.Parse(snapshot.Settings.GiftURL); err != nil {
		return err
	}
	if len(snapshot.Gifts) > 0 {
		page.LatestGift = snapshot.Gifts[0]
		copy(page.FeedRows[:], snapshot.Gifts[1:])
	}
	if snapshot.Leaderboard != nil {
		copy(page.LeaderboardRows[:], *snapshot.Leaderboard)
	}
	return p.Site.RenderPage(c, area, "big-screen", site.View{Title: event.Title, Theme: site.NewTheme(event), Data: page})
}

// sendBigScreenQRCode lets an open page replace its code without a reload, which would leave full screen.
func (p Pages) sendBigScreenQRCode(c fiber.Ctx) error {
	event, err := p.getBigScreenEvent(c)
	if err != nil {
		return err
	}
	settings, err := p.Board.GetSettings(c.Context(), event.ID)
	if err != nil {
		return err
	}
	code, err := site.RenderQRCode(settings.GiftURL, "QR code")
	if err != nil {
		return err
	}
	return c.Type("html").SendString(string(code))
}

func (p Pages) getBigScreenEvent(c fiber.Ctx) (events.Event, error) {
	_, event, err := p.Sprays.GetConfigByToken(p.DB.WithContext(c.Context()), c.Params("token"))
	return event, err
}

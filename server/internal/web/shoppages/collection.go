package shoppages

import (
	"fmt"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/attendance/passimage"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/shop"
	"ariya/internal/web/site"
)

// collectionCard is what anyone who collects an order may see of it. It has no token, money or contact.
type collectionCard struct {
	EventTitle  string
	BuyerName   string
	Number      int
	Status      api.ShopOrderStatus
	CollectedAt *time.Time
	Items       []collectionItem
	Points      []api.CollectionPoint
	Restriction *api.Restriction
	// Code and URL are empty unless the order can be collected now.
	Code string
	URL  string
}

type collectionItem struct {
	ProductName, VariantName string
	ImageURL                 *string
	Quantity                 int
}

func newCollectionCard(described api.BuyerOrder) collectionCard {
	order := described.Order
	card := collectionCard{
		EventTitle: described.EventTitle, BuyerName: order.BuyerName, Number: optional.GetOr(order.Number, 0), Status: order.Status,
		CollectedAt: order.CollectedAt, Points: described.CollectionPoints, Restriction: described.Restriction,
	}
	for _, line := range order.Lines {
		if line.Quantity > 0 {
			card.Items = append(card.Items, collectionItem{line.ProductName, line.VariantName, line.ImageURL, line.Quantity})
		}
	}
	if order.CollectedAt == nil && described.Restriction == nil {
		card.Code, card.URL = text.FromOptional(order.CollectionCode), text.FromOptional(order.CollectionURL)
	}
	return card
}

// BuildShareURL opens WhatsApp with the card's link.
func (card collectionCard) BuildShareURL() string {
	return contact.BuildWhatsAppURL("", fmt.Sprintf("Please collect order %d for me (%s). Show them this code: %s", card.Number, card.EventTitle, card.URL))
}

func (p Pages) loadCollectionCard(c fiber.Ctx) (collectionCard, shop.BuyerOrder, error) {
	opened, err := p.Shop.GetOrderByCollectionKey(c.Context(), c.Params("key"))
	if err != nil {
		return collectionCard{}, shop.BuyerOrder{}, err
	}
	described, err := p.Shop.DescribeForBuyer(c.Context(), opened)
	return newCollectionCard(described), opened, err
}

func (p Pages) showCollection(c fiber.Ctx) error {
	card, opened, err := p.loadCollectionCard(c)
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "collection", site.View{
		Title: "An order to collect for " + card.EventTitle, Theme: site.NewTheme(opened.Event), Data: card,
		PreviewDescription: "The code to show, and where to go.",
	})
}

func (p Pages) sendCollectionImage(c fiber.Ctx) error {
	card, opened, err := p.loadCollectionCard(c)
	if err != nil {
		return err
	}
	if err := opened.Event.CheckAction(api.EventActionSettleOrders); err != nil {
		return err
	}
	if card.Code == "" {
		return apperror.Conflict("nothing_to_collect", "This order has nothing left to collect.")
	}
	places := database.MapRows(card.Points, func(point api.CollectionPoint) string { return text.JoinNonEmpty("\n", point.Address, point.Times) })
	items := database.MapRows(card.Items, func(item collectionItem) string {
		return fmt.Sprintf("%d × %s", item.Quantity, text.JoinNonEmpty(", ", item.ProductName, item.VariantName))
	})
	picture, err := passimage.EncodePNG(c.Context(), passimage.Pass{
		Title: card.EventTitle, Subtitle: strings.Join(places, "\n"), Code: card.Code, Hint: "Show this to collect. It is not a gate pass.",
		Name: fmt.Sprintf("Order %d", card.Number), Details: text.JoinNonEmpty("\n", card.BuyerName, strings.Join(items, "\n")),
		ThemeColor: opened.Event.ThemeColor, Pattern: opened.Event.CoverPattern,
	})
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	return c.Type("png").Send(picture)
}

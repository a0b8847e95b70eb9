package shoppages

import (
	"path"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/httpserver"
	"ariya/internal/sales/shop"
	"ariya/internal/web/site"
)

// storefront is what the products and the basket both show of a shop.
type storefront struct {
	api.ShopCatalog
	ShopPath string
}

// GetName returns what the pages call the shop.
func (s storefront) GetName() string {
	if shop.SellsAsoEbi(s.Event.Type) {
		return "Aso-ebi shop"
	}
	return "Shop"
}

// GetEventPath returns the invitation or the public page that the shop belongs to.
func (s storefront) GetEventPath() string {
	return path.Dir(s.ShopPath)
}

// AcceptsBuyer reports whether the event takes orders from this buyer.
func (s storefront) AcceptsBuyer() bool {
	return s.Restriction == nil && !s.NeedsApproval
}

func (p Pages) loadStorefront(c fiber.Ctx) (storefront, error) {
	inviteToken := c.Params("token")
	eventID, _ := uuid.Parse(c.Params("id")) // A malformed id matches no event.
	if inviteToken != "" {
		guest, err := guests.GetGuestByToken(p.DB.WithContext(c.Context()), inviteToken)
		if err != nil {
			return storefront{}, err
		}
		eventID = guest.EventID
	}
	catalog, err := p.Shop.GetCatalog(c.Context(), eventID, inviteToken)
	if inviteToken == "" && apperror.HasKind(err, apperror.KindNotFound) {
		httpserver.SetErrorRenderer(c, p.renderInvitationNeeded)
	}
	return storefront{ShopCatalog: catalog, ShopPath: shop.BuildShopPath(eventID, inviteToken)}, err
}

// renderInvitationNeeded is the same for a private event and for one that does not exist.
func (p Pages) renderInvitationNeeded(c fiber.Ctx, _ api.Error) error {
	return p.Site.RenderPage(c, area, "invitation-needed", site.View{Title: "Open your invitation"})
}

func (p Pages) showShop(c fiber.Ctx) error {
	store, err := p.loadStorefront(c)
	if err != nil {
		return err
	}
	if lines := parseSelection(c.Query(basketParameter)); len(lines) > 0 {
		return p.renderBasket(c, store, lines, api.Error{})
	}
	return p.renderProducts(c, store, parseSelection(c.Query(selectionField, site.ReadField(c, selectionField))), api.Error{})
}

func (p Pages) renderStorePage(c fiber.Ctx, store storefront, name string, data any) error {
	description := "Choose, pay and collect. No app needed."
	if deadline := store.Settings.OrderDeadline; deadline != nil {
		description = "Order by " + clock.FormatShortDate(*deadline) + ". No app needed."
	}
	return p.Site.RenderPage(c, area, name, site.View{
		Title: store.GetName() + " for " + store.Event.Title, Theme: site.NewResponseTheme(store.Event), PreviewDescription: description, Data: data,
	})
}

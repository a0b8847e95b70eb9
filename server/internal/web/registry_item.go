package web

import (
	"slices"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/sales/stock"
)

// purchaseCookieName holds this browser's last checkout of an item, so that a giver who
// abandons it is not refused because of their own reservation.
const purchaseCookieName = "purchase"

var refundEmailField = inputField{
	Name: "payerEmail", Label: "Email address", Type: "email", Autocomplete: "email", IsOptional: true,
	Hint: "We use it only to tell you about a refund.",
}

// itemPage is the data of templates/pages/item.html.
type itemPage struct {
	giftForm
	Item            api.RegistryItem
	Quantity        int
	QuantityOptions []quantityOption
	EmailField      inputField
}

func (p *Pages) showItem(c fiber.Ctx) error {
	registry, item, err := p.loadItem(c)
	if err != nil {
		return err
	}
	return p.renderItem(c, registry, item, api.Error{})
}

func (p *Pages) submitPurchase(c fiber.Ctx) error {
	registry, item, err := p.loadItem(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, refusal api.Error) error { return p.renderItem(c, registry, item, refusal) })

	giver := readGiverForm(c)
	input := api.RegistryPurchaseInput{
		PublicSlug: registry.PublicSlug, ItemID: item.ID, Quantity: readQuantity(c), PayerEmail: new(c.FormValue(refundEmailField.Name)),
		DisplayName: &giver.DisplayName, Anonymous: &giver.IsAnonymous, Message: &giver.Message,
	}
	if previousPaymentID, err := uuid.Parse(c.Cookies(purchaseCookieName)); err == nil {
		input.PreviousPaymentID = &previousPaymentID
	}
	return submitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		checkout, err := p.Registry.CreatePurchase(c.Context(), idempotencyKey, input)
		if err == nil {
			p.rememberGiver(c, giver)
			p.rememberPurchase(c, checkout.PaymentID)
		}
		return checkout, err
	})
}

func (p *Pages) rememberPurchase(c fiber.Ctx, paymentID uuid.UUID) {
	c.Cookie(&fiber.Cookie{
		Name: purchaseCookieName, Value: paymentID.String(), Path: c.Path(), MaxAge: int(stock.ReservationDuration.Seconds()),
		HTTPOnly: true, Secure: strings.HasPrefix(p.Config.PublicURL, "https:"), SameSite: fiber.CookieSameSiteLaxMode,
	})
}

func (p *Pages) loadItem(c fiber.Ctx) (registryPage, api.RegistryItem, error) {
	registry, err := p.loadRegistryPage(c)
	if err != nil {
		return registryPage{}, api.RegistryItem{}, err
	}
	itemIndex := slices.IndexFunc(registry.Items, func(item api.RegistryItem) bool { return item.ID.String() == c.Params("itemId") })
	if itemIndex < 0 {
		return registryPage{}, api.RegistryItem{}, apperror.NotFound("item")
	}
	return registry, registry.Items[itemIndex], nil
}

func (p *Pages) renderItem(c fiber.Ctx, registry registryPage, item api.RegistryItem, refusal api.Error) error {
	form := newGiftForm(c, registry, refusal)
	return p.renderPage(c, "item", registry.buildView(itemPage{
		giftForm: form, Item: item, EmailField: form.fillField(c, refundEmailField),
		Quantity: readQuantity(c), QuantityOptions: listQuantityOptions(item.MaxOrderQuantity, item.PriceKobo),
	}))
}

// readQuantity returns 0 for a malformed quantity, which the purchase then refuses.
func readQuantity(c fiber.Ctx) int {
	quantity, _ := strconv.Atoi(c.FormValue("quantity", "1"))
	return quantity
}

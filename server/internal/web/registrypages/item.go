package registrypages

import (
	"cmp"
	"slices"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/web/site"
)

var refundEmailField = site.InputField{
	Name: "payerEmail", Label: "Email address", Type: "email", Autocomplete: "email", IsOptional: true,
	Hint: "We use it only to tell you about a refund.",
}

// itemPage is the data of templates/item.html.
type itemPage struct {
	site.GiftForm
	Registry        registryPage
	Item            api.RegistryItem
	Quantity        int
	QuantityOptions []site.QuantityOption
	EmailField      site.InputField
}

func (p Pages) showItem(c fiber.Ctx) error {
	registry, item, err := p.loadItem(c)
	if err != nil {
		return err
	}
	return p.renderItem(c, registry, item, api.Error{})
}

func (p Pages) submitPurchase(c fiber.Ctx) error {
	registry, item, err := p.loadItem(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderItem(c, registry, item, apiError) })

	input := api.RegistryPurchaseInput{
		PublicSlug: registry.PublicSlug, ItemID: item.ID, Quantity: readQuantity(c), PayerEmail: new(c.FormValue(refundEmailField.Name)),
		PreviousPaymentID: site.FindPreviousPaymentID(c), ExpectedAmountKobo: site.ReadExpectedAmount(c, readQuantity(c)),
		CompanyName: site.ReadCompanyName(c),
	}
	return p.Site.SubmitGift(c, func(idempotencyKey uuid.UUID, giver site.GiverForm) (api.Checkout, error) {
		input.DisplayName, input.Anonymous, input.Message = &giver.DisplayName, &giver.IsAnonymous, &giver.Message
		input.InviteToken = giver.InviteToken
		return p.Registry.CreatePurchase(c.Context(), idempotencyKey, input)
	})
}

func (p Pages) loadItem(c fiber.Ctx) (registryPage, api.RegistryItem, error) {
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

func (p Pages) renderItem(c fiber.Ctx, registry registryPage, item api.RegistryItem, apiError api.Error) error {
	form := site.NewGiftForm(c, apiError)
	return p.Site.RenderPage(c, area, "item", registry.buildView(itemPage{
		Registry: registry, GiftForm: form, Item: item, EmailField: form.FillField(c, refundEmailField),
		Quantity: readQuantity(c), QuantityOptions: site.ListQuantityOptions(item.MaxOrderQuantity, item.PriceKobo),
	}))
}

// readQuantity returns 0 for a malformed quantity, which the purchase then refuses.
func readQuantity(c fiber.Ctx) int {
	quantity, _ := strconv.Atoi(cmp.Or(site.ReadField(c, "quantity"), "1"))
	return quantity
}

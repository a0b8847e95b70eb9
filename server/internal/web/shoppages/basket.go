package shoppages

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
	"ariya/internal/sales/shop"
	"ariya/internal/web/site"
)

const (
	// basketParameter holds a selection in the shop's URL, and makes that page the basket.
	basketParameter = "basket"
	// selectionField holds the selection that the products open with, in their URL or in the draft.
	selectionField  = "selection"
	partAmountField = "partAmountKobo"
)

var buyerFields = []site.InputField{
	{Name: "buyerName", Label: "Your name", Type: "text", Autocomplete: "name"},
	{Name: "buyerPhone", Label: "Phone number", Type: "tel", Autocomplete: "tel"},
	{Name: "payerEmail", Label: "Email address", Type: "email", Autocomplete: "email", IsOptional: true, Hint: "We send your order by email, and by SMS where we can."},
}

// basketPage is the data of templates/basket.html.
type basketPage struct {
	storefront
	site.CheckoutForm
	Selection   selection
	Rows        []basketRow
	TotalKobo   int64
	BuyerFields []site.InputField
	// MinPartKobo is 0 when the basket must be paid in full.
	MinPartKobo int64
	PaysPart    bool
	PartAmount  site.InputField
}

// EncodePrices returns the unit price of each row, which readShownPrices reads back.
func (page basketPage) EncodePrices() string {
	return strings.Join(database.MapRows(page.Rows, func(row basketRow) string { return strconv.FormatInt(row.Variant.PriceKobo, 10) }), listSeparator)
}

// basketRow is a line with its product, which is the zero value once the host has removed the variant.
type basketRow struct {
	api.BasketLine
	Product api.Product
	Variant api.ProductVariant
	Error   string
}

func newBasketRow(products []api.Product, line api.BasketLine) basketRow {
	for _, product := range products {
		for _, variant := range product.Variants {
			if variant.ID == line.VariantID {
				return basketRow{BasketLine: line, Product: product, Variant: variant}
			}
		}
	}
	return basketRow{BasketLine: line, Error: "This is no longer on sale."}
}

// FormatName returns the name of the product and the variant.
func (row basketRow) FormatName() string {
	return formatItemName(row.Product, row.Variant)
}

// ComputeTotalKobo returns the line's price now.
func (row basketRow) ComputeTotalKobo() int64 {
	return row.Variant.PriceKobo * int64(row.Quantity)
}

// EncodeChange returns the value of the button that adds step to the quantity, within what can be ordered.
func (row basketRow) EncodeChange(step int) string {
	return encodeLine(api.BasketLine{VariantID: row.VariantID, Quantity: min(row.Quantity+step, row.Variant.MaxOrderQuantity)})
}

// EncodeVariantID returns the id as a selection holds it.
func (row basketRow) EncodeVariantID() string {
	return encodeVariantID(row.VariantID)
}

// describeShortage lets the basket show every line's problem at once, whereas a checkout is refused for the first.
func (row basketRow) describeShortage() string {
	switch maxQuantity := row.Variant.MaxOrderQuantity; {
	case row.Product.Status == api.ProductStatusClosed:
		return "Orders for this have closed."
	case maxQuantity == 0:
		return "Sold out"
	case row.Quantity > maxQuantity:
		return fmt.Sprintf("You can order at most %d.", maxQuantity)
	default:
		return ""
	}
}

func (row basketRow) describePriceChange(shownPrices map[uuid.UUID]int64) string {
	if shownKobo, wasShown := shownPrices[row.VariantID]; wasShown && shownKobo != row.Variant.PriceKobo {
		return "This was " + money.FormatNaira(shownKobo) + " each, and is now " + money.FormatNaira(row.Variant.PriceKobo) + "."
	}
	return ""
}

func (p Pages) renderBasket(c fiber.Ctx, store storefront, lines selection, apiError api.Error) error {
	page := basketPage{storefront: store, CheckoutForm: site.NewCheckoutForm(c, apiError), Selection: lines}
	shownPrices := readShownPrices(c, lines)
	for index, line := range lines {
		row := newBasketRow(store.Products, line)
		row.Error = cmp.Or(row.Error, page.Errors[shop.BuildLineField(index)], row.describeShortage(), row.describePriceChange(shownPrices))
		page.Rows, page.TotalKobo = append(page.Rows, row), page.TotalKobo+row.ComputeTotalKobo()
	}
	page.BuyerFields = database.MapRows(buyerFields, func(field site.InputField) site.InputField { return page.FillField(c, field) })
	page.BuyerFields[0].Value = cmp.Or(page.BuyerFields[0].Value, text.FromOptional(store.GuestName))
	page.FormError = cmp.Or(page.FormError, page.Errors["lines"])

	if minKobo := shop.ComputeMinFirstPayment(page.TotalKobo, store.Settings.MinPaymentPercent); store.Settings.AllowsPartPayment && minKobo < page.TotalKobo {
		page.MinPartKobo, page.PaysPart, page.PartAmount = minKobo, paysPart(c), page.FillField(c, site.InputField{Name: partAmountField})
	} else {
		page.FormError = cmp.Or(page.FormError, page.Errors[partAmountField])
	}
	return p.renderStorePage(c, store, "basket", page)
}

// submitBasket applies the press of a stepper, or else starts the checkout.
func (p Pages) submitBasket(c fiber.Ctx) error {
	store, err := p.loadStorefront(c)
	if err != nil {
		return err
	}
	lines := parseSelection(c.Query(basketParameter))
	if change, isValid := parseLine(c.FormValue("change")); isValid {
		lines = lines.withLine(change)
		c.Request().PostArgs().Set(selectionField, lines.Encode())
		p.Site.SaveDraft(c, site.FindPreviousPaymentID(c))
		return redirectToBasket(c, store, lines)
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderBasket(c, store, lines, apiError) })

	return p.Site.SubmitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		partAmountKobo, err := readPartAmount(c)
		if err != nil {
			return api.Checkout{}, err
		}
		return p.Shop.CreateOrder(c.Context(), idempotencyKey, api.ShopOrderInput{
			EventID: store.Event.ID, Lines: api.Basket(lines), InviteToken: new(c.Params("token")), CompanyName: site.ReadCompanyName(c),
			BuyerName: c.FormValue("buyerName"), BuyerPhone: new(c.FormValue("buyerPhone")), PayerEmail: new(c.FormValue("payerEmail")),
			PartAmountKobo: partAmountKobo, PreviousPaymentID: site.FindPreviousPaymentID(c), ExpectedAmountKobo: readShownTotal(c, lines),
		})
	})
}

func redirectToBasket(c fiber.Ctx, store storefront, lines selection) error {
	return c.Redirect().Status(fiber.StatusSeeOther).To(store.ShopPath + "?" + basketParameter + "=" + lines.Encode())
}

// readShownPrices returns, by variant id, the unit prices that the submitted form showed.
func readShownPrices(c fiber.Ctx, lines selection) map[uuid.UUID]int64 {
	shownPrices := map[uuid.UUID]int64{}
	for index, encodedPrice := range strings.SplitN(c.FormValue("prices"), listSeparator, len(lines)) {
		if priceKobo, err := strconv.ParseInt(encodedPrice, 10, 32); err == nil {
			shownPrices[lines[index].VariantID] = priceKobo
		}
	}
	return shownPrices
}

// readShownTotal returns nil for a form without prices.
func readShownTotal(c fiber.Ctx, lines selection) *int64 {
	shownPrices := readShownPrices(c, lines)
	if len(shownPrices) == 0 {
		return nil
	}
	var totalKobo int64
	for _, line := range lines {
		totalKobo += shownPrices[line.VariantID] * int64(line.Quantity)
	}
	return &totalKobo
}

func paysPart(c fiber.Ctx) bool {
	return site.ReadField(c, "payment") == "part"
}

// readPartAmount returns nil when the buyer pays in full.
func readPartAmount(c fiber.Ctx) (*int64, error) {
	if !paysPart(c) {
		return nil, nil
	}
	amountKobo, err := money.ParseNaira(partAmountField, c.FormValue(partAmountField))
	return &amountKobo, err
}

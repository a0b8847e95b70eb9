package shoppages

import (
	"fmt"
	"slices"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/text"
	"ariya/internal/sales/shop"
	"ariya/internal/web/site"
)

const (
	// lowStockCount is the number of unsold units from which a product shows it.
	lowStockCount = 5
	// maxStockNoteCount keeps a product with many sizes short.
	maxStockNoteCount = 2
)

// productsPage is the data of templates/products.html.
type productsPage struct {
	storefront
	site.CheckoutForm
	Cards []productCard
}

// CanOrder reports whether the buyer can add anything to the basket.
func (page productsPage) CanOrder() bool {
	return page.AcceptsBuyer() && slices.ContainsFunc(page.Products, func(product api.Product) bool { return product.Status == api.ProductStatusOnSale })
}

// HasClosed reports whether every product is closed.
func (page productsPage) HasClosed() bool {
	return !slices.ContainsFunc(page.Products, func(product api.Product) bool { return product.Status != api.ProductStatusClosed })
}

type productCard struct {
	api.Product
	Rows []variantRow
}

// ListStockNotes returns lines like "Only 4 left in Indigo".
func (card productCard) ListStockNotes() (notes []string) {
	for _, variant := range card.Variants {
		if unsoldCount := variant.Quantity - variant.Sold; variant.MaxOrderQuantity > 0 && unsoldCount <= lowStockCount {
			notes = append(notes, text.JoinNonEmpty(" in ", fmt.Sprintf("Only %d left", unsoldCount), variant.Name))
		}
	}
	return notes[:min(len(notes), maxStockNoteCount)]
}

type variantRow struct {
	api.ProductVariant
	// Label names the product and the variant.
	Label            string
	SelectedQuantity int
	// QuantityOptions is empty when the buyer cannot order the variant.
	QuantityOptions []site.QuantityOption
}

// IsSoldOut ignores reserved units, which can be the buyer's own.
func (row variantRow) IsSoldOut() bool {
	return row.Sold >= row.Quantity
}

func (p Pages) renderProducts(c fiber.Ctx, store storefront, lines selection, apiError api.Error) error {
	page := productsPage{storefront: store, CheckoutForm: site.NewCheckoutForm(c, api.Error{Message: apiError.Message})}
	for _, product := range store.Products {
		page.Cards = append(page.Cards, productCard{Product: product, Rows: database.MapRows(product.Variants, func(variant api.ProductVariant) variantRow {
			row := variantRow{
				ProductVariant: variant, Label: formatItemName(product, variant), SelectedQuantity: min(lines.getQuantity(variant.ID), variant.MaxOrderQuantity),
			}
			if store.AcceptsBuyer() {
				row.QuantityOptions = site.ListQuantityOptions(variant.MaxOrderQuantity, variant.PriceKobo)
			}
			return row
		})})
	}
	return p.renderStorePage(c, store, "products", page)
}

func formatItemName(product api.Product, variant api.ProductVariant) string {
	return text.JoinNonEmpty(", ", product.Name, variant.Name)
}

// submitSelection leads from the products to the basket. It is a POST because a field for each variant would not fit a URL.
func (p Pages) submitSelection(c fiber.Ctx) error {
	store, err := p.loadStorefront(c)
	if err != nil {
		return err
	}
	var lines selection
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderProducts(c, store, lines, apiError) })
	if lines, err = readSelection(c); err != nil {
		return err
	}
	return redirectToBasket(c, store, lines)
}

// readSelection reads the menus of the products, each named by its variant's id. It keeps a variant that the host has just removed,
// so that the basket can say so.
func readSelection(c fiber.Ctx) (lines selection, err error) {
	for name, value := range c.Request().PostArgs().All() {
		if line, isValid := parseLine(string(name) + "_" + string(value)); isValid && line.Quantity > 0 {
			lines = append(lines, line)
		}
	}
	if len(lines) == 0 {
		return nil, apperror.Invalid("Your basket is empty. Choose how many you’d like first.")
	}
	return lines, shop.CheckLineCount(len(lines))
}

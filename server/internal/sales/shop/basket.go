package shop

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/stock"
)

const (
	maxLineCount = 20
	// maxBuyerQuantity and maxStaffQuantity limit one line.
	maxBuyerQuantity = 20
	maxStaffQuantity = 1000
)

// basketLine is a requested quantity of an existing variant.
type basketLine struct {
	product  Product
	variant  Variant
	quantity int
}

type basket []basketLine

// CheckLineCount refuses a basket that is empty or has too many lines.
func CheckLineCount(lineCount int) error {
	if lineCount == 0 || lineCount > maxLineCount {
		return apperror.InvalidField("lines", fmt.Sprintf("Choose from 1 to %d different items.", maxLineCount))
	}
	return nil
}

// parseBasket validates all of input, because the web form does not pass through the OpenAPI schema.
func parseBasket(db *gorm.DB, eventID uuid.UUID, input api.Basket, maxQuantity int) (basket, error) {
	if err := CheckLineCount(len(input)); err != nil {
		return nil, err
	}
	products, err := ListAllProducts(db, eventID)
	if err != nil {
		return nil, err
	}
	var lines basket
	for index, requested := range input {
		product, variant, isFound := products.findVariant(requested.VariantID)
		switch {
		case !isFound:
			return nil, attachToField(apperror.NotFound("item"), BuildLineField(index), "")
		case lines.findIndex(variant.ID) >= 0:
			return nil, apperror.InvalidField(BuildLineField(index), "This item is in the basket twice.")
		case requested.Quantity < 1 || requested.Quantity > maxQuantity:
			return nil, apperror.InvalidField(BuildLineField(index), "Choose a quantity from 1 to "+text.FormatCount(maxQuantity)+".")
		}
		lines = append(lines, basketLine{product: product, variant: variant, quantity: requested.Quantity})
	}
	return lines, nil
}

// BuildLineField returns the request field to which a refusal of the line at index is attached.
func BuildLineField(index int) string {
	return fmt.Sprintf("lines.%d.quantity", index)
}

func (b basket) findIndex(variantID uuid.UUID) int {
	return slices.IndexFunc(b, func(line basketLine) bool { return line.variant.ID == variantID })
}

func (l basketLine) toOrderLine() orders.Line {
	return orders.Line{StockID: l.variant.ID, Name: l.product.Name, VariantName: l.variant.Name, UnitPriceKobo: l.variant.PriceKobo, Quantity: l.quantity}
}

// checkNotArchived refuses a basket with something that the host has removed.
func (b basket) checkNotArchived() error {
	for index, line := range b {
		if line.product.ArchivedAt != nil || line.variant.IsArchived {
			return b.attachToLine(apperror.Conflict("sales_ended", "This is no longer on sale."), index)
		}
	}
	return nil
}

// lockBasketProducts keeps the variants of lines from being deleted, and blocks no other basket.
func lockBasketProducts(tx *gorm.DB, lines basket) error {
	productIDs := database.MapRows(lines, func(line basketLine) uuid.UUID { return line.product.ID })
	return tx.Exec("SELECT FROM products WHERE id = ANY(?::uuid[]) ORDER BY id FOR KEY SHARE", database.FormatUUIDArray(productIDs)).Error
}

// nameSoldOutLine adds the line that lacks stock to a "sold_out" refusal, and returns any other err unchanged.
func (b basket) nameSoldOutLine(err error) error {
	if variantID, isSoldOut := stock.FindSoldOutID(err); isSoldOut {
		return b.attachToLine(err, b.findIndex(variantID))
	}
	return err
}

func (b basket) attachToLine(err error, index int) error {
	return attachToField(err, BuildLineField(index), b[index].toOrderLine().FormatName())
}

// attachToField moves a refusal to field, and starts its overall message with subject, unless that is empty.
func attachToField(err error, field, subject string) error {
	original, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return err
	}
	attached := *original
	attached.Fields = map[string]string{field: original.Message}
	attached.Message = text.JoinNonEmpty(": ", subject, original.Message)
	return &attached
}

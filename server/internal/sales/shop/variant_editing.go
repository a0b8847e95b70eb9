package shop

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/stock"
)

const maxVariantCount = 30

// saveVariants applies each of allChanges to the variants that product had before the request. Repeating it changes nothing.
func saveVariants(tx *gorm.DB, product Product, allChanges []api.VariantChanges) error {
	for index, changes := range allChanges {
		field := fmt.Sprintf("variants.%d", index)
		variant, isFound := product.findChangedVariant(changes, allChanges)
		var err error
		switch isRemoved := optional.GetOr(changes.IsRemoved, false); {
		case isRemoved && isFound:
			err = removeVariant(tx, variant)
		case isRemoved: // An earlier request has deleted it.
		case isFound:
			err = updateVariant(tx, variant, changes, field)
		case changes.ID != nil:
			err = apperror.NotFound("variant")
		default:
			err = addVariant(tx, product, changes, field)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// findChangedVariant matches by id, or else by name among the variants that allChanges does not address by id.
func (p Product) findChangedVariant(changes api.VariantChanges, allChanges []api.VariantChanges) (variant Variant, isFound bool) {
	for _, variant := range p.Variants {
		hasVariantID := func(other api.VariantChanges) bool { return other.ID != nil && *other.ID == variant.ID }
		hasVariantName := changes.ID == nil && strings.EqualFold(variant.Name, text.CleanLine(text.FromOptional(changes.Name)))
		if hasVariantID(changes) || (hasVariantName && !slices.ContainsFunc(allChanges, hasVariantID)) {
			return variant, true
		}
	}
	return Variant{}, false
}

func addVariant(tx *gorm.DB, product Product, changes api.VariantChanges, field string) error {
	if changes.PriceKobo == nil {
		return apperror.InvalidField(field+".priceKobo", "The price is required.")
	}
	if changes.Quantity == nil {
		return apperror.InvalidField(field+".quantity", "The quantity is required.")
	}
	variant := Variant{
		ID: uuid.New(), EventID: product.EventID, ProductID: product.ID,
		Name: text.CleanLine(text.FromOptional(changes.Name)), PriceKobo: *changes.PriceKobo,
	}
	if err := stock.Create(tx, variant.ID, variant.EventID, api.TopicShop, *changes.Quantity); err != nil {
		return err
	}
	return tx.Create(&variant).Error
}

func updateVariant(tx *gorm.DB, variant Variant, changes api.VariantChanges, field string) error {
	if _, err := stock.SetQuantity(tx, variant.ID, optional.GetOr(changes.Quantity, variant.Quantity)); err != nil {
		return attachToField(err, field+".quantity", variant.Name)
	}
	variant.Name = text.CleanLine(optional.GetOr(changes.Name, variant.Name))
	variant.PriceKobo = optional.GetOr(changes.PriceKobo, variant.PriceKobo)
	// Adding the name of an archived variant restores it.
	variant.IsArchived = changes.ID != nil && optional.GetOr(changes.IsRemoved, variant.IsArchived)
	return tx.Select("name", "price_kobo", "is_archived").Updates(&variant).Error
}

func removeVariant(tx *gorm.DB, variant Variant) error {
	isDeleted, err := stock.DeleteUnlessOrdered(tx, []uuid.UUID{variant.ID}, func(tx *gorm.DB) error { return tx.Delete(&variant).Error })
	if err != nil {
		return err
	}
	if isDeleted {
		return nil
	}
	return tx.Model(&variant).Update("is_archived", true).Error
}

// checkVariants refuses a product whose variants a buyer could not tell apart.
func checkVariants(variants []Variant) error {
	isNameUsed := map[string]bool{}
	for _, variant := range variants {
		if variant.IsArchived {
			continue
		}
		name := strings.ToLower(variant.Name)
		if isNameUsed[name] {
			return apperror.InvalidField("variants", "Give each variant a different name.")
		}
		isNameUsed[name] = true
	}
	switch {
	case len(isNameUsed) == 0:
		return apperror.InvalidField("variants", "A product needs at least one variant.")
	case len(isNameUsed) > 1 && isNameUsed[""]:
		return apperror.InvalidField("variants", "Give each variant a name.")
	case len(variants) > maxVariantCount:
		return apperror.InvalidField("variants", fmt.Sprintf("A product can have at most %d variants.", maxVariantCount))
	default:
		return nil
	}
}

package vendors

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/money"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const maxVendorCount = 200

// CreateVendor adds a vendor to an event.
func (s *Service) CreateVendor(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.VendorInput) (Vendor, error) {
	request := idempotency.NewRequest("vendors:"+eventID.String(), key, input)
	return idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, vendorID uuid.UUID) (Vendor, error) {
		if err := database.LockKey(tx, "vendors:"+eventID.String()); err != nil {
			return Vendor{}, err
		}
		totals, err := GetTotals(tx, eventID)
		if err != nil {
			return Vendor{}, err
		}
		if totals.VendorCount >= maxVendorCount {
			return Vendor{}, apperror.Conflict("vendor_limit", fmt.Sprintf("An event can have at most %d vendors.", maxVendorCount))
		}
		vendor := Vendor{ID: vendorID, EventID: eventID, CreatedAt: s.Clock.Now()}
		err = applyInput(tx, &vendor, input)
		return vendor, err
	})
}

// UpdateVendor changes the fields that input sets.
func (s *Service) UpdateVendor(ctx context.Context, eventID, vendorID uuid.UUID, input api.VendorInput) (Vendor, error) {
	var vendor Vendor
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if vendor, err = getVendor(tx.Clauses(database.ForUpdate), eventID, vendorID); err != nil {
			return err
		}
		if err := applyInput(tx, &vendor, input); err != nil {
			return err
		}
		return tx.Select("*").Omit("id").Updates(&vendor).Error
	})
	return vendor, err
}

func applyInput(tx *gorm.DB, vendor *Vendor, input api.VendorInput) (err error) {
	vendor.Name = text.CleanLine(optional.GetOr(input.Name, vendor.Name))
	vendor.Category = text.CleanLine(optional.GetOr(input.Category, vendor.Category))
	vendor.Contact = text.CleanLine(optional.GetOr(input.Contact, vendor.Contact))
	vendor.Assignment = text.CleanLine(optional.GetOr(input.Assignment, vendor.Assignment))
	if vendor.Name == "" {
		return apperror.InvalidField("name", "Enter the vendor’s name.")
	}
	if vendor.Category == "" {
		return apperror.InvalidField("category", "Choose or type a category.")
	}
	if vendor.Category, err = matchCategory(tx, *vendor); err != nil {
		return err
	}
	vendor.SortKey = text.FoldForSearch(vendor.Category) + "\t" + text.FoldForSearch(vendor.Name)
	return applyAmounts(vendor, input)
}

// applyAmounts asks for a confirmation only when an amount changes, so an overpaid vendor stays editable.
// A zero fee is one that has not been agreed, so a deposit cannot exceed it.
func applyAmounts(vendor *Vendor, input api.VendorInput) error {
	feeKobo, paidKobo := optional.GetOr(input.FeeKobo, vendor.FeeKobo), optional.GetOr(input.PaidKobo, vendor.PaidKobo)
	hasChanged := feeKobo != vendor.FeeKobo || paidKobo != vendor.PaidKobo
	if hasChanged && feeKobo > 0 && paidKobo > feeKobo && !optional.GetOr(input.ConfirmOverpayment, false) {
		return apperror.Conflict("overpayment", fmt.Sprintf("%s is %s more than the agreed fee of %s.",
			money.FormatNaira(paidKobo), money.FormatNaira(paidKobo-feeKobo), money.FormatNaira(feeKobo)))
	}
	vendor.FeeKobo, vendor.PaidKobo = feeKobo, paidKobo
	return nil
}

// matchCategory returns another vendor's spelling of the category, so "decor" joins the group "Décor".
func matchCategory(tx *gorm.DB, vendor Vendor) (string, error) {
	var categories []string
	err := selectVendors(tx, vendor.EventID).Where("id <> ?", vendor.ID).Distinct().Pluck("category", &categories).Error
	for _, category := range categories {
		if text.FoldForSearch(category) == text.FoldForSearch(vendor.Category) {
			return category, err
		}
	}
	return vendor.Category, err
}

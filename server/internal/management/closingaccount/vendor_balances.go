package closingaccount

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/management/vendors"
	"ariya/internal/platform/database"
)

// VendorLine is the balance of one vendor, or of all.
type VendorLine struct {
	Name     string
	Category string
	FeeKobo  int64
	PaidKobo int64
	OwedKobo int64
}

// ComputeOverpayment returns what was paid beyond the agreed fees, so that fee − paid = owed − overpayment.
func (l VendorLine) ComputeOverpayment() int64 { return l.PaidKobo + l.OwedKobo - l.FeeKobo }

// VendorBalances lists what the vendors were paid, which was outside the wallet.
type VendorBalances struct {
	Lines []VendorLine
	Total VendorLine
}

func addVendors(tx *gorm.DB, access events.Access, account *Account) error {
	if !access.HasPermission(api.PermissionManageVendors) {
		return nil
	}
	listed, err := vendors.ListResponses(tx, access, nil)
	if err != nil || len(listed) == 0 {
		return err
	}
	totals, err := vendors.GetTotals(tx, access.Event.ID)
	account.Vendors = &VendorBalances{
		Lines: database.MapRows(listed, newVendorLine),
		Total: VendorLine{Name: "Total", FeeKobo: totals.FeeKobo, PaidKobo: totals.PaidKobo, OwedKobo: totals.OwedKobo},
	}
	return err
}

func newVendorLine(vendor api.Vendor) VendorLine {
	feeKobo, paidKobo := *vendor.FeeKobo, *vendor.PaidKobo
	return VendorLine{Name: vendor.Name, Category: vendor.Category, FeeKobo: feeKobo, PaidKobo: paidKobo, OwedKobo: max(feeKobo-paidKobo, 0)}
}

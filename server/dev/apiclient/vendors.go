package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// CreateVendor adds a caterer with a fee of ₦450,000, with overrides applied.
func (a Account) CreateVendor(event api.Event, overrides JSON) api.Vendor {
	a.reporter.Helper()
	input := JSON{"name": "Ṣọlá’s Small Chops", "category": "Catering", "feeKobo": 450_000_00}
	maps.Copy(input, overrides)
	return Decode[api.Vendor](a.Post(BuildEventPath(event, "/vendors"), input))
}

// MarkVendorArrived records the arrival of vendor.
func (a Account) MarkVendorArrived(vendor api.Vendor) api.Vendor {
	a.reporter.Helper()
	return Decode[api.Vendor](a.Put(BuildVendorPath(vendor, "/arrival"), nil))
}

// BuildVendorPath returns the path of vendor followed by suffix.
func BuildVendorPath(vendor api.Vendor, suffix string) string {
	return "/events/" + vendor.EventID.String() + "/vendors/" + vendor.ID.String() + suffix
}

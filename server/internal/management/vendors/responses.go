package vendors

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
)

// ListResponses returns every matching vendor of access.Event, as its caller may see them.
func ListResponses(db *gorm.DB, access events.Access, filter *api.VendorFilter) ([]api.Vendor, error) {
	page, err := ListVendors(db, access.Event.ID, filter, database.PageRequest{Limit: new(maxVendorCount)})
	return toResponses(page.Rows, access), err
}

func toResponses(vendors []Vendor, access events.Access) []api.Vendor {
	return database.MapRows(vendors, func(vendor Vendor) api.Vendor { return toResponse(vendor, access) })
}

// toResponse converts vendor, with its amounts only for a caller who may see them.
func toResponse(vendor Vendor, access events.Access) api.Vendor {
	response := api.Vendor{
		ID: vendor.ID, EventID: vendor.EventID, Name: vendor.Name, Category: vendor.Category,
		Contact: vendor.Contact, Assignment: vendor.Assignment, ArrivedAt: vendor.ArrivedAt,
	}
	if phone, err := contact.NormalizePhone("contact", vendor.Contact); err == nil {
		response.Phone = &phone
	}
	if access.HasPermission(api.PermissionManageVendors) {
		response.FeeKobo, response.PaidKobo = &vendor.FeeKobo, &vendor.PaidKobo
	}
	return response
}

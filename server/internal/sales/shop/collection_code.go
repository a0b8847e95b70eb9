package shop

import (
	"ariya/internal/attendance/guests"
	"ariya/internal/sales/orders"
)

// collectionCodePrefix is covered by the MAC, so a collection code and a pass code cannot be converted into each other.
const collectionCodePrefix = "order:"

// BuildCollectionCode returns the content of the order's QR code, or "" when it has nothing to collect.
// testdata/pass-codes.json tests it against the app.
func (o Order) BuildCollectionCode() string {
	if o.Status == orders.StatusPending || o.Status == orders.StatusCancelled {
		return ""
	}
	return o.signCollectionCode()
}

func (o Order) signCollectionCode() string {
	return guests.SignCode(o.EventSecret, collectionCodePrefix+o.ID.String())
}

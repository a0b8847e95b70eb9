// Package vendors tracks an event's vendors, their arrivals and what they have been paid.
// Vendor payments are the host's own bookkeeping and never touch the wallet.
package vendors

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// Vendor is a supplier of one event.
type Vendor struct {
	ID         uuid.UUID
	EventID    uuid.UUID
	Name       string
	Category   string
	Contact    string
	Assignment string
	// SortKey is the folded category followed by the folded name.
	SortKey   string
	FeeKobo   int64
	PaidKobo  int64
	ArrivedAt *time.Time
	CreatedAt time.Time
}

// Totals sums the vendors of an event.
type Totals struct {
	VendorCount  int
	ArrivedCount int
	FeeKobo      int64
	PaidKobo     int64
	// OwedKobo sums each vendor's unpaid fee, so an overpayment offsets no other vendor's.
	OwedKobo  int64
	OwedCount int
}

var vendorOrder = database.KeysetOrder[Vendor, string]{
	KeyColumn:   "sort_key",
	IDColumn:    "id",
	GetPosition: func(vendor Vendor) (string, uuid.UUID) { return vendor.SortKey, vendor.ID },
}

// Service reads and changes vendors.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Events *events.Service
}

// ListVendors returns a page of an event's vendors. A nil filter matches all.
func ListVendors(db *gorm.DB, eventID uuid.UUID, filter *api.VendorFilter, page database.PageRequest) (database.Page[Vendor], error) {
	query := selectVendors(db, eventID)
	if filter != nil {
		query = query.Where("(arrived_at IS NOT NULL) = ?", *filter == api.VendorFilterArrived)
	}
	return database.FindPage(query, vendorOrder, page)
}

// GetTotals counts an event's vendors and adds up their amounts.
func GetTotals(db *gorm.DB, eventID uuid.UUID) (Totals, error) {
	var totals Totals
	err := SelectTotals(db, eventID).Find(&totals).Error
	return totals, err
}

// SelectTotals selects the Totals of an event.
func SelectTotals(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return selectVendors(db, eventID).Select(`count(*) AS vendor_count, count(arrived_at) AS arrived_count,
		coalesce(sum(fee_kobo), 0) AS fee_kobo, coalesce(sum(paid_kobo), 0) AS paid_kobo,
		coalesce(sum(greatest(fee_kobo - paid_kobo, 0)), 0) AS owed_kobo, count(*) FILTER (WHERE fee_kobo > paid_kobo) AS owed_count`)
}

// SetArrival records or undoes an arrival. Repeating an arrival keeps its first time.
func (s *Service) SetArrival(ctx context.Context, eventID, vendorID uuid.UUID, hasArrived bool) (Vendor, error) {
	arrivedAt := gorm.Expr("NULL")
	if hasArrived {
		arrivedAt = gorm.Expr("coalesce(arrived_at, ?)", s.Clock.Now())
	}
	db := s.DB.WithContext(ctx)
	if err := selectVendors(db, eventID).Where("id = ?", vendorID).Update("arrived_at", arrivedAt).Error; err != nil {
		return Vendor{}, err
	}
	return getVendor(db, eventID, vendorID)
}

// RemoveVendor deletes a vendor.
func (s *Service) RemoveVendor(ctx context.Context, eventID, vendorID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	vendor, err := getVendor(db, eventID, vendorID)
	if err != nil {
		return err
	}
	return db.Delete(&vendor).Error
}

func getVendor(db *gorm.DB, eventID, vendorID uuid.UUID) (Vendor, error) {
	return database.TakeRow[Vendor](selectVendors(db, eventID).Where("id = ?", vendorID), "vendor")
}

func selectVendors(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&Vendor{}).Where("event_id = ?", eventID)
}

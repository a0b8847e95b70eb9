package shop

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/platform/database"
)

// collectionConflict is an order that a scanner handed over although the server would have refused it.
type collectionConflict struct {
	ID            uuid.UUID
	Number        int
	BuyerName     string
	Kind          api.CollectionConflictKind
	LastScannedAt time.Time
}

// conflictKindSQL is NULL once undos or a payment have resolved the conflict.
const conflictKindSQL = `CASE
	WHEN bool_or(scans.status IN ('revoked', 'partly_refunded')) THEN 'collected_after_refund'
	WHEN count(*) > 1 THEN 'collected_twice'
	WHEN bool_or(scans.status <> 'checked_in') AND orders.status = 'owing' THEN 'collected_owing' END`

var latestConflictFirst = database.KeysetOrder[collectionConflict, time.Time]{
	KeyColumn:    "last_scanned_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(row collectionConflict) (time.Time, uuid.UUID) { return row.LastScannedAt, row.ID },
}

// ListCollectionConflicts returns a page of an event's conflicts. Voided scans cause none.
func (s *Service) ListCollectionConflicts(ctx context.Context, eventID uuid.UUID, request database.PageRequest) (api.CollectionConflictPage, error) {
	db := s.DB.WithContext(ctx)
	candidates := checkins.SelectScansOfFlaggedOrders(db, eventID).Joins("JOIN orders ON orders.id = scans.order_id").
		Select("orders.id, number, buyer_name, max(scanned_at) AS last_scanned_at, " + conflictKindSQL + " AS kind").Group("orders.id")
	page, err := database.FindPage(db.Table("(?) AS conflicts", candidates).Where("kind IS NOT NULL"), latestConflictFirst, request)
	if err != nil {
		return api.CollectionConflictPage{}, err
	}
	scans, err := checkins.FindUnvoidedOrderScans(db, database.MapRows(page.Rows, func(row collectionConflict) uuid.UUID { return row.ID }))
	items := database.MapRows(page.Rows, func(row collectionConflict) api.CollectionConflict {
		return api.CollectionConflict{ID: row.ID, Number: row.Number, BuyerName: row.BuyerName, Kind: row.Kind, Scans: scans[row.ID]}
	})
	return api.CollectionConflictPage{Items: items, NextCursor: page.NextCursor}, err
}

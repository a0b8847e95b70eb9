package shop

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/core/audit"
	"ariya/internal/platform/database"
	"ariya/internal/sales/orders"
)

// collectionConflict is an order that a scanner handed over although the server would have refused it.
type collectionConflict struct {
	ID            uuid.UUID
	Number        int
	BuyerName     string
	Kind          api.CollectionConflictKind
	LastScannedAt time.Time
}

// conflictKindSQL is NULL once a dismissal, undos or a payment have resolved the conflict.
const conflictKindSQL = `CASE
	WHEN bool_and(scans.id = ANY(dismissed_scan_ids)) THEN NULL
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
	candidates := checkins.SelectScansOfFlaggedOrders(db, eventID).
		Joins("JOIN orders ON orders.id = scans.order_id").Joins("JOIN shop_orders ON shop_orders.order_id = orders.id").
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

// DismissCollectionConflict takes the scanIDs that the caller has seen, so that a later upload flags the order again.
func (s *Service) DismissCollectionConflict(ctx context.Context, eventID, orderID uuid.UUID, scanIDs []uuid.UUID) error {
	return s.changeOrder(ctx, eventID, orderID, func(tx *gorm.DB, order Order) error {
		idArray := database.FormatUUIDArray(scanIDs)
		result := tx.Exec("UPDATE shop_orders SET dismissed_scan_ids = ?::uuid[] WHERE order_id = ? AND NOT arraycontains(dismissed_scan_ids, ?::uuid[])",
			idArray, order.ID, idArray)
		if result.Error != nil {
			return fmt.Errorf("dismiss %d scans of order %s: %w", len(scanIDs), order.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		if err := orders.AnnounceChange(tx, order.ID); err != nil {
			return err
		}
		return s.recordAction(tx, order, audit.ActionDismissOrderFlag, 0)
	})
}

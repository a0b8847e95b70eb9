package checkins

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// RecordCollection stores a hand-over that userID made without a scanner. Scanners receive it as a scan.
func (s *Service) RecordCollection(tx *gorm.DB, eventID, orderID, userID uuid.UUID) error {
	log, err := s.lockOrderLog(tx, eventID, []uuid.UUID{orderID})
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	added := &scan{
		EventID: eventID, ID: uuid.New(), CheckpointID: deriveOrderCheckpointID(eventID), OrderID: &orderID, UserID: userID,
		Status: api.ScanStatusCheckedIn, AdmittedCount: log.ordersByID[orderID].UnitCount, ScannedAt: now, ReceivedAt: now,
	}
	log.addScan(added)
	if err := tx.Create(added).Error; err != nil {
		return fmt.Errorf("record collection of order %s: %w", orderID, err)
	}
	return s.saveCollections(tx, log, []*scan{added})
}

// VoidCollection voids every scan that makes an order collected, so that no replay restores one.
func (s *Service) VoidCollection(tx *gorm.DB, event events.Event, orderID uuid.UUID) error {
	orders, err := s.lockOrderLog(tx, event.ID, []uuid.UUID{orderID})
	if err != nil {
		return err
	}
	log, err := s.lockScanLog(tx, event, nil, nil)
	if err != nil {
		return fmt.Errorf("lock scans of event %s: %w", event.ID, err)
	}
	for _, target := range orders.listCountedScans(orderID) {
		log.voidScan(target, s.Clock.Now())
	}
	if err := log.saveChanges(); err != nil {
		return fmt.Errorf("void collection of order %s: %w", orderID, err)
	}
	return s.saveCollections(tx, orders, log.voidedScans)
}

// OrderScans holds the scans of some orders by order id, earliest first.
type OrderScans map[uuid.UUID][]api.GuestScan

// FindDownloadedOrderScans returns what a scanner needs of orderIDs: the scans that count, or did until they were voided.
func FindDownloadedOrderScans(db *gorm.DB, orderIDs []uuid.UUID) (OrderScans, error) {
	return findOrderScans(selectScans(db).Where(isAdmittingSQL), orderIDs)
}

// FindUnvoidedOrderScans returns the scans of orderIDs that are not voided, whether or not they count.
func FindUnvoidedOrderScans(db *gorm.DB, orderIDs []uuid.UUID) (OrderScans, error) {
	return findOrderScans(selectScans(db).Where("voided_at IS NULL"), orderIDs)
}

func findOrderScans(query *gorm.DB, orderIDs []uuid.UUID) (OrderScans, error) {
	scansByOrderID, err := findScansByOrder(query, orderIDs)
	responses := make(OrderScans, len(orderIDs))
	for _, orderID := range orderIDs {
		responses[orderID] = database.MapRows(scansByOrderID[orderID], toScanResponse)
	}
	return responses, err
}

// SelectScansOfFlaggedOrders selects the unvoided scans of each order that has had a scan with another status than checked_in.
func SelectScansOfFlaggedOrders(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	orderIDs := db.Table("scans").Select("order_id").Where("event_id = ? AND order_id IS NOT NULL AND status <> 'checked_in'", eventID)
	return joinCorrections(db).Where("scans.order_id = ANY(ARRAY(?)) AND voided_at IS NULL", orderIDs)
}

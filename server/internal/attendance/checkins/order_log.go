package checkins

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// OrderState is what decides the scan of a placed shop order.
type OrderState struct {
	ID     uuid.UUID
	Status api.ScannerOrderStatus
	// UnitCount leaves out the refunded units.
	UnitCount int
}

// Collection is the earliest hand-over of an order that counts. Without one, CollectedAt and CollectedBy are nil.
type Collection struct {
	OrderID     uuid.UUID
	CollectedAt *time.Time
	CollectedBy *uuid.UUID
}

// OrderLocker returns the event's placed orders among orderIDs, which nothing else changes until tx ends.
type OrderLocker func(tx *gorm.DB, eventID uuid.UUID, orderIDs []uuid.UUID) ([]OrderState, error)

// CollectionSaver stores collections on orders that an OrderLocker returned.
type CollectionSaver func(tx *gorm.DB, collections []Collection) error

// orderLog holds some shop orders of an event with all their scans. A scanLog stores the scans that are added or voided.
type orderLog struct {
	ordersByID     map[uuid.UUID]*OrderState
	scansByOrderID map[uuid.UUID][]*scan
}

// lockOrderLog must precede lockScanLog, by the lock order. It runs no statement without orderIDs.
func (s *Service) lockOrderLog(tx *gorm.DB, eventID uuid.UUID, orderIDs []uuid.UUID) (orderLog, error) {
	if len(orderIDs) == 0 {
		return orderLog{}, nil
	}
	states, err := s.LockOrders(tx, eventID, orderIDs)
	if err != nil {
		return orderLog{}, err
	}
	log := orderLog{ordersByID: make(map[uuid.UUID]*OrderState, len(states))}
	for _, state := range states {
		log.ordersByID[state.ID] = &state
	}
	log.scansByOrderID, err = findScansByOrder(selectScans(tx), slices.Collect(maps.Keys(log.ordersByID)))
	return log, err
}

func (l orderLog) addScan(added *scan) {
	l.scansByOrderID[*added.OrderID] = append(l.scansByOrderID[*added.OrderID], added)
}

// listCountedScans returns the scans that make orderID collected.
func (l orderLog) listCountedScans(orderID uuid.UUID) []*scan {
	return slices.DeleteFunc(slices.Clone(l.scansByOrderID[orderID]), func(stored *scan) bool { return !stored.isAdmission() })
}

func (l orderLog) computeCollection(orderID uuid.UUID) Collection {
	countedScans := l.listCountedScans(orderID)
	if len(countedScans) == 0 {
		return Collection{OrderID: orderID}
	}
	earliest := slices.MinFunc(countedScans, compareScans)
	return Collection{OrderID: orderID, CollectedAt: new(earliest.ScannedAt.UTC()), CollectedBy: &earliest.UserID}
}

// saveCollections stores the Collection of each order that one of changedScans names, which also gives it a new version.
func (s *Service) saveCollections(tx *gorm.DB, log orderLog, changedScans []*scan) error {
	collectionsByOrderID := map[uuid.UUID]Collection{}
	for _, changed := range changedScans {
		if changed.OrderID != nil {
			collectionsByOrderID[*changed.OrderID] = log.computeCollection(*changed.OrderID)
		}
	}
	if len(collectionsByOrderID) == 0 {
		return nil
	}
	return s.SaveCollections(tx, slices.Collect(maps.Values(collectionsByOrderID)))
}

// findScansByOrder returns the scans of orderIDs that query selects, earliest first.
func findScansByOrder(query *gorm.DB, orderIDs []uuid.UUID) (map[uuid.UUID][]*scan, error) {
	scansByOrderID := map[uuid.UUID][]*scan{}
	if len(orderIDs) == 0 {
		return scansByOrderID, nil
	}
	var rows []*scan
	err := query.Where("scans.order_id = ANY(?::uuid[])", database.FormatUUIDArray(orderIDs)).Order("scans.scanned_at, scans.id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read scans of %d orders: %w", len(orderIDs), err)
	}
	for _, row := range rows {
		scansByOrderID[*row.OrderID] = append(scansByOrderID[*row.OrderID], row)
	}
	return scansByOrderID, nil
}

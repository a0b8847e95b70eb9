package checkins

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// kindOrderCollection is not a kind of the API, whose checkpoints scan passes and belong to a sub-event.
const kindOrderCollection api.CheckpointKind = "order_collection"

var errOrderCheckpoint = apperror.Conflict("order_checkpoint", "Order collection comes with the shop, so it can’t be changed.")

// deriveOrderCheckpointID needs no query, so an upload can tell its scans of orders apart before it takes a lock.
func deriveOrderCheckpointID(eventID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(eventID, []byte(kindOrderCollection))
}

// IsOrderCheckpoint reports whether checkpointID, which can be nil, is the order checkpoint of eventID.
func IsOrderCheckpoint(eventID uuid.UUID, checkpointID *uuid.UUID) bool {
	return checkpointID != nil && *checkpointID == deriveOrderCheckpointID(eventID)
}

// AddOrderCheckpoint gives an event the checkpoint at which its shop orders are handed over, unless it has it.
func AddOrderCheckpoint(tx *gorm.DB, eventID uuid.UUID) error {
	checkpoint := Checkpoint{ID: deriveOrderCheckpointID(eventID), EventID: eventID, Name: "Order collection", Kind: kindOrderCollection}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&checkpoint).Error; err != nil {
		return fmt.Errorf("add order checkpoint of event %s: %w", eventID, err)
	}
	return nil
}

func (c Checkpoint) isForOrders() bool {
	return c.Kind == kindOrderCollection
}

// findOrderCheckpoint returns nil for an event without shop orders.
func (s checkpointSet) findOrderCheckpoint() *api.OrderCheckpoint {
	index := slices.IndexFunc(s, Checkpoint.isForOrders)
	if index < 0 {
		return nil
	}
	return &api.OrderCheckpoint{ID: s[index].ID, Name: s[index].Name}
}

// OrderAccess is how much of an event's shop orders a scanner receives.
type OrderAccess int

// The levels of OrderAccess.
const (
	OrderAccessNone OrderAccess = iota
	// OrderAccessPurchases covers what a per_party checkpoint shows with a pass.
	OrderAccessPurchases
	// OrderAccessCollection covers the order checkpoint.
	OrderAccessCollection
)

// GetOrderAccess returns the OrderAccess of a caller who can scan.
func GetOrderAccess(db *gorm.DB, access events.Access) (OrderAccess, error) {
	checkpoints, err := loadCheckpoints(db, access.Event)
	if err != nil {
		return OrderAccessNone, err
	}
	return checkpoints.getOrderAccess(db, access)
}

func (s checkpointSet) getOrderAccess(db *gorm.DB, access events.Access) (OrderAccess, error) {
	if s.findOrderCheckpoint() == nil {
		return OrderAccessNone, nil
	}
	if !access.User.IsUsher {
		return OrderAccessCollection, nil
	}
	isOrderUsher, err := events.IsOrderUsher(db, access.User.ID)
	switch {
	case err != nil:
		return OrderAccessNone, err
	case isOrderUsher:
		return OrderAccessCollection, nil
	case slices.ContainsFunc(s.listForPasses(), Checkpoint.showsPurchases):
		return OrderAccessPurchases, nil
	default:
		return OrderAccessNone, nil
	}
}

func (c Checkpoint) showsPurchases() bool {
	return c.Kind == api.CheckpointKindPerParty
}

package checkins

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// kindOrderCollection is not a kind of the API, whose checkpoints scan passes and belong to a sub-event.
const kindOrderCollection api.CheckpointKind = "order_collection"

var errOrderCheckpoint = apperror.Conflict("order_checkpoint", "Order collection comes with the shop, so it can’t be changed.")

// deriveOrderCheckpointID needs no query, so an upload can tell its scans of orders apart before it takes a lock.
func deriveOrderCheckpointID(eventID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(eventID, []byte(kindOrderCollection))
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

package rounds

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// Round is a part of an event whose gifts are counted apart.
type Round struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	Title     string
	SortIndex int
	IsRemoved bool

	// IsActive and StartedAt are read from the round's periods. StartedAt is the start of the latest one.
	IsActive  bool       `gorm:"->"`
	StartedAt *time.Time `gorm:"->"`
}

var hostOrder = database.KeysetOrder[Round, int]{
	KeyColumn:   "sort_index",
	IDColumn:    "id",
	GetPosition: func(round Round) (int, uuid.UUID) { return round.SortIndex, round.ID },
}

// selectRounds includes the removed rounds. An event that ends by the clock leaves its last period open, so the event also decides IsActive.
func selectRounds(db *gorm.DB, event events.Event) *gorm.DB {
	return db.Model(&Round{}).Where("event_id = ?", event.ID).Select(`rounds.*,
		? AND EXISTS (SELECT FROM round_periods WHERE round_id = rounds.id AND ended_at IS NULL) AS is_active,
		(SELECT max(started_at) FROM round_periods WHERE round_id = rounds.id) AS started_at`, event.Allows(api.EventActionSpray))
}

func getRound(db *gorm.DB, event events.Event, roundID uuid.UUID) (Round, error) {
	return database.TakeRow[Round](selectRounds(db, event).Where("id = ? AND NOT is_removed", roundID), "round")
}

// ListRounds returns the rounds of event that are not removed, in the host's order.
func ListRounds(db *gorm.DB, event events.Event) ([]Round, error) {
	var rounds []Round
	if err := selectRounds(db, event).Where("NOT is_removed").Order("sort_index, id").Find(&rounds).Error; err != nil {
		return nil, fmt.Errorf("list rounds of event %s: %w", event.ID, err)
	}
	return rounds, nil
}

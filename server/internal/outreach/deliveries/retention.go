package deliveries

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
)

// minTimeSinceEnd keeps an event's messages, however old, while a retry, a cancellation or a reissue can depend on them.
const minTimeSinceEnd = 30 * 24 * time.Hour

// ArchiveOldMessages reduces the old messages of past events to their counts.
func (s *Service) ArchiveOldMessages(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return database.PruneInBatches(func() (int, error) {
		var messageIDs []uuid.UUID
		err := s.Notify.SelectArchivable(db).
			Where("(SELECT end_at FROM events WHERE events.id = messages.event_id) < ?", s.Clock.Now().Add(-minTimeSinceEnd)).
			Limit(database.PruneBatchSize).Pluck("id", &messageIDs).Error
		if err != nil {
			return 0, fmt.Errorf("find messages to archive: %w", err)
		}
		return len(messageIDs), notify.ArchiveMessages(db, messageIDs)
	})
}

package notify

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

const (
	unbatchedRetention = 90 * 24 * time.Hour
	batchedRetention   = 365 * 24 * time.Hour
)

// DeleteUnbatchedMessages deletes the old messages whose outcome no screen shows, such as receipts and pushes.
func (s *Service) DeleteUnbatchedMessages(ctx context.Context) error {
	isExpired := gorm.Expr("batch_id IS NULL AND (guest_id IS NULL OR channel = 'push') AND status <> 'queued' AND created_at < ?",
		s.Clock.Now().Add(-unbatchedRetention))
	return database.DeleteOldRows(ctx, s.DB, "messages", "created_at", isExpired)
}

// SelectArchivable selects the batched messages that are old enough for ArchiveMessages, oldest first.
// A pledge's reminders stay, because the pledge shows its last one.
func (s *Service) SelectArchivable(db *gorm.DB) *gorm.DB {
	return db.Model(&Message{}).Where("batch_id IS NOT NULL AND kind <> 'pledge_reminder' AND messages.status <> 'queued'").
		Where("messages.created_at < ?", s.Clock.Now().Add(-batchedRetention)).Order("messages.created_at")
}

// ArchiveMessages deletes messages and keeps their share of CountOutcomes. Each takes its recipient's
// earlier and simultaneous messages of the batch with it, which would otherwise become the outcome.
func ArchiveMessages(db *gorm.DB, messageIDs []uuid.UUID) error {
	err := db.Exec(`
		WITH deleted AS (
			DELETE FROM messages USING messages AS selected
			WHERE selected.id = ANY(?::uuid[]) AND messages.event_id = selected.event_id AND messages.batch_id = selected.batch_id
				AND coalesce(messages.guest_id, messages.id) = coalesce(selected.guest_id, selected.id)
				AND messages.created_at <= selected.created_at AND messages.status <> 'queued'
			RETURNING messages.event_id, messages.batch_id, messages.status, `+isOutcomeSQL+` AS is_outcome
		)
		INSERT INTO archived_outcomes AS archived (event_id, batch_id, status, recipient_count)
		SELECT event_id, batch_id, status, count(*) FROM deleted WHERE is_outcome GROUP BY event_id, batch_id, status
		ON CONFLICT (event_id, batch_id, status) DO UPDATE SET recipient_count = archived.recipient_count + excluded.recipient_count`,
		database.FormatUUIDArray(messageIDs)).Error
	if err != nil {
		return fmt.Errorf("archive %d messages: %w", len(messageIDs), err)
	}
	return nil
}

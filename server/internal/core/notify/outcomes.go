package notify

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

const isQueuedSQL = "status = 'queued'"

// GetNoticeBatchID returns the batch of all notices of one kind to an event's guests.
func GetNoticeBatchID(eventID uuid.UUID, kind Kind) uuid.UUID {
	return uuid.NewSHA1(eventID, []byte(kind))
}

// SelectOutcomes selects, under the name outcomes, one message for each recipient of each batch:
// the most successful one of the latest send.
func SelectOutcomes(db *gorm.DB, eventID uuid.UUID, batchIDs ...uuid.UUID) *gorm.DB {
	return db.Table("(?) AS outcomes", db.Raw(`
		SELECT DISTINCT ON (batch_id, coalesce(guest_id, id)) * FROM messages
		WHERE event_id = ? AND batch_id = ANY(?::uuid[])
		ORDER BY batch_id, coalesce(guest_id, id), created_at DESC, array_position('{sent,queued,failed}'::text[], status)`,
		eventID, database.FormatUUIDArray(batchIDs)))
}

// CountOutcomes counts the recipients of each batch by outcome. A batch without messages has no entry.
func CountOutcomes(db *gorm.DB, eventID uuid.UUID, batchIDs ...uuid.UUID) (map[uuid.UUID]api.MessageCounts, error) {
	var rows []struct {
		api.MessageCounts
		BatchID uuid.UUID
	}
	err := SelectOutcomes(db, eventID, batchIDs...).Select(`batch_id,
		count(*) FILTER (WHERE status = 'queued') AS queued_count,
		count(*) FILTER (WHERE status = 'sent') AS sent_count,
		count(*) FILTER (WHERE status = 'failed') AS failed_count,
		count(*) FILTER (WHERE status = 'unreachable') AS unreachable_count,
		count(*) FILTER (WHERE status = 'stale') AS stale_count`).Group("batch_id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count messages of event %s: %w", eventID, err)
	}
	countsByBatchID := make(map[uuid.UUID]api.MessageCounts, len(rows))
	for _, row := range rows {
		countsByBatchID[row.BatchID] = row.MessageCounts
	}
	return countsByBatchID, nil
}

// IsQueued reports whether a message has no outcome yet.
func IsQueued(db *gorm.DB, messageID uuid.UUID) (isQueued bool, err error) {
	err = db.Raw("SELECT EXISTS (SELECT FROM messages WHERE id = ? AND "+isQueuedSQL+")", messageID).Scan(&isQueued).Error
	return isQueued, err
}

// IsRetrying reports whether an event has a message of kind that awaits another attempt.
func IsRetrying(db *gorm.DB, eventID uuid.UUID, kind Kind) (isRetrying bool, err error) {
	err = db.Raw("SELECT EXISTS (SELECT FROM messages WHERE event_id = ? AND kind = ? AND first_failed_at IS NOT NULL AND "+isQueuedSQL+")",
		eventID, kind).Scan(&isRetrying).Error
	return isRetrying, err
}

// buildOutcomeColumns returns the update that ends a message. It drops the text and its links, unless the host can retry.
func buildOutcomeColumns(outcome Outcome, hasBatch bool) map[string]any {
	columns := map[string]any{"status": outcome.Status, "cause": outcome.Cause, "due_at": nil, "quota_host_id": nil}
	if canRetry := outcome.Status == api.MessageStatusFailed && hasBatch; !canRetry {
		columns["subject"], columns["body"], columns["sms_body"], columns["layout"] = "", "", "", gorm.Expr("'{}'")
	}
	return columns
}

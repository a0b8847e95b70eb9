package notify

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

const (
	isQueuedSQL = "status = 'queued'"
	// outcomeOrderSQL puts a recipient's outcome first: the most successful message of the latest send.
	outcomeOrderSQL = "created_at DESC, array_position('{sent,queued,failed}'::text[], status), id"
	// isOutcomeSQL holds for the rows of messages that SelectOutcomes selects. It costs one index lookup a row.
	isOutcomeSQL = `messages.id = (
		SELECT id FROM messages AS attempts
		WHERE event_id = messages.event_id AND batch_id = messages.batch_id AND coalesce(guest_id, id) = coalesce(messages.guest_id, messages.id)
		ORDER BY ` + outcomeOrderSQL + " LIMIT 1)"
)

// GetNoticeBatchID returns the batch of all notices of one kind to an event's guests.
func GetNoticeBatchID(eventID uuid.UUID, kind Kind) uuid.UUID {
	return uuid.NewSHA1(eventID, []byte(kind))
}

// SelectOutcomes selects, under the name outcomes, one message for each recipient of each batch.
func SelectOutcomes(db *gorm.DB, eventID uuid.UUID, batchIDs ...uuid.UUID) *gorm.DB {
	return db.Table("(?) AS outcomes", db.Raw(`
		SELECT DISTINCT ON (batch_id, coalesce(guest_id, id)) * FROM messages
		WHERE event_id = ? AND batch_id = ANY(?::uuid[])
		ORDER BY batch_id, coalesce(guest_id, id), `+outcomeOrderSQL,
		eventID, database.FormatUUIDArray(batchIDs)))
}

// SelectGuestOutcomes selects the outcome of each guest of a batch. A page in the order of sort_name reads only its own rows.
func SelectGuestOutcomes(db *gorm.DB, eventID, batchID uuid.UUID) *gorm.DB {
	return db.Table("messages").Where("event_id = ? AND batch_id = ? AND sort_name IS NOT NULL", eventID, batchID).Where(isOutcomeSQL)
}

// CountOutcomes counts the recipients of each batch by outcome, archived ones included. A batch without recipients has no entry.
func CountOutcomes(db *gorm.DB, eventID uuid.UUID, batchIDs ...uuid.UUID) (map[uuid.UUID]api.MessageCounts, error) {
	var rows []struct {
		api.MessageCounts
		BatchID uuid.UUID
	}
	current := SelectOutcomes(db, eventID, batchIDs...).Select("batch_id, status, 1 AS recipient_count, NULL AS is_archived")
	archived := db.Table("archived_outcomes").Select("batch_id, status, recipient_count, true").
		Where("event_id = ? AND batch_id = ANY(?::uuid[])", eventID, database.FormatUUIDArray(batchIDs))
	err := db.Table("(? UNION ALL ?) AS recipients", current, archived).Select(`batch_id, bool_or(is_archived) AS is_archived,
		coalesce(sum(recipient_count) FILTER (WHERE status = 'queued'), 0) AS queued_count,
		coalesce(sum(recipient_count) FILTER (WHERE status = 'sent'), 0) AS sent_count,
		coalesce(sum(recipient_count) FILTER (WHERE status = 'failed'), 0) AS failed_count,
		coalesce(sum(recipient_count) FILTER (WHERE status = 'unreachable'), 0) AS unreachable_count,
		coalesce(sum(recipient_count) FILTER (WHERE status = 'stale'), 0) AS stale_count`).Group("batch_id").Scan(&rows).Error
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

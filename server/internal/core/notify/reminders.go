package notify

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/text"
)

// FindLastReminders returns the latest message of each batch that has one. The id of a pledge or an order is the batch of its reminders.
func FindLastReminders(db *gorm.DB, eventID uuid.UUID, batchIDs ...uuid.UUID) (map[uuid.UUID]Message, error) {
	var messages []Message
	if err := SelectOutcomes(db, eventID, batchIDs...).Order("created_at, status IN ('queued', 'sent')").Find(&messages).Error; err != nil {
		return nil, fmt.Errorf("read reminders of event %s: %w", eventID, err)
	}
	lastByBatchID := make(map[uuid.UUID]Message, len(batchIDs))
	for _, message := range messages {
		lastByBatchID[*message.BatchID] = message
	}
	return lastByBatchID, nil
}

// IsQueuedOrSentToday reports whether another reminder would repeat the message. The day is that of now in Lagos.
func (m Message) IsQueuedOrSentToday(now time.Time) bool {
	return m.Status == api.MessageStatusQueued || m.Status == api.MessageStatusSent && clock.IsSameDay(m.CreatedAt, now)
}

// ToReminderOutcome returns what staff see of a reminder.
func (m Message) ToReminderOutcome() *api.ReminderOutcome {
	return &api.ReminderOutcome{Status: m.Status, Cause: text.ToOptional(m.DescribeOutcome()), CreatedAt: m.CreatedAt}
}

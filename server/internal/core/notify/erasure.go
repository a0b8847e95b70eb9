package notify

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the messages of the subject's events, and anonymizes those to the subject, which
// other hosts still count. A queued cancellation or refund notice is still sent, and then deleted.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		`UPDATE messages SET is_erasure_due = true, batch_id = NULL, guest_id = NULL
		 WHERE event_id IN @hostedEvents AND status = 'queued' AND kind IN ('cancellation', 'refund')`,
		"DELETE FROM messages WHERE event_id IN @hostedEvents AND NOT is_erasure_due",
		`UPDATE messages SET recipient = '', subject = '', body = '', sms_body = '', layout = '{}', reference_id = NULL, stale_at = @now
		 WHERE recipient IN (@phone, @email, @pushToken) OR reference_id = @user OR reference_id IN @payments`,
	)
}

// DeleteErasedMessages deletes the notices that ErasePersonalData left queued, once they have ended.
func (s *Service) DeleteErasedMessages(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("is_erasure_due AND status <> 'queued'").Delete(&Message{}).Error
}

// AssignMessagesToUser keeps the messages to a user's replaced contact within reach of that user's erasure.
func AssignMessagesToUser(tx *gorm.DB, previousContact string, userID uuid.UUID) error {
	return tx.Model(&Message{}).Where("recipient = ?", previousContact).Update("reference_id", userID).Error
}

// DeleteEventMessages deletes every message of eventID, queued or not.
func DeleteEventMessages(tx *gorm.DB, eventID uuid.UUID) error {
	return tx.Where("event_id = ?", eventID).Delete(&Message{}).Error
}

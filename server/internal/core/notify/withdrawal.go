package notify

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// GuestContact is a phone number or an email address that a guest has had.
type GuestContact struct {
	GuestID   uuid.UUID `json:"guest_id"`
	Recipient string    `json:"recipient"`
}

// FindContactedGuests returns the guests with a message that was sent, or is being sent, to their entry of contacts.
func FindContactedGuests(db *gorm.DB, contacts []GuestContact) (guestIDs []uuid.UUID, err error) {
	if len(contacts) == 0 {
		return nil, nil
	}
	encodedContacts, err := json.Marshal(contacts)
	if err != nil {
		return nil, err
	}
	err = db.Raw(`
		SELECT DISTINCT guest_id FROM messages
		JOIN json_to_recordset(?::json) AS contact (guest_id uuid, recipient text) USING (guest_id, recipient)
		WHERE status IN ('queued', 'sent')`, string(encodedContacts)).Scan(&guestIDs).Error
	return guestIDs, err
}

// WithdrawGuestMessages fails the queued messages of guestIDs with cause, so that only the host's retry sends them.
func (s *Service) WithdrawGuestMessages(tx *gorm.DB, guestIDs []uuid.UUID, cause string) error {
	condition := gorm.Expr("guest_id = ANY(?::uuid[]) AND "+isQueuedSQL, database.FormatUUIDArray(guestIDs))
	return s.withdrawMessages(tx, condition, Outcome{Status: api.MessageStatusFailed, Cause: cause})
}

// MarkStale ends the unsent messages among messageIDs, without a retry.
func (s *Service) MarkStale(tx *gorm.DB, cause string, messageIDs ...uuid.UUID) error {
	condition := gorm.Expr("id = ANY(?::uuid[]) AND status <> 'sent'", database.FormatUUIDArray(messageIDs))
	return s.withdrawMessages(tx, condition, Outcome{Status: api.MessageStatusStale, Cause: cause})
}

// ExpireMessages makes an event's unsent messages of kinds stale at their next attempt.
func (s *Service) ExpireMessages(tx *gorm.DB, eventID uuid.UUID, kinds ...Kind) error {
	return tx.Model(&Message{}).Where("event_id = ? AND kind IN ? AND status <> 'sent'", eventID, kinds).Update("stale_at", s.Clock.Now()).Error
}

// withdrawMessages ends the messages that match condition. A delivery that one of them shared continues for the other guests.
func (s *Service) withdrawMessages(tx *gorm.DB, condition clause.Expr, outcome Outcome) error {
	var withdrawn []Message
	err := tx.Model(&withdrawn).Clauses(clause.Returning{Columns: []clause.Column{{Name: "delivery_id"}}}).
		Where(condition).Updates(buildOutcomeColumns(outcome, true)).Error
	if err != nil {
		return fmt.Errorf("withdraw messages: %w", err)
	}
	deliveryIDs := database.MapRows(withdrawn, func(message Message) uuid.UUID { return message.DeliveryID })
	return tx.Exec(`
		UPDATE messages SET due_at = ? WHERE id IN (
			SELECT (array_agg(id))[1] FROM messages WHERE delivery_id = ANY(?::uuid[]) AND `+isQueuedSQL+`
			GROUP BY delivery_id HAVING count(due_at) = 0
		)`, s.Clock.Now(), database.FormatUUIDArray(deliveryIDs)).Error
}

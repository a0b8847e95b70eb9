package gifts

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/quota"
	"ariya/internal/platform/text"
)

// MaxRecordedCount gifts of the largest amount, ₦1,000,000,000, sum to 5×10^15 kobo. JavaScript is exact up to 9×10^15.
const MaxRecordedCount = 50_000

// IsRecordedSQL holds for a recorded gift, voided or not.
const IsRecordedSQL = "gifts.payment_id IS NULL"

// Record holds the columns that only a recorded gift uses.
type Record struct {
	ItemDescription string
	// ItemQuantity is 0 unless the method is item.
	ItemQuantity int
	Note         string
	RecordedBy   *uuid.UUID
	VoidedBy     *uuid.UUID
	VoidedAt     *time.Time
	VoidReason   string
}

// ParseRecordedName returns nil for an anonymous giver. The name never reaches the board, so it is not filtered.
func ParseRecordedName(input string) *string {
	name := text.CleanLine(input)
	if isAnonymousName(name) {
		return nil
	}
	return &name
}

// InsertRecorded stores a validated gift that has no payment.
func (s *Service) InsertRecorded(tx *gorm.DB, gift Gift) error {
	now := s.Clock.Now()
	gift.Status, gift.CreatedAt, gift.SucceededAt = StatusRecorded, now, &now
	if err := tx.Create(&gift).Error; err != nil {
		return fmt.Errorf("record gift to event %s: %w", gift.EventID, err)
	}
	return newRecordQuota(gift.EventID).Consume(tx, 1)
}

// newRecordQuota has a constant WindowStart, so its counter never restarts.
func newRecordQuota(eventID uuid.UUID) quota.Quota {
	return quota.Quota{
		Key: "recorded-gifts:" + eventID.String(), WindowStart: time.Unix(0, 0), Limit: MaxRecordedCount,
		ExceededError: apperror.Conflict("gift_limit", fmt.Sprintf("An event can have at most %s recorded gifts.", text.FormatCount(MaxRecordedCount))),
	}
}

// VoidRecorded stops a recorded gift from counting. A gift that is already voided keeps its first reason, user and time.
func (s *Service) VoidRecorded(db *gorm.DB, eventID, giftID, userID uuid.UUID, reason string) error {
	reason = text.CleanLine(reason)
	if isBlank(reason) {
		return apperror.InvalidField("reason", "Say why you’re voiding this gift.")
	}
	gift, err := database.TakeRow[Gift](db.Where("id = ? AND event_id = ?", giftID, eventID), "gift")
	if err != nil {
		return err
	}
	if gift.PaymentID != nil {
		return apperror.Conflict("gift_paid", "This gift was paid through Ariya, so it can’t be voided.")
	}
	return db.Model(&gift).Where("status = ?", StatusRecorded).
		Updates(map[string]any{"status": StatusVoided, "voided_by": userID, "voided_at": s.Clock.Now(), "void_reason": reason}).Error
}

package thankyous

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

// thankYouMark says that a gift was thanked or skipped. The marks of one StatusChange share a ChangeNumber.
type thankYouMark struct {
	GiftID       uuid.UUID `gorm:"primaryKey"`
	EventID      uuid.UUID
	ChangeNumber int
	MarkedBy     uuid.UUID
}

// StatusChange thanks or skips the giver of a gift. The status pending undoes that giver's last change.
type StatusChange struct {
	GiftID uuid.UUID
	Status api.QueueEntryStatus
}

// SetStatus applies change once for each key. Of two hosts who thank the same giver, the second is refused.
func (s *Service) SetStatus(ctx context.Context, access events.Access, key uuid.UUID, change StatusChange) error {
	scope := "thank-yous:" + access.Event.ID.String()
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.NewRequest(scope, &key, change))
		if err != nil {
			return err
		}
		if isReplay {
			return nil
		}
		if err := applyGiverChanges(tx, access.Event.ID); err != nil {
			return err
		}
		return s.applyChange(tx, access, change)
	})
}

func (s *Service) applyChange(tx *gorm.DB, access events.Access, change StatusChange) error {
	eventID := access.Event.ID
	current, err := getGiverOfGift(tx, eventID, change.GiftID)
	switch {
	case err != nil:
		return err
	case current.Status == api.QueueEntryStatusSent && change.Status != api.QueueEntryStatusPending:
		return apperror.Conflict("already_thanked", current.Name+" has already been thanked.")
	case current.Status == change.Status:
		return nil
	case change.Status == api.QueueEntryStatusPending:
		return undoChange(tx, eventID, current.LastChangeNumber)
	default:
		return s.markUnthankedGifts(tx, access, current.ID, change.Status)
	}
}

func (s *Service) markUnthankedGifts(tx *gorm.DB, access events.Access, giverID uuid.UUID, status api.QueueEntryStatus) error {
	eventID := access.Event.ID
	unthankedGifts := selectGiftsOfGivers(tx, giverID).Where("gifts.thanked_at IS NULL").Select("gifts.id, gifts.event_id")
	var giftIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO thank_you_marks (gift_id, event_id, change_number, marked_by)
		SELECT id, event_id, (SELECT coalesce(max(change_number), 0) + 1 FROM thank_you_marks WHERE event_id = ?), ?::uuid
		FROM (?) AS unthanked_gifts
		ON CONFLICT (gift_id) DO UPDATE SET change_number = excluded.change_number, marked_by = excluded.marked_by
		RETURNING gift_id`, eventID, access.User.ID, unthankedGifts).Scan(&giftIDs).Error
	if err != nil {
		return fmt.Errorf("mark gifts of event %s as %s: %w", eventID, status, err)
	}
	if status == api.QueueEntryStatusSkipped {
		return nil
	}
	return gifts.SetThankedAt(tx, giftIDs, new(s.Clock.Now()))
}

func undoChange(tx *gorm.DB, eventID uuid.UUID, changeNumber int) error {
	var giftIDs []uuid.UUID
	err := tx.Raw("DELETE FROM thank_you_marks WHERE event_id = ? AND change_number = ? RETURNING gift_id", eventID, changeNumber).Scan(&giftIDs).Error
	if err != nil {
		return fmt.Errorf("undo thank-you change %d of event %s: %w", changeNumber, eventID, err)
	}
	return gifts.SetThankedAt(tx, giftIDs, nil)
}

package thankyous

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// RefreshChangedEvents refreshes the givers of every event that has changes, so that a first read finds few.
func (s *Service) RefreshChangedEvents(ctx context.Context) error {
	var eventIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Raw("SELECT DISTINCT event_id FROM giver_changes").Scan(&eventIDs).Error; err != nil {
		return fmt.Errorf("list events with giver changes: %w", err)
	}
	for _, eventID := range eventIDs {
		if err := s.refreshGivers(ctx, eventID); err != nil {
			return err
		}
	}
	return nil
}

// refreshGivers brings the table givers up to date for eventID. Triggers list the changed gifts in giver_changes.
func (s *Service) refreshGivers(ctx context.Context, eventID uuid.UUID) error {
	isStale, err := hasGiverChanges(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return err
	}
	if !isStale {
		return nil
	}
	if err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return applyGiverChanges(tx, eventID) }); err != nil {
		return fmt.Errorf("refresh givers of event %s: %w", eventID, err)
	}
	return nil
}

func hasGiverChanges(db *gorm.DB, eventID uuid.UUID) (hasChanges bool, err error) {
	if err := db.Raw("SELECT EXISTS (SELECT FROM giver_changes WHERE event_id = ?)", eventID).Scan(&hasChanges).Error; err != nil {
		return false, fmt.Errorf("find giver changes of event %s: %w", eventID, err)
	}
	return hasChanges, nil
}

// applyGiverChanges regroups the changed gifts, and recomputes the givers that they left or joined.
// It locks the event's givers and marks until tx ends. A change that commits meanwhile keeps its row in giver_changes.
func applyGiverChanges(tx *gorm.DB, eventID uuid.UUID) error {
	if err := database.LockKey(tx, "thank-yous:"+eventID.String()); err != nil {
		return err
	}
	var giftIDs, previousGiverIDs, currentGiverIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM giver_changes WHERE event_id = ? RETURNING gift_id", eventID).Scan(&giftIDs).Error; err != nil {
		return err
	}
	if len(giftIDs) == 0 {
		return nil
	}
	giftArray := database.FormatUUIDArray(giftIDs)
	if err := tx.Raw("DELETE FROM giver_gifts WHERE gift_id = ANY(?::uuid[]) RETURNING giver_id", giftArray).Scan(&previousGiverIDs).Error; err != nil {
		return err
	}
	changedGifts := selectNamedGifts(tx).Where("gifts.id = ANY(?::uuid[])", giftArray).Select("gifts.id, " + giverIDSQL)
	if err := tx.Raw("INSERT INTO giver_gifts (gift_id, giver_id) ? RETURNING giver_id", changedGifts).Scan(&currentGiverIDs).Error; err != nil {
		return err
	}
	return replaceGivers(tx, eventID, append(previousGiverIDs, currentGiverIDs...))
}

func replaceGivers(tx *gorm.DB, eventID uuid.UUID, giverIDs []uuid.UUID) error {
	if err := tx.Exec("DELETE FROM givers WHERE id = ANY(?::uuid[])", database.FormatUUIDArray(giverIDs)).Error; err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO givers (id, event_id, first_gift_id, amount_kobo, status)
		SELECT id, ?::uuid, first_gift_id, amount_kobo, status FROM (?) AS grouped`, eventID, selectGivers(tx, giverIDs...)).Error
}

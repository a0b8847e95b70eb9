package gifts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// findGuestID returns the guest of the order's personal link, or else the signed-in caller's entry on the guest list.
// It returns nil for an anonymous giver. A revoked link is ignored, because it must not stop a gift.
func findGuestID(ctx context.Context, tx *gorm.DB, order Order, giver Giver) (guestID *uuid.UUID, err error) {
	if giver.DisplayName == nil {
		return nil, nil
	}
	if inviteToken := text.FromOptional(order.InviteToken); inviteToken != "" {
		guestID, err = lockFirstGuest(guests.SelectGuests(tx, order.Event.ID).Where("invite_token = ?", inviteToken))
		if guestID != nil || err != nil {
			return guestID, err
		}
	}
	user, isSignedIn := auth.FindCaller(ctx)
	if !isSignedIn {
		return nil, nil
	}
	return lockFirstGuest(guests.SelectGuests(tx, order.Event.ID).Scopes(guests.FilterByUser(user)))
}

// lockFirstGuest returns the id of the oldest match of query, or nil. The lock keeps a reissue from changing that id.
func lockFirstGuest(query *gorm.DB) (*uuid.UUID, error) {
	var guest struct{ ID *uuid.UUID }
	err := query.Clauses(database.ForKeyShare).Select("id").Order("created_at, id").Limit(1).Scan(&guest).Error
	if err != nil {
		return nil, fmt.Errorf("find the guest of a gift: %w", err)
	}
	return guest.ID, nil
}

// SetThankedAt stores when the gifts of giftIDs were thanked. A nil thankedAt clears it.
func SetThankedAt(tx *gorm.DB, giftIDs []uuid.UUID, thankedAt *time.Time) error {
	err := tx.Model(&Gift{}).Where("id = ANY(?::uuid[])", database.FormatUUIDArray(giftIDs)).Update("thanked_at", thankedAt).Error
	if err != nil {
		return fmt.Errorf("set thanked_at of %d gifts: %w", len(giftIDs), err)
	}
	return nil
}

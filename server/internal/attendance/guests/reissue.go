package guests

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// Reissue is the change of a guest's id.
type Reissue struct {
	EventID    uuid.UUID
	PreviousID uuid.UUID
	CurrentID  uuid.UUID
}

// ReissueHook updates the references to a guest that no foreign key covers, with the list locked.
type ReissueHook func(tx *gorm.DB, reissue Reissue) error

// ReissueGuest revokes a guest's link and pass, and gives them new ones. A pass code is derived from the id, so the
// id changes, and the foreign keys carry the guest's rows along. An id that was already replaced returns its replacement.
func (s *Service) ReissueGuest(ctx context.Context, eventID, guestID uuid.UUID) (Guest, error) {
	return writeList(ctx, s, eventID, func(list LockedList) (Guest, error) {
		guest, err := database.TakeRow[Guest](list.tx.Where("event_id = ? AND id = ?", eventID, guestID), "guest")
		switch {
		case err != nil:
			return Guest{}, err
		case guest.ReplacedByID != nil:
			return GetGuest(list.tx, eventID, *guest.ReplacedByID)
		case guest.RemovedAt != nil:
			return Guest{}, apperror.NotFound("guest")
		}
		return list.reissueGuest(guest)
	})
}

func (l LockedList) reissueGuest(guest Guest) (Guest, error) {
	reissue := Reissue{EventID: l.eventID, PreviousID: guest.ID, CurrentID: uuid.New()}
	if err := applyReissue(l, guest, reissue); err != nil {
		return Guest{}, fmt.Errorf("reissue guest %s: %w", guest.ID, err)
	}
	return GetGuest(l.tx, l.eventID, reissue.CurrentID)
}

func applyReissue(list LockedList, guest Guest, reissue Reissue) error {
	if err := list.replaceLinks([]uuid.UUID{guest.ID}); err != nil {
		return err
	}
	if _, err := list.updateGuests([]uuid.UUID{guest.ID}, map[string]any{"id": reissue.CurrentID}); err != nil {
		return err
	}
	// A gate admits a valid pass that is absent from its list, so the previous id stays as a removed guest.
	tombstone := Guest{
		ID: reissue.PreviousID, ReplacedByID: &reissue.CurrentID, RemovedAt: &list.now,
		Rsvp: api.RsvpDeclined, PartySize: guest.GetPassSize(), MaxPartySize: guest.MaxPartySize,
	}
	if err := list.insertGuests([]Guest{tombstone}); err != nil {
		return err
	}
	for _, hook := range list.reissueHooks {
		if err := hook(list.tx, reissue); err != nil {
			return err
		}
	}
	return nil
}

// LockCurrentVersion returns the guest, removed or not, who has or had guestID. Their id stays as it is until tx ends.
func LockCurrentVersion(tx *gorm.DB, eventID, guestID uuid.UUID) (Guest, error) {
	if err := tx.Exec("SELECT FROM guests WHERE event_id = ? AND id = ? FOR KEY SHARE", eventID, guestID).Error; err != nil {
		return Guest{}, fmt.Errorf("lock guest %s: %w", guestID, err)
	}
	// Only a second statement sees the tombstone of a reissue for which the lock waited.
	guest, err := database.TakeRow[Guest](tx.Where("event_id = ? AND id = ?", eventID, guestID), "guest")
	if err != nil || guest.ReplacedByID == nil {
		return guest, err
	}
	return LockCurrentVersion(tx, eventID, *guest.ReplacedByID)
}

// GetSuccessorID returns the guest whose pass took the place of this one in a reissue or a transfer, or nil.
func (g Guest) GetSuccessorID() *uuid.UUID {
	return cmp.Or(g.ReplacedByID, g.TransferredToID)
}

// FindWithReplacements returns the event's guests and tombstones among guestIDs, and all successors of those tombstones.
func FindWithReplacements(db *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID) ([]Guest, error) {
	if len(guestIDs) == 0 {
		return nil, nil
	}
	var rows []Guest
	// With the array of FilterByIDs, PostgreSQL would plan this statement again for every scan.
	if err := db.Where("event_id = ? AND id IN ?", eventID, guestIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read %d guests of event %s: %w", len(guestIDs), eventID, err)
	}
	var replacementIDs []uuid.UUID
	for _, guest := range rows {
		if successorID := guest.GetSuccessorID(); successorID != nil {
			replacementIDs = append(replacementIDs, *successorID)
		}
	}
	replacements, err := FindWithReplacements(db, eventID, replacementIDs)
	return append(rows, replacements...), err
}

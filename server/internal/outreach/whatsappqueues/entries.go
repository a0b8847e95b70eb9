package whatsappqueues

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
)

const isInvitedSQL = "(guests.invite_status IN ('queued', 'sent'))"

// entry holds the columns that change as a guest is sent to or skipped.
type entry struct {
	ID        uuid.UUID
	Status    api.QueueEntryStatus
	HandledBy *uuid.UUID
	HandledAt *time.Time
	// PreviousInvite is what Undo gives back to the guest of a sent invitation.
	PreviousInvite guests.InviteSnapshot `gorm:"serializer:json"`
}

// TableName implements GORM's Tabler.
func (entry) TableName() string { return "whatsapp_queue_entries" }

// queuedGuest is a row of selectQueuedGuests.
type queuedGuest struct {
	guests.Guest
	EntryID     uuid.UUID
	EntryStatus api.QueueEntryStatus
	SortIndex   int
}

// StatusChange is one tap on Send, Skip or Undo.
type StatusChange struct {
	EntryID uuid.UUID
	Status  api.QueueEntryStatus
}

// selectQueuedGuests is filterQueuedGuests for a page. The lateral lookup keeps the planner from joining the whole guest list first.
func selectQueuedGuests(db *gorm.DB, event events.Event, queue Queue) *gorm.DB {
	return filterQueuedGuests(db, event, queue).
		Table("whatsapp_queue_entries AS entries, LATERAL (SELECT * FROM guests WHERE id = entries.guest_id LIMIT 1) AS guests").
		Select("guests.*, entries.id AS entry_id, entries.status AS entry_status, entries.sort_index")
}

// filterQueuedGuests keeps the guests of queue who were sent its message or still need it. The caller joins entries.
func filterQueuedGuests(db *gorm.DB, event events.Event, queue Queue) *gorm.DB {
	segment := guests.Segment{SubEventID: queue.SubEventID}
	needsMessage := guests.FilterBySegment(event, segment)(db).
		Where("guests.rsvp = entries.initial_rsvp AND (entries.was_invited OR NOT " + isInvitedSQL + ")")
	if !queue.isForInvitations() {
		needsMessage = guestlists.FilterWithin(event, segment, api.GuestFilter(*queue.Audience))(db)
	}
	return invitations.SelectInvitees(db, event.ID).Where("entries.queue_id = ?", queue.ID).Where(needsMessage.Or("entries.status = 'sent'"))
}

// SetEntryStatus applies change to a guest of queue, and returns their entry.
func (s *Service) SetEntryStatus(ctx context.Context, access events.Access, queue Queue, key uuid.UUID, change StatusChange) (api.QueueEntry, error) {
	event := access.Event
	if err := event.CheckAction(queue.getEventAction()); err != nil {
		return api.QueueEntry{}, err
	}
	var row queuedGuest
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.NewRequest("queue-entries:"+event.ID.String(), &key, change))
		if err != nil {
			return err
		}
		list, err := s.Guests.LockList(tx, event.ID)
		if err != nil {
			return err
		}
		if row, err = getQueuedGuest(tx, event, queue, change.EntryID); err != nil {
			return err
		}
		stored := entry{ID: change.EntryID}
		if err := tx.Take(&stored).Error; err != nil {
			return fmt.Errorf("read queue entry %s: %w", change.EntryID, err)
		}
		if !stored.canChange(access.User.ID, change.Status, isReplay) {
			return apperror.Conflict("already_sent", row.Name+" was already sent this from another phone.")
		}
		if err := stored.updateGuest(list, queue, row.Guest, change.Status); err != nil {
			return err
		}
		if row.Guest, err = guests.GetGuest(tx, event.ID, row.ID); err != nil { // An invitation can have replaced the link.
			return err
		}
		stored.Status, stored.HandledBy, stored.HandledAt = change.Status, &access.User.ID, new(s.Clock.Now())
		return tx.Select("*").Updates(&stored).Error
	})
	if err != nil {
		return api.QueueEntry{}, err
	}
	row.EntryStatus = change.Status
	return s.toEntryResponse(event, queue, row), nil
}

func getQueuedGuest(tx *gorm.DB, event events.Event, queue Queue, entryID uuid.UUID) (queuedGuest, error) {
	row, err := database.TakeRow[queuedGuest](selectQueuedGuests(tx, event, queue).Where("entries.id = ?", entryID), "guest")
	if apperror.HasKind(err, apperror.KindNotFound) {
		return row, apperror.Conflict("not_in_queue", "This guest no longer needs this message, so we moved on.")
	}
	return row, err
}

// canChange lets only its sender change a sent entry, and send it again only by repeating the same request.
func (e *entry) canChange(userID uuid.UUID, status api.QueueEntryStatus, isReplay bool) bool {
	if e.Status != api.QueueEntryStatusSent {
		return true
	}
	return *e.HandledBy == userID && (status != api.QueueEntryStatusSent || isReplay)
}

// updateGuest records the chat on guest when the entry becomes sent, and undoes an invitation when it stops being sent.
func (e *entry) updateGuest(list guests.LockedList, queue Queue, guest guests.Guest, status api.QueueEntryStatus) error {
	wasSent, isSent := e.Status == api.QueueEntryStatusSent, status == api.QueueEntryStatusSent
	switch {
	case !queue.isForInvitations() && isSent:
		return list.MarkLinkOnWhatsApp(guest.ID)
	case !queue.isForInvitations():
		return nil
	case isSent && !wasSent:
		e.PreviousInvite = guest.GetInviteSnapshot()
		return invitations.MarkSentByWhatsApp(list, guest)
	case wasSent && !isSent && optional.GetOr(guest.InviteChannel, "") == api.InviteChannelWhatsapp: // A later SMS or email stands.
		return list.RestoreInviteSnapshot(guest.ID, e.PreviousInvite)
	default:
		return nil
	}
}

package deliveries

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

// retry is a message that did not arrive, with its guest as they are now.
type retry struct {
	message notify.Message
	guest   guests.Guest
}

// RetryBatch sends a batch's failed and unreachable messages to the guests' current contacts.
func (s *Service) RetryBatch(ctx context.Context, event events.Event, batchID, key uuid.UUID) (api.MessageCounts, error) {
	count := func(tx *gorm.DB, _ uuid.UUID) (api.MessageCounts, error) { return countOutcomes(tx, event.ID, batchID) }
	send := func(tx *gorm.DB, _ uuid.UUID) (api.MessageCounts, error) {
		if _, err := s.Guests.LockList(tx, event.ID); err != nil {
			return api.MessageCounts{}, err
		}
		retries, err := s.collectRetries(tx, event, batchID)
		if err != nil {
			return api.MessageCounts{}, err
		}
		if err := s.sendRetries(tx, event, batchID, retries); err != nil {
			return api.MessageCounts{}, err
		}
		return countOutcomes(tx, event.ID, batchID)
	}
	return idempotency.RunOnce(ctx, s.DB, idempotency.NewRequest("message-retries:"+event.ID.String(), &key, batchID), send, count)
}

// collectRetries returns the batch's unsent messages that are still current, and marks the others stale.
func (s *Service) collectRetries(tx *gorm.DB, event events.Event, batchID uuid.UUID) ([]retry, error) {
	var unsent []guestMessage
	if err := notify.SelectGuestOutcomes(tx, event.ID, batchID).Where("status IN ('failed', 'unreachable')").Find(&unsent).Error; err != nil {
		return nil, fmt.Errorf("read unsent messages of batch %s: %w", batchID, err)
	}
	guestByID, err := findGuests(tx, unsent)
	if err != nil {
		return nil, err
	}
	var retries []retry
	staleIDsByCause := map[string][]uuid.UUID{}
	for _, row := range unsent {
		guest := guestByID[*row.GuestID]
		if cause := describeStaleness(row.Message, event, guest, s.Clock.Now()); cause != "" {
			staleIDsByCause[cause] = append(staleIDsByCause[cause], row.ID)
		} else {
			retries = append(retries, retry{row.Message, guest})
		}
	}
	for cause, messageIDs := range staleIDsByCause {
		if err := s.Notify.MarkStale(tx, cause, messageIDs...); err != nil {
			return nil, err
		}
	}
	return retries, nil
}

func (s *Service) sendRetries(tx *gorm.DB, event events.Event, batchID uuid.UUID, retries []retry) error {
	if len(retries) == 0 {
		return nil
	}
	first := retries[0].message
	if first.Kind == notify.KindInvitation {
		guestIDs := database.MapRows(retries, func(current retry) uuid.UUID { return current.guest.ID })
		return s.Invitations.RetryInvitations(tx, event, batchID, guestIDs, api.MessageChannel(first.Route))
	}
	dispatch := event.NewDispatch(first.Kind)
	dispatch.BatchID, dispatch.Route, dispatch.StaleAt = batchID, first.Route, first.StaleAt
	_, err := s.Notify.SendMessages(tx, dispatch, database.MapRows(retries, func(current retry) notify.Recipient {
		// The stored text of a pass can link to its buyer's order, which must not follow a contact that the host has typed.
		if current.message.Kind == notify.KindPass {
			return current.guest.ToRecipient(s.Guests.BuildPassContent(event, current.guest))
		}
		return current.guest.ToRecipient(current.guest.RefreshLinks(event, current.message.Content))
	})...)
	return err
}

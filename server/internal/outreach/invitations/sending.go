package invitations

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

// invitationBatch holds the counts of one send, which a repeated Idempotency-Key returns again.
type invitationBatch struct {
	ID               uuid.UUID
	QueuedCount      int
	UnreachableCount int
}

// SendInvitations queues one invitation for each guest that input selects, and saves its message on the event.
func (s *Service) SendInvitations(ctx context.Context, event events.Event, key uuid.UUID, input api.SendInvitationsInput) (api.SendInvitationsResult, error) {
	request := idempotency.NewRequest("invitations:"+event.ID.String(), &key, input)
	batch, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, batchID uuid.UUID) (invitationBatch, error) {
		if input.GuestIds != nil {
			if err := guests.CheckSelection(tx, event.ID, *input.GuestIds); err != nil {
				return invitationBatch{}, err
			}
		}
		if input.Message != nil {
			event.InvitationMessage = text.CleanParagraphs(*input.Message)
			if err := events.SetInvitationMessage(tx, event.ID, event.InvitationMessage); err != nil {
				return invitationBatch{}, err
			}
		}
		return s.inviteGuests(tx, event, batchID, input.Channel, filterRecipients(event, input))
	})
	return api.SendInvitationsResult{BatchID: batch.ID, QueuedCount: batch.QueuedCount, UnreachableCount: batch.UnreachableCount}, err
}

// RetryInvitations invites those of guestIDs who still have neither an invitation nor a reply, as part of batchID.
func (s *Service) RetryInvitations(tx *gorm.DB, event events.Event, batchID uuid.UUID, guestIDs []uuid.UUID, channel api.MessageChannel) error {
	_, err := s.inviteGuests(tx, event, batchID, channel, func(query *gorm.DB) *gorm.DB {
		return guests.FilterByIDs(guestIDs)(query).Where(guestlists.IsUnsentSQL)
	})
	return err
}

// GetProgress counts the invitations of segment by status.
func (s *Service) GetProgress(ctx context.Context, event events.Event, segment guests.Segment) (api.InvitationProgress, error) {
	db := s.DB.WithContext(ctx)
	progress, err := guestlists.CountInvitations(SelectInvitees(db, event.ID).Scopes(guests.FilterBySegment(event, segment)), event.ID)
	if err != nil || progress.QueuedCount == 0 {
		return progress, err
	}
	progress.IsDelayed, err = notify.IsRetrying(db, event.ID, notify.KindInvitation)
	return progress, err
}

// RecordDelivery implements notify.OutcomeHandler. It marks the outcome of an invitation on its guest.
func (s *Service) RecordDelivery(tx *gorm.DB, message notify.Message, outcome notify.Outcome) error {
	list, err := s.Guests.LockList(tx, *message.EventID)
	if err != nil {
		return err
	}
	// A message that was withdrawn during the call carried a link that no longer works.
	if isQueued, err := notify.IsQueued(tx, message.ID); !isQueued || err != nil {
		return err
	}
	state := guests.InviteState{Status: api.InviteStatusFailed, Channel: api.InviteChannel(message.Channel), Error: outcome.Cause}
	if outcome.Status == api.MessageStatusSent {
		state.Status = api.InviteStatusSent
	}
	return list.EndQueuedInvitation(*message.GuestID, state)
}

func (s *Service) inviteGuests(
	tx *gorm.DB, event events.Event, batchID uuid.UUID, channel api.MessageChannel, filter guests.Scope,
) (invitationBatch, error) {
	if err := s.checkCanSend(event, channel); err != nil {
		return invitationBatch{}, err
	}
	list, err := s.Guests.LockList(tx, event.ID)
	if err != nil {
		return invitationBatch{}, err
	}
	selected, err := s.prepareRecipients(tx, list, event.ID, channel, filter)
	if err != nil {
		return invitationBatch{}, fmt.Errorf("read guests to invite to event %s: %w", event.ID, err)
	}
	dispatch := event.NewDispatch(notify.KindInvitation)
	dispatch.BatchID, dispatch.Route = batchID, notify.Route(channel)
	summary, err := s.Notify.SendMessages(tx, dispatch, database.MapRows(selected, func(guest guests.Guest) notify.Recipient {
		return guest.ToRecipient(s.buildInvitationContent(event, guest, channel))
	})...)
	if err != nil {
		return invitationBatch{}, err
	}
	batch := invitationBatch{ID: batchID, QueuedCount: summary.ReachedCount, UnreachableCount: summary.UnreachableCount}
	return batch, markGuests(list, selected, channel, summary)
}

func (s *Service) checkCanSend(event events.Event, channel api.MessageChannel) error {
	if err := event.CheckAction(api.EventActionInvite); err != nil {
		return err
	}
	if channel == api.MessageChannelEmail {
		return nil
	}
	return s.Notify.CheckSMSAvailable()
}

// markGuests marks each of selected as queued, or as unreachable with the cause in summary.
func markGuests(list guests.LockedList, selected []guests.Guest, channel api.MessageChannel, summary notify.Summary) error {
	var queuedIDs []uuid.UUID
	unreachableIDsByCause := map[string][]uuid.UUID{}
	for _, guest := range selected {
		if cause, isUnreachable := summary.CauseByGuestID[guest.ID]; isUnreachable {
			unreachableIDsByCause[cause] = append(unreachableIDsByCause[cause], guest.ID)
		} else {
			queuedIDs = append(queuedIDs, guest.ID)
		}
	}
	for cause, guestIDs := range unreachableIDsByCause {
		if err := list.MarkUnreachable(guestIDs, cause); err != nil {
			return err
		}
	}
	return list.SetInviteState(queuedIDs, guests.InviteState{Status: api.InviteStatusQueued, Channel: api.InviteChannel(channel)})
}

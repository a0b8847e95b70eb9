package invitations

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

const (
	// MessageKind marks the messages whose outcome RecordDelivery stores.
	MessageKind = "invitation"
	// invitationPushKind has no outcome handler, so a failed push never marks the guest.
	invitationPushKind = "invitation_push"
)

type invitationBatch struct {
	ID uuid.UUID
	api.SendInvitationsResult
}

// SendInvitations queues one invitation for each guest that input selects.
func (s *Service) SendInvitations(ctx context.Context, event events.Event, key uuid.UUID, input api.SendInvitationsInput) (api.SendInvitationsResult, error) {
	if input.Message != nil {
		event.InvitationMessage = text.CleanParagraphs(*input.Message)
	}
	request := idempotency.Request{Scope: "invitations:" + event.ID.String(), Key: key, Body: input}
	batch, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, batchID uuid.UUID) (invitationBatch, error) {
		result, err := s.inviteGuests(tx, event, input)
		return invitationBatch{batchID, result}, err
	})
	return batch.SendInvitationsResult, err
}

// GetProgress counts the invitations of segment by status.
func (s *Service) GetProgress(ctx context.Context, eventID uuid.UUID, segment guests.Segment) (api.InvitationProgress, error) {
	var progress api.InvitationProgress
	err := SelectInvitees(s.DB.WithContext(ctx), eventID).Scopes(guests.FilterBySegment(segment)).Select(`
		count(*) FILTER (WHERE invite_status = 'queued') AS queued_count,
		count(*) FILTER (WHERE invite_status = 'sent') AS sent_count,
		count(*) FILTER (WHERE invite_status = 'failed') AS failed_count,
		count(phone) FILTER (WHERE ` + isUnsentSQL + `) AS unsent_with_phone_count,
		count(email) FILTER (WHERE ` + isUnsentSQL + `) AS unsent_with_email_count`).Scan(&progress).Error
	return progress, err
}

func (s *Service) inviteGuests(tx *gorm.DB, event events.Event, input api.SendInvitationsInput) (result api.SendInvitationsResult, err error) {
	if err := s.checkCanSend(event, input.Channel); err != nil {
		return result, err
	}
	list, err := s.Guests.LockList(tx, event.ID)
	if err != nil {
		return result, err
	}
	selected, err := findInvitationRecipients(tx, event.ID, input)
	if err != nil {
		return result, err
	}
	reachable, err := s.markUnreachable(list, selected, input.Channel)
	if err != nil {
		return result, err
	}
	queued := guests.InviteState{Status: api.InviteStatusQueued, Channel: api.InviteChannel(input.Channel)}
	if err := list.SetInviteState(guests.CollectIDs(reachable), queued); err != nil {
		return result, err
	}
	result = api.SendInvitationsResult{QueuedCount: len(reachable), UnreachableCount: len(selected) - len(reachable)}
	return result, s.queueInvitations(tx, event, reachable, input.Channel)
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

// markUnreachable marks the guests who cannot receive a message on channel as failed, and returns the others.
func (s *Service) markUnreachable(list guests.LockedList, selected []guests.Guest, channel api.MessageChannel) ([]guests.Guest, error) {
	var reachable []guests.Guest
	failedIDsByCause := map[string][]uuid.UUID{}
	for _, guest := range selected {
		err := s.CheckReachable(guest, channel)
		if err == nil {
			reachable = append(reachable, guest)
		} else if guest.InviteStatus != api.InviteStatusSent { // An invitation that arrived on another channel stands.
			cause := describeFailure(err)
			failedIDsByCause[cause] = append(failedIDsByCause[cause], guest.ID)
		}
	}
	for cause, guestIDs := range failedIDsByCause {
		failed := guests.InviteState{Status: api.InviteStatusFailed, Channel: api.InviteChannel(channel), Error: cause}
		if err := list.SetInviteState(guestIDs, failed); err != nil {
			return nil, err
		}
	}
	return reachable, nil
}

func (s *Service) queueInvitations(tx *gorm.DB, event events.Event, recipients []guests.Guest, channel api.MessageChannel) error {
	messages := database.MapRows(recipients, func(guest guests.Guest) notify.Message {
		message := s.buildInvitationMessage(event, guest, channel)
		message.Kind, message.ReferenceID, message.EventID = MessageKind, &guest.ID, &event.ID
		return message
	})
	if err := s.ReserveSMS(tx, event, messages); err != nil {
		return err
	}
	if err := s.Notify.QueueMessages(tx, messages...); err != nil {
		return err
	}
	return s.QueuePushes(tx, recipients, notify.Message{
		Kind: invitationPushKind, EventID: &event.ID, Subject: "You’re invited to " + event.Title, Body: DescribeTimeAndVenue(event),
	})
}

// RecordDelivery marks the outcome of an invitation on its guest.
func (s *Service) RecordDelivery(tx *gorm.DB, message notify.Message, deliveryError error) error {
	var guest guests.Guest
	if err := tx.Select("id", "event_id").Where("id = ?", message.ReferenceID).Take(&guest).Error; err != nil {
		return err
	}
	list, err := s.Guests.LockList(tx, guest.EventID)
	if err != nil {
		return err
	}
	state := guests.InviteState{Status: api.InviteStatusSent, Channel: api.InviteChannel(message.Channel)}
	if deliveryError != nil {
		state.Status, state.Error = api.InviteStatusFailed, describeFailure(deliveryError)
	}
	return list.SetInviteState([]uuid.UUID{guest.ID}, state)
}

// describeFailure returns the cause that the host sees. A provider's own error text stays in the log.
func describeFailure(err error) string {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return appError.Message
	}
	return "We couldn’t deliver it. Check the contact and try again."
}

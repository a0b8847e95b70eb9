package invitations

import (
	"cmp"
	"context"
	"maps"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// RecordRsvp records the reply of the guest who holds a personal link.
func (s *Service) RecordRsvp(ctx context.Context, token string, input api.ReplyInput) (Invitation, error) {
	invitation, err := s.GetInvitation(ctx, token)
	if err != nil {
		return Invitation{}, err
	}
	if err := invitation.Event.CheckAction(api.EventActionReply); err != nil {
		return Invitation{}, err
	}
	if input.Rsvp == api.RsvpAccepted && invitation.Guest.HasInvitation() && !invitation.Guest.NeedsTicket {
		if err := invitation.Guest.CheckHasSubEvents(invitation.Event); err != nil {
			return Invitation{}, err
		}
	}

	var guest guests.Guest
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		guest, err = s.storeReply(tx, invitation, input)
		return err
	})
	if err != nil {
		return Invitation{}, err
	}
	return s.buildInvitation(s.DB.WithContext(ctx), guests.NarrowEvent(invitation.Event, guest), guest)
}

func (s *Service) storeReply(tx *gorm.DB, invitation Invitation, input api.ReplyInput) (guests.Guest, error) {
	list, err := s.Guests.LockList(tx, invitation.Event.ID)
	if err != nil {
		return guests.Guest{}, err
	}
	if invitation.Event.IsPastReplyBy() || invitation.Event.HasSeveralSubEvents() {
		if input, err = restrictReply(tx, invitation, input); err != nil {
			return guests.Guest{}, err
		}
	}
	guest, err := list.RecordReplies(invitation.Guest.ID, input.Rsvp, input.PartySize, input.SubEventReplies)
	if err != nil {
		return guests.Guest{}, err
	}
	return questions.RecordAnswers(tx, list, guest, input.Answers)
}

// restrictReply applies the guest's check-ins and the reply-by day to input. The caller holds the list's lock.
func restrictReply(tx *gorm.DB, invitation Invitation, input api.ReplyInput) (_ api.ReplyInput, err error) {
	if invitation.Guest, err = guests.GetGuest(tx, invitation.Event.ID, invitation.Guest.ID); err != nil {
		return input, err
	}
	if err := checkins.LoadCheckIns(tx, &invitation.Guest); err != nil {
		return input, err
	}
	if input.SubEventReplies, err = invitation.acceptCheckedInSubEvents(input); err != nil {
		return input, err
	}
	return input, invitation.checkReplyBy(input)
}

// acceptCheckedInSubEvents returns the sub-event replies of input with an acceptance for each that has
// admitted the guest, so that a plain decline on Saturday leaves Friday as it was.
func (i Invitation) acceptCheckedInSubEvents(input api.ReplyInput) (api.SubEventReplies, error) {
	checkedInIDs, fallback := i.ListCheckedInSubEventIDs(), api.RsvpAccepted
	if len(checkedInIDs) == len(i.Event.SubEvents) { // No other sub-event is left for input.Rsvp to answer.
		fallback = input.Rsvp
	}
	replies := api.SubEventReplies{}
	maps.Copy(replies, input.SubEventReplies)
	for _, subEventID := range checkedInIDs {
		if cmp.Or(replies[subEventID.String()], fallback) != api.RsvpAccepted {
			return nil, apperror.Conflict("already_checked_in", "You’re already checked in.")
		}
		replies[subEventID.String()] = api.RsvpAccepted
	}
	return replies, nil
}

// checkReplyBy refuses a reply that adds people to a sub-event after the reply-by day.
func (i Invitation) checkReplyBy(input api.ReplyInput) error {
	isPartyLarger := optional.GetOr(input.PartySize, 0) > i.Guest.PartySize
	for _, subEvent := range i.Event.ListSubEvents() {
		isAccepted := cmp.Or(input.SubEventReplies[subEvent.ID.String()], input.Rsvp) == api.RsvpAccepted
		if isAccepted && (isPartyLarger || !i.CanAccept(subEvent.ID)) {
			return i.Event.CheckRepliesOpen()
		}
	}
	return nil
}

package invitations

import (
	"cmp"
	"context"
	"slices"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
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
	if err := checkReplyBy(tx, invitation, input); err != nil {
		return guests.Guest{}, err
	}
	guest, err := list.RecordReplies(invitation.Guest.ID, input.Rsvp, input.PartySize, input.SubEventReplies)
	if err != nil {
		return guests.Guest{}, err
	}
	return questions.RecordAnswers(tx, list, guest, input.Answers)
}

// checkReplyBy refuses a reply that adds people to a sub-event after the reply-by day. The caller holds the list's lock.
func checkReplyBy(tx *gorm.DB, invitation Invitation, input api.ReplyInput) (err error) {
	if !invitation.Event.IsPastReplyBy() {
		return nil
	}
	if invitation.Guest, err = guests.GetGuest(tx, invitation.Event.ID, invitation.Guest.ID); err != nil {
		return err
	}
	if err := checkins.LoadCheckIns(tx, &invitation.Guest); err != nil {
		return err
	}
	isPartyLarger, checkedInIDs := optional.GetOr(input.PartySize, 0) > invitation.Guest.PartySize, invitation.ListCheckedInSubEventIDs()
	for _, subEvent := range invitation.Event.ListSubEvents() {
		isAccepted := cmp.Or(input.SubEventReplies[subEvent.ID.String()], input.Rsvp) == api.RsvpAccepted || slices.Contains(checkedInIDs, subEvent.ID)
		if isAccepted && (isPartyLarger || !invitation.CanAccept(subEvent.ID)) {
			return invitation.Event.CheckRepliesOpen()
		}
	}
	return nil
}

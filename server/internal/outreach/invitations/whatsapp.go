package invitations

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// CreateWhatsAppLink returns the link that opens a chat with the guest's invitation prefilled, and marks it as sent.
func (s *Service) CreateWhatsAppLink(ctx context.Context, event events.Event, guestID uuid.UUID) (string, error) {
	if err := event.CheckAction(api.EventActionInvite); err != nil {
		return "", err
	}
	guest, err := guests.GetGuest(s.DB.WithContext(ctx), event.ID, guestID)
	if err != nil {
		return "", err
	}
	if !guest.HasInvitation() {
		return "", apperror.Conflict("not_approved", "Approve this guest’s request first.")
	}
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		list, err := s.Guests.LockList(tx, event.ID)
		if err != nil {
			return err
		}
		if err := MarkSentByWhatsApp(list, guest); err != nil {
			return err
		}
		guest, err = guests.GetGuest(tx, event.ID, guestID)
		return err
	})
	return contact.BuildWhatsAppURL(text.FromOptional(guest.Phone), s.buildPlainInvitation(event, guest)), err
}

// MarkSentByWhatsApp counts the invitation of guest as sent from now, because WhatsApp reports nothing back.
func MarkSentByWhatsApp(list guests.LockedList, guest guests.Guest) error {
	if _, err := list.ReplaceUnverifiedLinks(guest); err != nil {
		return err
	}
	if err := list.MarkLinkOnWhatsApp(guest.ID); err != nil {
		return err
	}
	return list.SetInviteState([]uuid.UUID{guest.ID}, guests.InviteState{Status: api.InviteStatusSent, Channel: api.InviteChannelWhatsapp})
}

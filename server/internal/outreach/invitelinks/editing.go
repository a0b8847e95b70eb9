package invitelinks

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/slug"
	"ariya/internal/platform/text"
)

// maxLinkCount links, the main one included, fit one page of the list.
const maxLinkCount = 50

// CreateMainLink is the events.Hook that gives a new event its main link.
func CreateMainLink(tx *gorm.DB, eventID uuid.UUID) error {
	link := newLink(eventID, uuid.New())
	link.IsMain = true
	if err := tx.Create(&link).Error; err != nil {
		return fmt.Errorf("create main invite link of event %s: %w", eventID, err)
	}
	return nil
}

// CreateLink adds a link with its own limits.
func (s *Service) CreateLink(ctx context.Context, event events.Event, key *uuid.UUID, input api.InviteLinkInput) (InviteLink, error) {
	request := idempotency.NewRequest("invite-links:"+event.ID.String(), key, input)
	return idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, linkID uuid.UUID) (InviteLink, error) {
		if err := event.CheckAction(api.EventActionEdit); err != nil {
			return InviteLink{}, err
		}
		if _, err := s.Guests.LockList(tx, event.ID); err != nil {
			return InviteLink{}, err
		}
		var linkCount int64
		if err := selectLinks(tx, event.ID).Count(&linkCount).Error; err != nil {
			return InviteLink{}, err
		}
		if linkCount >= maxLinkCount {
			return InviteLink{}, apperror.Conflict("link_limit", fmt.Sprintf("An event can have at most %d invite links.", maxLinkCount))
		}
		return newLink(event.ID, linkID).withChanges(api.InviteLinkChanges{
			GroupName: input.GroupName, SeatLimit: input.SeatLimit, MaxPartySize: input.MaxPartySize, RequireApproval: input.RequireApproval,
		}), nil
	})
}

// UpdateLink changes the fields that changes sets. It changes no guest who has replied.
func (s *Service) UpdateLink(ctx context.Context, eventID, linkID uuid.UUID, changes api.InviteLinkChanges) (InviteLink, error) {
	return s.writeLink(ctx, eventID, linkID, func(tx *gorm.DB, link *InviteLink) error {
		*link = link.withChanges(changes)
		return tx.Select("group_name", "seat_limit", "max_party_size", "require_approval", "is_closed").Updates(link).Error
	})
}

// ReplaceLink gives a link a new token. Its guests, seats and limits stay.
func (s *Service) ReplaceLink(ctx context.Context, eventID, linkID uuid.UUID) (InviteLink, error) {
	return s.writeLink(ctx, eventID, linkID, func(tx *gorm.DB, link *InviteLink) error {
		link.Token = slug.Generate(tokenLength)
		return tx.Select("token").Updates(link).Error
	})
}

// RemoveLink deletes a link other than the main one. Its guests stay.
func (s *Service) RemoveLink(ctx context.Context, eventID, linkID uuid.UUID) error {
	_, err := s.writeLink(ctx, eventID, linkID, func(tx *gorm.DB, link *InviteLink) error {
		if link.IsMain {
			return apperror.Conflict("main_link", "The main link can’t be removed. Close or replace it instead.")
		}
		return tx.Delete(link).Error
	})
	return err
}

// RenameGroup is the guests.GroupRenameHook that keeps later replies in the renamed group.
func RenameGroup(tx *gorm.DB, eventID uuid.UUID, groupName, newName string) error {
	if err := selectLinks(tx, eventID).Where("group_name = ?", groupName).Update("group_name", newName).Error; err != nil {
		return fmt.Errorf("rename group on invite links of event %s: %w", eventID, err)
	}
	return nil
}

// writeLink runs write with the guest list locked, so no reply is recorded under the link's previous state.
func (s *Service) writeLink(ctx context.Context, eventID, linkID uuid.UUID, write func(tx *gorm.DB, link *InviteLink) error) (InviteLink, error) {
	var link InviteLink
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if _, err := s.Guests.LockList(tx, eventID); err != nil {
			return err
		}
		if link, err = GetLink(tx, eventID, linkID); err != nil {
			return err
		}
		return write(tx, &link)
	})
	return link, err
}

func (l InviteLink) withChanges(changes api.InviteLinkChanges) InviteLink {
	l.GroupName = text.CleanLine(optional.GetOr(changes.GroupName, l.GroupName))
	l.MaxPartySize = optional.GetOr(changes.MaxPartySize, l.MaxPartySize)
	l.RequireApproval = optional.GetOr(changes.RequireApproval, l.RequireApproval)
	l.IsClosed = optional.GetOr(changes.IsClosed, l.IsClosed)
	switch {
	case changes.SeatLimit == nil:
	case *changes.SeatLimit == 0:
		l.SeatLimit = nil
	default:
		l.SeatLimit = changes.SeatLimit
	}
	return l
}

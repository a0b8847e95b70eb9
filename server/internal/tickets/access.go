package tickets

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/apperror"
	"ariya/internal/events"
	"ariya/internal/guests"
)

// buyerAccess is a buyer's relation to an event.
type buyerAccess struct {
	event events.Event
	role  api.Role
	// isIdentified is true for a buyer with a session or an invitation link.
	isIdentified bool
	// approvedGuest is the buyer's approved request to attend, while it still needs a ticket.
	approvedGuest *guests.Guest
}

func (a buyerAccess) needsApproval() bool {
	return a.event.RequireApproval && a.role == api.RoleVisitor
}

// GetCatalog returns the tiers that the caller, or the holder of inviteToken, can choose from.
func (s *Service) GetCatalog(ctx context.Context, eventID uuid.UUID, inviteToken string) (api.TicketCatalog, error) {
	access, err := s.authorizeBuyer(ctx, eventID, inviteToken)
	if err != nil {
		return api.TicketCatalog{}, err
	}
	var tiers []Tier
	err = s.DB.WithContext(ctx).Where("event_id = ? AND archived_at IS NULL", eventID).Order("sequence").Find(&tiers).Error
	return api.TicketCatalog{
		Event:         s.events.ToResponse(access.event, access.role),
		Tiers:         s.toTierResponses(tiers, access.event),
		NeedsApproval: access.needsApproval(),
	}, err
}

// authorizeBuyer identifies the buyer by inviteToken or, when that is empty, by the session.
func (s *Service) authorizeBuyer(ctx context.Context, eventID uuid.UUID, inviteToken string) (buyerAccess, error) {
	if inviteToken != "" {
		return s.authorizeInvitation(ctx, eventID, inviteToken)
	}
	caller, err := s.events.Authorize(ctx, eventID, api.PermissionViewEvent)
	if err != nil {
		return buyerAccess{}, err
	}
	access := buyerAccess{event: caller.Event, role: caller.Role, isIdentified: caller.User.ID != uuid.Nil}
	if caller.Role != api.RoleGuest {
		return access, nil
	}
	var approvedGuests []guests.Guest
	err = guests.SelectGuests(s.DB.WithContext(ctx), eventID).Scopes(guests.FilterByUser(caller.User)).
		Where(awaitsTicketSQL).Find(&approvedGuests).Error
	if len(approvedGuests) > 0 {
		access.approvedGuest = &approvedGuests[0]
	}
	return access, err
}

func (s *Service) authorizeInvitation(ctx context.Context, eventID uuid.UUID, inviteToken string) (buyerAccess, error) {
	db := s.DB.WithContext(ctx)
	guest, err := guests.GetGuestByToken(db.Where("event_id = ?", eventID), inviteToken)
	if err != nil {
		return buyerAccess{}, err
	}
	event, err := s.events.GetEvent(db, eventID)
	if err != nil {
		return buyerAccess{}, err
	}

	access := buyerAccess{event: event, role: api.RoleVisitor, isIdentified: true}
	if guest.HasInvitation() && event.WasPublished() {
		access.role = api.RoleGuest
	}
	if access.role == api.RoleVisitor && !event.IsPublic() {
		return buyerAccess{}, apperror.NotFound("event")
	}
	if guest.HasInvitation() && guest.NeedsTicket {
		access.approvedGuest = &guest
	}
	return access, nil
}

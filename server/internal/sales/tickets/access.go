package tickets

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// buyerAccess is a buyer's relation to an event.
type buyerAccess struct {
	event events.Event
	role  api.Role
	// buyerID is the guest of the invitation link or the user of the session. It is uuid.Nil without either.
	buyerID uuid.UUID
	// approvedGuest is the buyer's entry on the guest list, if the host invited or approved them.
	approvedGuest *guests.Guest
}

// withGuest sets the role that guest gives a buyer who is not staff. guest may be nil.
func (a buyerAccess) withGuest(guest *guests.Guest) (buyerAccess, error) {
	switch {
	case guest != nil && guest.IsApproved() && a.event.WasPublished():
		a.role, a.approvedGuest = api.RoleGuest, guest
	case a.event.IsPublic():
		a.role = api.RoleVisitor
	default:
		return buyerAccess{}, apperror.NotFound("event")
	}
	return a, nil
}

// dependsOnGuest reports whether fulfilling the buyer's order has to read approvedGuest again.
func (a buyerAccess) dependsOnGuest() bool {
	return a.approvedGuest != nil && (a.approvedGuest.NeedsTicket || a.event.RequireApproval || !a.event.IsPublic())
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
		Event:         s.Events.ToResponse(access.event, access.role),
		Tiers:         s.toTierResponses(tiers, access.event),
		NeedsApproval: access.needsApproval(),
	}, err
}

// authorizeBuyer identifies the buyer by inviteToken or, when that is empty, by the session.
func (s *Service) authorizeBuyer(ctx context.Context, eventID uuid.UUID, inviteToken string) (buyerAccess, error) {
	if inviteToken != "" {
		return s.authorizeInvitation(ctx, eventID, inviteToken)
	}
	caller, err := s.Events.Authorize(ctx, eventID, api.PermissionViewEvent)
	if err != nil {
		return buyerAccess{}, err
	}
	access := buyerAccess{event: caller.Event, role: caller.Role, buyerID: caller.User.ID}
	if caller.Role != api.RoleGuest {
		return access, nil
	}
	var ownGuests []guests.Guest
	err = guests.SelectGuests(s.DB.WithContext(ctx), eventID).Scopes(guests.FilterByUser(caller.User)).
		Order("needs_ticket DESC, created_at").Find(&ownGuests).Error
	if err != nil {
		return buyerAccess{}, err
	}
	if index := slices.IndexFunc(ownGuests, guests.Guest.IsApproved); index >= 0 {
		return access.withGuest(&ownGuests[index])
	}
	return access.withGuest(nil)
}

func (s *Service) authorizeInvitation(ctx context.Context, eventID uuid.UUID, inviteToken string) (buyerAccess, error) {
	db := s.DB.WithContext(ctx)
	guest, err := guests.GetGuestByToken(db.Where("event_id = ?", eventID), inviteToken)
	if err != nil {
		return buyerAccess{}, err
	}
	event, err := s.Events.GetEvent(db, eventID)
	if err != nil {
		return buyerAccess{}, err
	}
	return buyerAccess{event: event, buyerID: guest.ID}.withGuest(&guest)
}

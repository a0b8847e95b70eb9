package tickets

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// buyerAccess is a buyer's relation to an event.
type buyerAccess struct {
	event events.Event
	role  api.Role
	// buyerID identifies the invitation link, the session or the verified contact. It is uuid.Nil without any.
	buyerID uuid.UUID
	// ownGuests are the buyer's entries on the guest list that the host invited or approved.
	ownGuests []guests.Guest
}

// withGuests sets the role that entries give a buyer who is not staff.
func (a buyerAccess) withGuests(entries ...guests.Guest) (buyerAccess, error) {
	a.ownGuests = slices.DeleteFunc(entries, func(entry guests.Guest) bool { return !entry.IsApproved() })
	a.role = a.event.GetAttendeeRole(len(a.ownGuests) > 0)
	if !a.event.IsVisibleTo(a.role) {
		return buyerAccess{}, apperror.NotFound("event")
	}
	return a, nil
}

// dependsOnGuest reports whether the buyer's order needs the first of ownGuests to stay approved.
func (a buyerAccess) dependsOnGuest() bool {
	return len(a.ownGuests) > 0 && (a.ownGuests[0].NeedsTicket || a.event.RequireApproval || !a.event.IsPublic())
}

// listHolderIDs returns the ownGuests that may take a ticket. An unverified reply takes one only through its own link,
// because a stranger may have that link and its pass.
func (a buyerAccess) listHolderIDs() []uuid.UUID {
	guestIDs := []uuid.UUID{}
	for _, entry := range a.ownGuests {
		if !entry.IsContactUnverified || entry.ID == a.buyerID {
			guestIDs = append(guestIDs, entry.ID)
		}
	}
	return guestIDs
}

func (a buyerAccess) needsApproval() bool {
	return a.event.RequireApproval && a.role == api.RoleVisitor
}

// findGuestName returns nil for a buyer with no entry, or with several, as in a family.
func (a buyerAccess) findGuestName() *string {
	if len(a.ownGuests) != 1 {
		return nil
	}
	return &a.ownGuests[0].Name
}

// GetCatalog returns the tiers that the caller, or the holder of inviteToken, can choose from.
func (s *Service) GetCatalog(ctx context.Context, eventID uuid.UUID, inviteToken string) (api.TicketCatalog, error) {
	access, err := s.authorizeBuyer(ctx, eventID, inviteToken)
	if err != nil {
		return api.TicketCatalog{}, err
	}
	asked, err := questions.ListAsked(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return api.TicketCatalog{}, err
	}
	var tiers []Tier
	err = s.DB.WithContext(ctx).Where("event_id = ? AND archived_at IS NULL", eventID).Order("sequence").Find(&tiers).Error
	return api.TicketCatalog{
		Event:         s.Events.ToResponse(access.narrowToVisible(), access.role),
		Tiers:         s.toTierResponses(tiers, access.narrowToPurchasable()),
		NeedsApproval: access.needsApproval(),
		GuestName:     access.findGuestName(),
		Questions:     asked,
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
	return access.withGuests(ownGuests...)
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
	return buyerAccess{event: event, buyerID: guest.ID}.withGuests(guest)
}

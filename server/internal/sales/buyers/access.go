// Package buyers decides who may order tickets and products, and validates their details.
package buyers

import (
	"context"
	"path"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
)

const invitationPathPrefix = "/i/"

// Service authorizes buyers.
type Service struct {
	DB     *gorm.DB
	Events *events.Service
}

// Access is a buyer's relation to an event.
type Access struct {
	Event events.Event
	Role  api.Role
	// BuyerID identifies the invitation link, the session or the verified contact. It is uuid.Nil without any.
	BuyerID uuid.UUID
	// OwnGuests are the buyer's entries on the guest list that the host invited or approved.
	OwnGuests []guests.Guest
}

// withGuests sets the role that entries give a buyer who is not staff.
func (a Access) withGuests(entries ...guests.Guest) (Access, error) {
	a.OwnGuests = slices.DeleteFunc(entries, func(entry guests.Guest) bool { return !entry.IsApproved() })
	a.Role = a.Event.GetAttendeeRole(len(a.OwnGuests) > 0)
	if !a.Event.IsVisibleTo(a.Role) {
		return Access{}, apperror.NotFound("event")
	}
	return a, nil
}

// NeedsApproval reports whether the host must approve the buyer before an order.
func (a Access) NeedsApproval() bool {
	return a.Event.RequireApproval && a.Role == api.RoleVisitor
}

// FindGuestName returns nil for a buyer with no entry, or with several, as in a family.
func (a Access) FindGuestName() *string {
	if len(a.OwnGuests) != 1 {
		return nil
	}
	return &a.OwnGuests[0].Name
}

// ListTrustedGuests returns the OwnGuests that an order may be tied to. An unverified reply counts only through its own link,
// because a stranger may have that link.
func (a Access) ListTrustedGuests() []guests.Guest {
	return slices.DeleteFunc(slices.Clone(a.OwnGuests), func(entry guests.Guest) bool { return entry.IsContactUnverified && entry.ID != a.BuyerID })
}

// CheckSalesOpen refuses an order while event does not allow action.
func CheckSalesOpen(event events.Event, action api.EventAction) error {
	switch restriction := event.FindRestriction(action); {
	case restriction == nil:
		return nil
	case restriction.IsTemporary:
		return apperror.Conflict("sales_not_started", restriction.Reason+".")
	default:
		return apperror.Conflict("sales_ended", restriction.Reason+".")
	}
}

// NarrowToVisible returns the event as the buyer sees it without a new ticket.
func (a Access) NarrowToVisible() events.Event {
	return guests.NarrowEvent(a.Event, a.OwnGuests...)
}

// Authorize identifies the buyer by inviteToken or, when that is empty, by the session.
func (s *Service) Authorize(ctx context.Context, eventID uuid.UUID, inviteToken string) (Access, error) {
	if inviteToken != "" {
		return s.authorizeInvitation(ctx, eventID, inviteToken)
	}
	caller, err := s.Events.Authorize(ctx, eventID, api.PermissionViewEvent)
	if err != nil {
		return Access{}, err
	}
	access := Access{Event: caller.Event, Role: caller.Role, BuyerID: caller.User.ID}
	if caller.Role != api.RoleGuest {
		return access, nil
	}
	var ownGuests []guests.Guest
	err = guests.SelectGuests(s.DB.WithContext(ctx), eventID).Scopes(guests.FilterByUser(caller.User)).
		Order("needs_ticket DESC, created_at").Find(&ownGuests).Error
	if err != nil {
		return Access{}, err
	}
	return access.withGuests(ownGuests...)
}

func (s *Service) authorizeInvitation(ctx context.Context, eventID uuid.UUID, inviteToken string) (Access, error) {
	db := s.DB.WithContext(ctx)
	guest, err := guests.GetGuestByToken(db.Where("event_id = ?", eventID), inviteToken)
	if err != nil {
		return Access{}, err
	}
	event, err := s.Events.GetEvent(db, eventID)
	if err != nil {
		return Access{}, err
	}
	return Access{Event: event, BuyerID: guest.ID}.withGuests(guest)
}

// FindUserID returns the signed-in buyer, or nil.
func FindUserID(ctx context.Context) *uuid.UUID {
	if user, isSignedIn := auth.FindCaller(ctx); isSignedIn {
		return &user.ID
	}
	return nil
}

// BuildPagePath returns the path of an event's sales page, such as "tickets". inviteToken may be empty.
func BuildPagePath(eventID uuid.UUID, inviteToken, pageName string) string {
	if inviteToken != "" {
		return invitationPathPrefix + inviteToken + "/" + pageName
	}
	return "/e/" + eventID.String() + "/" + pageName
}

// CheckOrigin is the payments.OriginChecker of a path from BuildPagePath.
func (s *Service) CheckOrigin(ctx context.Context, payment payments.Payment) error {
	inviteToken, isInvitation := strings.CutPrefix(path.Dir(payment.OriginPath), invitationPathPrefix)
	if !isInvitation {
		inviteToken = ""
	}
	_, err := s.Authorize(ctx, payment.EventID, inviteToken)
	return err
}

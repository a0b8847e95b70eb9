package events

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

var coHostPermissions = []api.Permission{
	api.PermissionViewEvent, api.PermissionManageEvent, api.PermissionManageGuests, api.PermissionManageStaff,
	api.PermissionScanPasses, api.PermissionMarkVendors, api.PermissionManageVendors, api.PermissionManageTickets,
	api.PermissionManageGifts, api.PermissionViewGiftBook, api.PermissionRecordGifts, api.PermissionViewWallet, api.PermissionViewReports,
	api.PermissionManageShop, api.PermissionManageOrders,
}

// permissionsByRole is the one table of rights. The app receives the caller's row with each event.
var permissionsByRole = map[api.Role][]api.Permission{
	api.RoleHost:          append([]api.Permission{api.PermissionManagePayouts}, coHostPermissions...),
	api.RoleCoHost:        coHostPermissions,
	api.RoleChecker:       {api.PermissionViewEvent, api.PermissionScanPasses},
	api.RoleVendorManager: {api.PermissionViewEvent, api.PermissionMarkVendors},
	api.RoleTreasurer:     {api.PermissionViewEvent, api.PermissionViewGiftBook, api.PermissionRecordGifts, api.PermissionViewWallet, api.PermissionManageOrders},
	api.RoleGuest:         {api.PermissionViewEvent},
	api.RoleVisitor:       {api.PermissionViewEvent},
}

// Access is the caller's relation to an event.
type Access struct {
	Event Event
	// User is the zero value for a visitor who is not signed in.
	User auth.User
	Role api.Role
}

// HasPermission reports whether the caller's role grants permission.
func (a Access) HasPermission(permission api.Permission) bool {
	return HasPermission(a.Role, permission)
}

// HasPermission reports whether role grants permission.
func HasPermission(role api.Role, permission api.Permission) bool {
	return slices.Contains(permissionsByRole[role], permission)
}

// IsMember reports whether the caller hosts or staffs the event.
func (a Access) IsMember() bool {
	return a.Role == api.RoleHost || a.isStaff()
}

// GetAttendeeRole returns the role of someone who neither hosts nor staffs the event.
// isInvited is whether the host invited or approved them.
func (e Event) GetAttendeeRole(isInvited bool) api.Role {
	if isInvited && e.WasPublished() {
		return api.RoleGuest
	}
	return api.RoleVisitor
}

// IsVisibleTo reports whether the event exists for role. A private or draft event does not for a visitor.
func (e Event) IsVisibleTo(role api.Role) bool {
	return role != api.RoleVisitor || e.IsPublic()
}

// GuestReplyFinder returns the reply of each of userIDs who is invited to eventID.
// The owner of the guest list implements it, because that package imports this one.
type GuestReplyFinder func(db *gorm.DB, eventID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]api.Rsvp, error)

// Authorize loads the event and the caller's role, and refuses a role without permission.
func (s *Service) Authorize(ctx context.Context, eventID uuid.UUID, permission api.Permission) (Access, error) {
	access, err := s.readAccess(ctx, eventID)
	if err != nil {
		return Access{}, err
	}
	if !access.Event.IsVisibleTo(access.Role) {
		return Access{}, apperror.NotFound("event")
	}
	if !access.HasPermission(permission) {
		return Access{}, apperror.Forbidden("Your role at this event doesn’t allow this.")
	}
	if err := access.checkUsherAccess(); err != nil {
		return Access{}, err
	}
	return access, nil
}

// eventWithStaffRole is an event with one user's staff assignment, if they have one.
type eventWithStaffRole struct {
	Event
	StaffRole *api.Role
}

// readAccess takes one statement for a host or staff, and a second for another user's invitation.
func (s *Service) readAccess(ctx context.Context, eventID uuid.UUID) (Access, error) {
	db := s.DB.WithContext(ctx)
	user, isSignedIn := auth.FindCaller(ctx)
	if !isSignedIn {
		event, err := s.GetEvent(db, eventID)
		return Access{Event: event, Role: api.RoleVisitor}, err
	}
	staffRole := selectStaffRole(db, user.Phone, user.Email)
	if user.IsUsher {
		staffRole = selectUsherAssignment(db, user.ID).Select("role")
	}
	query := selectEvent(db, eventID).Select("*, (?) AS staff_role", staffRole.Where("event_id = events.id"))
	row, err := database.TakeRow[eventWithStaffRole](query, "event")
	if err != nil {
		return Access{}, err
	}

	access := Access{Event: row.AdvanceStatus(s.Clock.Now()), User: user}
	switch {
	case row.HostID == user.ID:
		access.Role = api.RoleHost
	case row.StaffRole != nil:
		access.Role = *row.StaffRole
	default:
		access.Role, err = s.findAttendeeRole(db, access.Event, user.ID)
	}
	return access, err
}

func (s *Service) findAttendeeRole(db *gorm.DB, event Event, userID uuid.UUID) (api.Role, error) {
	replies, err := s.FindGuestReplies(db, event.ID, []uuid.UUID{userID})
	_, isInvited := replies[userID]
	return event.GetAttendeeRole(isInvited), err
}

// FindBoardViewers returns those of userIDs who may watch the board of eventID: the users
// who manage its gifts, and the guests who have accepted.
func (s *Service) FindBoardViewers(db *gorm.DB, eventID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]bool, error) {
	roles, err := FindMemberRoles(db, eventID, userIDs)
	if err != nil {
		return nil, err
	}
	replies, err := s.FindGuestReplies(db, eventID, userIDs)
	if err != nil {
		return nil, err
	}
	isViewer := make(map[uuid.UUID]bool, len(userIDs))
	for _, userID := range userIDs {
		isViewer[userID] = HasPermission(roles[userID], api.PermissionManageGifts) || replies[userID] == api.RsvpAccepted
	}
	return isViewer, nil
}

// FindMemberRoles returns the role of each of userIDs who hosts or staffs eventID.
// An usher keeps theirs until the end of the event is stored.
func FindMemberRoles(db *gorm.DB, eventID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]api.Role, error) {
	var members []struct {
		ID   uuid.UUID
		Role *api.Role
	}
	staffRole := selectStaffRole(db, gorm.Expr("users.phone"), gorm.Expr("users.email")).Where("event_id = events.id")
	usherRole := selectUsherAssignment(db, gorm.Expr("users.id")).Select("role").Where("event_id = events.id AND events.status IN ('published', 'live')")
	err := db.Raw(`
		SELECT users.id, CASE WHEN users.id = events.host_id THEN 'host' WHEN users.is_usher THEN (?) ELSE (?) END AS role
		FROM users, events WHERE events.id = ? AND users.id = ANY(`+database.OpaqueUUIDArraySQL+`)`,
		usherRole, staffRole, eventID, database.FormatUUIDArray(userIDs)).Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("read member roles of event %s: %w", eventID, err)
	}
	roles := map[uuid.UUID]api.Role{}
	for _, member := range members {
		if member.Role != nil {
			roles[member.ID] = *member.Role
		}
	}
	return roles, nil
}

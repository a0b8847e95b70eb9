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
	db := s.DB.WithContext(ctx)
	event, err := s.GetEvent(db, eventID)
	if err != nil {
		return Access{}, err
	}
	access := Access{Event: event, Role: api.RoleVisitor}
	if user, isSignedIn := auth.FindCaller(ctx); isSignedIn {
		access.User = user
		if access.Role, err = s.findRole(db, event, user); err != nil {
			return Access{}, err
		}
	}
	if !event.IsVisibleTo(access.Role) {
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

// findRole reads no more than it needs: a host takes no query, and staff take one.
func (s *Service) findRole(db *gorm.DB, event Event, user auth.User) (api.Role, error) {
	if event.HostID == user.ID {
		return api.RoleHost, nil
	}
	staffRole := selectStaffRole(db, user.Phone, user.Email)
	if user.IsUsher {
		staffRole = selectUsherAssignment(db, user.ID).Select("role")
	}
	var staffRoles []api.Role
	if err := staffRole.Where("event_id = ?", event.ID).Scan(&staffRoles).Error; err != nil {
		return "", err
	}
	if len(staffRoles) > 0 {
		return staffRoles[0], nil
	}
	replies, err := s.FindGuestReplies(db, event.ID, []uuid.UUID{user.ID})
	if err != nil {
		return "", err
	}
	_, isInvited := replies[user.ID]
	return event.GetAttendeeRole(isInvited), nil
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

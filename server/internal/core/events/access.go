package events

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
)

var coHostPermissions = []api.Permission{
	api.PermissionViewEvent, api.PermissionManageEvent, api.PermissionManageGuests, api.PermissionManageStaff,
	api.PermissionScanPasses, api.PermissionMarkVendors, api.PermissionManageVendors, api.PermissionManageTickets,
	api.PermissionManageGifts, api.PermissionViewWallet, api.PermissionViewReports,
}

// permissionsByRole is the one table of rights. The app receives the caller's row with each event.
var permissionsByRole = map[api.Role][]api.Permission{
	api.RoleHost:          append([]api.Permission{api.PermissionManagePayouts}, coHostPermissions...),
	api.RoleCoHost:        coHostPermissions,
	api.RoleChecker:       {api.PermissionViewEvent, api.PermissionScanPasses},
	api.RoleVendorManager: {api.PermissionViewEvent, api.PermissionMarkVendors},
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
	return slices.Contains(permissionsByRole[a.Role], permission)
}

// Authorize loads the event and the caller's role, and refuses a role without permission.
// A private or draft event does not exist for a caller with no relation to it.
func (s *Service) Authorize(ctx context.Context, eventID uuid.UUID, permission api.Permission) (Access, error) {
	db := s.DB.WithContext(ctx)
	event, err := s.GetEvent(db, eventID)
	if err != nil {
		return Access{}, err
	}
	access := Access{Event: event, Role: api.RoleVisitor}
	if user, isSignedIn := auth.FindCaller(ctx); isSignedIn {
		access.User = user
		if access.Role, err = findRole(db, event, user); err != nil {
			return Access{}, err
		}
	}
	if access.Role == api.RoleVisitor && !event.IsPublic() {
		return Access{}, apperror.NotFound("event")
	}
	if !access.HasPermission(permission) {
		return Access{}, apperror.Forbidden("Your role at this event doesn’t allow this.")
	}
	return access, nil
}

func findRole(db *gorm.DB, event Event, user auth.User) (api.Role, error) {
	if event.HostID == user.ID {
		return api.RoleHost, nil
	}

	var staffRoles []api.Role
	if err := selectStaffRole(db, user).Where("event_id = ?", event.ID).Scan(&staffRoles).Error; err != nil {
		return "", err
	}
	if len(staffRoles) > 0 {
		return staffRoles[0], nil
	}

	var invitationCount int64
	err := db.Table("guests").
		Where("event_id = ? AND removed_at IS NULL AND rsvp IN ('invited', 'accepted', 'declined')", event.ID).
		Where("phone = ? OR email = ?", user.Phone, user.Email).Count(&invitationCount).Error
	if invitationCount > 0 && event.WasPublished() {
		return api.RoleGuest, err
	}
	return api.RoleVisitor, err
}

// selectAssignments selects the current staff assignments that match a verified contact of user.
func selectAssignments(db *gorm.DB, user auth.User) *gorm.DB {
	return db.Table("staff_assignments").Where("removed_at IS NULL").Where("phone = ? OR email = ?", user.Phone, user.Email)
}

// selectStaffRole takes the newest assignment when a user's phone and email each have one.
func selectStaffRole(db *gorm.DB, user auth.User) *gorm.DB {
	return selectAssignments(db, user).Select("role").Order("created_at DESC").Limit(1)
}

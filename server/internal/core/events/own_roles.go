package events

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// FindOwnRoles returns, by event id, the role of user at each of candidates that they host or staff.
func FindOwnRoles(db *gorm.DB, user auth.User, candidates ...Event) (map[uuid.UUID]api.Role, error) {
	var assignments []StaffAssignment
	eventIDs := database.MapRows(candidates, func(event Event) uuid.UUID { return event.ID })
	err := selectAssignments(db, user.Phone, user.Email).Where("event_id IN ?", eventIDs).Order("created_at").Find(&assignments).Error
	if err != nil {
		return nil, fmt.Errorf("read staff roles of user %s: %w", user.ID, err)
	}
	roles := map[uuid.UUID]api.Role{}
	for _, assignment := range assignments {
		roles[assignment.EventID] = api.Role(assignment.Role)
	}
	for _, event := range candidates {
		if event.HostID == user.ID {
			roles[event.ID] = api.RoleHost
		}
	}
	return roles, nil
}

// FindResponsibility returns what the caller does as staff, or "" when nothing is assigned.
func (s *Service) FindResponsibility(ctx context.Context, access Access) (responsibility string, err error) {
	if !access.isStaff() {
		return "", nil
	}
	err = selectStaffRole(s.DB.WithContext(ctx), access.User.Phone, access.User.Email).
		Select("responsibility").Where("event_id = ?", access.Event.ID).Scan(&responsibility).Error
	return responsibility, err
}

func (a Access) isStaff() bool {
	_, isStaff := staffRoleLabels[api.StaffRole(a.Role)]
	return isStaff
}

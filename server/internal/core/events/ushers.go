package events

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
)

// AssignUsher makes usherID a checker at gateName, as an action of the user inviterID. The caller holds LockEvent.
func (s *Service) AssignUsher(tx *gorm.DB, eventID, usherID, inviterID uuid.UUID, gateName string, isOrderUsher bool) error {
	if err := CheckStaffLimit(tx, eventID); err != nil {
		return err
	}
	assignment := StaffAssignment{
		ID: uuid.New(), EventID: eventID, UsherID: &usherID, IsOrderUsher: isOrderUsher,
		Role: api.StaffRoleChecker, Responsibility: gateName, HasOpenedEvent: true, CreatedAt: s.Clock.Now(),
	}
	if err := tx.Create(&assignment).Error; err != nil {
		return fmt.Errorf("assign usher %s: %w", usherID, err)
	}
	entry := s.buildStaffEntry(audit.ActionAddStaff, assignment)
	entry.UserID = &inviterID
	return audit.Record(tx, entry)
}

// IsOrderUsher reports whether usherID was added to hand shop orders over.
func IsOrderUsher(db *gorm.DB, usherID uuid.UUID) (bool, error) {
	var assignmentCount int64
	if err := selectUsherAssignment(db, usherID).Where("is_order_usher").Count(&assignmentCount).Error; err != nil {
		return false, fmt.Errorf("read assignment of usher %s: %w", usherID, err)
	}
	return assignmentCount > 0, nil
}

// RemoveUsher ends the assignment of usherID, if they still have one. It is the auth.UsherSignOutHook.
func (s *Service) RemoveUsher(tx *gorm.DB, usherID uuid.UUID) error {
	var assignment StaffAssignment
	result := selectUsherAssignment(tx, usherID).Find(&assignment)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	_, err := s.modifyAssignment(tx, assignment.EventID, assignment.ID, audit.ActionLeaveGate, s.markRemoved)
	return err
}

// checkUsherAccess ends an usher's role with the event. The code of the refusal is the event's restriction.
func (a Access) checkUsherAccess() error {
	if !a.User.IsUsher || !a.IsMember() {
		return nil
	}
	if restriction := a.Event.FindRestriction(api.EventActionScan); restriction != nil {
		return &apperror.Error{Kind: apperror.KindForbidden, Code: string(restriction.Code), Message: restriction.Reason + "."}
	}
	return nil
}

// EndUsherScanning starts the uploadGracePeriod of the ushers of eventID. It is one of the EndHooks.
func (s *Service) EndUsherScanning(tx *gorm.DB, eventID uuid.UUID) error {
	return tx.Model(&StaffAssignment{}).Where("event_id = ? AND usher_id IS NOT NULL AND scanning_ended_at IS NULL", eventID).
		Update("scanning_ended_at", s.Clock.Now()).Error
}

func eraseUshers(tx *gorm.DB, eventIDs []uuid.UUID) error {
	var usherIDs []uuid.UUID
	err := tx.Model(&StaffAssignment{}).Where("event_id IN ? AND usher_id IS NOT NULL", eventIDs).Pluck("usher_id", &usherIDs).Error
	if err != nil {
		return fmt.Errorf("read ushers of %d events: %w", len(eventIDs), err)
	}
	return auth.EraseUshers(tx, usherIDs)
}

// selectUsherAssignment selects the current assignment of usherID, which is a value or an SQL expression.
func selectUsherAssignment(db *gorm.DB, usherID any) *gorm.DB {
	return db.Table("staff_assignments").Where("removed_at IS NULL AND usher_id = ?", usherID)
}

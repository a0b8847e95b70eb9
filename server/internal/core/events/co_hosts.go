package events

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// ListCoHosts returns the current co-host assignments of eventID.
func ListCoHosts(db *gorm.DB, eventID uuid.UUID) ([]StaffAssignment, error) {
	var coHosts []StaffAssignment
	if err := selectStaff(db, eventID).Where("staff.role = ?", api.StaffRoleCoHost).Find(&coHosts).Error; err != nil {
		return nil, fmt.Errorf("list co-hosts of event %s: %w", eventID, err)
	}
	return coHosts, nil
}

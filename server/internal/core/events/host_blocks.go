package events

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// hostBlock hides a host's events from a user.
type hostBlock struct {
	UserID uuid.UUID
	HostID uuid.UUID
}

// BlockHost hides the events of hostID from userID.
func BlockHost(db *gorm.DB, userID, hostID uuid.UUID) error {
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&hostBlock{UserID: userID, HostID: hostID}).Error
}

// UnblockHost reverses BlockHost.
func UnblockHost(db *gorm.DB, userID, hostID uuid.UUID) error {
	return db.Where("user_id = ? AND host_id = ?", userID, hostID).Delete(&hostBlock{}).Error
}

// ExcludeBlockedHosts returns a GORM scope that drops the events whose host userID has blocked.
func ExcludeBlockedHosts(userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("events.host_id NOT IN (SELECT host_id FROM host_blocks WHERE user_id = ?)", userID)
	}
}

package announcements

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

const maxUpdateCount = 20

// ListUpdates returns the latest announcements that had guest in their audience, newest first.
func (s *Service) ListUpdates(db *gorm.DB, event events.Event, guest guests.Guest) ([]api.HostUpdate, error) {
	if event.IsTakenDown || !guest.IsApproved() {
		return nil, nil
	}
	var rows []Announcement
	err := db.Where("id IN (SELECT announcement_id FROM announcement_guests WHERE guest_id = ?)", guest.ID).
		Order("send_at DESC, id").Limit(maxUpdateCount).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list updates of guest %s: %w", guest.ID, err)
	}
	return database.MapRows(rows, func(row Announcement) api.HostUpdate {
		return api.HostUpdate{ID: row.ID, Message: s.personalizeMessage(row.Message, guest), SentAt: row.SendAt.UTC()}
	}), nil
}

// addToInvitations records the audience of announcement for ListUpdates.
func addToInvitations(tx *gorm.DB, event events.Event, announcement Announcement) error {
	audience := selectAudience(tx, event, announcement).Select("guests.id, ?::uuid", announcement.ID)
	if err := tx.Exec("INSERT INTO announcement_guests (guest_id, announcement_id) ?", audience).Error; err != nil {
		return fmt.Errorf("record audience of announcement %s: %w", announcement.ID, err)
	}
	return nil
}

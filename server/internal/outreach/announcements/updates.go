package announcements

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

const maxUpdateCount = 20

// hasOpenAudienceSQL holds for a sent announcement that later guests need too. The name of a group or a table
// can pass to other people, and the remaining audiences describe a moment.
const hasOpenAudienceSQL = `status = 'sent' AND reminder_kind IS NULL
	AND audience IN ('all', 'accepted') AND group_name IS NULL AND table_label IS NULL`

// ListUpdates returns the latest announcements whose audience included guest, or is an open one that they have joined, newest first.
func (s *Service) ListUpdates(db *gorm.DB, event events.Event, guest guests.Guest) ([]api.HostUpdate, error) {
	if event.IsTakenDown || !guest.IsApproved() {
		return nil, nil
	}
	openAudiences, err := listOpenAudiences(db, event.ID)
	if err != nil {
		return nil, err
	}
	isShown := gorm.Expr("id IN (SELECT announcement_id FROM announcement_guests WHERE guest_id = ?)", guest.ID)
	for _, open := range openAudiences {
		member := selectAudience(db, event, open).Select("guests.id").Where("guests.id = ?", guest.ID)
		isShown = gorm.Expr("? OR "+hasOpenAudienceSQL+" AND audience = ? AND sub_event_id IS NOT DISTINCT FROM ? AND EXISTS (?)",
			isShown, open.Audience, open.SubEventID, member)
	}
	var rows []Announcement
	err = db.Where("event_id = ? AND (?)", event.ID, isShown).Order("send_at DESC, id").Limit(maxUpdateCount).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list updates of guest %s: %w", guest.ID, err)
	}
	return database.MapRows(rows, func(row Announcement) api.HostUpdate {
		return api.HostUpdate{ID: row.ID, Message: s.personalizeMessage(row.Message, guest), SentAt: row.SendAt.UTC()}
	}), nil
}

// listOpenAudiences returns the distinct open audiences of an event's announcements, each as an Announcement without a text.
func listOpenAudiences(db *gorm.DB, eventID uuid.UUID) ([]Announcement, error) {
	var audiences []Announcement
	if err := db.Distinct("audience", "sub_event_id").Where("event_id = ?", eventID).Where(hasOpenAudienceSQL).Find(&audiences).Error; err != nil {
		return nil, fmt.Errorf("list open audiences of event %s: %w", eventID, err)
	}
	return audiences, nil
}

// addToInvitations records the audience of announcement for ListUpdates.
func addToInvitations(tx *gorm.DB, event events.Event, announcement Announcement) error {
	audience := selectAudience(tx, event, announcement).Select("guests.id, ?::uuid", announcement.ID)
	if err := tx.Exec("INSERT INTO announcement_guests (guest_id, announcement_id) ?", audience).Error; err != nil {
		return fmt.Errorf("record audience of announcement %s: %w", announcement.ID, err)
	}
	return nil
}

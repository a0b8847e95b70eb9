package announcements

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/outreach/whatsappqueues"
)

// wasInvitedSQL holds for a guest who knows of the event: an invitation has reached them or is on its way,
// or they have replied, registered or arrived.
const wasInvitedSQL = `(guests.invite_status IN ('queued', 'sent') OR guests.invite_sent_at IS NOT NULL
	OR guests.rsvp <> 'invited' OR guests.is_self_registered OR ` + checkins.IsCheckedInSQL + ")"

// selectCandidates selects the guests of the announcement's reply, group and table, invited or not.
func selectCandidates(db *gorm.DB, event events.Event, announcement Announcement) *gorm.DB {
	return invitations.SelectInvitees(db, event.ID).
		Scopes(guestlists.FilterWithin(event, announcement.Segment, api.GuestFilter(announcement.Audience)))
}

func selectAudience(db *gorm.DB, event events.Event, announcement Announcement) *gorm.DB {
	query := selectCandidates(db, event, announcement).Where(wasInvitedSQL)
	if announcement.Channel == api.AnnouncementChannelWhatsapp {
		return query.Where(whatsappqueues.CanQueueSQL)
	}
	return query
}

func selectUninvited(db *gorm.DB, event events.Event, announcement Announcement) *gorm.DB {
	return selectCandidates(db, event, announcement).Where("NOT " + wasInvitedSQL)
}

// findAudience puts accepted guests first, who so get today's SMS when the limit defers the rest.
func findAudience(db *gorm.DB, event events.Event, announcement Announcement) ([]guests.Guest, error) {
	var audience []guests.Guest
	if err := selectAudience(db, event, announcement).Order("guests.rsvp = 'accepted' DESC").Find(&audience).Error; err != nil {
		return nil, fmt.Errorf("read audience %s of event %s: %w", announcement.Audience, event.ID, err)
	}
	return audience, nil
}

// RenameGroup implements guests.GroupRenameHook, so that a scheduled announcement keeps its audience.
func RenameGroup(tx *gorm.DB, eventID uuid.UUID, groupName, newName string) error {
	return renameSegment(tx, eventID, "group_name", groupName, newName)
}

// RenameTable is RenameGroup for a table.
func RenameTable(tx *gorm.DB, eventID uuid.UUID, tableLabel, newLabel string) error {
	return renameSegment(tx, eventID, "table_label", tableLabel, newLabel)
}

func renameSegment(tx *gorm.DB, eventID uuid.UUID, column, name, newName string) error {
	if err := selectScheduled(tx, eventID).Where(map[string]any{column: name}).Update(column, newName).Error; err != nil {
		return fmt.Errorf("rename %s in announcements of event %s: %w", column, eventID, err)
	}
	return whatsappqueues.RenameSegment(tx, eventID, column, name, newName)
}

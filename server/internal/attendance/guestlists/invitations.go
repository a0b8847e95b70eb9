package guestlists

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
)

// A reply or a check-in shows that the guest knows of the event, whatever became of their invitation.
const (
	hasNoReplySQL    = "guests.rsvp = 'invited'"
	isUndeliveredSQL = "guests.invite_status IN ('not_sent', 'failed') AND " + hasNoReplySQL
	hasFailedSQL     = "guests.invite_status = 'failed' AND " + hasNoReplySQL
	// IsUnsentSQL holds for a guest who still needs an invitation.
	IsUnsentSQL = isUndeliveredSQL + " AND NOT " + checkins.IsCheckedInSQL
	// HasFailedInvitationSQL holds for those among them whose last invitation failed.
	HasFailedInvitationSQL = hasFailedSQL + " AND NOT " + checkins.IsCheckedInSQL
)

// OpenReplies describes the invitations and the requests of an event that have no answer yet.
type OpenReplies struct {
	// AwaitedReplyCount is the number of guests who were sent an invitation and have not replied.
	AwaitedReplyCount int
	// OldestRequestAt is nil when no request awaits approval.
	OldestRequestAt *time.Time
}

// GetOpenReplies reads the OpenReplies of eventID.
func GetOpenReplies(db *gorm.DB, eventID uuid.UUID) (OpenReplies, error) {
	var replies OpenReplies
	oldestRequestAt := guests.SelectGuests(db, eventID).Where("rsvp = 'pending_request' AND NOT " + checkins.IsCheckedInSQL).
		Select("created_at").Order("created_at")
	err := checkins.Entries{EventID: eventID}.SelectTotals(db).Where(hasNoReplySQL+" AND invite_status = 'sent' AND NOT "+hasJoinedCheckInSQL).
		Select("coalesce(sum(guest_count), 0) AS awaited_reply_count, (? LIMIT 1) AS oldest_request_at", oldestRequestAt).Scan(&replies).Error
	if err != nil {
		return OpenReplies{}, fmt.Errorf("count open replies of event %s: %w", eventID, err)
	}
	return replies, nil
}

// CountInvitations counts by status the invitations of invitees, a query on the guests of eventID.
func CountInvitations(invitees *gorm.DB, eventID uuid.UUID) (api.InvitationProgress, error) {
	const andIsAbsentSQL = " AND NOT " + hasJoinedCheckInSQL
	var progress api.InvitationProgress
	err := checkins.Entries{EventID: eventID}.JoinCheckIns(invitees).Select(`
		count(*) FILTER (WHERE invite_status = 'queued') AS queued_count,
		count(*) FILTER (WHERE invite_status = 'sent') AS sent_count,
		count(*) FILTER (WHERE ` + hasFailedSQL + andIsAbsentSQL + `) AS failed_count,
		count(phone) FILTER (WHERE ` + isUndeliveredSQL + andIsAbsentSQL + `) AS unsent_with_phone_count,
		count(email) FILTER (WHERE ` + isUndeliveredSQL + andIsAbsentSQL + `) AS unsent_with_email_count`).Scan(&progress).Error
	if err != nil {
		return api.InvitationProgress{}, fmt.Errorf("count invitations of event %s: %w", eventID, err)
	}
	return progress, nil
}

package guests

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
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
	err := SelectGuests(db, eventID).Where("rsvp IN ('invited', 'pending_request')").Where(isNotCheckedInSQL).Select(`
		count(*) FILTER (WHERE rsvp = 'invited' AND invite_status = 'sent') AS awaited_reply_count,
		min(created_at) FILTER (WHERE rsvp = 'pending_request') AS oldest_request_at`).Scan(&replies).Error
	if err != nil {
		return OpenReplies{}, fmt.Errorf("count open replies of event %s: %w", eventID, err)
	}
	return replies, nil
}

package invitations

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/optional"
)

const hasInvitationSQL = "(guests.rsvp IN ('invited', 'accepted', 'declined') AND NOT guests.needs_approval)"

// SelectInvitees selects the guests whom a host can message: no unapproved request and no voided entry.
func SelectInvitees(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return guests.SelectGuests(db, eventID).Where(hasInvitationSQL).Where("NOT " + guests.IsVoidedSQL)
}

// filterRecipients keeps the guests that input selects.
func filterRecipients(event events.Event, input api.SendInvitationsInput) guests.Scope {
	return func(query *gorm.DB) *gorm.DB {
		query = guests.FilterBySegment(event, guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel})(query)
		if optional.GetOr(input.OnlyFailed, false) {
			query = query.Where(guests.HasFailedInvitationSQL)
		}
		switch {
		case input.GuestIds != nil:
			return guests.FilterByIDs(*input.GuestIds)(query)
		case input.Channel == api.MessageChannelSms:
			return query.Where(guests.IsUnsentSQL).Where("phone IS NOT NULL")
		default:
			return query.Where(guests.IsUnsentSQL).Where("email IS NOT NULL")
		}
	}
}

package invitations

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/optional"
)

// SelectInvitees selects the guests whom a host can message: no unapproved request and no voided entry.
func SelectInvitees(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return guests.SelectGuests(db, eventID).Where(guests.HasInvitationSQL).Where("NOT " + guests.IsVoidedSQL)
}

// prepareRecipients returns the invitees in filter, each with the link to send them on channel.
func (s *Service) prepareRecipients(
	tx *gorm.DB, list guests.LockedList, eventID uuid.UUID, channel api.MessageChannel, filter guests.Scope,
) ([]guests.Guest, error) {
	listRecipients := func() (recipients []guests.Guest, err error) {
		// Queued invitations are left out, so a double tap with two keys also sends one.
		err = SelectInvitees(tx, eventID).Scopes(filter).Where("invite_status <> 'queued'").Find(&recipients).Error
		return recipients, err
	}
	recipients, err := listRecipients()
	if err != nil {
		return nil, err
	}
	unverified := slices.DeleteFunc(slices.Clone(recipients), func(guest guests.Guest) bool {
		return !guest.IsContactUnverified || !s.canReach(guest, channel)
	})
	if replacedCount, err := list.ReplaceUnverifiedLinks(unverified...); replacedCount == 0 || err != nil {
		return recipients, err
	}
	return listRecipients()
}

func (s *Service) canReach(guest guests.Guest, channel api.MessageChannel) bool {
	if channel == api.MessageChannelEmail {
		return s.Notify.CanReach(nil, guest.Email)
	}
	return s.Notify.CanReach(guest.Phone, nil)
}

// filterRecipients keeps the guests that input selects.
func filterRecipients(event events.Event, input api.SendInvitationsInput) guests.Scope {
	return func(query *gorm.DB) *gorm.DB {
		query = guests.FilterBySegment(event, guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel, SubEventID: input.SubEventID})(query)
		if optional.GetOr(input.OnlyFailed, false) {
			query = query.Where(guestlists.HasFailedInvitationSQL)
		}
		switch {
		case input.GuestIds != nil:
			return guests.FilterByIDs(*input.GuestIds)(query)
		case input.Channel == api.MessageChannelSms:
			return query.Where(guestlists.IsUnsentSQL).Where("phone IS NOT NULL")
		default:
			return query.Where(guestlists.IsUnsentSQL).Where("email IS NOT NULL")
		}
	}
}

package guests

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// IsInvitedTo reports whether subEvent is one of the guest's: by the host's choice for them, or else by its audience.
func (g Guest) IsInvitedTo(subEvent events.SubEvent) bool {
	if isInvited, isChosen := g.SubEventInvitations[subEvent.ID]; isChosen {
		return isInvited
	}
	return subEvent.Includes(g.GroupName, g.TicketTierID)
}

// BuildIsInvitedSQL returns Guest.IsInvitedTo in SQL.
func BuildIsInvitedSQL(subEvent events.SubEvent) clause.Expr {
	return gorm.Expr("coalesce((guests.sub_event_invitations ->> ?::text)::boolean, ?)", subEvent.ID.String(), BuildIncludesSQL(subEvent.Audience))
}

// BuildIncludesSQL returns events.Audience.Includes in SQL.
func BuildIncludesSQL(audience events.Audience) clause.Expr {
	if audience.IsForEveryone {
		return gorm.Expr("true")
	}
	return gorm.Expr("coalesce(guests.group_name IN ? OR guests.ticket_tier_id = ANY(?::uuid[]), false)",
		audience.GroupNames, database.FormatUUIDArray(audience.TierIDs))
}

// ListSubEvents returns the sub-events of event that the guest is invited to.
func (g Guest) ListSubEvents(event events.Event) []events.SubEvent {
	return slices.DeleteFunc(event.ListSubEvents(), func(subEvent events.SubEvent) bool { return !g.IsInvitedTo(subEvent) })
}

// CheckHasSubEvents refuses the acceptance of a guest who is invited to no sub-event.
func (g Guest) CheckHasSubEvents(event events.Event) error {
	if len(g.ListSubEvents(event)) == 0 {
		return apperror.Conflict("no_sub_events", "The host hasn’t added you to a session yet.")
	}
	return nil
}

// NarrowEvent returns what the holder of entries may see of event. Without an approved entry, that is at most a visitor's view.
func NarrowEvent(event events.Event, entries ...Guest) events.Event {
	if !slices.ContainsFunc(entries, Guest.HasInvitation) {
		return event.NarrowForVisitor()
	}
	return event.Narrow(func(subEvent events.SubEvent) bool {
		return slices.ContainsFunc(entries, func(entry Guest) bool { return entry.HasInvitation() && entry.IsInvitedTo(subEvent) })
	})
}

// VisibleStartSQL is the StartAt of NarrowEvent in SQL, for guests joined with their events. A guest of no sub-event gets a visitor's.
const VisibleStartSQL = `coalesce((
	SELECT min((item ->> 'startAt')::timestamptz) FROM jsonb_array_elements(events.sub_events) AS item
	WHERE ` + HasInvitationSQL + ` AND coalesce((guests.sub_event_invitations ->> (item ->> 'id'))::boolean,
		(item ->> 'isForEveryone')::boolean OR item -> 'groupNames' @> to_jsonb(guests.group_name) OR item -> 'tierIds' @> to_jsonb(guests.ticket_tier_id))
), ` + events.VisitorStartSQL + ")"

// NarrowEventForUser implements events.UserNarrower.
func NarrowEventForUser(db *gorm.DB, event events.Event, user auth.User) (events.Event, error) {
	if !event.HasSeveralSubEvents() {
		return event, nil
	}
	var entries []Guest
	if err := SelectGuests(db, event.ID).Scopes(FilterByUser(user)).Find(&entries).Error; err != nil {
		return events.Event{}, fmt.Errorf("read entries of user %s in event %s: %w", user.ID, event.ID, err)
	}
	return NarrowEvent(event, entries...), nil
}

// MergeInvitations returns the guest's SubEventInvitations after changes, or nil for none. It stores an exclusion
// only against an audience that includes the guest, so that inviting their group later reaches them.
func (g Guest) MergeInvitations(event events.Event, changes api.SubEventInvitations) map[uuid.UUID]bool {
	if len(changes) == 0 || !event.HasSeveralSubEvents() {
		return g.SubEventInvitations
	}
	invitations := map[uuid.UUID]bool{}
	maps.Copy(invitations, g.SubEventInvitations)
	for _, subEvent := range event.SubEvents {
		switch isInvited, isChanged := changes[subEvent.ID.String()]; {
		case !isChanged:
		case isInvited || subEvent.Includes(g.GroupName, g.TicketTierID):
			invitations[subEvent.ID] = isInvited
		default:
			delete(invitations, subEvent.ID)
		}
	}
	if len(invitations) == 0 {
		return nil
	}
	return invitations
}

// SetInvitations applies changes to the guests among guestIDs, and returns their number.
func (l LockedList) SetInvitations(event events.Event, guestIDs []uuid.UUID, changes api.SubEventInvitations) (int, error) {
	var selected []Guest
	if err := l.selectGuests().Scopes(FilterByIDs(guestIDs)).Find(&selected).Error; err != nil {
		return 0, fmt.Errorf("read %d guests of event %s: %w", len(guestIDs), l.eventID, err)
	}
	return len(selected), l.UpdateDetails(database.MapRows(selected, func(guest Guest) DetailsUpdate {
		guest.SubEventInvitations = guest.MergeInvitations(event, changes)
		return DetailsUpdate{Guest: guest, Details: guest.GetDetails()}
	}))
}

func (l LockedList) applyInvitations(guest Guest, changes api.SubEventInvitations) (Guest, error) {
	if len(changes) == 0 {
		return guest, nil
	}
	event, err := l.getEvent()
	guest.SubEventInvitations = guest.MergeInvitations(event, changes)
	return guest, err
}

// renameAudienceGroup keeps the sub-events of the guests of groupName. A merge must not invite the other
// group's guests, so it replaces the audience's group with an invitation for each guest who moves.
func (l LockedList) renameAudienceGroup(event events.Event, groupName, newName string) error {
	if groupName == newName || !event.HasAudienceGroup(groupName) {
		return nil
	}
	var members []Guest
	if err := l.selectGuests().Where("group_name IN ?", []string{groupName, newName}).Find(&members).Error; err != nil {
		return fmt.Errorf("read the guests of two groups of event %s: %w", l.eventID, err)
	}
	moved := slices.DeleteFunc(slices.Clone(members), func(guest Guest) bool { return guest.GroupName == newName })
	if len(moved) == len(members) && !event.HasAudienceGroup(newName) {
		return events.ReplaceAudienceGroup(l.tx, event, groupName, newName)
	}
	err := l.UpdateDetails(database.MapRows(moved, func(guest Guest) DetailsUpdate {
		kept := api.SubEventInvitations{}
		for _, subEvent := range guest.ListSubEvents(event) {
			if !subEvent.Includes(newName, guest.TicketTierID) {
				kept[subEvent.ID.String()] = true
			}
		}
		guest.SubEventInvitations = guest.MergeInvitations(event, kept)
		return DetailsUpdate{Guest: guest, Details: guest.GetDetails()}
	}))
	if err != nil {
		return err
	}
	return events.ReplaceAudienceGroup(l.tx, event, groupName)
}

// filterBySubEvent keeps the guests of subEventID, or for uuid.Nil the guests of no sub-event. An unknown id matches nobody.
func filterBySubEvent(query *gorm.DB, event events.Event, subEventID uuid.UUID) *gorm.DB {
	if subEventID == uuid.Nil {
		for _, subEvent := range event.ListSubEvents() {
			query = query.Where("NOT ?", BuildIsInvitedSQL(subEvent))
		}
		return query
	}
	subEvent, isFound := event.FindSubEvent(subEventID)
	if !isFound {
		return query.Where("1 = 0")
	}
	return query.Where(BuildIsInvitedSQL(subEvent))
}

// getEvent returns current sub-events, because a change to them also locks the list.
func (l LockedList) getEvent() (events.Event, error) {
	return l.events.GetEvent(l.tx, l.eventID)
}

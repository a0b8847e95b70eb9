package guests

import (
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// NarrowToAttended returns event with the sub-events that the pass of an admissible guest is for: theirs, less the declined ones.
func (g Guest) NarrowToAttended(event events.Event) events.Event {
	return event.Narrow(func(subEvent events.SubEvent) bool {
		return g.IsInvitedTo(subEvent) && g.GetReplyTo(subEvent.ID) != api.RsvpDeclined
	})
}

// GetVisibleTableLabel returns the guest's table, unless it belongs to a sub-event that they do not attend.
func (g Guest) GetVisibleTableLabel(event events.Event) string {
	if _, isAttended := g.NarrowToAttended(event).FindSeatedSubEvent(); !isAttended {
		return ""
	}
	return g.TableLabel
}

// IsCheckedInAt reports whether the entry of subEventID has admitted the guest.
func (g Guest) IsCheckedInAt(subEventID uuid.UUID) bool {
	return slices.Contains(g.CheckpointIDs, subEventID)
}

// IsCheckedInNow reports whether the guest's current sub-event has admitted them, so that Friday's entry does not count on Saturday.
func (g Guest) IsCheckedInNow(event events.Event) bool {
	if !event.HasSeveralSubEvents() {
		return g.CheckedInAt != nil
	}
	attended := g.NarrowToAttended(event)
	return len(attended.SubEvents) > 0 && g.IsCheckedInAt(attended.GetCurrentSubEvent().ID)
}

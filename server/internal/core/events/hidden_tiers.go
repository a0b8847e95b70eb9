package events

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SetTierHidden records whether a ticket tier of event, which the caller has locked, is hidden.
// The venue, start and search text that Discover shows follow.
func SetTierHidden(tx *gorm.DB, event Event, tierID uuid.UUID, isHidden bool) error {
	if slices.Contains(event.HiddenTierIDs, tierID) == isHidden {
		return nil
	}
	event.HiddenTierIDs = slices.DeleteFunc(slices.Clone(event.HiddenTierIDs), func(hiddenID uuid.UUID) bool { return hiddenID == tierID })
	if isHidden {
		event.HiddenTierIDs = append(event.HiddenTierIDs, tierID)
	}
	if event.HasSeveralSubEvents() {
		event = event.withSubEvents(event.SubEvents)
	}
	if err := tx.Select("hidden_tier_ids", "venue", "visitor_start_at", "search_text").Updates(&event).Error; err != nil {
		return fmt.Errorf("store hidden tiers of event %s: %w", event.ID, err)
	}
	return nil
}

// hasListedTier reports whether a tier that is not hidden admits to subEvent.
func (e Event) hasListedTier(subEvent SubEvent) bool {
	return slices.ContainsFunc(subEvent.TierIDs, func(tierID uuid.UUID) bool { return !slices.Contains(e.HiddenTierIDs, tierID) })
}

package events

import (
	"slices"

	"github.com/google/uuid"

	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// AudienceChanges holds the audience fields of a request. A nil field is unchanged.
type AudienceChanges struct {
	IsForEveryone *bool
	GroupNames    *[]string
	TierIDs       *[]uuid.UUID
}

// ApplyChanges opens the audience to everyone only on request, and not when its last group is taken away.
func (a Audience) ApplyChanges(changes AudienceChanges) Audience {
	groupNames := database.MapRows(optional.GetOr(changes.GroupNames, a.GroupNames), text.CleanLine)
	tierIDs := optional.GetOr(changes.TierIDs, a.TierIDs)
	if optional.GetOr(changes.IsForEveryone, a.IsForEveryone && len(groupNames)+len(tierIDs) == 0) {
		return Audience{IsForEveryone: true}
	}
	slices.Sort(groupNames)
	return Audience{GroupNames: slices.Compact(groupNames), TierIDs: tierIDs}
}

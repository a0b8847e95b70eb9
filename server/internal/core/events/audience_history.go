package events

import (
	"slices"
	"time"
)

// maxAudienceHistoryLength bounds Audience.History, which every read of an event loads.
const maxAudienceHistoryLength = 5

// PastAudience is who was invited until EndedAt. Its own History is empty.
type PastAudience struct {
	Audience
	EndedAt time.Time `json:"endedAt"`
}

// RecordReplacement returns a with the History that it has after replacing previous at now.
func (a Audience) RecordReplacement(previous Audience, now time.Time) Audience {
	a.History, previous.History = previous.History, nil
	if a.IsForEveryone == previous.IsForEveryone && slices.Equal(a.GroupNames, previous.GroupNames) && slices.Equal(a.TierIDs, previous.TierIDs) {
		return a
	}
	history := append([]PastAudience{{Audience: previous, EndedAt: now}}, a.History...)
	a.History = history[:min(len(history), maxAudienceHistoryLength)]
	return a
}

// MergeHistorySince returns the audience of everyone whom a included at timestamp or at any later time.
func (a Audience) MergeHistorySince(timestamp time.Time) Audience {
	for _, past := range a.History {
		if timestamp.Before(past.EndedAt) {
			a.IsForEveryone = a.IsForEveryone || past.IsForEveryone
			a.GroupNames, a.TierIDs = slices.Concat(a.GroupNames, past.GroupNames), slices.Concat(a.TierIDs, past.TierIDs)
		}
	}
	return a
}

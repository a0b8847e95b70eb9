package events_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// The app's test fixtures read the same file.
const actionsPath = "../../../testdata/event-actions.json"

func TestEachPhaseAllowsItsActionsAndGivesItsReason(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile(actionsPath)
	require.NoError(t, err)
	var expectedByPhase map[string]api.Event
	require.NoError(t, json.Unmarshal(content, &expectedByPhase))
	var actions []api.EventAction
	for _, expected := range expectedByPhase {
		actions = append(actions, expected.AllowedActions...)
	}

	for phase, event := range buildEventsByPhase() {
		expected := expectedByPhase[phase]
		for _, action := range actions {
			if slices.Contains(expected.AllowedActions, action) {
				assert.NoError(t, event.CheckAction(action), "%s in phase %s", action, phase)
			} else {
				assert.Equal(t, &expected.Restriction, event.FindRestriction(action), "%s in phase %s", action, phase)
			}
		}
	}
}

func buildEventsByPhase() map[string]events.Event {
	startAt := time.Date(2027, time.February, 13, 13, 0, 0, 0, time.UTC)
	endAt := startAt.Add(8 * time.Hour)
	published := events.Event{Status: api.EventStatusPublished, StartAt: startAt, EndAt: endAt}
	return map[string]events.Event{
		"draft":          {Status: api.EventStatusDraft},
		"published":      published.AdvanceStatus(startAt.Add(-time.Second)),
		"live":           published.AdvanceStatus(endAt.Add(-time.Second)),
		"overtime":       published.AdvanceStatus(endAt),
		"ended":          published.AdvanceStatus(endAt.Add(6 * time.Hour)),
		"expired":        published.AdvanceStatus(endAt.AddDate(0, 0, 30)),
		"cancelled":      {Status: api.EventStatusCancelled},
		"cancelledDraft": {Status: api.EventStatusCancelled, IsCancelledDraft: true},
	}
}

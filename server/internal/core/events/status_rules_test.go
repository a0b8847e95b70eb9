package events_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

func TestOnlyAnOpenEventAdvancesWithTime(t *testing.T) {
	t.Parallel()
	startAt := time.Date(2027, time.February, 13, 13, 0, 0, 0, time.UTC)
	endAt := startAt.Add(8 * time.Hour)
	closeAt := endAt.Add(6 * time.Hour)
	for _, testCase := range []struct {
		stored   api.EventStatus
		now      time.Time
		expected api.EventStatus
	}{
		{api.EventStatusPublished, startAt.Add(-time.Second), api.EventStatusPublished},
		{api.EventStatusPublished, startAt, api.EventStatusLive},
		{api.EventStatusPublished, closeAt, api.EventStatusEnded},
		{api.EventStatusLive, closeAt.Add(-time.Second), api.EventStatusLive},
		{api.EventStatusLive, closeAt, api.EventStatusEnded},
		{api.EventStatusDraft, closeAt, api.EventStatusDraft},
		{api.EventStatusCancelled, closeAt, api.EventStatusCancelled},
	} {
		event := events.Event{Status: testCase.stored, StartAt: startAt, EndAt: endAt}

		assert.Equal(t, testCase.expected, event.AdvanceStatus(testCase.now).Status, "%s at %s", testCase.stored, testCase.now)
	}
}

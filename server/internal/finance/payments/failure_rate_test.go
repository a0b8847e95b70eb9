package payments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/finance/payments"
)

func TestFailureRateIsFoundOnlyAboveItsThreshold(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for attemptCount, expected := range map[int]payments.FailureRate{0: {}, 9: {FailedCount: 2, AttemptCount: 9}, 10: {}, 30: {}} {
		eventID := server.CreateEventFixture().Event.ID
		require.NoError(t, server.DB.Exec(`
			INSERT INTO payments (id, event_id, kind, amount_kobo, status, provider_ref, created_at, completed_at)
			SELECT gen_random_uuid(), ?, 'spray', 10000, CASE WHEN number <= 2 THEN 'failed' ELSE 'succeeded' END, gen_random_uuid(), now(), now()
			FROM generate_series(1, CAST(? AS integer)) AS number`, eventID, attemptCount).Error)

		actual, isExceeded, err := payments.FindFailureRate(server.DB, eventID, time.Unix(0, 0), 20)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, "%d attempts", attemptCount)
		assert.Equal(t, expected.FailedCount > 0, isExceeded, "%d attempts", attemptCount)
	}
}

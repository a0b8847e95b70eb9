package payments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/finance/payments"
)

func TestTwoFailuresExceedTwentyPercentOnlyAmongFewerThanTenAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for attemptCount, expected := range map[int]bool{0: false, 9: true, 10: false, 30: false} {
		eventID := server.CreateEventFixture().Event.ID
		require.NoError(t, server.DB.Exec(`
			INSERT INTO payments (id, event_id, kind, amount_kobo, status, provider_ref, created_at, completed_at)
			SELECT gen_random_uuid(), ?, 'spray', 10000, CASE WHEN number <= 2 THEN 'failed' ELSE 'succeeded' END, gen_random_uuid(), now(), now()
			FROM generate_series(1, CAST(? AS integer)) AS number`, eventID, attemptCount).Error)

		var rate payments.FailureRate
		require.NoError(t, payments.SelectFailureRate(server.DB, eventID, time.Unix(0, 0), 20).Find(&rate).Error)

		assert.Equal(t, expected, rate.ExceedsPercent(20), "%d attempts", attemptCount)
	}
}

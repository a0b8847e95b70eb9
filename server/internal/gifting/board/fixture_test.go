package board_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/money"
)

const insertGiftsSQL = `
	WITH new_payments AS (
		INSERT INTO payments (id, event_id, kind, amount_kobo, status, provider_ref, created_at)
		SELECT gen_random_uuid(), @eventID, 'spray', 10000, 'succeeded', gen_random_uuid(), @paidAt
		FROM generate_series(1, CAST(@giftCount AS integer))
		RETURNING *
	)
	INSERT INTO gifts (id, event_id, payment_id, kind, amount_kobo, message, status, created_at, succeeded_at)
	SELECT gen_random_uuid(), event_id, id, kind, amount_kobo, repeat('🎉', 140), 'succeeded', created_at, created_at
	FROM new_payments`

// insertGifts commits anonymous gifts in one statement. It sends no notification, so it makes the board's poll due.
func insertGifts(t *testing.T, f testserver.EventFixture, giftCount int, paidAt time.Time) {
	t.Helper()
	arguments := map[string]any{"eventID": f.Event.ID, "giftCount": giftCount, "paidAt": paidAt}
	require.NoError(t, f.DB.Exec(insertGiftsSQL, arguments).Error)
	f.Clock.Advance(time.Minute)
}

func payNamedSpray(f testserver.EventFixture, displayName string, naira int) api.Checkout {
	return f.PaySpray(apiclient.JSON{"displayName": displayName, "amountKobo": naira * money.KoboPerNaira})
}

func hideGift(f testserver.EventFixture, gift api.BoardGift) {
	f.Host.Patch(f.BuildPath("/gifts/"+gift.ID.String()), apiclient.JSON{"hidden": true}).RequireSuccess()
}

func buildBigScreenPath(f testserver.EventFixture) string {
	return apiclient.BuildBigScreenStreamPath(f.Event, f.Host.GetSprayConfig(f.Event).BigScreenURL)
}

// formatLeaderboard returns lines such as "Tola ₦1,000".
func formatLeaderboard(entries *[]api.LeaderboardEntry) []string {
	lines := []string{}
	for _, entry := range *entries {
		lines = append(lines, fmt.Sprintf("%s %s", entry.DisplayName, money.FormatNaira(*entry.TotalKobo)))
	}
	return lines
}

func throwNotes(f testserver.EventFixture, checkout api.Checkout, noteCount int) {
	f.Public.Put("/payments/"+checkout.PaymentID.String()+"/notes", apiclient.JSON{"thrownCount": noteCount}).RequireSuccess()
}

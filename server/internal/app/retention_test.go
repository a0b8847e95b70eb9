package app_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// sweepKeysAtAge runs the sweeps as if every idempotency key and import result were dayCount days old.
func sweepKeysAtAge(t *testing.T, server *testserver.Server, dayCount int) {
	for _, table := range []string{"idempotency_keys", "guest_imports"} {
		require.NoError(t, server.DB.Exec("UPDATE "+table+" SET created_at = now() - make_interval(days => ?)", dayCount).Error)
	}
	server.RunSweeps()
}

func TestPayoutIsNotRepeatedByAKeyOfAnyAge(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	client := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	amountKobo := f.Host.GetWallet(f.Event).AvailableKobo
	expected := apiclient.Decode[api.Payout](client.PostPayout(f.Event, amountKobo))

	sweepKeysAtAge(t, f.Server, 3650)

	assert.Equal(t, expected.ID, apiclient.Decode[api.Payout](client.PostPayout(f.Event, amountKobo)).ID)
}

func TestOnlyTheKeysOfMoneyOutliveNinetyDays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.AddGuest()
	expected := []uuid.UUID{f.PaySpray(nil).PaymentID, f.Host.RecordGift(f.Event, nil).ID}

	sweepKeysAtAge(t, f.Server, 91)

	var actual []uuid.UUID
	require.NoError(t, f.DB.Table("idempotency_keys").Pluck("result_id", &actual).Error)
	assert.ElementsMatch(t, expected, actual)
}

func TestKeyReturnsItsResultForNinetyDays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Client = f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	f.Host.ImportGuests(f.Event, "Name\nMusa Garba\n")

	sweepKeysAtAge(t, f.Server, 89)

	assert.Equal(t, 1, f.Host.ImportGuests(f.Event, "Name\nMusa Garba\n").CreatedCount)
	assert.Equal(t, 1, f.CountRows("guest_imports"))
}

func TestResultIsDeletedAfterItsKey(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.ImportGuests(f.Event, "Name\nMusa Garba\n")

	sweepKeysAtAge(t, f.Server, 98)

	assert.Zero(t, f.CountRows("guest_imports"))
}

func TestOnlyTheCountersOfPastWindowsAreDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	now := server.Clock.Now()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO quota_counters (key, window_start, used)
		SELECT 'past:' || generate_series(0, ?::integer), ?::timestamptz, 1 UNION ALL VALUES ('daily', ?::timestamptz, 1), ('lifetime', 'epoch', 1)`,
		database.PruneBatchSize, now.Add(-49*time.Hour), now.Add(-23*time.Hour)).Error)

	server.RunSweeps()

	var actual []string
	require.NoError(t, server.DB.Table("quota_counters").Pluck("key", &actual).Error)
	assert.ElementsMatch(t, []string{"daily", "lifetime"}, actual)
}

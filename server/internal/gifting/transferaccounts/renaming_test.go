package transferaccounts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/gifting/transferaccounts"
)

const insertTransfersSQL = `
	WITH new_payments AS (
		INSERT INTO payments (id, event_id, kind, amount_kobo, status, payer_name, sender_name, provider_ref, created_at)
		SELECT gen_random_uuid(), ?, 'spray', 10000, 'succeeded', 'Ada', 'Ada', gen_random_uuid(), now()
		FROM generate_series(1, CAST(? AS integer))
		RETURNING *
	)
	INSERT INTO gifts (id, event_id, payment_id, kind, method, amount_kobo, display_name, leaderboard_key, sender_name, sender_key,
	                   status, created_at, succeeded_at)
	SELECT gen_random_uuid(), event_id, id, kind, 'bank_transfer', amount_kobo, 'Ada', 'ada', 'Ada', 'ada', status, created_at, created_at
	FROM new_payments`

func TestSenderNamesPastTheFirstBatchAreHiddenInTheBackground(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	require.NoError(t, f.DB.Exec(insertTransfersSQL, f.Event.ID, transferaccounts.RenameBatchSize+1).Error)

	f.updateAccount(hideNames)
	f.RunSweeps()

	assert.Zero(t, f.CountRows("name_totals"))
}

// startWithUnfinishedHiding has one transfer from Ada that the background job has yet to rename.
func startWithUnfinishedHiding(t *testing.T) fixture {
	f := startWithAccount(t)
	require.NoError(t, f.DB.Exec(insertTransfersSQL, f.Event.ID, 1).Error)
	require.NoError(t, f.DB.Exec("UPDATE transfer_accounts SET hide_sender_names = true, is_renaming_senders = true").Error)
	return f
}

func TestLeaderboardOmitsASenderWhoHasYetToBeRenamed(t *testing.T) {
	t.Parallel()
	f := startWithUnfinishedHiding(t)

	assert.Empty(t, *f.Host.GetBoard(f.Event).Leaderboard)
}

func TestBoardOmitsTheNameOfASenderWhoHasYetToBeRenamed(t *testing.T) {
	t.Parallel()
	f := startWithUnfinishedHiding(t)

	assert.Equal(t, "Anonymous", f.Host.GetBoard(f.Event).Gifts[0].DisplayName)
}

func TestLeaderboardReturnsAfterTheLastSenderIsRenamed(t *testing.T) {
	t.Parallel()
	f := startWithUnfinishedHiding(t)
	f.PaySpray(nil)

	f.RunSweeps()

	assert.Len(t, *f.Host.GetBoard(f.Event).Leaderboard, 1)
}

package wallet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
)

func TestDatabaseRefusesToRewriteTheLedger(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift()

	assert.ErrorContains(t, f.DB.Exec("UPDATE ledger_entries SET pending_kobo = 0").Error, "append-only")
	assert.ErrorContains(t, f.DB.Exec("DELETE FROM ledger_entries").Error, "append-only")
	require.Equal(t, testserver.Balances{PendingKobo: testserver.GiftNetKobo}, f.GetBalances())
}

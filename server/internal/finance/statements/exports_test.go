package statements_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestStatementKeepsARunningBalance(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.WithdrawBalance()

	records := f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords()

	require.Len(t, records, 2)
	assert.Equal(t, []string{"Spray", "Tola", "settled", "5000.00", "175.00", "100.00", "4725.00", "4725.00"}, records[0][1:9])
	assert.Equal(t, []string{"Payout", "Guaranty Trust Bank", "processing", "-4725.00", "0.00", "0.00", "-4725.00", "0.00"}, records[1][1:9])
}

func TestStatementRowOfARefundCancelsTheGrossAndFeesOfItsPayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)

	records := f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords()

	assert.Equal(t, []string{"-5000.00", "0.00", "-275.00", "-4725.00", "0.00"}, records[1][4:9])
}

func TestStatementOfAnEmptyWalletHasOnlyItsHeader(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	assert.Empty(t, f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords())
}

func TestStatementContinuesAcrossPages(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO ledger_entries (id, event_id, kind, reference_id, source, label, gross_kobo, provider_fee_kobo,
		                            platform_fee_kobo, is_fee_estimated, pending_kobo, available_kobo, created_at)
		SELECT gen_random_uuid(), ?, 'credit', gen_random_uuid(), 'spray', '', 100, 0, 0, false, 100, 0, now()
		FROM generate_series(1, 2500)`, f.Event.ID).Error)

	records := f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords()

	require.Len(t, records, 2500)
	assert.Contains(t, records[2499], "2500.00")
}

func TestExportsKeepAFormulaAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PaySpray(apiclient.JSON{"displayName": "=SUM(A1)", "message": "+1 from us"})

	assert.Contains(t, f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords()[0], "'=SUM(A1)")
	assert.Subset(t, f.Host.Get(f.BuildPath("/wallet/gift-list")).ReadCSVRecords()[0], []string{"'=SUM(A1)", "'+1 from us"})
}

package wallet_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

// downloadRecords returns the rows below the header.
func (f fixture) downloadRecords(path string) [][]string {
	content, hasByteOrderMark := strings.CutPrefix(string(f.Host.Get(f.BuildPath(path)).RequireSuccess().Body), "\ufeff")
	require.True(f.t, hasByteOrderMark)
	records, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	require.NoError(f.t, err)
	return records[1:]
}

func TestStatementKeepsARunningBalance(t *testing.T) {
	f := startFundedFixture(t)
	f.withdrawBalance()

	records := f.downloadRecords("/wallet/statement")

	require.Len(t, records, 2)
	assert.Equal(t, []string{"Spray", "Tola", "settled", "5000.00", "175.00", "100.00", "4725.00", "4725.00"}, records[0][1:])
	assert.Equal(t, []string{"Payout", "Guaranty Trust Bank", "processing", "4725.00", "0.00", "0.00", "-4725.00", "0.00"}, records[1][1:])
}

func TestStatementOfAnEmptyWalletHasOnlyItsHeader(t *testing.T) {
	assert.Empty(t, startFixture(t).downloadRecords("/wallet/statement"))
}

func TestStatementContinuesAcrossPages(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO ledger_entries (id, event_id, kind, reference_id, source, label, gross_kobo, provider_fee_kobo,
		                            platform_fee_kobo, is_fee_estimated, pending_kobo, available_kobo, created_at)
		SELECT gen_random_uuid(), ?, 'credit', gen_random_uuid(), 'spray', '', 100, 0, 0, false, 100, 0, now()
		FROM generate_series(1, 2500)`, f.Event.ID).Error)

	records := f.downloadRecords("/wallet/statement")

	require.Len(t, records, 2500)
	assert.Contains(t, records[2499], "2500.00")
}

func TestExportsKeepAFormulaAsText(t *testing.T) {
	f := startFixture(t)
	f.PaySpray(apiclient.JSON{"displayName": "=SUM(A1)", "message": "+1 from us"})

	assert.Contains(t, f.downloadRecords("/wallet/statement")[0], "'=SUM(A1)")
	assert.Subset(t, f.downloadRecords("/wallet/gift-list")[0], []string{"'=SUM(A1)", "'+1 from us"})
}

func TestGiftListHasEachGiversAmountAndMessage(t *testing.T) {
	f := startFixture(t)
	f.PaySpray(apiclient.JSON{"displayName": "Bísí", "message": "Ẹ kú oríire"})
	f.PaySpray(apiclient.JSON{"anonymous": true})

	records := f.downloadRecords("/wallet/gift-list")

	assert.Equal(t, []string{"Bísí", "Spray", "", "1000.00", "Ẹ kú oríire"}, records[0][:5])
	assert.Equal(t, []string{"Anonymous", "Spray", "", "1000.00", ""}, records[1][:5])
}

func TestGiftListOmitsUnpaidAndRefundedGifts(t *testing.T) {
	f := startFixture(t)
	f.StartSpray(nil)
	f.refundAtPaystack(f.payGift(), grossKobo)

	assert.Empty(t, f.downloadRecords("/wallet/gift-list"))
}

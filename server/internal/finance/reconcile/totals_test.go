package reconcile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/database"
)

// startWithEveryTotal gives each table of totals a row.
func startWithEveryTotal(t *testing.T) testserver.ShopFixture {
	f := testserver.StartWithEvent(t).OpenShop()
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Ada", "tableLabel": "4"})
	f.Host.UploadScans(f.Event, apiclient.BuildScan(guest, f.Clock.Now()))
	f.PaySpray(nil)
	f.Host.PostOrderCash(f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), nil), 1_000_00).RequireSuccess()
	return f
}

func TestStoredTotalsThatDisagreeWithTheirRowsAreDifferences(t *testing.T) {
	t.Parallel()
	f := startWithEveryTotal(t)

	for statement, expected := range map[string]string{
		"UPDATE admissions SET admitted_count = 2":                                        "guest_totals_differ",
		"UPDATE guests SET id = gen_random_uuid(), group_name = 'Choir'":                  "guest_totals_differ",
		"WITH deleted AS (DELETE FROM admissions) UPDATE guests SET group_name = 'Choir'": "guest_totals_differ",
		"DELETE FROM table_totals":                                                        "table_totals_differ",
		"UPDATE gift_totals SET credited_kobo = 1":                                        "gift_totals_differ",
		"UPDATE name_totals SET leaderboard_key = 'other'":                                "name_totals_differ",
		"UPDATE order_totals SET paid_kobo = 1":                                           "order_totals_differ",
		"UPDATE recorded_totals SET hand_back_kobo = 1":                                   "recorded_totals_differ",
	} {
		t.Run(statement, func(t *testing.T) {
			tx := f.DB.Begin()
			defer tx.Rollback()
			require.NoError(t, tx.Exec(statement).Error)

			report, err := reconcile.BuildReport(t.Context(), tx, f.Clock.Now())

			require.NoError(t, err)
			assert.Equal(t, []string{expected}, database.MapRows(report.Differences, func(finding reconcile.Finding) string { return finding.Check }))
		})
	}
}

package analytics_test

import (
	"bytes"
	"encoding/csv"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/money"
)

// startWedding returns an event with 4 passes for 7 people, of which 2 passes and 3 people are checked in.
// It collects ₦61,500: ₦1,500 of sprays, ₦10,000 of tickets with one refunded, ₦5,000 for a fund and ₦45,000 for an item.
func startWedding(t *testing.T) testserver.EventFixture {
	f := testserver.StartWithEvent(t)
	family := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Adé", "maxPartySize": 3})
	single := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí"})
	removed := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Chidi"})
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Dayọ̀", "maxPartySize": 2})
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Efe"})

	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.PayCheckout(f.Host.OrderTickets(tier, apiclient.JSON{"quantity": 2}))
	f.PaySpray(apiclient.JSON{"amountKobo": 1_000_00})
	f.PaySpray(apiclient.JSON{"amountKobo": 500_00, "anonymous": true})
	f.StartSpray(nil)
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(f.GetSpraySlug(), f.Host.CreateFund(f.Event, nil), nil)))
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostRegistryPurchase(f.GetSpraySlug(), f.Host.CreateRegistryItem(f.Event, nil), nil)))
	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(tier)[0]).RequireSuccess()

	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()
	f.Host.Delete(apiclient.BuildGuestPath(removed)).RequireSuccess()
	partialScan := apiclient.BuildScan(family, f.Clock.Now())
	partialScan.AdmittedCount = new(2)
	f.Host.UploadScans(f.Event, partialScan, apiclient.BuildScan(single, f.Clock.Now()), apiclient.BuildScan(removed, f.Clock.Now()))
	f.Host.UploadScans(f.Event, apiclient.BuildScan(single, f.Clock.Now()))
	return f
}

// readExportColumn returns the cells of one column of a CSV export that are not empty.
func readExportColumn(t *testing.T, f testserver.EventFixture, path, header string) []string {
	records, err := csv.NewReader(bytes.NewReader(f.Host.Get(f.BuildPath(path)).RequireSuccess().Body)).ReadAll()
	require.NoError(t, err)
	var cells []string
	for _, record := range records[1:] {
		if cell := record[slices.Index(records[0], header)]; cell != "" {
			cells = append(cells, cell)
		}
	}
	return cells
}

// sumCells returns the sum of decimal cells in hundredths.
func sumCells(t *testing.T, cells ...string) int64 {
	var sum int64
	for _, cell := range cells {
		hundredths, err := money.ParseNaira("cell", cell)
		require.NoError(t, err, cell)
		sum += hundredths
	}
	return sum
}

func getDashboard(f testserver.EventFixture) api.Dashboard {
	return apiclient.Decode[api.Dashboard](f.Host.Get(f.BuildPath("/dashboard")))
}

func assertAllEqual[Figure int | int64](t *testing.T, expected Figure, figuresBySource map[string]Figure) {
	t.Helper()
	for source, actual := range figuresBySource {
		assert.Equal(t, expected, actual, source)
	}
}

func TestEverySourceAgreesOnTheGuestCount(t *testing.T) {
	t.Parallel()
	f := startWedding(t)

	assertAllEqual(t, 6, map[string]int{
		"guest list": len(f.Host.ListGuests(f.Event, "filter=all")),
		"dashboard":  getDashboard(f).Guests.All,
		"analytics":  getAnalytics(f).Guests.All,
		"export":     len(readExportColumn(t, f, "/guests/export", "Reply")),
	})
}

func TestEverySourceAgreesOnTheConfirmedCount(t *testing.T) {
	t.Parallel()
	f := startWedding(t)
	scannerCount := countScannerPasses(f).confirmedCount

	assertAllEqual(t, 4, map[string]int{
		"guest list":     len(f.Host.ListGuests(f.Event, "filter=accepted")),
		"scanner":        scannerCount,
		"command center": getCommandCenter(f).ConfirmedCount,
		"dashboard":      getDashboard(f).Guests.Accepted,
		"analytics":      sumBuckets(getAnalytics(f).Acceptances),
	})
}

func TestEverySourceAgreesOnTheCheckedInCount(t *testing.T) {
	t.Parallel()
	f := startWedding(t)
	scannerCount := countScannerPasses(f).checkedInCount

	assertAllEqual(t, 2, map[string]int{
		"guest list":     len(f.Host.ListGuests(f.Event, "filter=checked_in")),
		"scanner":        scannerCount,
		"command center": getCommandCenter(f).CheckedInCount,
		"dashboard":      getDashboard(f).Guests.CheckedIn,
		"analytics":      sumBuckets(getAnalytics(f).CheckIns),
		"export":         len(readExportColumn(t, f, "/guests/export", "Checked in (WAT)")),
	})
}

func TestEverySourceAgreesOnTheNoShowCount(t *testing.T) {
	t.Parallel()
	f := startWedding(t)

	assertAllEqual(t, 2, map[string]int{
		"guest list":     len(f.Host.ListGuests(f.Event, "filter=no_show")),
		"command center": getCommandCenter(f).NoShowCount,
		"analytics":      getAnalytics(f).Guests.NoShow,
	})
}

func TestEverySourceAgreesOnTheAttendance(t *testing.T) {
	t.Parallel()
	f := startWedding(t)

	assertAllEqual(t, 3, map[string]int{
		"command center": getCommandCenter(f).AttendanceCount,
		"analytics":      getAnalytics(f).Guests.AdmittedPeople,
		"export":         int(sumCells(t, readExportColumn(t, f, "/guests/export", "Admitted")...) / 100),
	})
}

func TestEverySourceAgreesOnTheTicketsSold(t *testing.T) {
	t.Parallel()
	f := startWedding(t)

	assertAllEqual(t, 1, map[string]int{
		"dashboard": getDashboard(f).TicketsSold,
		"analytics": getAnalytics(f).Tiers[0].Sold,
	})
}

func TestEverySourceAgreesOnTheAmountCollected(t *testing.T) {
	t.Parallel()
	f := startWedding(t)
	var revenueKobo int64
	for _, source := range getAnalytics(f).Revenue {
		revenueKobo += source.CollectedKobo
	}

	assertAllEqual(t, 61_500_00, map[string]int64{
		"wallet":         f.Host.GetWallet(f.Event).CollectedKobo,
		"command center": getCommandCenter(f).CollectedKobo,
		"analytics":      getAnalytics(f).CollectedKobo,
		"revenue chart":  revenueKobo,
	})
}

func TestEverySourceAgreesOnTheAmountSprayed(t *testing.T) {
	t.Parallel()
	f := startWedding(t)

	assertAllEqual(t, 1_500_00, map[string]int64{
		"command center": getCommandCenter(f).SprayedKobo,
		"dashboard":      getDashboard(f).SprayedKobo,
		"revenue chart":  getAnalytics(f).Revenue[1].CollectedKobo,
	})
}

func TestEverySourceAgreesOnTheAmountGifted(t *testing.T) {
	t.Parallel()
	f := startWedding(t)
	dashboard := getDashboard(f)

	assertAllEqual(t, 51_500_00, map[string]int64{
		"dashboard": dashboard.SprayedKobo + dashboard.GiftedKobo,
		"board":     *f.Host.GetBoard(f.Event).TotalKobo,
		"gift list": sumCells(t, readExportColumn(t, f, "/wallet/gift-list", "Amount (NGN)")...),
	})
}

func TestEverySourceAgreesOnTheBalance(t *testing.T) {
	t.Parallel()
	f := startWedding(t)
	wallet := f.Host.GetWallet(f.Event)
	balances := readExportColumn(t, f, "/wallet/statement", "Balance (NGN)")

	assertAllEqual(t, wallet.CollectedKobo-wallet.FeeKobo-wallet.RefundedKobo, map[string]int64{
		"wallet":    wallet.PendingKobo,
		"statement": sumCells(t, balances[len(balances)-1]),
	})
}

func sumBuckets(series api.TimeSeries) int {
	total := 0
	for _, bucket := range series.Buckets {
		total += bucket.Count
	}
	return total
}

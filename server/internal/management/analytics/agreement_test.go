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

// runWedding leaves 4 passes for 7 people, of which 2 passes and 3 people are checked in.
// It collects ₦61,500: ₦1,500 of sprays, ₦10,000 of tickets with one refunded, ₦5,000 for a fund and ₦45,000 for an item.
func runWedding(f testserver.EventFixture) {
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
	partialScan := apiclient.BuildScan(family, f.Clock.Now())
	partialScan.AdmittedCount = new(2)
	f.Host.UploadScans(f.Event, partialScan, apiclient.BuildScan(single, f.Clock.Now()), apiclient.BuildScan(removed, f.Clock.Now()))
	f.Host.UploadScans(f.Event, apiclient.BuildScan(single, f.Clock.Now()))
	f.Host.Delete(apiclient.BuildGuestPath(removed)).RequireSuccess()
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

func countScannerGuests(f testserver.EventFixture) (confirmedCount, checkedInCount int) {
	for _, guest := range f.Host.GetScannerList(f.Event, 0).Guests {
		if guest.Status == api.ScannerGuestStatusAccepted {
			confirmedCount++
			checkedInCount += min(len(guest.Scans), 1)
		}
	}
	return confirmedCount, checkedInCount
}

func assertAllEqual[Figure int | int64](t *testing.T, name string, expected Figure, actualFigures ...Figure) {
	t.Helper()
	assert.Equal(t, slices.Repeat([]Figure{expected}, len(actualFigures)), actualFigures, name)
}

func TestEveryScreenAndExportAgreesOnEveryNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	runWedding(f)

	center, charts, wallet := getCommandCenter(f), getAnalytics(f), f.Host.GetWallet(f.Event)
	dashboard := apiclient.Decode[api.Dashboard](f.Host.Get(f.BuildPath("/dashboard")))
	scannerConfirmedCount, scannerCheckedInCount := countScannerGuests(f)
	countListed := func(filter string) int { return len(f.Host.ListGuests(f.Event, "filter="+filter)) }
	readGuestColumn := func(header string) []string { return readExportColumn(t, f, "/guests/export", header) }
	balances := readExportColumn(t, f, "/wallet/statement", "Balance (NGN)")
	revenue := charts.Revenue

	assertAllEqual(t, "guests", 6, countListed("all"), dashboard.Guests.All, charts.Guests.All, len(readGuestColumn("Reply")))
	assertAllEqual(t, "confirmed", 4, countListed("accepted"), scannerConfirmedCount, center.ConfirmedCount,
		dashboard.Guests.Accepted, sumBuckets(charts.Acceptances))
	assertAllEqual(t, "checked in", 2, countListed("checked_in"), scannerCheckedInCount, center.CheckedInCount,
		dashboard.Guests.CheckedIn, sumBuckets(charts.CheckIns), len(readGuestColumn("Checked in (WAT)")))
	assertAllEqual(t, "no-shows", 2, countListed("no_show"), center.NoShowCount, charts.Guests.NoShow)
	assertAllEqual(t, "attendance", 3, center.AttendanceCount, charts.Guests.AdmittedPeople, int(sumCells(t, readGuestColumn("Admitted")...)/100))
	assertAllEqual(t, "tickets sold", 1, dashboard.TicketsSold, charts.Tiers[0].Sold)
	assertAllEqual(t, "collected", 61_500_00, wallet.CollectedKobo, center.CollectedKobo, charts.CollectedKobo,
		revenue[0].CollectedKobo+revenue[1].CollectedKobo+revenue[2].CollectedKobo+revenue[3].CollectedKobo)
	assertAllEqual(t, "sprayed", 1_500_00, center.SprayedKobo, dashboard.SprayedKobo, revenue[1].CollectedKobo)
	assertAllEqual(t, "gifts", 51_500_00, dashboard.SprayedKobo+dashboard.GiftedKobo, *f.Host.GetBoard(f.Event).TotalKobo,
		sumCells(t, readExportColumn(t, f, "/wallet/gift-list", "Amount (NGN)")...))
	assertAllEqual(t, "balance", wallet.CollectedKobo-wallet.FeeKobo-wallet.RefundedKobo, wallet.PendingKobo, sumCells(t, balances[len(balances)-1]))
}

func sumBuckets(series api.TimeSeries) int {
	total := 0
	for _, bucket := range series.Buckets {
		total += bucket.Count
	}
	return total
}

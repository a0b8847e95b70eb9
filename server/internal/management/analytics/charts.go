package analytics

import (
	"time"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/pledges"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/sprays"
	"ariya/internal/management/vendors"
	"ariya/internal/platform/database"
	"ariya/internal/sales/shop"
	"ariya/internal/sales/tickets"
)

const (
	maxAcceptanceBars = 6
	maxCheckInPoints  = 24
	// maxClockError is how long before the event was created a scan time is still plotted as it is.
	maxClockError = 6 * time.Hour
)

func buildAnalytics(s snapshot) (report api.Analytics, err error) {
	if err := addGuestCharts(s, &report); err != nil {
		return api.Analytics{}, err
	}
	if err := addRevenue(s, &report); err != nil {
		return api.Analytics{}, err
	}
	if err := addGiftBook(s, &report); err != nil {
		return api.Analytics{}, err
	}
	if err := addShopReport(s, &report); err != nil {
		return api.Analytics{}, err
	}
	if err := addTiersAndFunds(s, &report); err != nil {
		return api.Analytics{}, err
	}
	report.Vendors, err = vendors.ListResponses(s.tx, s.Access, nil)
	return report, err
}

func addGuestCharts(s snapshot, report *api.Analytics) (err error) {
	report.SubEventID = &s.subEvent.ID
	if report.Guests, err = countSubEventGuests(s); err != nil {
		return err
	}
	if report.Checkpoints, err = guestlists.CountCheckpoints(s.tx, s.Event, s.subEvent.ID); err != nil {
		return err
	}
	// A guest who was admitted without accepting is confirmed by the check-in.
	acceptances := guestlists.SelectConfirmedAt(s.tx, s.Event, s.subEvent.ID).
		Select("CASE WHEN rsvp = 'accepted' THEN coalesce(replied_at, created_at) ELSE greatest(checked_in_at, created_at) END AS occurred_at")
	if report.Acceptances, err = readTimeSeries(s.tx, acceptances, maxAcceptanceBars); err != nil {
		return err
	}
	// The server accepts a scan with any past time. One phone with a wrong date must not stretch the axis.
	checkIns := guestlists.SelectConfirmedAt(s.tx, s.Event, s.subEvent.ID).Where("checked_in_at IS NOT NULL").
		Select("greatest(checked_in_at, ?) AS occurred_at", s.Event.CreatedAt.Add(-maxClockError))
	report.CheckIns, err = readTimeSeries(s.tx, checkIns, maxCheckInPoints)
	return err
}

func addRevenue(s snapshot, report *api.Analytics) error {
	totals, err := wallet.GetTotals(s.tx, s.Event.ID)
	if err != nil {
		return err
	}
	report.CollectedKobo, report.HasRefunds = totals.CollectedKobo, totals.RefundedKobo > 0
	report.Revenue, err = wallet.ListRevenue(s.tx, s.Event.ID)
	return err
}

func addShopReport(s snapshot, report *api.Analytics) error {
	totals, err := shop.GetTotals(s.tx, s.Event.ID)
	if err != nil {
		return err
	}
	if totals.OrderCount == 0 {
		return nil
	}
	recorded, err := shop.GetRecordedTotals(s.tx, s.Event.ID)
	report.Shop = &api.ShopReport{
		OrderCount: totals.OrderCount, OwingCount: totals.OwingCount, OrderedKobo: totals.OrderedKobo, OwedKobo: totals.OwedKobo,
		OnlineKobo: totals.ReceivedKobo - recorded.CashKobo - recorded.TransferKobo, CashKobo: recorded.CashKobo, TransferKobo: recorded.TransferKobo,
	}
	return err
}

func addGiftBook(s snapshot, report *api.Analytics) (err error) {
	if report.GiftStyle, err = sprays.ReadGiftStyle(s.tx, s.Event); err != nil {
		return err
	}
	recorded, err := gifts.GetRecordedBreakdown(s.tx, s.Event.ID)
	if err != nil {
		return err
	}
	report.Recorded = api.RecordedTotals{
		CashKobo:     recorded.FilterByMethod(api.GiftMethodCash).Sum().Kobo,
		TransferKobo: recorded.FilterByMethod(api.GiftMethodTransfer).Sum().Kobo,
		ChequeKobo:   recorded.FilterByMethod(api.GiftMethodCheque).Sum().Kobo,
		ItemCount:    recorded.CountItems(),
	}
	pledgeTotals, err := pledges.GetTotals(s.tx, s.Event.ID)
	report.Pledges = pledgeTotals.PledgeTotals
	return err
}

func addTiersAndFunds(s snapshot, report *api.Analytics) error {
	sales, err := tickets.GetSales(s.tx, s.Event.ID)
	if err != nil {
		return err
	}
	report.Tiers = database.MapRows(sales.Tiers, func(tier tickets.Tier) api.TierReport {
		return api.TierReport{ID: tier.ID, Name: tier.Name, Sold: tier.Sold, Quantity: tier.Quantity, RevenueKobo: *tier.RevenueKobo}
	})
	funds, err := registry.ListFunds(s.tx, s.Event.ID)
	report.Funds = database.MapRows(funds, func(fund registry.Fund) api.FundReport {
		return api.FundReport{
			ID: fund.ID, Title: fund.Title, GoalKobo: fund.GoalKobo,
			RaisedKobo: fund.RaisedKobo, DirectKobo: &fund.DirectKobo, PledgedKobo: &fund.PledgedKobo,
		}
	})
	return err
}

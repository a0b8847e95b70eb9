package analytics

import (
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/wallet"
	"ariya/internal/management/vendors"
)

// overview holds the figures that the dashboard and the Command Center share.
type overview struct {
	healthIssues []api.HealthIssue
	guests       api.GuestCounts
	vendors      vendors.Totals
	wallet       wallet.Totals
	gifts        giftTotals
}

// giftTotals leaves out refunded gifts, as the board does.
type giftTotals struct {
	SprayCount  int
	SprayedKobo int64
	// GiftedKobo is the sum of contributions and registry gifts.
	GiftedKobo int64
}

func readOverview(s snapshot) (result overview, err error) {
	if result.healthIssues, err = findHealthIssues(s); err != nil {
		return overview{}, err
	}
	if result.guests, err = guests.CountGuests(s.tx, s.Event); err != nil {
		return overview{}, err
	}
	if result.vendors, err = vendors.GetTotals(s.tx, s.Event.ID); err != nil {
		return overview{}, err
	}
	if result.wallet, err = wallet.GetTotals(s.tx, s.Event.ID); err != nil {
		return overview{}, err
	}
	err = s.tx.Raw(`
		SELECT count(*) FILTER (WHERE kind = 'spray') AS spray_count,
		       coalesce(sum(amount_kobo) FILTER (WHERE kind = 'spray'), 0) AS sprayed_kobo,
		       coalesce(sum(amount_kobo) FILTER (WHERE kind <> 'spray'), 0) AS gifted_kobo
		FROM gifts WHERE event_id = ? AND status = 'succeeded'`, s.Event.ID).Scan(&result.gifts).Error
	return result, err
}

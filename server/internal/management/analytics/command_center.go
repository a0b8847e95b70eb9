package analytics

import (
	"database/sql"

	"ariya/internal/api"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/management/vendors"
)

const maxActivityCount = 20

// activitySQL takes the newest rows of each source from its index before it merges them.
const activitySQL = `
	(SELECT id, kind, coalesce(display_name, '') AS name, CASE WHEN ` + gifts.IsHiddenSQL + ` THEN '' ELSE message END AS detail,
	        amount_kobo, succeeded_at AS occurred_at
	 FROM (@gifts) AS gifts ORDER BY succeeded_at DESC LIMIT @limit)
	UNION ALL
	(SELECT id, 'ticket', label, '', gross_kobo, created_at
	 FROM ledger_entries WHERE event_id = @event AND kind = 'credit' AND source = 'ticket' ORDER BY sequence DESC LIMIT @limit)
	UNION ALL
	(SELECT id, 'check_in', name, coalesce((SELECT display_name FROM users WHERE id = checked_in_by), ''), 0, checked_in_at
	 FROM guests WHERE event_id = @event AND removed_at IS NULL AND checked_in_at IS NOT NULL
	 ORDER BY checked_in_at DESC LIMIT @limit)
	UNION ALL
	(SELECT id, 'vendor_arrival', name, assignment, 0, arrived_at
	 FROM vendors WHERE event_id = @event AND arrived_at IS NOT NULL)
	ORDER BY occurred_at DESC, id LIMIT @limit`

func buildCommandCenter(s snapshot) (api.CommandCenter, error) {
	totals, err := readOverview(s)
	if err != nil {
		return api.CommandCenter{}, err
	}
	ledger, err := wallet.GetTotals(s.tx, s.Event.ID)
	if err != nil {
		return api.CommandCenter{}, err
	}
	expectedVendors, err := vendors.ListResponses(s.tx, s.Access, new(api.VendorFilterExpected))
	if err != nil {
		return api.CommandCenter{}, err
	}
	giftStyle, err := sprays.ReadGiftStyle(s.tx, s.Event)
	if err != nil {
		return api.CommandCenter{}, err
	}
	activity := []api.Activity{}
	err = s.tx.Raw(activitySQL, sql.Named("event", s.Event.ID), sql.Named("limit", maxActivityCount),
		sql.Named("gifts", gifts.SelectCounted(s.tx, s.Event.ID))).Scan(&activity).Error

	return api.CommandCenter{
		Status:                  s.Event.Status,
		Health:                  classifyHealth(totals.healthIssues),
		HealthIssues:            totals.healthIssues,
		ConfirmedCount:          totals.guests.Accepted,
		CheckedInCount:          totals.guests.CheckedIn,
		AttendanceCount:         totals.guests.AdmittedPeople,
		ExpectedAttendanceCount: totals.guests.ExpectedPeople,
		NoShowCount:             totals.guests.NoShow,
		VendorCount:             totals.vendors.VendorCount,
		VendorArrivedCount:      totals.vendors.ArrivedCount,
		ExpectedVendors:         expectedVendors,
		CollectedKobo:           ledger.CollectedKobo,
		SprayedKobo:             totals.gifts.Sprays.Kobo,
		SprayCount:              totals.gifts.Sprays.Count,
		GiftStyle:               giftStyle,
		Activity:                activity,
	}, err
}

package analytics

import (
	"database/sql"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/management/vendors"
)

// maxActivityCountSQL is a literal, because PostgreSQL plans a statement again on every execution when its LIMIT is a parameter.
const maxActivityCountSQL = "20"

// activitySQL takes the newest rows of each source from its index before it merges them.
const activitySQL = `
	(SELECT id, kind, coalesce(display_name, '') AS name, CASE WHEN ` + gifts.IsHiddenSQL + ` THEN '' ELSE message END AS detail,
	        amount_kobo, succeeded_at AS occurred_at
	 FROM (@gifts) AS gifts ORDER BY succeeded_at DESC LIMIT ` + maxActivityCountSQL + `)
	UNION ALL
	(SELECT id, 'ticket', label, '', gross_kobo, created_at
	 FROM ledger_entries WHERE event_id = @event AND kind = 'credit' AND source = 'ticket' ORDER BY sequence DESC LIMIT ` + maxActivityCountSQL + `)
	UNION ALL
	(SELECT guests.id, 'check_in', guests.name, (SELECT display_name FROM users WHERE users.id = admitted_by), 0, admitted_at
	 FROM admissions JOIN guests ON guests.id = guest_id WHERE checkpoint_id = @entry AND removed_at IS NULL
	 ORDER BY admitted_at DESC LIMIT ` + maxActivityCountSQL + `)
	UNION ALL
	(SELECT id, 'vendor_arrival', name, assignment, 0, arrived_at
	 FROM vendors WHERE event_id = @event AND arrived_at IS NOT NULL)
	ORDER BY occurred_at DESC, id LIMIT ` + maxActivityCountSQL

func buildCommandCenter(s snapshot) (api.CommandCenter, error) {
	totals, err := readOverview(s)
	if err != nil {
		return api.CommandCenter{}, err
	}
	counts, err := countSubEventGuests(s)
	if err != nil {
		return api.CommandCenter{}, err
	}
	checkpoints, err := guestlists.CountCheckpoints(s.tx, s.Event, s.subEvent.ID)
	if err != nil {
		return api.CommandCenter{}, err
	}
	ledger, err := wallet.GetTotals(s.tx, s.Event.ID)
	if err != nil {
		return api.CommandCenter{}, err
	}
	expectedVendors, err := listExpectedVendors(s, totals.vendors)
	if err != nil {
		return api.CommandCenter{}, err
	}
	giftStyle, err := sprays.ReadGiftStyle(s.tx, s.Event)
	if err != nil {
		return api.CommandCenter{}, err
	}
	activity := []api.Activity{}
	err = s.tx.Raw(activitySQL, sql.Named("event", s.Event.ID), sql.Named("entry", s.subEvent.ID),
		sql.Named("gifts", gifts.SelectCounted(s.tx, s.Event.ID))).Scan(&activity).Error

	return api.CommandCenter{
		Status:                  s.Event.Status,
		Health:                  classifyHealth(totals.healthIssues),
		HealthIssues:            totals.healthIssues,
		SubEventID:              &s.subEvent.ID,
		HasSubEventStarted:      new(s.Event.HasSubEventStarted(s.subEvent.ID)),
		Checkpoints:             checkpoints,
		ConfirmedCount:          counts.Accepted,
		CheckedInCount:          counts.CheckedIn,
		AttendanceCount:         counts.AdmittedPeople,
		ExpectedAttendanceCount: counts.ExpectedPeople,
		NoShowCount:             counts.NoShow,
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

func listExpectedVendors(s snapshot, totals vendors.Totals) ([]api.Vendor, error) {
	if totals.ArrivedCount == totals.VendorCount {
		return []api.Vendor{}, nil
	}
	return vendors.ListResponses(s.tx, s.Access, new(api.VendorFilterExpected))
}

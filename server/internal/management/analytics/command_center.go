package analytics

import (
	"database/sql"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/management/vendors"
	"ariya/internal/platform/database"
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
	(SELECT id, 'shop', label, '', gross_kobo, created_at
	 FROM ledger_entries WHERE event_id = @event AND kind = 'credit' AND source = 'shop' ORDER BY sequence DESC LIMIT ` + maxActivityCountSQL + `)
	UNION ALL
	(SELECT guests.id, 'check_in', guests.name, (SELECT display_name FROM users WHERE users.id = admitted_by), 0, admitted_at
	 FROM admissions JOIN guests ON guests.id = guest_id WHERE checkpoint_id = @entry AND removed_at IS NULL
	 ORDER BY admitted_at DESC LIMIT ` + maxActivityCountSQL + `)
	UNION ALL
	(SELECT id, 'vendor_arrival', name, assignment, 0, arrived_at
	 FROM vendors WHERE event_id = @event AND arrived_at IS NOT NULL)
	ORDER BY occurred_at DESC, id LIMIT ` + maxActivityCountSQL

// commandCenterFigures holds what the Command Center reads for every event.
type commandCenterFigures struct {
	overview
	guests      api.GuestCounts
	ledger      wallet.Totals
	sprayConfig sprays.SprayConfig
	activity    []api.Activity
	// checkpointIDs has the stored checkpoints of the report's sub-event.
	checkpointIDs []uuid.UUID
}

// readCommandCenterFigures takes one round trip, because an open Command Center reloads after every scan and gift.
func readCommandCenterFigures(db *gorm.DB, scope reportScope) (commandCenterFigures, error) {
	event, subEventID := scope.Event, scope.subEvent.ID
	activity := db.Raw(activitySQL, sql.Named("event", event.ID), sql.Named("entry", subEventID), sql.Named("gifts", gifts.SelectCounted(db, event.ID)))
	var figures commandCenterFigures
	err := database.RunPipeline(db, slices.Concat(figures.listReads(db, scope), []database.Read{
		{Destination: &figures.guests, Query: guestlists.SelectSegmentCounts(db, event, guests.Segment{SubEventID: &subEventID})},
		{Destination: &figures.ledger, Query: wallet.SelectTotals(db, event.ID)},
		{Destination: &figures.sprayConfig, Query: sprays.SelectConfig(db, event.ID)},
		{Destination: &figures.activity, Query: activity},
		{Destination: &figures.checkpointIDs, Query: checkins.SelectStoredCheckpoints(db, event.ID).Where("sub_event_id = ?", subEventID).Select("id")},
	}))
	if err != nil {
		return commandCenterFigures{}, fmt.Errorf("read Command Center of event %s: %w", event.ID, err)
	}
	return figures, nil
}

// readCommandCenter reads the checkpoints and the expected vendors only if there are any, and so after the figures' snapshot.
// A change in between is announced, and the app reloads.
func readCommandCenter(db *gorm.DB, scope reportScope) (api.CommandCenter, error) {
	figures, err := readCommandCenterFigures(db, scope)
	if err != nil {
		return api.CommandCenter{}, err
	}
	report := buildCommandCenter(scope, figures)
	if len(figures.checkpointIDs) > 0 {
		if report.Checkpoints, err = guestlists.CountCheckpoints(db, scope.Event, scope.subEvent.ID); err != nil {
			return api.CommandCenter{}, err
		}
	}
	if report.VendorArrivedCount < report.VendorCount {
		report.ExpectedVendors, err = vendors.ListResponses(db, scope.Access, new(api.VendorFilterExpected))
	}
	return report, err
}

func buildCommandCenter(scope reportScope, figures commandCenterFigures) api.CommandCenter {
	healthIssues := figures.findHealthIssues(scope)
	return api.CommandCenter{
		Status:                  scope.Event.Status,
		Health:                  classifyHealth(healthIssues),
		HealthIssues:            healthIssues,
		SubEventID:              &scope.subEvent.ID,
		HasSubEventStarted:      new(scope.Event.HasSubEventStarted(scope.subEvent.ID)),
		ConfirmedCount:          figures.guests.Accepted,
		CheckedInCount:          figures.guests.CheckedIn,
		AttendanceCount:         figures.guests.AdmittedPeople,
		ExpectedAttendanceCount: figures.guests.ExpectedPeople,
		NoShowCount:             figures.guests.NoShow,
		VendorCount:             figures.vendors.VendorCount,
		VendorArrivedCount:      figures.vendors.ArrivedCount,
		ExpectedVendors:         []api.Vendor{},
		CollectedKobo:           figures.ledger.CollectedKobo,
		SprayedKobo:             figures.gifts.Sprays.Kobo,
		SprayCount:              figures.gifts.Sprays.Count,
		GiftStyle:               figures.sprayConfig.GetGiftStyle(scope.Event),
		Activity:                figures.activity,
	}
}

package analytics

import (
	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/gifting/gifts"
	"ariya/internal/management/vendors"
)

// overview holds the figures that the dashboard and the Command Center share.
type overview struct {
	healthIssues []api.HealthIssue
	vendors      vendors.Totals
	gifts        gifts.Totals
}

func readOverview(s snapshot) (result overview, err error) {
	if result.healthIssues, err = findHealthIssues(s); err != nil {
		return overview{}, err
	}
	if result.vendors, err = vendors.GetTotals(s.tx, s.Event.ID); err != nil {
		return overview{}, err
	}
	result.gifts, err = gifts.GetTotals(s.tx, s.Event.ID)
	return result, err
}

func countSubEventGuests(s snapshot) (api.GuestCounts, error) {
	return guestlists.CountSegment(s.tx, s.Event, guests.Segment{SubEventID: &s.subEvent.ID})
}

package analytics

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/management/vendors"
	"ariya/internal/platform/database"
)

// overview holds the figures that the dashboard and the Command Center share.
type overview struct {
	devices     []checkins.ScannerDevice
	failureRate payments.FailureRate
	vendors     vendors.Totals
	gifts       gifts.Totals
}

// listReads returns the reads that fill o.
func (o *overview) listReads(db *gorm.DB, scope reportScope) []database.Read {
	eventID := scope.Event.ID
	return []database.Read{
		{Destination: &o.devices, Query: checkins.SelectSortedDevices(db, eventID)},
		{Destination: &o.failureRate, Query: payments.SelectFailureRate(db, eventID, scope.now.Add(-paymentWindow), maxPaymentFailurePercent)},
		{Destination: &o.vendors, Query: vendors.SelectTotals(db, eventID)},
		{Destination: &o.gifts, Query: gifts.SelectTotals(db, eventID)},
	}
}

func readOverview(s snapshot) (overview, error) {
	var result overview
	for _, read := range result.listReads(s.tx, s.reportScope) {
		if err := read.Query.Find(read.Destination).Error; err != nil {
			return overview{}, err
		}
	}
	return result, nil
}

func countSubEventGuests(s snapshot) (api.GuestCounts, error) {
	return guestlists.CountSegment(s.tx, s.Event, guests.Segment{SubEventID: &s.subEvent.ID})
}

package checkins

import (
	"context"
	"encoding/hex"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

const listPageSize = 1000

// GetScannerList returns the next page of the guests whose version is above afterVersion.
// No two guests of an event share a version, so a page can end at any guest.
func (s *Service) GetScannerList(ctx context.Context, access events.Access, afterVersion int64) (api.ScannerList, error) {
	db, event := s.DB.WithContext(ctx), access.Event
	var changedGuests []guests.Guest
	err := db.Where("event_id = ? AND version > ?", event.ID, afterVersion).
		Order("version").Limit(listPageSize + 1).Find(&changedGuests).Error
	if err != nil {
		return api.ScannerList{}, err
	}
	page := changedGuests[:min(len(changedGuests), listPageSize)]
	guestIDs := database.MapRows(page, func(guest guests.Guest) uuid.UUID { return guest.ID })
	scansByGuestID, err := findScansByGuest(selectScans(db).Where(isAdmittingSQL), guestIDs)
	if err != nil {
		return api.ScannerList{}, err
	}

	list := api.ScannerList{
		EventSecret: hex.EncodeToString(event.Secret),
		SigningKey:  hex.EncodeToString(deriveSigningKey(s.AuthSecret, event.ID, access.User.ID)),
		Guests:      make([]api.ScannerGuest, len(page)),
		Version:     afterVersion,
		HasMore:     len(changedGuests) > listPageSize,
		ServerTime:  s.Clock.Now(),
		Restriction: event.FindRestriction(api.EventActionRecordScans),
	}
	for index, guest := range page {
		list.Guests[index] = toScannerGuest(guest, scansByGuestID[guest.ID])
		list.Version = guest.Version
	}
	return list, nil
}

func toScannerGuest(guest guests.Guest, guestScans []*scan) api.ScannerGuest {
	status := getGuestStatus(guest)
	if status == api.ScannerGuestStatusRemoved {
		removed := api.ScannerGuest{ID: guest.ID, Status: status, PartySize: guest.PartySize, Scans: []api.GuestScan{}}
		if guest.ReplacedByID != nil {
			removed.IsReplaced = new(true)
		}
		return removed
	}
	return api.ScannerGuest{
		ID:             guest.ID,
		Name:           guest.Name,
		Status:         status,
		PartySize:      guest.GetPassSize(),
		PhoneSuffix:    text.ToOptional(guest.GetPhoneSuffix()),
		TableLabel:     text.ToOptional(guest.TableLabel),
		TicketTierName: guest.DescribeTicket(),
		Scans:          database.MapRows(guestScans, toScanResponse),
	}
}

func getGuestStatus(guest guests.Guest) api.ScannerGuestStatus {
	switch {
	case guest.RemovedAt != nil:
		return api.ScannerGuestStatusRemoved
	case guest.IsRefunded:
		return api.ScannerGuestStatusRefunded
	case guest.NeedsTicket && guest.Rsvp == api.RsvpInvited:
		return api.ScannerGuestStatusNeedsTicket
	default:
		return api.ScannerGuestStatus(guest.Rsvp)
	}
}

package checkins

import (
	"context"
	"encoding/hex"
	"maps"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const listPageSize = 1000

// GetScannerList returns the next page of the guests whose version is above params.AfterVersion.
// No two guests of an event share a version, so a page can end at any guest.
func (s *Service) GetScannerList(ctx context.Context, access events.Access, params api.GetScannerListParams) (api.ScannerList, error) {
	db, event := s.DB.WithContext(ctx), access.Event
	afterVersion := optional.GetOr(params.AfterVersion, 0)
	var changedGuests []guests.Guest
	err := db.Where("event_id = ? AND version > ?", event.ID, afterVersion).
		Order("version").Limit(listPageSize + 1).Find(&changedGuests).Error
	if err != nil {
		return api.ScannerList{}, err
	}
	page := changedGuests[:min(len(changedGuests), listPageSize)]
	guestIDs := database.MapRows(page, func(guest guests.Guest) uuid.UUID { return guest.ID })
	scanQuery := selectScans(db).Where(isAdmittingSQL)
	if !optional.GetOr(params.IncludeCheckpoints, false) {
		// A client that ignores checkpointId would read any other scan as an entry.
		scanQuery = scanQuery.Where("scans.checkpoint_id = ?", event.ID)
	}
	scansByGuestID, err := findScansByGuest(scanQuery, guestIDs)
	if err != nil {
		return api.ScannerList{}, err
	}
	checkpoints, err := ListCheckpoints(db, event)
	if err != nil {
		return api.ScannerList{}, err
	}

	list := api.ScannerList{
		EventSecret: hex.EncodeToString(event.Secret),
		SigningKey:  hex.EncodeToString(deriveSigningKey(s.AuthSecret, event.ID, access.User.ID)),
		SubEvents:   database.MapRows(event.ListSubEvents(), toScannerSubEvent),
		Checkpoints: database.MapRows(checkpoints, toCheckpointResponse),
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

func toScannerSubEvent(subEvent events.SubEvent) api.ScannerSubEvent {
	return api.ScannerSubEvent{
		ID: subEvent.ID, Title: subEvent.Title, StartAt: subEvent.StartAt, EndAt: subEvent.EndAt, HasTables: subEvent.HasTables,
		IsForEveryone: subEvent.IsForEveryone, GroupNames: append([]string{}, subEvent.GroupNames...), TierIds: append([]uuid.UUID{}, subEvent.TierIDs...),
	}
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
		ID:                  guest.ID,
		Name:                guest.Name,
		Status:              status,
		PartySize:           guest.GetPassSize(),
		PhoneSuffix:         text.ToOptional(guest.GetPhoneSuffix()),
		TableLabel:          text.ToOptional(guest.TableLabel),
		TicketTierName:      guest.DescribeTicket(),
		GroupName:           text.ToOptional(guest.GroupName),
		TierID:              guest.TicketTierID,
		SubEventInvitations: toInvitationsResponse(guest.SubEventInvitations),
		DeclinedSubEventIds: listDeclinedSubEventIDs(guest),
		Scans:               database.MapRows(guestScans, toScanResponse),
	}
}

func toInvitationsResponse(invitations map[uuid.UUID]bool) api.SubEventInvitations {
	if len(invitations) == 0 {
		return nil
	}
	response := api.SubEventInvitations{}
	for subEventID, isInvited := range invitations {
		response[subEventID.String()] = isInvited
	}
	return response
}

// listDeclinedSubEventIDs reads only the guest, because a change to the event gives them no new version.
func listDeclinedSubEventIDs(guest guests.Guest) (subEventIDs []uuid.UUID) {
	for _, key := range slices.Sorted(maps.Keys(guest.SubEventReplies)) {
		if subEventID := uuid.MustParse(key); hasDeclinedSubEvent(guest, subEventID) {
			subEventIDs = append(subEventIDs, subEventID)
		}
	}
	return subEventIDs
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

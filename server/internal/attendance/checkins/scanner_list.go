package checkins

import (
	"context"
	"encoding/hex"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const (
	listPageSize = 1000
	// maxDeltaSize is small because every staff phone receives a delta, also one whose scanner is closed.
	maxDeltaSize = 20
)

// GetScannerList returns the next page of the guests whose version is above params.AfterVersion.
func (s *Service) GetScannerList(ctx context.Context, access events.Access, params api.GetScannerListParams) (api.ScannerList, error) {
	db, event := s.DB.WithContext(ctx), access.Event
	afterVersion := optional.GetOr(params.AfterVersion, 0)
	changedGuests, hasMore, err := listChangedGuests(db, event.ID, afterVersion, listPageSize)
	if err != nil {
		return api.ScannerList{}, err
	}
	scanQuery := selectScans(db)
	if !optional.GetOr(params.IncludeCheckpoints, false) {
		// A client that ignores checkpointId would read any other scan as an entry.
		scanQuery = scanQuery.Where("scans.checkpoint_id = ?", event.ID)
	}
	delta, err := buildDelta(scanQuery, afterVersion, changedGuests)
	if err != nil {
		return api.ScannerList{}, err
	}
	checkpoints, err := loadCheckpoints(db, event)
	if err != nil {
		return api.ScannerList{}, err
	}
	orderAccess, err := checkpoints.getOrderAccess(db, access)
	if err != nil {
		return api.ScannerList{}, err
	}
	var orderCheckpoint *api.OrderCheckpoint
	if orderAccess == OrderAccessCollection {
		orderCheckpoint = checkpoints.findOrderCheckpoint()
	}

	return api.ScannerList{
		EventSecret:     hex.EncodeToString(event.Secret),
		SigningKey:      hex.EncodeToString(deriveSigningKey(s.AuthSecret, event.ID, access.User.ID)),
		SubEvents:       database.MapRows(event.ListSubEvents(), toScannerSubEvent),
		Checkpoints:     database.MapRows(checkpoints.listForPasses(), toCheckpointResponse),
		OrderCheckpoint: orderCheckpoint,
		HasOrders:       orderAccess != OrderAccessNone,
		Guests:          delta.Guests,
		Version:         delta.Version,
		HasMore:         hasMore,
		ServerTime:      s.Clock.Now(),
		Restriction:     event.FindRestriction(api.EventActionRecordScans),
	}, nil
}

// ReadScannerDelta returns the guests whose version is above afterVersion. For more than maxDeltaSize of them,
// it returns an empty delta at the list's version, so that each scanner finds a gap and downloads them.
func ReadScannerDelta(db *gorm.DB, eventID uuid.UUID, afterVersion int64) (api.ScannerDelta, error) {
	changedGuests, hasMore, err := listChangedGuests(db, eventID, afterVersion, maxDeltaSize)
	if err != nil {
		return api.ScannerDelta{}, err
	}
	if !hasMore {
		return buildDelta(selectScans(db), afterVersion, changedGuests)
	}
	version, err := guests.GetListVersion(db, eventID)
	return api.ScannerDelta{AfterVersion: version, Version: version, Guests: []api.ScannerGuest{}}, err
}

// listChangedGuests can end a page at any guest, because no two guests of an event share a version.
func listChangedGuests(db *gorm.DB, eventID uuid.UUID, afterVersion int64, pageSize int) (page []guests.Guest, hasMore bool, err error) {
	page, err = guests.ListChanged(db, eventID, afterVersion, pageSize+1)
	return page[:min(len(page), pageSize)], len(page) > pageSize, err
}

// buildDelta gives each of changedGuests their admitting scans among those that scanQuery selects.
func buildDelta(scanQuery *gorm.DB, afterVersion int64, changedGuests []guests.Guest) (api.ScannerDelta, error) {
	scansByGuestID, err := findScansByGuest(scanQuery.Where(isAdmittingSQL), guests.CollectIDs(changedGuests))
	if err != nil {
		return api.ScannerDelta{}, fmt.Errorf("read scans of %d guests: %w", len(changedGuests), err)
	}
	delta := api.ScannerDelta{AfterVersion: afterVersion, Version: afterVersion, Guests: make([]api.ScannerGuest, len(changedGuests))}
	for index, guest := range changedGuests {
		delta.Guests[index] = toScannerGuest(guest, scansByGuestID[guest.ID])
		delta.Version = guest.Version
	}
	return delta, nil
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
		if guest.TransferredToID != nil {
			removed.IsTransferred = new(true)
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

package announcements

import (
	"context"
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

// audienceChunkSize is at least the default page size.
const audienceChunkSize = 500

// ListAudience returns a page of the guests behind one count of PreviewAnnouncement.
func (s *Service) ListAudience(
	ctx context.Context, event events.Event, input api.AnnouncementInput, reach api.AudienceReach, request database.PageRequest,
) (api.AudienceGuestPage, error) {
	db, draft := s.DB.WithContext(ctx), newAnnouncement(event.ID, input)
	query, causeByGuestID := selectUninvited(db, event, draft), map[uuid.UUID]string{}
	if reach != api.AudienceReachUninvited {
		var err error
		if causeByGuestID, err = s.findGuestsByReach(db, event, draft, reach, request); err != nil {
			return api.AudienceGuestPage{}, err
		}
		query = db.Model(&guests.Guest{}).Scopes(guests.FilterByIDs(slices.Collect(maps.Keys(causeByGuestID))))
	}
	page, err := database.FindPage(query, guests.NameOrder, request)
	items := database.MapRows(page.Rows, func(guest guests.Guest) api.AudienceGuest {
		return api.AudienceGuest{ID: guest.ID, Name: guest.Name, Phone: guest.Phone, Email: guest.Email, Cause: text.ToOptional(causeByGuestID[guest.ID])}
	})
	return api.AudienceGuestPage{Items: items, NextCursor: page.NextCursor}, err
}

// findGuestsByReach reads the audience from request.Cursor until it has more than a page of guests with reach.
// The cause of a reached guest is empty.
func (s *Service) findGuestsByReach(
	db *gorm.DB, event events.Event, draft Announcement, reach api.AudienceReach, request database.PageRequest,
) (map[uuid.UUID]string, error) {
	causeByGuestID := map[uuid.UUID]string{}
	chunkRequest := database.PageRequest{Limit: new(audienceChunkSize), Cursor: request.Cursor}
	for {
		chunk, err := database.FindPage(selectAudience(db, event, draft).Select(contactColumns), guests.NameOrder, chunkRequest)
		if err != nil {
			return nil, err
		}
		delivery, err := s.previewDelivery(db, event, draft, chunk.Rows)
		if err != nil {
			return nil, err
		}
		for _, guest := range chunk.Rows {
			if cause, isUnreachable := delivery.CauseByGuestID[guest.ID]; isUnreachable == (reach == api.AudienceReachUnreachable) {
				causeByGuestID[guest.ID] = cause
			}
		}
		if chunk.NextCursor == nil || len(causeByGuestID) > optional.GetOr(request.Limit, audienceChunkSize) {
			return causeByGuestID, nil
		}
		chunkRequest.Cursor = chunk.NextCursor
	}
}

package invitelinks

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/passimage"
	"ariya/internal/core/events"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/slug"
)

const (
	// tokenLength characters hold 57 random bits. AndroidManifest.xml matches a link by this length.
	tokenLength         = 12
	defaultMaxPartySize = 2
)

// InviteLink lets anyone who has it reply to an event. It is written with the event's guest list locked.
type InviteLink struct {
	ID      uuid.UUID
	EventID uuid.UUID
	// Sequence is the order of creation.
	Sequence int64 `gorm:"->"`
	Token    string
	// IsMain marks the link that is created with the event, and cannot be removed.
	IsMain    bool
	GroupName string
	// SeatLimit counts people. It is nil for no limit.
	SeatLimit       *int
	MaxPartySize    int
	RequireApproval bool
	IsClosed        bool
}

var creationOrder = database.KeysetOrder[InviteLink, int64]{
	KeyColumn:   "sequence",
	IDColumn:    "id",
	GetPosition: func(row InviteLink) (int64, uuid.UUID) { return row.Sequence, row.ID },
}

func newLink(eventID, linkID uuid.UUID) InviteLink {
	return InviteLink{ID: linkID, EventID: eventID, Token: slug.Generate(tokenLength), MaxPartySize: defaultMaxPartySize}
}

func selectLinks(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&InviteLink{}).Where("event_id = ?", eventID)
}

// GetLink returns a link of the given event.
func GetLink(db *gorm.DB, eventID, linkID uuid.UUID) (InviteLink, error) {
	return database.TakeRow[InviteLink](selectLinks(db, eventID).Where("id = ?", linkID), "link")
}

// ListLinks returns a page of an event's links, the main link first.
func (s *Service) ListLinks(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[InviteLink], error) {
	return database.FindPage(selectLinks(s.DB.WithContext(ctx), eventID), creationOrder, page)
}

// FindSeatLimit implements guests.SeatLimitFinder.
func FindSeatLimit(tx *gorm.DB, linkID uuid.UUID) (*int, error) {
	var link InviteLink
	if err := tx.Where("id = ?", linkID).Find(&link).Error; err != nil {
		return nil, fmt.Errorf("read seat limit of invite link %s: %w", linkID, err)
	}
	return link.SeatLimit, nil
}

// BuildPath returns the path of the link's web page.
func (l InviteLink) BuildPath() string {
	return "/j/" + l.Token
}

// BuildURL returns the address that a host shares.
func (s *Service) BuildURL(link InviteLink) string {
	return s.PublicURL + link.BuildPath()
}

// EncodeStoryPicture returns the JPEG that a host posts as a status or a story.
func (s *Service) EncodeStoryPicture(ctx context.Context, event events.Event, linkID uuid.UUID) ([]byte, error) {
	db := s.DB.WithContext(ctx)
	link, err := GetLink(db, event.ID, linkID)
	if err != nil {
		return nil, err
	}
	return passimage.EncodeStory(ctx, db, event.NarrowForGroup(link.GroupName), s.BuildURL(link))
}

// buildShareText leaves out the venue, so replacing a leaked link takes it back.
func buildShareText(event events.Event, url string) string {
	return fmt.Sprintf("You’re invited to %s\n%s\n\nReply and get your pass: %s", event.Title, event.GetDates().Format(), url)
}

// toResponses converts links of event, each with its seats.
func (s *Service) toResponses(ctx context.Context, event events.Event, links []InviteLink) ([]api.InviteLink, error) {
	linkIDs := database.MapRows(links, func(link InviteLink) uuid.UUID { return link.ID })
	seatsByLinkID, err := guests.CountLinkSeats(s.DB.WithContext(ctx), linkIDs...)
	return database.MapRows(links, func(link InviteLink) api.InviteLink {
		url, seats := s.BuildURL(link), seatsByLinkID[link.ID]
		shareText := buildShareText(event.NarrowForGroup(link.GroupName), url)
		return api.InviteLink{
			ID: link.ID, EventID: link.EventID, IsMain: link.IsMain, GroupName: link.GroupName,
			Token: link.Token, URL: url, ShareText: shareText, WhatsAppURL: contact.BuildWhatsAppURL("", shareText),
			SeatLimit: link.SeatLimit, MaxPartySize: link.MaxPartySize, RequireApproval: link.RequireApproval, IsClosed: link.IsClosed,
			TakenSeatCount: seats.TakenCount, PendingSeatCount: seats.PendingCount,
		}
	}), err
}

func (s *Service) toSavedResponse(ctx context.Context, event events.Event, link InviteLink) (api.SavedInviteLinkJSONResponse, error) {
	responses, err := s.toResponses(ctx, event, []InviteLink{link})
	return api.SavedInviteLinkJSONResponse(responses[0]), err
}

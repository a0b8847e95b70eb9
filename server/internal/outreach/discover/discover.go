package discover

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guestnames"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// PublicEvent is the page of a public event.
type PublicEvent struct {
	Event     events.Event
	HostName  string
	PageURL   string
	Links     api.EventLinks
	Questions []api.Question
	// IsTicketRequired is whether attending without an invitation takes a ticket.
	IsTicketRequired bool
}

// IsTicketOnly reports whether a visitor buys a ticket in place of requesting to attend.
func (p PublicEvent) IsTicketOnly() bool {
	return p.IsTicketRequired && !p.Event.RequireApproval
}

// FindAttendanceRestriction returns why a visitor cannot join, or nil. Tickets follow their sales windows, not the reply-by day.
func (p PublicEvent) FindAttendanceRestriction() *api.Restriction {
	if p.IsTicketOnly() || !p.Event.Allows(api.EventActionRequest) {
		return p.Event.FindRestriction(api.EventActionRequest)
	}
	return p.Event.FindReplyRestriction()
}

var discoverOrder = database.KeysetOrder[events.Event, time.Time]{
	KeyColumn:   events.VisitorStartSQL,
	IDColumn:    "id",
	GetPosition: func(row events.Event) (time.Time, uuid.UUID) { return row.NarrowForVisitor().StartAt, row.ID },
}

// ListPublicEvents returns a page of the open public events whose title and venue hold every search word.
func (s *Service) ListPublicEvents(ctx context.Context, params api.DiscoverEventsParams) (database.Page[events.Event], error) {
	query := s.DB.WithContext(ctx).Scopes(s.Events.FilterOpen, events.ExcludeBlockedHosts(auth.GetCaller(ctx).ID)).Where("visibility = 'public'")
	if params.Type != nil {
		query = query.Where("type = ?", *params.Type)
	}
	for word := range strings.FieldsSeq(text.FoldForSearch(text.FromOptional(params.Search))) {
		query = query.Where("strpos(search_text, ?) > 0", word)
	}
	return database.FindPage(query, discoverOrder, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
}

// GetPublicEvent returns the page of an event. A private or draft event has none.
func (s *Service) GetPublicEvent(ctx context.Context, eventID uuid.UUID) (PublicEvent, error) {
	db := s.DB.WithContext(ctx)
	event, err := s.Events.GetEvent(db, eventID)
	if err != nil {
		return PublicEvent{}, err
	}
	if !event.IsPublic() {
		return PublicEvent{}, apperror.NotFound("event")
	}
	hostName, err := events.FindHostName(db, event)
	if err != nil {
		return PublicEvent{}, err
	}
	asked, err := questions.ListAsked(db, eventID)
	if err != nil {
		return PublicEvent{}, err
	}
	links, err := s.Invitations.FindLinks(db, event)
	isTicketRequired := event.RequireTicket && links.HasTickets
	// Approval precedes purchase, so tickets and the shop are then offered on the approved guest's invitation.
	links.HasTickets = links.HasTickets && !event.RequireApproval
	links.HasShop = links.HasShop && !event.RequireApproval
	return PublicEvent{
		Event: event, HostName: hostName, PageURL: s.PublicURL + "/e/" + eventID.String(),
		Links: links, Questions: asked, IsTicketRequired: isTicketRequired,
	}, err
}

// toDiscoveredEvents converts publicEvents, each with the caller's entry on its guest list.
func (s *Service) toDiscoveredEvents(ctx context.Context, publicEvents ...events.Event) ([]api.DiscoveredEvent, error) {
	user := auth.GetCaller(ctx)
	roles, err := events.FindOwnRoles(s.DB.WithContext(ctx), user, publicEvents...)
	if err != nil {
		return nil, err
	}
	eventIDs := database.MapRows(publicEvents, func(event events.Event) uuid.UUID { return event.ID })
	askedByEventID, err := questions.ListAskedByEvent(s.DB.WithContext(ctx), eventIDs)
	if err != nil {
		return nil, err
	}
	var ownGuests []guests.Guest
	err = guests.SelectOwnGuests(s.DB.WithContext(ctx), user).
		Where("event_id IN ?", eventIDs).
		Where("NOT " + guests.IsVoidedSQL).Order("rsvp = 'accepted' DESC, created_at").Find(&ownGuests).Error
	if err != nil {
		return nil, err
	}
	err = checkins.LoadPageCheckIns(s.DB.WithContext(ctx), ownGuests)

	return database.MapRows(publicEvents, func(event events.Event) api.DiscoveredEvent {
		event = event.AdvanceStatus(s.Events.Clock.Now())
		entries := slices.DeleteFunc(slices.Clone(ownGuests), func(guest guests.Guest) bool { return guest.EventID != event.ID })
		role, isMember := roles[event.ID]
		if !isMember {
			role = event.GetAttendeeRole(slices.ContainsFunc(entries, guests.Guest.HasInvitation))
			event = guests.NarrowEvent(event, entries...)
		}
		response := api.DiscoveredEvent{Event: s.Events.ToResponse(event, role)}
		response.Questions = askedByEventID[event.ID]
		if guest, isListed := chooseOwnGuest(entries, user.DisplayName); isListed {
			response.Attendance = &api.Attendance{Token: guest.InviteToken, State: invitations.Invitation{Event: event, Guest: guest}.GetState()}
		}
		return response
	}), err
}

// chooseOwnGuest returns the first of entries in userName, or else the first. The user's relatives,
// and the friends for whom they bought tickets, share their contact.
func chooseOwnGuest(entries []guests.Guest, userName string) (chosen guests.Guest, isListed bool) {
	for _, guest := range entries {
		switch {
		case guestnames.IsSame(guest.Name, userName):
			return guest, true
		case !isListed:
			chosen, isListed = guest, true
		}
	}
	return chosen, isListed
}

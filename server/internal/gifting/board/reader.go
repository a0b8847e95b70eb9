package board

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/pubsub"
	"ariya/internal/platform/streams"
)

// minCycleInterval condenses a burst of notifications into one read and one write for each subscriber.
const minCycleInterval = 100 * time.Millisecond

// topicGuestAccess is announced when an accepted guest may have lost the board. api.TopicGuests follows every scan.
const topicGuestAccess api.Topic = "guest_access"

var (
	// settingsTopics change the board in other ways than by its gifts.
	settingsTopics = []api.Topic{api.TopicEvent, api.TopicRegistry, api.TopicSpray}
	// accessTopics change who may watch it.
	accessTopics = []api.Topic{api.TopicEvent, api.TopicStaff, topicGuestAccess}
)

type subscriber = streams.Subscriber[viewer]

// Hub holds the open boards of this process.
type Hub = streams.Hub[viewer]

// NewHub creates a hub whose streams start with a snapshot.
func NewHub(service *Service, dependencies streams.Dependencies) *Hub {
	return &Hub{
		Dependencies:     dependencies,
		Topics:           slices.Concat([]api.Topic{api.TopicGifts}, settingsTopics, accessTopics),
		MinCycleInterval: minCycleInterval,
		NewReader: func(eventID uuid.UUID) streams.Reader[viewer] {
			return &reader{service: service, eventID: eventID, tracker: changeTracker{service: service, eventID: eventID}}
		},
	}
}

// reader reads one event's board for all of its subscribers.
type reader struct {
	service *Service
	eventID uuid.UUID
	tracker changeTracker
}

// SendMessages serializes one message for all open streams, and one snapshot for all new ones.
func (r *reader) SendMessages(ctx context.Context, subscribers []*subscriber, work streams.Work[viewer]) error {
	if work.IsPollDue || work.HasChanged(accessTopics...) {
		if err := r.cancelRevokedUsers(ctx, slices.Concat(subscribers, work.NewSubscribers)); err != nil {
			return err
		}
	}

	var message []byte
	needsSettings := work.IsPollDue || len(work.NewSubscribers) > 0 || work.HasChanged(settingsTopics...)
	if needsSettings || work.HasChanged(api.TopicGifts) {
		changes, err := r.tracker.readChanges(ctx, !needsSettings)
		if err != nil {
			return err
		}
		r.cancelRevokedTokens(slices.Concat(subscribers, work.NewSubscribers))
		message = r.appendChanges(message, changes)
	}
	message = r.appendThrows(message, work.Throws)

	if len(message) > 0 {
		streams.SendToAll(subscribers, message)
	}
	if len(work.NewSubscribers) > 0 {
		streams.SendToAll(work.NewSubscribers, r.appendSnapshot(nil))
	}
	return nil
}

// appendChanges sends the update even before a snapshot, whose feed may be too short for all new gifts.
func (r *reader) appendChanges(message []byte, changes boardChanges) []byte {
	if len(changes.update.Gifts) > 0 {
		message = httpserver.AppendEvent(message, "update", changes.update)
	}
	if changes.needsSnapshot {
		message = r.appendSnapshot(message)
	}
	return message
}

func (r *reader) appendSnapshot(message []byte) []byte {
	return httpserver.AppendEvent(message, "snapshot", r.tracker.state.BoardSnapshot)
}

func (r *reader) appendThrows(message []byte, throws []pubsub.ThrownNotes) []byte {
	for _, throw := range throws {
		notes := api.BoardNotes{Count: throw.Count, NoteKobo: ToVisibleAmount(throw.NoteKobo, r.tracker.state.Settings)}
		message = httpserver.AppendEvent(message, "notes", notes)
	}
	return message
}

func (r *reader) cancelRevokedTokens(subscribers []*subscriber) {
	for _, current := range subscribers {
		if !current.Viewer.isUser() && current.Viewer.bigScreenToken != r.tracker.state.bigScreenToken {
			current.Cancel()
		}
	}
}

func (r *reader) cancelRevokedUsers(ctx context.Context, subscribers []*subscriber) error {
	var userIDs []uuid.UUID
	for _, current := range subscribers {
		if current.Viewer.isUser() {
			userIDs = append(userIDs, current.Viewer.userID)
		}
	}
	if len(userIDs) == 0 {
		return nil
	}
	permittedIDs, err := r.service.Events.FindBoardViewers(r.service.DB.WithContext(ctx), r.eventID, userIDs)
	if err != nil {
		return err
	}
	for _, current := range subscribers {
		if current.Viewer.isUser() && !permittedIDs[current.Viewer.userID] {
			current.Cancel()
		}
	}
	return nil
}

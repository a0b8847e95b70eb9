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

type subscriber = streams.Subscriber[viewer]

// Hub holds the open boards of this process.
type Hub = streams.Hub[viewer]

// NewHub creates a hub whose streams start with a snapshot.
func NewHub(service *Service, dependencies streams.Dependencies) *Hub {
	return &Hub{
		Dependencies:     dependencies,
		Topics:           []api.Topic{api.TopicEvent, api.TopicGifts, api.TopicRegistry, api.TopicSpray},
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
// The poll bounds the delay of a change whose notification was lost.
func (r *reader) SendMessages(ctx context.Context, subscribers []*subscriber, work streams.Work[viewer]) error {
	if work.IsPollDue {
		if err := r.cancelRevokedUsers(ctx, subscribers); err != nil {
			return err
		}
	}

	var message []byte
	if len(work.ChangedTopics) > 0 || work.IsPollDue || len(work.NewSubscribers) > 0 {
		changes, err := r.tracker.readChanges(ctx, hasOnlyGiftChanges(work))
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

// hasOnlyGiftChanges holds for most cycles of a busy board, which then need not read the settings.
func hasOnlyGiftChanges(work streams.Work[viewer]) bool {
	return !work.IsPollDue && len(work.NewSubscribers) == 0 && slices.Equal(work.ChangedTopics, []api.Topic{api.TopicGifts})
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

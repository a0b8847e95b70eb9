package board

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/pubsub"
)

const (
	// cycleTimeout is below the shutdown's drain timeout.
	cycleTimeout      = 5 * time.Second
	heartbeatInterval = 10 * time.Second
)

// reader reads one event's board for all of its subscribers. One goroutine owns it.
type reader struct {
	hub             *Hub
	eventID         uuid.UUID
	tracker         changeTracker
	subscribers     []*subscriber
	lastHeartbeatAt time.Time
}

func newReader(hub *Hub, eventID uuid.UUID) *reader {
	return &reader{
		hub:             hub,
		eventID:         eventID,
		tracker:         changeTracker{service: hub.service, eventID: eventID},
		lastHeartbeatAt: hub.service.Clock.Now(),
	}
}

func (r *reader) runCycle(work pendingWork) {
	select {
	case <-r.hub.shutdownSignal:
		cancelAll(slices.Concat(r.subscribers, work.newSubscribers))
	default:
		if err := r.sendMessages(work); err != nil {
			// The next poll brings the open streams up to date. The new ones have nothing to show until they reconnect.
			r.hub.logger.Warn("board read failed", "eventId", r.eventID, "error", err)
			cancelAll(work.newSubscribers)
		}
	}
	r.subscribers = append(r.subscribers, work.newSubscribers...)
	r.removeCancelledSubscribers()
}

// sendMessages serializes one message for all open streams, and one snapshot for all new ones.
func (r *reader) sendMessages(work pendingWork) error {
	ctx, cancel := context.WithTimeout(context.Background(), cycleTimeout)
	defer cancel()
	if work.isPollDue {
		if err := r.cancelRevokedUsers(ctx); err != nil {
			return err
		}
	}

	var message []byte
	if work.hasChanged || work.isPollDue || len(work.newSubscribers) > 0 {
		changes, err := r.tracker.readChanges(ctx)
		if err != nil {
			return err
		}
		r.cancelRevokedTokens(slices.Concat(r.subscribers, work.newSubscribers))
		message = r.appendChanges(message, changes)
	}
	message = r.appendThrows(message, work.throws)
	message = r.appendHeartbeat(message)

	if len(message) > 0 {
		sendToAll(r.subscribers, message)
	}
	if len(work.newSubscribers) > 0 {
		sendToAll(work.newSubscribers, r.appendSnapshot(nil))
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
		notes := api.BoardNotes{Count: throw.Count, NoteKobo: toVisibleAmount(throw.NoteKobo, r.tracker.state.Settings)}
		message = httpserver.AppendEvent(message, "notes", notes)
	}
	return message
}

// appendHeartbeat uses an event, because EventSource does not report a comment.
func (r *reader) appendHeartbeat(message []byte) []byte {
	now := r.hub.service.Clock.Now()
	if now.Sub(r.lastHeartbeatAt) < heartbeatInterval {
		return message
	}
	r.lastHeartbeatAt = now
	return httpserver.AppendEvent(message, "heartbeat", struct{}{})
}

func (r *reader) cancelRevokedTokens(subscribers []*subscriber) {
	for _, current := range subscribers {
		if !current.isUser() && current.bigScreenToken != r.tracker.state.bigScreenToken {
			current.cancel()
		}
	}
}

func (r *reader) cancelRevokedUsers(ctx context.Context) error {
	var userIDs []uuid.UUID
	for _, current := range r.subscribers {
		if current.isUser() {
			userIDs = append(userIDs, current.userID)
		}
	}
	if len(userIDs) == 0 {
		return nil
	}
	service := r.hub.service
	permittedIDs, err := service.Events.FindBoardViewers(service.DB.WithContext(ctx), r.eventID, userIDs)
	if err != nil {
		return err
	}
	for _, current := range r.subscribers {
		if current.isUser() && !permittedIDs[current.userID] {
			current.cancel()
		}
	}
	return nil
}

func (r *reader) removeCancelledSubscribers() {
	r.subscribers = slices.DeleteFunc(r.subscribers, func(current *subscriber) bool {
		isCancelled := current.isCancelled.Load()
		if isCancelled {
			close(current.messages)
		}
		return isCancelled
	})
}

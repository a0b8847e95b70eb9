package streams

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/platform/httpserver"
)

const (
	// cycleTimeout is below the shutdown's drain timeout.
	cycleTimeout      = 5 * time.Second
	heartbeatInterval = 10 * time.Second
	// sessionCheckInterval bounds the life of a stream whose sign-out notification was lost.
	sessionCheckInterval = time.Minute
)

// heartbeatMessage is an event, because EventSource does not report a comment.
var heartbeatMessage = httpserver.AppendEvent(nil, "heartbeat", struct{}{})

// subscriberGroup holds the subscribers of one event. One goroutine owns it.
type subscriberGroup[Viewer any] struct {
	Dependencies
	eventID            uuid.UUID
	reader             Reader[Viewer]
	subscribers        []*Subscriber[Viewer]
	lastHeartbeatAt    time.Time
	lastSessionCheckAt time.Time
}

func newSubscriberGroup[Viewer any](dependencies Dependencies, eventID uuid.UUID, reader Reader[Viewer]) *subscriberGroup[Viewer] {
	now := dependencies.Clock.Now()
	return &subscriberGroup[Viewer]{Dependencies: dependencies, eventID: eventID, reader: reader, lastHeartbeatAt: now, lastSessionCheckAt: now}
}

func (g *subscriberGroup[Viewer]) runCycle(work Work[Viewer]) {
	previousSubscribers := g.subscribers
	g.subscribers = append(g.subscribers, work.NewSubscribers...)
	select {
	case <-g.ShutdownSignal:
		cancelAll(g.subscribers)
	default:
		g.cancelSessions(work.endedSessionIDs)
		if err := g.sendMessages(previousSubscribers, work); err != nil {
			// A later cycle brings the open streams up to date. The new ones have nothing to show until they reconnect.
			g.Logger.Warn("stream cycle failed", "eventId", g.eventID, "error", err)
			cancelAll(work.NewSubscribers)
		}
	}
	g.removeCancelledSubscribers()
}

func (g *subscriberGroup[Viewer]) sendMessages(previousSubscribers []*Subscriber[Viewer], work Work[Viewer]) error {
	ctx, cancel := context.WithTimeout(context.Background(), cycleTimeout)
	defer cancel()
	if err := g.reader.SendMessages(ctx, previousSubscribers, work); err != nil {
		return err
	}
	now := g.Clock.Now()
	if now.Sub(g.lastHeartbeatAt) >= heartbeatInterval {
		g.lastHeartbeatAt = now
		SendToAll(g.subscribers, heartbeatMessage)
	}
	if now.Sub(g.lastSessionCheckAt) < sessionCheckInterval {
		return nil
	}
	g.lastSessionCheckAt = now
	return g.checkSessions(ctx)
}

func (g *subscriberGroup[Viewer]) checkSessions(ctx context.Context) error {
	var sessionIDs []uuid.UUID
	for _, subscriber := range g.subscribers {
		if subscriber.sessionID != uuid.Nil {
			sessionIDs = append(sessionIDs, subscriber.sessionID)
		}
	}
	endedIDs, err := g.FindEndedSessions(ctx, sessionIDs)
	g.cancelSessions(endedIDs)
	return err
}

func (g *subscriberGroup[Viewer]) cancelSessions(sessionIDs []uuid.UUID) {
	for _, subscriber := range g.subscribers {
		if slices.Contains(sessionIDs, subscriber.sessionID) {
			subscriber.Cancel()
		}
	}
}

func (g *subscriberGroup[Viewer]) removeCancelledSubscribers() {
	g.subscribers = slices.DeleteFunc(g.subscribers, func(subscriber *Subscriber[Viewer]) bool {
		isCancelled := subscriber.isCancelled.Load()
		if isCancelled {
			close(subscriber.messages)
		}
		return isCancelled
	})
}

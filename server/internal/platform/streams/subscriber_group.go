package streams

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
)

const (
	// cycleTimeout is below the shutdown's drain timeout.
	cycleTimeout      = 5 * time.Second
	heartbeatInterval = 10 * time.Second
	// pollInterval bounds the delay of a change or a sign-out that no notification announced.
	pollInterval = time.Minute
)

// heartbeatMessage is an event, because EventSource does not report a comment.
var heartbeatMessage = httpserver.AppendEvent(nil, "heartbeat", struct{}{})

// subscriberGroup holds the subscribers of one event. One goroutine owns it.
type subscriberGroup[Viewer any] struct {
	Dependencies
	eventID         uuid.UUID
	reader          Reader[Viewer]
	subscribers     []*Subscriber[Viewer]
	lastHeartbeatAt time.Time
	lastPollAt      time.Time
	// failedTopics are the changed topics of the last cycle, if it failed.
	failedTopics []api.Topic
}

func newSubscriberGroup[Viewer any](dependencies Dependencies, eventID uuid.UUID, reader Reader[Viewer]) *subscriberGroup[Viewer] {
	now := dependencies.Clock.Now()
	// Every event reconnects at once after a restart, so a random byte of its id spreads the polls.
	pollOffset := pollInterval * time.Duration(eventID[0]) / 256
	return &subscriberGroup[Viewer]{Dependencies: dependencies, eventID: eventID, reader: reader, lastHeartbeatAt: now, lastPollAt: now.Add(-pollOffset)}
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
	now := g.Clock.Now()
	work.IsPollDue = now.Sub(g.lastPollAt) >= pollInterval
	work.ChangedTopics = slices.Compact(slices.Sorted(slices.Values(append(g.failedTopics, work.ChangedTopics...))))
	g.failedTopics = nil
	if len(work.ChangedTopics) > 0 {
		ctx = database.WithWorkload(ctx, database.WorkloadBroadcast)
		database.AttributeToEvent(ctx, g.eventID)
	}
	if err := g.reader.SendMessages(ctx, previousSubscribers, work); err != nil {
		g.failedTopics = work.ChangedTopics
		return err
	}
	if now.Sub(g.lastHeartbeatAt) >= heartbeatInterval {
		g.lastHeartbeatAt = now
		SendToAll(g.subscribers, heartbeatMessage)
	}
	if !work.IsPollDue {
		return nil
	}
	g.lastPollAt = now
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

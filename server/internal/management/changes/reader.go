package changes

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/streams"
)

const (
	// minCycleInterval limits a phone to one round of refetches a second during a burst.
	minCycleInterval = time.Second
	// roleCheckInterval bounds the life of a stream whose user was removed while notifications were lost.
	roleCheckInterval = time.Minute
)

// member is the user of a stream, with the role that they had when it opened.
type member struct {
	userID uuid.UUID
	role   api.Role
}

type subscriber = streams.Subscriber[member]

// Hub holds the open change streams of this process.
type Hub = streams.Hub[member]

// NewHub creates a hub that reads roles from db.
func NewHub(db *gorm.DB, dependencies streams.Dependencies) *Hub {
	return &Hub{
		Dependencies: dependencies, Topics: allTopics, MinCycleInterval: minCycleInterval,
		NewReader: func(eventID uuid.UUID) streams.Reader[member] {
			return &reader{db: db, clock: dependencies.Clock, eventID: eventID}
		},
	}
}

// reader sends the changes of one event.
type reader struct {
	db              *gorm.DB
	clock           clock.Clock
	eventID         uuid.UUID
	lastRoleCheckAt time.Time
	// unsentTopics outlives a cycle whose role check fails.
	unsentTopics []api.Topic
}

func (r *reader) SendMessages(ctx context.Context, subscribers []*subscriber, work streams.Work[member]) error {
	r.unsentTopics = append(r.unsentTopics, work.ChangedTopics...)
	if len(work.NewSubscribers) > 0 || r.isRoleCheckDue() {
		if err := r.cancelChangedRoles(ctx, slices.Concat(subscribers, work.NewSubscribers)); err != nil {
			return err
		}
	}
	for _, current := range subscribers {
		sendTopics(current, r.unsentTopics)
	}
	r.unsentTopics = nil
	// Anything can have changed while a phone was not connected.
	for _, current := range work.NewSubscribers {
		sendTopics(current, allTopics)
	}
	return nil
}

// isRoleCheckDue includes a change of the event, because deleting it ends every role.
func (r *reader) isRoleCheckDue() bool {
	return slices.Contains(r.unsentTopics, api.TopicStaff) || slices.Contains(r.unsentTopics, api.TopicEvent) ||
		r.clock.Now().Sub(r.lastRoleCheckAt) >= roleCheckInterval
}

// cancelChangedRoles names every topic of the old role first, so that the phone drops what it may no longer show.
func (r *reader) cancelChangedRoles(ctx context.Context, subscribers []*subscriber) error {
	userIDs := database.MapRows(subscribers, func(current *subscriber) uuid.UUID { return current.Viewer.userID })
	roles, err := events.FindMemberRoles(r.db.WithContext(ctx), r.eventID, userIDs)
	if err != nil {
		return err
	}
	r.lastRoleCheckAt = r.clock.Now()
	for _, current := range subscribers {
		if roles[current.Viewer.userID] != current.Viewer.role {
			sendTopics(current, allTopics)
			current.Cancel()
		}
	}
	return nil
}

func sendTopics(recipient *subscriber, topics []api.Topic) {
	if visibleTopics := filterTopics(topics, recipient.Viewer.role); len(visibleTopics) > 0 {
		recipient.Send(httpserver.AppendEvent(nil, "change", api.EventChange{Topics: visibleTopics}))
	}
}

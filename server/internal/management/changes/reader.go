package changes

import (
	"context"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/streams"
)

const (
	// minCycleInterval is the longest that a scan waits for its turn to reach the other gates.
	minCycleInterval = 100 * time.Millisecond
	// minChangeInterval limits a phone to one round of refetches a second during a burst.
	minChangeInterval = time.Second
)

// roleCheckTopics includes the event, whose deletion ends every role, and the guests, whose data the stream carries.
var roleCheckTopics = []api.Topic{api.TopicEvent, api.TopicGuests, api.TopicStaff}

// member is the user of a stream, with the role that they had when it opened.
type member struct {
	userID uuid.UUID
	role   api.Role
}

type subscriber = streams.Subscriber[member]

// Hub holds the open change streams of this process.
type Hub = streams.Hub[member]

// NewHub creates a hub that reads roles and changed guests from db.
func NewHub(db *gorm.DB, dependencies streams.Dependencies) *Hub {
	return &Hub{
		Dependencies: dependencies, Topics: allTopics, MinCycleInterval: minCycleInterval,
		NewReader: func(eventID uuid.UUID) streams.Reader[member] {
			return &reader{db: db, eventID: eventID}
		},
	}
}

// reader sends the changes of one event.
type reader struct {
	db      *gorm.DB
	eventID uuid.UUID
	// listVersion is the version of the guest list at which the next scanner delta starts.
	listVersion int64
	// unsentTopics wait while isThrottled, which holds for minChangeInterval after each change.
	unsentTopics []api.Topic
	isThrottled  atomic.Bool
}

func (r *reader) SendMessages(ctx context.Context, subscribers []*subscriber, work streams.Work[member]) (err error) {
	db := r.db.WithContext(ctx)
	if len(work.NewSubscribers) > 0 || work.IsPollDue || work.HasChanged(roleCheckTopics...) {
		if err := r.cancelChangedRoles(db, slices.Concat(subscribers, work.NewSubscribers)); err != nil {
			return err
		}
	}
	if len(subscribers) == 0 {
		r.listVersion, err = guests.GetListVersion(db, r.eventID)
	} else if work.IsPollDue || work.HasChanged(api.TopicGuests) {
		err = r.sendScannerDelta(db, subscribers)
	}
	if err != nil {
		return err
	}
	r.sendThrottledTopics(subscribers, work)
	// Anything can have changed while a phone was not connected.
	for _, current := range work.NewSubscribers {
		sendTopics(current, allTopics)
	}
	return nil
}

// sendScannerDelta reads the changed guests once for all gates.
func (r *reader) sendScannerDelta(db *gorm.DB, subscribers []*subscriber) error {
	delta, err := checkins.ReadScannerDelta(db, r.eventID, r.listVersion)
	if err != nil {
		return err
	}
	if delta.Version == r.listVersion {
		return nil
	}
	r.listVersion = delta.Version
	message := httpserver.AppendEvent(nil, "scanner", delta)
	for _, current := range subscribers {
		if events.HasPermission(current.Viewer.role, api.PermissionScanPasses) {
			current.Send(message)
		}
	}
	return nil
}

func (r *reader) sendThrottledTopics(subscribers []*subscriber, work streams.Work[member]) {
	r.unsentTopics = append(r.unsentTopics, work.ChangedTopics...)
	if len(r.unsentTopics) == 0 || r.isThrottled.Load() {
		return
	}
	for _, current := range subscribers {
		sendTopics(current, r.unsentTopics)
	}
	r.unsentTopics = nil
	r.isThrottled.Store(true)
	time.AfterFunc(minChangeInterval, func() {
		r.isThrottled.Store(false)
		work.RequestCycle()
	})
}

// cancelChangedRoles names every topic of the old role first, so that the phone drops what it may no longer show.
func (r *reader) cancelChangedRoles(db *gorm.DB, subscribers []*subscriber) error {
	userIDs := database.MapRows(subscribers, func(current *subscriber) uuid.UUID { return current.Viewer.userID })
	roles, err := events.FindMemberRoles(db, r.eventID, userIDs)
	if err != nil {
		return err
	}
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

package emceepages

import (
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/pubsub"
)

// contentTopics lists the topics of the data on the page. A read mark changes its gift.
var contentTopics = []api.Topic{api.TopicEvent, api.TopicGifts, api.TopicRegistry, api.TopicSpray}

// tagCache holds the entity tag of each event's content, until the event changes or the period of ageResolution ends.
// The period also bounds the delay of a change whose notification was lost.
type tagCache struct {
	mutex         sync.Mutex
	periodStart   time.Time
	tagsByEventID map[uuid.UUID]*atomic.Value
}

// getEntry must precede the read of the content. A change during that read then detaches the entry, so its tag is never used.
func (t *tagCache) getEntry(eventID uuid.UUID, now time.Time) *atomic.Value {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if periodStart := now.Truncate(ageResolution); !periodStart.Equal(t.periodStart) {
		t.periodStart, t.tagsByEventID = periodStart, map[uuid.UUID]*atomic.Value{}
	}
	if t.tagsByEventID[eventID] == nil {
		t.tagsByEventID[eventID] = &atomic.Value{}
	}
	return t.tagsByEventID[eventID]
}

func (t *tagCache) handleNotification(notification pubsub.Notification) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if notification.IsLoss {
		clear(t.tagsByEventID)
	} else if slices.Contains(contentTopics, notification.Topic) {
		delete(t.tagsByEventID, notification.EventID)
	}
}

// newUnchangedPollHandler returns a middleware that answers a request with the current tag without reading the content.
func (p Pages) newUnchangedPollHandler() fiber.Handler {
	cache := &tagCache{}
	subscribeOnce := sync.OnceFunc(func() { p.Broker.Subscribe(cache.handleNotification) })
	return func(c fiber.Ctx) error {
		subscribeOnce()
		eventID, err := p.Emcee.GetEventIDByToken(c.Context(), c.Params("token"))
		if err != nil {
			return err
		}
		entry, requestTag := cache.getEntry(eventID, p.Clock.Now()), c.Get(fiber.HeaderIfNoneMatch)
		if requestTag != "" && entry.Load() == requestTag {
			c.Set(fiber.HeaderETag, requestTag)
			return c.SendStatus(fiber.StatusNotModified)
		}
		if err := c.Next(); err != nil {
			return err
		}
		// Fiber reuses the memory of a header after the request.
		entry.Store(strings.Clone(c.GetRespHeader(fiber.HeaderETag)))
		return nil
	}
}

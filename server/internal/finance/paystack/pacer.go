package paystack

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"

	"ariya/internal/platform/clock"
)

const (
	// pacingWindow is Paystack's minute plus a margin for the time that a request travels.
	pacingWindow = 61 * time.Second
	redisTimeout = 250 * time.Millisecond
)

// ErrBudgetExhausted reports a call that was not sent, because it would have passed Paystack's rate limit.
var ErrBudgetExhausted = errors.New("request budget of the Paystack endpoint is exhausted")

var errPaused = &APIError{StatusCode: http.StatusTooManyRequests, Code: "rate_limited", Message: "an earlier 429 is still in effect"}

// admitScript counts a request in a sliding window, unless the window is full or the endpoint is paused.
var admitScript = redis.NewScript(`
	local requestsKey, pauseKey = KEYS[1], KEYS[2]
	local nowMs, windowMs, limit, requestId = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3]), ARGV[4]
	if nowMs < tonumber(redis.call('GET', pauseKey) or 0) then return 'paused' end
	redis.call('ZREMRANGEBYSCORE', requestsKey, '-inf', nowMs - windowMs)
	if redis.call('ZCARD', requestsKey) >= limit then return 'exhausted' end
	redis.call('ZADD', requestsKey, nowMs, requestId)
	redis.call('PEXPIRE', requestsKey, windowMs)
	return 'admitted'`)

// Pacer keeps the calls of all instances together within Paystack's rate limits. It refuses a call
// and never waits. A nil Pacer admits every call.
type Pacer struct {
	Redis     *redis.Client
	Namespace string
	Clock     clock.Clock
	// CheckoutsPerMinute is the limit of one event.
	CheckoutsPerMinute int
}

type lowPriorityKey struct{}

// WithLowPriority restricts the calls made with the returned context to half of each limit,
// which keeps the other half for calls that a person is waiting on.
func WithLowPriority(ctx context.Context) context.Context {
	return context.WithValue(ctx, lowPriorityKey{}, true)
}

func (p *Pacer) admitRequest(ctx context.Context, target endpoint) error {
	if p == nil {
		return nil
	}
	limit := target.getLimit(p.CheckoutsPerMinute)
	if ctx.Value(lowPriorityKey{}) != nil {
		limit /= 2
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	keys := []string{p.buildKey("requests", target), p.buildKey("pause", target)}
	// A Redis failure leaves the value empty and admits the call, because payments must work without Redis.
	switch admitScript.Run(ctx, p.Redis, keys, p.Clock.Now().UnixMilli(), pacingWindow.Milliseconds(), limit, rand.Text()).Val() {
	case "paused":
		return errPaused
	case "exhausted":
		return ErrBudgetExhausted
	default:
		return nil
	}
}

// recordResponse pauses target when response is a 429.
func (p *Pacer) recordResponse(ctx context.Context, target endpoint, response *http.Response) {
	if p == nil || response.StatusCode != http.StatusTooManyRequests {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	resumeAt := p.Clock.Now().Add(target.computePause(response.Header))
	p.Redis.Set(ctx, p.buildKey("pause", target), resumeAt.UnixMilli(), maxPause)
}

func (p *Pacer) buildKey(kind string, target endpoint) string {
	return p.Namespace + ":paystack:" + kind + ":" + string(target)
}

package database

import (
	"context"
	"sync/atomic"

	"github.com/google/uuid"
)

// Workload is the kind of work for which a connection is requested.
type Workload int

// The workloads. A context without one has WorkloadRequest.
const (
	WorkloadRequest Workload = iota
	WorkloadBackground
	WorkloadScan
	WorkloadWebhook
	// WorkloadBroadcast reads a change for an event's open streams, which is how a scan or a gift reaches other screens.
	WorkloadBroadcast
)

// IsUrgent reports whether w is served before the other workloads.
func (w Workload) IsUrgent() bool {
	return w == WorkloadScan || w == WorkloadWebhook || w == WorkloadBroadcast
}

// client is one request or job, which its context carries to the scheduler.
type client struct {
	workload         Workload
	eventID          atomic.Pointer[uuid.UUID]
	transactionCount atomic.Int32
}

type clientKey struct{}

// WithWorkload returns the context of one request or job, which belongs to no event until AttributeToEvent.
func WithWorkload(ctx context.Context, workload Workload) context.Context {
	return context.WithValue(ctx, clientKey{}, &client{workload: workload})
}

// AttributeToEvent counts the connections that the request or job of ctx takes from now on against the share of eventID.
func AttributeToEvent(ctx context.Context, eventID uuid.UUID) {
	getClient(ctx).eventID.Store(&eventID)
}

func getClient(ctx context.Context) *client {
	if existing, isFound := ctx.Value(clientKey{}).(*client); isFound {
		return existing
	}
	return &client{}
}

func (c *client) buildQueueKey(isTransaction bool) queueKey {
	key := queueKey{workload: c.workload, isTransaction: isTransaction, isNested: c.transactionCount.Load() > 0}
	if eventID := c.eventID.Load(); eventID != nil {
		key.eventID = *eventID
	}
	return key
}

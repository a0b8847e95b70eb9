// Package pubsub carries notifications between server instances over Redis.
package pubsub

import "ariya/internal/infra"

// Broker publishes and receives notifications about events.
type Broker struct{ *infra.Resources }

// NewBroker creates the broker.
func NewBroker(resources *infra.Resources) *Broker {
	return &Broker{Resources: resources}
}

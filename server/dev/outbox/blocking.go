package outbox

import "context"

// BlockDeliveries makes every gateway hang without an answer until ctx ends.
func (o *Outbox) BlockDeliveries(ctx context.Context) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.unblockSignal = ctx.Done()
}

// CountBlockedDeliveries returns the number of deliveries that have arrived since BlockDeliveries.
func (o *Outbox) CountBlockedDeliveries() int {
	return int(o.blockedCount.Load())
}

func (o *Outbox) waitUntilUnblocked() {
	o.mutex.Lock()
	unblockSignal := o.unblockSignal
	o.mutex.Unlock()
	if unblockSignal != nil {
		o.blockedCount.Add(1)
		<-unblockSignal
	}
}

// Package memory bounds the memory of the work that grows with its input, such as decoding a photo or importing a list.
package memory

import (
	"context"
	"fmt"
	"runtime"

	"golang.org/x/sync/semaphore"
)

const (
	budgetBytes = 192 << 20
	// collectionThresholdBytes is the reservation above which garbage is collected on release.
	collectionThresholdBytes = 64 << 20
)

var budget = semaphore.NewWeighted(budgetBytes)

// Reserve waits, in order of arrival, until estimatedBytes fit the budget of the process. Work above the
// budget runs alone. Call it outside a transaction and without another reservation.
func Reserve(ctx context.Context, estimatedBytes int64) (release func(), err error) {
	reservedBytes := min(estimatedBytes, budgetBytes)
	if err := budget.Acquire(ctx, reservedBytes); err != nil {
		return nil, fmt.Errorf("reserve %d bytes of memory: %w", reservedBytes, err)
	}
	return func() {
		if reservedBytes > collectionThresholdBytes {
			// The collector would otherwise wait until the next reservation has doubled the heap.
			runtime.GC()
		}
		budget.Release(reservedBytes)
	}, nil
}

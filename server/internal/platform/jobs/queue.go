package jobs

import (
	"time"

	"github.com/google/uuid"
)

// Queue is the part of Runner that a service uses.
type Queue interface {
	EnqueueTask(name string, id uuid.UUID)
	EnqueueSweep(name string)
	ComputeBackoff(attemptCount int) time.Duration
}

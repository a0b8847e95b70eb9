package jobs

import (
	"time"

	"github.com/google/uuid"
)

// Queue is the part of Runner that a service uses. It is an interface because each package
// that can reach a go-redis type compiles about 14 MB of that library's generic code again.
type Queue interface {
	EnqueueTask(name string, id uuid.UUID)
	EnqueueSweep(name string)
	ComputeBackoff(attemptCount int) time.Duration
}

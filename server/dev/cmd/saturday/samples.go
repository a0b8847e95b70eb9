package main

import (
	"cmp"
	"sync"
	"time"

	"github.com/google/uuid"
)

// samples is what a generator has measured.
type samples struct {
	UploadDelays, BoardDelays, AmberDelays, ReadDelays []time.Duration
	// A gift or a scan counts once for each phone that it did not reach.
	MissingGiftCount, MissingScanCount int
	ErrorCount                         int
	FirstError                         string
	ScannerBytes, CommandCenterBytes   int64
}

func (s *samples) addSamples(other samples) {
	s.UploadDelays = append(s.UploadDelays, other.UploadDelays...)
	s.BoardDelays = append(s.BoardDelays, other.BoardDelays...)
	s.AmberDelays = append(s.AmberDelays, other.AmberDelays...)
	s.ReadDelays = append(s.ReadDelays, other.ReadDelays...)
	s.MissingGiftCount += other.MissingGiftCount
	s.MissingScanCount += other.MissingScanCount
	s.ErrorCount += other.ErrorCount
	s.FirstError = cmp.Or(s.FirstError, other.FirstError)
	s.ScannerBytes += other.ScannerBytes
	s.CommandCenterBytes += other.CommandCenterBytes
}

// delivery is one scan or gift, which subject names, on its way to one user's phone.
type delivery struct {
	subject string
	userID  uuid.UUID
}

// deliveryTracker times the deliveries that it is told to expect, and ignores others.
type deliveryTracker struct {
	mutex  sync.Mutex
	sentAt map[delivery]time.Time
	delays []time.Duration
}

func newDeliveryTracker() *deliveryTracker {
	return &deliveryTracker{sentAt: map[delivery]time.Time{}}
}

func (t *deliveryTracker) expectDelivery(expected delivery, sentAt time.Time) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.sentAt[expected] = sentAt
}

func (t *deliveryTracker) recordDelivery(received delivery) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if sentAt, isExpected := t.sentAt[received]; isExpected {
		t.delays = append(t.delays, time.Since(sentAt))
		delete(t.sentAt, received)
	}
}

// waitForDeliveries returns once none is outstanding, or at deadline.
func (t *deliveryTracker) waitForDeliveries(deadline time.Time) (delays []time.Duration, missingCount int) {
	for ; ; time.Sleep(20 * time.Millisecond) {
		t.mutex.Lock()
		delays, missingCount = t.delays, len(t.sentAt)
		t.mutex.Unlock()
		if missingCount == 0 || time.Now().After(deadline) {
			return delays, missingCount
		}
	}
}

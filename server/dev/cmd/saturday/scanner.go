package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

// scanner follows src/sync/ServerSync.ts, with an open scanner whose list is already downloaded.
type scanner struct {
	phone
	event                    *liveEvent
	uploadLoop, downloadLoop refreshLoop

	// mutex guards the fields below.
	mutex         sync.Mutex
	queuedScans   []api.ScanUpload
	listVersion   int64
	isDownloading bool
}

func newScanner(event *liveEvent, checker phone) *scanner {
	return &scanner{phone: checker, event: event, uploadLoop: newRefreshLoop(), downloadLoop: newRefreshLoop(), listVersion: event.ListVersion}
}

func (s *scanner) startLoops() {
	go s.uploadLoop.repeatTask(s.event.Behaviour.ReportInterval, func() { s.event.recordError(s.uploadScans()) })
	go s.downloadLoop.repeatTask(s.event.Behaviour.DownloadInterval, func() { s.event.recordError(s.downloadChanges()) })
}

func (s *scanner) scanPass(guestID uuid.UUID, scannedAt time.Time) {
	scan := api.ScanUpload{ID: uuid.New(), GuestID: &guestID, ScannedAt: scannedAt}
	if s.event.Behaviour.NamesGuestByPassCode {
		scan.GuestID, scan.PassCode = nil, guests.BuildPassCode(s.event.Secret, guestID)
	}
	if s.event.measured.containsTime(scannedAt) {
		s.event.uploads.expectDelivery(delivery{scan.ID.String(), s.userID}, scannedAt)
		for _, other := range s.event.scanners {
			if other != s {
				s.event.scans.expectDelivery(delivery{scan.ID.String(), other.userID}, scannedAt)
			}
		}
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.queuedScans = append(s.queuedScans, scan)
	s.uploadLoop.requestRun()
}

// uploadScans sends only the report when the queue is empty.
func (s *scanner) uploadScans() error {
	s.mutex.Lock()
	scans := append([]api.ScanUpload{}, s.queuedScans...)
	s.queuedScans = nil
	s.mutex.Unlock()

	batch := api.ScanBatch{EventID: s.event.ID, DeviceID: s.userID.String(), Scans: scans, Report: &api.DeviceReport{IsScannerOpen: true}}
	var response api.ScanBatchResult
	if err := s.sendRequest(http.MethodPost, s.event.ServerURL+"/checkins/sync", batch, &response); err != nil {
		return err
	}
	for _, result := range response.Results {
		if result.Status != api.ScanStatusCheckedIn {
			return fmt.Errorf("scan %s has status %s; drop the database once its guests are all checked in", result.ID, result.Status)
		}
		s.event.uploads.recordDelivery(delivery{result.ID.String(), s.userID})
	}
	return nil
}

func (s *scanner) downloadChanges() error {
	s.mutex.Lock()
	s.isDownloading = true
	url := fmt.Sprintf("%s/scanner?afterVersion=%d&includeCheckpoints=true", s.event.url, s.listVersion)
	s.mutex.Unlock()

	var page api.ScannerDelta // A page has the same guests and version.
	err := s.sendRequest(http.MethodGet, url, nil, &page)

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isDownloading = false
	s.applyDelta(page)
	return err
}

func (s *scanner) handleStreamEvent(name string, data []byte) error {
	if name != "scanner" {
		return nil
	}
	var delta api.ScannerDelta
	if err := json.Unmarshal(data, &delta); err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isDownloading || s.listVersion < delta.AfterVersion {
		s.downloadLoop.requestRun()
	} else {
		s.applyDelta(delta)
	}
	return nil
}

// applyDelta needs the mutex. A pass is amber at this gate from the time that the gate knows of its scan.
func (s *scanner) applyDelta(delta api.ScannerDelta) {
	s.listVersion = max(s.listVersion, delta.Version)
	for _, guest := range delta.Guests {
		for _, scan := range guest.Scans {
			s.event.scans.recordDelivery(delivery{scan.ID.String(), s.userID})
		}
	}
}

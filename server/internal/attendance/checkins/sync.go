package checkins

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// SyncScans records a device's scans and report, and returns one result for each scan.
func (s *Service) SyncScans(ctx context.Context, uploader Uploader, request api.ScanBatch) ([]api.ScanUploadResult, error) {
	results := []api.ScanUploadResult{}
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if len(request.Scans) == 0 {
			return s.saveDeviceReport(tx, uploader, request)
		}
		results, err = s.recordScans(tx, uploader, request)
		return err
	})
	return results, err
}

func (s *Service) recordScans(tx *gorm.DB, uploader Uploader, request api.ScanBatch) ([]api.ScanUploadResult, error) {
	// The lock serializes an event's batches, so only one scan of a pass can be its first.
	list, err := s.Guests.LockList(tx, uploader.Event.ID)
	if err != nil {
		return nil, err
	}
	batch := &scanBatch{uploader: uploader, deviceID: request.DeviceID, receivedAt: s.Clock.Now()}
	if err := batch.loadRows(tx, request.Scans); err != nil {
		return nil, err
	}
	batch.applyUploads(request.Scans)
	if err := batch.saveChanges(tx, list); err != nil {
		return nil, err
	}
	if err := s.saveDeviceReport(tx, uploader, request); err != nil {
		return nil, err
	}
	if err := addScanCounts(tx, uploader, batch.computeScanCountDeltas()); err != nil {
		return nil, err
	}
	return database.MapRows(request.Scans, batch.buildResult), nil
}

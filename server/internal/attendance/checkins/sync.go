package checkins

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// SyncScans records a device's scans and report, and returns one result for each scan.
func (s *Service) SyncScans(ctx context.Context, uploader Uploader, request api.ScanBatch) ([]api.ScanUploadResult, error) {
	if len(request.Scans) == 0 {
		return []api.ScanUploadResult{}, s.saveDevices(s.DB.WithContext(ctx), uploader, request, nil)
	}
	var results []api.ScanUploadResult
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		results, err = s.recordScans(tx, uploader, request)
		return err
	})
	return results, err
}

func (s *Service) recordScans(tx *gorm.DB, uploader Uploader, request api.ScanBatch) ([]api.ScanUploadResult, error) {
	batch, err := s.loadScanBatch(tx, uploader, request)
	if err != nil {
		return nil, err
	}
	batch.applyUploads(request.Scans)
	if err := s.saveDevices(tx, uploader, request, batch.log.newScans); err != nil {
		return nil, err
	}
	if err := batch.log.saveChanges(); err != nil {
		return nil, err
	}
	if err := s.saveCollections(tx, batch.orders, slices.Concat(batch.log.newScans, batch.log.voidedScans)); err != nil {
		return nil, err
	}
	return database.MapRows(request.Scans, batch.buildResult), nil
}

package checkins

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// ScannerDevice is the last report of one user's phone at one event.
type ScannerDevice struct {
	ID             uuid.UUID
	EventID        uuid.UUID
	UserID         uuid.UUID
	DeviceID       string
	IsScannerOpen  bool
	QueuedCount    int
	OldestQueuedAt *time.Time
	LastContactAt  time.Time
	// ScanCount is the number of the device's scans that admitted a guest and are not voided.
	ScanCount int
	// CheckpointID is the checkpoint of the device's last scan or report that named one.
	CheckpointID *uuid.UUID

	CheckerName string `gorm:"->"`
}

var deviceKeyColumns = []clause.Column{{Name: "event_id"}, {Name: "user_id"}, {Name: "device_id"}}

var (
	reportAssignments        = clause.AssignmentColumns([]string{"is_scanner_open", "queued_count", "oldest_queued_at", "last_contact_at"})
	latestContactAssignments = clause.Assignments(map[string]any{
		"last_contact_at": gorm.Expr("greatest(scanner_devices.last_contact_at, excluded.last_contact_at)"),
	})
)

var deviceOrder = database.KeysetOrder[ScannerDevice, string]{
	KeyColumn:   "users.display_name",
	IDColumn:    "devices.id",
	GetPosition: func(device ScannerDevice) (string, uuid.UUID) { return device.CheckerName, device.ID },
}

// SelectSortedDevices selects every ScannerDevice of an event, by checker.
func SelectSortedDevices(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return selectDevices(db, eventID).Order("users.display_name, devices.id")
}

// ListDevicePage returns a page of an event's devices.
func (s *Service) ListDevicePage(ctx context.Context, event events.Event, request database.PageRequest) (api.ScannerDevicePage, error) {
	db := s.DB.WithContext(ctx)
	checkpoints, err := loadCheckpoints(db, event)
	if err != nil {
		return api.ScannerDevicePage{}, err
	}
	page, err := database.FindPage(selectDevices(db, event.ID), deviceOrder, request)
	items := database.MapRows(page.Rows, func(device ScannerDevice) api.ScannerDevice { return toDeviceResponse(device, checkpoints) })
	return api.ScannerDevicePage{Items: items, NextCursor: page.NextCursor}, err
}

// saveDevices stores the uploader's report, and adds each of newScans to the device that made it.
// It treats a removed checker's scanner as closed, because it soon cannot report again.
func (s *Service) saveDevices(tx *gorm.DB, uploader Uploader, request api.ScanBatch, newScans []*scan) error {
	devicesByKey := summarizeScansByDevice(newScans)
	key := deviceKey{uploader.Event.ID, uploader.UserID, request.DeviceID}
	now := s.Clock.Now()
	device := ScannerDevice{
		ID: uuid.New(), EventID: key.eventID, UserID: key.userID, DeviceID: key.deviceID, LastContactAt: now,
		ScanCount: devicesByKey[key].ScanCount, CheckpointID: devicesByKey[key].CheckpointID,
	}
	if report := request.Report; report != nil {
		device.IsScannerOpen = report.IsScannerOpen && uploader.RemovedAt == nil
		device.QueuedCount, device.CheckpointID = report.QueuedCount, cmp.Or(report.CheckpointID, device.CheckpointID)
		if report.QueuedCount > 0 && report.OldestQueuedAt != nil {
			device.OldestQueuedAt = new(clampTime(*report.OldestQueuedAt, now))
		}
	}
	delete(devicesByKey, key)
	if err := upsertDevices(tx, slices.Collect(maps.Values(devicesByKey)), latestContactAssignments); err != nil {
		return err
	}
	return upsertDevices(tx, []ScannerDevice{device}, reportAssignments)
}

// DismissDevice marks a device as closed and its queue as not overdue. Its next report replaces both.
func (s *Service) DismissDevice(ctx context.Context, eventID, deviceID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Model(&ScannerDevice{}).Where("event_id = ? AND id = ?", eventID, deviceID).
		Updates(map[string]any{"is_scanner_open": false, "oldest_queued_at": nil})
	if result.Error != nil {
		return fmt.Errorf("dismiss scanner device %s: %w", deviceID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound("phone")
	}
	return nil
}

type deviceKey struct {
	eventID  uuid.UUID
	userID   uuid.UUID
	deviceID string
}

func (s scan) getDeviceKey() deviceKey {
	return deviceKey{s.EventID, s.UserID, s.DeviceID}
}

// summarizeScansByDevice treats each scan as contact with the device that made it, so a gate that is
// online only through a link is not silent. Each ScanCount is that of newScans alone.
func summarizeScansByDevice(newScans []*scan) map[deviceKey]ScannerDevice {
	devicesByKey := map[deviceKey]ScannerDevice{}
	for _, added := range slices.SortedFunc(slices.Values(newScans), compareScans) {
		scanCount := devicesByKey[added.getDeviceKey()].ScanCount
		if added.hasValidPass() {
			scanCount++
		}
		devicesByKey[added.getDeviceKey()] = ScannerDevice{
			ID: uuid.New(), EventID: added.EventID, UserID: added.UserID, DeviceID: added.DeviceID,
			LastContactAt: added.ScannedAt, CheckpointID: &added.CheckpointID, ScanCount: scanCount,
		}
	}
	return devicesByKey
}

// upsertDevices adds each ScanCount to the stored one, keeps a stored checkpoint for a nil one, and applies assignments.
func upsertDevices(tx *gorm.DB, devices []ScannerDevice, assignments clause.Set) error {
	scanAssignments := clause.Assignments(map[string]any{
		"checkpoint_id": gorm.Expr("coalesce(excluded.checkpoint_id, scanner_devices.checkpoint_id)"),
		"scan_count":    gorm.Expr("scanner_devices.scan_count + excluded.scan_count"),
	})
	return insertRows(tx.Clauses(clause.OnConflict{Columns: deviceKeyColumns, DoUpdates: slices.Concat(scanAssignments, assignments)}), devices)
}

// updateScanCounts changes the ScanCount of the devices that made the scans, whichever device uploaded them.
func updateScanCounts(tx *gorm.DB, reinstatedScans, voidedScans []*scan) error {
	deltaByKey := map[deviceKey]int{}
	for _, reinstated := range reinstatedScans {
		if reinstated.hasValidPass() {
			deltaByKey[reinstated.getDeviceKey()]++
		}
	}
	for _, voided := range voidedScans {
		if voided.hasValidPass() {
			deltaByKey[voided.getDeviceKey()]--
		}
	}
	for key, delta := range deltaByKey {
		err := tx.Model(&ScannerDevice{}).
			Where("event_id = ? AND user_id = ? AND device_id = ?", key.eventID, key.userID, key.deviceID).
			Update("scan_count", gorm.Expr("scan_count + ?", delta)).Error
		if err != nil {
			return err
		}
	}
	return nil
}

func selectDevices(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("scanner_devices AS devices").Select("devices.*, users.display_name AS checker_name").
		Joins("JOIN users ON users.id = devices.user_id").Where("devices.event_id = ?", eventID)
}

func toDeviceResponse(device ScannerDevice, checkpoints checkpointSet) api.ScannerDevice {
	return api.ScannerDevice{
		ID: device.ID, CheckerName: device.CheckerName, IsScannerOpen: device.IsScannerOpen, ScanCount: device.ScanCount,
		QueuedCount: device.QueuedCount, OldestQueuedAt: device.OldestQueuedAt, LastContactAt: device.LastContactAt.UTC(),
		CheckpointName: text.ToOptional(checkpoints.formatLabel(optional.GetOr(device.CheckpointID, uuid.Nil))),
	}
}

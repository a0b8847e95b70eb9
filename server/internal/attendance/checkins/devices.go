package checkins

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/platform/database"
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

	CheckerName string `gorm:"->"`
}

var deviceOrder = database.KeysetOrder[ScannerDevice, string]{
	KeyColumn:   "users.display_name",
	IDColumn:    "devices.id",
	GetPosition: func(device ScannerDevice) (string, uuid.UUID) { return device.CheckerName, device.ID },
}

// ListDevices returns every device of an event.
func ListDevices(db *gorm.DB, eventID uuid.UUID) ([]ScannerDevice, error) {
	var devices []ScannerDevice
	err := selectDevices(db, eventID).Order("users.display_name, devices.id").Find(&devices).Error
	return devices, err
}

// ListDevicePage returns a page of an event's devices.
func (s *Service) ListDevicePage(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[ScannerDevice], error) {
	return database.FindPage(selectDevices(s.DB.WithContext(ctx), eventID), deviceOrder, page)
}

// saveDeviceReport treats a removed checker's scanner as closed, because it soon cannot report again.
func (s *Service) saveDeviceReport(tx *gorm.DB, uploader Uploader, request api.ScanBatch) error {
	now := s.Clock.Now()
	device := ScannerDevice{
		ID: uuid.New(), EventID: uploader.Event.ID, UserID: uploader.UserID, DeviceID: request.DeviceID, LastContactAt: now,
	}
	if report := request.Report; report != nil {
		device.IsScannerOpen = report.IsScannerOpen && uploader.RemovedAt == nil
		device.QueuedCount = report.QueuedCount
		if report.QueuedCount > 0 && report.OldestQueuedAt != nil {
			device.OldestQueuedAt = new(clampTime(*report.OldestQueuedAt, now))
		}
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "event_id"}, {Name: "user_id"}, {Name: "device_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"is_scanner_open", "queued_count", "oldest_queued_at", "last_contact_at"}),
	}).Create(&device).Error
}

// addScanCounts changes the ScanCount of the uploader's devices, whose rows must exist.
func addScanCounts(tx *gorm.DB, uploader Uploader, deltaByDeviceID map[string]int) error {
	for deviceID, delta := range deltaByDeviceID {
		err := tx.Model(&ScannerDevice{}).
			Where("event_id = ? AND user_id = ? AND device_id = ?", uploader.Event.ID, uploader.UserID, deviceID).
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

func toDeviceResponse(device ScannerDevice) api.ScannerDevice {
	return api.ScannerDevice{
		ID: device.ID, CheckerName: device.CheckerName, IsScannerOpen: device.IsScannerOpen, ScanCount: device.ScanCount,
		QueuedCount: device.QueuedCount, OldestQueuedAt: device.OldestQueuedAt, LastContactAt: device.LastContactAt.UTC(),
	}
}

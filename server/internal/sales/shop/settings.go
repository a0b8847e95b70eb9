package shop

import (
	"cmp"
	"context"
	"fmt"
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
	"ariya/internal/sales/buyers"
)

const defaultMinPaymentPercent = 50

// Terms says until when buyers can order, and where and when they collect.
type Terms struct {
	OrderDeadline     *time.Time
	CollectionAddress string
	CollectionTimes   string
}

// withDefaults fills the unset terms of a product with those of its shop.
func (t Terms) withDefaults(defaults Terms) Terms {
	return Terms{
		OrderDeadline:     cmp.Or(t.OrderDeadline, defaults.OrderDeadline),
		CollectionAddress: cmp.Or(t.CollectionAddress, defaults.CollectionAddress),
		CollectionTimes:   cmp.Or(t.CollectionTimes, defaults.CollectionTimes),
	}
}

// termChanges holds the request fields that a shop and a product share.
type termChanges struct {
	deadline       *time.Time
	clearDeadline  *bool
	address, times *string
}

func (c termChanges) altersCollection(current Terms) bool {
	return optional.GetOr(c.address, current.CollectionAddress) != current.CollectionAddress ||
		optional.GetOr(c.times, current.CollectionTimes) != current.CollectionTimes
}

func (t Terms) applyChanges(changes termChanges) (Terms, error) {
	// PostgreSQL stores extreme years that JSON cannot encode.
	if changes.deadline != nil && (changes.deadline.Year() < 2000 || changes.deadline.Year() > 2100) {
		return Terms{}, apperror.InvalidField("orderDeadline", "The deadline must be between the years 2000 and 2100.")
	}
	if optional.GetOr(changes.clearDeadline, false) {
		t.OrderDeadline = nil
	}
	return Terms{
		OrderDeadline:     cmp.Or(changes.deadline, t.OrderDeadline),
		CollectionAddress: text.CleanLine(optional.GetOr(changes.address, t.CollectionAddress)),
		CollectionTimes:   text.CleanLine(optional.GetOr(changes.times, t.CollectionTimes)),
	}, nil
}

// Settings applies to every product of an event.
type Settings struct {
	EventID uuid.UUID `gorm:"primaryKey"`
	Terms
	AllowsPartPayment bool
	// MinPaymentPercent is the share of an order's total that a first part payment must reach.
	MinPaymentPercent int
}

// TableName implements gorm's schema.Tabler.
func (Settings) TableName() string { return "shop_settings" }

// GetSettings returns the defaults for an event whose host has changed nothing.
func GetSettings(db *gorm.DB, eventID uuid.UUID) (Settings, error) {
	var stored []Settings
	if err := db.Where("event_id = ?", eventID).Find(&stored).Error; err != nil {
		return Settings{}, fmt.Errorf("read shop settings of event %s: %w", eventID, err)
	}
	if len(stored) == 0 {
		return Settings{EventID: eventID, MinPaymentPercent: defaultMinPaymentPercent}, nil
	}
	return stored[0], nil
}

// UpdateSettings changes the fields that changes sets.
func (s *Service) UpdateSettings(ctx context.Context, eventID uuid.UUID, changes api.ShopSettingsChanges) (Settings, error) {
	settings, err := GetSettings(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return Settings{}, err
	}
	changedTerms := termChanges{
		deadline: changes.OrderDeadline, clearDeadline: changes.ClearOrderDeadline, address: changes.CollectionAddress, times: changes.CollectionTimes,
	}
	if err := s.queueCollectionNotices(ctx, eventID, settings.Terms, changedTerms); err != nil {
		return Settings{}, err
	}
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if _, err := s.Events.LockEvent(tx, eventID); err != nil {
			return err
		}
		if settings, err = GetSettings(tx, eventID); err != nil {
			return err
		}
		settings.AllowsPartPayment = optional.GetOr(changes.AllowsPartPayment, settings.AllowsPartPayment)
		settings.MinPaymentPercent = optional.GetOr(changes.MinPaymentPercent, settings.MinPaymentPercent)
		if settings.Terms, err = settings.applyChanges(changedTerms); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&settings).Error
	})
	return settings, err
}

// BuildShopPath returns the web page that sells an event's products. inviteToken may be empty.
func BuildShopPath(eventID uuid.UUID, inviteToken string) string {
	return buyers.BuildPagePath(eventID, inviteToken, "shop")
}

func (s *Service) toSettingsResponse(settings Settings, event events.Event) api.ShopSettings {
	return api.ShopSettings{
		OrderDeadline:     optional.ConvertToUTC(settings.OrderDeadline),
		CollectionAddress: settings.CollectionAddress, CollectionTimes: settings.CollectionTimes,
		AllowsPartPayment: settings.AllowsPartPayment, MinPaymentPercent: settings.MinPaymentPercent,
		ShopURL: s.PublicURL + BuildShopPath(event.ID, ""), NeedsInvitation: needsInvitation(event),
	}
}

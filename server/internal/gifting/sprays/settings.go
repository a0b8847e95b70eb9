package sprays

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/slug"
)

const (
	// lowestMinKobo is Paystack's smallest charge.
	lowestMinKobo  = 50 * money.KoboPerNaira
	highestMaxKobo = 100_000_000 * money.KoboPerNaira
)

// UpdateConfig applies a host's changes.
func (s *Service) UpdateConfig(ctx context.Context, eventID uuid.UUID, changes api.SprayConfigChanges) (SprayConfig, error) {
	return s.modifyConfig(ctx, eventID, func(config *SprayConfig) error {
		config.Enabled = optional.GetOr(changes.Enabled, config.Enabled)
		config.HideAmounts = optional.GetOr(changes.HideAmounts, config.HideAmounts)
		config.HideLeaderboard = optional.GetOr(changes.HideLeaderboard, config.HideLeaderboard)
		config.ChosenGiftStyle = cmp.Or(changes.GiftStyle, config.ChosenGiftStyle)
		config.MinKobo = optional.GetOr(changes.MinKobo, config.MinKobo)
		config.MaxKobo = optional.GetOr(changes.MaxKobo, config.MaxKobo)
		if err := config.validateLimits(); err != nil {
			return err
		}
		if changes.PresetsKobo == nil {
			return nil
		}
		config.PresetsKobo = slices.Compact(slices.Sorted(slices.Values(*changes.PresetsKobo)))
		return config.validatePresets()
	})
}

// ReplaceLink revokes one of the event's links and issues a new one.
func (s *Service) ReplaceLink(ctx context.Context, eventID uuid.UUID, link api.SprayLink) (SprayConfig, error) {
	return s.modifyConfig(ctx, eventID, func(config *SprayConfig) error {
		switch link {
		case api.SprayLinkSpray:
			config.PublicSlug, config.SlugReplacedAt = slug.Generate(slugLength), new(s.Clock.Now())
		case api.SprayLinkBigScreen:
			config.BigScreenToken = generateBigScreenToken()
		}
		return nil
	})
}

func (s *Service) modifyConfig(ctx context.Context, eventID uuid.UUID, modify func(*SprayConfig) error) (SprayConfig, error) {
	var config SprayConfig
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if err := database.LockKey(tx, "spray-config:"+eventID.String()); err != nil {
			return err
		}
		if config, err = s.GetConfig(tx, eventID); err != nil {
			return err
		}
		if err := modify(&config); err != nil {
			return err
		}
		return tx.Select("*").Updates(&config).Error
	})
	return config, err
}

func (c SprayConfig) validateLimits() error {
	switch {
	case c.MinKobo < lowestMinKobo:
		return apperror.InvalidField("minKobo", "The minimum must be at least "+money.FormatNaira(lowestMinKobo)+".")
	case c.MaxKobo > highestMaxKobo:
		return apperror.InvalidField("maxKobo", "The maximum can be at most "+money.FormatNaira(highestMaxKobo)+".")
	case c.MaxKobo < c.MinKobo:
		return apperror.InvalidField("maxKobo", "The maximum can’t be below the minimum.")
	default:
		return nil
	}
}

func (c SprayConfig) validatePresets() error {
	if index := slices.IndexFunc(c.PresetsKobo, c.isOutOfRange); index >= 0 {
		return apperror.InvalidField("presetsKobo",
			fmt.Sprintf("The %s preset is outside your limits of %s.", money.FormatNaira(c.PresetsKobo[index]), c.formatRange()))
	}
	return nil
}

func (c SprayConfig) isOutOfRange(amountKobo int64) bool {
	return amountKobo < c.MinKobo || amountKobo > c.MaxKobo
}

func (c SprayConfig) formatRange() string {
	return money.FormatNaira(c.MinKobo) + " to " + money.FormatNaira(c.MaxKobo)
}

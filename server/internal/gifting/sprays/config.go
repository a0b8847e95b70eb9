package sprays

import (
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/slug"
)

const (
	slugLength = 8
	// maxCreateAttempts bounds the retries after a slug collision.
	maxCreateAttempts = 3
)

// SprayConfig holds an event's spray settings and its two links.
type SprayConfig struct {
	EventID         uuid.UUID `gorm:"primaryKey"`
	Enabled         bool
	PresetsKobo     []int64 `gorm:"serializer:json"`
	MinKobo         int64
	MaxKobo         int64
	HideAmounts     bool
	HideLeaderboard bool
	PublicSlug      string
	SlugReplacedAt  *time.Time
	BigScreenToken  string
	// ChosenGiftStyle is nil until a host chooses one. GetGiftStyle returns the style in effect.
	ChosenGiftStyle *api.GiftStyle `gorm:"column:gift_style"`
}

// IsGiftingOpen reports whether event accepts sprays now.
func (c SprayConfig) IsGiftingOpen(event events.Event) bool {
	return c.FindRestriction(event) == nil
}

// FindRestriction returns why event accepts no sprays now, or nil. The event's own reason precedes a pause.
func (c SprayConfig) FindRestriction(event events.Event) *api.Restriction {
	restriction := event.FindRestriction(api.EventActionSpray)
	if restriction == nil && !c.Enabled {
		reason := "The host has paused spraying"
		if c.GetGiftStyle(event) == api.GiftStyleCalm {
			reason = "The host has paused giving"
		}
		return &api.Restriction{Code: api.RestrictionCodeSprayingPaused, Reason: reason, IsTemporary: true}
	}
	return restriction
}

// CreateDefaultConfig stores the settings and links of a new event. It is an events.Hook.
func CreateDefaultConfig(tx *gorm.DB, eventID uuid.UUID) error {
	for range maxCreateAttempts {
		insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(newDefaultConfig(eventID))
		if insert.Error != nil {
			return fmt.Errorf("create spray config of event %s: %w", eventID, insert.Error)
		}
		if insert.RowsAffected == 1 {
			return nil
		}
	}
	return fmt.Errorf("create spray config of event %s: no unique slug in %d attempts", eventID, maxCreateAttempts)
}

// GetConfig returns the settings of an event. db may be a transaction.
func (s *Service) GetConfig(db *gorm.DB, eventID uuid.UUID) (SprayConfig, error) {
	return database.TakeRow[SprayConfig](SelectConfig(db, eventID), "event")
}

// SelectConfig selects the SprayConfig of an event.
func SelectConfig(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&SprayConfig{}).Where("event_id = ?", eventID)
}

// GetConfigBySlug returns the settings and event of a spray link. The slug is case-insensitive.
func (s *Service) GetConfigBySlug(db *gorm.DB, publicSlug string) (SprayConfig, events.Event, error) {
	return s.getConfigWithEvent(db, "public_slug = ?", strings.ToLower(publicSlug))
}

// GetConfigByToken returns the settings and event of a big-screen link.
func (s *Service) GetConfigByToken(db *gorm.DB, bigScreenToken string) (SprayConfig, events.Event, error) {
	return s.getConfigWithEvent(db, "big_screen_token = ?", bigScreenToken)
}

// BuildSprayURL returns the address of the spray page.
func (s *Service) BuildSprayURL(config SprayConfig) string {
	return s.PublicURL + "/s/" + config.PublicSlug
}

// BuildBigScreenURL returns the address of the projector's page.
func (s *Service) BuildBigScreenURL(config SprayConfig) string {
	return s.PublicURL + "/b/" + config.BigScreenToken
}

func (s *Service) getConfigWithEvent(db *gorm.DB, condition, value string) (SprayConfig, events.Event, error) {
	config, err := database.TakeRow[SprayConfig](db.Where(condition, value), "link")
	if err != nil {
		return SprayConfig{}, events.Event{}, err
	}
	event, err := s.Events.GetEvent(db, config.EventID)
	return config, event, err
}

func newDefaultConfig(eventID uuid.UUID) *SprayConfig {
	const naira = money.KoboPerNaira
	return &SprayConfig{
		EventID:        eventID,
		Enabled:        true,
		PresetsKobo:    []int64{200 * naira, 500 * naira, 1_000 * naira, 5_000 * naira},
		MinKobo:        100 * naira,
		MaxKobo:        1_000_000 * naira,
		PublicSlug:     slug.Generate(slugLength),
		BigScreenToken: generateBigScreenToken(),
	}
}

func generateBigScreenToken() string {
	return strings.ToLower(rand.Text())
}

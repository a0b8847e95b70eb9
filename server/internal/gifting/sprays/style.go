package sprays

import (
	"slices"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

var calmEventTypes = []api.EventType{api.EventTypeReligious, api.EventTypeFundraiser, api.EventTypeConference, api.EventTypeCorporate}

// GetGiftStyle returns the style that a host chose, or else the default of the event's current type.
func (c SprayConfig) GetGiftStyle(event events.Event) api.GiftStyle {
	switch {
	case c.ChosenGiftStyle != nil:
		return *c.ChosenGiftStyle
	case slices.Contains(calmEventTypes, event.Type):
		return api.GiftStyleCalm
	default:
		return api.GiftStyleFestive
	}
}

// ReadGiftStyle is GetGiftStyle for a caller that needs no other setting.
func ReadGiftStyle(db *gorm.DB, event events.Event) (api.GiftStyle, error) {
	config, err := database.TakeRow[SprayConfig](SelectConfig(db, event.ID), "event")
	return config.GetGiftStyle(event), err
}

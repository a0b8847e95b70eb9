package site

import (
	"encoding/hex"
	"image"
	"math"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/core/patterns"
)

const (
	blackChannel = 0
	whiteChannel = 255
)

// flyerFrame is the content width of the widest page, and the greatest height of a flyer.
var flyerFrame = image.Pt(440, 360)

var defaultTheme = NewTheme(events.Event{ThemeColor: api.ThemeColorIndigo, CoverPattern: api.CoverPatternAdireRings})

// Theme is an event's branding. A stylesheet reads it as the --theme-* tokens.
type Theme struct {
	Base       string
	Light      string
	Dark       string
	Background string
	Pattern    api.CoverPattern
	// PhotoPath is empty for an event without a cover photo.
	PhotoPath string
	// FlyerSize is the size at which the whole photo is shown, in CSS pixels.
	FlyerSize image.Point
}

// NewTheme returns the branding of event.
func NewTheme(event events.Event) Theme {
	base := string(event.ThemeColor)
	result := Theme{
		Base:       base,
		Light:      mixColor(base, whiteChannel, 0.35),
		Dark:       mixColor(base, blackChannel, 0.3),
		Background: mixColor(base, blackChannel, 0.6),
		Pattern:    event.CoverPattern,
	}
	if event.CoverImageID != nil {
		result.PhotoPath = "/images/" + event.CoverImageID.String()
	}
	if event.CoverHeight > 0 {
		result.FlyerSize = media.FitDimensions(image.Pt(event.CoverWidth, event.CoverHeight), flyerFrame)
	}
	return result
}

// NewResponseTheme is NewTheme for an event in an API response. It has no FlyerSize.
func NewResponseTheme(event api.Event) Theme {
	return NewTheme(events.Event{ThemeColor: event.ThemeColor, CoverPattern: event.CoverPattern, CoverImageID: event.CoverImageID})
}

// BuildPatternPath returns the path of a seamless tile in the theme's colour.
func (t Theme) BuildPatternPath(pattern api.CoverPattern) string {
	return "/" + patterns.BuildTilePath(pattern, api.ThemeColor(t.Base))
}

// BuildPreviewPath returns the path of the 1200×630 image of a link preview.
func (t Theme) BuildPreviewPath() string {
	if t.PhotoPath != "" {
		return t.PhotoPath + "?size=" + string(api.ImageSizePreview)
	}
	return "/" + patterns.BuildPreviewPath(t.Pattern, api.ThemeColor(t.Base))
}

// mixColor moves each channel of the hex colour base towards target by ratio.
func mixColor(base string, target, ratio float64) string {
	channels, _ := hex.DecodeString(base[1:]) // base is a value of the ThemeColor enum.
	for index, channel := range channels {
		channels[index] = byte(math.Round(float64(channel)*(1-ratio) + target*ratio))
	}
	return "#" + hex.EncodeToString(channels)
}

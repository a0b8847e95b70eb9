package events

import (
	"net/url"
	"strings"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/media"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// patternsByType holds the event types whose default is not api.CoverPatternAdireRings.
var patternsByType = map[api.EventType]api.CoverPattern{
	api.EventTypeReligious:  api.CoverPatternLace,
	api.EventTypeFundraiser: api.CoverPatternLace,
	api.EventTypeConference: api.CoverPatternPinstripe,
	api.EventTypeCorporate:  api.CoverPatternPinstripe,
}

// FindHostName returns what follows "Hosted by" on the invitation of event.
func FindHostName(db *gorm.DB, event Event) (string, error) {
	if event.HostedBy != "" {
		return event.HostedBy, nil
	}
	host, err := auth.GetUser(db, event.HostID)
	return host.DisplayName, err
}

// applyCover sets the cover photo of event. An empty imageID removes it.
func (s *Service) applyCover(db *gorm.DB, event *Event, imageID string) (err error) {
	event.CoverWidth, event.CoverHeight = 0, 0
	event.CoverImageID, err = s.Media.ResolveImageID(db, "coverImageId", imageID)
	if event.CoverImageID != nil {
		event.CoverWidth, event.CoverHeight, err = media.GetDimensions(db, *event.CoverImageID)
	}
	return err
}

// normalizeLivestreamURL returns input as an http or https URL, or empty. A link without a scheme gets https.
func normalizeLivestreamURL(input string) (string, error) {
	link := text.CleanLine(input)
	if link == "" {
		return "", nil
	}
	if !strings.Contains(link, "://") {
		link = "https://" + link
	}
	parsed, err := url.Parse(link)
	if err != nil || !isWebURL(parsed) || strings.Contains(link, " ") {
		return "", apperror.InvalidField("livestreamUrl", "Enter a web link, such as https://youtube.com/live/abc123.")
	}
	return parsed.String(), nil
}

// isWebURL refuses a user name, with which a link can pose as another site's.
func isWebURL(link *url.URL) bool {
	return (link.Scheme == "https" || link.Scheme == "http") && link.User == nil && strings.Contains(link.Hostname(), ".")
}

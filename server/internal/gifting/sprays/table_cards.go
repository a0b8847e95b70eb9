package sprays

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/core/events"
)

const tableCardsPurpose = "table-cards"

// SignTableCardsURL returns an expiring link to the printable table cards.
func (s *Service) SignTableCardsURL(ctx context.Context, eventID uuid.UUID) (string, error) {
	config, err := s.GetConfig(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return "", err
	}
	token, err := s.Auth.SignLink(tableCardsPurpose, config.PublicSlug)
	return s.PublicURL + "/table-cards/" + token, err
}

// VerifyTableCardsLink returns the settings and event of a token from SignTableCardsURL.
func (s *Service) VerifyTableCardsLink(ctx context.Context, token string) (SprayConfig, events.Event, error) {
	publicSlug, err := s.Auth.VerifyLink(tableCardsPurpose, token)
	if err != nil {
		return SprayConfig{}, events.Event{}, err
	}
	return s.GetConfigBySlug(s.DB.WithContext(ctx), publicSlug)
}

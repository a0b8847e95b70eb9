package emcee

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/erasure"
)

type mcLink struct {
	EventID uuid.UUID `gorm:"primaryKey"`
	Token   string
}

// FindLinkURL returns the address of the MC's page, or nil while the event has no link.
func (s *Service) FindLinkURL(ctx context.Context, eventID uuid.UUID) (url *string, err error) {
	var link mcLink
	result := s.DB.WithContext(ctx).Where("event_id = ?", eventID).Find(&link)
	if result.RowsAffected == 1 {
		url = new(s.buildURL(link))
	}
	return url, result.Error
}

// IssueLink returns the address of the MC's page. It keeps an existing link, so sharing twice breaks no open page.
func (s *Service) IssueLink(ctx context.Context, eventID uuid.UUID) (string, error) {
	link := mcLink{EventID: eventID, Token: strings.ToLower(rand.Text())}
	// DO NOTHING would return no row.
	keepToken := clause.OnConflict{Columns: []clause.Column{{Name: "event_id"}}, DoUpdates: clause.AssignmentColumns([]string{"event_id"})}
	if err := s.DB.WithContext(ctx).Clauses(keepToken, clause.Returning{}).Create(&link).Error; err != nil {
		return "", fmt.Errorf("issue MC link of event %s: %w", eventID, err)
	}
	return s.buildURL(link), nil
}

// RevokeLink deletes the event's link, if it has one.
func (s *Service) RevokeLink(ctx context.Context, eventID uuid.UUID) error {
	return s.DB.WithContext(ctx).Where("event_id = ?", eventID).Delete(&mcLink{}).Error
}

// GetEventIDByToken returns the id of the event of an MC's link.
func (s *Service) GetEventIDByToken(ctx context.Context, token string) (uuid.UUID, error) {
	link, err := database.TakeRow[mcLink](s.DB.WithContext(ctx).Where("token = ?", token), "link")
	return link.EventID, err
}

// GetEventByToken returns the event of an MC's link.
func (s *Service) GetEventByToken(ctx context.Context, token string) (events.Event, error) {
	eventID, err := s.GetEventIDByToken(ctx, token)
	if err != nil {
		return events.Event{}, err
	}
	return s.Events.GetEvent(s.DB.WithContext(ctx), eventID)
}

func (s *Service) buildURL(link mcLink) string {
	return s.PublicURL + "/m/" + link.Token
}

// ErasePersonalData revokes the links of the subject's events.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM mc_links WHERE event_id IN @hostedEvents")
}

package giftbook

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/text"
)

const (
	minSuggestionSearchLength = 2
	maxSuggestionCount        = 4
)

// GetOptions returns the funds and rounds of event by title only, because a treasurer cannot read either in full.
func (s *Service) GetOptions(ctx context.Context, event events.Event) (api.GiftOptions, error) {
	db := s.DB.WithContext(ctx)
	options := api.GiftOptions{Funds: []api.FundOption{}, Rounds: []api.RoundOption{}}
	err := db.Table("funds").Select("id, title, is_featured, archived_at IS NOT NULL AS is_archived").
		Where("event_id = ?", event.ID).Order("is_archived, sequence").Find(&options.Funds).Error
	if err != nil {
		return api.GiftOptions{}, fmt.Errorf("list funds of event %s: %w", event.ID, err)
	}
	err = db.Table("rounds").Select("id, title").
		Where("event_id = ? AND EXISTS (SELECT FROM gifts WHERE round_id = rounds.id)", event.ID).Order("sort_index, id").Find(&options.Rounds).Error
	if err != nil {
		return api.GiftOptions{}, fmt.Errorf("list rounds of event %s: %w", event.ID, err)
	}
	options.GiftStyle, err = sprays.ReadGiftStyle(db, event)
	return options, err
}

// SuggestGivers finds guests by name. A treasurer has no right to the guest list, so no contact is searched or returned.
func (s *Service) SuggestGivers(ctx context.Context, eventID uuid.UUID, search string) ([]api.GiverSuggestion, error) {
	suggestions := []api.GiverSuggestion{}
	if utf8.RuneCountInString(text.FoldForSearch(search)) < minSuggestionSearchLength {
		return suggestions, nil
	}
	err := guests.SelectNameMatches(s.DB.WithContext(ctx), eventID, search).
		Select("id, name, group_name, table_label").Order("search_name, id").Limit(maxSuggestionCount).Find(&suggestions).Error
	return suggestions, err
}

package board

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
)

// feedSize is the number of gifts in a snapshot.
const feedSize = 100

// boardState is the result of one read.
type boardState struct {
	api.BoardSnapshot
	bigScreenToken string
	// hiddenGiftIDs is sorted, and includes gifts that have left the feed.
	hiddenGiftIDs []uuid.UUID
}

// GetSnapshot returns the event's board without checking the caller's rights.
func (s *Service) GetSnapshot(ctx context.Context, eventID uuid.UUID) (api.BoardSnapshot, error) {
	var state boardState
	err := s.runConsistentRead(ctx, func(tx *gorm.DB) (err error) {
		state, err = s.readState(tx, eventID)
		return err
	})
	return state.BoardSnapshot, err
}

// runConsistentRead gives every query of read the same view, so the total, feed and leaderboard agree.
func (s *Service) runConsistentRead(ctx context.Context, read func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead})
}

func (s *Service) readState(tx *gorm.DB, eventID uuid.UUID) (boardState, error) {
	state, err := s.readSettings(tx, eventID)
	if err != nil {
		return boardState{}, err
	}
	totals, err := gifts.GetTotals(tx, eventID)
	if err != nil {
		return boardState{}, err
	}
	state.GiftCount, state.TotalKobo = totals.SumAll().Count, ToVisibleAmount(totals.SumAll().Kobo, state.Settings)
	if state.hiddenGiftIDs, err = readHiddenGiftIDs(tx, eventID); err != nil {
		return boardState{}, err
	}
	if state.Gifts, err = ReadGifts(gifts.SelectCounted(tx, eventID).Limit(feedSize), state.Settings); err != nil {
		return boardState{}, err
	}
	if state.Settings.HideLeaderboard {
		return state, nil
	}
	leaderboard, err := readLeaderboard(tx, eventID, state.Settings)
	state.Leaderboard = &leaderboard
	return state, err
}

// GetSettings returns the settings of an event's board without reading its gifts.
func (s *Service) GetSettings(ctx context.Context, eventID uuid.UUID) (api.BoardSettings, error) {
	state, err := s.readSettings(s.DB.WithContext(ctx), eventID)
	return state.Settings, err
}

// readSettings returns a state that holds the settings, the token and the featured fund.
func (s *Service) readSettings(tx *gorm.DB, eventID uuid.UUID) (boardState, error) {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return boardState{}, err
	}
	config, err := s.Sprays.GetConfig(tx, eventID)
	if err != nil {
		return boardState{}, err
	}
	state := boardState{bigScreenToken: config.BigScreenToken}
	state.Settings = api.BoardSettings{
		Title:           event.Title,
		ThemeColor:      event.ThemeColor,
		CoverPattern:    event.CoverPattern,
		GiftStyle:       config.GetGiftStyle(event),
		PublicSlug:      config.PublicSlug,
		GiftURL:         s.Sprays.BuildSprayURL(config),
		Restriction:     config.FindRestriction(event),
		IsSprayingOpen:  config.IsGiftingOpen(event),
		HideAmounts:     config.HideAmounts,
		HideLeaderboard: config.HideLeaderboard,
	}

	fund, hasFund, err := registry.FindFeaturedFund(tx, eventID)
	if hasFund {
		state.Fund = toBoardFund(fund, state.Settings)
		state.Settings.GiftURL += "/funds/" + fund.ID.String()
		state.Settings.Restriction = event.FindRestriction(api.EventActionGive)
	}
	state.Settings.IsGiftingOpen = state.Settings.Restriction == nil
	return state, err
}

func toBoardFund(fund registry.Fund, settings api.BoardSettings) *api.BoardFund {
	return &api.BoardFund{
		Title:      fund.Title,
		RaisedKobo: ToVisibleAmount(fund.RaisedKobo, settings),
		GoalKobo:   ToVisibleAmount(fund.GoalKobo, settings),
		Percentage: int(fund.RaisedKobo * 100 / fund.GoalKobo),
	}
}

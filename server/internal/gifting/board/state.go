package board

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/rounds"
	"ariya/internal/gifting/transferaccounts"
)

// feedSize is the number of gifts in a snapshot.
const feedSize = 100

// boardState is the result of one read.
type boardState struct {
	api.BoardSnapshot
	bigScreenToken string
	event          events.Event
	// hiddenIDs identifies the hidden names and gifts, including those that have left the feed.
	hiddenIDs []uuid.UUID
	// isHidingSenders empties the leaderboard, whose totals still include names that the host has hidden.
	isHidingSenders bool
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
	if state.isHidingSenders, err = transferaccounts.IsHidingSenders(tx, eventID); err != nil {
		return boardState{}, err
	}
	return readGiftFigures(tx, state)
}

// refreshGifts is readState after a change to gifts alone. It keeps the settings of state.
func refreshGifts(tx *gorm.DB, state boardState) (boardState, error) {
	if state.Fund != nil {
		fund, hasFund, err := registry.FindMainFund(tx, state.event.ID, state.Settings.GiftStyle)
		if err != nil {
			return boardState{}, err
		}
		if hasFund {
			state.Fund = toBoardFund(fund, state.Settings)
		}
	}
	return readGiftFigures(tx, state)
}

// readGiftFigures returns state with the current totals, round, feed and leaderboard.
func readGiftFigures(tx *gorm.DB, state boardState) (boardState, error) {
	eventID := state.event.ID
	totals, err := gifts.GetTotals(tx, eventID)
	if err != nil {
		return boardState{}, err
	}
	state.GiftCount, state.SprayCount = totals.SumAll().Count, totals.Sprays.Count
	state.TotalKobo = ToVisibleAmount(totals.SumAll().Kobo, state.Settings)
	if state.Round, err = readRound(tx, state.event, state.Settings); err != nil {
		return boardState{}, err
	}
	if state.hiddenIDs, err = gifts.ListHiddenIDs(tx, eventID); err != nil {
		return boardState{}, err
	}
	if state.Gifts, err = ReadGifts(gifts.SelectCounted(tx, eventID).Limit(feedSize), state.Settings); err != nil {
		return boardState{}, err
	}
	if state.Settings.HideLeaderboard {
		return state, nil
	}
	leaderboard, err := readLeaderboard(tx, state)
	state.Leaderboard = &leaderboard
	return state, err
}

// GetSettings returns the settings of an event's board without reading its gifts.
func (s *Service) GetSettings(ctx context.Context, eventID uuid.UUID) (api.BoardSettings, error) {
	state, err := s.readSettings(s.DB.WithContext(ctx), eventID)
	return state.Settings, err
}

// readSettings returns a state that holds the settings, the token and the main fund.
func (s *Service) readSettings(tx *gorm.DB, eventID uuid.UUID) (boardState, error) {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return boardState{}, err
	}
	config, err := s.Sprays.GetConfig(tx, eventID)
	if err != nil {
		return boardState{}, err
	}
	transferAccount, err := transferaccounts.FindDetails(tx, event, config)
	if err != nil {
		return boardState{}, err
	}
	state := boardState{bigScreenToken: config.BigScreenToken, event: event}
	state.Settings = api.BoardSettings{
		Title:           event.Title,
		ThemeColor:      event.ThemeColor,
		CoverPattern:    event.CoverPattern,
		GiftStyle:       config.GetGiftStyle(event),
		PublicSlug:      config.PublicSlug,
		GiftURL:         s.Sprays.BuildSprayURL(config),
		Restriction:     config.FindRestriction(event),
		IsSprayingOpen:  config.IsGiftingOpen(event),
		TransferAccount: transferAccount,
		HideAmounts:     config.HideAmounts,
		HideLeaderboard: config.HideLeaderboard,
	}

	fund, hasFund, err := registry.FindMainFund(tx, eventID, state.Settings.GiftStyle)
	if hasFund {
		state.Fund = toBoardFund(fund, state.Settings)
		state.Settings.GiftURL += "/funds/" + fund.ID.String()
		state.Settings.Restriction = event.FindRestriction(api.EventActionGive)
	}
	state.Settings.IsGiftingOpen = state.Settings.Restriction == nil
	return state, err
}

func readRound(tx *gorm.DB, event events.Event, settings api.BoardSettings) (*api.BoardRound, error) {
	round, isActive, err := rounds.FindActive(tx, event)
	if err != nil || !isActive {
		return nil, err
	}
	return &api.BoardRound{ID: round.ID, Title: round.Title, GiftCount: round.Total.Count, TotalKobo: ToVisibleAmount(round.Total.Kobo, settings)}, nil
}

func toBoardFund(fund registry.Fund, settings api.BoardSettings) *api.BoardFund {
	visible := fund.ToGuestResponse(settings.HideAmounts)
	return &api.BoardFund{
		Title: visible.Title, GoalKobo: visible.GoalKobo, Percentage: visible.Percentage,
		RaisedKobo: visible.RaisedKobo, DirectKobo: visible.DirectKobo, PledgedKobo: visible.PledgedKobo, ReceivedKobo: visible.ReceivedKobo,
	}
}

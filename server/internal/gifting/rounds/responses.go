package rounds

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

func (s *Service) buildPage(ctx context.Context, event events.Event, request database.PageRequest) (api.RoundPage, error) {
	db := s.DB.WithContext(ctx)
	totals, err := sumByRound(db, event.ID)
	if err != nil {
		return api.RoundPage{}, err
	}
	idsWithGifts := database.FormatUUIDArray(slices.Collect(maps.Keys(totals)))
	page, err := database.FindPage(selectRounds(db, event).Where("NOT is_removed OR id = ANY(?::uuid[])", idsWithGifts), hostOrder, request)
	return api.RoundPage{
		Items:         database.MapRows(page.Rows, func(round Round) api.Round { return toResponse(round, totals[round.ID]) }),
		NextCursor:    page.NextCursor,
		OutsideRounds: totals[uuid.Nil],
		EventTotal:    totals.sumAll(),
	}, err
}

func (s *Service) buildResponse(ctx context.Context, event events.Event, roundID uuid.UUID) (api.RoundResultJSONResponse, error) {
	db := s.DB.WithContext(ctx)
	round, err := getRound(db, event, roundID)
	if err != nil {
		return api.RoundResultJSONResponse{}, err
	}
	totals, err := sumByRound(db, event.ID)
	return api.RoundResultJSONResponse(toResponse(round, totals[roundID])), err
}

func toResponse(round Round, total api.RoundTotal) api.Round {
	response := api.Round{
		ID:        round.ID,
		Title:     round.Title,
		IsActive:  round.IsActive,
		IsRemoved: round.IsRemoved,
		TotalKobo: total.TotalKobo,
		NetKobo:   total.NetKobo,
		GiftCount: total.GiftCount,
	}
	if round.StartedAt != nil {
		response.StartedAt = new(round.StartedAt.UTC())
	}
	return response
}

package sprays

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
)

// BuildSprayPage returns what the holder of the spray link may see: no venue, time or event id.
func (s *Service) BuildSprayPage(ctx context.Context, config SprayConfig, event events.Event) (api.SprayPage, error) {
	page := api.SprayPage{
		Event:       s.toSprayEvent(event),
		IsOpen:      config.IsGiftingOpen(event),
		PresetsKobo: slices.DeleteFunc(slices.Clone(config.PresetsKobo), config.isOutOfRange),
		MinKobo:     config.MinKobo,
		MaxKobo:     config.MaxKobo,
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM funds WHERE event_id = ? AND archived_at IS NULL)
		    OR EXISTS (SELECT FROM registry_items WHERE event_id = ? AND archived_at IS NULL)`,
		event.ID, event.ID).Scan(&page.HasRegistry).Error
	return page, err
}

// GetNoteStack returns the notes of the spray that paymentID paid for, and its event.
func (s *Service) GetNoteStack(ctx context.Context, paymentID uuid.UUID) (api.NoteStack, events.Event, error) {
	db := s.DB.WithContext(ctx)
	gift, err := gifts.GetConfirmedSpray(db, paymentID)
	if err != nil {
		return api.NoteStack{}, events.Event{}, err
	}
	config, event, err := s.getConfigWithEvent(db, "event_id = ?", gift.EventID.String())
	if err != nil {
		return api.NoteStack{}, events.Event{}, err
	}
	stack := api.NoteStack{
		Event:       s.toSprayEvent(event),
		AmountKobo:  gift.AmountKobo,
		DisplayName: gift.DisplayName,
		NoteCount:   gift.NoteCount,
		NoteKobo:    gift.ComputeNoteKobo(),
		ThrownCount: gift.ThrownCount,
	}
	// The payer of a revoked link must not learn its replacement.
	if config.SlugReplacedAt == nil || config.SlugReplacedAt.Before(gift.CreatedAt) {
		stack.PublicSlug = &config.PublicSlug
	}
	return stack, event, nil
}

func (s *Service) buildConfigResponse(ctx context.Context, config SprayConfig, event events.Event) (api.SprayConfigResultJSONResponse, error) {
	response := api.SprayConfigResultJSONResponse{
		EventID:         config.EventID,
		Enabled:         config.Enabled,
		IsOpen:          config.IsGiftingOpen(event),
		PresetsKobo:     config.PresetsKobo,
		MinKobo:         config.MinKobo,
		MaxKobo:         config.MaxKobo,
		HideAmounts:     config.HideAmounts,
		HideLeaderboard: config.HideLeaderboard,
		PublicSlug:      config.PublicSlug,
		SprayURL:        s.BuildSprayURL(config),
		BigScreenURL:    s.BuildBigScreenURL(config),
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT count(*), coalesce(sum(amount_kobo), 0)::bigint FROM gifts
		WHERE event_id = ? AND status = 'succeeded' AND kind = 'spray'`,
		event.ID).Row().Scan(&response.SprayCount, &response.SprayTotalKobo)
	return response, err
}

func (s *Service) toSprayEvent(event events.Event) api.SprayEvent {
	return api.SprayEvent{
		Title:        event.Title,
		ThemeColor:   event.ThemeColor,
		CoverPattern: event.CoverPattern,
		CoverURL:     s.events.ToResponse(event, api.RoleVisitor).CoverURL,
	}
}

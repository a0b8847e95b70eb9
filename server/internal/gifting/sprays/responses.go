package sprays

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/rounds"
)

// BuildSprayPage returns what the holder of the spray link may see: no venue, time or event id.
func (s *Service) BuildSprayPage(ctx context.Context, config SprayConfig, event events.Event) (api.SprayPage, error) {
	hasRegistry, err := s.HasRegistry(s.DB.WithContext(ctx), event.ID)
	if err != nil {
		return api.SprayPage{}, err
	}
	transferAccount, err := s.FindSprayTransferDetails(ctx, config, event)
	if err != nil {
		return api.SprayPage{}, err
	}
	roundTitle, err := rounds.FindActiveTitle(s.DB.WithContext(ctx), event)
	if err != nil {
		return api.SprayPage{}, err
	}
	leadFundID, err := s.FindLeadFundID(s.DB.WithContext(ctx), event, config)
	if err != nil {
		return api.SprayPage{}, err
	}
	return api.SprayPage{
		Event:           s.toSprayEvent(config, event),
		IsOpen:          config.IsGiftingOpen(event),
		Restriction:     config.FindRestriction(event),
		PresetsKobo:     slices.DeleteFunc(slices.Clone(config.PresetsKobo), config.isOutOfRange),
		MinKobo:         config.MinKobo,
		MaxKobo:         config.MaxKobo,
		HasRegistry:     hasRegistry,
		LeadFundID:      leadFundID,
		RoundTitle:      roundTitle,
		TransferAccount: transferAccount,
	}, nil
}

// FindSprayTransferDetails returns the account that goes with the spray link. It is nil while that link is closed, even if a fund is open.
func (s *Service) FindSprayTransferDetails(ctx context.Context, config SprayConfig, event events.Event) (*api.TransferDetails, error) {
	if !config.IsGiftingOpen(event) {
		return nil, nil
	}
	return s.FindTransferDetails(s.DB.WithContext(ctx), event, config)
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
	isHidden, err := gifts.IsGiftHidden(db, gift.ID)
	if err != nil {
		return api.NoteStack{}, events.Event{}, err
	}
	stack := api.NoteStack{
		Event:       s.toSprayEvent(config, event),
		AmountKobo:  gift.AmountKobo,
		DisplayName: gift.DisplayName,
		Hidden:      isHidden,
		NoteCount:   gift.NoteCount,
		NoteKobo:    gift.ComputeNoteKobo(),
		ThrownCount: gift.ThrownCount,
	}
	// The payer of a pledge or of a revoked link must not learn the current link.
	if gift.PledgeID == nil && (config.SlugReplacedAt == nil || config.SlugReplacedAt.Before(gift.CreatedAt)) {
		stack.PublicSlug = &config.PublicSlug
	}
	return stack, event, nil
}

func (s *Service) buildConfigResponse(ctx context.Context, config SprayConfig, event events.Event) (api.SprayConfigResultJSONResponse, error) {
	totals, err := gifts.GetTotals(s.DB.WithContext(ctx), event.ID)
	if err != nil {
		return api.SprayConfigResultJSONResponse{}, err
	}
	return api.SprayConfigResultJSONResponse{
		EventID:         config.EventID,
		Enabled:         config.Enabled,
		IsOpen:          config.IsGiftingOpen(event),
		PresetsKobo:     config.PresetsKobo,
		MinKobo:         config.MinKobo,
		MaxKobo:         config.MaxKobo,
		GiftStyle:       config.GetGiftStyle(event),
		HideAmounts:     config.HideAmounts,
		HideLeaderboard: config.HideLeaderboard,
		PublicSlug:      config.PublicSlug,
		SprayURL:        s.BuildSprayURL(config),
		BigScreenURL:    s.BuildBigScreenURL(config),
		SprayCount:      totals.Sprays.Count,
		SprayTotalKobo:  totals.Sprays.Kobo,
	}, nil
}

func (s *Service) toSprayEvent(config SprayConfig, event events.Event) api.SprayEvent {
	return api.SprayEvent{
		Title:        event.Title,
		ThemeColor:   event.ThemeColor,
		CoverPattern: event.CoverPattern,
		GiftStyle:    config.GetGiftStyle(event),
		CoverURL:     s.Events.ToResponse(event, api.RoleVisitor).CoverURL,
	}
}

package rounds

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/rounds.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListRounds(ctx context.Context, request api.ListRoundsRequestObject) (api.ListRoundsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.buildPage(ctx, access.Event, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return api.ListRounds200JSONResponse(page), err
}

func (h Handler) CreateRound(ctx context.Context, request api.CreateRoundRequestObject) (api.CreateRoundResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	roundID, err := h.Service.CreateRound(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.buildResponse(ctx, access.Event, roundID)
	return api.CreateRound201JSONResponse(response), err
}

func (h Handler) UpdateRound(ctx context.Context, request api.UpdateRoundRequestObject) (api.UpdateRoundResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.UpdateRound(ctx, request.ID, request.RoundID, *request.Body); err != nil {
		return nil, err
	}
	response, err := h.Service.buildResponse(ctx, access.Event, request.RoundID)
	return api.UpdateRound200JSONResponse{RoundResultJSONResponse: response}, err
}

func (h Handler) RemoveRound(ctx context.Context, request api.RemoveRoundRequestObject) (api.RemoveRoundResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.RemoveRound204Response{}, h.Service.RemoveRound(ctx, request.ID, request.RoundID)
}

func (h Handler) StartRound(ctx context.Context, request api.StartRoundRequestObject) (api.StartRoundResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.StartRound(ctx, request.ID, request.RoundID); err != nil {
		return nil, err
	}
	response, err := h.Service.buildResponse(ctx, access.Event, request.RoundID)
	return api.StartRound200JSONResponse{RoundResultJSONResponse: response}, err
}

func (h Handler) EndRound(ctx context.Context, request api.EndRoundRequestObject) (api.EndRoundResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.EndRound(ctx, request.ID, request.RoundID); err != nil {
		return nil, err
	}
	response, err := h.Service.buildResponse(ctx, access.Event, request.RoundID)
	return api.EndRound200JSONResponse{RoundResultJSONResponse: response}, err
}

package sprays

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/sprays.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetSprayConfig(ctx context.Context, request api.GetSprayConfigRequestObject) (api.GetSprayConfigResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	config, err := h.Service.GetConfig(h.Service.DB.WithContext(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.buildConfigResponse(ctx, config, access.Event)
	return api.GetSprayConfig200JSONResponse{SprayConfigResultJSONResponse: response}, err
}

func (h Handler) UpdateSprayConfig(ctx context.Context, request api.UpdateSprayConfigRequestObject) (api.UpdateSprayConfigResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	config, err := h.Service.UpdateConfig(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.buildConfigResponse(ctx, config, access.Event)
	return api.UpdateSprayConfig200JSONResponse{SprayConfigResultJSONResponse: response}, err
}

func (h Handler) ReplaceSprayLink(ctx context.Context, request api.ReplaceSprayLinkRequestObject) (api.ReplaceSprayLinkResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	config, err := h.Service.ReplaceLink(ctx, request.ID, request.Body.Link)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.buildConfigResponse(ctx, config, access.Event)
	return api.ReplaceSprayLink200JSONResponse{SprayConfigResultJSONResponse: response}, err
}

func (h Handler) SignTableCardsLink(ctx context.Context, request api.SignTableCardsLinkRequestObject) (api.SignTableCardsLinkResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	url, err := h.Service.SignTableCardsURL(ctx, request.ID)
	return api.SignTableCardsLink200JSONResponse{URL: url}, err
}

func (h Handler) GetSprayPage(ctx context.Context, request api.GetSprayPageRequestObject) (api.GetSprayPageResponseObject, error) {
	config, event, err := h.Service.GetConfigBySlug(h.Service.DB.WithContext(ctx), request.PublicSlug)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.BuildSprayPage(ctx, config, event)
	return api.GetSprayPage200JSONResponse(page), err
}

func (h Handler) StartSpray(ctx context.Context, request api.StartSprayRequestObject) (api.StartSprayResponseObject, error) {
	checkout, err := h.Service.StartSpray(ctx, request.Params.IdempotencyKey, *request.Body)
	return api.StartSpray201JSONResponse(checkout), err
}

func (h Handler) GetNoteStack(ctx context.Context, request api.GetNoteStackRequestObject) (api.GetNoteStackResponseObject, error) {
	stack, _, err := h.Service.GetNoteStack(ctx, request.ID)
	return api.GetNoteStack200JSONResponse(stack), err
}

func (h Handler) ThrowNotes(ctx context.Context, request api.ThrowNotesRequestObject) (api.ThrowNotesResponseObject, error) {
	return api.ThrowNotes204Response{}, h.Service.Gifts.ThrowNotes(ctx, request.ID, request.Body.ThrownCount)
}

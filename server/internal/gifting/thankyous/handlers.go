package thankyous

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/thankyous.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetThankYouQueue(ctx context.Context, request api.GetThankYouQueueRequestObject) (api.GetThankYouQueueResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	queue, err := h.Service.GetQueue(ctx, access)
	return api.GetThankYouQueue200JSONResponse(queue), err
}

func (h Handler) UpdateThankYouQueue(ctx context.Context, request api.UpdateThankYouQueueRequestObject) (api.UpdateThankYouQueueResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.SetMessage(ctx, request.ID, request.Body.Message); err != nil {
		return nil, err
	}
	queue, err := h.Service.GetQueue(ctx, access)
	return api.UpdateThankYouQueue200JSONResponse(queue), err
}

func (h Handler) ListThankYous(ctx context.Context, request api.ListThankYousRequestObject) (api.ListThankYousResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListThankYous(ctx, access.Event, request.Params)
	return api.ListThankYous200JSONResponse(page), err
}

func (h Handler) GetThankYou(ctx context.Context, request api.GetThankYouRequestObject) (api.GetThankYouResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	thankYou, err := h.Service.GetThankYou(ctx, access.Event, request.GiftID)
	return api.GetThankYou200JSONResponse(thankYou), err
}

func (h Handler) SetThankYouStatus(ctx context.Context, request api.SetThankYouStatusRequestObject) (api.SetThankYouStatusResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	change := StatusChange{GiftID: request.GiftID, Status: request.Body.Status}
	if err := h.Service.SetStatus(ctx, access, request.Params.IdempotencyKey, change); err != nil {
		return nil, err
	}
	thankYou, err := h.Service.GetThankYou(ctx, access.Event, request.GiftID)
	if err != nil {
		return nil, err
	}
	queue, err := h.Service.GetQueue(ctx, access)
	return api.SetThankYouStatus200JSONResponse{ThankYou: thankYou, Queue: queue}, err
}

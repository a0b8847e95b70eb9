package subevents

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/subevents.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListSubEvents(ctx context.Context, request api.ListSubEventsRequestObject) (api.ListSubEventsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent)
	if err != nil {
		return nil, err
	}
	page, err := ListSubEvents(h.Service.DB.WithContext(ctx), access.Event)
	return api.ListSubEvents200JSONResponse(page), err
}

func (h Handler) CreateSubEvent(ctx context.Context, request api.CreateSubEventRequestObject) (api.CreateSubEventResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	created, err := h.Service.CreateSubEvent(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	return api.CreateSubEvent201JSONResponse(created), err
}

func (h Handler) UpdateSubEvent(ctx context.Context, request api.UpdateSubEventRequestObject) (api.UpdateSubEventResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	updated, err := h.Service.UpdateSubEvent(ctx, request.ID, request.SubEventID, *request.Body)
	return api.UpdateSubEvent200JSONResponse(updated), err
}

func (h Handler) RemoveSubEvent(ctx context.Context, request api.RemoveSubEventRequestObject) (api.RemoveSubEventResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	return api.RemoveSubEvent204Response{}, h.Service.RemoveSubEvent(ctx, request.ID, request.SubEventID)
}

func (h Handler) SetSubEventGuests(ctx context.Context, request api.SetSubEventGuestsRequestObject) (api.SetSubEventGuestsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	changedCount, err := h.Service.SetGuests(ctx, request.ID, request.SubEventID, *request.Body)
	return api.SetSubEventGuests200JSONResponse{ChangedCount: changedCount}, err
}

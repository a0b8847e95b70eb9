package cancellation

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/cancellation.yaml.
type Handler struct{ Service *Service }

func (h Handler) PreviewCancellation(ctx context.Context, request api.PreviewCancellationRequestObject) (api.PreviewCancellationResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent)
	if err != nil {
		return nil, err
	}
	preview, err := h.Service.PreviewCancellation(ctx, access.Event)
	if err != nil {
		return nil, err
	}
	return api.PreviewCancellation200JSONResponse(preview), nil
}

func (h Handler) CancelEvent(ctx context.Context, request api.CancelEventRequestObject) (api.CancelEventResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent)
	if err != nil {
		return nil, err
	}
	var event events.Event
	err = database.RunTransaction(ctx, h.Service.DB, func(tx *gorm.DB) (err error) {
		event, err = h.Service.CancelEvent(tx, request.ID, access.User.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.CancelEvent200JSONResponse(h.Service.Events.ToResponse(event, access.Role)), nil
}

package deliveries

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/deliveries.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListNoticeBatches(ctx context.Context, request api.ListNoticeBatchesRequestObject) (api.ListNoticeBatchesResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	batches, err := h.Service.ListNoticeBatches(ctx, request.ID)
	return api.ListNoticeBatches200JSONResponse{Items: batches}, err
}

func (h Handler) GetMessageCounts(ctx context.Context, request api.GetMessageCountsRequestObject) (api.GetMessageCountsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	counts, err := countOutcomes(h.Service.DB.WithContext(ctx), request.ID, request.BatchID)
	return api.GetMessageCounts200JSONResponse(counts), err
}

func (h Handler) ListMessageOutcomes(ctx context.Context, request api.ListMessageOutcomesRequestObject) (api.ListMessageOutcomesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	params := request.Params
	page, err := h.Service.ListOutcomes(ctx, access.Event, request.BatchID, params.Status, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	return api.ListMessageOutcomes200JSONResponse(page), err
}

func (h Handler) RetryMessages(ctx context.Context, request api.RetryMessagesRequestObject) (api.RetryMessagesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	counts, err := h.Service.RetryBatch(ctx, access.Event, request.BatchID, request.Params.IdempotencyKey)
	return api.RetryMessages200JSONResponse(counts), err
}

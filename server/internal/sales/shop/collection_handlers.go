package shop

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func (h Handler) GetScannerOrders(ctx context.Context, request api.GetScannerOrdersRequestObject) (api.GetScannerOrdersResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionScanPasses)
	if err != nil {
		return nil, err
	}
	list, err := h.Service.GetScannerOrders(ctx, access, request.Params)
	return api.GetScannerOrders200JSONResponse(list), err
}

func (h Handler) ListCollectionConflicts(
	ctx context.Context, request api.ListCollectionConflictsRequestObject,
) (api.ListCollectionConflictsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	page, err := h.Service.ListCollectionConflicts(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return api.ListCollectionConflicts200JSONResponse(page), err
}

func (h Handler) DismissCollectionConflict(
	ctx context.Context, request api.DismissCollectionConflictRequestObject,
) (api.DismissCollectionConflictResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	return api.DismissCollectionConflict204Response{}, h.Service.DismissCollectionConflict(ctx, request.ID, request.OrderID, request.Body.ScanIds)
}

func (h Handler) ReplaceCollectionCode(
	ctx context.Context, request api.ReplaceCollectionCodeRequestObject,
) (api.ReplaceCollectionCodeResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	return api.ReplaceCollectionCode204Response{}, h.Service.ReplaceCollectionCode(ctx, access.Event, request.OrderID, request.Params.IdempotencyKey)
}

package giftbook

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/giftbook.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListGifts(ctx context.Context, request api.ListGiftsRequestObject) (api.ListGiftsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook); err != nil {
		return nil, err
	}
	page, err := h.Service.ListEntries(ctx, request.ID, request.Params)
	return api.ListGifts200JSONResponse{Items: database.MapRows(page.Rows, Entry.toResponse), NextCursor: page.NextCursor}, err
}

func (h Handler) GetGiftTotals(ctx context.Context, request api.GetGiftTotalsRequestObject) (api.GetGiftTotalsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook); err != nil {
		return nil, err
	}
	totals, err := h.Service.GetTotals(ctx, request.ID)
	return api.GetGiftTotals200JSONResponse(totals), err
}

func (h Handler) GetGiftOptions(ctx context.Context, request api.GetGiftOptionsRequestObject) (api.GetGiftOptionsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook)
	if err != nil {
		return nil, err
	}
	options, err := h.Service.GetOptions(ctx, access.Event)
	return api.GetGiftOptions200JSONResponse(options), err
}

func (h Handler) SuggestGivers(ctx context.Context, request api.SuggestGiversRequestObject) (api.SuggestGiversResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts); err != nil {
		return nil, err
	}
	suggestions, err := h.Service.SuggestGivers(ctx, request.ID, text.FromOptional(request.Params.Search))
	return api.SuggestGivers200JSONResponse{Items: suggestions}, err
}

func (h Handler) RecordGift(ctx context.Context, request api.RecordGiftRequestObject) (api.RecordGiftResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts)
	if err != nil {
		return nil, err
	}
	entry, err := h.Service.RecordGift(ctx, access, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.RecordGift201JSONResponse(entry.toResponse()), nil
}

func (h Handler) VoidGift(ctx context.Context, request api.VoidGiftRequestObject) (api.VoidGiftResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts)
	if err != nil {
		return nil, err
	}
	entry, err := h.Service.VoidGift(ctx, access, request.GiftID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.VoidGift200JSONResponse(entry.toResponse()), nil
}

func (h Handler) ExportGiftList(ctx context.Context, request api.ExportGiftListRequestObject) (api.ExportGiftListResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook)
	if err != nil {
		return nil, err
	}
	body, err := h.Service.OpenExport(ctx, access.Event)
	return giftListResponse{body}, err
}

// giftListResponse replaces the generated response, which copies the whole body into memory.
type giftListResponse struct{ body io.Reader }

func (r giftListResponse) VisitExportGiftListResponse(c fiber.Ctx) error {
	return httpserver.SendCSV(c, "gift-list.csv", r.body)
}

package guestfiles

import (
	"bytes"
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
)

// Handler serves the operations of openapi/guestfiles.yaml.
type Handler struct{ Service *Service }

func (h Handler) ImportGuests(ctx context.Context, request api.ImportGuestsRequestObject) (api.ImportGuestsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	content, err := httpserver.ReadUpload(request.Body)
	if err != nil {
		return nil, err
	}
	if request.Params.DryRun != nil && *request.Params.DryRun {
		preview, err := h.Service.PreviewImport(ctx, request.ID, content)
		return api.ImportGuests200JSONResponse(preview), err
	}
	result, err := h.Service.ImportGuests(ctx, request.ID, content)
	return api.ImportGuests201JSONResponse(result), err
}

func (h Handler) ExportGuests(ctx context.Context, request api.ExportGuestsRequestObject) (api.ExportGuestsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	var file bytes.Buffer
	err := h.Service.ExportGuests(ctx, request.ID, &file)
	return api.ExportGuests200TextCsvResponse{Body: &file, ContentLength: int64(file.Len())}, err
}

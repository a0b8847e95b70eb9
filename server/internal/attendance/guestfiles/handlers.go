package guestfiles

import (
	"bytes"
	"context"
	"encoding/json"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
)

var errInvalidChoices = apperror.InvalidField("choices", "We couldn’t read your column and row choices. Start the import again.")

// Handler serves the operations of openapi/guestfiles.yaml.
type Handler struct{ Service *Service }

func (h Handler) ImportGuests(ctx context.Context, request api.ImportGuestsRequestObject) (api.ImportGuestsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	content, encodedChoices, err := httpserver.ReadUploadWithField(request.Body, "choices")
	if err != nil {
		return nil, err
	}
	choices, err := decodeChoices(encodedChoices)
	if err != nil {
		return nil, err
	}
	release, err := h.Service.reserveMemory(ctx, access.Event.ID, len(content))
	if err != nil {
		return nil, err
	}
	defer release()
	if request.Params.DryRun != nil && *request.Params.DryRun {
		preview, err := h.Service.PreviewImport(ctx, access.Event, content, choices)
		return api.ImportGuests200JSONResponse(preview), err
	}
	result, err := h.Service.ImportGuests(ctx, access.Event, request.Params.IdempotencyKey, content, choices)
	return api.ImportGuests201JSONResponse(result), err
}

func (h Handler) ExportGuests(ctx context.Context, request api.ExportGuestsRequestObject) (api.ExportGuestsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	release, err := h.Service.reserveMemory(ctx, access.Event.ID, 0)
	if err != nil {
		return nil, err
	}
	defer release()
	var file bytes.Buffer
	segment := guests.Segment{GroupName: request.Params.GroupName, TableLabel: request.Params.TableLabel, SubEventID: request.Params.SubEventID}
	err = h.Service.ExportGuests(ctx, access.Event, segment, &file)
	return api.ExportGuests200TextCsvResponse{Body: &file, ContentLength: int64(file.Len())}, err
}

// decodeChoices checks the enums itself, because request validation skips multipart bodies.
func decodeChoices(encoded []byte) (api.ImportChoices, error) {
	var choices api.ImportChoices
	if len(encoded) == 0 {
		return choices, nil
	}
	if err := json.Unmarshal(encoded, &choices); err != nil {
		return choices, errInvalidChoices
	}
	for _, field := range choices.Columns {
		if !field.Valid() {
			return choices, errInvalidChoices
		}
	}
	for _, action := range choices.Actions {
		if !action.Valid() {
			return choices, errInvalidChoices
		}
	}
	return choices, nil
}

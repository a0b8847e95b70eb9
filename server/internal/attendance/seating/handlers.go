package seating

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/seating.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListTables(ctx context.Context, request api.ListTablesRequestObject) (api.ListTablesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListTables(ctx, access.Event, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return api.ListTables200JSONResponse(page), err
}

func (h Handler) CreateTables(ctx context.Context, request api.CreateTablesRequestObject) (api.CreateTablesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	tables, err := h.Service.CreateTables(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.CreateTables201JSONResponse{Items: tables}, err
}

func (h Handler) UpdateTable(ctx context.Context, request api.UpdateTableRequestObject) (api.UpdateTableResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	table, err := h.Service.UpdateTable(ctx, access.Event, request.TableID, *request.Body)
	return api.UpdateTable200JSONResponse(table), err
}

func (h Handler) RemoveTable(ctx context.Context, request api.RemoveTableRequestObject) (api.RemoveTableResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	return api.RemoveTable204Response{}, h.Service.RemoveTable(ctx, request.ID, request.TableID)
}

func (h Handler) SeatGuests(ctx context.Context, request api.SeatGuestsRequestObject) (api.SeatGuestsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	table, err := h.Service.SeatGuests(ctx, access.Event, request.TableID, request.Body.GuestIds)
	return api.SeatGuests200JSONResponse(table), err
}

func (h Handler) GetSeatingPlan(ctx context.Context, request api.GetSeatingPlanRequestObject) (api.GetSeatingPlanResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	plan, err := h.Service.GetPlan(ctx, access.Event)
	return api.GetSeatingPlan200JSONResponse(plan), err
}

func (h Handler) AutoAssignTables(ctx context.Context, request api.AutoAssignTablesRequestObject) (api.AutoAssignTablesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	run, err := h.Service.SeatAutomatically(ctx, access.Event, request.Params.IdempotencyKey)
	return api.AutoAssignTables200JSONResponse(run), err
}

func (h Handler) UndoSeatingRun(ctx context.Context, request api.UndoSeatingRunRequestObject) (api.UndoSeatingRunResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	return api.UndoSeatingRun204Response{}, h.Service.UndoRun(ctx, request.ID, request.RunID)
}

func (h Handler) SignGuestListLink(ctx context.Context, request api.SignGuestListLinkRequestObject) (api.SignGuestListLinkResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	url, err := h.Service.SignListLink(request.ID, *request.Body)
	return api.SignGuestListLink200JSONResponse{URL: url}, err
}

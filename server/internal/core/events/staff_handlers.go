package events

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

func (h Handler) ListStaff(ctx context.Context, request api.ListStaffRequestObject) (api.ListStaffResponseObject, error) {
	if _, err := h.Service.Authorize(ctx, request.ID, api.PermissionManageStaff); err != nil {
		return nil, err
	}
	page, err := h.Service.ListStaff(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return api.ListStaff200JSONResponse{Items: database.MapRows(page.Rows, toStaffResponse), NextCursor: page.NextCursor}, nil
}

func (h Handler) AddStaff(ctx context.Context, request api.AddStaffRequestObject) (api.AddStaffResponseObject, error) {
	if _, err := h.Service.Authorize(ctx, request.ID, api.PermissionManageStaff); err != nil {
		return nil, err
	}
	assignment, err := h.Service.AddStaff(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.AddStaff201JSONResponse(toStaffResponse(assignment)), nil
}

func (h Handler) UpdateStaff(ctx context.Context, request api.UpdateStaffRequestObject) (api.UpdateStaffResponseObject, error) {
	if _, err := h.Service.Authorize(ctx, request.ID, api.PermissionManageStaff); err != nil {
		return nil, err
	}
	assignment, err := h.Service.UpdateStaff(ctx, request.ID, request.StaffID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateStaff200JSONResponse(toStaffResponse(assignment)), nil
}

func (h Handler) RemoveStaff(ctx context.Context, request api.RemoveStaffRequestObject) (api.RemoveStaffResponseObject, error) {
	if _, err := h.Service.Authorize(ctx, request.ID, api.PermissionManageStaff); err != nil {
		return nil, err
	}
	return api.RemoveStaff204Response{}, h.Service.RemoveStaff(ctx, request.ID, request.StaffID)
}

func (h Handler) GetHostContact(ctx context.Context, request api.GetHostContactRequestObject) (api.GetHostContactResponseObject, error) {
	access, err := h.Service.Authorize(ctx, request.ID, api.PermissionScanPasses)
	if err != nil {
		return nil, err
	}
	if access.Role == api.RoleHost {
		return api.GetHostContact200JSONResponse{}, nil
	}
	host, err := auth.GetUser(h.Service.DB.WithContext(ctx), access.Event.HostID)
	if err != nil {
		return nil, err
	}
	return api.GetHostContact200JSONResponse{Phone: host.Phone}, nil
}

func toStaffResponse(assignment StaffAssignment) api.StaffAssignment {
	response := api.StaffAssignment{
		ID: assignment.ID, EventID: assignment.EventID, UserID: assignment.UserID, HasOpenedEvent: assignment.HasOpenedEvent,
		Phone: assignment.Phone, Email: assignment.Email, Role: assignment.Role, Responsibility: assignment.Responsibility,
		IsInvitationDeferred: assignment.IsInvitationDeferred, IsUsher: assignment.UsherID != nil, CreatedAt: new(assignment.CreatedAt.UTC()),
	}
	if assignment.HasOpenedEvent {
		response.DisplayName = assignment.DisplayName
	}
	return response
}

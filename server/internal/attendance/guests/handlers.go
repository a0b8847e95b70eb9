package guests

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/guests.yaml.
type Handler struct{ Service *Service }

func (h Handler) AddGuest(ctx context.Context, request api.AddGuestRequestObject) (api.AddGuestResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	guest, err := h.Service.AddGuest(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.AddGuest201JSONResponse(h.Service.ToHostResponse(access.Event, guest)), nil
}

func (h Handler) UpdateGuest(ctx context.Context, request api.UpdateGuestRequestObject) (api.UpdateGuestResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	guest, err := h.Service.UpdateGuest(ctx, access.Event, request.GuestID, *request.Body)
	if err != nil {
		return nil, err
	}
	err = h.Service.LoadCheckIns(h.Service.DB.WithContext(ctx), &guest)
	return api.UpdateGuest200JSONResponse(h.Service.ToHostResponse(access.Event, guest)), err
}

func (h Handler) ReissueGuest(ctx context.Context, request api.ReissueGuestRequestObject) (api.ReissueGuestResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	guest, err := h.Service.ReissueGuest(ctx, request.ID, request.GuestID)
	if err != nil {
		return nil, err
	}
	err = h.Service.LoadCheckIns(h.Service.DB.WithContext(ctx), &guest)
	return api.ReissueGuest200JSONResponse(h.Service.ToHostResponse(access.Event, guest)), err
}

func (h Handler) RemoveGuest(ctx context.Context, request api.RemoveGuestRequestObject) (api.RemoveGuestResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	return api.RemoveGuest204Response{}, h.Service.RemoveGuest(ctx, request.ID, request.GuestID)
}

func (h Handler) AssignGuestTable(ctx context.Context, request api.AssignGuestTableRequestObject) (api.AssignGuestTableResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	changedCount, err := h.Service.AssignTable(ctx, request.ID, request.Body.GuestIds, request.Body.TableLabel)
	return api.AssignGuestTable200JSONResponse{ChangedCount: changedCount}, err
}

func (h Handler) RemoveGuests(ctx context.Context, request api.RemoveGuestsRequestObject) (api.RemoveGuestsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	changedCount, err := h.Service.RemoveGuests(ctx, request.ID, request.Body.GuestIds)
	return api.RemoveGuests200JSONResponse{ChangedCount: changedCount}, err
}

func (h Handler) ListGuestGroups(ctx context.Context, request api.ListGuestGroupsRequestObject) (api.ListGuestGroupsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	groups, err := h.Service.ListGroups(ctx, access.Event)
	return api.ListGuestGroups200JSONResponse{Groups: groups}, err
}

func (h Handler) RenameGuestGroup(ctx context.Context, request api.RenameGuestGroupRequestObject) (api.RenameGuestGroupResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	changedCount, err := h.Service.RenameGroup(ctx, request.ID, request.Body.GroupName, request.Body.NewName)
	return api.RenameGuestGroup200JSONResponse{ChangedCount: changedCount}, err
}

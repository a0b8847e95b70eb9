package guests

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/guests.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListGuests(ctx context.Context, request api.ListGuestsRequestObject) (api.ListGuestsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	params := request.Params
	segment := Segment{GroupName: params.GroupName, TableLabel: params.TableLabel, SubEventID: params.SubEventID}
	page, err := h.Service.ListGuests(ctx, access.Event, toCriteria(params.Filter, params.Search, segment),
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	items := database.MapRows(page.Rows, func(guest Guest) api.Guest { return h.Service.ToHostResponse(access.Event, guest) })
	return api.ListGuests200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h Handler) GetGuestCounts(ctx context.Context, request api.GetGuestCountsRequestObject) (api.GetGuestCountsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	segment := Segment{GroupName: request.Params.GroupName, TableLabel: request.Params.TableLabel, SubEventID: request.Params.SubEventID}
	counts, err := CountSegment(h.Service.DB.WithContext(ctx), access.Event, segment)
	return api.GetGuestCounts200JSONResponse(counts), err
}

func (h Handler) ListGuestIds(ctx context.Context, request api.ListGuestIdsRequestObject) (api.ListGuestIdsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	segment := Segment{GroupName: request.Params.GroupName, TableLabel: request.Params.TableLabel, SubEventID: request.Params.SubEventID}
	guestIDs, err := h.Service.ListGuestIDs(ctx, access.Event, toCriteria(request.Params.Filter, request.Params.Search, segment))
	return api.ListGuestIds200JSONResponse{GuestIds: guestIDs}, err
}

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
	return api.UpdateGuest200JSONResponse(h.Service.ToHostResponse(access.Event, guest)), nil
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
	return api.ReissueGuest200JSONResponse(h.Service.ToHostResponse(access.Event, guest)), nil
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

func toCriteria(filter *api.GuestFilter, search *string, segment Segment) Criteria {
	return Criteria{Filter: optional.GetOr(filter, api.GuestFilterAll), Search: text.FromOptional(search), Segment: segment}
}

package guestlists

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/guests.yaml that list and count guests.
type Handler struct{ Service *Service }

func (h Handler) ListGuests(ctx context.Context, request api.ListGuestsRequestObject) (api.ListGuestsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	params := request.Params
	segment := guests.Segment{GroupName: params.GroupName, TableLabel: params.TableLabel, SubEventID: params.SubEventID}
	page, err := h.Service.ListGuests(ctx, access.Event, toCriteria(params.Filter, params.Search, segment),
		database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	items := database.MapRows(page.Rows, func(guest guests.Guest) api.Guest { return h.Service.Guests.ToHostResponse(access.Event, guest) })
	return api.ListGuests200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h Handler) GetGuestCounts(ctx context.Context, request api.GetGuestCountsRequestObject) (api.GetGuestCountsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	segment := guests.Segment{GroupName: request.Params.GroupName, TableLabel: request.Params.TableLabel, SubEventID: request.Params.SubEventID}
	counts, err := CountSegment(h.Service.DB.WithContext(ctx), access.Event, segment)
	return api.GetGuestCounts200JSONResponse(counts), err
}

func (h Handler) ListGuestIds(ctx context.Context, request api.ListGuestIdsRequestObject) (api.ListGuestIdsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	segment := guests.Segment{GroupName: request.Params.GroupName, TableLabel: request.Params.TableLabel, SubEventID: request.Params.SubEventID}
	guestIDs, err := h.Service.ListGuestIDs(ctx, access.Event, toCriteria(request.Params.Filter, request.Params.Search, segment))
	return api.ListGuestIds200JSONResponse{GuestIds: guestIDs}, err
}

func toCriteria(filter *api.GuestFilter, search *string, segment guests.Segment) Criteria {
	return Criteria{Filter: optional.GetOr(filter, api.GuestFilterAll), Search: text.FromOptional(search), Segment: segment}
}

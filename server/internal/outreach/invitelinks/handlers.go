package invitelinks

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/invitelinks.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListInviteLinks(ctx context.Context, request api.ListInviteLinksRequestObject) (api.ListInviteLinksResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListLinks(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	items, err := h.Service.toResponses(ctx, access.Event, page.Rows)
	return api.ListInviteLinks200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h Handler) CreateInviteLink(ctx context.Context, request api.CreateInviteLinkRequestObject) (api.CreateInviteLinkResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	link, err := h.Service.CreateLink(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.toSavedResponse(ctx, access.Event, link)
	return api.CreateInviteLink201JSONResponse{SavedInviteLinkJSONResponse: response}, err
}

func (h Handler) UpdateInviteLink(ctx context.Context, request api.UpdateInviteLinkRequestObject) (api.UpdateInviteLinkResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	link, err := h.Service.UpdateLink(ctx, request.ID, request.LinkID, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.toSavedResponse(ctx, access.Event, link)
	return api.UpdateInviteLink200JSONResponse{SavedInviteLinkJSONResponse: response}, err
}

func (h Handler) ReplaceInviteLink(ctx context.Context, request api.ReplaceInviteLinkRequestObject) (api.ReplaceInviteLinkResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	link, err := h.Service.ReplaceLink(ctx, request.ID, request.LinkID)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.toSavedResponse(ctx, access.Event, link)
	return api.ReplaceInviteLink200JSONResponse{SavedInviteLinkJSONResponse: response}, err
}

func (h Handler) RemoveInviteLink(ctx context.Context, request api.RemoveInviteLinkRequestObject) (api.RemoveInviteLinkResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	return api.RemoveInviteLink204Response{}, h.Service.RemoveLink(ctx, request.ID, request.LinkID)
}

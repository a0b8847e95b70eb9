package invitations

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// Handler serves the operations of openapi/invitations.yaml and openapi/discover.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListInvitations(ctx context.Context, request api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	params := request.Params
	hasPass := optional.GetOr(params.HasPass, false)
	page, err := h.Service.ListInvitations(ctx, hasPass, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return nil, err
	}
	return api.ListInvitations200JSONResponse{Items: database.MapRows(page.Rows, h.Service.toResponse), NextCursor: page.NextCursor}, nil
}

func (h Handler) GetInvitation(ctx context.Context, request api.GetInvitationRequestObject) (api.GetInvitationResponseObject, error) {
	invitation, err := h.Service.GetInvitation(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	return api.GetInvitation200JSONResponse(h.Service.toResponse(invitation)), nil
}

func (h Handler) ReplyToInvitation(ctx context.Context, request api.ReplyToInvitationRequestObject) (api.ReplyToInvitationResponseObject, error) {
	invitation, err := h.Service.Reply(ctx, request.Token, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ReplyToInvitation200JSONResponse(h.Service.toResponse(invitation)), nil
}

func (h Handler) DiscoverEvents(ctx context.Context, request api.DiscoverEventsRequestObject) (api.DiscoverEventsResponseObject, error) {
	page, err := h.Service.ListPublicEvents(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	items, err := h.Service.toDiscoveredEvents(ctx, page.Rows...)
	return api.DiscoverEvents200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h Handler) GetPublicEvent(ctx context.Context, request api.GetPublicEventRequestObject) (api.GetPublicEventResponseObject, error) {
	page, err := h.Service.GetPublicEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	items, err := h.Service.toDiscoveredEvents(ctx, page.Event)
	return api.GetPublicEvent200JSONResponse{Event: items[0], HostName: page.HostName, PageURL: page.PageURL, Links: page.Links}, err
}

func (h Handler) RequestAttendance(ctx context.Context, request api.RequestAttendanceRequestObject) (api.RequestAttendanceResponseObject, error) {
	page, err := h.Service.GetPublicEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	guest, err := h.Service.RequestAttendance(ctx, page, auth.GetCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.RequestAttendance201JSONResponse(h.Service.toGuestResponse(page.Event, guest)), nil
}

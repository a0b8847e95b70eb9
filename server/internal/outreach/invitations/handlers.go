package invitations

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// Handler serves the operations of openapi/invitations.yaml.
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
	invitation, err := h.Service.RecordRsvp(ctx, request.Token, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ReplyToInvitation200JSONResponse(h.Service.toResponse(invitation)), nil
}

func (h Handler) SendInvitations(ctx context.Context, request api.SendInvitationsRequestObject) (api.SendInvitationsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	result, err := h.Service.SendInvitations(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.SendInvitations200JSONResponse(result), err
}

func (h Handler) GetInvitationProgress(ctx context.Context, request api.GetInvitationProgressRequestObject) (api.GetInvitationProgressResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	segment := guests.Segment{GroupName: request.Params.GroupName, TableLabel: request.Params.TableLabel, SubEventID: request.Params.SubEventID}
	progress, err := h.Service.GetProgress(ctx, access.Event, segment)
	return api.GetInvitationProgress200JSONResponse(progress), err
}

func (h Handler) CreateWhatsAppLink(ctx context.Context, request api.CreateWhatsAppLinkRequestObject) (api.CreateWhatsAppLinkResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	url, err := h.Service.CreateWhatsAppLink(ctx, access.Event, request.GuestID)
	return api.CreateWhatsAppLink200JSONResponse{URL: url}, err
}

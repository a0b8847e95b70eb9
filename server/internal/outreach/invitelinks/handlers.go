package invitelinks

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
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

func (h Handler) GetStoryPicture(ctx context.Context, request api.GetStoryPictureRequestObject) (api.GetStoryPictureResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	picture, err := h.Service.EncodeStoryPicture(ctx, access.Event, request.LinkID)
	return api.GetStoryPicture200JSONResponse{Base64: picture}, err
}

func (h Handler) GetSharedInvitation(ctx context.Context, request api.GetSharedInvitationRequestObject) (api.GetSharedInvitationResponseObject, error) {
	invitation, err := h.Service.GetSharedInvitation(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	return api.GetSharedInvitation200JSONResponse{
		Token: invitation.Link.Token, Event: h.Service.Events.ToResponse(invitation.Event, api.RoleVisitor), HostName: invitation.HostName,
		MaxPartySize: invitation.GetMaxPartySize(), NeedsApproval: invitation.NeedsApproval(), NeedsTicket: invitation.NeedsTicket,
		Restriction: invitation.FindRestriction(), Questions: invitation.Questions,
	}, nil
}

func (h Handler) ReplyToInviteLink(ctx context.Context, request api.ReplyToInviteLinkRequestObject) (api.ReplyToInviteLinkResponseObject, error) {
	invitation, err := h.Service.RecordReply(ctx, ReplyRequest{
		Token: request.Token, IdempotencyKey: request.Params.IdempotencyKey, ClientAddress: httpserver.GetClientAddress(ctx), Input: *request.Body,
	})
	if err != nil {
		return nil, err
	}
	return api.ReplyToInviteLink201JSONResponse{
		InviteURL: h.Service.Guests.BuildInviteURL(invitation.Guest), Token: invitation.Guest.InviteToken, State: invitation.GetState(),
	}, nil
}

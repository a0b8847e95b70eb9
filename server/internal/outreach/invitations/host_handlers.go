package invitations

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func (h Handler) SendInvitations(ctx context.Context, request api.SendInvitationsRequestObject) (api.SendInvitationsResponseObject, error) {
	access, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	result, err := h.Service.SendInvitations(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.SendInvitations200JSONResponse(result), err
}

func (h Handler) GetInvitationProgress(ctx context.Context, request api.GetInvitationProgressRequestObject) (api.GetInvitationProgressResponseObject, error) {
	if _, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	progress, err := h.Service.GetProgress(ctx, request.ID)
	return api.GetInvitationProgress200JSONResponse(progress), err
}

func (h Handler) CreateWhatsAppLink(ctx context.Context, request api.CreateWhatsAppLinkRequestObject) (api.CreateWhatsAppLinkResponseObject, error) {
	access, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	url, err := h.Service.CreateWhatsAppLink(ctx, access.Event, request.GuestID)
	return api.CreateWhatsAppLink200JSONResponse{URL: url}, err
}

func (h Handler) PrintAccessCards(ctx context.Context, request api.PrintAccessCardsRequestObject) (api.PrintAccessCardsResponseObject, error) {
	access, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	link, err := h.Service.PrintCards(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.PrintAccessCards201JSONResponse(link), err
}

func (h Handler) ListAnnouncements(ctx context.Context, request api.ListAnnouncementsRequestObject) (api.ListAnnouncementsResponseObject, error) {
	if _, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	page, err := h.Service.ListAnnouncements(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return api.ListAnnouncements200JSONResponse{Items: database.MapRows(page.Rows, toAnnouncementResponse), NextCursor: page.NextCursor}, err
}

func (h Handler) SendAnnouncement(ctx context.Context, request api.SendAnnouncementRequestObject) (api.SendAnnouncementResponseObject, error) {
	access, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	announcement, err := h.Service.SendAnnouncement(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.SendAnnouncement201JSONResponse(toAnnouncementResponse(announcement)), err
}

func toAnnouncementResponse(announcement Announcement) api.Announcement {
	return api.Announcement{
		ID: announcement.ID, Message: announcement.Message, Audience: announcement.Audience,
		ReachedCount: announcement.ReachedCount, UnreachableCount: announcement.UnreachableCount, CreatedAt: announcement.CreatedAt.UTC(),
	}
}

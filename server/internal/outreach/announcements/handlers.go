package announcements

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/announcements.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListAnnouncements(ctx context.Context, request api.ListAnnouncementsRequestObject) (api.ListAnnouncementsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	page, err := h.Service.ListAnnouncements(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return api.ListAnnouncements200JSONResponse{Items: database.MapRows(page.Rows, toAnnouncementResponse), NextCursor: page.NextCursor}, err
}

func (h Handler) SendAnnouncement(ctx context.Context, request api.SendAnnouncementRequestObject) (api.SendAnnouncementResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	announcement, err := h.Service.SendAnnouncement(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.SendAnnouncement201JSONResponse(toAnnouncementResponse(announcement)), err
}

func toAnnouncementResponse(announcement Announcement) api.Announcement {
	return api.Announcement{
		ID: announcement.ID, Message: announcement.Message, Audience: announcement.Audience,
		GroupName: announcement.GroupName, TableLabel: announcement.TableLabel,
		ReachedCount: announcement.ReachedCount, UnreachableCount: announcement.UnreachableCount, CreatedAt: announcement.CreatedAt.UTC(),
	}
}

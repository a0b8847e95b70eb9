package announcements

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// Handler serves the operations of openapi/announcements.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListAnnouncements(ctx context.Context, request api.ListAnnouncementsRequestObject) (api.ListAnnouncementsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListAnnouncements(ctx, access.Event, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return api.ListAnnouncements200JSONResponse(page), err
}

func (h Handler) SendAnnouncement(ctx context.Context, request api.SendAnnouncementRequestObject) (api.SendAnnouncementResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	announcement, err := h.Service.CreateAnnouncement(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	responses, err := h.Service.DescribeAnnouncements(ctx, access.Event, announcement)
	if err != nil {
		return nil, err
	}
	return api.SendAnnouncement201JSONResponse(responses[0]), nil
}

func (h Handler) UpdateAnnouncement(ctx context.Context, request api.UpdateAnnouncementRequestObject) (api.UpdateAnnouncementResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	announcement, err := h.Service.UpdateAnnouncement(ctx, request.ID, request.AnnouncementID, *request.Body)
	if err != nil {
		return nil, err
	}
	responses, err := h.Service.DescribeAnnouncements(ctx, access.Event, announcement)
	if err != nil {
		return nil, err
	}
	return api.UpdateAnnouncement200JSONResponse(responses[0]), nil
}

func (h Handler) CancelAnnouncement(ctx context.Context, request api.CancelAnnouncementRequestObject) (api.CancelAnnouncementResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	return api.CancelAnnouncement204Response{}, h.Service.CancelAnnouncement(ctx, request.ID, request.AnnouncementID)
}

func (h Handler) PreviewAnnouncement(ctx context.Context, request api.PreviewAnnouncementRequestObject) (api.PreviewAnnouncementResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	preview, err := h.Service.PreviewAnnouncement(ctx, access.Event, *request.Body)
	return api.PreviewAnnouncement200JSONResponse(preview), err
}

func (h Handler) MeasureAnnouncement(ctx context.Context, request api.MeasureAnnouncementRequestObject) (api.MeasureAnnouncementResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	length, err := h.Service.MeasureSMS(ctx, access.Event, *request.Body)
	return api.MeasureAnnouncement200JSONResponse(length), err
}

func (h Handler) ListAnnouncementAudience(ctx context.Context, request api.ListAnnouncementAudienceRequestObject) (api.ListAnnouncementAudienceResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	params := request.Params
	input := api.AnnouncementInput{
		Audience: optional.GetOr(params.Audience, api.AnnouncementAudienceAll), GroupName: params.GroupName, TableLabel: params.TableLabel,
		SubEventID: params.SubEventID, Channel: optional.GetOr(params.Channel, api.AnnouncementChannelSms),
	}
	reach := optional.GetOr(params.Reach, api.AudienceReachReached)
	page, err := h.Service.ListAudience(ctx, access.Event, input, reach, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	return api.ListAnnouncementAudience200JSONResponse(page), err
}

func (h Handler) GetUpcomingMessages(ctx context.Context, request api.GetUpcomingMessagesRequestObject) (api.GetUpcomingMessagesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	upcoming, err := h.Service.GetUpcomingMessages(ctx, access.Event)
	return api.GetUpcomingMessages200JSONResponse(upcoming), err
}

func (h Handler) SetReminder(ctx context.Context, request api.SetReminderRequestObject) (api.SetReminderResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	response, err := h.Service.SetReminder(ctx, request.ID, *request.Body)
	return api.SetReminder200JSONResponse(response), err
}

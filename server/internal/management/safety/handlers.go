package safety

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/safety.yaml.
type Handler struct{ Service *Service }

func (h Handler) ReportEvent(ctx context.Context, request api.ReportEventRequestObject) (api.ReportEventResponseObject, error) {
	return api.ReportEvent204Response{}, h.Service.ReportEvent(ctx, request.ID, *request.Body)
}

func (h Handler) ListBlockedHosts(ctx context.Context, request api.ListBlockedHostsRequestObject) (api.ListBlockedHostsResponseObject, error) {
	page, err := h.Service.ListBlockedHosts(ctx, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	items := database.MapRows(page.Rows, func(host auth.User) api.BlockedHost {
		return api.BlockedHost{ID: host.ID, DisplayName: host.DisplayName}
	})
	return api.ListBlockedHosts200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h Handler) UnblockHost(ctx context.Context, request api.UnblockHostRequestObject) (api.UnblockHostResponseObject, error) {
	return api.UnblockHost204Response{}, h.Service.UnblockHost(ctx, request.ID)
}

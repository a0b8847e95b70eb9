package analytics

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/analytics.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetDashboard(ctx context.Context, request api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	report, err := readReport(ctx, h.Service, request.ID, nil, buildDashboard)
	return api.GetDashboard200JSONResponse(report), err
}

func (h Handler) GetCommandCenter(ctx context.Context, request api.GetCommandCenterRequestObject) (api.GetCommandCenterResponseObject, error) {
	scope, err := h.Service.authorizeReport(ctx, request.ID, request.Params.SubEventID)
	if err != nil {
		return nil, err
	}
	report, err := readCommandCenter(h.Service.DB.WithContext(ctx), scope)
	return api.GetCommandCenter200JSONResponse(report), err
}

func (h Handler) GetAnalytics(ctx context.Context, request api.GetAnalyticsRequestObject) (api.GetAnalyticsResponseObject, error) {
	report, err := readReport(ctx, h.Service, request.ID, request.Params.SubEventID, buildAnalytics)
	return api.GetAnalytics200JSONResponse(report), err
}

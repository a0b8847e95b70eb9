package checkins

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/checkins.yaml and checkpoints.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetScannerList(ctx context.Context, request api.GetScannerListRequestObject) (api.GetScannerListResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionScanPasses)
	if err != nil {
		return nil, err
	}
	list, err := h.Service.GetScannerList(ctx, access, request.Params)
	if err != nil {
		return nil, err
	}
	return api.GetScannerList200JSONResponse(list), nil
}

func (h Handler) SyncCheckIns(ctx context.Context, request api.SyncCheckInsRequestObject) (api.SyncCheckInsResponseObject, error) {
	uploader, err := h.Service.AuthorizeUpload(ctx, request.Body.EventID)
	if err != nil {
		return nil, err
	}
	results, err := h.Service.SyncScans(ctx, uploader, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SyncCheckIns200JSONResponse{Results: results, IsCheckerRemoved: new(uploader.RemovedAt != nil)}, nil
}

func (h Handler) ListScannerDevices(ctx context.Context, request api.ListScannerDevicesRequestObject) (api.ListScannerDevicesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewReports)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListDevicePage(ctx, access.Event, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return api.ListScannerDevices200JSONResponse(page), nil
}

func (h Handler) DismissScannerDevice(ctx context.Context, request api.DismissScannerDeviceRequestObject) (api.DismissScannerDeviceResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageStaff); err != nil {
		return nil, err
	}
	return api.DismissScannerDevice204Response{}, h.Service.DismissDevice(ctx, request.ID, request.DeviceID)
}

func (h Handler) ListScanConflicts(ctx context.Context, request api.ListScanConflictsRequestObject) (api.ListScanConflictsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewReports)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListConflicts(ctx, access.Event, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return api.ListScanConflicts200JSONResponse(page), nil
}

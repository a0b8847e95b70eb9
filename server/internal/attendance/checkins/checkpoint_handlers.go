package checkins

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func (h Handler) ListCheckpoints(ctx context.Context, request api.ListCheckpointsRequestObject) (api.ListCheckpointsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionScanPasses)
	if err != nil {
		return nil, err
	}
	checkpoints, err := loadCheckpoints(h.Service.DB.WithContext(ctx), access.Event)
	return api.ListCheckpoints200JSONResponse{
		Items: database.MapRows(checkpoints.listForPasses(), toCheckpointResponse), OrderCheckpoint: checkpoints.findOrderCheckpoint(),
	}, err
}

func (h Handler) CreateCheckpoint(ctx context.Context, request api.CreateCheckpointRequestObject) (api.CreateCheckpointResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	created, err := h.Service.CreateCheckpoint(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	return api.CreateCheckpoint201JSONResponse(toCheckpointResponse(created)), err
}

func (h Handler) UpdateCheckpoint(ctx context.Context, request api.UpdateCheckpointRequestObject) (api.UpdateCheckpointResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	updated, err := h.Service.UpdateCheckpoint(ctx, request.ID, request.CheckpointID, *request.Body)
	return api.UpdateCheckpoint200JSONResponse(toCheckpointResponse(updated)), err
}

func (h Handler) RemoveCheckpoint(ctx context.Context, request api.RemoveCheckpointRequestObject) (api.RemoveCheckpointResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	return api.RemoveCheckpoint204Response{}, h.Service.RemoveCheckpoint(ctx, request.ID, request.CheckpointID)
}

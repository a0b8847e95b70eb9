package app

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// probeHandler serves the liveness and readiness routes.
type probeHandler struct{ db *gorm.DB }

func (probeHandler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{ProbeResultJSONResponse: api.ProbeResultJSONResponse{Status: "ok"}}, nil
}

// GetReadiness ignores Redis, because webhooks and check-in keep working without it.
func (h probeHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable("not_ready", "PostgreSQL is not reachable.")
	}
	return api.GetReadiness200JSONResponse{ProbeResultJSONResponse: api.ProbeResultJSONResponse{Status: "ok"}}, nil
}

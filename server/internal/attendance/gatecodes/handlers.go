package gatecodes

import (
	"context"
	"time"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/gatecodes.yaml.
type Handler struct{ Service *Service }

func (h Handler) CreateGateCode(ctx context.Context, request api.CreateGateCodeRequestObject) (api.CreateGateCodeResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageStaff)
	if err != nil {
		return nil, err
	}
	code, err := h.Service.CreateCode(ctx, access, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	status, err := h.Service.getStatus(h.Service.DB.WithContext(ctx), code)
	if err != nil {
		return nil, err
	}
	remainingTime := max(code.ExpiresAt.Sub(h.Service.Clock.Now()), 0).Round(time.Second)
	return api.CreateGateCode201JSONResponse{
		ID: code.ID, URL: h.Service.PublicURL + "/g/" + code.Token, Status: status, ExpiresInSeconds: int(remainingTime.Seconds()),
	}, nil
}

func (h Handler) PreviewGateCode(ctx context.Context, request api.PreviewGateCodeRequestObject) (api.PreviewGateCodeResponseObject, error) {
	preview, err := h.Service.PreviewCode(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	return api.PreviewGateCode200JSONResponse(preview), nil
}

func (h Handler) ClaimGateCode(ctx context.Context, request api.ClaimGateCodeRequestObject) (api.ClaimGateCodeResponseObject, error) {
	session, err := h.Service.ClaimCode(ctx, request.Token, request.Params.IdempotencyKey, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.ClaimGateCode200JSONResponse(session), nil
}

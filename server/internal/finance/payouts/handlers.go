package payouts

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/payouts.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListBanks(ctx context.Context, _ api.ListBanksRequestObject) (api.ListBanksResponseObject, error) {
	banks, err := h.Service.ListBanks(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListBanks200JSONResponse{Items: database.MapRows(banks, toBankResponse)}, nil
}

func (h Handler) ResolveBankAccount(ctx context.Context, request api.ResolveBankAccountRequestObject) (api.ResolveBankAccountResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	recipient, err := h.Service.ResolveBankAccount(ctx, access.User.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ResolveBankAccount200JSONResponse(ToBankAccountResponse(recipient)), nil
}

func (h Handler) SetBankAccount(ctx context.Context, request api.SetBankAccountRequestObject) (api.SetBankAccountResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.Auth.RequireFreshCode(ctx); err != nil {
		return nil, err
	}
	recipient, err := h.Service.SetBankAccount(ctx, access.Event, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SetBankAccount200JSONResponse(ToBankAccountResponse(recipient)), nil
}

func (h Handler) RequestPayout(ctx context.Context, request api.RequestPayoutRequestObject) (api.RequestPayoutResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.Body.EventID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	payout, err := h.Service.RequestPayout(ctx, access.Event, request.Body.AmountKobo, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return api.RequestPayout201JSONResponse(ToResponse(payout)), nil
}

func (h Handler) CloseWallet(ctx context.Context, request api.CloseWalletRequestObject) (api.CloseWalletResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	payout, err := h.Service.CloseWallet(ctx, access.Event, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return api.CloseWallet201JSONResponse(ToResponse(payout)), nil
}

package wallet

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/wallet.yaml and openapi/payouts.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetWallet(ctx context.Context, request api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	if _, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionViewWallet); err != nil {
		return nil, err
	}
	summary, err := h.Service.GetSummary(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetWallet200JSONResponse(toWalletResponse(request.ID, summary)), nil
}

func (h Handler) ListTransactions(ctx context.Context, request api.ListTransactionsRequestObject) (api.ListTransactionsResponseObject, error) {
	if _, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionViewWallet); err != nil {
		return nil, err
	}
	pageRequest := database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := h.Service.ListTransactions(ctx, request.ID, request.Params.Filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListTransactions200JSONResponse{Items: database.MapRows(page.Rows, toTransactionResponse), NextCursor: page.NextCursor}, nil
}

func (h Handler) ExportStatement(ctx context.Context, request api.ExportStatementRequestObject) (api.ExportStatementResponseObject, error) {
	if _, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionViewWallet); err != nil {
		return nil, err
	}
	return csvResponse{h.Service.OpenStatement(request.ID)}, nil
}

func (h Handler) ExportGiftList(ctx context.Context, request api.ExportGiftListRequestObject) (api.ExportGiftListResponseObject, error) {
	if _, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionViewWallet); err != nil {
		return nil, err
	}
	return csvResponse{h.Service.OpenGiftList(request.ID)}, nil
}

func (h Handler) ListBanks(ctx context.Context, _ api.ListBanksRequestObject) (api.ListBanksResponseObject, error) {
	banks, err := h.Service.ListBanks(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListBanks200JSONResponse{Items: database.MapRows(banks, toBankResponse)}, nil
}

func (h Handler) ResolveBankAccount(ctx context.Context, request api.ResolveBankAccountRequestObject) (api.ResolveBankAccountResponseObject, error) {
	access, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	recipient, err := h.Service.ResolveBankAccount(ctx, access.User.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ResolveBankAccount200JSONResponse(toBankAccountResponse(recipient)), nil
}

func (h Handler) SetBankAccount(ctx context.Context, request api.SetBankAccountRequestObject) (api.SetBankAccountResponseObject, error) {
	access, err := h.Service.events.Authorize(ctx, request.ID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	recipient, err := h.Service.SetBankAccount(ctx, access.Event, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SetBankAccount200JSONResponse(toBankAccountResponse(recipient)), nil
}

func (h Handler) RequestPayout(ctx context.Context, request api.RequestPayoutRequestObject) (api.RequestPayoutResponseObject, error) {
	access, err := h.Service.events.Authorize(ctx, request.Body.EventID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	payout, err := h.Service.RequestPayout(ctx, access.Event, request.Body.AmountKobo, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return api.RequestPayout201JSONResponse(toPayoutResponse(payout)), nil
}

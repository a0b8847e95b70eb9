package statements

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
)

// Handler serves the operations of openapi/wallet.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetWallet(ctx context.Context, request api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewWallet)
	if err != nil {
		return nil, err
	}
	summary, err := h.Service.GetSummary(ctx, access.Event)
	if err != nil {
		return nil, err
	}
	return api.GetWallet200JSONResponse(toWalletResponse(access, summary)), nil
}

func (h Handler) ListTransactions(ctx context.Context, request api.ListTransactionsRequestObject) (api.ListTransactionsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewWallet)
	if err != nil {
		return nil, err
	}
	pageRequest := database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := h.Service.ListTransactions(ctx, request.ID, request.Params.Filter, pageRequest)
	if err != nil {
		return nil, err
	}
	items := database.MapRows(page.Rows, func(row Transaction) api.WalletTransaction { return toTransactionResponse(access, row) })
	return api.ListTransactions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h Handler) ExportStatement(ctx context.Context, request api.ExportStatementRequestObject) (api.ExportStatementResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewWallet)
	if err != nil {
		return nil, err
	}
	body, err := h.Service.OpenStatement(ctx, access.Event)
	return statementResponse{body}, err
}

// statementResponse replaces the generated response, which copies the whole body into memory.
type statementResponse struct{ body io.Reader }

func (r statementResponse) VisitExportStatementResponse(c fiber.Ctx) error {
	return httpserver.SendCSV(c, "statement.csv", r.body)
}

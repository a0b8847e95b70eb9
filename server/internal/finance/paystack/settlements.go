package paystack

import (
	"context"
	"fmt"
	"net/http"
)

// SettlementSuccess is the only settlement status that releases money.
const SettlementSuccess = "success"

// Settlement is a batch of transactions that Paystack pays to the merchant.
type Settlement struct {
	ID     int64  `json:"id"`
	Status string `json:"status"`
}

// ListSettlements returns every page of settlements.
func (c *Client) ListSettlements(ctx context.Context) ([]Settlement, error) {
	return listAllPages[Settlement](ctx, c, "/settlement")
}

// ListSettledTransactions returns every page of a settlement's transactions.
func (c *Client) ListSettledTransactions(ctx context.Context, settlementID int64) ([]Transaction, error) {
	return listAllPages[Transaction](ctx, c, fmt.Sprintf("/settlement/%d/transactions", settlementID))
}

func listAllPages[Row any](ctx context.Context, c *Client, path string) ([]Row, error) {
	var rows []Row
	for page := 1; ; page++ {
		result, err := sendRequest[[]Row](ctx, c, http.MethodGet, fmt.Sprintf("%s?perPage=100&page=%d", path, page), nil)
		if err != nil {
			return nil, err
		}
		rows = append(rows, result.Data...)
		if page >= int(result.Meta.PageCount) {
			return rows, nil
		}
	}
}

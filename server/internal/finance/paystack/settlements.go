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
	// GrossKobo is the sum of the transactions' amounts.
	GrossKobo LenientInt `json:"total_processed"`
}

// ListSettlements returns every page of settlements.
func (c *Client) ListSettlements(ctx context.Context) ([]Settlement, error) {
	var settlements []Settlement
	for page := 1; ; page++ {
		rows, isLastPage, err := fetchPage[Settlement](ctx, c, "/settlement", page)
		if err != nil {
			return nil, err
		}
		settlements = append(settlements, rows...)
		if isLastPage {
			return settlements, nil
		}
	}
}

// ListSettledTransactions returns one page of a settlement's transactions. The first page is 1.
func (c *Client) ListSettledTransactions(ctx context.Context, settlementID int64, page int) (rows []Transaction, isLastPage bool, err error) {
	return fetchPage[Transaction](ctx, c, fmt.Sprintf("/settlement/%d/transactions", settlementID), page)
}

func fetchPage[Row any](ctx context.Context, c *Client, path string, page int) (rows []Row, isLastPage bool, err error) {
	result, err := sendRequest[[]Row](ctx, c, http.MethodGet, fmt.Sprintf("%s?perPage=100&page=%d", path, page), nil)
	return result.Data, page >= int(result.Meta.PageCount), err
}

package paystack

import (
	"context"
	"fmt"
	"net/http"
	"time"
)

// Dispute is a payer's claim, through their bank, against a transaction.
type Dispute struct {
	ID         LenientInt `json:"id"`
	Status     string     `json:"status"`
	Resolution string     `json:"resolution"`
	// AmountKobo is zero when Paystack does not report it.
	AmountKobo LenientInt `json:"refund_amount"`
	// DueAt is the deadline of the merchant's answer. It can be nil.
	DueAt       *time.Time  `json:"dueAt"`
	Transaction Transaction `json:"transaction"`
}

// IsOpen reports whether the dispute is undecided. One that has ended can open again.
func (d Dispute) IsOpen() bool { return d.Status != "resolved" && d.Status != "archived" }

// IsWon reports whether the dispute ended with the merchant keeping the money.
func (d Dispute) IsWon() bool {
	isArchivedUndecided := d.Status == "archived" && d.Resolution == ""
	return isArchivedUndecided || (!d.IsOpen() && d.Resolution == "declined")
}

// GetDispute returns the current state of a dispute.
func (c *Client) GetDispute(ctx context.Context, disputeID int64) (Dispute, error) {
	result, err := sendRequest[Dispute](ctx, c, http.MethodGet, fmt.Sprintf("/dispute/%d", disputeID), nil)
	return result.Data, err
}

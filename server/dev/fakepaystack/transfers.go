package fakepaystack

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"time"
)

const (
	minTransferKobo = 100_00
	maxTransferKobo = 10_000_000_00
)

// transferDuration is long enough to see a payout in progress in the app.
const transferDuration = 3 * time.Second

var (
	transferReferencePattern = regexp.MustCompile(`^[a-z0-9_-]{16,50}$`)
	// announcedTransferStatuses have a webhook. The others are found only by verification.
	announcedTransferStatuses = []string{"success", "failed", "reversed"}
	// fundedTransferStatuses take their amount from the balance.
	fundedTransferStatuses = []string{"pending", "otp", "received", "success"}
)

// Transfer is a payout as the fake stores it.
type Transfer struct {
	Reference     string
	RecipientCode string
	AmountKobo    int64
	Status        string
}

func (t *Transfer) toJSON() JSON {
	return JSON{
		"reference": t.Reference, "status": t.Status, "amount": t.AmountKobo, "currency": "NGN", "domain": "test",
		"source": "balance", "transferred_at": nil, "recipient": JSON{"recipient_code": t.RecipientCode},
	}
}

// HoldTransfers makes later transfers start in status and stay there until SetTransferStatus.
func (s *Server) HoldTransfers(status string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.wallet.heldTransferStatus = status
}

// SetBalance sets the amount that all transfers together can draw.
func (s *Server) SetBalance(balanceKobo int64) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.wallet.balanceKobo = balanceKobo
}

// ListTransfers returns every transfer, oldest first.
func (s *Server) ListTransfers() []Transfer {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var transfers []Transfer
	for _, transfer := range s.wallet.transfers {
		transfers = append(transfers, *transfer)
	}
	return transfers
}

// SetTransferStatus changes a transfer and returns once its webhook, if that status has one, is answered.
func (s *Server) SetTransferStatus(reference, status string) error {
	data, err := s.storeTransferStatus(reference, status)
	if err != nil {
		return err
	}
	if !slices.Contains(announcedTransferStatuses, status) {
		return nil
	}
	return s.emitWebhook("transfer."+status, data)
}

func (s *Server) storeTransferStatus(reference, status string) (JSON, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	transfer := s.findTransfer(reference)
	if transfer == nil {
		return nil, fmt.Errorf("no transfer has reference %q", reference)
	}
	transfer.Status = status
	return transfer.toJSON(), nil
}

func (s *Server) createTransfer(request *http.Request) response {
	var input struct {
		Source, Reference, Recipient string
		Amount                       int64
	}
	if err := json.NewDecoder(request.Body).Decode(&input); err != nil {
		return buildError(http.StatusBadRequest, "invalid_params", "Request body is not JSON")
	}
	switch {
	case input.Amount <= 0 || input.Source != "balance" || !transferReferencePattern.MatchString(input.Reference):
		return buildError(http.StatusBadRequest, "invalid_params", "Source, amount or reference is invalid")
	case !strings.HasPrefix(input.Recipient, recipientCodePrefix):
		return buildError(http.StatusBadRequest, "invalid_transfer_recipient", "Recipient specified is invalid")
	case s.findTransfer(input.Reference) != nil:
		return buildError(http.StatusBadRequest, "duplicate_transfer_reference", "Please provide a unique reference")
	case input.Amount < minTransferKobo:
		return buildError(http.StatusBadRequest, "invalid_amount", "Amount is below the minimum for a single transfer")
	case input.Amount > maxTransferKobo:
		return buildError(http.StatusBadRequest, "invalid_amount", "Amount is above the maximum for a single transfer")
	case input.Amount > s.computeRemainingBalance():
		return buildError(http.StatusBadRequest, "insufficient_balance", "Your balance is not enough to fulfil this request")
	}

	transfer := &Transfer{
		Reference: input.Reference, RecipientCode: input.Recipient, AmountKobo: input.Amount,
		Status: cmp.Or(s.wallet.heldTransferStatus, "pending"),
	}
	s.wallet.transfers = append(s.wallet.transfers, transfer)
	if s.wallet.heldTransferStatus == "" {
		s.finishTransferLater(*transfer)
	}
	data := transfer.toJSON()
	data["recipient"] = s.generateID() // An integer here, and an object everywhere else.
	return buildSuccess("Transfer has been queued", data)
}

func (s *Server) finishTransferLater(transfer Transfer) {
	status := "success"
	if strings.HasSuffix(transfer.RecipientCode, ReversingAccountNumber) {
		status = "reversed"
	}
	// The server's polling recovers an undelivered webhook.
	s.runLater(transferDuration, func() { _ = s.SetTransferStatus(transfer.Reference, status) })
}

func (s *Server) verifyTransfer(request *http.Request) response {
	transfer := s.findTransfer(request.PathValue("reference"))
	if transfer == nil {
		return buildError(http.StatusNotFound, "not_found", "Transfer not found")
	}
	return buildSuccess("Transfer retrieved", transfer.toJSON())
}

func (s *Server) findTransfer(reference string) *Transfer {
	for _, transfer := range s.wallet.transfers {
		if transfer.Reference == reference {
			return transfer
		}
	}
	return nil
}

func (s *Server) computeRemainingBalance() int64 {
	remainingKobo := s.wallet.balanceKobo
	for _, transfer := range s.wallet.transfers {
		if slices.Contains(fundedTransferStatuses, transfer.Status) {
			remainingKobo -= transfer.AmountKobo
		}
	}
	return remainingKobo
}

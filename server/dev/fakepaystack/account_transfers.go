package fakepaystack

import (
	"cmp"
	"crypto/rand"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	"ariya/internal/platform/money"
)

// What every transfer reports of its sender, and the server must not keep.
const (
	Narration           = "NIP:08035550199/congrats"
	SenderAccountNumber = "XXXXXX7431"
)

const (
	accountTransferChannel = "dedicated_nuban"
	// foreignCustomerCode owns the account numbers that the fake did not create, as another product on the same Paystack account would.
	foreignCustomerCode = "CUS_foreign"
)

// SendTransfer sends money to accountNumber, even a deactivated one, and returns once the webhook is answered.
// Each override changes what Paystack reports. The reference stands in for the checkoutURL of the other methods.
func (s *Server) SendTransfer(accountNumber string, amountKobo int64, senderName string, overrides ...func(*Transaction)) (reference string, err error) {
	now := s.options.Clock.Now()
	transaction := &Transaction{
		ID: s.generateID(), Reference: strings.ToLower(rand.Text()), AmountKobo: amountKobo, Currency: "NGN",
		Status: "success", GatewayResponse: "Approved", FeeKobo: money.EstimateAccountTransferFee(amountKobo), CreatedAt: now, PaidAt: &now,
		Channel: accountTransferChannel, CustomerCode: foreignCustomerCode, SenderName: senderName, ReceiverAccountNumber: accountNumber,
	}
	for _, account := range s.ListDedicatedAccounts() {
		if account.Number == accountNumber {
			transaction.CustomerCode = account.CustomerCode
		}
	}
	for _, override := range overrides {
		override(transaction)
	}
	reference, event := transaction.Reference, transaction.toJSON()

	s.mutex.Lock()
	s.transactions[reference] = transaction
	s.paidTransactions = append(s.paidTransactions, transaction)
	s.mutex.Unlock()
	return reference, s.emitWebhook("charge.success", event)
}

func (t *Transaction) getChannel() string { return cmp.Or(t.Channel, "card") }

// toAuthorizationJSON omits an empty sender_name, as Paystack's test events do.
func (t *Transaction) toAuthorizationJSON() JSON {
	if t.ReceiverAccountNumber == "" {
		return JSON{}
	}
	authorization := JSON{
		"channel": t.Channel, "card_type": "transfer", "narration": Narration, "sender_bank": nil,
		"sender_bank_account_number": SenderAccountNumber, "receiver_bank_account_number": t.ReceiverAccountNumber,
	}
	if t.SenderName != "" {
		authorization["sender_name"] = t.SenderName
	}
	return authorization
}

// handleTransferControl answers with the transfer's reference.
func (s *Server) handleTransferControl(writer http.ResponseWriter, request *http.Request) {
	amountKobo, err := strconv.ParseInt(request.FormValue("amountKobo"), 10, 64)
	if err != nil || amountKobo <= 0 {
		http.Error(writer, "amountKobo must be a positive integer", http.StatusBadRequest)
		return
	}
	paidAt, err := time.Parse(time.RFC3339, cmp.Or(request.FormValue("paidAt"), s.options.Clock.Now().Format(time.RFC3339Nano)))
	if err != nil {
		http.Error(writer, "paidAt must be an RFC 3339 time", http.StatusBadRequest)
		return
	}
	setPaidAt := func(transaction *Transaction) { transaction.PaidAt = &paidAt }
	reference, err := s.SendTransfer(request.FormValue("accountNumber"), amountKobo, request.FormValue("senderName"), setPaidAt)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadGateway)
		return
	}
	_, _ = io.WriteString(writer, reference)
}

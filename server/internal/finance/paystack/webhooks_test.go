package paystack_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/finance/paystack"
)

var webhookCases = map[string]struct {
	body     string
	expected paystack.Event
}{
	"charge with null fees and a 64-bit id": {
		`{"event":"charge.success","data":{"id":9000000000,"status":"success","reference":"A","amount":500,"currency":"NGN","fees":null,"metadata":0}}`,
		paystack.Event{SucceededCharge: &paystack.Transaction{ID: 9_000_000_000, Status: "success", Reference: "A", AmountKobo: 500, Currency: "NGN"}},
	},
	"refund with strings for numbers": {
		`{"event":"refund.processed","data":{"id":"7","status":"processed","amount":"500","transaction_reference":"A"}}`,
		paystack.Event{Refund: &paystack.RefundEvent{Refund: paystack.Refund{ID: 7, Status: "processed", AmountKobo: 500}, TransactionReference: "A"}},
	},
	"refund without an id": {
		`{"event":"refund.failed","data":{"status":"failed","amount":500,"transaction_reference":"A"}}`,
		paystack.Event{Refund: &paystack.RefundEvent{Refund: paystack.Refund{Status: "failed", AmountKobo: 500}, TransactionReference: "A"}},
	},
	"dispute without an amount": {
		`{"event":"charge.dispute.create","data":{"id":3,"status":"pending","resolution":null,"refund_amount":null,"transaction":{"reference":"A"}}}`,
		paystack.Event{Dispute: &paystack.Dispute{ID: 3, Status: "pending", Transaction: paystack.Transaction{Reference: "A"}}},
	},
	"rejected bank transfer": {
		`{"event":"bank.transfer.rejected","data":{"bank_transfer":{"amount":"300","transaction_id":"9000000000"}}}`,
		paystack.Event{RejectedTransfer: &paystack.RejectedTransferEvent{BankTransfer: paystack.BankTransfer{TransactionID: 9_000_000_000}}},
	},
	"transfer": {
		`{"event":"transfer.reversed","data":{"reference":"A","recipient":{}}}`,
		paystack.Event{Transfer: &paystack.TransferEvent{Reference: "A", Status: "reversed"}},
	},
	"unknown event": {`{"event":"invoice.create","data":[1]}`, paystack.Event{}},
}

func TestWebhookIsParsed(t *testing.T) {
	t.Parallel()
	for name, testCase := range webhookCases {
		actual, err := paystack.ParseEvent([]byte(testCase.body))

		require.NoError(t, err, name)
		assert.Equal(t, testCase.expected, actual, name)
	}
}

func FuzzParseEvent(f *testing.F) {
	for _, testCase := range webhookCases {
		f.Add([]byte(testCase.body))
	}
	f.Add([]byte(`{"event":"refund.pending","data":{"amount":"1e99"}}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		if event, err := paystack.ParseEvent(body); err != nil {
			assert.Zero(t, event, "an unreadable body must not yield a partial event")
		}
	})
}

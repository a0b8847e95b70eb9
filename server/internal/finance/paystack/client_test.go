package paystack_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/finance/paystack"
)

// createClientWithResponse returns a client whose every request gets the given response.
func createClientWithResponse(t *testing.T, status int, body string) *paystack.Client {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}))
	t.Cleanup(server.Close)
	return paystack.NewClient(server.URL, "sk_test_key", nil)
}

func TestUnknownReferenceIsNotFoundUnderEitherStatus(t *testing.T) {
	t.Parallel()
	bodies := map[int]string{
		http.StatusBadRequest: `{"status":false,"code":"transaction_not_found"}`,
		http.StatusNotFound:   `{"status":false}`,
	}
	for status, body := range bodies {
		_, err := createClientWithResponse(t, status, body).VerifyTransaction(t.Context(), "A")

		assert.ErrorIs(t, err, paystack.ErrTransactionNotFound, "status %d", status)
	}
}

func TestHTMLErrorIsNotARejection(t *testing.T) {
	t.Parallel()
	_, err := createClientWithResponse(t, http.StatusNotFound, "<html>").CreateRefund(t.Context(), "A", "refund-1", 500)

	require.Error(t, err)
	assert.False(t, paystack.IsRejected(err))
}

func TestErrorOmitsTheRequestURL(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := createClientWithResponse(t, http.StatusOK, "").VerifyTransaction(ctx, "SECRET")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "SECRET")
}

func TestRefundListOmitsOtherTransactions(t *testing.T) {
	t.Parallel()
	client := createClientWithResponse(t, http.StatusOK, `{"status":true,"data":[{"id":1,"transaction":10},{"id":2,"transaction":20}]}`)

	refunds, err := client.ListRefunds(t.Context(), 20)

	require.NoError(t, err)
	assert.Equal(t, []paystack.Refund{{ID: 2}}, refunds)
}

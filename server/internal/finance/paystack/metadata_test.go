package paystack_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/finance/paystack"
)

func TestChargeIsReadWithMetadataOfAnyType(t *testing.T) {
	t.Parallel()
	for _, metadata := range []string{`""`, `0`, `null`, `[]`, `"{}"`, `{"event_id": 7}`, `{"event_id": "launch"}`} {
		var actual paystack.Transaction

		require.NoError(t, json.Unmarshal([]byte(`{"metadata": `+metadata+`, "amount": 500}`), &actual), metadata)

		assert.Equal(t, paystack.Transaction{AmountKobo: 500}, actual, metadata)
	}
}

package fakepaystack_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
)

func TestRestartedFakeKnowsAnEarlierPayment(t *testing.T) {
	t.Parallel()
	fixture := testserver.StartWithEvent(t)
	checkout := fixture.PaySpray(nil)
	restarted := fakepaystack.NewServer(fakepaystack.Options{Clock: fixture.Clock})
	t.Cleanup(restarted.Close)

	require.NoError(t, restarted.RestoreTransactions(fixture.DB))

	transaction, err := restarted.GetTransaction(checkout.CheckoutURL)
	require.NoError(t, err)
	assert.NotNil(t, transaction.PaidAt)
}

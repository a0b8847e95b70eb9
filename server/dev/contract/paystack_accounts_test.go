package contract

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/clock"
)

func (f paystackFixture) generateCustomerEmail() string {
	return "transfers-" + uuid.NewString() + "@" + f.PayerEmailDomain
}

func TestPaystackDoesNotFindAnUnknownCustomer(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)

	_, err := f.client.GetCustomer(t.Context(), f.generateCustomerEmail())

	assert.ErrorIs(t, err, paystack.ErrCustomerNotFound)
}

// The steps share one account and run in order, because accounts are scarce.
func TestPaystackDedicatedAccount(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)
	input := paystack.CustomerInput{Email: f.generateCustomerEmail(), FirstName: "Olayinka &", LastName: "Segun", Phone: "+2348035550142"}
	customer, err := f.client.CreateCustomer(t.Context(), input)
	require.NoError(t, err)
	require.NoError(t, f.client.UpdateCustomer(t.Context(), customer.Code, input))
	account, err := f.client.CreateDedicatedAccount(t.Context(), customer.Code, "test-bank")
	require.NoError(t, err)

	t.Run("is found by its customer's email address and code", func(t *testing.T) {
		for _, emailOrCode := range []string{input.Email, customer.Code} {
			actual, err := f.client.GetCustomer(t.Context(), emailOrCode)

			require.NoError(t, err)
			assert.Equal(t, paystack.Customer{Code: customer.Code, Account: account}, actual)
		}
	})

	t.Run("can be deactivated twice", func(t *testing.T) {
		require.NoError(t, f.client.DeactivateDedicatedAccount(t.Context(), account.ID))

		assert.NoError(t, f.client.DeactivateDedicatedAccount(t.Context(), account.ID))
	})
}

func TestPaystackListsNoCheckoutAmongAccountTransfers(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)
	checkout := f.getPaidCharge()

	for page, err := range f.client.ListAccountTransfers(t.Context(), clock.System{}.Now().Add(-24*time.Hour)) {
		require.NoError(t, err)
		for _, listed := range page {
			assert.NotEqual(t, checkout.ID, listed.ID)
		}
	}
}

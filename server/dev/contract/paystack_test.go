package contract

import (
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/clock"
)

const (
	chargeKobo int64 = 1_000_00
	refundKobo int64 = 100_00
)

type paystackFixture struct {
	settings
	t      *testing.T
	client *paystack.Client
}

func connectPaystack(t *testing.T) paystackFixture {
	f := paystackFixture{settings: readSettings(t), t: t}
	if f.PaystackSecretKey == "" {
		return startFakePaystack(f)
	}
	t.Log("target: CONTRACT_PAYSTACK_BASE_URL")
	f.client = paystack.NewClient(f.PaystackBaseURL, f.PaystackSecretKey, nil)
	require.Equal(t, "test", f.client.GetDomain(), "CONTRACT_PAYSTACK_SECRET_KEY must be a test key, because these tests move money")
	return f
}

func startFakePaystack(f paystackFixture) paystackFixture {
	f.t.Log("target: fake")
	server := httptest.NewUnstartedServer(nil)
	f.PaystackBaseURL, f.PaystackSecretKey = "http://"+server.Listener.Addr().String(), "sk_test_contract"
	fake := fakepaystack.NewServer(fakepaystack.Options{BaseURL: f.PaystackBaseURL, SecretKey: f.PaystackSecretKey, Clock: clock.System{}})
	fake.HoldWebhooks()
	server.Config.Handler = fake
	server.Start()
	f.t.Cleanup(server.Close)
	f.t.Cleanup(fake.Close)

	f.client = paystack.NewClient(f.PaystackBaseURL, f.PaystackSecretKey, nil)
	f.BankCode, f.AccountNumber, f.PaidReference = "058", "0123456789", rand.Text()
	checkoutURL, err := f.initializeCheckout(f.PaidReference, chargeKobo)
	require.NoError(f.t, err)
	require.NoError(f.t, fake.PayCheckout(checkoutURL))
	fake.CreateSettlement(paystack.SettlementSuccess)
	return f
}

func (f paystackFixture) initializeCheckout(reference string, amountKobo int64) (string, error) {
	return f.client.InitializeTransaction(f.t.Context(), paystack.TransactionInput{
		Reference: reference, Email: "payer-contract@" + f.PayerEmailDomain, AmountKobo: amountKobo, Label: "Ariya contract test",
		CallbackURL: "https://example.com/return", CancelURL: "https://example.com/cancel",
	})
}

func (f paystackFixture) getPaidCharge() paystack.Transaction {
	require.NotEmpty(f.t, f.PaidReference, "CONTRACT_PAID_REFERENCE is not set")
	charge, err := f.client.VerifyTransaction(f.t.Context(), f.PaidReference)
	require.NoError(f.t, err)
	return charge
}

func (f paystackFixture) requireBankAccount() {
	require.NotEmpty(f.t, f.BankCode, "CONTRACT_BANK_CODE is not set")
	require.NotEmpty(f.t, f.AccountNumber, "CONTRACT_ACCOUNT_NUMBER is not set")
}

func (f paystackFixture) createTransfer() paystack.TransferInput {
	f.requireBankAccount()
	recipientCode, err := f.client.CreateRecipient(f.t.Context(), f.BankCode, f.AccountNumber, "Ariya contract test")
	require.NoError(f.t, err)
	input := paystack.TransferInput{Reference: uuid.NewString(), RecipientCode: recipientCode, AmountKobo: chargeKobo, Reason: "Contract test"}
	_, err = f.client.CreateTransfer(f.t.Context(), input)
	require.NoError(f.t, err)
	return input
}

func TestPaystackRefusesAWrongKey(t *testing.T) {
	t.Parallel()
	_, err := paystack.NewClient(connectPaystack(t).PaystackBaseURL, "sk_test_wrong", nil).ListSettlements(t.Context())

	assert.True(t, paystack.HasStatus(err, http.StatusUnauthorized), "error: %v", err)
}

func TestPaystackReportsANewCheckoutAsAbandoned(t *testing.T) {
	t.Parallel()
	f, reference := connectPaystack(t), rand.Text()
	checkoutURL, err := f.initializeCheckout(reference, chargeKobo)
	require.NoError(t, err)
	t.Logf("reference %s can be paid at %s", reference, checkoutURL)

	charge, err := f.client.VerifyTransaction(t.Context(), reference)

	require.NoError(t, err)
	assert.Equal(t, "abandoned", charge.Status)
	assert.Equal(t, chargeKobo, charge.AmountKobo)
}

func TestPaystackReportsAPaidChargeWithItsCurrencyAndDomain(t *testing.T) {
	t.Parallel()
	charge := connectPaystack(t).getPaidCharge()

	assert.True(t, charge.WasPaid())
	assert.Equal(t, paystack.Currency, charge.Currency)
	assert.Equal(t, "test", charge.Domain)
}

func TestPaystackDoesNotFindAnUnknownCharge(t *testing.T) {
	t.Parallel()
	_, err := connectPaystack(t).client.VerifyTransaction(t.Context(), rand.Text())

	assert.ErrorIs(t, err, paystack.ErrTransactionNotFound)
}

func TestPaystackNamesAnInvalidEmail(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)
	f.PayerEmailDomain = ""

	_, err := f.initializeCheckout(rand.Text(), chargeKobo)

	assert.True(t, paystack.HasCode(err, paystack.CodeInvalidEmail), "error: %v", err)
}

func TestPaystackNamesAnInvalidAmount(t *testing.T) {
	t.Parallel()
	_, err := connectPaystack(t).initializeCheckout(rand.Text(), -1)

	assert.True(t, paystack.HasCode(err, paystack.CodeInvalidAmount), "error: %v", err)
}

// The steps share one charge and run in order, because a refund takes it off the list of successes.
func TestPaystackPaidCharge(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)
	charge, refundReference := f.getPaidCharge(), uuid.NewString()

	t.Run("is in the transaction list", func(t *testing.T) {
		var listedIDs []int64
		for page, err := range f.client.ListSuccessfulTransactions(t.Context(), clock.System{}.Now().Add(-24*time.Hour)) {
			require.NoError(t, err)
			for _, listed := range page {
				listedIDs = append(listedIDs, listed.ID)
			}
		}
		assert.Contains(t, listedIDs, charge.ID)
	})

	t.Run("lists a refund under its reference", func(t *testing.T) {
		_, err := f.client.CreateRefund(t.Context(), charge.Reference, refundReference, refundKobo)
		require.NoError(t, err)

		refunds, err := f.client.ListRefunds(t.Context(), charge.ID)

		require.NoError(t, err)
		assert.True(t, slices.ContainsFunc(refunds, func(refund paystack.Refund) bool { return refund.HasReference(refundReference) }))
	})

	t.Run("refuses a repeated refund reference", func(t *testing.T) {
		_, err := f.client.CreateRefund(t.Context(), charge.Reference, refundReference, refundKobo)

		assert.True(t, paystack.HasStatus(err, http.StatusConflict), "error: %v", err)
	})
}

func TestPaystackListsSettlementsWithTheirTotals(t *testing.T) {
	t.Parallel()
	settlements, err := connectPaystack(t).client.ListSettlements(t.Context())

	require.NoError(t, err)
	// Test mode has none, so there this checks only the route and the envelope.
	for _, settlement := range settlements {
		assert.Positive(t, settlement.GrossKobo)
	}
}

func TestPaystackListsBanksToTheLastPage(t *testing.T) {
	t.Parallel()
	const zenithBankCode = "057"
	banks, err := connectPaystack(t).client.ListBanks(t.Context())

	require.NoError(t, err)
	assert.True(t, slices.ContainsFunc(banks, func(bank paystack.Bank) bool { return bank.Code == zenithBankCode && bank.CanReceiveTransfers() }))
}

func TestPaystackResolvesAnAccountName(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)
	f.requireBankAccount()

	name, err := f.client.ResolveAccountName(t.Context(), f.BankCode, f.AccountNumber)

	require.NoError(t, err)
	assert.NotEmpty(t, name)
}

func TestPaystackSendsATransferWithoutAnOTP(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)

	status, err := f.client.VerifyTransfer(t.Context(), f.createTransfer().Reference)

	require.NoError(t, err)
	assert.Contains(t, []string{paystack.TransferPending, paystack.TransferSuccess}, status)
}

func TestPaystackRefusesARepeatedTransferReference(t *testing.T) {
	t.Parallel()
	f := connectPaystack(t)

	_, err := f.client.CreateTransfer(t.Context(), f.createTransfer())

	assert.True(t, paystack.HasCode(err, paystack.CodeDuplicateTransfer), "error: %v", err)
}

func TestPaystackDoesNotFindAnUnknownTransfer(t *testing.T) {
	t.Parallel()
	_, err := connectPaystack(t).client.VerifyTransfer(t.Context(), uuid.NewString())

	assert.ErrorIs(t, err, paystack.ErrTransferNotFound)
}

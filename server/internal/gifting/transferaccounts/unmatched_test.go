package transferaccounts_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
)

func useForeignCustomer(transaction *fakepaystack.Transaction) {
	transaction.CustomerCode = "CUS_other"
}

func (f fixture) postResolution(operator apiclient.Operator, reason string) apiclient.Response {
	var transferID string
	require.NoError(f.t, f.DB.Raw("SELECT id FROM unmatched_transfers").Scan(&transferID).Error)
	return operator.PostForm("/operator/transfers/"+transferID, url.Values{"csrfToken": {operator.CSRFToken}, "reason": {reason}})
}

func TestUnmatchedTransferIsOneTaskAndNoCredit(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	_, webhook := f.holdTransfer(useForeignCustomer)

	f.RunSweeps()
	f.deliverWebhooks(webhook, webhook)

	assert.Equal(t, []string{"transfer_unmatched"}, f.listFindings())
	assert.Zero(t, f.GetBalances())
}

func TestTransferInAnotherCurrencyOrModeIsATaskAndNoCredit(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	f.sendTransfer(func(transaction *fakepaystack.Transaction) { transaction.Currency = "USD" })
	f.sendTransfer(func(transaction *fakepaystack.Transaction) { transaction.Domain = "live" })
	f.SettlePayments()

	assert.Equal(t, []string{"payment_mismatch", "payment_mismatch"}, f.listFindings())
	assert.Zero(t, f.GetBalances())
}

func TestUnmatchedTransferIsATaskUntilItsRefundIsProcessed(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	reference, webhook := f.holdTransfer(useForeignCustomer)
	require.NoError(t, f.Paystack.StartRefund(reference, grossKobo))
	require.Equal(t, []string{"transfer_unmatched"}, f.listFindings())

	require.NoError(t, f.Paystack.FinishRefunds(reference, "processed"))
	f.deliverWebhooks(webhook)

	assert.Empty(t, f.listFindings())
}

func TestAlertOfAnUnmatchedTransferLinksToItsPage(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t, testserver.ConsoleSettings)
	reference := f.sendTransfer(useForeignCustomer)

	f.RunSweeps()

	assert.Contains(t, f.WaitForMessage(testserver.OperatorEmail).Body, f.URL+"/operator/transfers")
	assert.Contains(t, f.SignInOperator().GetPageText("/operator/transfers"), "₦10,000 "+reference)
}

func TestOperatorResolvesAnUnmatchedTransfer(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t, testserver.ConsoleSettings)
	f.sendTransfer(useForeignCustomer)
	operator := f.SignInOperator()

	require.Equal(t, http.StatusSeeOther, f.postResolution(operator, "Our own test").Status)

	assert.Empty(t, f.listFindings())
	assert.Contains(t, operator.GetPageText("/operator/transfers"), "Resolved Our own test "+testserver.OperatorEmail)
}

func TestResolutionNeedsAReason(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t, testserver.ConsoleSettings)
	f.sendTransfer(useForeignCustomer)

	assert.Equal(t, http.StatusBadRequest, f.postResolution(f.SignInOperator(), " ").Status)
	assert.Equal(t, []string{"transfer_unmatched"}, f.listFindings())
}

func TestOperatorFindsATransferByItsLowerCaseReference(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t, testserver.ConsoleSettings)

	reference := f.sendTransfer()

	assert.Contains(t, f.SignInOperator().GetPageText("/operator?query="+reference), senderName)
}

package statements_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// readDetailCells returns the purpose, round, method, quantity and reference of the statement's last row.
func readDetailCells(f testserver.WalletFixture) []string {
	records := f.Host.Get(f.BuildPath("/wallet/statement")).ReadCSVRecords()
	return records[len(records)-1][9:]
}

func TestStatementDescribesAContribution(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "=Elders"))
	fund := f.Host.CreateFund(f.Event, apiclient.JSON{"title": "=Roof"})

	checkout := apiclient.Decode[api.Checkout](f.Public.PostContribution(f.GetSpraySlug(), fund, nil))
	f.PayCheckout(checkout)

	assert.Equal(t, []string{"'=Roof", "'=Elders", "Ariya checkout", "1", f.GetPayment(checkout).ProviderRef}, readDetailCells(f))
}

func TestStatementDescribesATicketOrder(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), apiclient.JSON{"quantity": 3}))

	assert.Equal(t, []string{"After-party", "", "Ariya checkout", "3"}, readDetailCells(f)[:4])
}

func TestStatementDescribesATransfer(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	reference := f.SendTransfer(f.OpenTransferAccount(), 5_000_00, "NGOZI EZE")

	assert.Equal(t, []string{"Spray", "", "Ariya bank transfer", "1", reference}, readDetailCells(f))
}

func TestStatementGivesARefundItsPaymentsReferenceAndNoQuantity(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	checkout := f.PayGift()

	f.RefundAtPaystack(checkout, testserver.GiftGrossKobo)

	assert.Equal(t, []string{"", f.GetPayment(checkout).ProviderRef}, readDetailCells(f)[3:])
}

func TestStatementDescribesAPayout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	payout := f.WithdrawBalance()

	assert.Equal(t, []string{"", "", "Bank transfer", "", payout.ID.String()}, readDetailCells(f))
}

func TestStatementHasNoPaymentID(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	checkout := f.PayGift()

	assert.NotContains(t, string(f.Host.Get(f.BuildPath("/wallet/statement")).RequireSuccess().Body), checkout.PaymentID.String())
}

func TestExportsOfACalmEventDoNotSaySpray(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.UpdateEvent(apiclient.JSON{"type": "religious"})

	f.PayGift()

	for _, file := range []string{"statement", "gift-list"} {
		record := f.Host.Get(f.BuildPath("/wallet/" + file)).ReadCSVRecords()[0]
		assert.Contains(t, record, "Live giving", file)
		assert.NotContains(t, record, "Spray", file)
	}
}

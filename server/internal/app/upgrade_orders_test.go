package app_test

import (
	"fmt"
	"io/fs"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/migrations"
)

// lastVersionWithoutOrders is the last released schema in which tickets and the registry had their own purchases.
const lastVersionWithoutOrders = 51

// The format 1 purchases of two After-party tickets and of two dinner sets.
const (
	twoTicketsPaymentID = "c91f5ee6-6209-438d-974f-8ebcc331fc5d"
	twoTicketsReference = "7ZFE34U6UHOL7CCDUG5XR6ZP3Q"
	twoItemsPaymentID   = "87e1a43e-c4eb-46be-88ee-9ca490c82814"
	twoItemsReference   = "MLTJS2RLB27IQWFSTEE4XLW3NV"
)

// disputedPurchasesSQL opens a dispute of both tickets, and loses one of a dinner set.
const disputedPurchasesSQL = `
	INSERT INTO disputes (id, payment_id, provider_id, amount_kobo, status, created_at) VALUES
		(gen_random_uuid(), '` + twoTicketsPaymentID + `', 1, 1000000, 'open', now()),
		(gen_random_uuid(), '` + twoItemsPaymentID + `', 2, 4500000, 'lost', now());
	UPDATE tickets SET status = 'refunded', is_disputed = true WHERE payment_id = '` + twoTicketsPaymentID + `';
	UPDATE guests SET is_refunded = true WHERE ticket_id IN (SELECT id FROM tickets WHERE is_disputed);
	UPDATE registry_purchases SET refunded_count = 1 WHERE payment_id = '` + twoItemsPaymentID + `';
	UPDATE registry_items SET sold = 1`

// startWithDisputedPurchases runs disputedPurchasesSQL on the format 1 rows at lastVersionWithoutOrders, and then upgrades.
func startWithDisputedPurchases(t *testing.T) upgradeFixture {
	names, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var statements []string
	for version := format1SchemaVersion + 1; version <= lastVersionWithoutOrders; version++ {
		content, err := migrations.Files.ReadFile(names[version-1])
		require.NoError(t, err)
		upScript, _, _ := strings.Cut(string(content), "-- +goose Down")
		statements = append(statements, upScript, fmt.Sprintf("INSERT INTO goose_db_version (version_id, is_applied) VALUES (%d, true)", version))
	}
	f := startFromFormat1(t, append(statements, disputedPurchasesSQL)...)
	require.NoError(t, f.Paystack.RestoreTransactions(f.DB))
	return f
}

func TestFormat1OrdersAddUpToTheirSoldStock(t *testing.T) {
	t.Parallel()
	f := startWithDisputedPurchases(t)

	var differences []int
	require.NoError(t, f.DB.Raw(`
		SELECT sold - sum(order_lines.quantity - refunded_count) FROM stocks
		JOIN order_lines ON stock_id = stocks.id JOIN orders ON orders.id = order_id AND placed_at IS NOT NULL
		GROUP BY stocks.id`).Scan(&differences).Error)

	assert.Equal(t, []int{0, 0, 0, 0}, differences)
}

func TestFormat1RefundedOrdersAreNotRefundedByACancellation(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	preview := apiclient.Decode[api.CancellationPreview](f.Host.Get(f.BuildPath("/cancellation-preview")))

	assert.EqualValues(t, 10_000_00, preview.TicketRefundKobo)
}

func TestFormat1TicketDisputedBeforeTheUpgradeIsRestoredWhenWon(t *testing.T) {
	t.Parallel()
	f := startWithDisputedPurchases(t)

	require.NoError(t, f.Paystack.ResolveDispute(twoTicketsReference, 0))

	assert.NotNil(t, f.Public.ListPasses(api.Checkout{PaymentID: uuid.MustParse(twoTicketsPaymentID)})[1].PassCode)
}

func TestFormat1TicketDisputedBeforeTheUpgradeIsRestockedWhenLost(t *testing.T) {
	t.Parallel()
	f := startWithDisputedPurchases(t)

	require.NoError(t, f.Paystack.ResolveDispute(twoTicketsReference, 10_000_00))

	assert.Zero(t, apiclient.Decode[api.TicketSales](f.Host.Get(f.BuildPath("/ticket-sales"))).Tiers[0].Sold)
}

func TestFormat1ItemRefundedBeforeTheUpgradeIsSoldAgainWhenItsDisputeIsWon(t *testing.T) {
	t.Parallel()
	f := startWithDisputedPurchases(t)

	require.NoError(t, f.Paystack.ResolveDispute(twoItemsReference, 0))

	assert.Equal(t, 2, f.Host.GetRegistry(f.Event).Items[0].Purchased)
}

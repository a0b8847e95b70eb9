package shop_test

import (
	"encoding/hex"
	"encoding/json"
	"net/http"
	"os"
	"path"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/sales/orders"
	"ariya/internal/sales/shop"
)

func TestCollectionCodeMatchesTheSharedVector(t *testing.T) {
	t.Parallel()
	var vector struct {
		Secret, CollectionCode string
		OrderID                uuid.UUID
	}
	content, err := os.ReadFile("../../../testdata/pass-codes.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &vector))
	secret, err := hex.DecodeString(vector.Secret)
	require.NoError(t, err)

	order := shop.Order{Order: orders.Order{ID: vector.OrderID, Status: orders.StatusPaid}, Links: shop.Links{CodeVersion: 1}, EventSecret: secret}

	assert.Equal(t, vector.CollectionCode, order.BuildCollectionCode())
}

func TestBuyerAndStaffGetTheCodeThatAScannersSecretVerifies(t *testing.T) {
	t.Parallel()
	f := startCollection(t)
	secret, err := hex.DecodeString(f.checker.GetScannerList(f.Event, 0).EventSecret)
	require.NoError(t, err)

	expected := shop.Order{Order: orders.Order{ID: f.order.ID}, Links: shop.Links{CodeVersion: 1}, EventSecret: secret}.BuildCollectionCode()

	assert.Equal(t, &expected, f.order.CollectionCode)
	assert.Equal(t, &expected, f.Host.GetShopOrder(f.order).Order.CollectionCode)
}

func TestOnlyTheLinkOfTheNewestCodeOpens(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	f.Host.ReplaceCollectionCode(f.order, uuid.New())

	newURL := *f.Host.GetShopOrder(f.order).Order.CollectionURL
	assert.Equal(t, http.StatusNotFound, f.Public.Get(shop.CollectionPathPrefix+path.Base(*f.order.CollectionURL)).Status)
	assert.Equal(t, http.StatusOK, f.Public.Get(shop.CollectionPathPrefix+path.Base(newURL)).Status)
}

func TestReplacedCodeReachesTheScanner(t *testing.T) {
	t.Parallel()
	f := startCollection(t)

	actual := f.downloadAfter(func() { f.Host.ReplaceCollectionCode(f.order, uuid.New()) })

	assert.Equal(t, 2, actual[0].CodeVersion)
}

func TestRepeatedRequestReplacesTheCodeOnce(t *testing.T) {
	t.Parallel()
	f, idempotencyKey := startCollection(t), uuid.New()
	f.Host.ReplaceCollectionCode(f.order, idempotencyKey)

	assert.Empty(t, f.downloadAfter(func() { f.Host.ReplaceCollectionCode(f.order, idempotencyKey) }))
}

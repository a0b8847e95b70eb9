package shop

import (
	"context"
	"crypto/subtle"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/platform/apperror"
)

// CollectionPathPrefix, followed by an order's collection key, is the page that a buyer sends to whoever collects for them.
const CollectionPathPrefix = "/c/"

// buildCollectionKey returns the collection code without its prefix, so the link grants no more than the code does.
func (o Order) buildCollectionKey() string {
	return strings.TrimPrefix(o.signCollectionCode(), collectionCodePrefix)
}

// buildCollectionURL returns nil for an order that has nothing to collect.
func (s *Service) buildCollectionURL(order Order) *string {
	if order.BuildCollectionCode() == "" {
		return nil
	}
	return new(s.PublicURL + CollectionPathPrefix + order.buildCollectionKey())
}

// GetOrderByCollectionKey returns the order of a collection link, whose holder must see neither its token, its money nor its buyer's contacts.
func (s *Service) GetOrderByCollectionKey(ctx context.Context, key string) (BuyerOrder, error) {
	encodedID, _, _ := strings.Cut(key, ".")
	orderID, _ := uuid.Parse(encodedID) // A malformed id matches no order.
	opened, err := s.getBuyerOrder(ctx, "orders.id = ?", orderID)
	if err != nil {
		return BuyerOrder{}, err
	}
	if subtle.ConstantTimeCompare([]byte(key), []byte(opened.Order.buildCollectionKey())) == 0 {
		return BuyerOrder{}, apperror.NotFound("order")
	}
	return opened, nil
}

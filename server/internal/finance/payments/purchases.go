package payments

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// Purchase is what a payment was for.
type Purchase struct {
	PaymentID uuid.UUID
	// Title names the fund or the lines of the order. It is empty for a spray.
	Title      string
	RoundTitle string
	// Quantity is zero for an order of several lines, whose Title has their quantities.
	Quantity int
}

// PurchaseFinder returns the purchases of those paymentIDs that one package sells. Its owner imports this package.
type PurchaseFinder func(db *gorm.DB, paymentIDs []uuid.UUID) ([]Purchase, error)

// FindPurchases returns the purchases of paymentIDs by payment. A top-up has none.
func (s *Service) FindPurchases(db *gorm.DB, paymentIDs []uuid.UUID) (map[uuid.UUID]Purchase, error) {
	purchaseByPaymentID := make(map[uuid.UUID]Purchase, len(paymentIDs))
	for _, findPurchases := range s.PurchaseFinders {
		purchases, err := findPurchases(db, paymentIDs)
		if err != nil {
			return nil, fmt.Errorf("find purchases of %d payments: %w", len(paymentIDs), err)
		}
		for _, purchase := range purchases {
			purchaseByPaymentID[purchase.PaymentID] = purchase
		}
	}
	return purchaseByPaymentID, nil
}

// ReceiptDetails says whom a payment went to, and for what.
type ReceiptDetails struct {
	HostName string
	// Purpose is like "The new roof" or "2 × Dinner set". It is empty for a spray and a top-up.
	Purpose string
	// Order is nil for a kind that sells no stock.
	Order *api.ReceiptOrder
}

// GetReceiptDetails returns the zero value until the payment has succeeded, so polling an unpaid one costs no query.
func (s *Service) GetReceiptDetails(ctx context.Context, receipt Receipt) (ReceiptDetails, error) {
	if receipt.Status != api.PaymentStatusSucceeded {
		return ReceiptDetails{}, nil
	}
	db := s.DB.WithContext(ctx)
	hostName, err := events.FindHostName(db, receipt.Event)
	if err != nil {
		return ReceiptDetails{}, err
	}
	if describeOrder := receipt.Registration.DescribeOrder; describeOrder != nil {
		details, err := describeOrder(db, receipt.ID)
		details.HostName = hostName
		return details, err
	}
	purchaseByPaymentID, err := s.FindPurchases(db, []uuid.UUID{receipt.ID})
	return ReceiptDetails{HostName: hostName, Purpose: purchaseByPaymentID[receipt.ID].FormatPurpose()}, err
}

// FormatPurpose returns the Purpose of ReceiptDetails.
func (p Purchase) FormatPurpose() string {
	if p.Quantity > 1 {
		return fmt.Sprintf("%d × %s", p.Quantity, p.Title)
	}
	return p.Title
}

package payments

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// Reference identifies a payment at Paystack.
type Reference struct {
	PaymentID         uuid.UUID
	ProviderRef       string
	IsAccountTransfer bool
}

// FindReferences returns the references of paymentIDs by payment.
func FindReferences(db *gorm.DB, paymentIDs []uuid.UUID) (map[uuid.UUID]Reference, error) {
	var references []Reference
	err := db.Table("payments").Select("id AS payment_id, provider_ref, is_account_transfer").
		Where("id = "+database.AnyOfBatchSQL, database.FormatUUIDArray(paymentIDs)).Find(&references).Error
	if err != nil {
		return nil, fmt.Errorf("find references of %d payments: %w", len(paymentIDs), err)
	}
	referenceByPaymentID := make(map[uuid.UUID]Reference, len(references))
	for _, reference := range references {
		referenceByPaymentID[reference.PaymentID] = reference
	}
	return referenceByPaymentID, nil
}

package wallet

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SetLabels replaces the label of every entry of the given payments. It is the one column of the ledger that may change.
func SetLabels(tx *gorm.DB, eventID uuid.UUID, labelsByPaymentID map[uuid.UUID]string) error {
	// A concurrent refund or settlement would copy the previous label into its entry.
	if err := Lock(tx, eventID); err != nil {
		return err
	}
	labels, err := json.Marshal(labelsByPaymentID)
	if err != nil {
		return fmt.Errorf("encode labels of %d payments: %w", len(labelsByPaymentID), err)
	}
	return tx.Exec(`
		UPDATE ledger_entries SET label = labels.value
		FROM jsonb_each_text(?::jsonb) AS labels WHERE payment_id = labels.key::uuid`, string(labels)).Error
}

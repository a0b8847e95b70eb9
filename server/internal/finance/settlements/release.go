package settlements

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
)

// releaseBatchSize bounds how long a settlement holds a wallet's lock.
const releaseBatchSize = 1000

type settledPayment struct {
	ID          uuid.UUID
	EventID     uuid.UUID
	ProviderRef string
	FeeKobo     *int64
}

// releaseSettledPayments moves every payment that is both settled and credited from pending to available.
func (s *Service) releaseSettledPayments(ctx context.Context) error {
	var lastReference string
	for {
		var batch []settledPayment
		// Both tables get the cursor, because a merge join would otherwise read the payments of the earlier batches again.
		err := s.DB.WithContext(ctx).Raw(`
			SELECT payments.id, payments.event_id, settled.provider_ref, settled.fee_kobo
			FROM settled_transactions AS settled
			JOIN payments ON payments.provider_ref = settled.provider_ref
			JOIN ledger_entries AS credit ON credit.reference_id = payments.id AND credit.kind = 'credit'
			WHERE settled.provider_ref > ? AND payments.provider_ref > ?
			ORDER BY settled.provider_ref LIMIT ?`, lastReference, lastReference, releaseBatchSize).Scan(&batch).Error
		if err != nil {
			return err
		}
		if len(batch) == 0 {
			return nil
		}
		lastReference = batch[len(batch)-1].ProviderRef
		paymentsByEvent := map[uuid.UUID][]settledPayment{}
		for _, payment := range batch {
			paymentsByEvent[payment.EventID] = append(paymentsByEvent[payment.EventID], payment)
		}
		for eventID, eventPayments := range paymentsByEvent {
			err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return s.releasePayments(tx, eventID, eventPayments) })
			if err != nil {
				return err
			}
		}
	}
}

func (s *Service) releasePayments(tx *gorm.DB, eventID uuid.UUID, batch []settledPayment) error {
	settled := database.MapRows(batch, func(payment settledPayment) wallet.SettledPayment {
		return wallet.SettledPayment{PaymentID: payment.ID, FeeKobo: payment.FeeKobo}
	})
	if err := s.Wallet.SettlePayments(tx, eventID, settled); err != nil {
		return err
	}
	references := database.MapRows(batch, func(payment settledPayment) string { return payment.ProviderRef })
	return tx.Where("provider_ref IN ?", references).Delete(&settledTransaction{}).Error
}

package fakepaystack

import "gorm.io/gorm"

// RestoreTransactions rebuilds the charges of a development database, which outlives the fake's memory.
// Without them, a payment from before a restart could be neither settled nor refunded.
func (s *Server) RestoreTransactions(db *gorm.DB) error {
	var transactions []*Transaction
	err := db.Raw(`
		SELECT provider_id AS id, provider_ref AS reference, amount_kobo, provider_fee_kobo AS fee_kobo,
		       completed_at AS paid_at, 'NGN' AS currency, 'success' AS status
		FROM payments WHERE status = 'succeeded' AND amount_kobo > 0 ORDER BY completed_at`).Scan(&transactions).Error

	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, transaction := range transactions {
		if s.transactions[transaction.Reference] == nil {
			s.transactions[transaction.Reference] = transaction
			s.paidTransactions = append(s.paidTransactions, transaction)
		}
	}
	return err
}

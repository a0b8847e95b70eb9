package fakepaystack

import "gorm.io/gorm"

// RestoreTransactions rebuilds the charges and disputes of a development database, which outlives the fake's memory.
// Without them, a payment from before a restart could be neither settled nor refunded.
func (s *Server) RestoreTransactions(db *gorm.DB) error {
	var transactions []*Transaction
	err := db.Raw(`
		SELECT provider_id AS id, provider_ref AS reference, amount_kobo, provider_fee_kobo AS fee_kobo,
		       completed_at AS paid_at, 'NGN' AS currency, 'success' AS status
		FROM payments WHERE status = 'succeeded' AND amount_kobo > 0 ORDER BY completed_at`).Scan(&transactions).Error
	if err != nil {
		return err
	}
	disputes, err := readDisputes(db)

	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, transaction := range transactions {
		if s.transactions[transaction.Reference] == nil {
			transaction.dispute = disputes[transaction.Reference]
			s.transactions[transaction.Reference] = transaction
			s.paidTransactions = append(s.paidTransactions, transaction)
		}
	}
	return err
}

// RestoreAccounts rebuilds the customers and accounts of a development database, so that a transfer still finds its event.
func (s *Server) RestoreAccounts(db *gorm.DB) error {
	var accounts []*DedicatedAccount
	err := db.Raw(`
		SELECT provider_id AS id, customer_code, bank_name, account_number AS number, account_name AS name, status = 'active' AS is_assigned
		FROM transfer_accounts WHERE customer_code IS NOT NULL`).Scan(&accounts).Error

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.accounts = append(s.accounts, accounts...)
	for _, account := range accounts {
		s.customers = append(s.customers, customer{id: s.generateID(), code: account.CustomerCode, name: "Event Gifts"})
	}
	return err
}

// readDisputes returns the stored disputes by the reference of their transaction.
func readDisputes(db *gorm.DB) (map[string]dispute, error) {
	var rows []struct {
		ProviderRef, Status    string
		ProviderID, AmountKobo int64
		Resolution             *string
	}
	err := db.Raw(`
		SELECT provider_ref, disputes.provider_id, disputes.amount_kobo,
		       CASE disputes.status WHEN 'open' THEN 'awaiting-merchant-feedback' ELSE 'resolved' END AS status,
		       CASE disputes.status WHEN 'won' THEN 'declined' WHEN 'lost' THEN 'merchant-accepted' END AS resolution
		FROM disputes JOIN payments ON payments.id = payment_id`).Scan(&rows).Error
	disputes := map[string]dispute{}
	for _, row := range rows {
		disputes[row.ProviderRef] = dispute{id: row.ProviderID, status: row.Status, resolution: row.Resolution, amountKobo: &row.AmountKobo}
	}
	return disputes, err
}

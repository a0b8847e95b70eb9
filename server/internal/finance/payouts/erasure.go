package payouts

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData removes the subject's bank accounts, also from past payouts of events that they handed over.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"UPDATE payouts SET account_number = '0000000000', account_name = '', recipient_code = '' WHERE event_id IN @hostedEvents OR host_id = @user",
		"DELETE FROM bank_accounts WHERE event_id IN @hostedEvents",
	)
}

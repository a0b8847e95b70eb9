package accounts

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"ariya/internal/core/auth"
)

// These statements are the one exception to "only the owning package writes a table":
// a single list shows whether every column with personal data is covered.
const (
	isHostedSQL   = " WHERE event_id IN (SELECT id FROM events WHERE host_id = @user)"
	ownPaymentIDs = "(SELECT id FROM payments WHERE payer_phone = @phone OR payer_email = @email)"

	anonymizeLedgerSQL = "UPDATE ledger_entries SET label = ''"
	anonymizeGiftsSQL  = "UPDATE gifts SET display_name = NULL, leaderboard_key = NULL, message = ''"
	anonymizeOrdersSQL = "UPDATE ticket_orders SET buyer_name = '', buyer_phone = NULL, buyer_email = NULL, attendee_names = '[]'"
	anonymizePayersSQL = "UPDATE payments SET payer_name = '', payer_phone = NULL, payer_email = NULL"
)

// paymentStatements keep every amount, for the events that the user hosted and the payments that they made.
var paymentStatements = []string{
	anonymizeLedgerSQL + isHostedSQL,
	anonymizeLedgerSQL + " WHERE payment_id IN " + ownPaymentIDs,
	anonymizeGiftsSQL + isHostedSQL,
	anonymizeGiftsSQL + " WHERE payment_id IN " + ownPaymentIDs,
	anonymizeOrdersSQL + isHostedSQL,
	anonymizeOrdersSQL + " WHERE payment_id IN " + ownPaymentIDs,
	anonymizePayersSQL + isHostedSQL,
	anonymizePayersSQL + " WHERE id IN " + ownPaymentIDs,
	"UPDATE payouts SET account_number = '0000000000', account_name = '', recipient_code = ''" + isHostedSQL,
	"DELETE FROM bank_accounts" + isHostedSQL,
}

// hostedEventStatements skip the guest list's version counter, because no staff remain to download it.
var hostedEventStatements = []string{
	"UPDATE guests SET name = '', search_name = '', phone = NULL, email = NULL, group_name = '', removed_at = @now" + isHostedSQL,
	"UPDATE funds SET title = '', description = '', is_featured = false, archived_at = @now" + isHostedSQL,
	"UPDATE registry_items SET archived_at = @now" + isHostedSQL,
	"DELETE FROM staff_assignments" + isHostedSQL,
	"DELETE FROM announcements" + isHostedSQL,
	"DELETE FROM vendors" + isHostedSQL,
}

// userStatements leave an empty users row, to which events and scans refer.
var userStatements = []string{
	"DELETE FROM staff_assignments WHERE phone = @phone OR email = @email",
	"DELETE FROM sign_in_codes WHERE destination IN (@phone, @email)",
	"DELETE FROM messages WHERE recipient IN (@phone, @email)",
	"DELETE FROM scanner_devices WHERE user_id = @user",
	"DELETE FROM host_blocks WHERE user_id = @user OR host_id = @user",
	"DELETE FROM images WHERE owner_id = @user",
	"DELETE FROM sessions WHERE user_id = @user",
	"UPDATE users SET display_name = '', phone = NULL, email = NULL, push_token = NULL WHERE id = @user",
}

func erasePersonalData(tx *gorm.DB, user auth.User, now time.Time) error {
	arguments := map[string]any{"user": user.ID, "phone": user.Phone, "email": user.Email, "now": now}
	for _, statement := range slices.Concat(paymentStatements, hostedEventStatements, userStatements) {
		if err := tx.Exec(statement, arguments).Error; err != nil {
			return err
		}
	}
	return nil
}

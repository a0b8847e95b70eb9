package guests

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SelectTotals is SelectGuests for counting, at a cost that does not depend on the length of the list.
// A row stands for guest_count guests, whose party_size and max_party_size it sums. It has is_seated in place of
// table_label, and the columns that the conditions on replies, invitations, groups, tiers and sub-events read.
func SelectTotals(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("(?) AS guests",
		gorm.Expr("SELECT *, NULL AS removed_at FROM guest_totals WHERE event_id = ? AND checkpoint_id IS NULL", eventID))
}

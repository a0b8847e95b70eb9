package tickets

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/stock"
)

// maxFreeTicketCount is the allowance of one user, contact or invitation in one tier. A revoked ticket does not count.
const maxFreeTicketCount = stock.MaxOrderQuantity

// claimFreeTickets sets the ClaimantID of a free order, and refuses an order past that claimant's allowance.
func claimFreeTickets(tx *gorm.DB, order *ticketOrder, access buyers.Access) (err error) {
	if order.TotalKobo > 0 || events.HasPermission(access.Role, api.PermissionManageTickets) {
		return nil
	}
	if order.ClaimantID, err = findClaimantID(tx, access.BuyerID); err != nil {
		return err
	}
	if err := database.LockKey(tx, "free-tickets:"+order.ClaimantID.String()); err != nil {
		return err
	}
	var claimedCount int
	err = tx.Model(&Delivery{}).Select("coalesce(sum(quantity - refunded_count), 0)").
		Joins("JOIN order_payments USING (payment_id) JOIN order_lines USING (order_id)").
		Where("tier_id = ? AND claimant_id = ?", order.TierID, order.ClaimantID).Scan(&claimedCount).Error
	if err != nil {
		return err
	}
	return checkAllowance(tx, *order.ClaimantID, claimedCount, order.getLine().Quantity)
}

func checkAllowance(tx *gorm.DB, claimantID uuid.UUID, claimedCount, quantity int) error {
	// Anyone can make many unverified replies to an invite link, so each gets only its own ticket.
	var isUnverified bool
	if err := tx.Raw("SELECT EXISTS (SELECT FROM guests WHERE id = ? AND is_contact_unverified)", claimantID).Scan(&isUnverified).Error; err != nil {
		return err
	}
	if isUnverified && claimedCount+quantity > 1 {
		return apperror.Conflict("free_ticket_limit", "Each reply gets one free ticket. Send the invite link to the others, so they can get theirs.")
	}
	if claimedCount+quantity > maxFreeTicketCount {
		return apperror.Conflict("free_ticket_limit",
			fmt.Sprintf("One person can get at most %d of these free tickets. You’ve already got %d.", maxFreeTicketCount, claimedCount))
	}
	return nil
}

// findClaimantID returns buyerID, unless that guest holds a free ticket: then the claimant of its order.
// Each ticket comes with an invitation link, which would otherwise have an allowance of its own.
func findClaimantID(tx *gorm.DB, buyerID uuid.UUID) (*uuid.UUID, error) {
	var origin struct{ ClaimantID *uuid.UUID }
	err := tx.Raw(`
		SELECT claimant_id FROM guests JOIN tickets ON tickets.id = guests.ticket_id JOIN ticket_orders USING (payment_id)
		WHERE guests.id = ?`, buyerID).Scan(&origin).Error
	return cmp.Or(origin.ClaimantID, &buyerID), err
}

// identifyContact returns the buyer id of a verified contact: its user, or else an id that is stable within tier.
func identifyContact(db *gorm.DB, tier Tier, destination contact.Contact) (uuid.UUID, error) {
	user, hasAccount, err := auth.FindUserByContact(db, destination)
	if hasAccount {
		return user.ID, err
	}
	return uuid.NewSHA1(tier.ID, []byte(destination.Phone+destination.Email)), err
}

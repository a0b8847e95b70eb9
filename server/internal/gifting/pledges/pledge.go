package pledges

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// Pledge is a promise of money to an event, or to one of its funds.
type Pledge struct {
	ID          uuid.UUID
	EventID     uuid.UUID
	FundID      *uuid.UUID
	GuestID     *uuid.UUID
	DisplayName string
	AmountKobo  int64
	// WriteOffKobo sums the balances that were written off. It is an amount, so a later refund still reopens its own part.
	WriteOffKobo int64
	Phone        *string
	DueAt        *time.Time
	// Token is the secret of the personal link.
	Token        string
	IsReminderOn bool
	// RemindAt follows DueAt, whatever IsReminderOn. The sweep clears it, so a due date has one automatic reminder.
	RemindAt  *time.Time
	CreatedAt time.Time

	Sequence    int64 `gorm:"->"`
	PaidKobo    int64 `gorm:"->"`
	BalanceKobo int64 `gorm:"->"`
}

// balanceKoboSQL is an expression on a row of pledges. It stops at zero, so an overpayment offsets no other pledge.
const balanceKoboSQL = "greatest(pledges.amount_kobo - pledges.write_off_kobo - " + gifts.PledgePaidKoboSQL + ", 0)"

// GetStatus returns the state that the pledge's amounts imply.
func (p Pledge) GetStatus() api.PledgeStatus {
	switch {
	case p.BalanceKobo > 0:
		return api.PledgeStatusOpen
	case p.PaidKobo >= p.AmountKobo:
		return api.PledgeStatusPaid
	default:
		return api.PledgeStatusWrittenOff
	}
}

// getGiftKind is the same for paid and recorded gifts, so a pledge's money is on one line of every report.
func (p Pledge) getGiftKind() api.GiftKind {
	if p.FundID == nil {
		return api.GiftKindSpray
	}
	return api.GiftKindContribution
}

// computeWrittenOffKobo returns the part of WriteOffKobo that no later payment has covered.
func (p Pledge) computeWrittenOffKobo() int64 {
	return max(p.AmountKobo-p.PaidKobo-p.BalanceKobo, 0)
}

func (p Pledge) isOverdue(now time.Time) bool {
	return p.BalanceKobo > 0 && p.DueAt != nil && p.DueAt.Before(clock.TruncateToDay(now))
}

func selectPledges(db *gorm.DB) *gorm.DB {
	return db.Model(&Pledge{}).Select("pledges.*, " + gifts.PledgePaidKoboSQL + " AS paid_kobo, " + balanceKoboSQL + " AS balance_kobo")
}

func getPledge(db *gorm.DB, eventID, pledgeID uuid.UUID) (Pledge, error) {
	return database.TakeRow[Pledge](selectPledges(db).Where("id = ? AND event_id = ?", pledgeID, eventID), "pledge")
}

// lockPledge sums in a second statement, which sees the gifts of the transaction that held the lock.
func lockPledge(tx *gorm.DB, eventID, pledgeID uuid.UUID) (Pledge, error) {
	if err := lockPledgeGuest(tx, eventID, pledgeID); err != nil {
		return Pledge{}, err
	}
	query := tx.Clauses(database.ForUpdate).Select("id").Where("id = ? AND event_id = ?", pledgeID, eventID)
	if _, err := database.TakeRow[Pledge](query, "pledge"); err != nil {
		return Pledge{}, err
	}
	return getPledge(tx, eventID, pledgeID)
}

// lockPledgeGuest precedes the lock of the pledge, because a reissue locks the guest and then updates their pledges.
func lockPledgeGuest(tx *gorm.DB, eventID, pledgeID uuid.UUID) error {
	pledge, err := database.TakeRow[Pledge](tx.Select("guest_id").Where("id = ? AND event_id = ?", pledgeID, eventID), "pledge")
	if err != nil || pledge.GuestID == nil {
		return err
	}
	_, err = guests.LockCurrentVersion(tx, eventID, *pledge.GuestID)
	return err
}

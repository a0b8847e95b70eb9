package gifts

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/pubsub"
)

const (
	minNoteCount = 10
	// MaxNoteCount is the size of the largest stack.
	MaxNoteCount = 50
)

var denominationsNaira = []int64{1000, 500, 200, 100, 50, 20, 10, 5}

// countNotes splits a spray into the largest naira denomination that makes a whole stack.
// Any other amount gets one note per ₦1,000, within the bounds of a stack.
func countNotes(amountKobo int64) int {
	for _, denomination := range denominationsNaira {
		noteKobo := denomination * money.KoboPerNaira
		if count := amountKobo / noteKobo; amountKobo%noteKobo == 0 && count >= minNoteCount && count <= MaxNoteCount {
			return int(count)
		}
	}
	return int(min(max(amountKobo/(1000*money.KoboPerNaira), minNoteCount), MaxNoteCount))
}

// ComputeNoteKobo returns the value of one note of a spray, rounded down.
func (g Gift) ComputeNoteKobo() int64 {
	return g.AmountKobo / int64(g.NoteCount)
}

// GetConfirmedSpray returns the spray that paymentID paid for. db may be a transaction.
func GetConfirmedSpray(db *gorm.DB, paymentID uuid.UUID) (Gift, error) {
	gift, err := database.TakeRow[Gift](db.Where("payment_id = ? AND kind = ?", paymentID, api.GiftKindSpray), "spray")
	if err != nil {
		return Gift{}, err
	}
	if gift.Status != StatusSucceeded {
		return Gift{}, apperror.Conflict("gift_not_counted", "This spray isn’t paid, so it has no notes to throw.")
	}
	return gift, nil
}

// ThrowNotes raises a spray's thrown count to thrownCount, at most to its note count,
// and sends the difference to the big screen.
func (s *Service) ThrowNotes(ctx context.Context, paymentID uuid.UUID, thrownCount int) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		gift, err := GetConfirmedSpray(tx.Clauses(database.ForUpdate), paymentID)
		if err != nil {
			return err
		}
		addedCount := min(thrownCount, gift.NoteCount) - gift.ThrownCount
		if addedCount <= 0 {
			return nil
		}
		database.RunAfterCommit(tx, func() {
			s.Broker.PublishNotesThrown(gift.EventID, pubsub.ThrownNotes{Count: addedCount, NoteKobo: gift.ComputeNoteKobo()})
		})
		return tx.Model(&gift).Update("thrown_count", gift.ThrownCount+addedCount).Error
	})
}

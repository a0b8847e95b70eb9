package gifts

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// PledgePaidKoboSQL is an expression on a row of pledges: the sum of its paid and recorded gifts.
const PledgePaidKoboSQL = "(SELECT coalesce(sum(gifts.amount_kobo), 0) FROM gifts WHERE gifts.pledge_id = pledges.id AND " + IsReceivedSQL + ")"

// PledgeReference is what a paid gift takes from its pledge.
type PledgeReference struct {
	ID          uuid.UUID
	GuestID     *uuid.UUID
	DisplayName string
}

// applyTo ties gift to the pledge. A named pledge identifies its giver, so its gift without a name is hidden, not anonymous.
func (r PledgeReference) applyTo(gift *Gift) {
	gift.PledgeID = &r.ID
	if gift.DisplayName == nil {
		gift.DisplayName, gift.IsHidden, gift.IsHiddenByGiver = ParseRecordedName(r.DisplayName), true, true
	}
	if gift.DisplayName != nil {
		gift.LeaderboardKey, gift.GuestID = new(buildLeaderboardKey(*gift.DisplayName)), cmp.Or(r.GuestID, gift.GuestID)
	}
}

// ListPledgePayments returns the gifts that count or once counted towards a pledge, oldest first.
func ListPledgePayments(db *gorm.DB, pledgeID uuid.UUID) ([]api.PledgePayment, error) {
	payments := []api.PledgePayment{}
	err := db.Table("gifts").
		Select("id, method, amount_kobo, succeeded_at AS received_at, "+IsReceivedSQL+` AS is_counted,
			(SELECT nullif(display_name, '') FROM users WHERE id = gifts.recorded_by) AS recorded_by_name`).
		Where("pledge_id = ? AND succeeded_at IS NOT NULL", pledgeID).Order("succeeded_at, id").Find(&payments).Error
	if err != nil {
		return nil, fmt.Errorf("read gifts of pledge %s: %w", pledgeID, err)
	}
	return payments, nil
}

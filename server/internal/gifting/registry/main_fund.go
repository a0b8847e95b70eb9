package registry

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/pledges"
	"ariya/internal/gifting/sprays"
)

const guestColumnsSQL = receivedColumnsSQL + ", CASE WHEN shows_direct_and_pledged THEN " + pledges.PledgedKoboSQL + " ELSE 0 END AS pledged_kobo"

// SelectMainFund selects the fund of the big screen and of bank transfers: the featured one, or else in the calm style the oldest.
func SelectMainFund(db *gorm.DB, eventID uuid.UUID, style api.GiftStyle) *gorm.DB {
	query := db.Table("funds").Where("event_id = ? AND archived_at IS NULL", eventID).Order(fundOrderSQL).Limit(1)
	if style == api.GiftStyleCalm {
		return query
	}
	return query.Where("is_featured")
}

// FindMainFund returns the fund of SelectMainFund with the amounts that guests see, if there is one.
// Its PledgedKobo is 0 unless ShowsDirectAndPledged, because that sum reads every pledge.
func FindMainFund(db *gorm.DB, eventID uuid.UUID, style api.GiftStyle) (fund Fund, isFound bool, err error) {
	result := SelectMainFund(db, eventID, style).Select(guestColumnsSQL).Find(&fund)
	return fund, result.RowsAffected == 1, result.Error
}

// FindLeadFund returns the fund that the guest pages of event lead with, or nil.
func FindLeadFund(db *gorm.DB, event events.Event, config sprays.SprayConfig) (*api.Fund, error) {
	if !canLeadWithFund(event, config) {
		return nil, nil
	}
	fund, isFound, err := FindMainFund(db, event.ID, api.GiftStyleCalm)
	if !isFound {
		return nil, err
	}
	return new(fund.ToGuestResponse(config.HideAmounts)), err
}

// FindLeadFundID is FindLeadFund without the sums.
func FindLeadFundID(db *gorm.DB, event events.Event, config sprays.SprayConfig) (*uuid.UUID, error) {
	if !canLeadWithFund(event, config) {
		return nil, nil
	}
	var fundIDs []uuid.UUID
	if err := SelectMainFund(db, event.ID, api.GiftStyleCalm).Pluck("id", &fundIDs).Error; err != nil || len(fundIDs) == 0 {
		return nil, err
	}
	return &fundIDs[0], nil
}

func canLeadWithFund(event events.Event, config sprays.SprayConfig) bool {
	return config.GetGiftStyle(event) == api.GiftStyleCalm && event.Allows(api.EventActionGive)
}

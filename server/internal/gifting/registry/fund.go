package registry

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/pledges"
)

// Fund collects contributions towards a goal, which is not a cap.
type Fund struct {
	ID          uuid.UUID
	EventID     uuid.UUID
	Title       string
	Description string
	GoalKobo    int64
	// IsFeatured puts the fund on the big screen in place of the spray total.
	IsFeatured bool
	// ShowsDirectAndPledged lets guests and the big screen see DirectKobo and PledgedKobo.
	ShowsDirectAndPledged bool
	ArchivedAt            *time.Time
	CreatedAt             time.Time
	// RaisedKobo is the gross sum of the fund's paid gifts.
	RaisedKobo int64 `gorm:"->"`
	// DirectKobo is the sum of its recorded gifts.
	DirectKobo int64 `gorm:"->"`
	// PledgedKobo is the sum of the balances of its pledges.
	PledgedKobo int64 `gorm:"->"`
}

const fundOrderSQL = "is_featured DESC, sequence"

const (
	receivedColumnsSQL = "*, " + gifts.RaisedKoboSQL + " AS raised_kobo, " + gifts.DirectKoboSQL + " AS direct_kobo"
	fundColumnsSQL     = receivedColumnsSQL + ", " + pledges.PledgedKoboSQL + " AS pledged_kobo"
)

// ListFunds returns an event's funds, including archived ones: the featured fund, then the oldest first.
func ListFunds(db *gorm.DB, eventID uuid.UUID) ([]Fund, error) {
	var funds []Fund
	err := selectFunds(db, eventID).Order(fundOrderSQL).Find(&funds).Error
	return funds, err
}

// ListFundTitles returns the titles of an event's funds by id, including archived ones.
func ListFundTitles(db *gorm.DB, eventID uuid.UUID) (map[uuid.UUID]string, error) {
	var funds []Fund
	if err := db.Select("id, title").Where("event_id = ?", eventID).Find(&funds).Error; err != nil {
		return nil, fmt.Errorf("read fund titles of event %s: %w", eventID, err)
	}
	titleByID := make(map[uuid.UUID]string, len(funds))
	for _, fund := range funds {
		titleByID[fund.ID] = fund.Title
	}
	return titleByID, nil
}

// ToGuestResponse returns what guests and the big screen may see of the fund.
func (f Fund) ToGuestResponse(hideAmounts bool) api.Fund {
	response := toFundResponse(f)
	if !f.ShowsDirectAndPledged {
		response.Percentage = f.computePercentage(f.RaisedKobo)
	}
	if !f.ShowsDirectAndPledged || hideAmounts {
		response.DirectKobo, response.PledgedKobo, response.ReceivedKobo = nil, nil, nil
	}
	if hideAmounts {
		// The goal is omitted too, because it and the percentage give the raised amount.
		response.RaisedKobo, response.GoalKobo = nil, nil
	}
	return response
}

func toFundResponse(fund Fund) api.Fund {
	receivedKobo := fund.RaisedKobo + fund.DirectKobo
	return api.Fund{
		ID: fund.ID, EventID: fund.EventID, Title: fund.Title, Description: fund.Description,
		GoalKobo: &fund.GoalKobo, RaisedKobo: &fund.RaisedKobo, DirectKobo: &fund.DirectKobo, PledgedKobo: &fund.PledgedKobo,
		ReceivedKobo: &receivedKobo, Percentage: fund.computePercentage(receivedKobo),
		IsFeatured: fund.IsFeatured, ShowsDirectAndPledged: &fund.ShowsDirectAndPledged, IsArchived: fund.ArchivedAt != nil,
	}
}

// computePercentage rounds down, and exceeds 100 once amountKobo passes the goal.
func (f Fund) computePercentage(amountKobo int64) int {
	return int(amountKobo * 100 / f.GoalKobo)
}

func selectFunds(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&Fund{}).Where("event_id = ?", eventID).Select(fundColumnsSQL)
}

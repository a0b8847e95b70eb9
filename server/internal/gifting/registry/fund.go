package registry

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/gifting/gifts"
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
	ArchivedAt *time.Time
	CreatedAt  time.Time
	// RaisedKobo is the gross sum of the fund's paid gifts.
	RaisedKobo int64 `gorm:"->"`
}

// ComputePercentage returns the part of the goal that is raised, rounded down. It exceeds 100 once the goal is passed.
func (f Fund) ComputePercentage() int {
	return int(f.RaisedKobo * 100 / f.GoalKobo)
}

// ListFunds returns an event's funds, including archived ones: the featured fund, then the oldest first.
func ListFunds(db *gorm.DB, eventID uuid.UUID) ([]Fund, error) {
	var funds []Fund
	err := selectFunds(db, eventID).Order("is_featured DESC, sequence").Find(&funds).Error
	return funds, err
}

// FindFeaturedFund returns the fund that the big screen shows, if there is one.
func FindFeaturedFund(db *gorm.DB, eventID uuid.UUID) (fund Fund, isFound bool, err error) {
	result := selectFunds(db, eventID).Where("is_featured").Find(&fund)
	return fund, result.RowsAffected == 1, result.Error
}

func selectFunds(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&Fund{}).Where("event_id = ?", eventID).Select("*, " + gifts.RaisedKoboSQL + " AS raised_kobo")
}

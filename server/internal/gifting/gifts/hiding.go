package gifts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// IsHiddenSQL is an expression on a row of gifts: whether the gift or its name is hidden.
// It is evaluated on read, so no gift can be confirmed between hiding a name and hiding its gifts.
const IsHiddenSQL = "(gifts.is_hidden OR " + IsNameHiddenSQL + ")"

// IsNameHiddenSQL is the part of IsHiddenSQL that concerns the name.
const IsNameHiddenSQL = `EXISTS (
	SELECT FROM hidden_names WHERE hidden_names.event_id = gifts.event_id AND hidden_names.leaderboard_key = gifts.leaderboard_key)`

// FilterHidden keeps the confirmed and recorded gifts of eventID for which IsHiddenSQL holds. Unlike that expression, it can use indexes.
func FilterHidden(query *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return query.Where("gifts.status <> 'pending'").
		Where("gifts.is_hidden OR gifts.leaderboard_key = ANY(ARRAY(SELECT leaderboard_key FROM hidden_names WHERE event_id = ?))", eventID)
}

// HiddenName hides every gift under a leaderboard name, including later ones.
type HiddenName struct {
	ID             uuid.UUID
	EventID        uuid.UUID
	LeaderboardKey string
	DisplayName    string
	CreatedAt      time.Time
}

var hiddenNameOrder = database.KeysetOrder[HiddenName, time.Time]{
	KeyColumn:    "created_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(name HiddenName) (time.Time, uuid.UUID) { return name.CreatedAt, name.ID },
}

// SetHidden hides or shows the name and message of a gift. It refuses to show a gift that its giver hid, or whose name is hidden.
func (s *Service) SetHidden(ctx context.Context, eventID, giftID uuid.UUID, isHidden bool) error {
	db := s.DB.WithContext(ctx)
	gift, err := database.TakeRow[Gift](db.Where("id = ? AND event_id = ?", giftID, eventID), "gift")
	if err != nil {
		return err
	}
	if !isHidden && gift.IsHiddenByGiver {
		return apperror.Conflict("hidden_by_giver", "This giver asked to keep their name off the board.")
	}
	if !isHidden && gift.LeaderboardKey != nil {
		if err := checkNameVisible(db, eventID, *gift.LeaderboardKey); err != nil {
			return err
		}
	}
	return db.Model(&gift).Update("is_hidden", isHidden).Error
}

func checkNameVisible(db *gorm.DB, eventID uuid.UUID, key string) error {
	var name HiddenName
	result := db.Where("event_id = ? AND leaderboard_key = ?", eventID, key).Find(&name)
	if result.RowsAffected > 0 {
		return apperror.Conflict("name_hidden", fmt.Sprintf("Every gift from “%s” is hidden. Restore it under Hidden names.", name.DisplayName))
	}
	return result.Error
}

// SetNameHidden hides or restores every gift that the leaderboard groups under displayName.
// A gift that was hidden by itself stays hidden.
func (s *Service) SetNameHidden(ctx context.Context, eventID uuid.UUID, displayName string, isHidden bool) error {
	db, key := s.DB.WithContext(ctx), buildLeaderboardKey(text.CleanLine(displayName))
	if !isHidden {
		return db.Where("event_id = ? AND leaderboard_key = ?", eventID, key).Delete(&HiddenName{}).Error
	}
	firstGift, err := database.TakeRow[Gift](SelectCounted(db, eventID).Where("leaderboard_key = ?", key).Order("succeeded_at"), "name")
	if err != nil {
		return err
	}
	name := HiddenName{ID: uuid.New(), EventID: eventID, LeaderboardKey: key, DisplayName: *firstGift.DisplayName, CreatedAt: s.Clock.Now()}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&name).Error
}

// ListHiddenNames returns a page of the hidden names of eventID, newest first.
func (s *Service) ListHiddenNames(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[HiddenName], error) {
	return database.FindPage(s.DB.WithContext(ctx).Model(&HiddenName{}).Where("event_id = ?", eventID), hiddenNameOrder, page)
}

// ListHiddenIDs returns the sorted ids of the hidden gifts and hidden names of eventID.
func ListHiddenIDs(db *gorm.DB, eventID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	hiddenGifts := SelectCounted(db, eventID).Where("is_hidden").Select("id")
	err := db.Table("(? UNION ALL SELECT id FROM hidden_names WHERE event_id = ?) AS hidden", hiddenGifts, eventID).Order("id").Pluck("id", &ids).Error
	return ids, err
}

// IsGiftHidden evaluates IsHiddenSQL for one gift.
func IsGiftHidden(db *gorm.DB, giftID uuid.UUID) (isHidden bool, err error) {
	err = db.Raw("SELECT "+IsHiddenSQL+" FROM gifts WHERE id = ?", giftID).Scan(&isHidden).Error
	return isHidden, err
}

package discounts

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

var newestFirst = database.KeysetOrder[Code, int64]{
	KeyColumn:    "sequence",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(code Code) (int64, uuid.UUID) { return code.Sequence, code.ID },
}

// ListCodes returns a page of an event's codes with their revenue.
func (s *Service) ListCodes(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[Code], error) {
	return database.FindPage(selectCodesWithRevenue(s.DB.WithContext(ctx), eventID), newestFirst, page)
}

func getCode(db *gorm.DB, eventID, codeID uuid.UUID) (Code, error) {
	return database.TakeRow[Code](selectCodesWithRevenue(db, eventID).Where("id = ?", codeID), "code")
}

func selectCodesWithRevenue(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return selectCodes(db).Where("event_id = ?", eventID).
		Select("*, (SELECT coalesce(sum(paid_kobo), 0) FROM orders WHERE discount_id = discount_codes.id) AS revenue_kobo")
}

func (s *Service) toResponse(code Code) api.DiscountCode {
	response := api.DiscountCode{
		ID: code.ID, EventID: code.EventID, Code: code.Text, PercentOff: code.PercentOff, AmountOffKobo: code.AmountOffKobo,
		TierIds: code.TierIDs, ExpiresAt: code.ExpiresAt, Status: code.computeStatus(s.Clock.Now()),
		UseCount: code.Sold, ReservedCount: code.Reserved, RevenueKobo: code.RevenueKobo,
		Token: code.Token, URL: s.PublicURL + "/d/" + code.Token,
	}
	if code.Quantity != unlimitedUseCount {
		response.MaxUses = &code.Quantity
	}
	return response
}

package pledges

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var newestFirst = database.KeysetOrder[Pledge, int64]{
	KeyColumn:    "sequence",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(pledge Pledge) (int64, uuid.UUID) { return pledge.Sequence, pledge.ID },
}

// conditionByStatus is Pledge.GetStatus in SQL.
var conditionByStatus = map[api.PledgeStatus]string{
	api.PledgeStatusOpen:       "balance_kobo > 0",
	api.PledgeStatusPaid:       "paid_kobo >= amount_kobo",
	api.PledgeStatusWrittenOff: "write_off_kobo > 0 AND balance_kobo = 0 AND paid_kobo < amount_kobo",
}

// ListPledges returns a page of the pledges of eventID whose name has every word of the search.
func (s *Service) ListPledges(ctx context.Context, eventID uuid.UUID, params api.ListPledgesParams) (api.PledgePage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Table("(?) AS pledges", selectPledges(db)).Where("event_id = ?", eventID)
	for word := range strings.FieldsSeq(text.FoldForSearch(text.FromOptional(params.Search))) {
		query = query.Where("strpos(search_name, ?) > 0", word)
	}
	if params.Status != nil {
		query = query.Where(conditionByStatus[*params.Status])
	}
	page, err := database.FindPage(query, newestFirst, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return api.PledgePage{}, err
	}
	items, err := s.buildResponses(db, eventID, page.Rows...)
	return api.PledgePage{Items: items, NextCursor: page.NextCursor}, err
}

// GetPledge returns a pledge with its payments and its latest reminder.
func (s *Service) GetPledge(ctx context.Context, event events.Event, pledgeID uuid.UUID) (api.Pledge, error) {
	db := s.DB.WithContext(ctx)
	pledge, err := getPledge(db, event.ID, pledgeID)
	if err != nil {
		return api.Pledge{}, err
	}
	responses, err := s.buildResponses(db, event.ID, pledge)
	if err != nil {
		return api.Pledge{}, err
	}
	payments, err := gifts.ListPledgePayments(db, pledge.ID)
	response := responses[0]
	response.Payments, response.Restriction, response.WhatsAppURL = &payments, findRestriction(event), new(s.buildWhatsAppURL(event, pledge))
	return response, err
}

func (s *Service) buildResponses(db *gorm.DB, eventID uuid.UUID, pledges ...Pledge) ([]api.Pledge, error) {
	titleByFundID, err := s.ListFundTitles(db, eventID)
	if err != nil {
		return nil, err
	}
	lastByPledgeID, err := findLastReminders(db, eventID, pledges)
	return database.MapRows(pledges, func(pledge Pledge) api.Pledge {
		response := s.toResponse(pledge)
		response.FundTitle = findFundTitle(pledge, titleByFundID)
		if last, isFound := lastByPledgeID[pledge.ID]; isFound {
			response.LastReminder = last.ToReminderOutcome()
		}
		return response
	}), err
}

func (s *Service) toResponse(pledge Pledge) api.Pledge {
	return api.Pledge{
		ID: pledge.ID, EventID: pledge.EventID, DisplayName: pledge.DisplayName, GuestID: pledge.GuestID, Phone: pledge.Phone,
		AmountKobo: pledge.AmountKobo, PaidKobo: pledge.PaidKobo, WrittenOffKobo: pledge.computeWrittenOffKobo(), BalanceKobo: pledge.BalanceKobo,
		Status: pledge.GetStatus(), FundID: pledge.FundID, PayURL: s.buildPayURL(pledge), CreatedAt: pledge.CreatedAt,
		DueAt: pledge.DueAt, IsOverdue: pledge.isOverdue(s.Clock.Now()), IsReminderOn: pledge.IsReminderOn, RemindAt: pledge.RemindAt,
	}
}

func findFundTitle(pledge Pledge, titleByFundID map[uuid.UUID]string) *string {
	if pledge.FundID == nil {
		return nil
	}
	return new(titleByFundID[*pledge.FundID])
}

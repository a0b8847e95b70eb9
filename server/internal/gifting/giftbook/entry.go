package giftbook

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// Entry is a gift with what other tables know about it.
type Entry struct {
	gifts.Gift

	// descriptionColumnsSQL reads these.
	PurposeTitle   string
	RoundTitle     string
	Quantity       int
	Reference      string
	RecordedByName string

	// detailColumnsSQL reads these.
	PaidKobo     int64
	NetKobo      int64
	IsNameHidden bool
	VoidedByName string
}

// The columns are subqueries and not joins, so PostgreSQL evaluates them for the rows of one page only.
const (
	descriptionColumnsSQL = `
		coalesce((SELECT title FROM funds WHERE id = gifts.fund_id), (SELECT name FROM registry_items WHERE id = gifts.registry_item_id)) AS purpose_title,
		(SELECT title FROM rounds WHERE id = gifts.round_id) AS round_title,
		coalesce((SELECT quantity FROM order_payments JOIN order_lines USING (order_id) WHERE payment_id = gifts.payment_id),
		         greatest(gifts.item_quantity, 1)) AS quantity,
		coalesce((SELECT provider_ref FROM payments WHERE id = gifts.payment_id), gifts.id::text) AS reference,
		(SELECT display_name FROM users WHERE id = gifts.recorded_by) AS recorded_by_name`

	// detailColumnsSQL takes wallet.SelectNetByPayment as its parameter.
	detailColumnsSQL = `
		(SELECT amount_kobo FROM payments WHERE id = gifts.payment_id) AS paid_kobo,
		(SELECT net_kobo FROM (?) AS nets WHERE nets.payment_id = gifts.payment_id) AS net_kobo,
		` + gifts.IsNameHiddenSQL + ` AS is_name_hidden,
		(SELECT display_name FROM users WHERE id = gifts.voided_by) AS voided_by_name`
)

var oldestFirst = database.KeysetOrder[Entry, time.Time]{
	KeyColumn:   "gifts.succeeded_at",
	IDColumn:    "gifts.id",
	GetPosition: func(entry Entry) (time.Time, uuid.UUID) { return *entry.SucceededAt, entry.ID },
}

// selectListed selects every gift of eventID that counts or once did.
func selectListed(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("gifts").Where("gifts.event_id = ? AND gifts.succeeded_at IS NOT NULL", eventID)
}

func selectEntries(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return selectListed(db, eventID).Select("gifts.*,"+descriptionColumnsSQL+","+detailColumnsSQL, wallet.SelectNetByPayment(db, eventID))
}

func getEntry(db *gorm.DB, eventID, giftID uuid.UUID) (Entry, error) {
	return database.TakeRow[Entry](selectEntries(db, eventID).Where("gifts.id = ?", giftID), "gift")
}

func (e Entry) computeFeeKobo() int64 {
	if e.Status != gifts.StatusSucceeded {
		return 0
	}
	return e.AmountKobo - e.NetKobo
}

func (e Entry) computeRefundedKobo() int64 {
	switch e.Status {
	case gifts.StatusSucceeded:
		return e.PaidKobo - e.AmountKobo
	case gifts.StatusRefunded:
		return e.PaidKobo
	default:
		return 0
	}
}

func (e Entry) toResponse() api.Gift {
	response := api.Gift{
		ID: e.ID, EventID: e.EventID, Kind: e.Kind, Method: e.Method, Status: api.GiftStatus(e.Status),
		AmountKobo: e.AmountKobo, FeeKobo: e.computeFeeKobo(), NetKobo: e.NetKobo, RefundedKobo: e.computeRefundedKobo(),
		Quantity: e.Quantity, Reference: e.Reference, CreatedAt: e.SucceededAt.UTC(),
		Anonymous: e.DisplayName == nil, Message: text.ToOptional(e.Message),
		Hidden: e.IsHidden || e.IsNameHidden, IsNameHidden: e.IsNameHidden, IsHiddenByGiver: e.IsHiddenByGiver,
		FundID: e.FundID, RegistryItemID: e.RegistryItemID, PurposeTitle: text.ToOptional(e.PurposeTitle),
		RoundID: e.RoundID, RoundTitle: text.ToOptional(e.RoundTitle),
		Description: text.ToOptional(e.ItemDescription), Note: text.ToOptional(e.Note), RecordedByName: text.ToOptional(e.RecordedByName),
		VoidedAt: optional.ConvertToUTC(e.VoidedAt), VoidedByName: text.ToOptional(e.VoidedByName), VoidReason: text.ToOptional(e.VoidReason),
	}
	if !response.Anonymous {
		response.DisplayName, response.GuestID, response.PledgeID = e.DisplayName, e.GuestID, e.PledgeID
		response.ThankedAt = optional.ConvertToUTC(e.ThankedAt)
	}
	return response
}

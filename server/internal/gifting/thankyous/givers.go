package thankyous

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/placeholders"
	"ariya/internal/platform/text"
)

// giverIDSQL identifies the giver of a gift: their guest entry, or else their pledge's phone, or else their folded name.
// A typed name is never matched to the guest list, because that would send a namesake's thank-you to a guest.
const giverIDSQL = `md5(gifts.event_id || coalesce(
	'guest:' || coalesce(gifts.guest_id, pledges.guest_id),
	'phone:' || pledges.phone,
	'name:' || coalesce(pledges.search_name, gifts.search_name)))::uuid`

// statusSQL aggregates a giver's gifts. One gift without a mark makes its giver pending.
const statusSQL = "CASE count(*) WHEN count(gifts.thanked_at) THEN 'sent' WHEN count(marks.gift_id) THEN 'skipped' ELSE 'pending' END AS status"

// giver is a row of selectGivers.
type giver struct {
	ID          uuid.UUID
	FirstGiftID uuid.UUID
	Name        string
	Phone       *string
	GiftCount   int
	AmountKobo  int64
	ItemNames   *string
	Status      api.QueueEntryStatus
	ThankedAt   *time.Time
	// LastChangeNumber is 0 when none of the giver's gifts has a mark.
	LastChangeNumber int
}

var largestFirst = database.KeysetOrder[giver, int64]{
	KeyColumn:    "amount_kobo",
	IDColumn:     "first_gift_id",
	IsDescending: true,
	GetPosition:  func(row giver) (int64, uuid.UUID) { return row.AmountKobo, row.FirstGiftID },
}

// Counts holds the number of givers in each status.
type Counts struct{ PendingCount, SentCount, SkippedCount int }

// CountGivers counts the givers of eventID who can be thanked. db may be a read-only transaction,
// so it groups the gifts themselves while the stored givers await a refresh.
func CountGivers(db *gorm.DB, eventID uuid.UUID) (Counts, error) {
	isStale, err := hasGiverChanges(db, eventID)
	if err != nil {
		return Counts{}, err
	}
	source := selectStoredGivers(db, eventID)
	if isStale {
		source = db.Table("(?) AS grouped", selectNamedGifts(db).Where("gifts.event_id = ?", eventID).Select(statusSQL).Group(giverIDSQL))
	}
	var counts Counts
	err = source.Select(`
		count(*) FILTER (WHERE status = 'pending') AS pending_count,
		count(*) FILTER (WHERE status = 'sent') AS sent_count,
		count(*) FILTER (WHERE status = 'skipped') AS skipped_count`).Scan(&counts).Error
	if err != nil {
		return Counts{}, fmt.Errorf("count givers of event %s: %w", eventID, err)
	}
	return counts, nil
}

// selectNamedGifts leaves out anonymous givers and hidden senders, neither of whom has a display_name.
func selectNamedGifts(db *gorm.DB) *gorm.DB {
	return db.Table("gifts").Where(gifts.IsReceivedSQL).Where("gifts.display_name IS NOT NULL").Joins(`
		LEFT JOIN pledges ON pledges.id = gifts.pledge_id
		LEFT JOIN guests ON guests.id = coalesce(gifts.guest_id, pledges.guest_id) AND guests.removed_at IS NULL
		LEFT JOIN registry_items ON registry_items.id = gifts.registry_item_id
		LEFT JOIN thank_you_marks AS marks ON marks.gift_id = gifts.id`)
}

func selectGiftsOfGivers(db *gorm.DB, giverIDs ...uuid.UUID) *gorm.DB {
	return selectNamedGifts(db).Joins("JOIN giver_gifts ON giver_gifts.gift_id = gifts.id").
		Where("giver_gifts.giver_id = ANY(?::uuid[])", database.FormatUUIDArray(giverIDs))
}

// selectStoredGivers selects only what orders and counts the givers, as of the last refresh.
func selectStoredGivers(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("givers").Where("event_id = ?", eventID)
}

// selectGivers computes givers from their gifts.
func selectGivers(db *gorm.DB, giverIDs ...uuid.UUID) *gorm.DB {
	return selectGiftsOfGivers(db, giverIDs...).Group("giver_gifts.giver_id").Select(`
		giver_gifts.giver_id AS id,
		(array_agg(gifts.id ORDER BY gifts.succeeded_at, gifts.id))[1] AS first_gift_id,
		(array_agg(coalesce(guests.name, nullif(pledges.display_name, ''), gifts.display_name) ORDER BY gifts.succeeded_at, gifts.id))[1] AS name,
		coalesce(max(guests.phone), max(pledges.phone)) AS phone,
		count(*) AS gift_count,
		sum(gifts.amount_kobo)::bigint AS amount_kobo,
		string_agg(coalesce(registry_items.name, nullif(gifts.item_description, '')), ', ' ORDER BY gifts.succeeded_at, gifts.id) AS item_names,
		max(gifts.thanked_at) AS thanked_at,
		coalesce(max(marks.change_number), 0) AS last_change_number, ` + statusSQL)
}

// listGivers returns a page of the givers of eventID. A nil status keeps all.
func listGivers(db *gorm.DB, eventID uuid.UUID, status *api.QueueEntryStatus, request database.PageRequest) (database.Page[giver], error) {
	query := selectStoredGivers(db, eventID)
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	page, err := database.FindPage(query, largestFirst, request)
	if err != nil {
		return page, err
	}
	var rows []giver
	giverIDs := database.MapRows(page.Rows, func(row giver) uuid.UUID { return row.ID })
	err = selectGivers(db, giverIDs...).Order("amount_kobo DESC, first_gift_id DESC").Find(&rows).Error
	return database.Page[giver]{Rows: rows, NextCursor: page.NextCursor}, err
}

func getGiverOfGift(db *gorm.DB, eventID, giftID uuid.UUID) (giver, error) {
	stored, err := database.TakeRow[giver](selectStoredGivers(db, eventID).Where("id = (SELECT giver_id FROM giver_gifts WHERE gift_id = ?)", giftID), "giver")
	if err != nil {
		return giver{}, err
	}
	return database.TakeRow[giver](selectGivers(db, stored.ID), "giver")
}

func (g giver) toResponse(message string) api.ThankYou {
	personalText := placeholders.Fill(message, g.Name, "")
	return api.ThankYou{
		ID: g.FirstGiftID, Name: g.Name, Phone: g.Phone, GiftCount: g.GiftCount, AmountKobo: g.AmountKobo, ItemNames: g.ItemNames,
		Status: g.Status, ThankedAt: optional.ConvertToUTC(g.ThankedAt),
		Text: personalText, URL: contact.BuildWhatsAppURL(text.FromOptional(g.Phone), personalText),
	}
}

func toResponses(givers []giver, message string) []api.ThankYou {
	return database.MapRows(givers, func(row giver) api.ThankYou { return row.toResponse(message) })
}

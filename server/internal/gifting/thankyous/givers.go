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

// giverKeySQL identifies the giver of a gift: their guest entry, or else their pledge's phone, or else their folded name.
// A typed name is never matched to the guest list, because that would send a namesake's thank-you to a guest.
const giverKeySQL = `coalesce(
	'guest:' || coalesce(gifts.guest_id, pledges.guest_id),
	'phone:' || pledges.phone,
	'name:' || coalesce(pledges.search_name, gifts.search_name)) COLLATE "C"`

// giver is a row of selectGivers.
type giver struct {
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

// CountGivers counts the givers of eventID who can be thanked. db may be a transaction.
func CountGivers(db *gorm.DB, eventID uuid.UUID) (Counts, error) {
	var counts Counts
	err := selectGivers(db, selectNamedGifts(db, eventID)).Select(`
		count(*) FILTER (WHERE status = 'pending') AS pending_count,
		count(*) FILTER (WHERE status = 'sent') AS sent_count,
		count(*) FILTER (WHERE status = 'skipped') AS skipped_count`).Scan(&counts).Error
	if err != nil {
		return Counts{}, fmt.Errorf("count givers of event %s: %w", eventID, err)
	}
	return counts, nil
}

// selectNamedGifts leaves out anonymous givers and hidden senders, neither of whom has a display_name.
func selectNamedGifts(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return gifts.SelectReceived(db, eventID).Where("gifts.display_name IS NOT NULL").Joins(`
		LEFT JOIN pledges ON pledges.id = gifts.pledge_id
		LEFT JOIN guests ON guests.id = coalesce(gifts.guest_id, pledges.guest_id) AND guests.event_id = gifts.event_id AND guests.removed_at IS NULL
		LEFT JOIN registry_items ON registry_items.id = gifts.registry_item_id
		LEFT JOIN thank_you_marks AS marks ON marks.gift_id = gifts.id AND marks.event_id = gifts.event_id`)
}

func selectGiftsOfGiver(db *gorm.DB, eventID uuid.UUID, giverKey string) *gorm.DB {
	return selectNamedGifts(db, eventID).Where(giverKeySQL+" = ?", giverKey)
}

// selectGivers groups namedGifts by giver. One gift without a mark makes its giver pending.
func selectGivers(db, namedGifts *gorm.DB) *gorm.DB {
	return db.Table("(?) AS givers", namedGifts.Select(`
		(array_agg(gifts.id ORDER BY gifts.succeeded_at, gifts.id))[1] AS first_gift_id,
		(array_agg(coalesce(guests.name, nullif(pledges.display_name, ''), gifts.display_name) ORDER BY gifts.succeeded_at, gifts.id))[1] AS name,
		coalesce(max(guests.phone), max(pledges.phone)) AS phone,
		count(*) AS gift_count,
		sum(gifts.amount_kobo)::bigint AS amount_kobo,
		string_agg(coalesce(registry_items.name, nullif(gifts.item_description, '')), ', ' ORDER BY gifts.succeeded_at, gifts.id) AS item_names,
		CASE count(*) WHEN count(gifts.thanked_at) THEN 'sent' WHEN count(marks.gift_id) THEN 'skipped' ELSE 'pending' END AS status,
		max(gifts.thanked_at) AS thanked_at,
		coalesce(max(marks.change_number), 0) AS last_change_number`).Group(giverKeySQL))
}

// listGivers returns a page of the givers of eventID. A nil status keeps all.
func listGivers(db *gorm.DB, eventID uuid.UUID, status *api.QueueEntryStatus, page database.PageRequest) (database.Page[giver], error) {
	query := selectGivers(db, selectNamedGifts(db, eventID))
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	return database.FindPage(query, largestFirst, page)
}

func getGiverKey(db *gorm.DB, eventID, giftID uuid.UUID) (string, error) {
	query := selectNamedGifts(db, eventID).Where("gifts.id = ?", giftID).Select(giverKeySQL + " AS giver_key")
	row, err := database.TakeRow[struct{ GiverKey string }](query, "giver")
	return row.GiverKey, err
}

func getGiver(db *gorm.DB, eventID uuid.UUID, giverKey string) (giver, error) {
	return database.TakeRow[giver](selectGivers(db, selectGiftsOfGiver(db, eventID, giverKey)), "giver")
}

func getGiverOfGift(db *gorm.DB, eventID, giftID uuid.UUID) (giver, error) {
	giverKey, err := getGiverKey(db, eventID, giftID)
	if err != nil {
		return giver{}, err
	}
	return getGiver(db, eventID, giverKey)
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

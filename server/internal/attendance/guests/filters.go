package guests

import (
	"cmp"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// Scope is a GORM scope on the guests table.
type Scope = func(query *gorm.DB) *gorm.DB

var (
	conditionByFilter = map[api.GuestFilter]string{
		api.GuestFilterInvited:        "guests.rsvp = 'invited'",
		api.GuestFilterAccepted:       "guests.rsvp = 'accepted'",
		api.GuestFilterDeclined:       "guests.rsvp = 'declined'",
		api.GuestFilterPendingRequest: "guests.rsvp = 'pending_request'",
		api.GuestFilterCheckedIn:      "guests.checked_in_at IS NOT NULL",
		api.GuestFilterNoShow:         "guests.rsvp = 'accepted' AND guests.checked_in_at IS NULL",
		api.GuestFilterNotSent:        "guests.rsvp = 'invited' AND guests.invite_status = 'not_sent'",
		api.GuestFilterInviteFailed:   "guests.invite_status = 'failed'",
	}

	likeEscaper        = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
	phoneSearchPattern = regexp.MustCompile(`^[+( ]*\d[\d ()-]*$`)
	nonDigitPattern    = regexp.MustCompile(`\D`)
)

// FilterBy keeps the guests of event that filter names.
func FilterBy(event events.Event, filter api.GuestFilter) Scope {
	return func(query *gorm.DB) *gorm.DB { return query.Where(getCondition(event, filter)) }
}

// FilterByIDs keeps the guests among guestIDs, however many there are.
func FilterByIDs(guestIDs []uuid.UUID) Scope {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("guests.id = ANY(?::uuid[])", database.FormatUUIDArray(guestIDs))
	}
}

// FilterByUser keeps the guests that match a verified contact of user.
func FilterByUser(user auth.User) Scope {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("guests.phone = ? OR guests.email = ?", user.Phone, user.Email)
	}
}

// FilterBySearch keeps the guests whose name contains every word of search, or whose phone ends with it.
func FilterBySearch(search string) Scope {
	search = text.FoldForSearch(search)
	return func(query *gorm.DB) *gorm.DB {
		if phoneSearchPattern.MatchString(search) {
			// People type 0803… for the stored +234803….
			digits := nonDigitPattern.ReplaceAllString(search, "")
			return query.Where("guests.phone LIKE ? OR guests.phone LIKE ? OR guests.search_name LIKE ?",
				"%"+digits, "+234"+strings.TrimPrefix(digits, "0")+"%", "%"+search+"%")
		}
		for word := range strings.FieldsSeq(search) {
			query = query.Where("guests.search_name LIKE ?", "%"+likeEscaper.Replace(word)+"%")
		}
		return query
	}
}

// CountGuests counts an event's guests under each filter, in one query.
func CountGuests(db *gorm.DB, event events.Event) (api.GuestCounts, error) {
	columns := []string{
		`count(*) AS "all"`,
		"coalesce(sum(party_size) FILTER (WHERE rsvp = 'accepted'), 0) AS expected_people",
		"coalesce(sum(admitted_count), 0) AS admitted_people",
	}
	for _, filter := range slices.Sorted(maps.Keys(conditionByFilter)) {
		columns = append(columns, fmt.Sprintf("count(*) FILTER (WHERE %s) AS %s", getCondition(event, filter), filter))
	}
	var counts api.GuestCounts
	err := SelectGuests(db, event.ID).Select(strings.Join(columns, ", ")).Scan(&counts).Error
	return counts, err
}

func getCondition(event events.Event, filter api.GuestFilter) string {
	if filter == api.GuestFilterNoShow && !event.Allows(api.EventActionCountNoShows) {
		return "1 = 0"
	}
	return cmp.Or(conditionByFilter[filter], "1 = 1")
}

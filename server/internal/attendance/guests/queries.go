package guests

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

const isListedSQL = "guests.removed_at IS NULL"

// NameOrder pages guests by name.
var NameOrder = database.KeysetOrder[Guest, string]{
	KeyColumn:   "search_name",
	IDColumn:    "id",
	GetPosition: func(row Guest) (string, uuid.UUID) { return row.SearchName, row.ID },
}

// SelectGuests selects an event's guests, without the removed ones. db may be a transaction.
func SelectGuests(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&Guest{}).Where("guests.event_id = ?", eventID).Where(isListedSQL)
}

// GetGuest returns a guest of the given event.
func GetGuest(db *gorm.DB, eventID, guestID uuid.UUID) (Guest, error) {
	return database.TakeRow[Guest](SelectGuests(db, eventID).Where("id = ?", guestID), "guest")
}

// GetGuestByToken returns the guest of an invitation link. A removed guest's link is not found.
func GetGuestByToken(db *gorm.DB, inviteToken string) (Guest, error) {
	return database.TakeRow[Guest](db.Where("invite_token = ?", inviteToken).Where(isListedSQL), "invitation")
}

// AnalyzeTaskName is the job of AnalyzeTable.
const AnalyzeTaskName = "guests:analyze"

// AnalyzeTable follows a large import into an event. Until autovacuum does the same, the planner
// estimates no rows for that event and searches it without the trigram index.
func (s *Service) AnalyzeTable(ctx context.Context, _ uuid.UUID) error {
	return s.DB.WithContext(ctx).Exec("ANALYZE (SKIP_LOCKED) guests").Error
}

// CheckSelection refuses guestIDs unless each belongs to the event. A guest may have been removed since they were selected.
func CheckSelection(db *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID) error {
	distinctIDs := make(map[uuid.UUID]bool, len(guestIDs))
	for _, guestID := range guestIDs {
		distinctIDs[guestID] = true
	}
	var foundCount int64
	err := db.Model(&Guest{}).Where("event_id = ?", eventID).Scopes(FilterByIDs(guestIDs)).Count(&foundCount).Error
	if err != nil {
		return err
	}
	if int(foundCount) < len(distinctIDs) {
		return apperror.NotFound("guest")
	}
	return nil
}

// CollectIDs returns the id of each guest in rows.
func CollectIDs(rows []Guest) []uuid.UUID {
	return database.MapRows(rows, func(guest Guest) uuid.UUID { return guest.ID })
}

// SelectOwnGuests selects the guests of every event that belong to user.
func SelectOwnGuests(db *gorm.DB, user auth.User) *gorm.DB {
	return db.Model(&Guest{}).Where(isListedSQL).Scopes(FilterByUser(user))
}

// FindReplies implements events.GuestReplyFinder. Of a user's several entries, an accepted one counts.
func FindReplies(db *gorm.DB, eventID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]api.Rsvp, error) {
	var rows []struct {
		UserID uuid.UUID
		Rsvp   api.Rsvp
	}
	err := db.Raw(`
		SELECT users.id AS user_id, entry.rsvp FROM users, LATERAL (
			SELECT rsvp FROM guests
			WHERE event_id = ? AND removed_at IS NULL AND rsvp IN ('invited', 'accepted', 'declined')
			  AND NOT needs_approval AND (phone = users.phone OR email = users.email) AND `+belongsToContactOwnerSQL+`
			ORDER BY rsvp = 'accepted' DESC LIMIT 1
		) AS entry
		WHERE users.id = `+database.AnyOfBatchSQL, eventID, database.FormatUUIDArray(userIDs)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read replies to event %s: %w", eventID, err)
	}
	replies := make(map[uuid.UUID]api.Rsvp, len(rows))
	for _, row := range rows {
		replies[row.UserID] = row.Rsvp
	}
	return replies, nil
}

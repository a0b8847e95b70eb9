package events

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
)

// uploadGracePeriod is how long the scans of a removed checker can still be uploaded.
const uploadGracePeriod = 24 * time.Hour

// Checker is a user who may scan for an event, or who could until at most uploadGracePeriod ago.
type Checker struct {
	UserID uuid.UUID
	// CanUndoAnyScan is false for a user who can undo only their own scans.
	CanUndoAnyScan bool
	// RemovedAt is set for a user who was removed or given a role that cannot scan, and for an usher whose event is over.
	RemovedAt *time.Time
	// IsFormerUsher is set with RemovedAt for an usher, who can never scan again.
	IsFormerUsher bool
}

// WasStaffAt reports whether a scan or an undo that the checker made at timestamp has an effect.
func (c Checker) WasStaffAt(timestamp time.Time) bool {
	return c.RemovedAt == nil || timestamp.Before(*c.RemovedAt)
}

// WasOpenAt reports whether the event admitted guests at timestamp.
// A timestamp before the event's creation comes from a wrong clock, and proves nothing.
func (e Event) WasOpenAt(timestamp time.Time) bool {
	isBeforeCancellation := e.CancelledAt != nil && timestamp.Before(*e.CancelledAt) && !timestamp.Before(e.CreatedAt)
	return e.Allows(api.EventActionRecordScans) || isBeforeCancellation
}

// AuthorizeScanUpload refuses a caller who is not a Checker of eventID.
func (s *Service) AuthorizeScanUpload(ctx context.Context, eventID uuid.UUID) (Event, Checker, error) {
	access, accessError := s.Authorize(ctx, eventID, api.PermissionScanPasses)
	isDenied := apperror.HasKind(accessError, apperror.KindForbidden) || apperror.HasKind(accessError, apperror.KindNotFound)
	if !isDenied {
		return access.Event, newChecker(access.User.ID, access.Role), accessError
	}

	db := s.DB.WithContext(ctx)
	removed, err := s.listRemovedCheckers(db, eventID, []uuid.UUID{auth.GetCaller(ctx).ID})
	if err != nil {
		return Event{}, Checker{}, err
	}
	if len(removed) == 0 || !s.isInGracePeriod(removed[0]) {
		return Event{}, Checker{}, accessError
	}
	event, err := s.GetEvent(db, eventID)
	return event, removed[0], err
}

// FindCheckers returns those of userIDs who are a Checker of eventID.
func (s *Service) FindCheckers(db *gorm.DB, eventID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]Checker, error) {
	checkers := map[uuid.UUID]Checker{}
	if len(userIDs) == 0 {
		return checkers, nil
	}
	removed, err := s.listRemovedCheckers(db, eventID, userIDs)
	if err != nil {
		return nil, err
	}
	isFormerUsher := map[uuid.UUID]bool{}
	for _, checker := range removed {
		isFormerUsher[checker.UserID] = checker.IsFormerUsher
		if s.isInGracePeriod(checker) {
			checkers[checker.UserID] = checker
		}
	}
	roles, err := FindMemberRoles(db, eventID, userIDs)
	for userID, role := range roles {
		if HasPermission(role, api.PermissionScanPasses) && !isFormerUsher[userID] {
			checkers[userID] = newChecker(userID, role)
		}
	}
	return checkers, err
}

func (s *Service) isInGracePeriod(removed Checker) bool {
	return s.Clock.Now().Before(removed.RemovedAt.Add(uploadGracePeriod))
}

func newChecker(userID uuid.UUID, role api.Role) Checker {
	return Checker{UserID: userID, CanUndoAnyScan: HasPermission(role, api.PermissionManageGuests)}
}

// listRemovedCheckers derives an usher's removal from the event's end time, because no hook runs when the clock ends it.
func (s *Service) listRemovedCheckers(db *gorm.DB, eventID uuid.UUID, userIDs []uuid.UUID) ([]Checker, error) {
	var checkers []Checker
	err := db.Raw(`
		SELECT user_id, is_usher AS is_former_usher, max(ended_at) AS removed_at FROM (
			SELECT users.id AS user_id, users.is_usher,
			       least(staff.scanning_ended_at, CASE WHEN users.is_usher THEN events.end_at + make_interval(secs => ?) END) AS ended_at
			FROM users
			JOIN staff_assignments AS staff ON `+isHolderSQL+`
			JOIN events ON events.id = staff.event_id
			WHERE staff.event_id = ? AND users.id IN ? AND (staff.scanning_ended_at IS NOT NULL OR users.is_usher AND NOT (`+isOpenSQL+`))
		) AS assignments
		GROUP BY user_id, is_usher`,
		endDelay.Seconds(), eventID, userIDs, s.Clock.Now().Add(-endDelay)).Scan(&checkers).Error
	if err != nil {
		return nil, fmt.Errorf("read removed checkers of event %s: %w", eventID, err)
	}
	return checkers, nil
}

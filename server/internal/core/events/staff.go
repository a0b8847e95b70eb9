package events

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const maxStaffCount = 100

// isHolderSQL joins an assignment, as staff, to the row of users that holds it.
const isHolderSQL = "users.phone = staff.phone OR users.email = staff.email OR users.id = staff.usher_id"

// StaffAssignment gives a role to the user who has verified its Phone or Email, or to the user UsherID.
// A removed assignment is kept, because a removed checker may still upload earlier scans.
type StaffAssignment struct {
	ID             uuid.UUID
	EventID        uuid.UUID
	Phone          *string
	Email          *string
	UsherID        *uuid.UUID
	Role           api.StaffRole
	Responsibility string
	// IsOrderUsher is set for an usher whose gate code was for the order checkpoint.
	IsOrderUsher bool
	// HasOpenedEvent reveals DisplayName to the hosts. Otherwise anyone could look up the name behind a phone number.
	HasOpenedEvent bool
	// ScanningEndedAt is when a removal or a change of role last took away the right to scan.
	ScanningEndedAt *time.Time
	CreatedAt       time.Time
	RemovedAt       *time.Time

	// UserID and DisplayName come from the matching account, if there is one.
	UserID      *uuid.UUID `gorm:"->"`
	DisplayName *string    `gorm:"->"`
	// IsInvitationDeferred is set by AddStaff when a daily limit defers the SMS.
	IsInvitationDeferred bool `gorm:"-"`
}

func (a StaffAssignment) canScan() bool {
	return Access{Role: api.Role(a.Role)}.HasPermission(api.PermissionScanPasses)
}

var staffOrder = database.KeysetOrder[StaffAssignment, time.Time]{
	KeyColumn:   "staff.created_at",
	IDColumn:    "staff.id",
	GetPosition: func(row StaffAssignment) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListStaff returns a page of an event's current staff.
func (s *Service) ListStaff(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[StaffAssignment], error) {
	return database.FindPage(selectStaff(s.DB.WithContext(ctx), eventID), staffOrder, page)
}

// AddStaff assigns a role to the contact in input and notifies it.
func (s *Service) AddStaff(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.StaffInput) (StaffAssignment, error) {
	destination, err := contact.Parse(input.Phone, input.Email)
	if err != nil {
		return StaffAssignment{}, err
	}
	// A number that receives no SMS gets neither the invitation nor a sign-in code.
	if destination.Phone != "" {
		if err := s.Notify.CheckSMSRecipient(destination.Phone); err != nil {
			return StaffAssignment{}, err
		}
	}
	assignment := StaffAssignment{
		EventID:        eventID,
		Phone:          text.ToOptional(destination.Phone),
		Email:          text.ToOptional(destination.Email),
		Role:           input.Role,
		Responsibility: text.CleanLine(text.FromOptional(input.Responsibility)),
		CreatedAt:      s.Clock.Now(),
	}
	insert := func(tx *gorm.DB, staffID uuid.UUID) (StaffAssignment, error) {
		assignment.ID = staffID
		return s.insertAssignment(tx, assignment, destination)
	}
	load := func(tx *gorm.DB, staffID uuid.UUID) (StaffAssignment, error) {
		return getAssignment(tx, eventID, staffID)
	}
	return idempotency.RunOnce(ctx, s.DB, idempotency.NewRequest("staff:"+eventID.String(), key, input), insert, load)
}

func (s *Service) insertAssignment(tx *gorm.DB, assignment StaffAssignment, destination contact.Contact) (StaffAssignment, error) {
	event, err := s.LockEvent(tx, assignment.EventID)
	if err != nil {
		return StaffAssignment{}, err
	}
	user, hasAccount, err := auth.FindUserByContact(tx, destination)
	if err != nil {
		return StaffAssignment{}, err
	}
	if hasAccount {
		assignment.UserID, assignment.DisplayName = &user.ID, &user.DisplayName
	}
	if err := checkNewAssignment(tx, event, assignment); err != nil {
		return StaffAssignment{}, err
	}
	if err := tx.Create(&assignment).Error; err != nil {
		return StaffAssignment{}, err
	}
	if err := audit.Record(tx, s.buildStaffEntry(audit.ActionAddStaff, assignment)); err != nil {
		return StaffAssignment{}, err
	}
	assignment.IsInvitationDeferred, err = s.notifyNewStaff(tx, event, assignment)
	return assignment, err
}

// UpdateStaff changes the fields that changes sets.
func (s *Service) UpdateStaff(ctx context.Context, eventID, staffID uuid.UUID, changes api.StaffChanges) (StaffAssignment, error) {
	applyChanges := func(assignment *StaffAssignment) error {
		couldScan := assignment.canScan()
		assignment.Role = optional.GetOr(changes.Role, assignment.Role)
		if assignment.UsherID != nil && assignment.Role != api.StaffRoleChecker {
			return apperror.Conflict("usher_role", "An usher can only scan. For another role, add them by phone number or email.")
		}
		if couldScan && !assignment.canScan() {
			assignment.ScanningEndedAt = new(s.Clock.Now())
		}
		assignment.Responsibility = text.CleanLine(optional.GetOr(changes.Responsibility, assignment.Responsibility))
		return nil
	}
	var assignment StaffAssignment
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		assignment, err = s.modifyAssignment(tx, eventID, staffID, audit.ActionChangeStaff, applyChanges)
		return err
	})
	return assignment, err
}

// RemoveStaff ends an assignment. Its holder loses the role with their next request.
func (s *Service) RemoveStaff(ctx context.Context, eventID, staffID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		_, err := s.modifyAssignment(tx, eventID, staffID, audit.ActionRemoveStaff, s.markRemoved)
		return err
	})
}

func (s *Service) markRemoved(assignment *StaffAssignment) error {
	assignment.RemovedAt = new(s.Clock.Now())
	switch {
	case assignment.UsherID != nil:
		// The end of the event may have started the grace period already.
		assignment.ScanningEndedAt = cmp.Or(assignment.ScanningEndedAt, assignment.RemovedAt)
	case assignment.canScan():
		assignment.ScanningEndedAt = assignment.RemovedAt
	}
	return nil
}

// modifyAssignment reads and writes an assignment under the event's lock, so that it undoes no concurrent change.
func (s *Service) modifyAssignment(
	tx *gorm.DB, eventID, staffID uuid.UUID, action audit.Action, modify func(*StaffAssignment) error,
) (StaffAssignment, error) {
	if _, err := s.LockEvent(tx, eventID); err != nil {
		return StaffAssignment{}, err
	}
	assignment, err := getAssignment(tx, eventID, staffID)
	if err != nil {
		return StaffAssignment{}, err
	}
	if err := modify(&assignment); err != nil {
		return StaffAssignment{}, err
	}
	if err := audit.Record(tx, s.buildStaffEntry(action, assignment)); err != nil {
		return StaffAssignment{}, err
	}
	err = tx.Select("role", "responsibility", "scanning_ended_at", "removed_at").Updates(&assignment).Error
	return assignment, err
}

func (s *Service) buildStaffEntry(action audit.Action, assignment StaffAssignment) audit.Entry {
	roleLabel := staffRoleLabels[assignment.Role]
	if assignment.UsherID != nil {
		roleLabel = "usher"
	}
	return audit.Entry{EventID: assignment.EventID, Action: action, ReferenceID: &assignment.ID, Detail: "Role: " + roleLabel, CreatedAt: s.Clock.Now()}
}

// RecordStaffVisit sets HasOpenedEvent on the caller's assignments, if the caller is staff.
func (s *Service) RecordStaffVisit(ctx context.Context, access Access) error {
	if !access.isStaff() {
		return nil
	}
	return selectAssignments(s.DB.WithContext(ctx), access.User.Phone, access.User.Email).
		Where("event_id = ? AND NOT has_opened_event", access.Event.ID).Update("has_opened_event", true).Error
}

func checkNewAssignment(tx *gorm.DB, event Event, assignment StaffAssignment) error {
	// The invitation would carry the host's text to any contact, as an announcement does.
	if event.IsTakenDown {
		return event.CheckAction(api.EventActionAnnounce)
	}
	if assignment.UserID != nil && *assignment.UserID == event.HostID {
		return apperror.Conflict("already_staff", "This person is the host.")
	}
	if err := CheckStaffLimit(tx, event.ID); err != nil {
		return err
	}
	var duplicateCount int64
	err := selectStaff(tx, event.ID).
		Where("staff.phone = ? OR staff.email = ? OR users.id = ?", assignment.Phone, assignment.Email, assignment.UserID).
		Count(&duplicateCount).Error
	if err != nil {
		return err
	}
	if duplicateCount > 0 {
		return apperror.Conflict("already_staff", "This person is already on your staff.")
	}
	return nil
}

// CheckStaffLimit refuses when eventID has no room for another member. Ushers count as members.
func CheckStaffLimit(db *gorm.DB, eventID uuid.UUID) error {
	counts, err := CountStaff(db, eventID)
	if err != nil {
		return err
	}
	if counts.StaffCount >= maxStaffCount {
		return apperror.Conflict("staff_limit", fmt.Sprintf("An event can have at most %d staff.", maxStaffCount))
	}
	return nil
}

func getAssignment(db *gorm.DB, eventID, staffID uuid.UUID) (StaffAssignment, error) {
	return database.TakeRow[StaffAssignment](selectStaff(db, eventID).Where("staff.id = ?", staffID), "staff member")
}

func selectStaff(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("staff_assignments AS staff").
		Select("staff.*, users.id AS user_id, users.display_name").
		Joins("LEFT JOIN users ON "+isHolderSQL).
		Where("staff.event_id = ? AND staff.removed_at IS NULL", eventID)
}

// selectAssignments selects the current staff assignments of phone or email, each a value or an SQL expression.
func selectAssignments(db *gorm.DB, phone, email any) *gorm.DB {
	return db.Table("staff_assignments").Where("removed_at IS NULL").Where("phone = ? OR email = ?", phone, email)
}

// selectStaffRole takes the newest assignment when a user's phone and email each have one.
func selectStaffRole(db *gorm.DB, phone, email any) *gorm.DB {
	return selectAssignments(db, phone, email).Select("role").Order("created_at DESC").Limit(1)
}

// StaffCounts holds the numbers of an event's current staff.
type StaffCounts struct{ StaffCount, CheckerCount int }

// CountStaff counts the current staff of eventID.
func CountStaff(db *gorm.DB, eventID uuid.UUID) (StaffCounts, error) {
	var counts StaffCounts
	err := db.Model(&StaffAssignment{}).Where("event_id = ? AND removed_at IS NULL", eventID).
		Select("count(*) AS staff_count, count(*) FILTER (WHERE role = 'checker') AS checker_count").Scan(&counts).Error
	return counts, err
}

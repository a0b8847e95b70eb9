package pledges

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// maxDueYearOffset bounds a due date on both sides of today. One in the past is valid, for a pledge copied from paper.
const maxDueYearOffset = 10

// applyInput returns pledge with the validated details of input.
func (s *Service) applyInput(tx *gorm.DB, pledge Pledge, input api.PledgeInput) (Pledge, error) {
	name := text.CleanLine(input.DisplayName)
	if name == "" {
		return Pledge{}, apperror.InvalidField("displayName", "Enter who made this pledge.")
	}
	phone, err := parsePhone(text.FromOptional(input.Phone))
	if err != nil {
		return Pledge{}, err
	}
	pledge.DisplayName, pledge.Phone, pledge.AmountKobo, pledge.FundID = name, phone, input.AmountKobo, input.FundID
	if err := pledge.setDueAt(optional.ConvertToUTC(input.DueAt), s.Clock.Now()); err != nil {
		return Pledge{}, err
	}
	if err := pledge.setGuest(tx, input.GuestID); err != nil {
		return Pledge{}, err
	}
	return pledge, s.checkFund(tx, pledge)
}

// setDueAt schedules the automatic reminder again only for another day.
func (p *Pledge) setDueAt(dueAt *time.Time, now time.Time) error {
	switch {
	case dueAt == nil:
		p.RemindAt = nil
	case p.DueAt != nil && clock.IsSameDay(*p.DueAt, *dueAt):
	case dueAt.Before(now.AddDate(-maxDueYearOffset, 0, 0)) || dueAt.After(now.AddDate(maxDueYearOffset, 0, 0)):
		return apperror.InvalidField("dueAt", "Choose a date within "+text.FormatCount(maxDueYearOffset)+" years of today.")
	default:
		p.RemindAt = computeReminderTime(*dueAt, now)
	}
	p.DueAt = dueAt
	return nil
}

// setGuest accepts a guest who was removed or reissued after the form suggested them.
func (p *Pledge) setGuest(tx *gorm.DB, guestID *uuid.UUID) error {
	if guestID == nil || (p.GuestID != nil && *p.GuestID == *guestID) {
		p.GuestID = guestID
		return nil
	}
	guest, err := guests.LockCurrentVersion(tx, p.EventID, *guestID)
	if err != nil {
		return err
	}
	p.GuestID = &guest.ID
	return nil
}

// checkFund accepts an archived fund.
func (s *Service) checkFund(tx *gorm.DB, pledge Pledge) error {
	if pledge.FundID == nil {
		return nil
	}
	titleByFundID, err := s.ListFundTitles(tx.Clauses(database.ForKeyShare), pledge.EventID)
	if err != nil {
		return err
	}
	if _, isFound := titleByFundID[*pledge.FundID]; !isFound {
		return apperror.NotFound("fund")
	}
	return nil
}

// mergeChanges returns the details of pledge with changes applied.
func mergeChanges(pledge Pledge, changes api.PledgeChanges) (input api.PledgeInput, err error) {
	input.DisplayName = optional.GetOr(changes.DisplayName, pledge.DisplayName)
	input.AmountKobo = optional.GetOr(changes.AmountKobo, pledge.AmountKobo)
	input.Phone = new(optional.GetOr(changes.Phone, text.FromOptional(pledge.Phone)))
	if input.FundID, err = parseClearable("fundId", changes.FundID, pledge.FundID, uuid.Parse); err != nil {
		return input, err
	}
	if input.GuestID, err = parseClearable("guestId", changes.GuestID, pledge.GuestID, uuid.Parse); err != nil {
		return input, err
	}
	input.DueAt, err = parseClearable("dueAt", changes.DueAt, pledge.DueAt, func(value string) (time.Time, error) {
		return time.Parse(time.RFC3339, value)
	})
	return input, err
}

// parseClearable returns current for an omitted change, and nil for an empty one.
func parseClearable[Value any](field string, change *string, current *Value, parse func(string) (Value, error)) (*Value, error) {
	if change == nil {
		return current, nil
	}
	if *change == "" {
		return nil, nil
	}
	value, err := parse(*change)
	if err != nil {
		return nil, apperror.InvalidField(field, field+" is not valid.")
	}
	return &value, nil
}

func parsePhone(input string) (*string, error) {
	if text.CleanLine(input) == "" {
		return nil, nil
	}
	phone, err := contact.NormalizePhone("phone", input)
	return &phone, err
}

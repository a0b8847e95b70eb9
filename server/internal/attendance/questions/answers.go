package questions

import (
	"context"
	"fmt"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

const (
	// AnswersField is the request field that holds a reply's answers. A refusal names AnswersField.<question id>.
	AnswersField    = "answers"
	maxAnswerLength = 200
)

// ParseNewAnswers validates input from a form that showed no earlier answers. It leaves out the blank ones, so
// that they clear none. A nil input is from a client that asks no questions, and passes.
func ParseNewAnswers(eventQuestions []api.Question, field string, input api.Answers) (api.Answers, error) {
	changes, err := parseChanges(eventQuestions, field, nil, input)
	if err != nil || input == nil {
		return nil, err
	}
	answers := guests.Guest{}.MergeAnswers(changes)
	return answers, checkRequired(eventQuestions, field, answers)
}

// ParseReplyAnswers is ParseNewAnswers for the AnswersField of a request to eventID.
func ParseReplyAnswers(db *gorm.DB, eventID uuid.UUID, input api.Answers) (api.Answers, error) {
	eventQuestions, err := ListAll(db, eventID)
	if err != nil {
		return nil, err
	}
	return ParseNewAnswers(eventQuestions, AnswersField, input)
}

// ParseHostAnswers implements guests.AnswerParser.
func ParseHostAnswers(db *gorm.DB, guest guests.Guest, input api.Answers) (api.Answers, error) {
	eventQuestions, err := ListAll(db, guest.EventID)
	if err != nil {
		return nil, err
	}
	return parseChanges(eventQuestions, AnswersField, guest.Answers, input)
}

// RecordAnswers applies a guest's changes to their own answers. A nil input changes and requires nothing,
// and a guest who has declined need not answer.
func RecordAnswers(tx *gorm.DB, list guests.LockedList, guest guests.Guest, input api.Answers) (guests.Guest, error) {
	if input == nil {
		return guest, nil
	}
	eventQuestions, err := ListAll(tx, guest.EventID)
	if err != nil {
		return guests.Guest{}, err
	}
	changes, err := parseChanges(eventQuestions, AnswersField, guest.Answers, input)
	if err != nil {
		return guests.Guest{}, err
	}
	if guest.Rsvp != api.RsvpDeclined {
		if err := checkRequired(eventQuestions, AnswersField, guest.MergeAnswers(changes)); err != nil {
			return guests.Guest{}, err
		}
	}
	return list.SaveAnswers(guest, changes)
}

// UpdateOwnAnswers is RecordAnswers for the holder of a personal link. It leaves the reply as it is, so it
// also serves a ticket holder and a guest who awaits approval.
func (s *Service) UpdateOwnAnswers(ctx context.Context, inviteToken string, input api.Answers) error {
	db := s.DB.WithContext(ctx)
	guest, err := guests.GetGuestByToken(db, inviteToken)
	if err != nil {
		return err
	}
	event, err := s.Events.GetEvent(db, guest.EventID)
	if err != nil {
		return err
	}
	if !event.IsVisibleTo(event.GetAttendeeRole(guest.HasInvitation())) {
		return apperror.NotFound("invitation")
	}
	if err := event.CheckAction(api.EventActionReply); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		list, err := s.Guests.LockList(tx, event.ID)
		if err != nil {
			return err
		}
		// The first read preceded the lock.
		if guest, err = guests.GetGuestByToken(tx, inviteToken); err != nil {
			return err
		}
		_, err = RecordAnswers(tx, list, guest, input)
		return err
	})
}

// parseChanges returns input cleaned. It accepts an answer to a removed question, whose form may have been
// open, and an answer in current, whose choice the host may have withdrawn.
func parseChanges(eventQuestions []api.Question, field string, current, input api.Answers) (api.Answers, error) {
	changes := api.Answers{}
	for _, asked := range eventQuestions {
		key := asked.ID.String()
		rawAnswer, isPresent := input[key]
		if !isPresent {
			continue
		}
		changes[key] = text.CleanLine(rawAnswer)
		if err := checkAnswer(asked, field+"."+key, changes[key]); err != nil && changes[key] != current[key] {
			return nil, err
		}
	}
	if len(changes) < len(input) {
		return nil, apperror.InvalidField(field, "One of the answers is to a question that this event doesn’t have.")
	}
	return changes, nil
}

func checkAnswer(asked api.Question, field, answer string) error {
	if utf8.RuneCountInString(answer) > maxAnswerLength {
		return apperror.InvalidField(field, fmt.Sprintf("An answer can have at most %d characters.", maxAnswerLength))
	}
	if asked.Kind == api.QuestionKindChoice && answer != "" && !slices.Contains(asked.Choices, answer) {
		return apperror.InvalidField(field, "“"+answer+"” isn’t one of the choices. Please choose again.")
	}
	return nil
}

func checkRequired(eventQuestions []api.Question, field string, answers api.Answers) error {
	for _, asked := range eventQuestions {
		if key := asked.ID.String(); asked.IsRequired && !asked.IsRemoved && answers[key] == "" {
			return apperror.InvalidField(field+"."+key, "Please answer “"+asked.Prompt+"”")
		}
	}
	return nil
}

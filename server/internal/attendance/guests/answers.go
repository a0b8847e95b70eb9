package guests

import (
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// AnswerParser validates changes to the answers of guest. The owner of the questions implements it,
// because that package imports this one.
type AnswerParser func(db *gorm.DB, guest Guest, input api.Answers) (api.Answers, error)

// MergeAnswers returns the guest's answers after changes, in which an empty text clears an answer.
// The result is nil when no answer is left.
func (g Guest) MergeAnswers(changes api.Answers) api.Answers {
	answers := api.Answers{}
	maps.Copy(answers, g.Answers)
	maps.Copy(answers, changes)
	maps.DeleteFunc(answers, func(_, answer string) bool { return answer == "" })
	if len(answers) == 0 {
		return nil
	}
	return answers
}

// SaveAnswers applies validated changes to guest, which the caller read under this list's lock.
func (l LockedList) SaveAnswers(guest Guest, changes api.Answers) (Guest, error) {
	answers := guest.MergeAnswers(changes)
	if maps.Equal(answers, guest.Answers) {
		return guest, nil
	}
	encoded, err := encodeJSONColumn(answers)
	if err != nil {
		return Guest{}, err
	}
	guest.Answers = answers
	_, err = l.updateGuests([]uuid.UUID{guest.ID}, map[string]any{"answers": encoded})
	return guest, err
}

// saveHostAnswers stores the answers that a host entered for guest. No question is required of a host.
func (s *Service) saveHostAnswers(list LockedList, guest Guest, input api.Answers) (Guest, error) {
	if len(input) == 0 {
		return guest, nil
	}
	changes, err := s.ParseAnswers(list.tx, guest, input)
	if err != nil {
		return Guest{}, err
	}
	return list.SaveAnswers(guest, changes)
}

package questions

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// question is kept after its removal, because its answers refer to it.
type question struct {
	ID       uuid.UUID
	EventID  uuid.UUID
	Sequence int64 `gorm:"->"`
	Prompt   string
	Kind     api.QuestionKind
	// Choices is empty for a text question.
	Choices    []string `gorm:"serializer:json"`
	IsRequired bool
	IsRemoved  bool
}

var questionOrder = database.KeysetOrder[question, int64]{
	KeyColumn:   "sequence",
	IDColumn:    "id",
	GetPosition: func(row question) (int64, uuid.UUID) { return row.Sequence, row.ID },
}

// ListAll returns an event's questions in order, with the removed ones.
func ListAll(db *gorm.DB, eventID uuid.UUID) ([]api.Question, error) {
	var rows []question
	if err := selectQuestions(db, eventID).Order("sequence").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list questions of event %s: %w", eventID, err)
	}
	return database.MapRows(rows, toResponse), nil
}

// ListAsked returns the questions that an event's guests are asked, in order.
func ListAsked(db *gorm.DB, eventID uuid.UUID) ([]api.Question, error) {
	askedByEventID, err := ListAskedByEvent(db, []uuid.UUID{eventID})
	return askedByEventID[eventID], err
}

// ListAskedByEvent is ListAsked for several events, in one query.
func ListAskedByEvent(db *gorm.DB, eventIDs []uuid.UUID) (map[uuid.UUID][]api.Question, error) {
	var rows []question
	if err := db.Where("event_id IN ? AND NOT is_removed", eventIDs).Order("sequence").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list questions of %d events: %w", len(eventIDs), err)
	}
	askedByEventID := map[uuid.UUID][]api.Question{}
	for _, row := range rows {
		askedByEventID[row.EventID] = append(askedByEventID[row.EventID], toResponse(row))
	}
	return askedByEventID, nil
}

func selectQuestions(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&question{}).Where("event_id = ?", eventID)
}

func getQuestion(db *gorm.DB, eventID, questionID uuid.UUID) (question, error) {
	return database.TakeRow[question](selectQuestions(db, eventID).Where("id = ?", questionID), "question")
}

func toResponse(row question) api.Question {
	return api.Question{
		ID: row.ID, Prompt: row.Prompt, Kind: row.Kind, Choices: row.Choices, IsRequired: row.IsRequired, IsRemoved: row.IsRemoved,
	}
}

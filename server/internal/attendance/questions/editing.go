package questions

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const (
	maxAskedCount  = 5
	minChoiceCount = 2
)

// CreateQuestion adds a question after an event's others.
func (s *Service) CreateQuestion(ctx context.Context, event events.Event, key *uuid.UUID, input api.QuestionInput) (api.Question, error) {
	request := idempotency.NewRequest("questions:"+event.ID.String(), key, input)
	row, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, questionID uuid.UUID) (question, error) {
		if err := lockForEditing(tx, event); err != nil {
			return question{}, err
		}
		return applyInput(tx, question{ID: questionID, EventID: event.ID, Kind: api.QuestionKindText}, input)
	})
	return toResponse(row), err
}

// UpdateQuestion changes the fields that input sets. It changes no answer.
func (s *Service) UpdateQuestion(ctx context.Context, event events.Event, questionID uuid.UUID, input api.QuestionInput) (api.Question, error) {
	var row question
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if err := lockForEditing(tx, event); err != nil {
			return err
		}
		if row, err = getQuestion(tx, event.ID, questionID); err != nil {
			return err
		}
		if row, err = applyInput(tx, row, input); err != nil {
			return err
		}
		return tx.Select("prompt", "kind", "choices", "is_required", "is_removed").Updates(&row).Error
	})
	return toResponse(row), err
}

// lockForEditing serializes the edits of an event's questions, so that maxAskedCount holds.
func lockForEditing(tx *gorm.DB, event events.Event) error {
	if err := event.CheckAction(api.EventActionEdit); err != nil {
		return err
	}
	return database.LockKey(tx, "questions:"+event.ID.String())
}

func applyInput(tx *gorm.DB, row question, input api.QuestionInput) (question, error) {
	row.Prompt, row.Kind = text.CleanLine(optional.GetOr(input.Prompt, row.Prompt)), optional.GetOr(input.Kind, row.Kind)
	row.IsRequired, row.IsRemoved = optional.GetOr(input.IsRequired, row.IsRequired), optional.GetOr(input.IsRemoved, row.IsRemoved)
	if row.Prompt == "" {
		return question{}, apperror.InvalidField("prompt", "Type your question.")
	}
	choices, err := parseChoices(row.Kind, optional.GetOr(input.Choices, row.Choices))
	if err != nil {
		return question{}, err
	}
	row.Choices = choices
	return row, checkAskedCount(tx, row)
}

func parseChoices(kind api.QuestionKind, inputs []string) ([]string, error) {
	choices := []string{}
	if kind == api.QuestionKindText {
		return choices, nil
	}
	for _, choice := range database.MapRows(inputs, text.CleanLine) {
		if slices.ContainsFunc(choices, func(earlier string) bool { return strings.EqualFold(earlier, choice) }) {
			return nil, apperror.InvalidField("choices", "“"+choice+"” is listed twice.")
		}
		if choice != "" {
			choices = append(choices, choice)
		}
	}
	if len(choices) < minChoiceCount {
		return nil, apperror.InvalidField("choices", fmt.Sprintf("Give at least %d choices.", minChoiceCount))
	}
	return choices, nil
}

func checkAskedCount(tx *gorm.DB, row question) error {
	var otherCount int64
	if err := selectQuestions(tx, row.EventID).Where("NOT is_removed AND id <> ?", row.ID).Count(&otherCount).Error; err != nil {
		return err
	}
	if !row.IsRemoved && otherCount >= maxAskedCount {
		return apperror.Conflict("question_limit", fmt.Sprintf("You can ask at most %d questions. Remove one first.", maxAskedCount))
	}
	return nil
}

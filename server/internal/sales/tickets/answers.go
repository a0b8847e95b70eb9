package tickets

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/questions"
	"ariya/internal/platform/apperror"
)

// BuildAnswersField returns the request field that holds the answers for the ticket at index.
func BuildAnswersField(index int) string {
	return fmt.Sprintf("attendeeAnswers.%d", index)
}

// parseAttendeeAnswers returns the answers of each ticket's holder, or nil for an order that sends none.
func parseAttendeeAnswers(db *gorm.DB, order ticketOrder, input *[]api.Answers) ([]api.Answers, error) {
	if input == nil {
		return nil, nil
	}
	if len(*input) != order.getLine().Quantity {
		return nil, apperror.InvalidField("attendeeAnswers", "Each ticket needs its own answers.")
	}
	eventQuestions, err := questions.ListAll(db, order.EventID)
	if err != nil {
		return nil, err
	}
	attendeeAnswers := make([]api.Answers, order.getLine().Quantity)
	for index, answers := range *input {
		if attendeeAnswers[index], err = questions.ParseNewAnswers(eventQuestions, BuildAnswersField(index), answers); err != nil {
			return nil, err
		}
	}
	return attendeeAnswers, nil
}

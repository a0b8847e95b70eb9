package questions

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/platform/database"
)

// maxFormerChoiceCount bounds the totals of a choice question that was once a text question.
const maxFormerChoiceCount = 20

// answerGroup counts the guests who gave one answer to one question.
type answerGroup struct {
	api.ChoiceTotal
	QuestionID uuid.UUID
}

type sortedAnswer struct {
	api.GuestAnswer
	SearchName string
}

var answerOrder = database.KeysetOrder[sortedAnswer, string]{
	KeyColumn:   "search_name",
	IDColumn:    "id",
	GetPosition: func(row sortedAnswer) (string, uuid.UUID) { return row.SearchName, row.ID },
}

// GetTotals counts the answers of an event's confirmed guests. It leaves out a removed question that has none.
func GetTotals(db *gorm.DB, eventID uuid.UUID) (api.AnswerTotals, error) {
	eventQuestions, err := ListAll(db, eventID)
	if err != nil {
		return api.AnswerTotals{}, err
	}
	groupsByQuestionID, err := groupAnswers(db, eventID, eventQuestions)
	if err != nil {
		return api.AnswerTotals{}, err
	}
	totals := api.AnswerTotals{Questions: []api.QuestionTotals{}}
	for _, asked := range eventQuestions {
		if groups := groupsByQuestionID[asked.ID]; !asked.IsRemoved || len(groups) > 0 {
			totals.Questions = append(totals.Questions, buildQuestionTotals(asked, groups))
		}
	}
	totals.ConfirmedCount, err = guestlists.CountConfirmed(db, eventID)
	return totals, err
}

// ListAnswers returns a page of the confirmed guests' answers to a question.
func ListAnswers(db *gorm.DB, eventID, questionID uuid.UUID, params api.ListAnswersParams) (api.GuestAnswerPage, error) {
	if _, err := getQuestion(db, eventID, questionID); err != nil {
		return api.GuestAnswerPage{}, err
	}
	answer := gorm.Expr("coalesce(answers ->> ?::text, '')", questionID.String())
	query := guestlists.SelectConfirmed(db, eventID).Select("id, name, search_name, ? AS answer", answer)
	if params.Answer == nil {
		query = query.Where("? <> ''", answer)
	} else {
		query = query.Where("? = ?", answer, *params.Answer)
	}
	page, err := database.FindPage(query, answerOrder, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	items := database.MapRows(page.Rows, func(row sortedAnswer) api.GuestAnswer { return row.GuestAnswer })
	return api.GuestAnswerPage{Items: items, NextCursor: page.NextCursor}, err
}

// groupAnswers puts all the answers to a text question in one group, whose Answer is empty.
func groupAnswers(db *gorm.DB, eventID uuid.UUID, eventQuestions []api.Question) (map[uuid.UUID][]api.ChoiceTotal, error) {
	var choiceQuestionIDs []string
	for _, asked := range eventQuestions {
		if asked.Kind == api.QuestionKindChoice {
			choiceQuestionIDs = append(choiceQuestionIDs, asked.ID.String())
		}
	}
	var groups []answerGroup
	err := guestlists.SelectConfirmed(db, eventID).Joins("CROSS JOIN jsonb_each_text(guests.answers) AS entry").
		Select(`entry.key AS question_id, CASE WHEN entry.key IN ? THEN entry.value ELSE '' END AS answer,
			count(*) AS guest_count, sum(`+guestlists.ExpectedPeopleSQL+`) AS people_count`, choiceQuestionIDs).
		Group("question_id, answer").Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("count answers of event %s: %w", eventID, err)
	}
	groupsByQuestionID := map[uuid.UUID][]api.ChoiceTotal{}
	for _, group := range groups {
		groupsByQuestionID[group.QuestionID] = append(groupsByQuestionID[group.QuestionID], group.ChoiceTotal)
	}
	return groupsByQuestionID, nil
}

func buildQuestionTotals(asked api.Question, groups []api.ChoiceTotal) api.QuestionTotals {
	totals := api.QuestionTotals{
		Question: asked,
		Choices:  database.MapRows(asked.Choices, func(choice string) api.ChoiceTotal { return api.ChoiceTotal{Answer: choice} }),
	}
	var formerChoices []api.ChoiceTotal
	for _, group := range groups {
		totals.AnsweredCount += group.GuestCount
		if index := slices.Index(asked.Choices, group.Answer); index >= 0 {
			totals.Choices[index] = group
		} else if asked.Kind == api.QuestionKindChoice {
			formerChoices = append(formerChoices, group)
		}
	}
	slices.SortFunc(formerChoices, func(a, b api.ChoiceTotal) int {
		return cmp.Or(cmp.Compare(b.GuestCount, a.GuestCount), cmp.Compare(a.Answer, b.Answer))
	})
	totals.Choices = append(totals.Choices, formerChoices[:min(len(formerChoices), maxFormerChoiceCount)]...)
	return totals
}

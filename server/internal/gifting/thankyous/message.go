package thankyous

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/placeholders"
	"ariya/internal/platform/text"
)

const defaultMessage = "Dear " + placeholders.Name + ", thank you for your generous gift. It means so much to us, and we are truly grateful."

// thankYouMessage is the text that a host wrote for every giver of an event.
type thankYouMessage struct {
	EventID uuid.UUID `gorm:"primaryKey"`
	Message string
}

// SetMessage replaces the text of the thank-yous of eventID.
func (s *Service) SetMessage(ctx context.Context, eventID uuid.UUID, input string) error {
	message := text.CleanParagraphs(input)
	if message == "" {
		return apperror.InvalidField("message", "Write a message.")
	}
	if placeholders.HasLink(message) {
		return apperror.InvalidField("message", "A thank-you has no personal link. Remove "+placeholders.Link+".")
	}
	return s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&thankYouMessage{EventID: eventID, Message: message}).Error
}

// getMessage returns the host's text, or else the default with the event's signature.
func getMessage(db *gorm.DB, event events.Event) (string, error) {
	var stored thankYouMessage
	if err := db.Where("event_id = ?", event.ID).Find(&stored).Error; err != nil {
		return "", fmt.Errorf("read thank-you message of event %s: %w", event.ID, err)
	}
	return cmp.Or(stored.Message, defaultMessage+"\n\n"+cmp.Or(event.HostedBy, event.Title)), nil
}

package pledges

import (
	"fmt"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

func (s *Service) buildReminderSMS(event events.Event, pledge Pledge) string {
	return notify.BuildTitledSMS(event.Title, fmt.Sprintf("thank you for your pledge. %s remains%s. Pay: %s",
		money.FormatNaira(pledge.BalanceKobo), describeDueDate(pledge), s.buildPayURL(pledge)))
}

func (s *Service) buildWhatsAppURL(event events.Event, pledge Pledge) string {
	return contact.BuildWhatsAppURL(text.FromOptional(pledge.Phone), fmt.Sprintf(
		"Dear %s, thank you for your pledge at %s. %s remains%s. You can pay all or part of it with your personal link: %s",
		pledge.DisplayName, event.Title, money.FormatNaira(pledge.BalanceKobo), describeDueDate(pledge), s.buildPayURL(pledge)))
}

func describeDueDate(pledge Pledge) string {
	if pledge.DueAt == nil {
		return ""
	}
	return ", due " + clock.FormatShortDate(*pledge.DueAt)
}

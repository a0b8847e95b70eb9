package operator

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/text"
)

// MaxSearchResults limits the events, and the payments, of one search.
const MaxSearchResults = 50

// foldedHostNameSQL is text.FoldForSearch of a user's name.
const foldedHostNameSQL = `lower(translate(regexp_replace(normalize(display_name, NFKD), '[\u0300-\u036f]', '', 'g'), 'ɓɗƙƴƁƊƘƳ’', 'bdkybdky'''))`

// EventMatch is an event that a search found.
type EventMatch struct {
	events.Event
	HostName string
}

// PaymentMatch is a payment that a search found.
type PaymentMatch struct {
	payments.Payment
	EventTitle string
}

// SearchResults holds the newest matches.
type SearchResults struct {
	Events   []EventMatch
	Payments []PaymentMatch
}

// Search finds events by id, title, venue or host, and payments by reference or by their payer's contact.
func (s *Service) Search(ctx context.Context, query string) (results SearchResults, err error) {
	if query = text.CleanLine(query); query == "" {
		return SearchResults{}, nil
	}
	db := s.DB.WithContext(ctx)
	eventCondition, paymentCondition := buildSearchConditions(query)
	err = db.Table("events").Select("events.*, display_name AS host_name").Joins("JOIN users ON users.id = host_id").
		Where(eventCondition).Order("start_at DESC, events.id").Limit(MaxSearchResults).Find(&results.Events).Error
	if err != nil {
		return SearchResults{}, fmt.Errorf("search events: %w", err)
	}
	for index, match := range results.Events {
		results.Events[index].Event = match.AdvanceStatus(s.Clock.Now())
	}
	err = db.Table("payments").Select("payments.*, title AS event_title").Joins("JOIN events ON events.id = event_id").
		Where(paymentCondition).Order("payments.created_at DESC").Limit(MaxSearchResults).Find(&results.Payments).Error
	if err != nil {
		return SearchResults{}, fmt.Errorf("search payments: %w", err)
	}
	return results, nil
}

func buildSearchConditions(query string) (eventCondition, paymentCondition clause.Expr) {
	if id, err := uuid.Parse(query); err == nil {
		return gorm.Expr("events.id IN (?, (SELECT event_id FROM payouts WHERE id = ?))", id, id), gorm.Expr("payments.id = ?", id)
	}
	if email, err := contact.NormalizeEmail("query", query); err == nil {
		return gorm.Expr("email = ?", email), gorm.Expr("payer_email = ?", email)
	}
	if phone, err := contact.NormalizePhone("query", query); err == nil {
		return gorm.Expr("phone = ?", phone), gorm.Expr("payer_phone = ?", phone)
	}
	folded := text.FoldForSearch(query)
	return gorm.Expr("strpos(search_text, ?) > 0 OR strpos("+foldedHostNameSQL+", ?) > 0", folded, folded),
		gorm.Expr("provider_ref IN (?, ?)", query, strings.ToUpper(query))
}

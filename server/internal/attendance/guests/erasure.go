package guests

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/erasure"
)

// ErasePersonalData anonymizes the subject's own entries, and removes the guests of their events.
// The removal locks those lists for their totals, and takes no versions, because no staff remain to download them.
func (s *Service) ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	if err := s.anonymizeOwnEntries(tx, auth.User{Phone: subject.Phone, Email: subject.Email}); err != nil {
		return err
	}
	return subject.ExecuteStatements(tx,
		"SELECT FROM guest_list_versions WHERE event_id IN @hostedEvents ORDER BY event_id FOR UPDATE",
		`UPDATE guests SET name = '', search_name = '', phone = NULL, email = NULL, group_name = '', table_label = '', note = '', answers = NULL,
		     eligibility_history = NULL, removed_at = @now
		 WHERE event_id IN @hostedEvents`,
	)
}

// anonymizeOwnEntries erases the names and contacts that the requests and purchases of user put on
// guest lists. The passes stay valid, and a request that has no pass is removed. An entry that a host
// typed loses only its answers.
func (s *Service) anonymizeOwnEntries(tx *gorm.DB, user auth.User) error {
	var entries []Guest
	if err := tx.Scopes(filterByContact(user.Phone, user.Email)).Where("is_self_registered OR answers IS NOT NULL").Order("event_id").Find(&entries).Error; err != nil {
		return err
	}
	for _, entry := range entries {
		list, err := s.LockList(tx, entry.EventID)
		if err != nil {
			return err
		}
		if err := s.LoadCheckIns(tx, &entry); err != nil {
			return err
		}
		if _, err := list.updateGuests([]uuid.UUID{entry.ID}, s.buildErasedColumns(entry)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) buildErasedColumns(entry Guest) map[string]any {
	if !entry.IsSelfRegistered {
		return map[string]any{"answers": nil}
	}
	unnamed := Guest{}.withDetails(Details{Name: fallbackName})
	columns := map[string]any{"name": unnamed.Name, "search_name": unnamed.SearchName, "phone": nil, "email": nil, "note": "", "answers": nil}
	if !entry.HasPass() && entry.TicketID == nil && entry.CheckedInAt == nil && entry.RemovedAt == nil {
		columns["removed_at"] = s.Clock.Now()
	}
	return columns
}

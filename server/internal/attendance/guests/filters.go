package guests

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// belongsToContactOwnerSQL leaves out an unverified reply without a pass. A stranger can have made it, and it must not
// decline, be rejected or take a purchased ticket in the name of the contact's owner.
const belongsToContactOwnerSQL = "(NOT guests.is_contact_unverified OR guests.rsvp = 'accepted')"

// Scope is a GORM scope on the guests table.
type Scope = func(query *gorm.DB) *gorm.DB

// FilterByIDs keeps the guests among guestIDs, however many there are.
func FilterByIDs(guestIDs []uuid.UUID) Scope {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("guests.id = ANY(?::uuid[])", database.FormatUUIDArray(guestIDs))
	}
}

// FilterByUser keeps the guests that belong to user through a verified contact.
func FilterByUser(user auth.User) Scope {
	return func(query *gorm.DB) *gorm.DB {
		return filterByContact(user.Phone, user.Email)(query).Where(belongsToContactOwnerSQL)
	}
}

func filterByContact(phone, email *string) Scope {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("guests.phone = ? OR guests.email = ?", phone, email)
	}
}

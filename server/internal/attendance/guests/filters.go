package guests

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// Scope is a GORM scope on the guests table.
type Scope = func(query *gorm.DB) *gorm.DB

// FilterByIDs keeps the guests among guestIDs, however many there are.
func FilterByIDs(guestIDs []uuid.UUID) Scope {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("guests.id = ANY(?::uuid[])", database.FormatUUIDArray(guestIDs))
	}
}

// FilterByUser keeps the guests that match a verified contact of user.
func FilterByUser(user auth.User) Scope {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("guests.phone = ? OR guests.email = ?", user.Phone, user.Email)
	}
}

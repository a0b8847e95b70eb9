package guests

import (
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// Scope is a GORM scope on the guests table.
type Scope = func(query *gorm.DB) *gorm.DB

var (
	likeEscaper        = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
	phoneSearchPattern = regexp.MustCompile(`^[+( ]*\d[\d ()-]*$`)
	nonDigitPattern    = regexp.MustCompile(`\D`)
)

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

// FilterBySearch keeps the guests whose name contains every word of search, or whose phone ends with it.
func FilterBySearch(search string) Scope {
	search = text.FoldForSearch(search)
	return func(query *gorm.DB) *gorm.DB {
		if phoneSearchPattern.MatchString(search) {
			// People type 0803… for the stored +234803….
			digits := nonDigitPattern.ReplaceAllString(search, "")
			return query.Where("guests.phone LIKE ? OR guests.phone LIKE ? OR guests.search_name LIKE ?",
				"%"+digits, "+234"+strings.TrimPrefix(digits, "0")+"%", "%"+search+"%")
		}
		for word := range strings.FieldsSeq(search) {
			query = query.Where("guests.search_name LIKE ?", "%"+likeEscaper.Replace(word)+"%")
		}
		return query
	}
}

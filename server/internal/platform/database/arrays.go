package database

import (
	"strings"

	"github.com/google/uuid"
)

// FormatUUIDArray returns a PostgreSQL array literal, which is one parameter however long ids is.
// GORM would expand a slice into one parameter for each id.
func FormatUUIDArray(ids uuid.UUIDs) string {
	return "{" + strings.Join(ids.Strings(), ",") + "}"
}

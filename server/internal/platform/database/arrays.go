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

// OpaqueUUIDArraySQL takes the result of FormatUUIDArray and hides its length from the planner.
// PostgreSQL otherwise plans a statement again for each short array, which can take longer than running it.
const OpaqueUUIDArraySQL = "(SELECT ?::uuid[])::uuid[]"

// AnyOfBatchSQL follows "column =". With a visible length, the planner scans a table of 50,000 rows for each batch of 1,000 ids.
const AnyOfBatchSQL = "ANY(" + OpaqueUUIDArraySQL + ")"

package board

import (
	"strings"

	"github.com/google/uuid"
)

type idSet map[uuid.UUID]bool

func newIDSet(ids []uuid.UUID) idSet {
	set := make(idSet, len(ids))
	for _, id := range ids {
		set[id] = true
	}
	return set
}

// formatIDArray returns a PostgreSQL array literal. GORM would expand a slice into one parameter for each id.
func formatIDArray(ids uuid.UUIDs) string {
	return "{" + strings.Join(ids.Strings(), ",") + "}"
}

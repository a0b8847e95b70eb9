package board

import "github.com/google/uuid"

type idSet map[uuid.UUID]bool

func newIDSet(ids []uuid.UUID) idSet {
	set := make(idSet, len(ids))
	for _, id := range ids {
		set[id] = true
	}
	return set
}

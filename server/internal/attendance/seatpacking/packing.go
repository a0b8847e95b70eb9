// Package seatpacking assigns whole parties to tables. It is pure and deterministic.
package seatpacking

import (
	"maps"
	"slices"

	"github.com/google/uuid"
)

// Party is an unseated guest with the people who come with them.
type Party struct {
	ID          uuid.UUID
	Size        int
	GroupName   string
	HasAccepted bool
}

// Table is a table with the people who already sit there.
type Table struct {
	Capacity int
	// SeatedCount can exceed Capacity.
	SeatedCount int
	// ReservedGroupName is the only group that may be added. It is empty for an open table.
	ReservedGroupName string
	SeatedGroupNames  []string
}

// Assignment maps the id of each seated party to the index of its table.
type Assignment map[uuid.UUID]int

// AssignTables seats parties in the free seats of tables. When the seats do not suffice, accepted parties go first.
func AssignTables(parties []Party, tables []Table) Assignment {
	assignment := packParties(parties, tables)
	accepted := filterParties(parties, func(party Party) bool { return party.HasAccepted })
	if len(accepted) == len(parties) || len(assignment.listUnseated(accepted)) == 0 {
		return assignment
	}
	assignment = packParties(accepted, tables)
	maps.Copy(assignment, packParties(assignment.listUnseated(parties), assignment.addToTables(accepted, tables)))
	return assignment
}

// packParties returns the result of the earliest strategy that seats the most people.
func packParties(parties []Party, tables []Table) Assignment {
	best := newLayout(tables)
	for _, seatParties := range strategies {
		candidate := newLayout(tables)
		seatParties(candidate, parties)
		if len(candidate.assignment) == len(parties) {
			return candidate.assignment
		}
		if candidate.seatedCount > best.seatedCount {
			best = candidate
		}
	}
	// seatGroupsApart can win while a party that it left out fits beside another group.
	seatFirstFitDecreasing(best, best.assignment.listUnseated(parties))
	return best.assignment
}

func (a Assignment) listUnseated(parties []Party) []Party {
	return filterParties(parties, func(party Party) bool {
		_, isSeated := a[party.ID]
		return !isSeated
	})
}

// addToTables returns a copy of tables at which the assigned parties sit.
func (a Assignment) addToTables(parties []Party, tables []Table) []Table {
	tables = slices.Clone(tables)
	for _, party := range parties {
		if tableIndex, isSeated := a[party.ID]; isSeated {
			table := &tables[tableIndex]
			table.SeatedCount += party.Size
			table.SeatedGroupNames = append(slices.Clip(table.SeatedGroupNames), party.GroupName)
		}
	}
	return tables
}

func filterParties(parties []Party, isIncluded func(Party) bool) []Party {
	return slices.DeleteFunc(slices.Clone(parties), func(party Party) bool { return !isIncluded(party) })
}

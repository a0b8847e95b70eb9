package seatpacking_test

import (
	"cmp"
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/internal/attendance/seatpacking"
)

var (
	groupGenerator = rapid.SampledFrom([]string{"", "Bride", "Groom", "Choir", "Work"})
	partyGenerator = rapid.Custom(func(t *rapid.T) Party {
		return Party{
			ID: uuid.New(), Size: rapid.IntRange(1, 8).Draw(t, "size"),
			GroupName: groupGenerator.Draw(t, "groupName"), HasAccepted: rapid.Bool().Draw(t, "hasAccepted"),
		}
	})
	tableGenerator = rapid.Custom(func(t *rapid.T) Table {
		table := Table{
			Capacity:          rapid.IntRange(1, 14).Draw(t, "capacity"),
			SeatedCount:       rapid.SampledFrom([]int{0, 0, 0, 1, 4, 12}).Draw(t, "seatedCount"),
			ReservedGroupName: rapid.SampledFrom([]string{"", "", "", "Bride", "Choir"}).Draw(t, "reservedGroupName"),
		}
		if table.SeatedCount > 0 {
			table.SeatedGroupNames = []string{groupGenerator.Draw(t, "seatedGroupName")}
		}
		return table
	})
)

// checkAssignments calls checkProperty with random parties, their assignment, and the tables before and after it.
func checkAssignments(t *testing.T, checkProperty func(t *rapid.T, parties []Party, assignment seatpacking.Assignment, before, after []Table)) {
	rapid.Check(t, func(t *rapid.T) {
		parties := rapid.SliceOfN(partyGenerator, 0, 60).Draw(t, "parties")
		before := rapid.SliceOfN(tableGenerator, 0, 20).Draw(t, "tables")
		assignment := seatpacking.AssignTables(parties, before)
		after := slices.Clone(before)
		for _, party := range parties {
			if tableIndex, isSeated := assignment[party.ID]; isSeated {
				after[tableIndex].SeatedCount += party.Size
			}
		}
		checkProperty(t, parties, assignment, before, after)
	})
}

// findFirstFit returns the first reserved table with room for party, or else the first open one, or else -1.
func findFirstFit(tables []Table, party Party) int {
	for _, reservedGroupName := range []string{party.GroupName, ""} {
		for tableIndex, table := range tables {
			if table.ReservedGroupName == reservedGroupName && table.SeatedCount+party.Size <= table.Capacity {
				return tableIndex
			}
		}
	}
	return -1
}

func TestNoTableIsFilledPastItsCapacity(t *testing.T) {
	t.Parallel()
	checkAssignments(t, func(t *rapid.T, _ []Party, _ seatpacking.Assignment, before, after []Table) {
		for tableIndex, table := range before {
			require.LessOrEqual(t, after[tableIndex].SeatedCount, max(table.Capacity, table.SeatedCount))
		}
	})
}

func TestReservedTableGetsOnlyItsGroup(t *testing.T) {
	t.Parallel()
	checkAssignments(t, func(t *rapid.T, parties []Party, assignment seatpacking.Assignment, tables, _ []Table) {
		for groupName, tableIndexes := range listTablesByGroup(parties, assignment) {
			for _, tableIndex := range tableIndexes {
				require.Contains(t, []string{"", groupName}, tables[tableIndex].ReservedGroupName)
			}
		}
	})
}

func TestUnseatedPartyFitsNoTable(t *testing.T) {
	t.Parallel()
	checkAssignments(t, func(t *rapid.T, parties []Party, assignment seatpacking.Assignment, _, after []Table) {
		for _, party := range parties {
			if _, isSeated := assignment[party.ID]; !isSeated {
				require.Equal(t, -1, findFirstFit(after, party))
			}
		}
	})
}

func TestEveryoneIsSeatedAtTheTablesThatFirstFitDecreasingNeeds(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		parties := rapid.SliceOfN(partyGenerator, 10, 60).Draw(t, "parties")
		tables := rapid.SliceOfN(tableGenerator, 0, 6).Draw(t, "tables")
		packed := slices.Clone(tables)
		for _, party := range slices.SortedFunc(slices.Values(parties), func(left, right Party) int { return cmp.Compare(right.Size, left.Size) }) {
			if findFirstFit(packed, party) == -1 {
				table := Table{Capacity: rapid.IntRange(party.Size, 12).Draw(t, "capacity")}
				tables, packed = append(tables, table), append(packed, table)
			}
			packed[findFirstFit(packed, party)].SeatedCount += party.Size
		}

		require.Len(t, seatpacking.AssignTables(parties, tables), len(parties))
	})
}

func TestGroupsShareNoTableWhileTablesAreSpare(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		parties := rapid.SliceOfN(partyGenerator, 1, 60).Draw(t, "parties")

		assignment := seatpacking.AssignTables(parties, buildTablesOfTen(len(parties)))

		var usedIndexes []int
		for _, tableIndexes := range listTablesByGroup(parties, assignment) {
			usedIndexes = append(usedIndexes, tableIndexes...)
		}
		require.Len(t, slices.Compact(slices.Sorted(slices.Values(usedIndexes))), len(usedIndexes))
	})
}

func TestGroupOfSinglesTakesTheFewestTables(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		groupSizes := rapid.SliceOfN(rapid.IntRange(1, 40), 1, 8).Draw(t, "groupSizes")
		var parties []Party
		for groupIndex, groupSize := range groupSizes {
			parties = append(parties, buildParties(fmt.Sprint("Group ", groupIndex), slices.Repeat([]int{1}, groupSize)...)...)
		}

		assignment := seatpacking.AssignTables(rapid.Permutation(parties).Draw(t, "order"), buildTablesOfTen(32))

		tablesByGroup := listTablesByGroup(parties, assignment)
		for groupIndex, groupSize := range groupSizes {
			require.Len(t, tablesByGroup[fmt.Sprint("Group ", groupIndex)], (groupSize+9)/10)
		}
	})
}

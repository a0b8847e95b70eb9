package seatpacking_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/attendance/seatpacking"
)

type (
	Party = seatpacking.Party
	Table = seatpacking.Table
)

func buildParties(groupName string, sizes ...int) []Party {
	parties := make([]Party, len(sizes))
	for index, size := range sizes {
		parties[index] = Party{ID: uuid.New(), Size: size, GroupName: groupName}
	}
	return parties
}

func buildTablesOfTen(tableCount int) []Table {
	return slices.Repeat([]Table{{Capacity: 10}}, tableCount)
}

// listTablesByGroup returns the distinct table indexes of each group's seated parties.
func listTablesByGroup(parties []Party, assignment seatpacking.Assignment) map[string][]int {
	tablesByGroup := map[string][]int{}
	for _, party := range parties {
		if tableIndex, isSeated := assignment[party.ID]; isSeated && !slices.Contains(tablesByGroup[party.GroupName], tableIndex) {
			tablesByGroup[party.GroupName] = append(tablesByGroup[party.GroupName], tableIndex)
		}
	}
	return tablesByGroup
}

func TestGroupTakesItsReservedTableFirst(t *testing.T) {
	t.Parallel()
	parties := buildParties("Choir", 2, 3)

	assignment := seatpacking.AssignTables(parties, []Table{{Capacity: 10}, {Capacity: 10, ReservedGroupName: "Choir"}})

	assert.Equal(t, []int{1}, listTablesByGroup(parties, assignment)["Choir"])
}

func TestLateGuestJoinsTheTableOfTheirGroup(t *testing.T) {
	t.Parallel()
	parties := buildParties("Choir", 2)

	assignment := seatpacking.AssignTables(parties, []Table{{Capacity: 10}, {Capacity: 10, SeatedCount: 8, SeatedGroupNames: []string{"Choir"}}})

	assert.Equal(t, seatpacking.Assignment{parties[0].ID: 1}, assignment)
}

func TestSmallGroupsShareTablesWithoutBeingSplit(t *testing.T) {
	t.Parallel()
	parties := slices.Concat(buildParties("A", 4, 3), buildParties("B", 3, 3), buildParties("C", 2, 2), buildParties("D", 2, 1))

	assignment := seatpacking.AssignTables(parties, buildTablesOfTen(2))

	assert.Equal(t, map[string][]int{"A": {0}, "B": {1}, "C": {1}, "D": {0}}, listTablesByGroup(parties, assignment))
}

func TestSeatsPartiesThatFirstFitDecreasingCannot(t *testing.T) {
	t.Parallel()
	parties := slices.Concat(buildParties("A", 4, 4), buildParties("B", 3, 3, 3, 3))

	assert.Len(t, seatpacking.AssignTables(parties, buildTablesOfTen(2)), len(parties))
}

func TestAcceptedPartiesGoFirstWhenSeatsAreShort(t *testing.T) {
	t.Parallel()
	accepted := Party{ID: uuid.New(), Size: 3, HasAccepted: true}

	assignment := seatpacking.AssignTables(append(buildParties("", 10), accepted), buildTablesOfTen(1))

	assert.Equal(t, seatpacking.Assignment{accepted.ID: 0}, assignment)
}

func TestFullHallKeepsEachGroupWithinOneTableOfItsMinimum(t *testing.T) {
	t.Parallel()
	var parties []Party
	for groupIndex := range 12 { // 75 people each, who need 8 tables.
		parties = append(parties, buildParties(fmt.Sprint("Group ", groupIndex), slices.Repeat([]int{1, 2, 2, 3, 2, 1, 4}, 5)...)...)
	}

	assignment := seatpacking.AssignTables(parties, buildTablesOfTen(90))

	require.Len(t, assignment, len(parties))
	for groupName, tableIndexes := range listTablesByGroup(parties, assignment) {
		assert.LessOrEqual(t, len(tableIndexes), 9, groupName)
	}
}

package seatpacking

import "slices"

// layout is the state of the tables while one strategy runs.
type layout struct {
	tables    []Table
	freeSeats []int
	// openTables holds the tables that are not reserved, and emptyTables those of them where nobody sits.
	openTables  seatIndex
	emptyTables seatIndex
	// These hold table indexes by group name.
	reservedTables map[string][]int
	joinedTables   map[string][]int

	assignment  Assignment
	seatedCount int
}

func newLayout(tables []Table) *layout {
	l := &layout{
		tables: tables, freeSeats: make([]int, len(tables)),
		openTables: newSeatIndex(len(tables)), emptyTables: newSeatIndex(len(tables)),
		reservedTables: map[string][]int{}, joinedTables: map[string][]int{}, assignment: Assignment{},
	}
	for tableIndex, table := range tables {
		l.freeSeats[tableIndex] = max(table.Capacity-table.SeatedCount, 0)
		if table.ReservedGroupName != "" {
			l.reservedTables[table.ReservedGroupName] = append(l.reservedTables[table.ReservedGroupName], tableIndex)
			continue
		}
		l.openTables.setSeats(tableIndex, l.freeSeats[tableIndex])
		if table.SeatedCount == 0 {
			l.emptyTables.setSeats(tableIndex, table.Capacity)
		}
		for _, groupName := range table.SeatedGroupNames {
			l.joinedTables[groupName] = append(l.joinedTables[groupName], tableIndex)
		}
	}
	return l
}

// fillOwnTables fills the tables that are reserved for group, then the open ones where it already sits.
func (l *layout) fillOwnTables(group *partyQueue) {
	for _, tableIndex := range slices.Concat(l.reservedTables[group.groupName], l.joinedTables[group.groupName]) {
		l.fillTable(tableIndex, group)
	}
}

// fillFewestTables seats parties of queue until none fits any of candidates.
func (l *layout) fillFewestTables(candidates seatIndex, queue *partyQueue) {
	for queue.peopleCount > 0 {
		if !l.fillBestTable(candidates, queue) {
			return
		}
	}
}

// fillBestTable fills the first of candidates that holds the whole queue, or else the one with the most seats.
func (l *layout) fillBestTable(candidates seatIndex, queue *partyQueue) (hasSeated bool) {
	tableIndex, isFound := candidates.findFirst(max(min(queue.peopleCount, candidates.getMostSeats()), 1))
	return isFound && l.fillTable(tableIndex, queue)
}

func (l *layout) fillTable(tableIndex int, queue *partyQueue) (hasSeated bool) {
	parties := queue.takeParties(l.freeSeats[tableIndex])
	for _, party := range parties {
		l.seatParty(party, tableIndex)
	}
	return len(parties) > 0
}

func (l *layout) findFirstFit(party Party) (tableIndex int, isFound bool) {
	for _, reservedIndex := range l.reservedTables[party.GroupName] {
		if l.freeSeats[reservedIndex] >= party.Size {
			return reservedIndex, true
		}
	}
	return l.openTables.findFirst(party.Size)
}

func (l *layout) seatParty(party Party, tableIndex int) {
	l.assignment[party.ID] = tableIndex
	l.seatedCount += party.Size
	l.freeSeats[tableIndex] -= party.Size
	if l.tables[tableIndex].ReservedGroupName == "" {
		l.openTables.setSeats(tableIndex, l.freeSeats[tableIndex])
		l.emptyTables.setSeats(tableIndex, 0)
	}
}

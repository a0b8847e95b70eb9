package seatpacking

import (
	"cmp"
	"slices"
)

// strategies go from the one that keeps groups together best to the ones that only pack.
var strategies = []func(*layout, []Party){seatGroupsApart, seatGroupsSharing, seatTableByTable, seatFirstFitDecreasing}

// seatGroupsApart gives each group consecutive tables of its own. Parties without a group can join any table.
func seatGroupsApart(l *layout, parties []Party) {
	groups, ungrouped := splitByGroup(parties)
	for _, group := range groups {
		l.fillOwnTables(group)
		l.fillFewestTables(l.emptyTables, group)
	}
	others := newPartyQueue("", ungrouped)
	l.fillFewestTables(l.emptyTables, others)
	l.fillFewestTables(l.openTables, others)
}

// seatGroupsSharing gives each group the tables that it can fill. The remainders share the other tables, whole where they fit.
func seatGroupsSharing(l *layout, parties []Party) {
	queues, ungrouped := splitByGroup(parties)
	for _, group := range queues {
		l.fillOwnTables(group)
		for group.peopleCount >= l.emptyTables.getMostSeats() {
			if !l.fillBestTable(l.emptyTables, group) {
				break
			}
		}
	}
	for _, party := range ungrouped {
		queues = append(queues, newPartyQueue("", []Party{party}))
	}
	sortLargestFirst(queues)
	for _, remainder := range queues {
		l.fillFewestTables(l.openTables, remainder)
	}
}

// seatTableByTable fills each open table as far as any parties can. It takes parties of one size in the order of their groups.
func seatTableByTable(l *layout, parties []Party) {
	groups, _ := splitByGroup(parties)
	for _, group := range groups {
		l.fillOwnTables(group)
	}
	l.fillFewestTables(l.openTables, newPartyQueue("", sortBySizeAndGroup(l.assignment.listUnseated(parties))))
}

// seatFirstFitDecreasing seats each party, largest first, at the first table with room: a reserved one, or else an open one.
func seatFirstFitDecreasing(l *layout, parties []Party) {
	for _, party := range sortBySizeAndGroup(parties) {
		if tableIndex, isFound := l.findFirstFit(party); isFound {
			l.seatParty(party, tableIndex)
		}
	}
}

// splitByGroup returns a queue for each group, largest first.
func splitByGroup(parties []Party) (groups []*partyQueue, ungrouped []Party) {
	var groupNames []string
	partiesByGroup := map[string][]Party{}
	for _, party := range parties {
		if party.GroupName != "" && partiesByGroup[party.GroupName] == nil {
			groupNames = append(groupNames, party.GroupName)
		}
		partiesByGroup[party.GroupName] = append(partiesByGroup[party.GroupName], party)
	}
	for _, groupName := range groupNames {
		groups = append(groups, newPartyQueue(groupName, partiesByGroup[groupName]))
	}
	sortLargestFirst(groups)
	return groups, partiesByGroup[""]
}

func sortLargestFirst(queues []*partyQueue) {
	slices.SortStableFunc(queues, func(left, right *partyQueue) int { return cmp.Compare(right.peopleCount, left.peopleCount) })
}

func sortBySizeAndGroup(parties []Party) []Party {
	return slices.SortedStableFunc(slices.Values(parties), func(left, right Party) int {
		return cmp.Or(cmp.Compare(right.Size, left.Size), cmp.Compare(left.GroupName, right.GroupName))
	})
}

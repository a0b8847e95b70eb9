package guestfiles

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

// matcher compares the rows of a file with an event's guests. A listed guest matches at most one row.
type matcher struct {
	rows            []*row
	listed, removed []*person
	personByID      map[uuid.UUID]*person
}

// matchRows sets the status and the match of each row. Every pass sees only the rows that the stricter passes left.
func matchRows(rows []*row, stored []guests.Guest) {
	unifyGroupNames(rows, stored)
	m := matcher{rows: rows, personByID: make(map[uuid.UUID]*person, len(stored))}
	for index, guest := range stored {
		current := newPerson(guest.GetDetails())
		current.guest, m.personByID[guest.ID] = &stored[index], &current
		if guest.RemovedAt == nil {
			m.listed = append(m.listed, &current)
		} else if guest.ReplacedByID == nil {
			m.removed = append(m.removed, &current)
		}
	}
	// An export from before a reissue has the guest's previous id.
	for _, guest := range stored {
		if guest.ReplacedByID != nil {
			m.personByID[guest.ID] = m.personByID[*guest.ReplacedByID]
		}
	}
	listedByIdentity := newPersonIndex(m.listed, listIdentityKeys)
	m.matchByID()
	m.matchByEqualIdentity(listedByIdentity)
	rowsByName := newPersonIndex(m.markRepeats(), listNameKeys)
	m.matchByIdentity(listedByIdentity)
	m.matchByUniqueName(rowsByName)
	m.markRemoved()
	m.markNearMatches(rowsByName)
	m.refuseCollisions()
}

func (m matcher) listUnmatchedRows() []*row {
	return slices.DeleteFunc(slices.Clone(m.rows), func(current *row) bool { return current.status != api.ImportRowStatusValid })
}

// matchByID prefers the row that kept the name, because a host can add a guest by copying an exported row.
func (m matcher) matchByID() {
	for _, requiresName := range []bool{true, false} {
		for _, current := range m.listUnmatchedRows() {
			exported := m.personByID[current.exportedID]
			if exported == nil || exported.isMatched || exported.guest.RemovedAt != nil || requiresName && !current.name.Matches(exported.name) {
				continue
			}
			current.canRename = true
			current.markMatched(exported)
		}
	}
}

func (m matcher) matchByEqualIdentity(listedByIdentity personIndex) {
	for _, current := range m.listUnmatchedRows() {
		candidates := listedByIdentity.findPeople(&current.person, func(listed *person) bool { return !listed.isMatched && listed.name.Equals(current.name) })
		if len(candidates) > 0 {
			current.markMatched(candidates[0])
		}
	}
}

// markRepeats marks each row that repeats another, and returns the people that remain in the file.
func (m matcher) markRepeats() []*person {
	var distinct []*person
	for _, current := range m.rows {
		if current.match != nil {
			distinct = append(distinct, &current.person)
		}
	}
	rowsByIdentity := newPersonIndex(distinct, listIdentityKeys)
	for _, current := range m.listUnmatchedRows() {
		if originals := rowsByIdentity.findSameName(&current.person); len(originals) > 0 {
			current.markRepeated(originals[0])
			continue
		}
		rowsByIdentity.addPerson(&current.person)
		distinct = append(distinct, &current.person)
	}
	return distinct
}

// matchByIdentity allows for a missing title, unless the row could then be either of a couple.
func (m matcher) matchByIdentity(listedByIdentity personIndex) {
	for _, current := range m.listUnmatchedRows() {
		if candidates := listedByIdentity.findSameName(&current.person); len(candidates) == 1 && !candidates[0].isMatched {
			current.markMatched(candidates[0])
		}
	}
}

// matchByUniqueName needs a name that occurs once in the file and once on the list, and no contact on one side.
func (m matcher) matchByUniqueName(rowsByName personIndex) {
	listedByName := newPersonIndex(m.listed, listNameKeys)
	for _, current := range m.listUnmatchedRows() {
		candidates := listedByName.findSameName(&current.person)
		if len(candidates) != 1 || candidates[0].isMatched || current.hasContact() && candidates[0].hasContact() {
			continue
		}
		if m.findRemovedByID(current) == nil && len(rowsByName.findSameName(&current.person)) == 0 {
			current.markMatched(candidates[0])
		}
	}
}

func (m matcher) findRemovedByID(current *row) []*person {
	if exported := m.personByID[current.exportedID]; exported != nil && exported.guest.RemovedAt != nil {
		return []*person{exported}
	}
	return nil
}

func (m matcher) markRemoved() {
	removedByIdentity, removedByName := newPersonIndex(m.removed, listIdentityKeys), newPersonIndex(m.removed, listNameKeys)
	for _, current := range m.listUnmatchedRows() {
		nameMatches := slices.DeleteFunc(removedByName.findSameName(&current.person),
			func(removed *person) bool { return removed.hasContact() && current.hasContact() })
		if candidates := slices.Concat(m.findRemovedByID(current), removedByIdentity.findSameName(&current.person), nameMatches); len(candidates) > 0 {
			current.markPossibleDuplicate(candidates[0], "Removed from your list. Tick to add them again, with a new link.")
		}
	}
}

// markNearMatches skips the guests that have a row of their own, since the file then lists both people.
func (m matcher) markNearMatches(rowsByName personIndex) {
	unmatched := newPersonIndex(slices.DeleteFunc(slices.Clone(m.listed), func(listed *person) bool { return listed.isMatched }), listSimilarityKeys)
	for _, current := range m.listUnmatchedRows() {
		candidates := unmatched.findPeople(&current.person, func(listed *person) bool {
			return current.name.IsSimilar(listed.name, current.findSharedContact(listed) != "")
		})
		if len(candidates) == 0 && !current.hasContact() {
			candidates = rowsByName.findSameName(&current.person)
		}
		if len(candidates) > 0 {
			current.markPossibleDuplicate(candidates[0], describeSimilarity(&current.person, candidates[0]))
		}
	}
}

func describeSimilarity(current, candidate *person) string {
	switch sharedContact := current.findSharedContact(candidate); {
	case candidate.guest == nil:
		return "The same name is on " + candidate.location + "."
	case sharedContact != "":
		return "Both have " + sharedContact + "."
	case current.name.Key != candidate.name.Key:
		return "The names are almost the same."
	case current.hasContact() && candidate.hasContact():
		return "The same name, with another phone or email."
	default:
		return "The names are alike, and no phone or email tells them apart."
	}
}

// refuseCollisions invalidates an update that would give a guest the name and the contact of another.
func (m matcher) refuseCollisions() {
	var changedRows []*row
	replacementByPerson := map[*person]*person{}
	for _, current := range m.rows {
		if current.status == api.ImportRowStatusUpdated && !current.match.details.HasSameIdentity(current.mergeDetails()) {
			changedRows, replacementByPerson[current.match] = append(changedRows, current), new(newPerson(current.mergeDetails()))
		}
	}
	if len(changedRows) == 0 {
		return
	}
	resultByIdentity := newPersonIndex(nil, listIdentityKeys)
	for _, listed := range m.listed {
		resultByIdentity.addPerson(cmp.Or(replacementByPerson[listed], listed))
	}
	for _, current := range changedRows {
		if others := resultByIdentity.findSameName(replacementByPerson[current.match]); len(others) > 0 {
			current.markInvalid(api.GuestDetailNameName, others[0].details.Name+" is already on your guest list.")
		}
	}
}

package guestfiles

import (
	"slices"
	"strings"

	"ariya/internal/attendance/guestnames"
	"ariya/internal/attendance/guests"
)

// maxBucketSize keeps matching linear when thousands of guests share a name or a planner's phone.
const maxBucketSize = 50

// person is what matching compares: a stored guest, or a row of the file.
type person struct {
	details guests.Details
	name    guestnames.Name
	// guest is nil for a row, and location is empty for a guest.
	guest     *guests.Guest
	location  string
	isMatched bool
}

func newPerson(details guests.Details) person {
	return person{details: details, name: guestnames.Parse(details.Name)}
}

func (p *person) hasContact() bool {
	return p.details.Phone != "" || p.details.Email != ""
}

// findSharedContact returns the empty string if there is none.
func (p *person) findSharedContact(other *person) string {
	for _, key := range p.details.ListContactKeys() {
		if slices.Contains(other.details.ListContactKeys(), key) {
			return key
		}
	}
	return ""
}

// personIndex finds the people who have a key in common with a given person.
type personIndex struct {
	listKeys    func(*person) []string
	peopleByKey map[string][]*person
}

func newPersonIndex(people []*person, listKeys func(*person) []string) personIndex {
	index := personIndex{listKeys, make(map[string][]*person, len(people))}
	for _, current := range people {
		index.addPerson(current)
	}
	return index
}

func (i personIndex) addPerson(added *person) {
	for _, key := range i.listKeys(added) {
		if bucket := i.peopleByKey[key]; len(bucket) < maxBucketSize {
			i.peopleByKey[key] = append(bucket, added)
		}
	}
}

// findPeople never returns subject itself.
func (i personIndex) findPeople(subject *person, accepts func(*person) bool) []*person {
	var found []*person
	for _, key := range i.listKeys(subject) {
		for _, candidate := range i.peopleByKey[key] {
			if candidate != subject && accepts(candidate) && !slices.Contains(found, candidate) {
				found = append(found, candidate)
			}
		}
	}
	return found
}

func (i personIndex) findSameName(subject *person) []*person {
	return i.findPeople(subject, func(candidate *person) bool { return subject.name.Matches(candidate.name) })
}

func listNameKeys(subject *person) []string {
	return []string{subject.name.Key}
}

func listIdentityKeys(subject *person) []string {
	keys := subject.details.ListContactKeys()
	for index := range keys {
		keys[index] += "\n" + subject.name.Key
	}
	return keys
}

// listSimilarityKeys returns the contacts, the name, and the name without each one of its words.
func listSimilarityKeys(subject *person) []string {
	const maxWordCount = 6
	var keys []string
	if subject.hasContact() {
		keys = subject.details.ListContactKeys()
	}
	keys = append(keys, subject.name.Key)
	if words := subject.name.Words; len(words) > 1 && len(words) <= maxWordCount {
		for index := range words {
			keys = append(keys, strings.Join(slices.Concat(words[:index], words[index+1:]), " "))
		}
	}
	return keys
}

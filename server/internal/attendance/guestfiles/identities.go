package guestfiles

import (
	"slices"

	"ariya/internal/attendance/guestnames"
	"ariya/internal/attendance/guests"
)

type identitySet map[[2]string][]guestnames.Name

func (s identitySet) Add(details guests.Details) {
	name := guestnames.Parse(details.Name)
	for _, key := range details.ListContactKeys() {
		s[[2]string{name.Key, key}] = append(s[[2]string{name.Key, key}], name)
	}
}

func (s identitySet) Contains(details guests.Details) bool {
	name := guestnames.Parse(details.Name)
	return slices.ContainsFunc(details.ListContactKeys(), func(key string) bool { return slices.ContainsFunc(s[[2]string{name.Key, key}], name.Matches) })
}

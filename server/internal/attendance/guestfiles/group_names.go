package guestfiles

import (
	"cmp"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/text"
)

// unifyGroupNames gives a row's group, unless a listed guest has it exactly, the first spelling that differs only in case or marks.
func unifyGroupNames(rows []*row, stored []guests.Guest) {
	isListed, spellingByFolded := map[string]bool{}, map[string]string{}
	registerSpelling := func(groupName string) string {
		folded := text.FoldForSearch(groupName)
		spellingByFolded[folded] = cmp.Or(spellingByFolded[folded], groupName)
		return spellingByFolded[folded]
	}
	for _, guest := range stored {
		if guest.RemovedAt == nil && !isListed[guest.GroupName] {
			isListed[guest.GroupName] = true
			registerSpelling(guest.GroupName)
		}
	}
	for _, current := range rows {
		if groupName := current.details.GroupName; groupName != "" && !isListed[groupName] {
			current.details.GroupName = registerSpelling(groupName)
		}
	}
}

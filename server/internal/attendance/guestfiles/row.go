package guestfiles

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
)

const partyUnits = `(?:guests?|people|persons?|seats?|pax)`

var (
	partySizePattern   = regexp.MustCompile(`(?i)^'?(\d{1,3})(?:[.,]0{1,2})? ?` + partyUnits + `?$`)
	placeholderPattern = regexp.MustCompile(`(?i)^(#?n/?a|nil|null|nan|none|tb[acd]|[?.\p{Pd}]+)$`)
	phoneListPattern   = regexp.MustCompile(`(?i)^(.{7,}?) ?(?:[/,;&]|\bor\b|\band\b) ?[+(\d]`)
	emailListPattern   = regexp.MustCompile(`^(\S+?@[^\s/,;]+)[ /,;].*@`)
)

// entry is one guest as the file spells it.
type entry struct {
	name, phone, email, partySize, groupName, tableLabel string
}

// row is a checked entry. Its details are normalized unless it is invalid.
type row struct {
	number  int
	details guests.Details
	status  api.ImportRowStatus
	message string
}

func parseEntry(number int, source entry) row {
	phone, hasMorePhones := takeFirst(removePlaceholder(source.phone), phoneListPattern)
	email, hasMoreEmails := takeFirst(removePlaceholder(source.email), emailListPattern)
	partySize, isPartySizeValid := parsePartySize(removePlaceholder(source.partySize))
	rawDetails := guests.Details{
		Name: source.name, Phone: phone, Email: strings.TrimPrefix(email, "mailto:"),
		MaxPartySize: partySize, GroupName: source.groupName, TableLabel: source.tableLabel,
	}
	if !isPartySizeValid {
		return row{number, rawDetails, api.ImportRowStatusInvalid,
			fmt.Sprintf("“%s” isn’t a party size. Write a whole number, like 2.", truncateCell(source.partySize))}
	}
	details, err := rawDetails.Normalize()
	if appError, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		return row{number, rawDetails, api.ImportRowStatusInvalid, appError.Message}
	}

	result := row{number: number, details: details, status: api.ImportRowStatusValid}
	if hasMorePhones {
		result.message = "Only the first phone number is kept."
	} else if hasMoreEmails {
		result.message = "Only the first email address is kept."
	}
	return result
}

// removePlaceholder returns the empty string for a cell such as "N/A".
func removePlaceholder(cell string) string {
	return placeholderPattern.ReplaceAllString(cell, "")
}

func takeFirst(cell string, listPattern *regexp.Regexp) (first string, hasMore bool) {
	if match := listPattern.FindStringSubmatch(cell); match != nil {
		return match[1], true
	}
	return cell, false
}

func parsePartySize(cell string) (partySize int, isValid bool) {
	match := partySizePattern.FindStringSubmatch(cell)
	if match == nil {
		return 1, cell == ""
	}
	partySize, err := strconv.Atoi(match[1])
	return partySize, err == nil
}

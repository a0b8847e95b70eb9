package guestfiles

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

const (
	testHeader = "Name,Phone,Seats,Table,Email,Guest ID,Group\n"
	phone      = "+2348025550111"
	otherPhone = "+2348025550112"
)

func newGuest(name, phone string) guests.Guest {
	return guests.Guest{ID: uuid.New(), Name: name, Phone: text.ToOptional(phone), MaxPartySize: 3, PartySize: 1, TableLabel: "4"}
}

func matchLines(t *testing.T, lines string, stored ...guests.Guest) []api.ImportRow {
	t.Helper()
	_, rows, err := readRows(events.Event{}, []byte(testHeader+lines), api.ImportChoices{})
	require.NoError(t, err)
	matchRows(rows, stored)
	return database.MapRows(rows, (*row).toResponse)
}

func joinStatuses(rows []api.ImportRow) string {
	return strings.Join(database.MapRows(rows, func(current api.ImportRow) string { return string(current.Status) }), " ")
}

func TestMatchingRules(t *testing.T) {
	t.Parallel()
	tayo := []guests.Guest{newGuest("Mr. Tayo Sowole", phone)}
	nameOnly := []guests.Guest{newGuest("Musa Sani", "")}
	sameNameGuests := []guests.Guest{newGuest("Musa Sani", phone), newGuest("Musa Sani", otherPhone)}
	couple := []guests.Guest{newGuest("Mr Tayo Sowole", phone), newGuest("Mrs Tayo Sowole", phone)}
	for name, testCase := range map[string]struct {
		stored          []guests.Guest
		lines, expected string
	}{
		"other spelling and empty cells": {tayo, "Sowole Tayo," + phone, "duplicate"},
		"changed table":                  {tayo, "Mr Tayo Sowole," + phone + ",,5", "updated"},
		"spellings within the file":      {nil, "Mr. Tayo Sowole," + phone + "\nSowole Tayo," + phone, "valid duplicate"},
		"relative on the phone":          {tayo, "Kemi Sowole," + phone, "valid"},
		"spouse on the phone":            {tayo, "Mrs Tayo Sowole," + phone, "valid"},
		"either of a couple":             {couple, "Tayo Sowole," + phone, "possible_duplicate"},
		"unique name without a contact":  {tayo, "Tayo Sowole,,2", "updated"},
		"unique name gains a contact":    {nameOnly, "Musa Sani," + phone, "updated"},
		"name twice in the file":         {nameOnly, "Musa Sani," + phone + "\nMusa Sani," + otherPhone, "possible_duplicate possible_duplicate"},
		"name twice on the list":         {sameNameGuests, "Musa Sani,,2", "possible_duplicate"},
		"same name on another phone":     {tayo, "Tayo Sowole," + otherPhone, "possible_duplicate"},
		"same name beside the guest":     {tayo, "Tayo Sowole," + otherPhone + "\nTayo Sowole," + phone, "valid duplicate"},
		"typing error":                   {tayo, "Tayo Showole,,1", "possible_duplicate"},
		"name again without its contact": {nil, "Musa Sani," + phone + "\nMusa Sani", "valid possible_duplicate"},
	} {
		assert.Equal(t, testCase.expected, joinStatuses(matchLines(t, testCase.lines, testCase.stored...)), name)
	}
}

func TestUpdateChangesOnlyTheFilledCells(t *testing.T) {
	t.Parallel()
	rows := matchLines(t, "sowole tayo,,,5", newGuest("Mr. Táyọ̀ Sowole", phone))

	assert.Equal(t, []api.ImportChange{{Field: "tableLabel", From: "4", To: "5"}}, rows[0].Match.Changes)
}

func TestRepeatedNameWithoutAContactSaysHowToKeepBoth(t *testing.T) {
	t.Parallel()
	assert.Contains(t, matchLines(t, "Mama Tobi,,,1\nMama Tobi,,,2")[1].Message, "If this is someone else")
}

func TestEmptyCellsEraseNoField(t *testing.T) {
	t.Parallel()
	guest := newGuest("Musa Sani", phone)
	guest.Email, guest.GroupName, guest.Note = new("musa@example.com"), "Choir", "Arrives late"

	assert.Empty(t, matchLines(t, "Musa Sani,,,,,"+guest.ID.String(), guest)[0].Match.Changes)
}

func TestCopiedExportRowIsANewGuest(t *testing.T) {
	t.Parallel()
	guest := newGuest("Musa Sani", phone)

	rows := matchLines(t, "Kemi Lawal,,,,,"+guest.ID.String()+"\nMusa Sani,,,,,"+guest.ID.String(), guest)

	assert.Equal(t, "valid duplicate", joinStatuses(rows))
}

func TestAnotherPersonOnAnExportedRowHasAWarning(t *testing.T) {
	t.Parallel()
	guest := newGuest("Musa Sani", phone)

	rows := matchLines(t, "Kemi Lawal,"+otherPhone+",,,,"+guest.ID.String(), guest)

	assert.Contains(t, rows[0].Message, "Kemi Lawal takes over the reply, link and pass of Musa Sani")
}

func TestCorrectedSpellingOnAnExportedRowHasNoWarning(t *testing.T) {
	t.Parallel()
	guest := newGuest("Musa Sani", phone)

	assert.Empty(t, matchLines(t, "Musa Sanni,,,,,"+guest.ID.String(), guest)[0].Message)
}

func TestGroupNamesThatDifferInCaseAreOneGroup(t *testing.T) {
	t.Parallel()
	guest := newGuest("Musa Sani", phone)
	guest.GroupName = "Choir"

	rows := matchLines(t, "Kemi,,,,,,CHOIR\nUche,,,,,,Bride’s family\nDayo,,,,,,bride's Family", guest)

	assert.Equal(t, []string{"Choir", "Bride’s family", "Bride’s family"},
		database.MapRows(rows, func(current api.ImportRow) string { return current.GroupName }))
}

func TestListedGroupsThatDifferInCaseStayApart(t *testing.T) {
	t.Parallel()
	musa, kemi := newGuest("Musa", ""), newGuest("Kemi", "")
	musa.GroupName, kemi.GroupName = "Choir", "CHOIR"

	assert.Equal(t, "duplicate duplicate", joinStatuses(matchLines(t, "Musa,,,,,,Choir\nKemi,,,,,,CHOIR", musa, kemi)))
}

func TestRenamingIntoAnotherGuestIsInvalid(t *testing.T) {
	t.Parallel()
	guest := newGuest("Musa Sani", phone)

	rows := matchLines(t, "Kemi Lawal,,,,,"+guest.ID.String(), guest, newGuest("Kemi Lawal", phone))

	assert.Equal(t, "invalid", joinStatuses(rows))
}

func TestTicketHolderKeepsAPartyOfOne(t *testing.T) {
	t.Parallel()
	holder := newGuest("Musa Sani", phone)
	holder.TicketID, holder.MaxPartySize = new(uuid.New()), 1

	assert.Equal(t, "duplicate", joinStatuses(matchLines(t, "Musa Sani,,4", holder)))
}

func TestSmallerPartyThanAcceptedHasAWarning(t *testing.T) {
	t.Parallel()
	guest := newGuest("Musa Sani", phone)
	guest.Rsvp, guest.PartySize = api.RsvpAccepted, 3

	assert.Equal(t, "They accepted for 3. Their pass will admit 2.", matchLines(t, "Musa Sani,,2", guest)[0].Message)
}

func TestGuestAddedAgainIsPreferredToTheirTombstone(t *testing.T) {
	t.Parallel()
	removed, listed := newGuest("Musa Sani", phone), newGuest("Musa Sani", phone)
	removed.RemovedAt = &time.Time{}

	rows := matchLines(t, "Musa Sani,"+phone+",,,,"+removed.ID.String(), removed, listed)

	assert.Equal(t, &listed.ID, rows[0].Match.GuestID)
}

func TestInvalidRowNamesItsCause(t *testing.T) {
	t.Parallel()
	for line, expected := range map[string]string{
		"Bisi,2.34803E+12":               "dropped digits",
		"Bisi,0803555010":                "full phone number",
		"Bisi,,,,bisi@example":           "full email address",
		"Bisi,,,,bisi ade@example.com":   "full email address",
		"Bisi,,many":                     "“many” isn’t a party size",
		"Bisi,,0":                        "from 1 to 100",
		",08035550101":                   "guest’s name",
		strings.Repeat("a", 101) + ",,1": "at most 100 characters",
	} {
		actual := matchLines(t, line)[0]

		assert.Equal(t, api.ImportRowStatusInvalid, actual.Status, line)
		assert.Contains(t, actual.Message, expected)
	}
}

package guestfiles_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

func TestYesAndNoAreReadAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.Host.ImportGuests(f.Event, "Name\nAda\nBisi\n")

	for _, marks := range [][2]string{{"Yes", "No"}, {"y", "N"}, {"✓", ""}, {"x", ""}, {"✔", "x"}, {"1", "0"}, {"TRUE", "FALSE"}, {"Invited", "Not invited"}, {"yes", "-"}} {
		f.Host.ImportGuests(f.Event, "Name,Engagement\nAda,No\nBisi,Yes\n")

		f.Host.ImportGuests(f.Event, "Name,Engagement\nAda,"+marks[0]+"\nBisi,"+marks[1]+"\n")

		assert.Equal(t, []string{"Ada"}, f.ListInvitedNames(f.Engagement.ID), marks)
	}
}

func TestWeekdayNamesItsSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.ImportGuests(f.Event, "Name,"+f.Engagement.StartAt.In(clock.WAT).Weekday().String()+"?\nAda,Yes\nBisi,No\n")

	assert.Equal(t, []string{"Ada"}, f.ListInvitedNames(f.Engagement.ID))
}

func TestEmptyCellBesideYesAndNoChangesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.ImportGuests(f.Event, "Name,Group,Engagement\nAda,,Yes\nBisi,Family,No\nChidi,Family,\n")

	assert.Equal(t, []string{"Ada", "Chidi"}, f.ListInvitedNames(f.Engagement.ID))
}

func TestOneColumnListsTheSubEvents(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.ImportGuests(f.Event, "Name,Invited to\nAda,Both\nBisi,reception only\nChidi,Engagement & Reception\nDayo,Day 1\n")

	assert.Equal(t, []string{"Ada", "Chidi", "Dayo"}, f.ListInvitedNames(f.Engagement.ID))
	assert.Equal(t, []string{"Ada", "Bisi", "Chidi"}, f.ListInvitedNames(f.Event.ID))
}

func TestUnknownSubEventIsReportedOnItsRow(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	result := f.Host.ImportGuests(f.Event, "Name,Sessions\nAda,Both\nBisi,Reception\nChidi,Picnic\n")

	assert.Contains(t, result.Rows[2].Message, "“Picnic”")
}

func TestReviewShowsAChangeOfSubEvents(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.Host.ImportGuests(f.Event, "Name\nAda\n")

	actual := f.Host.ImportGuests(f.Event, "Name,Engagement\nAda,Yes\n").Rows[0]

	assert.Equal(t, api.ImportRowStatusUpdated, actual.Status)
	assert.Equal(t, &[]string{"Reception"}, actual.Match.PreviousSubEventTitles)
	assert.Equal(t, &[]string{"Engagement", "Reception"}, actual.SubEventTitles)
}

func TestHostChoosesTheSubEventOfAColumn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	const content = "Name,Alaga\nAda,Yes\nBisi,No\n"
	key := f.Host.ImportGuests(f.Event, content).Columns[1].Key

	postImport(t, f.EventFixture, content, api.ImportChoices{SubEventColumns: map[string]api.SubEventColumn{key: {SubEventID: &f.Engagement.ID}}}).RequireSuccess()

	assert.Equal(t, []string{"Ada"}, f.ListInvitedNames(f.Engagement.ID))
}

func TestExportWithSubEventsImportsUnchanged(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	for _, title := range []string{"Engagement", "Children’s party", "Name and phone"} {
		f.Host.CreateSubEvent(f.Event, apiclient.JSON{"title": title, "groupNames": []string{"Choir"}})
	}
	f.Host.ImportGuests(f.Event, "Name,Group\nAda,Family\nBisi,Choir\nChidi,\n")
	expected := string(f.Host.Get(f.BuildPath("/guests/export")).Body)

	result := f.Host.ImportGuests(f.Event, expected)

	assert.Zero(t, result.CreatedCount+result.UpdatedCount)
	assert.Equal(t, expected, string(f.Host.Get(f.BuildPath("/guests/export")).Body))
}

func TestEditedExportChangesTheSubEvents(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)
	f.Host.ImportGuests(f.Event, "Name\nAda\n")
	export := string(f.Host.Get(f.BuildPath("/guests/export")).Body)

	f.Host.ImportGuests(f.Event, strings.Replace(export, ",No,", ",Yes,", 1))

	assert.Equal(t, []string{"Ada"}, f.ListInvitedNames(f.Engagement.ID))
}

func TestNumberNamesItsSubEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.ImportGuests(f.Event, "Name,Session 1\nAda,Yes\nBisi,No\n")

	assert.Equal(t, []string{"Ada"}, f.ListInvitedNames(f.Engagement.ID))
}

func TestSessionHeaderListsTheSubEvents(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSubEvents(t)

	f.Host.ImportGuests(f.Event, "Name,Session\nAda,Engagement\nBisi,Reception\n")
	f.Host.ImportGuests(f.Event, "Session name,Name\nEngagement,Chidi\nReception,Dayo\n")

	assert.Equal(t, []string{"Ada", "Chidi"}, f.ListInvitedNames(f.Engagement.ID))
}

func TestHeaderThatStartsWithSessionKeepsItsField(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.ImportGuests(f.Event, "Name,Session table\nAda,4\n")

	assert.Equal(t, "4", f.Host.ListGuests(f.Event, "")[0].TableLabel)
}

package safety_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// inviteReporter makes the event public and returns a user who is invited to it.
func inviteReporter(f testserver.EventFixture) apiclient.Account {
	reporter := f.CreateAccount()
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"visibility": "public"}).RequireSuccess()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": reporter.User.Phone})
	return reporter
}

func reportAndBlock(f testserver.EventFixture, reporter apiclient.Account) {
	reporter.Post(f.BuildPath("/reports"), apiclient.JSON{"reason": "scam", "details": "No such hall", "blockHost": true}).RequireSuccess()
}

func isEventListed(f testserver.EventFixture, account apiclient.Account, path string) bool {
	return strings.Contains(string(account.Get(path).RequireSuccess().Body), f.Event.ID.String())
}

func runCommand(t *testing.T, deployment *testserver.Deployment, arguments ...string) string {
	output, err := deployment.BuildCommand(arguments...).CombinedOutput()
	require.NoError(t, err, string(output))
	return string(output)
}

func TestBlockHidesTheHostsEventsFromTheReporterOnly(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	reporter := inviteReporter(f)

	reportAndBlock(f, reporter)

	assert.False(t, isEventListed(f, reporter, "/discover"))
	assert.False(t, isEventListed(f, reporter, "/invitations"))
	assert.True(t, isEventListed(f, f.CreateAccount(), "/discover"))
}

func TestUnblockedHostsEventsReturn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	reporter := inviteReporter(f)
	reportAndBlock(f, reporter)
	blockedHosts := apiclient.Decode[api.BlockedHostPage](reporter.Get("/me/blocked-hosts")).Items
	require.Len(t, blockedHosts, 1)

	reporter.Delete("/me/blocked-hosts/" + blockedHosts[0].ID.String()).RequireSuccess()

	assert.True(t, isEventListed(f, reporter, "/invitations"))
}

func TestPrivateEventCanBeReportedThroughItsInvitationLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	token := apiclient.GetInviteToken(f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí"}))

	response := f.CreateAccount().Post(f.BuildPath("/reports"), apiclient.JSON{"reason": "spam", "inviteToken": token})

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestLinkOfAnotherEventDoesNotRevealAPrivateEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	other := f.CreateEventFixture()
	token := apiclient.GetInviteToken(other.Host.AddGuest(other.Event, apiclient.JSON{"name": "Bísí"}))

	response := other.Host.Post(f.BuildPath("/reports"), apiclient.JSON{"reason": "spam", "inviteToken": token})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestReportIsListedUntilTheOperatorDismissesIt(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	f := deployment.CreateEventFixture()
	reportAndBlock(f, inviteReporter(f))
	assert.Contains(t, runCommand(t, deployment, "reports"), "No such hall")

	runCommand(t, deployment, "dismiss", f.Event.ID.String())

	assert.Equal(t, "Open reports: 0\n", runCommand(t, deployment, "reports"))
}

func TestTakeDownCancelsTheEventAndRemovesItsContent(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	f := deployment.CreateEventFixture()

	runCommand(t, deployment, "take-down", f.Event.ID.String())

	event := apiclient.Decode[api.Event](f.Host.Get(f.BuildPath("")))
	assert.Equal(t, api.EventStatusCancelled, event.Status)
	assert.Equal(t, "Removed event", event.Title)
}

func TestTakeDownReachesAnOpenBoard(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	f := deployment.CreateEventFixture()
	stream := f.Host.WatchBoard(f.Event)

	runCommand(t, deployment, "take-down", f.Event.ID.String())

	assert.Equal(t, "Removed event", stream.WaitForSnapshot().Settings.Title)
}

func TestCommandRecordsItsReason(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)

	runCommand(t, deployment, "dismiss", deployment.CreateEventFixture().Event.ID.String(), "The hall exists")

	var reasons []string
	require.NoError(t, deployment.DB.Raw("SELECT reason FROM audit_entries WHERE operator = 'Command line'").Scan(&reasons).Error)
	assert.Equal(t, []string{"The hall exists"}, reasons)
}

package guests_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func startWithGroups(t *testing.T) testserver.EventFixture {
	f := testserver.StartWithEvent(t)
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Ada", "groupName": "Ẹgbẹ́ Choir", "tableLabel": "4", "maxPartySize": 3, "phone": "08035550167"})
	f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "groupName": "Ẹgbẹ́ Choir", "tableLabel": "Table 40", "email": "sunshine@example.com"})
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Chidi", "groupName": "Work", "tableLabel": "High table", "phone": "08055550188"})
	f.Host.AddGuest(f.Event, JSON{"name": "Dayo", "email": "dayo@example.org"})
	return f
}

func TestListFollowsTheGroupAndTheTable(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	for query, expected := range map[string][]string{
		"groupName=Work": {"Chidi"}, "tableLabel=4": {"Ada"}, "groupName=Work&tableLabel=4": {}, "groupName=": {"Dayo"}, "tableLabel=": {"Dayo"},
	} {
		assert.Equal(t, expected, listNames(f, query), query)
	}
}

func TestSearchFindsGroupsTablesEmailsAndDisplayedNumbers(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	for search, expected := range map[string][]string{
		"egbe": {"Ada", "Bisi"}, "choir bisi": {"Bisi"},
		"table 4": {"Ada"}, "4": {"Ada"}, "40": {"Bisi"}, "high": {"Chidi"},
		"sunshine": {"Bisi"}, "@example.org": {"Dayo"}, "example": {},
		"+234 803": {"Ada"}, "+234 803 555 0167": {"Ada"}, "555 016": {"Ada"},
	} {
		assert.Equal(t, expected, listNames(f, "search="+url.QueryEscape(search)), search)
	}
}

func TestSearchFindsNamesAndGroupsInEveryScript(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for index, word := range []string{"Ƙúnlé", "Jo", "O’Neil", "007", "Ёлка", "أسرة", "कुमार", "குமார்", "ガク", "李"} {
		f.Host.AddGuest(f.Event, apiclient.JSON{"name": word})
		member := f.Host.AddGuest(f.Event, apiclient.JSON{"name": fmt.Sprint("Member ", index), "groupName": word})

		assert.ElementsMatch(t, []string{word, member.Name}, listNames(f, "search="+url.QueryEscape(word)), word)
	}
}

func TestCountsFollowTheGroup(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	counts := apiclient.Decode[api.GuestCounts](f.Host.Get(f.BuildPath("/guests/counts?groupName=" + url.QueryEscape("Ẹgbẹ́ Choir"))))

	assert.Equal(t, 2, counts.All)
	assert.Equal(t, 3, counts.ExpectedPeople)
}

func TestSelectingAllFollowsTheTable(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	assert.Len(t, apiclient.Decode[api.GuestIDList](f.Host.Get(f.BuildPath("/guests/ids?tableLabel=4"))).GuestIds, 1)
}

func TestExportFollowsTheGroup(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	export := string(f.Host.Get(f.BuildPath("/guests/export?groupName=Work")).RequireSuccess().Body)

	assert.Contains(t, export, "Chidi")
	assert.NotContains(t, export, "Bisi")
}

func TestInvitationsFollowTheGroup(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	response := f.Host.Post(f.BuildPath("/invitations"), JSON{"channel": "email", "groupName": "Ẹgbẹ́ Choir"})

	assert.Equal(t, 1, apiclient.Decode[api.SendInvitationsResult](response).QueuedCount)
	assert.Equal(t, []string{"Dayo"}, listNames(f, "filter=not_sent"))
}

func TestInvitationProgressFollowsTheGroup(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	progress := apiclient.Decode[api.InvitationProgress](f.Host.Get(f.BuildPath("/invitation-progress?groupName=")))

	assert.Equal(t, 1, progress.UnsentWithEmailCount)
}

func TestAnnouncementFollowsTheTable(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	response := f.Host.Post(f.BuildPath("/announcements"), JSON{"message": "Come early", "audience": "all", "channel": "sms", "tableLabel": "4"})

	announcement := apiclient.Decode[api.Announcement](response)
	assert.Equal(t, 1, announcement.ReachedCount)
	assert.Equal(t, new("4"), announcement.TableLabel)
}

func TestRenamingAGroupToAnotherMergesThem(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	f.Host.Post(f.BuildPath("/guest-groups/rename"), JSON{"groupName": "Ẹgbẹ́ Choir", "newName": " Work "}).RequireSuccess()

	actual := apiclient.Decode[api.GuestGroupList](f.Host.Get(f.BuildPath("/guest-groups")))
	assert.Equal(t, []api.GuestGroup{{Name: "Work", GuestCount: 3, SeatCount: 5}}, actual.Groups)
}

func TestGroupCannotBeRenamedToBlank(t *testing.T) {
	t.Parallel()
	f := startWithGroups(t)

	response := f.Host.Post(f.BuildPath("/guest-groups/rename"), JSON{"groupName": "Work", "newName": " "})

	assert.Equal(t, http.StatusBadRequest, response.Status)
}

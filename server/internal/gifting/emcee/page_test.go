package emcee_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

func TestIssuingTheLinkAgainKeepsIt(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)

	assert.Equal(t, f.pageURL, f.Host.IssueMcLink(f.Event))
}

func TestRevokedLinkCanNeitherReadNorWrite(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada")
	giftID, round := f.listUnreadIDs()[0], f.Host.CreateRound(f.Event, "Couple")

	f.Host.Delete(f.BuildPath("/mc-link")).RequireSuccess()
	f.Host.IssueMcLink(f.Event)

	for _, response := range []apiclient.Response{
		f.Public.Get(f.pageURL), f.Public.Get(f.pageURL + "/content"), f.postMarks(true, giftID),
		f.Public.PostForm(f.pageURL+"/rounds/"+round.ID.String()+"/start", nil),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status)
	}
}

func TestNewLinkKeepsTheReadMarks(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada", "Bísí")
	f.markRead(f.listUnreadIDs()[0])

	f.Host.Delete(f.BuildPath("/mc-link")).RequireSuccess()
	f.pageURL = f.Host.IssueMcLink(f.Event)

	assert.Equal(t, []string{"Bísí"}, f.listNames("unread"))
}

func TestDeletingTheHostRevokesTheLink(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.EndEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.pageURL).Status)
}

func TestHiddenAndAnonymousGiftsShowNoName(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.PaySpray(apiclient.JSON{"displayName": "Heckler", "message": "Heckler was here"})
	f.Host.Patch(f.BuildPath("/gifts/"+f.listUnreadIDs()[0]), apiclient.JSON{"hidden": true}).RequireSuccess()
	f.PaySpray(apiclient.JSON{"displayName": "Admirer", "anonymous": true})

	assert.ElementsMatch(t, []string{"A guest", "Anonymous"}, f.listNames("unread"))
	assert.NotRegexp(t, "Heckler|Admirer", f.GetPage(f.pageURL))
}

func TestHiddenSenderIsAnonymous(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.SendTransfer(f.OpenTransferAccount(), 5_000_00, "ADA EZE")
	require.Equal(t, []string{"Ada Eze"}, f.listNames("unread"))

	f.Host.Put(f.BuildPath("/transfer-account"), apiclient.JSON{"hideSenderNames": true}).RequireSuccess()

	assert.Equal(t, []string{"Anonymous"}, f.listNames("unread"))
}

func TestHiddenLeaderboardNameIsInNeitherList(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Heckler", "Heckler")
	f.markRead(f.listUnreadIDs()[0])

	f.Host.Put(f.BuildPath("/hidden-names"), apiclient.JSON{"displayName": "Heckler", "hidden": true}).RequireSuccess()

	assert.NotContains(t, f.GetPage(f.pageURL), "Heckler")
}

func TestHiddenAmountsAreNowhereOnThePage(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "Couple"))
	f.paySprays("Ada", "Bísí")
	f.markRead(f.listUnreadIDs()[0])
	require.Contains(t, f.GetPage(f.pageURL), "₦2,000")

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"hideAmounts": true})

	assert.NotContains(t, f.GetPage(f.pageURL), "₦")
}

func TestPageHoldsNoNetPaymentIDVenueOrGuest(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "Couple"))
	checkout, guest := f.PaySpray(nil), f.AddAcceptedGuest()
	require.EqualValues(t, 965_00, f.Host.ListRounds(f.Event).EventTotal.NetKobo)

	html := f.GetPage(f.pageURL)

	for _, secret := range []string{"₦965", checkout.PaymentID.String(), f.Event.ID.String(), f.Event.Venue, guest.Name} {
		assert.NotContains(t, html, secret)
	}
}

func TestCalmPageMentionsNoDancing(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "Elders"))

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"giftStyle": "calm"})

	assert.NotRegexp(t, "(?i)danc|spray", f.GetPage(f.pageURL+"/content"))
}

func TestPollHasABodyOnlyAfterAChange(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	contentURL := f.pageURL + "/content"
	client := f.createPollingClient()
	require.Equal(t, http.StatusNotModified, client.Get(contentURL).Status)

	f.paySprays("Ada")

	assert.Equal(t, http.StatusOK, client.Get(contentURL).Status)
}

// createPollingClient returns a client that sends the tag of the page's current content.
func (f pageFixture) createPollingClient() apiclient.Client {
	return f.Public.WithHeader("If-None-Match", f.Public.Get(f.pageURL+"/content").Header.Get("ETag"))
}

func TestPollShowsAMarkFromAnotherPhone(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada")
	client := f.createPollingClient()

	f.markRead(f.listUnreadIDs()[0])

	assert.Equal(t, http.StatusOK, client.Get(f.pageURL+"/content").Status)
}

func TestPollFindsAnUnannouncedChangeOnlyAfterThirtySeconds(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada")
	client := f.createPollingClient()
	require.NoError(t, f.DB.Exec("UPDATE gifts SET is_hidden = true").Error)
	require.Equal(t, http.StatusNotModified, client.Get(f.pageURL+"/content").Status)

	f.Clock.Advance(30 * time.Second)

	assert.Equal(t, http.StatusOK, client.Get(f.pageURL+"/content").Status)
}

func TestStartingARemovedRoundGivesTheReason(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	round := f.Host.CreateRound(f.Event, "Couple")
	f.Host.Delete(apiclient.BuildRoundPath(f.Event, round, "")).RequireSuccess()

	response := f.Public.WithHeader("X-Requested-With", "XMLHttpRequest").PostForm(f.pageURL+"/rounds/"+round.ID.String()+"/start", nil)

	assert.Equal(t, "The host has removed this round.", response.RequireError(http.StatusConflict).Message)
}

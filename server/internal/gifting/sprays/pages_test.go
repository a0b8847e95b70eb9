package sprays_test

import (
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// assetPattern matches every script and image of a page except its fonts and cover patterns.
var assetPattern = regexp.MustCompile(`/static/[\w-]+\.\w+`)

func buildSprayForm(overrides url.Values) url.Values {
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "preset": {"₦1,000"}, "displayName": {"Tọ́lá"}}
	maps.Copy(form, overrides)
	return form
}

func submitSprayForm(f testserver.EventFixture, overrides url.Values) apiclient.Response {
	return f.Public.PostForm("/s/"+f.GetSpraySlug(), buildSprayForm(overrides))
}

func TestGuestPagesFitTheirTransferBudget(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	browser := f.Public.WithHeader("Accept-Encoding", "gzip")

	for _, path := range []string{"/s/" + f.GetSpraySlug(), "/p/" + f.PaySpray(nil).PaymentID.String() + "/notes"} {
		byteCount := len(browser.Get(path).RequireSuccess().Body)
		assert.LessOrEqual(t, byteCount, 14_000, path)

		for _, assetPath := range assetPattern.FindAllString(string(f.Public.Get(path).Body), -1) {
			byteCount += len(browser.Get(assetPath).RequireSuccess().Body)
		}
		assert.LessOrEqual(t, byteCount, 50_000, path)
	}
}

func TestSprayFormReadsAnAmountAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := submitSprayForm(f, url.Values{"preset": {""}, "amount": {"N2.5k"}})

	require.NoError(t, f.Paystack.PayCheckout(response.Header.Get("Location")))
	assert.EqualValues(t, 2_500_00, f.Host.GetSprayConfig(f.Event).SprayTotalKobo)
}

func TestSprayFormSubmittedTwiceStartsOneCheckout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	key := url.Values{"idempotencyKey": {uuid.NewString()}}

	first, second := submitSprayForm(f, key), submitSprayForm(f, key)

	assert.Equal(t, first.Header.Get("Location"), second.Header.Get("Location"))
	assert.Equal(t, 1, f.CountRows("payments"))
}

func TestSprayFormWithoutAKeyStartsNoCheckout(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := submitSprayForm(f, url.Values{"idempotencyKey": {""}})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Zero(t, f.CountRows("payments"))
}

func TestRefusedSprayFormKeepsItsInputAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := submitSprayForm(f, url.Values{"preset": {""}, "amount": {"5.000"}, "message": {"</textarea><b>Hi"}})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	for _, expected := range []string{"That amount is ambiguous", `value="5.000"`, `value="Tọ́lá"`, "&lt;/textarea&gt;&lt;b&gt;Hi"} {
		assert.Contains(t, string(response.Body), expected)
	}
}

func TestBrowserDoesNotRememberAnAnonymousGiversName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := submitSprayForm(f, url.Values{"anonymous": {"on"}})

	assert.True(t, strings.HasPrefix(response.Header.Get("Set-Cookie"), "giver=anonymous=on;"), response.Header)
}

func TestSprayPageLinksToFundsOnlyWhenThereAreSome(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	path := "/s/" + f.GetSpraySlug()
	require.NotContains(t, string(f.Public.Get(path).Body), path+"/gifts")

	f.Host.Post(f.BuildPath("/funds"), apiclient.JSON{"title": "Honeymoon", "goalKobo": 800_000_00}).RequireSuccess()

	assert.Contains(t, string(f.Public.Get(path).Body), path+"/gifts")
}

func TestNotesPageOfAnUnpaidSprayLeadsToItsStatus(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	statusPath := "/p/" + f.StartSpray(nil).PaymentID.String()

	assert.Equal(t, statusPath, f.Public.Get(statusPath+"/notes").Header.Get("Location"))
}

func signTableCardsLink(f testserver.EventFixture) string {
	return apiclient.Decode[api.SignTableCardsLink200JSONResponse](f.Host.Post(f.BuildPath("/spray-config/table-cards"), nil)).URL
}

func TestTableCardsShowTheSprayLinkFourTimes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	page := f.Public.Get(signTableCardsLink(f)).RequireSuccess()

	assert.Equal(t, 4, strings.Count(string(page.Body), "/s/"+f.GetSpraySlug()))
}

func TestTableCardsLinkExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	link := signTableCardsLink(f)

	f.Clock.Advance(16 * time.Minute)

	assert.Equal(t, http.StatusForbidden, f.Public.Get(link).Status)
}

package staffpages_test

import (
	"net/http"
	"path"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestGateLinkLeadsToBothStores(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"APP_STORE_URL": "https://ios.example/ariya", "PLAY_STORE_URL": "https://android.example/ariya"})

	page := f.GetPage(f.Host.CreateGateCode(f.Event, nil).URL)

	assert.Contains(t, page, `href="https://ios.example/ariya"`)
	assert.Contains(t, page, `href="https://android.example/ariya"`)
}

func TestGateLinkWithoutStoreAddressesSaysWhatToSearchFor(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"APP_STORE_URL": "", "PLAY_STORE_URL": ""})

	assert.Contains(t, f.GetPage(f.Host.CreateGateCode(f.Event, nil).URL), "Search for Ariya")
}

func TestGateLinkOffersToOpenTheApp(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	code := f.Host.CreateGateCode(f.Event, nil)

	assert.Contains(t, f.GetPage(code.URL), `href="ariya://g/`+path.Base(code.URL)+`"`)
}

func TestGateLinkShowsNoVenue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.NotContains(t, f.GetPage(f.Host.CreateGateCode(f.Event, nil).URL), f.Event.Venue)
}

func TestOpeningAGateLinkDoesNotUseItsCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	code := f.Host.CreateGateCode(f.Event, nil)

	f.GetPage(code.URL)

	assert.Equal(t, http.StatusOK, f.Public.PostGateCodeClaim(code, "Blessing Udoh").Status)
}

func TestExpiredGateLinkSaysSo(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	code := f.Host.CreateGateCode(f.Event, nil)

	f.Clock.Advance(10 * time.Minute)

	assert.Contains(t, f.GetPage(code.URL), "This gate code has expired")
}

func TestStaffInvitationLinksToAPageThatOpensTheApp(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": "+2348035550144", "role": "checker"}).RequireSuccess()

	link := regexp.MustCompile(`http\S+$`).FindString(f.WaitForMessage("+2348035550144").Body)

	assert.Contains(t, f.GetPage(link), `href="ariya://t/`+f.Event.ID.String()+`"`)
}

func TestStaffLinkDoesNotNameTheEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	assert.NotContains(t, f.GetPage("/t/"+f.Event.ID.String()), "Ọláyínká")
}

package eventpages_test

import (
	"crypto/rand"
	"html"
	"image"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

const maxPreviewBytes = 300_000

func getPreviewTag(t *testing.T, page, name string) string {
	t.Helper()
	match := regexp.MustCompile(`<meta property="og:` + name + `" content="([^"]+)"`).FindStringSubmatch(page)
	require.NotNil(t, match, "the page has no og:%s", name)
	return html.UnescapeString(match[1])
}

func TestFlyerKeepsItsProportionsWithin360Pixels(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	for expected, bounds := range map[string]image.Rectangle{
		`width="288" height="360"`: image.Rect(0, 0, 400, 500),
		`width="440" height="220"`: image.Rect(0, 0, 600, 300),
	} {
		f.SetCover(image.NewGray(bounds))

		assert.Contains(t, f.GetPage(guest.InviteURL), expected)
	}
}

func TestFlyerStaysOnThePageOfAnAcceptedGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	flyer := f.SetCover(image.NewGray(image.Rect(0, 0, 40, 50)))

	assert.Contains(t, f.GetPage(f.AddAcceptedGuest().InviteURL), `href="/images/`+flyer.ID.String()+`"`)
}

func TestVenueIsNotSplitAtAComma(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"venue": "12, Adeola Odeku Street, Victoria Island"})

	assert.Contains(t, f.GetPage(f.AddGuest().InviteURL), ">12, Adeola Odeku Street, Victoria Island<")
}

func TestLinkPreviewDescribesTheDate(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	actual := getPreviewTag(t, f.GetPage(f.AddGuest().InviteURL), "description")

	assert.Equal(t, "Join us on Thursday, 14 January 2027 at 12:00 PM WAT.", actual)
}

func TestLinkPreviewOfEachShareablePageHasItsURLWithoutTheQuery(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})
	publicURL, sprayURL := f.URL+"/e/"+f.Event.ID.String(), f.Host.GetSprayConfig(f.Event).SprayURL

	for _, expected := range []string{f.AddGuest().InviteURL, publicURL, publicURL + "/tickets", sprayURL, sprayURL + "/gifts"} {
		assert.Equal(t, expected, getPreviewTag(t, f.GetPage(expected+"?source=chat"), "url"))
	}
}

func TestLinkPreviewOfAPatternFitsAChat(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	dimensions, byteCount := f.DownloadImage(getPreviewTag(t, f.GetPage(f.AddGuest().InviteURL), "image"))

	assert.Equal(t, image.Pt(1200, 630), dimensions)
	assert.Less(t, byteCount, maxPreviewBytes)
}

func TestLinkPreviewOfRandomNoiseFitsAChat(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	noise := image.NewGray(image.Rect(0, 0, 1200, 630))
	rand.Read(noise.Pix)
	f.SetCover(noise)

	dimensions, byteCount := f.DownloadImage(getPreviewTag(t, f.GetPage(f.AddGuest().InviteURL), "image"))

	assert.Equal(t, image.Pt(1200, 630), dimensions)
	assert.Less(t, byteCount, maxPreviewBytes)
}

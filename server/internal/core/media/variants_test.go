package media_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// versionWithoutDimensions is the last schema version of the release that stored no dimensions.
const versionWithoutDimensions = 30

const earlierID = "e929bc14-64ab-4665-8b8a-c736ef9a3565"

// earlierCoverSQL takes one id for the host, the image and the public event, and the image's content.
const earlierCoverSQL = `
	INSERT INTO users (id, display_name, phone, created_at) VALUES ('%[1]s', 'Tola', '+2348035550101', now());
	INSERT INTO images (id, owner_id, jpeg, created_at) VALUES ('%[1]s', '%[1]s', decode('%[2]x', 'hex'), now());
	INSERT INTO events (id, host_id, cover_image_id, title, type, start_at, end_at, venue, search_text, description, invitation_message,
	                    schedule, cover_pattern, theme_color, visibility, require_approval, require_ticket, status, secret, created_at)
	VALUES ('%[1]s', '%[1]s', '%[1]s', 'Fair', 'other', '2027-02-13', '2027-02-14', '', '', '', '',
	        '[]', 'gele-fan', '#3434A8', 'public', false, false, 'published', sha256(''), now())`

func TestEachSizeOfAPortraitFlyerHasItsDimensions(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	flyer := f.SetCover(image.NewGray(image.Rect(0, 0, 800, 1600)))

	for size, expected := range map[string]image.Point{
		"thumbnail": image.Pt(240, 240), "small": image.Pt(210, 420), "medium": image.Pt(360, 720),
		"large": image.Pt(600, 1200), "preview": image.Pt(1200, 630),
	} {
		actual, _ := f.DownloadImage(flyer.URL + "?size=" + size)

		assert.Equal(t, expected, actual, size)
	}
}

func TestImageOfOneRowOrColumnHasEverySize(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	for _, source := range []image.Point{image.Pt(1600, 1), image.Pt(1, 20_000), image.Pt(1, 1)} {
		photo := f.SetCover(image.NewGray(image.Rectangle{Max: source}))

		for _, size := range []string{"thumbnail", "small", "medium", "large", "preview"} {
			dimensions, _ := f.DownloadImage(photo.URL + "?size=" + size)

			assert.Positive(t, dimensions.X*dimensions.Y, "size %s of %v", size, source)
		}
	}
}

func TestConcurrentRequestsStoreOneVariant(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	flyer := f.SetCover(image.NewGray(image.Rect(0, 0, 400, 500)))

	statusCounts := apiclient.CountConcurrentStatuses(20, func(index int) apiclient.Response {
		return f.Public.Get(fmt.Sprintf("%s?size=small&attempt=%d", flyer.URL, index))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statusCounts)
	assert.Equal(t, 1, f.CountRows("image_variants"))
}

func TestStoredVariantIsNotRenderedAgain(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	url := f.SetCover(image.NewGray(image.Rect(0, 0, 40, 50))).URL + "?size=small"
	expected := f.GetPage(url)

	require.NoError(t, f.DB.Exec("UPDATE images SET jpeg = 'undecodable'").Error)

	assert.Equal(t, expected, f.GetPage(url))
}

func TestUnlistedSizeIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	flyer := f.SetCover(image.NewGray(image.Rect(0, 0, 40, 50)))

	assert.Equal(t, http.StatusBadRequest, f.Public.Get(flyer.URL+"?size=999").Status)
}

func TestDeletingAnAccountDeletesTheVariantsOfItsImages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateAccount()
	url := apiclient.Decode[api.UploadedImage](owner.PostFile("/images", "cover.png", encodePNG(t, 8, 8))).URL + "?size=small"
	server.Public.Get(url).RequireSuccess()

	owner.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusNotFound, server.Public.Get(url).Status)
}

func TestUpgradeMeasuresAnEarlierCover(t *testing.T) {
	t.Parallel()
	var cover bytes.Buffer
	require.NoError(t, jpeg.Encode(&cover, image.NewRGBA(image.Rect(0, 0, 300, 520)), &jpeg.Options{Quality: 80}))
	server := testserver.StartAfterUpgrade(t, versionWithoutDimensions, fmt.Sprintf(earlierCoverSQL, earlierID, cover.Bytes()))

	event := apiclient.Decode[api.Event](server.CreateAccount().Get("/events/" + earlierID))

	assert.Equal(t, image.Pt(300, 520), image.Pt(*event.CoverWidth, *event.CoverHeight))
}

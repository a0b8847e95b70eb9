package media_test

import (
	"image"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/core/media"
)

var smallPhoto = image.NewGray(image.Rect(0, 0, 8, 8))

func runUsageChecks(f testserver.EventFixture, checkCount int) {
	for range checkCount {
		f.Clock.Advance(14 * 24 * time.Hour)
		f.RunSweeps()
	}
}

func TestReplacedCoverIsDeletedAndTheCurrentOneStays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	replaced, current := f.SetCover(smallPhoto), f.SetCover(smallPhoto)

	runUsageChecks(f, 2)

	assert.Equal(t, http.StatusNotFound, f.Public.Get(replaced.URL).Status)
	assert.Equal(t, http.StatusOK, f.Public.Get(current.URL).Status)
}

func TestImageThatIsUsedAgainAfterItsFirstCheckStays(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	replaced := f.SetCover(smallPhoto)
	f.SetCover(smallPhoto)
	runUsageChecks(f, 1)

	f.Host.CreateRegistryItem(f.Host.CreateDraftEvent(nil), apiclient.JSON{"imageId": replaced.ID})
	runUsageChecks(f, 1)

	assert.Equal(t, http.StatusOK, f.Public.Get(replaced.URL).Status)
}

func TestImageThatIsBeingAttachedSurvivesItsSecondCheck(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	replaced := f.SetCover(smallPhoto)
	f.SetCover(smallPhoto)
	runUsageChecks(f, 1)
	attachment := f.DB.Begin()
	defer attachment.Rollback()
	_, err := new(media.Service).ResolveImageID(attachment, "imageId", replaced.ID.String())
	require.NoError(t, err)

	runUsageChecks(f, 1)

	assert.Equal(t, http.StatusOK, f.Public.Get(replaced.URL).Status)
}

func TestEveryImageColumnHasAnIndexedForeignKey(t *testing.T) {
	t.Parallel()

	var actual []string
	err := testserver.Start(t).DB.Raw(`
		SELECT relname || '.' || attname FROM pg_attribute
		JOIN pg_class ON pg_class.oid = attrelid AND relkind = 'r' AND relnamespace = 'public'::regnamespace
		LEFT JOIN pg_constraint ON conrelid = attrelid AND conkey[1] = attnum AND confrelid = 'images'::regclass
		LEFT JOIN pg_index ON indrelid = attrelid AND indkey[0] = attnum
		WHERE (confrelid IS NOT NULL OR attname ~ '(image|photo|picture|cover|flyer|logo)(s|_ids?|_urls?)?$')
			AND (confrelid IS NULL OR indrelid IS NULL)`).Scan(&actual).Error

	require.NoError(t, err)
	assert.Empty(t, actual, "without REFERENCES images and an index, DeleteUnusedImages deletes a column's images or scans its table")
}

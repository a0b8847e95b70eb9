package accounts_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func uploadImage(t *testing.T, account apiclient.Account) api.UploadedImage {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	return apiclient.Decode[api.UploadedImage](account.PostFile("/images", "photo.png", encoded.Bytes()))
}

func TestDeletionErasesTheNameOnGiftsAndTheStatement(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	giver := f.CreateAccount()
	f.PayCheckout(giver.StartSpray(f.GetSpraySlug(), apiclient.JSON{"displayName": "Zainab"}))

	giver.Delete("/me").RequireSuccess()

	assert.NotContains(t, dumpDatabase(t, f), "Zainab")
}

func TestAnonymousGiftStoresNoUserID(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.CreateAccount().StartSpray(f.GetSpraySlug(), apiclient.JSON{"anonymous": true})

	assert.EqualValues(t, 1, f.DB.Exec("SELECT FROM payments WHERE payer_user_id IS NULL").RowsAffected)
}

func TestDeletionKeepsOnlyThePhotosThatOtherHostsUse(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	coHost := f.CreateStaff(api.StaffRoleCoHost)
	cover, itemPhoto, unusedPhoto := uploadImage(t, coHost), uploadImage(t, coHost), uploadImage(t, coHost)
	coHost.Patch(f.BuildPath(""), apiclient.JSON{"coverImageId": cover.ID}).RequireSuccess()
	coHost.CreateRegistryItem(f.Event, apiclient.JSON{"imageId": itemPhoto.ID})

	coHost.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusOK, f.Public.Get(cover.URL).Status)
	assert.Equal(t, http.StatusOK, f.Public.Get(itemPhoto.URL).Status)
	assert.Equal(t, http.StatusNotFound, f.Public.Get(unusedPhoto.URL).Status)
}

func TestDeletionRemovesAPendingRequest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"requireApproval": true})
	requester := createVisitor(f)
	requester.RequestAttendance(f.Event).RequireSuccess()

	requester.Delete("/me").RequireSuccess()

	assert.Empty(t, f.Host.ListGuests(f.Event, "filter=pending_request"))
}

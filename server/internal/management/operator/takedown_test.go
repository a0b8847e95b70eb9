package operator_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

func uploadImage(t *testing.T, account apiclient.Account) api.UploadedImage {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	return apiclient.Decode[api.UploadedImage](account.PostFile("/images", "photo.png", encoded.Bytes()))
}

func TestTakeDownFreezesTheWallet(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.performAction(audit.ActionTakeDown)

	assert.True(t, f.Host.GetWallet(f.Event).IsFrozen)
}

func TestHostCannotAnnounceAfterATakeDown(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.performAction(audit.ActionTakeDown)

	assert.NotContains(t, apiclient.Decode[api.Event](f.Host.Get(f.BuildPath(""))).AllowedActions, api.EventActionAnnounce)
}

func TestTakeDownStopsServingTheCoverAndItemPhotos(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	cover, itemPhoto := uploadImage(t, f.Host), uploadImage(t, f.Host)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"coverImageId": cover.ID}).RequireSuccess()
	f.Host.CreateRegistryItem(f.Event, apiclient.JSON{"imageId": itemPhoto.ID})

	f.performAction(audit.ActionTakeDown)

	assert.Equal(t, http.StatusNotFound, f.Public.Get(cover.URL).Status)
	assert.Equal(t, http.StatusNotFound, f.Public.Get(itemPhoto.URL).Status)
}

func TestTakeDownKeepsACoverThatWasCopiedFromAnotherHost(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherHost := f.CreateAccount()
	cover := uploadImage(t, otherHost)
	otherHost.CreatePublishedEvent(apiclient.JSON{"coverImageId": cover.ID})
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"coverImageId": cover.ID}).RequireSuccess()

	f.performAction(audit.ActionTakeDown)

	assert.Equal(t, http.StatusOK, f.Public.Get(cover.URL).Status)
}

func TestNoMessageAfterATakeDownHasTheTitle(t *testing.T) {
	t.Parallel()
	const staffPhone = "+2348035550100"
	f := startFixture(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"title": "Forex Brunch"}).RequireSuccess()
	// The pass and the staff invitation stay queued for a retry.
	f.Outbox.SetUnavailableRecipients(buyerPhone, staffPhone)
	checkout, _ := f.buyTicket()
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": staffPhone, "role": "checker"}).RequireSuccess()
	f.WaitUntil("both messages await a retry", func() (isAwaiting bool) {
		require.NoError(t, f.DB.Raw("SELECT count(*) = 2 FROM messages WHERE due_at > ?", f.Clock.Now().Add(5*time.Minute)).Scan(&isAwaiting).Error)
		return isAwaiting
	})
	f.Outbox.SetUnavailableRecipients()
	f.Outbox.Clear()

	f.performAction(audit.ActionTakeDown)
	f.WaitForRefunds(checkout, 1)
	f.Clock.Advance(time.Hour)
	f.deliverMessages()

	var sent bytes.Buffer
	for _, message := range f.Outbox.ListMessages("") {
		sent.WriteString(message.Subject + message.Body + message.HTML)
	}
	assert.Contains(t, sent.String(), "has been cancelled")
	assert.Contains(t, sent.String(), "refund")
	assert.NotContains(t, sent.String(), "Forex")
}

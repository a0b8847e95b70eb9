package shoppages_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestEventPagesLinkToTheShopOnceItHasAProduct(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(JSON{"visibility": "public"})
	invited, accepted := f.Host.AddGuest(f.Event, JSON{"name": "Bola"}), f.AddAcceptedGuest()
	paths := []string{"/e/" + f.Event.ID.String(), "/i/" + apiclient.GetInviteToken(invited), "/i/" + apiclient.GetInviteToken(accepted)}
	for _, path := range paths {
		assert.NotContains(t, f.GetPage(path), path+"/shop")
	}

	f.OpenShop()

	for _, path := range paths {
		assert.Contains(t, f.GetPage(path), path+"/shop")
	}
}

func TestPrivateShopOpensOnlyFromAnInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.UpdateEvent(JSON{"visibility": "private"})

	response := f.Public.Get(buildShopPath(f))

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, string(response.Body), "Open your invitation")
	assert.Contains(t, f.GetPage(f.AddGuest().InviteURL+"/shop"), "Cord lace")
}

func TestInvitationsShopListsOnlyItsOwnOrders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	guest := f.AddGuest()
	own, _ := f.PayOrder(JSON{"inviteToken": apiclient.GetInviteToken(guest)})
	other, _ := f.PayOrder(nil)

	page := f.GetPage(guest.InviteURL + "/shop")

	assert.Contains(t, page, own.OrderURL)
	assert.NotContains(t, page, other.Token)
}

func TestLowStockIsNamed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	changeWine(f, JSON{"quantity": 4})

	assert.Contains(t, f.GetPage(buildShopPath(f)), "Only 4 left in Wine")
}

func TestEmptySelectionStaysOnTheProducts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	response := f.Public.PostForm(buildShopPath(f)+"/selection", url.Values{f.Product.Variants[0].ID.String(): {"0"}})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Contains(t, string(response.Body), "Your basket is empty.")
}

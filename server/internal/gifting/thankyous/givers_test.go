package thankyous_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func listNames(thankYous []api.ThankYou) []string {
	return database.MapRows(thankYous, func(thankYou api.ThankYou) string { return thankYou.Name })
}

func patchMessage(f testserver.EventFixture, message string) apiclient.Response {
	return f.Host.Patch(f.BuildPath("/thank-you-queue"), apiclient.JSON{"message": message})
}

func TestGiftsOfAGuestAreOneThankYouUnderAnyName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	f.PaySpray(apiclient.JSON{"displayName": "Aunty C", "inviteToken": apiclient.GetInviteToken(guest)})
	f.Host.RecordGift(f.Event, apiclient.JSON{"guestId": guest.ID})

	actual := f.Host.ListThankYous(f.Event)

	require.Equal(t, []string{guest.Name}, listNames(actual))
	assert.Equal(t, []int64{2, 21_000_00}, []int64{int64(actual[0].GiftCount), actual[0].AmountKobo})
}

func TestSpellingsOfATypedNameAreOneGiver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(apiclient.JSON{"displayName": "Tọ́lá"})
	f.Clock.Advance(time.Minute)
	f.Host.RecordGift(f.Event, apiclient.JSON{"displayName": "TOLA"})

	assert.Equal(t, []string{"Tọ́lá"}, listNames(f.Host.ListThankYous(f.Event)))
}

func TestTypedNameDoesNotTakeTheNumberOfANamesake(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.PaySpray(apiclient.JSON{"displayName": f.AddGuest().Name})

	assert.Contains(t, f.Host.ListThankYous(f.Event)[0].URL, "https://wa.me/?text=")
}

func TestThankYouOpensTheGuestsChatWithTheHostsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.RecordGift(f.Event, apiclient.JSON{"guestId": f.AddGuest().ID})

	patchMessage(f, "Thanks").RequireSuccess()
	queue := apiclient.Decode[api.ThankYouQueue](patchMessage(f, "Love & thanks, {Name}"))

	assert.Equal(t, "https://wa.me/2348031234567?text=Love%20%26%20thanks%2C%20Chiamaka%20Nwosu", queue.Upcoming[0].URL)
}

func TestPayerOfAPledgeIsThankedOnItsNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	pledge := f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Sir Emeka", AmountKobo: 9_000_00, Phone: new("+2348055550119")})

	f.PayPledge(pledge, 5_000_00)

	assert.Contains(t, f.Host.ListThankYous(f.Event)[0].URL, "https://wa.me/2348055550119?text=Dear%20Sir%20Emeka")
}

func TestThankYouNamesTheItems(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.RecordGift(f.Event, apiclient.JSON{"method": "item", "amountKobo": nil, "description": "Chest freezer"})

	assert.Equal(t, new("Chest freezer"), f.Host.ListThankYous(f.Event)[0].ItemNames)
}

func TestUnpaidRefundedAndVoidedGiftsAreNotThanked(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	f.StartSpray(nil)
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)
	f.Host.VoidGift(f.Host.RecordGift(f.Event, nil))

	assert.Empty(t, f.Host.ListThankYous(f.Event))
}

func TestAnonymousGiftHasNoThankYou(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.PaySpray(apiclient.JSON{"anonymous": true})

	assert.Empty(t, f.Host.ListThankYous(f.Event))
	f.Host.Get(f.BuildPath("/thank-yous/" + f.Host.ListGifts(f.Event, "")[0].ID.String())).RequireError(http.StatusNotFound)
}

func TestHiddenSenderLeavesTheQueueEvenWhenThanked(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.SendTransfer(f.OpenTransferAccount(), 5_000_00, "NGOZI EZE")
	setStatus(f, f.Host.ListThankYous(f.Event)[0].ID, api.QueueEntryStatusSent)

	f.Host.PutTransferAccount(f.Event, apiclient.JSON{"enabled": true, "hideSenderNames": true}).RequireSuccess()

	assert.Empty(t, f.Host.ListThankYous(f.Event))
	assert.Nil(t, f.Host.GetThankYouQueue(f.Event).Previous)
}

func TestGiversArePagedFromTheLargestTotal(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	for name, amountKobo := range map[string]int{"Ada": 100, "Bola": 300, "Chidi": 200} {
		f.Host.RecordGift(f.Event, apiclient.JSON{"displayName": name, "amountKobo": amountKobo})
	}

	first := apiclient.Decode[api.ThankYouPage](f.Host.Get(f.BuildPath("/thank-yous?limit=2")))
	second := apiclient.Decode[api.ThankYouPage](f.Host.Get(f.BuildPath("/thank-yous?cursor=" + *first.NextCursor)))

	assert.Equal(t, []string{"Bola", "Chidi", "Ada"}, listNames(append(first.Items, second.Items...)))
}

func TestUnusableMessageIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, message := range []string{" \n ", "See {link}"} {
		assert.Contains(t, *patchMessage(f, message).RequireError(http.StatusBadRequest).Fields, "message")
	}
}

func TestDeletingTheHostsAccountErasesTheMessage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	patchMessage(f, "Love from Yinka").RequireSuccess()
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Zero(t, f.CountRows("thank_you_messages"))
}

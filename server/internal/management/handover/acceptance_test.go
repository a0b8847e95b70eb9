package handover_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestAcceptingMakesTheRecipientHostAndTheSenderCoHost(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	event := apiclient.Decode[api.Event](f.postAcceptance())

	assert.Equal(t, f.recipient.User.ID, event.HostID)
	assert.Equal(t, api.RoleHost, f.getRole(f.recipient))
	assert.Equal(t, api.RoleCoHost, f.getRole(f.Host))
}

func TestSenderWithOnlyAnEmailBecomesCoHost(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.Host = f.SignIn(otherEmail)
	f.Event = f.Host.CreateDraftEvent(nil)

	f.handOverEvent()

	assert.Equal(t, api.RoleCoHost, f.getRole(f.Host))
}

func TestAcceptingKeepsTheBalanceAndClearsTheBankAccount(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	expected := f.Host.GetWallet(f.Event)
	expected.BankAccount = nil

	f.postAcceptance().RequireSuccess()

	assert.Equal(t, expected, f.recipient.GetWallet(f.Event))
}

func TestOnlyTheNewHostWithdraws(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.postAcceptance().RequireSuccess()
	f.recipient.AddBankAccount(f.Event)

	assert.Equal(t, http.StatusForbidden, f.Host.PostPayout(f.Event, testserver.GiftNetKobo).Status)
	assert.Equal(t, http.StatusCreated, f.recipient.PostPayout(f.Event, testserver.GiftNetKobo).Status)
}

func TestNewHostReadsOnlyTheLastDigitsOfThePreviousHostsAccount(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.PayGift()
	f.payOutEverything()

	f.handOverEvent()

	assert.Equal(t, "••••••4821", f.recipient.ListTransactions(f.Event, "filter=payout").Items[0].Payout.AccountNumber)
}

func TestNewHostLeavesTheStaffList(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.Host.AssignStaff(f.Event, f.recipient, api.StaffRoleChecker)

	f.handOverEvent()

	staff := apiclient.Decode[api.StaffPage](f.recipient.Get(f.BuildPath("/staff"))).Items
	require.Len(t, staff, 1)
	assert.Equal(t, &f.Host.User.ID, staff[0].UserID)
}

func TestEventCanBeHandedBack(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.handOverEvent()

	f.recipient.PostHandoverOffer(f.Event, apiclient.JSON{"phone": f.Host.User.Phone}).RequireSuccess()
	f.Host.PostHandoverAcceptance(f.Event).RequireSuccess()

	assert.Equal(t, api.RoleHost, f.getRole(f.Host))
	assert.Equal(t, "handover_closed", f.postAcceptance().RequireError(http.StatusConflict).Code)
}

func TestAcceptingNeedsAFreshCode(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.Clock.Advance(15 * time.Minute)

	assert.Equal(t, "verification_required", f.postAcceptance().RequireError(http.StatusForbidden).Code)
}

func TestRepeatedAcceptanceKeepsTheNewHostsBankAccount(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.postAcceptance().RequireSuccess()
	f.recipient.AddBankAccount(f.Event)
	f.Clock.Advance(time.Hour)

	f.postAcceptance().RequireSuccess()

	assert.NotNil(t, f.recipient.GetWallet(f.Event).BankAccount)
}

func TestBothAreToldOfTheHandover(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.WaitForDeliveries()

	f.postAcceptance().RequireSuccess()

	assert.Contains(t, f.getNewestMessage(f.Host), recipientName+" is now the host")
	assert.Contains(t, f.getNewestMessage(f.recipient), "Add your bank account")
}

func TestTrailShowsTheHandoverAndWhoWasHostAtEachEntry(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t, testserver.ConsoleSettings)
	f.handOverEvent()
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()

	pageText := f.SignInOperator().GetPageText(apiclient.BuildConsolePath(f.Event))

	assert.Regexp(t, `Tola Adé Co-host Changed the status .* Bisi Akin Host Became the host .* Tola Adé Host Offered the event \`+recipientPhone, pageText)
}

func TestHandoverEndsTheSendersChangeStream(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	stream := f.Host.WatchChanges(f.Event)

	f.postAcceptance().RequireSuccess()

	stream.WaitForTopic(api.TopicEvent)
	stream.RequireEnd()
}

func TestDefaultHostedByNamesTheNewHost(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)

	f.handOverEvent()

	assert.Equal(t, new(recipientName), f.GetInvitation(f.AddGuest()).HostName)
}

func TestUnsubscribeLinkOfThePreviousHostStillStopsTheEventsEmails(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	guest := apiclient.Decode[api.Guest](f.Host.Post(f.BuildPath("/guests"), apiclient.JSON{"name": "Ṣẹ́gun", "email": otherEmail}))
	invitation := apiclient.JSON{"guestIds": []uuid.UUID{guest.ID}, "channel": "email"}
	f.Host.Post(f.BuildPath("/invitations"), invitation).RequireSuccess()
	f.WaitForDeliveries()
	f.handOverEvent()
	f.Clock.Advance(time.Hour)

	f.Public.PostForm(f.WaitForMessage(otherEmail).UnsubscribeURL, url.Values{"List-Unsubscribe": {"One-Click"}}).RequireSuccess()
	f.recipient.Post(f.BuildPath("/invitations"), invitation).RequireSuccess()

	f.WaitForDeliveries()
	assert.Len(t, f.Outbox.ListMessages(otherEmail), 1)
}

func TestPreviousHostCannotReadTheEventByRepeatingItsCreation(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	host, input := f.Host.WithHeader("Idempotency-Key", uuid.NewString()), f.Host.BuildEventInput(nil)
	f.Event = apiclient.Decode[api.Event](host.Post("/events", input))

	f.handOverEvent()

	assert.Equal(t, http.StatusForbidden, host.Post("/events", input).Status)
}

func TestTransferAccountKeepsTakingGifts(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	account := f.OpenTransferAccount()
	f.handOverEvent()

	f.SendTransfer(account, testserver.GiftGrossKobo, "ADA EZE")

	assert.Equal(t, testserver.GiftGrossKobo, f.recipient.GetWallet(f.Event).CollectedKobo)
}

func TestHandoverIsAnnouncedPastTheSMSLimit(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.WaitForDeliveries()
	require.NoError(t, f.DB.Exec("UPDATE quota_counters SET used = 100000000 WHERE key = 'sms:all'").Error)

	f.postAcceptance().RequireSuccess()

	assert.Contains(t, f.getNewestMessage(f.Host), "is now the host")
}

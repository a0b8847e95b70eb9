package tickets_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// recipientPhone is the contact to which apiclient transfers a ticket.
const recipientPhone = otherBuyerPhone

// transferFixture has one paid ticket, which holder holds.
type transferFixture struct {
	fixture
	checkout api.Checkout
	ticket   api.Ticket
	holder   api.Guest
}

func startWithTicket(t *testing.T) transferFixture {
	return startWithTier(t, nil).buyOneTicket(nil)
}

func (f fixture) buyOneTicket(overrides apiclient.JSON) transferFixture {
	checkout := f.buyTickets(overrides)
	f.WaitForMessage(buyerPhone)
	return transferFixture{fixture: f, checkout: checkout, ticket: f.Host.ListTickets(f.tier)[0], holder: f.getCurrentHolder()}
}

// getCurrentHolder returns the holder of the tier's newest ticket.
func (f fixture) getCurrentHolder() api.Guest {
	return f.Host.ReloadGuest(api.Guest{ID: f.Host.ListTickets(f.tier)[0].GuestID, EventID: f.Event.ID})
}

func (f transferFixture) postTransfer() apiclient.Response {
	return f.Public.PostOwnTicketTransfer(f.holder.InviteURL, nil)
}

func (f transferFixture) transferTicket() (newHolder api.Guest) {
	f.postTransfer().RequireSuccess()
	return f.getCurrentHolder()
}

func (f fixture) scanGuest(guest api.Guest) api.ScanStatus {
	return f.Host.UploadScans(f.Event, apiclient.BuildScan(guest, f.Clock.Now()))[0].Status
}

func TestTransferSendsTheNewHolderAPassThatAdmits(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	newHolder := f.transferTicket()

	assert.Contains(t, f.WaitForMessage(recipientPhone).Body, newHolder.InviteURL)
	assert.Equal(t, api.ScanStatusCheckedIn, f.scanGuest(newHolder))
}

func TestTransferRevokesTheOldPassAndLink(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	f.transferTicket()

	assert.Equal(t, api.ScanStatusRevoked, f.scanGuest(f.holder))
	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.holder.InviteURL).Status)
}

func TestGateDownloadsBothHoldersOfATransfer(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	version := f.Host.GetScannerList(f.Event, 0).Version

	newHolder := f.transferTicket()

	actual := map[uuid.UUID]api.ScannerGuestStatus{}
	for _, entry := range f.Host.GetScannerList(f.Event, version).Guests {
		actual[entry.ID] = entry.Status
	}
	assert.Equal(t, map[uuid.UUID]api.ScannerGuestStatus{f.holder.ID: "removed", newHolder.ID: "accepted"}, actual)
}

func TestGateLearnsThatAPassWasTransferred(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	f.transferTicket()

	expected := api.ScannerGuest{ID: f.holder.ID, Status: "removed", IsTransferred: new(true), PartySize: 1, Scans: []api.GuestScan{}}
	assert.Contains(t, f.Host.GetScannerList(f.Event, 0).Guests, expected)
}

func TestTransferByTheHostTellsThePreviousHolder(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	f.Host.PostTicketTransfer(f.Event, f.ticket, nil).RequireSuccess()

	assert.NotContains(t, f.waitForMessage(buyerPhone, "was transferred"), "/i/")
}

func TestOrderDoesNotShowTheNewPass(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	newHolder := f.transferTicket()

	expected := api.TicketPass{TicketID: f.ticket.ID, GuestID: newHolder.ID, HolderName: "Zainab Bello", Status: "valid", IsTransferred: true}
	assert.Equal(t, []api.TicketPass{expected}, f.Public.ListPasses(f.checkout))
	assert.NotRegexp(t, "/i/|QR pass", f.GetPage("/p/"+f.checkout.PaymentID.String()+"/tickets"))
}

func TestNewHolderInheritsTheTableAndNothingPersonal(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	answers := apiclient.BuildAnswers(f.Host.CreateQuestion(f.Event, nil), "Amala")
	f.Host.CreateTables(f.Event, 1, 1)
	f.Host.UpdateGuest(f.holder, apiclient.JSON{"tableLabel": "1", "groupName": "Family", "note": "Diabetic", "answers": answers})

	newHolder := f.transferTicket()

	actual := api.Guest{TableLabel: newHolder.TableLabel, GroupName: newHolder.GroupName, Note: newHolder.Note, Answers: newHolder.Answers}
	assert.Equal(t, api.Guest{TableLabel: "1"}, actual)
}

func TestGuestExportListsOnlyTheNewHolder(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	f.transferTicket()

	records := f.Host.Get(f.BuildPath("/guests/export")).ReadCSVRecords()
	require.Len(t, records, 1)
	assert.Subset(t, records[0], []string{"Zainab Bello", f.tier.Name})
}

func TestGuestWhoAcceptedBeforeBuyingKeepsTheirPassWithoutTheTier(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	guest := f.AddAcceptedGuest()

	f.buyOneTicket(buildOwnOrder(guest)).transferTicket()

	assert.Nil(t, f.GetInvitation(guest).Guest.TicketTierName)
	assert.Equal(t, api.ScanStatusCheckedIn, f.scanGuest(guest))
}

func TestInvitedGuestWhoOnlyBoughtKeepsTheInvitationWithoutAPass(t *testing.T) {
	t.Parallel()
	tierFixture := startWithTier(t, nil)
	f := tierFixture.buyOneTicket(buildOwnOrder(tierFixture.AddGuest()))

	f.transferTicket()

	assert.Equal(t, api.ScanStatusRevoked, f.scanGuest(f.holder))
	assert.Equal(t, http.StatusOK, f.Public.RecordRsvp(f.holder, apiclient.JSON{"rsvp": "accepted"}).Status)
}

func TestTransferToAListedGuestJoinsTheirEntry(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	listed := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bello Zainab", "phone": recipientPhone})

	assert.Equal(t, listed.ID, f.transferTicket().ID)
}

func TestRepeatedTransferSucceedsOnce(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	client := f.Public.WithHeader("Idempotency-Key", uuid.NewString())
	client.PostOwnTicketTransfer(f.holder.InviteURL, nil).RequireSuccess()
	expected := f.getCurrentHolder()

	client.PostOwnTicketTransfer(f.holder.InviteURL, nil).RequireSuccess()

	assert.Equal(t, expected, f.getCurrentHolder())
}

func TestOnlyTheHostTransfersATicketASixthTime(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	for range 5 {
		f.holder = f.transferTicket()
	}

	assert.Equal(t, "transfer_limit", f.postTransfer().RequireError(http.StatusConflict).Code)
	f.Host.PostTicketTransfer(f.Event, f.Host.ListTickets(f.tier)[0], nil).RequireSuccess()
}

func TestTransferRefusesABadRecipientAtItsField(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	for _, input := range []struct{ field, value string }{
		{"name", " "}, {"contact", ""}, {"contact", "0803"}, {"contact", "zainab@"}, {"contact", "+447400123456"},
	} {
		refusal := f.Public.PostOwnTicketTransfer(f.holder.InviteURL, apiclient.JSON{input.field: input.value}).RequireError(http.StatusBadRequest)

		assert.Contains(t, *refusal.Fields, input.field, input.value)
	}
}

func TestRefundOfATransferredTicketGoesToThePayer(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	f.transferTicket()

	f.Host.PostTicketRefund(f.Event, f.ticket).RequireSuccess()

	f.WaitForRefunds(f.checkout, 1)
	assert.Contains(t, f.waitForMessage(buyerPhone, "Your refund"), "N5,000")
}

func TestRefundTellsTheCurrentHolderWithoutThePayersLink(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	f.transferTicket()

	f.Host.PostTicketRefund(f.Event, f.ticket).RequireSuccess()

	assert.NotContains(t, f.waitForMessage(recipientPhone, "was refunded"), f.checkout.PaymentID.String())
}

func TestDisputeTellsTheCurrentHolder(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	f.transferTicket()

	require.NoError(t, f.Paystack.OpenDispute(f.checkout.CheckoutURL))

	assert.Contains(t, f.waitForMessage(recipientPhone, "is paused"), "Zainab Bello")
}

func TestDeletedAccountLeavesNoNameOnAnEntryThatItTransferred(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	f.transferTicket()
	f.WaitForDeliveries()

	f.SignIn(buyerPhone).Delete("/me").RequireSuccess()

	var actual []string
	require.NoError(t, f.DB.Table("guests").Pluck("name", &actual).Error)
	assert.ElementsMatch(t, []string{"Guest", "Zainab Bello"}, actual)
}

func TestTransferFormConfirmsARepeatedSubmission(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "name": {"Zainab Bello"}, "contact": {"zainab@example.com"}}
	f.Public.PostForm(f.holder.InviteURL+"/transfer", form).RequireSuccess()

	page := f.Public.PostForm(f.holder.InviteURL+"/transfer", form)

	assert.Contains(t, string(page.Body), "Ticket transferred")
}

func TestTransferFormKeepsRefusedInput(t *testing.T) {
	t.Parallel()
	f := startWithTicket(t)

	page := f.Public.PostForm(f.holder.InviteURL+"/transfer", url.Values{"idempotencyKey": {uuid.NewString()}, "name": {"Zainab"}, "contact": {"0803"}})

	assert.Regexp(t, `(?s)value="Zainab".*value="0803".*Enter a full phone number`, string(page.Body))
}

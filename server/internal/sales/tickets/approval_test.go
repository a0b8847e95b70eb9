package tickets_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) approveRequester() (apiclient.Account, api.Guest) {
	requester, request := f.requestAttendance()
	return requester, f.Host.UpdateGuest(request, apiclient.JSON{"rsvp": "accepted"})
}

func (f fixture) payAfterRejection() api.Checkout {
	requester, guest := f.approveRequester()
	checkout := requester.OrderTickets(f.tier, apiclient.JSON{"attendeeNames": []string{"Another Name"}})
	f.Host.UpdateGuest(guest, apiclient.JSON{"rsvp": "rejected"})
	f.PayCheckout(checkout)
	return checkout
}

func (f fixture) refundApprovedBuyer() (apiclient.Account, api.Guest) {
	requester, guest := f.approveRequester()
	f.PayCheckout(requester.OrderTickets(f.tier, nil))
	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(f.tier)[0]).RequireSuccess()
	return requester, guest
}

func TestPaymentOfAGuestRejectedDuringCheckoutIsRefunded(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	checkout := f.payAfterRejection()

	f.WaitForRefunds(checkout, 1)
	assert.Empty(t, f.Public.ListPasses(checkout))
}

func TestPaymentOfAGuestRejectedDuringCheckoutReleasesItsStock(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.payAfterRejection()

	assert.Zero(t, f.CountRows("stock_reservations"))
}

func TestRefundEndsTheApproval(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	buyer, guest := f.refundApprovedBuyer()

	buyer.PostTicketOrder(f.tier, nil).RequireError(http.StatusForbidden)
	f.Public.PostTicketOrder(f.tier, apiclient.JSON{"inviteToken": apiclient.GetInviteToken(guest)}).RequireError(http.StatusForbidden)
}

func TestRefundedBuyerCanAskAgain(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	buyer, _ := f.refundApprovedBuyer()

	request := apiclient.Decode[api.Guest](buyer.RequestAttendance(f.Event))

	assert.Equal(t, api.RsvpPendingRequest, request.Rsvp)
}

func TestApprovedGuestCanAcceptOnceNoTicketIsRequired(t *testing.T) {
	t.Parallel()
	for name, endRequirement := range map[string]func(fixture){
		"setting off":   func(f fixture) { f.updateEvent(apiclient.JSON{"requireTicket": false}) },
		"tier deleted":  func(f fixture) { f.Host.Delete(apiclient.BuildTierPath(f.tier)) },
		"tier archived": func(f fixture) { f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"isArchived": true}) },
	} {
		t.Run(name, func(t *testing.T) {
			f := startWithTier(t, nil)
			_, guest := f.approveRequester()

			endRequirement(f)

			f.Public.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted"}).RequireSuccess()
		})
	}
}

func TestReplacingTheOnlyTierKeepsTheTicketRequired(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	_, guest := f.approveRequester()

	f.Host.Delete(apiclient.BuildTierPath(f.tier)).RequireSuccess()
	f.Host.CreateTicketTier(f.Event, nil)

	assert.True(t, f.Host.ReloadGuest(guest).NeedsTicket)
}

func TestScannerListMarksAnApprovedGuestWithoutATicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.approveRequester()

	assert.Equal(t, api.ScannerGuestStatusNeedsTicket, f.Host.GetScannerList(f.Event, 0).Guests[0].Status)
}

// admitBySearch uploads what a gate with an outdated list records for guest.
func (f fixture) admitBySearch(guest api.Guest) api.ScanStatus {
	return f.Host.UploadScans(f.Event, api.ScanUpload{ID: uuid.New(), GuestID: &guest.ID, ScannedAt: f.Clock.Now()})[0].Status
}

func TestAdmissionOfAGuestWithoutATicketIsRevoked(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	_, guest := f.approveRequester()

	assert.Equal(t, api.ScanStatusRevoked, f.admitBySearch(guest))
}

func TestGuestAdmittedWithoutATicketIsCheckedInOnceTheyPay(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	requester, guest := f.approveRequester()
	f.admitBySearch(guest)

	f.PayCheckout(requester.OrderTickets(f.tier, nil))

	assert.NotNil(t, f.Host.ReloadGuest(guest).CheckedInAt)
}

func TestGuestAdmittedWithoutATicketIsCheckedInOnceNoneIsRequired(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	_, guest := f.approveRequester()
	f.admitBySearch(guest)

	f.updateEvent(apiclient.JSON{"requireTicket": false})

	assert.NotNil(t, f.Host.ReloadGuest(guest).CheckedInAt)
}

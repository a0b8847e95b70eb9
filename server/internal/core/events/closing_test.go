package events_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestScanAfterACancellationIsRevoked(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	f.CancelEvent()

	results := f.Host.UploadScans(f.Event, apiclient.BuildScan(guest, f.Clock.Now()))

	assert.Equal(t, api.ScanStatusRevoked, results[0].Status)
	assert.Nil(t, f.Host.ReloadGuest(guest).CheckedInAt)
}

func TestStaffAreToldOfACancellation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checker := f.CreateStaff(api.StaffRoleChecker)
	f.WaitForDeliveries()

	f.CancelEvent()

	f.WaitForDeliveries()
	assert.Contains(t, f.WaitForMessage(*checker.User.Phone).Body, "has been cancelled")
}

func TestHostIsToldOfACancellationByACoHost(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.CreateStaff(api.StaffRoleCoHost).Post(f.BuildPath("/cancel"), nil).RequireSuccess()

	assert.Contains(t, f.WaitForMessage(*f.Host.User.Phone).Body, "has been cancelled")
}

func TestRequestPageOfACancelledEventSendsNoCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})
	f.CancelEvent()

	f.Public.PostForm("/e/"+f.Event.ID.String()+"/request", url.Values{"name": {"Bísí"}, "contact": {testserver.GuestPhone}})

	assert.Empty(t, f.Outbox.ListMessages(testserver.GuestPhone))
}

func TestTicketSalesCloseAtTheEndTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	tier := f.Host.CreateTicketTier(f.Event, nil)

	f.AdvanceClockTo(f.Event.EndAt)

	assert.Equal(t, "sales_ended", f.Host.PostTicketOrder(tier, nil).RequireError(http.StatusConflict).Code)
}

func TestTicketPaidAfterTheEventEndedIsRefunded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil)
	f.EndEvent()

	f.PayCheckout(checkout)

	f.WaitForRefunds(checkout, 1)
	assert.Equal(t, new(api.RefusalReasonEventEnded), f.GetPayment(checkout).RefusalReason)
	assert.Empty(t, f.Public.ListPasses(checkout))
}

func TestSprayPaidAfterTheEventEndedIsCredited(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.StartSpray(nil)
	f.EndEvent()

	f.PayCheckout(checkout)

	assert.Equal(t, 1, f.Host.GetSprayConfig(f.Event).SprayCount)
}

package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestStaffNumberThatSMSCannotReachIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": "+447911123456", "role": "checker"})

	assert.Equal(t, "sms_unavailable", response.RequireError(http.StatusBadRequest).Code)
}

func TestMemberSeesTheirResponsibility(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	member := f.CreateAccount()

	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": member.User.Phone, "role": "checker", "responsibility": "Main gate"}).RequireSuccess()

	assert.Equal(t, new("Main gate"), apiclient.Decode[api.Event](member.Get(f.BuildPath(""))).Responsibility)
	assert.Contains(t, f.WaitForMessage(*member.User.Phone).Body, "Main gate")
}

func TestStaffCannotRequestToAttendTheirEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})

	for _, role := range []api.StaffRole{api.StaffRoleCoHost, api.StaffRoleChecker, api.StaffRoleVendorManager} {
		assert.Equal(t, "own_event", f.CreateStaff(role).RequestAttendance(f.Event).RequireError(http.StatusConflict).Code)
	}
}

func TestDiscoverReturnsTheRoleOfStaff(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})

	page := apiclient.Decode[api.DiscoveredEventPage](f.CreateStaff(api.StaffRoleCoHost).Get("/discover"))

	assert.Equal(t, api.RoleCoHost, page.Items[0].Role)
}

func TestDiscoverReturnsTheRoleOfAGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})
	account := f.CreateAccount()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": account.User.Phone})

	page := apiclient.Decode[api.DiscoveredEventPage](account.Get("/discover"))

	assert.Equal(t, api.RoleGuest, page.Items[0].Role)
}

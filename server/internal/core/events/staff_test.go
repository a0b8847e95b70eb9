package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestStaffInvitedBeforeSignUpHasTheRoleAfterIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": "0803 123 4567", "role": "checker"}).RequireSuccess()

	checker := f.SignIn("+2348031234567")

	page := apiclient.Decode[api.EventPage](checker.Get("/events"))
	require.Len(t, page.Items, 1)
	assert.Equal(t, api.RoleChecker, page.Items[0].Role)
}

func TestNewStaffIsToldByEmail(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"email": "Musa@Example.com", "role": "checker"}).RequireSuccess()

	assert.Equal(t, "You’re a checker at "+f.Event.Title, f.WaitForMessage("musa@example.com").Subject)
}

func TestNewStaffWithAPushTokenGetsAPush(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	member := f.CreateAccount()
	member.Patch("/me", apiclient.JSON{"pushToken": "device-token"}).RequireSuccess()

	f.Host.AssignStaff(f.Event, member, api.StaffRoleCoHost)

	assert.Contains(t, f.WaitForMessage("device-token").Subject, "co-host")
}

func TestExhaustedSMSBudgetDefersTheStaffInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"SMS_DAILY_BUDGET": "0"})

	response := f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": "08031234567", "role": "checker"})

	assert.True(t, apiclient.Decode[api.StaffAssignment](response).IsInvitationDeferred)
}

func TestSameContactCannotBeAssignedTwice(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checker := f.CreateStaff(api.StaffRoleChecker)

	response := f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": checker.User.Phone, "role": "co_host"})

	assert.Equal(t, "already_staff", response.RequireError(http.StatusConflict).Code)
}

func TestCoHostCannotDemoteTheHost(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	coHost := f.CreateStaff(api.StaffRoleCoHost)

	response := coHost.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": f.Host.User.Phone, "role": "checker"})

	assert.Equal(t, "This person is the host.", response.RequireError(http.StatusConflict).Message)
}

func TestRoleChangeAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	member := f.CreateAccount()
	assignment := f.Host.AssignStaff(f.Event, member, api.StaffRoleCoHost)

	f.Host.Patch(f.BuildPath("/staff/"+assignment.ID.String()), apiclient.JSON{"role": "checker"}).RequireSuccess()

	assert.Equal(t, http.StatusForbidden, member.Get(f.BuildPath("/staff")).Status)
}

func TestRemovedStaffLosesThePrivateEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	member := f.CreateAccount()
	assignment := f.Host.AssignStaff(f.Event, member, api.StaffRoleChecker)

	f.Host.Delete(f.BuildPath("/staff/" + assignment.ID.String())).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, member.Get(f.BuildPath("")).Status)
}

func TestAssignmentIsLookedUpWithinItsEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	assignment := f.Host.AssignStaff(f.Event, f.CreateAccount(), api.StaffRoleChecker)
	otherHost := f.CreateAccount()

	response := otherHost.Delete(apiclient.BuildEventPath(otherHost.CreateDraftEvent(nil), "/staff/"+assignment.ID.String()))

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestStaffListNamesMembersWhoOpenedTheEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checker := f.CreateStaff(api.StaffRoleChecker)

	page := apiclient.Decode[api.StaffPage](f.Host.Get(f.BuildPath("/staff")))

	require.Len(t, page.Items, 1)
	assert.Equal(t, &checker.User.DisplayName, page.Items[0].DisplayName)
}

func TestAssigningAPhoneNumberDoesNotRevealItsName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": f.CreateAccount().User.Phone, "role": "checker"})

	assert.Nil(t, apiclient.Decode[api.StaffAssignment](response).DisplayName)
	assert.Nil(t, apiclient.Decode[api.StaffPage](f.Host.Get(f.BuildPath("/staff"))).Items[0].DisplayName)
}

func TestTakenDownEventSendsNoStaffInvitation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	require.NoError(t, f.DB.Exec("UPDATE events SET status = 'cancelled', is_taken_down = true").Error)

	response := f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": "+2348035550144", "role": "checker"})

	assert.Equal(t, http.StatusConflict, response.Status)
}

package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const newPhone = "+2348035550000"

func changePhone(f testserver.EventFixture, account apiclient.Account) {
	account.Post("/auth/code", apiclient.JSON{"phone": newPhone}).RequireSuccess()
	account.Post("/me/contacts", apiclient.JSON{"phone": newPhone, "code": f.Outbox.FindCode(newPhone)}).RequireSuccess()
}

func TestStaffRoleFollowsAChangedNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	coHost := f.CreateStaff(api.StaffRoleCoHost)

	changePhone(f, coHost)

	f.Clock.Advance(time.Minute)
	assert.Equal(t, http.StatusOK, f.SignIn(newPhone).Get(f.BuildPath("/staff")).Status)
	assert.Equal(t, http.StatusNotFound, f.SignIn(*coHost.User.Phone).Get(f.BuildPath("/staff")).Status)
}

func TestPassFollowsAChangedNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.CreateAccount()
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": account.User.Phone})

	changePhone(f, account)

	assert.Len(t, account.ListInvitations("").Items, 1)
}

func TestIgnoredHostDoesNotLearnAChangedNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.CreateAccount()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": account.User.Phone})
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": account.User.Phone, "role": "checker"}).RequireSuccess()

	changePhone(f, account)

	for _, path := range []string{"/guests", "/staff"} {
		assert.NotContains(t, string(f.Host.Get(f.BuildPath(path)).RequireSuccess().Body), newPhone)
	}
}

func TestRepeatedContactChangeSucceedsWithItsUsedCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Post("/auth/code", apiclient.JSON{"phone": newPhone}).RequireSuccess()
	verification := apiclient.JSON{"phone": newPhone, "code": f.Outbox.FindCode(newPhone)}
	f.Host.Post("/me/contacts", verification).RequireSuccess()

	user := apiclient.Decode[api.User](f.Host.Post("/me/contacts", verification))

	assert.Equal(t, newPhone, *user.Phone)
}

func TestPreviousNumberIsToldOfTheChange(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	changePhone(f, f.Host)

	assert.Contains(t, f.WaitForMessage(*f.Host.User.Phone).Body, "was replaced")
}

func TestDeletionErasesOrdersMadeWithAPreviousNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	buyer, _ := startOrder(f)
	changePhone(f, buyer)

	buyer.Delete("/me").RequireSuccess()

	assert.NotContains(t, dumpDatabase(t, f), "Emeka")
}

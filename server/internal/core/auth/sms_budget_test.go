package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

// reserveFixture is an event on a day when only the reserve is left: 40 SMS, of which one host's guests get 2.
type reserveFixture struct {
	testserver.EventFixture
	visitor visitor
}

func startWithOnlyTheReserve(t *testing.T) reserveFixture {
	t.Helper()
	f := testserver.StartWithEvent(t, map[string]string{"SIGN_IN_SMS_DAILY_BUDGET": "160"})
	require.NoError(t, f.DB.Exec("UPDATE quota_counters SET used = 120 WHERE key = 'sms:sign-in'").Error)
	return reserveFixture{EventFixture: f, visitor: newVisitor(f.Server, 1)}
}

// countDeliveredCodes requests a code for each of phones, and returns how many received one.
func (f reserveFixture) countDeliveredCodes(phones ...string) (deliveredCount int) {
	for _, phone := range phones {
		f.visitor.requestCode(phone).RequireSuccess()
		f.WaitForCodeDeliveries()
		if f.Outbox.FindCode(phone) != "" {
			deliveredCount++
		}
	}
	return deliveredCount
}

func TestUnknownNumbersLeaveTheReserveToUsers(t *testing.T) {
	t.Parallel()
	f := startWithOnlyTheReserve(t)
	for index := range 40 {
		f.visitor.requestCode(buildPhone(index))
	}
	f.Outbox.Clear()

	assert.Equal(t, 1, f.countDeliveredCodes(*f.Host.User.Phone))
}

func TestReserveServesGuestsAndStaff(t *testing.T) {
	t.Parallel()
	f := startWithOnlyTheReserve(t)
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bisi", "phone": buildPhone(0)})
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"phone": buildPhone(1), "role": "checker"}).RequireSuccess()

	assert.Equal(t, 2, f.countDeliveredCodes(buildPhone(0), buildPhone(1)))
}

func TestUndeliveredCodeIsAnsweredLikeADeliveredOne(t *testing.T) {
	t.Parallel()
	f := startWithOnlyTheReserve(t)
	require.Zero(t, f.countDeliveredCodes(phone))

	assert.Contains(t, f.visitor.enterCode(phone, "000000").RequireError(http.StatusBadRequest).Message, "isn’t right")
}

func TestGatewayFailureDoesNotRevealAUserOfTheReserve(t *testing.T) {
	t.Parallel()
	f := startWithOnlyTheReserve(t)
	f.Outbox.SetRefusedRecipients(*f.Host.User.Phone)

	assert.Equal(t, http.StatusNoContent, f.visitor.requestCode(*f.Host.User.Phone).Status)
}

func TestOneHostsGuestsGetATwentiethOfTheReserve(t *testing.T) {
	t.Parallel()
	f := startWithOnlyTheReserve(t)
	phones := []string{buildPhone(0), buildPhone(1), buildPhone(2)}
	for _, guestPhone := range phones {
		f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bisi", "phone": guestPhone})
	}

	assert.Equal(t, 2, f.countDeliveredCodes(phones...))
}

func TestGuestsOfAHostWithoutAPhoneGetNoneOfTheReserve(t *testing.T) {
	t.Parallel()
	f := startWithOnlyTheReserve(t)
	stranger := f.SignIn("stranger@example.com")
	stranger.AddGuest(stranger.CreatePublishedEvent(nil), apiclient.JSON{"name": "Bisi", "phone": phone})

	assert.Zero(t, f.countDeliveredCodes(phone))
}

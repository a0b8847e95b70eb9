package auth_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

// visitor requests and enters codes from one address.
type visitor struct {
	apiclient.Client
	server *testserver.Server
}

func newVisitor(server *testserver.Server, addressIndex int) visitor {
	return visitor{Client: server.Public.WithAddress(apiclient.BuildAddress(addressIndex)), server: server}
}

func buildPhone(index int) string {
	return fmt.Sprintf("+234807%07d", index)
}

func (v visitor) requestCode(phone string) apiclient.Response {
	return v.Post("/auth/code", apiclient.JSON{"phone": phone})
}

func (v visitor) receiveCode(phone string) string {
	v.requestCode(phone).RequireSuccess()
	return v.server.Outbox.FindCode(phone)
}

func (v visitor) enterCode(phone, code string) apiclient.Response {
	return v.Post("/auth/verify", apiclient.JSON{"phone": phone, "code": code})
}

// enterWrongCodes guesses guessCount times, and returns how many of the guesses were compared.
func (v visitor) enterWrongCodes(guessCount int) int {
	wrongCode := "000000"
	if v.server.Outbox.FindCode(phone) == wrongCode {
		wrongCode = "111111"
	}
	return apiclient.CountConcurrentStatuses(guessCount, func(int) apiclient.Response { return v.enterCode(phone, wrongCode) })[http.StatusBadRequest]
}

// exhaustDailyFailures enters 20 wrong codes for phone.
func (v visitor) exhaustDailyFailures() {
	for range 4 {
		v.receiveCode(phone)
		v.enterWrongCodes(5)
		v.server.Clock.Advance(15 * time.Minute)
	}
}

// exhaustCeiling enters 100 wrong codes for phone, from addresses 1 to 5.
func exhaustCeiling(server *testserver.Server) {
	for index := range 5 {
		newVisitor(server, index+1).exhaustDailyFailures()
	}
}

// setUnusedCodeCount requests a code for destination, and then raises the counters of its address to usedCount.
func (v visitor) setUnusedCodeCount(t *testing.T, destination apiclient.JSON, usedCount int) {
	t.Helper()
	v.Post("/auth/code", destination).RequireSuccess()
	require.NoError(t, v.server.DB.Exec("UPDATE quota_counters SET used = ? WHERE key LIKE 'codes:unused:%'", usedCount).Error)
}

func TestAddressGetsFiveHundredUnusedCodesAnHour(t *testing.T) {
	t.Parallel()
	stranger := newVisitor(testserver.Start(t), 1)
	stranger.setUnusedCodeCount(t, apiclient.JSON{"phone": phone}, 490)

	actual := apiclient.CountConcurrentStatuses(20, func(index int) apiclient.Response { return stranger.requestCode(buildPhone(index)) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 10, http.StatusTooManyRequests: 10}, actual)
}

func TestAddressGetsAThousandUnusedCodesADay(t *testing.T) {
	t.Parallel()
	stranger := newVisitor(testserver.Start(t), 1)
	stranger.setUnusedCodeCount(t, apiclient.JSON{"phone": phone}, 1000)

	stranger.server.Clock.Advance(time.Hour)

	assert.Contains(t, stranger.requestCode(phone).RequireError(http.StatusTooManyRequests).Message, "1,000")
}

func TestAddressAtItsLimitLeavesOtherAddressesTheirCodes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	newVisitor(server, 1).setUnusedCodeCount(t, apiclient.JSON{"phone": phone}, 500)

	assert.Equal(t, http.StatusNoContent, newVisitor(server, 2).requestCode(buildPhone(0)).Status)
}

func TestAddressLimitTreatsAnAccountLikeAnyNumber(t *testing.T) {
	t.Parallel()
	stranger := newVisitor(testserver.Start(t), 1)
	account := stranger.server.CreateAccount()
	stranger.setUnusedCodeCount(t, apiclient.JSON{"phone": phone}, 500)

	expected := stranger.requestCode(buildPhone(0)).RequireError(http.StatusTooManyRequests)

	assert.Equal(t, expected, stranger.requestCode(*account.User.Phone).RequireError(http.StatusTooManyRequests))
}

func TestAddressLimitCoversTheGuestPagesAndTheConsole(t *testing.T) {
	t.Parallel()
	stranger := newVisitor(testserver.Start(t, map[string]string{"OPERATOR_EMAILS": testserver.OperatorEmail}), 1)
	stranger.setUnusedCodeCount(t, apiclient.JSON{"email": "ade@example.com"}, 500)

	for _, path := range []string{"/account/delete", "/operator/sign-in"} {
		assert.Equal(t, http.StatusTooManyRequests, stranger.PostForm(path, url.Values{"contact": {testserver.OperatorEmail}}).Status, path)
	}
}

func TestHallSignsInBehindOneAddress(t *testing.T) {
	t.Parallel()
	const batchSize = 100
	hall := newVisitor(testserver.Start(t), 1)
	// Other subscribers of the hall's carrier have left most of the allowance used.
	hall.setUnusedCodeCount(t, apiclient.JSON{"phone": phone}, 400)

	for batchIndex := range 3 {
		actual := apiclient.CountConcurrentStatuses(batchSize, func(index int) apiclient.Response {
			guestPhone := buildPhone(batchIndex*batchSize + index)
			return hall.enterCode(guestPhone, hall.receiveCode(guestPhone))
		})
		assert.Equal(t, map[int]int{http.StatusOK: batchSize}, actual)
	}
}

func TestStrangersWrongCodesDoNotLockOutTheHost(t *testing.T) {
	t.Parallel()
	host := newVisitor(testserver.Start(t), 0)

	newVisitor(host.server, 1).exhaustDailyFailures()

	assert.Equal(t, http.StatusOK, host.enterCode(phone, host.receiveCode(phone)).Status)
}

func TestCodeAllowsFiveAttemptsOverAllAddresses(t *testing.T) {
	t.Parallel()
	host := newVisitor(testserver.Start(t), 0)
	code := host.receiveCode(phone)

	newVisitor(host.server, 1).enterWrongCodes(5)

	assert.Equal(t, http.StatusTooManyRequests, host.enterCode(phone, code).Status)
}

func TestStrangerRunsOutOfAttemptsBeforeTheHostRunsOutOfCodes(t *testing.T) {
	t.Parallel()
	host := newVisitor(testserver.Start(t), 0)
	var code string

	for range 5 {
		host.server.Clock.Advance(time.Minute)
		code = host.receiveCode(phone)
		newVisitor(host.server, 1).enterWrongCodes(5)
	}

	assert.Equal(t, http.StatusOK, host.enterCode(phone, code).Status)
}

func TestCodeKeepsItsFiveAttemptsAfterAChangeOfNetwork(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	onWiFi, code := newVisitor(server, 1), newVisitor(server, 2).receiveCode(phone)

	onWiFi.enterWrongCodes(4)

	assert.Equal(t, http.StatusOK, onWiFi.enterCode(phone, code).Status)
}

func TestChangeOfNetworkAddsNoAttempts(t *testing.T) {
	t.Parallel()
	requester := newVisitor(testserver.Start(t), 0)
	requester.receiveCode(phone)

	actual := requester.enterWrongCodes(2) + newVisitor(requester.server, 1).enterWrongCodes(2) + newVisitor(requester.server, 2).enterWrongCodes(5)

	assert.Equal(t, 5, actual)
}

func TestStrangersRequestDoesNotReplaceTheHostsCode(t *testing.T) {
	t.Parallel()
	host := newVisitor(testserver.Start(t), 0)
	code := host.receiveCode(phone)
	host.server.Clock.Advance(time.Minute)

	newVisitor(host.server, 1).receiveCode(phone)

	assert.Equal(t, http.StatusOK, host.enterCode(phone, code).Status)
}

func TestStrangerCannotUseUpTheHostsCodesOfAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		server.Clock.Advance(time.Minute)
		newVisitor(server, 1).receiveCode(phone)
	}

	assert.Equal(t, http.StatusNoContent, newVisitor(server, 0).requestCode(phone).Status)
}

func TestCodeWorksAfterAChangeOfNetwork(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	onWiFi, onMobileData := newVisitor(server, 1), newVisitor(server, 2)
	onWiFi.receiveCode(phone)

	assert.Equal(t, http.StatusOK, onWiFi.enterCode(phone, onMobileData.receiveCode(phone)).Status)
}

func TestNumberGetsTwentyCodesAnHourFromAllAddresses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := apiclient.CountConcurrentStatuses(22, func(index int) apiclient.Response { return newVisitor(server, index).requestCode(phone) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 20, http.StatusTooManyRequests: 2}, actual)
}

func TestHundredWrongCodesLockANumberForNewAddresses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	exhaustCeiling(server)

	assert.Contains(t, newVisitor(server, 6).requestCode(phone).RequireError(http.StatusTooManyRequests).Message, "100 wrong codes")
}

func TestCeilingSparesTheAddressOfAnEarlierSignIn(t *testing.T) {
	t.Parallel()
	host := newVisitor(testserver.Start(t), 0)
	host.enterCode(phone, host.receiveCode(phone)).RequireSuccess()
	host.server.Clock.Advance(7 * 24 * time.Hour)
	host.server.RunSweeps()

	exhaustCeiling(host.server)

	assert.Equal(t, http.StatusOK, host.enterCode(phone, host.receiveCode(phone)).Status)
}

func TestSignedInHostGetsAFreshCodeOnAStrangersAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := visitor{Client: server.SignIn(phone).WithAddress(apiclient.BuildAddress(1)), server: server}

	exhaustCeiling(server)

	assert.Equal(t, http.StatusNoContent, host.requestCode(phone).Status)
}

func TestCodesAndTheirCountersAreDeletedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn("ade@example.com")

	server.Clock.Advance(31 * 24 * time.Hour)
	server.RunSweeps()

	assert.Zero(t, server.CountRows("sign_in_codes")+server.CountRows("quota_counters"))
}

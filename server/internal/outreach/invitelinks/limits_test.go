package invitelinks_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

func (f linkFixture) postReplyFrom(clientAddress string, overrides JSON) apiclient.Response {
	return f.Public.WithAddress(clientAddress).PostLinkReply(f.link, overrides)
}

// setUsage sends a reply from clientAddress, and then raises its counters of counterName to usedCount.
func setUsage(t *testing.T, f linkFixture, clientAddress, counterName string, usedCount int) {
	t.Helper()
	f.postReplyFrom(clientAddress, JSON{"phone": buildPhone(0)}).RequireSuccess()
	result := f.DB.Exec("UPDATE quota_counters SET used = ? WHERE key LIKE ?", usedCount, "invite-links:"+counterName+":%")
	require.EqualValues(t, 1, result.RowsAffected)
}

func TestAddressPastItsLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)

	statusCounts := map[int]int{}
	for range 121 {
		statusCounts[f.postReply(nil).Status]++
	}

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusForbidden: 119, http.StatusTooManyRequests: 1}, statusCounts)
}

func TestAddressLimitDoesNotAffectAnotherAddress(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	setUsage(t, f, "198.51.100.1", "attempts", 120)

	f.postReplyFrom("198.51.100.2", nil).RequireSuccess()
}

func TestAddressLimitCoversAnIPv6Network(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	setUsage(t, f, "2001:db8::1", "attempts", 120)

	assert.Equal(t, "address_limit", f.postReplyFrom("2001:db8::2", nil).RequireError(http.StatusTooManyRequests).Code)
}

func TestCodeLiftsTheAddressLimit(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	code := f.requestCode(apiclient.LinkGuestPhone)
	setUsage(t, f, "198.51.100.1", "attempts", 120)

	f.postReplyFrom("198.51.100.1", JSON{"code": code}).RequireSuccess()
}

func TestReplyPastAnSMSLimitGetsAPassAndNoSMS(t *testing.T) {
	t.Parallel()
	for counterName, limit := range map[string]int{"sms": 50, "host-sms": 1000} {
		t.Run(counterName, func(t *testing.T) {
			t.Parallel()
			f := startWithLink(t, nil)
			setUsage(t, f, "198.51.100.1", counterName, limit)

			guest := f.openResult(f.postReplyFrom("198.51.100.1", nil)).Guest

			f.WaitForDeliveries()
			assert.NotNil(t, guest.PassCode)
			assert.Empty(t, f.Outbox.ListMessages(apiclient.LinkGuestPhone))
		})
	}
}

func TestClientAddressesAreDeletedWithinTwoDays(t *testing.T) {
	t.Parallel()
	f := startWithLink(t, nil)
	f.postReplyFrom("198.51.100.1", nil).RequireSuccess()

	f.Clock.Advance(48 * time.Hour)
	f.RunSweeps()

	var counterCount int64
	require.NoError(t, f.DB.Table("quota_counters").Where("key LIKE 'invite-links:%'").Count(&counterCount).Error)
	assert.Zero(t, counterCount)
}

package tickets_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestPassPastTheSMSLimitIsSentTheNextDay(t *testing.T) {
	t.Parallel()
	f := fixture{EventFixture: testserver.StartWithEvent(t, map[string]string{"SMS_DAILY_BUDGET": "1"})}
	f.CreateStaff(api.StaffRoleChecker) // Its notice uses the day's one SMS.
	f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil))
	f.WaitUntil("the pass is deferred", func() bool {
		return f.DB.Exec("SELECT FROM messages WHERE quota_host_id IS NOT NULL").RowsAffected == 1
	})

	f.Clock.Advance(24 * time.Hour)
	f.RunSweeps()

	assert.Contains(t, f.WaitForMessage(buyerPhone).Body, "Your ticket")
}

func TestOrderPageWarnsOnlyABuyerWhomNoMessageReaches(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	for phone, expected := range map[string]bool{"+447400123456": true, buyerPhone: false} {
		checkout := f.buyTickets(apiclient.JSON{"buyerPhone": phone})

		page := f.Public.Get("/p/" + checkout.PaymentID.String() + "/tickets")

		assert.Equal(t, expected, strings.Contains(string(page.Body), "We can’t text you"), phone)
	}
}

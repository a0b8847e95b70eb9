package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
)

type metricsFixture struct {
	testserver.EventFixture
	scraper apiclient.Client
}

func startWithMetrics(t *testing.T) metricsFixture {
	address := testserver.ReserveAddress(t)
	return metricsFixture{
		EventFixture: testserver.StartWithEvent(t, map[string]string{"METRICS_ADDRESS": address}),
		scraper:      apiclient.New(t, "http://"+address, http.DefaultTransport),
	}
}

func (f metricsFixture) scrapeMetrics() string {
	return string(f.scraper.Get("/metrics").RequireSuccess().Body)
}

func TestPublicAddressServesNoMetrics(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusNotFound, startWithMetrics(t).Public.Get("/metrics").Status)
}

func TestMetricsNameTheRoutePatternAndNoToken(t *testing.T) {
	t.Parallel()
	f := startWithMetrics(t)
	guest := f.AddGuest()
	f.GetPage(guest.InviteURL)
	f.Public.Get("/unknown/" + apiclient.GetInviteToken(guest))

	actual := f.scrapeMetrics()

	assert.Contains(t, actual, `ariya_http_request_duration_seconds_count{method="GET",route="/i/:token"} 1`)
	assert.NotContains(t, actual, apiclient.GetInviteToken(guest))
	assert.NotContains(t, actual, f.Event.ID.String())
}

func TestStreamIsCountedUntilItEnds(t *testing.T) {
	t.Parallel()
	const series = `ariya_open_streams{route="/events/:id/changes"} `
	f := startWithMetrics(t)
	f.Host.WatchChanges(f.Event)
	require.Contains(t, f.scrapeMetrics(), series+"1")

	f.CancelEvent()
	f.Host.Delete("/me").RequireSuccess()

	f.WaitUntil("the stream is no longer counted", func() bool { return strings.Contains(f.scrapeMetrics(), series+"0") })
}

func TestBacklogLagIsTheTimeSinceWorkWasDue(t *testing.T) {
	t.Parallel()
	f := startWithMetrics(t)
	f.Host.CreateAnnouncement(f.Event, apiclient.JSON{"sendAt": f.Clock.Now().Add(time.Minute)})

	f.Clock.Advance(3 * time.Minute)

	assert.Contains(t, f.scrapeMetrics(), `ariya_backlog_lag_seconds{work="announcements"} 120`)
}

func TestFailedPaystackCallIsCounted(t *testing.T) {
	t.Parallel()
	f := startWithMetrics(t)
	f.Paystack.InjectFault("POST /transaction/initialize", fakepaystack.FaultServerError)

	f.Public.Post("/sprays", apiclient.BuildSprayInput(f.GetSpraySlug(), nil))

	assert.Contains(t, f.scrapeMetrics(), `ariya_paystack_calls_total{operation="POST /transaction/initialize",status="500"} 1`)
}

func TestSweepRunIsCounted(t *testing.T) {
	t.Parallel()
	f := startWithMetrics(t)
	f.AddAcceptedGuest()

	f.Host.CreateAnnouncement(f.Event, apiclient.JSON{"channel": "sms"})

	f.WaitUntil("the delivery sweep is counted", func() bool {
		return strings.Contains(f.scrapeMetrics(), `ariya_task_runs_total{result="success",task="notify:deliver:sms"}`)
	})
}

func TestMetricsReportThePool(t *testing.T) {
	t.Parallel()
	f := startWithMetrics(t)

	assert.Contains(t, f.scrapeMetrics(), "ariya_database_pool_size "+f.Environment["DATABASE_POOL_SIZE"])
}

package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// startWithTwoUnpaidCheckouts returns a fixture whose own address has used its half of 4 checkouts a minute.
func startWithTwoUnpaidCheckouts(t *testing.T) (paymentFixture, api.Checkout) {
	fixture := startFixture(t, map[string]string{"CHECKOUTS_PER_MINUTE": "4"})
	fixture.StartSpray(nil)
	return fixture, fixture.StartSpray(nil)
}

func (f paymentFixture) postSprayFrom(addressIndex int) apiclient.Response {
	return f.postSpray(f.Public.WithAddress(apiclient.BuildAddress(addressIndex)), nil)
}

func TestUnpaidCheckoutsOfOneAddressUseHalfOfTheLimit(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"CHECKOUTS_PER_MINUTE": "20"})

	actual := apiclient.CountConcurrentStatuses(30, func(int) apiclient.Response { return fixture.postSprayFrom(1) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 20}, actual)
}

func TestAddressPastItsLimitLeavesTheEventOpen(t *testing.T) {
	t.Parallel()
	fixture, _ := startWithTwoUnpaidCheckouts(t)
	for range 4 {
		fixture.postSpray(fixture.Public, nil)
	}

	assert.Equal(t, http.StatusCreated, fixture.postSprayFrom(1).Status)
}

func TestAddressLimitSpansEvents(t *testing.T) {
	t.Parallel()
	fixture, _ := startWithTwoUnpaidCheckouts(t)
	otherEvent := paymentFixture{fixture.CreateEventFixture(), t}

	appError := otherEvent.postSpray(fixture.Public, nil).RequireError(http.StatusTooManyRequests)

	assert.Contains(t, appError.Message, "2 unpaid payments a minute")
}

func TestPayingReturnsOneCheckoutToTheAddress(t *testing.T) {
	t.Parallel()
	fixture, checkout := startWithTwoUnpaidCheckouts(t)

	fixture.PayCheckout(checkout)

	actual := apiclient.CountConcurrentStatuses(2, func(int) apiclient.Response { return fixture.postSpray(fixture.Public, nil) })
	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusTooManyRequests: 1}, actual)
}

func TestPayingHallBehindOneAddressGetsTheEventsWholeLimit(t *testing.T) {
	t.Parallel()
	const batchSize, batchCount = 50, 4
	fixture := startFixture(t, map[string]string{"CHECKOUTS_PER_MINUTE": "200"})
	hall, slug := fixture.Public.WithAddress("203.0.113.7"), fixture.GetSpraySlug()

	for range batchCount {
		checkouts := make([]api.Checkout, batchSize)
		for index := range checkouts {
			checkouts[index] = hall.StartSpray(slug, nil)
		}
		for _, checkout := range checkouts {
			fixture.PayCheckout(checkout)
		}
	}

	assert.Equal(t, batchSize*batchCount*sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestCheckoutAddressesAreDeletedAfterTheirMinute(t *testing.T) {
	t.Parallel()
	fixture, _ := startWithTwoUnpaidCheckouts(t)

	fixture.Clock.Advance(3 * time.Minute)
	fixture.RunSweeps()

	assert.Zero(t, fixture.CountRows("checkout_addresses"))
}

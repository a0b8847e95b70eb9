package tickets_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// startAtGuessLimit has used up the wrong guesses of the tests' address.
func startAtGuessLimit(t *testing.T) (fixture, api.DiscountCode) {
	t.Helper()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	for index := range 50 {
		f.Public.GetTicketCatalog(f.Event, fmt.Sprint("WRONG", index))
	}
	return f, code
}

func TestEndedCodeGetsTheAnswerOfAnUnknownOne(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	f.updateCode(code, apiclient.JSON{"isArchived": true})

	expected := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"discountCode": "WRONG"}).RequireError(http.StatusBadRequest)

	assert.Equal(t, expected, f.Public.PostTicketOrder(f.tier, withCode).RequireError(http.StatusBadRequest))
}

func TestRightAndWrongCodesGetOneAnswerPastTheGuessLimit(t *testing.T) {
	t.Parallel()
	f, _ := startAtGuessLimit(t)

	expected := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"discountCode": "WRONG0"}).RequireError(http.StatusTooManyRequests)

	assert.Equal(t, expected, f.Public.PostTicketOrder(f.tier, withCode).RequireError(http.StatusTooManyRequests))
}

func TestGuessLimitLocksOutNoLinkAccountOrOtherAddress(t *testing.T) {
	t.Parallel()
	f, code := startAtGuessLimit(t)

	assert.NotNil(t, f.Public.GetTicketCatalog(f.Event, code.Token).Discount, "link")
	assert.NotNil(t, f.CreateAccount().GetTicketCatalog(f.Event, "EARLY").Discount, "account")
	assert.NotNil(t, f.Public.WithAddress(apiclient.BuildAddress(1)).GetTicketCatalog(f.Event, "EARLY").Discount, "other address")
}

func TestAccountHasTenGuessesPastTheLimitOfItsAddress(t *testing.T) {
	t.Parallel()
	f, _ := startAtGuessLimit(t)
	guesser := f.CreateAccount()

	for index := range 10 {
		guesser.PostTicketOrder(f.tier, apiclient.JSON{"discountCode": fmt.Sprint("GUESS", index)}).RequireError(http.StatusBadRequest)
	}

	assert.Equal(t, http.StatusTooManyRequests, guesser.PostTicketOrder(f.tier, withCode).Status)
}

func TestGuessLimitEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	f, _ := startAtGuessLimit(t)

	f.Clock.Advance(15 * time.Minute)

	assert.NotNil(t, f.Public.GetTicketCatalog(f.Event, "EARLY").Discount)
}

func TestHallThatEntersTheSameWrongCodeMakesOneGuess(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})

	for range 51 {
		f.Public.GetTicketCatalog(f.Event, "LASTYEAR")
	}

	assert.NotNil(t, f.Public.GetTicketCatalog(f.Event, "EARLY").Discount)
}

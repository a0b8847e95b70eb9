package tickets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func (f fixture) updateCode(code api.DiscountCode, changes apiclient.JSON) api.DiscountCode {
	return apiclient.Decode[api.DiscountCode](f.Host.Patch(apiclient.BuildDiscountCodePath(code), changes))
}

func TestCodeWithInvalidTermsIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	for name, terms := range map[string]apiclient.JSON{
		"two discounts": {"percentOff": 20, "amountOffKobo": 100_00},
		"no effect":     {"tierIds": []uuid.UUID{f.tier.ID}},
		"unknown tier":  {"percentOff": 20, "tierIds": []uuid.UUID{uuid.New()}},
		"past expiry":   {"percentOff": 20, "expiresAt": f.Clock.Now()},
		"punctuation":   {"percentOff": 20, "code": "50%!"},
	} {
		assert.Equal(t, http.StatusBadRequest, f.Host.PostDiscountCode(f.Event, terms).Status, name)
	}
}

func TestSameTextInAnotherCaseIsTaken(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})

	response := f.Host.PostDiscountCode(f.Event, apiclient.JSON{"code": "ear ly", "percentOff": 10})

	assert.Equal(t, "discount_code_taken", response.RequireError(http.StatusConflict).Code)
}

func TestAmountReplacesThePercentage(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 5})
	expected := code
	expected.PercentOff, expected.AmountOffKobo = nil, new(int64(500_00))

	assert.Equal(t, expected, f.updateCode(code, apiclient.JSON{"amountOffKobo": 500_00}))
}

func TestLimitAndExpiryCanBeCleared(t *testing.T) {
	t.Parallel()
	f, expected := startWithCode(t, apiclient.JSON{"percentOff": 20})
	f.updateCode(expected, apiclient.JSON{"maxUses": 5, "expiresAt": f.Clock.Now().Add(time.Hour)})

	assert.Equal(t, expected, f.updateCode(expected, apiclient.JSON{"clearMaxUses": true, "clearExpiry": true}))
}

func TestLimitCannotFallBelowTheUses(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	f.Public.OrderTickets(f.tier, apiclient.JSON{"discountCode": "EARLY", "quantity": 2})

	appError := f.Host.Patch(apiclient.BuildDiscountCodePath(code), apiclient.JSON{"maxUses": 1}).RequireError(http.StatusConflict)

	assert.Contains(t, *appError.Fields, "maxUses")
}

func TestUnusedCodeIsDeleted(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})

	f.Host.Delete(apiclient.BuildDiscountCodePath(code)).RequireSuccess()

	assert.Empty(t, f.Host.ListDiscountCodes(f.Event))
}

func TestUsedCodeIsArchived(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	f.buyTickets(withCode)

	f.Host.Delete(apiclient.BuildDiscountCodePath(code)).RequireSuccess()

	assert.Equal(t, api.DiscountCodeStatusArchived, f.reloadCode().Status)
}

func TestCodeDoesNotWidenWhenItsOnlyTierIsDeleted(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	student := f.Host.CreateTicketTier(f.Event, nil)
	f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"percentOff": 90, "tierIds": []uuid.UUID{student.ID}})

	f.Host.Delete(apiclient.BuildTierPath(student)).RequireSuccess()

	assert.Equal(t, http.StatusBadRequest, f.Public.PostTicketOrder(f.tier, withCode).Status)
}

package handover_test

import (
	"image"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
)

func TestPreviousHostsErasureRemovesTheirBankDetails(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.PayGift()
	f.payOutEverything()
	f.handOverEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Equal(t, "••••••0000", f.recipient.ListTransactions(f.Event, "filter=payout").Items[0].Payout.AccountNumber)
	assert.Zero(t, f.DB.Exec("SELECT FROM audit_entries WHERE detail LIKE '%4821%'").RowsAffected)
}

func TestPreviousHostsErasureKeepsTheCover(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	cover := f.SetCover(image.NewGray(image.Rect(0, 0, 8, 8)))
	f.handOverEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusOK, f.Public.Get(cover.URL).Status)
}

func TestSendersErasureEndsTheOffer(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.postOffer().RequireSuccess()
	f.EndEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusNotFound, f.postAcceptance().Status)
}

func TestRecipientsErasureEndsTheOfferAndRemovesTheirContact(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	f.recipient.Delete("/me").RequireSuccess()

	offer := f.getHandover().Offer
	assert.Equal(t, api.HandoverStatusExpired, offer.Status)
	assert.Nil(t, offer.Phone)
}

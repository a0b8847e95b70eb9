package app_test

import (
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestLogHoldsNoSignInCode(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	phone := *deployment.CreateAccount().User.Phone
	code := deployment.Outbox.FindCode(phone)
	require.Len(t, code, 6)
	deployment.Public.Post("/auth/verify", apiclient.JSON{"phone": phone, "code": code}) // A second use is refused.

	// The log is complete only once the process has exited.
	require.NoError(t, deployment.Process.Process.Kill())
	require.Error(t, deployment.Process.Wait())

	// The word boundaries exclude the digits of a timestamp.
	assert.NotRegexp(t, `\b`+code+`\b`, deployment.Process.Log.String())
}

func TestLogHoldsNoTokenSecretPhoneOrAccountNumber(t *testing.T) {
	t.Parallel()
	const guestPhone, accountNumber = "+2348031234567", "0123454821"
	deployment := testserver.StartDeployment(t, frequentSweeps)
	f := deployment.CreateEventFixture()
	f.Outbox.SetRefusedRecipients(guestPhone)

	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Adé", "phone": guestPhone})
	f.Host.Get(f.BuildPath("/guests?search=" + guestPhone[4:]))
	f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"guestIds": []any{guest.ID}, "channel": "sms"})
	f.Host.Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput(accountNumber))
	bigScreenURL, checkout := f.Host.GetSprayConfig(f.Event).BigScreenURL, f.PaySpray(nil)
	mcURL := f.Host.IssueMcLink(f.Event)
	pledgeURL := f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 5_000_00}).PayURL
	order := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Host.CreateProduct(f.Event, nil), 1), nil)
	for _, url := range []string{
		order.OrderURL, *order.CollectionURL, guest.InviteURL, guest.InviteURL + "/unknown", bigScreenURL, mcURL, pledgeURL, "/p/" + checkout.PaymentID.String(),
	} {
		f.Public.Get(url)
	}
	// An unreachable Paystack produces errors that could quote the request's URL.
	f.WaitUntil("the failed SMS is logged", func() bool { return strings.Contains(deployment.Process.Log.String(), "delivery failed") })
	_ = f.Close()
	f.Host.Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput(accountNumber))
	f.WaitUntil("the failed request is logged", func() bool { return strings.Contains(deployment.Process.Log.String(), "request failed") })

	for _, secret := range []string{
		guestPhone[4:], (*f.Host.User.Phone)[4:], accountNumber, order.Token, path.Base(*order.CollectionURL),
		f.Host.Token, path.Base(guest.InviteURL), path.Base(bigScreenURL), path.Base(mcURL), path.Base(pledgeURL), checkout.PaymentID.String(),
		f.Host.GetScannerList(f.Event, 0).EventSecret, f.Environment["AUTH_SECRET"], f.Environment["PAYSTACK_SECRET_KEY"],
	} {
		assert.NotContains(t, deployment.Process.Log.String(), secret)
	}
}

package app_test

import (
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestLogHoldsNoCodeTokenSecretPhoneOrAccountNumber(t *testing.T) {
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
	for _, url := range []string{guest.InviteURL, guest.InviteURL + "/unknown", bigScreenURL, "/p/" + checkout.PaymentID.String()} {
		f.Public.Get(url)
	}
	// An unreachable Paystack produces errors that could quote the request's URL.
	f.WaitUntil("the failed SMS is logged", func() bool { return strings.Contains(deployment.Process.Log.String(), "delivery failed") })
	_ = f.Close()
	f.Host.Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput(accountNumber))
	f.WaitUntil("the failed request is logged", func() bool { return strings.Contains(deployment.Process.Log.String(), "request failed") })

	for _, secret := range []string{
		guestPhone[4:], (*f.Host.User.Phone)[4:], accountNumber, f.Outbox.FindCode(*f.Host.User.Phone) + " is",
		f.Host.Token, path.Base(guest.InviteURL), path.Base(bigScreenURL), checkout.PaymentID.String(),
		f.Host.GetScannerList(f.Event, 0).EventSecret, f.Environment["AUTH_SECRET"], f.Environment["PAYSTACK_SECRET_KEY"],
	} {
		assert.NotContains(t, deployment.Process.Log.String(), secret)
	}
}

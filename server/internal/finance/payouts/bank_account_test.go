package payouts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func listBankNames(f testserver.WalletFixture, bankCode string) (names []string) {
	for _, bank := range apiclient.Decode[api.BankPage](f.Host.Get("/banks")).Items {
		if bank.Code == bankCode {
			names = append(names, bank.Name)
		}
	}
	return names
}

func putBankAccount(f testserver.WalletFixture, accountNumber string) apiclient.Response {
	return f.Host.Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput(accountNumber))
}

func resolveBankAccount(f testserver.WalletFixture) apiclient.Response {
	return f.Host.Post(f.BuildPath("/bank-account/resolve"), apiclient.BuildBankAccountInput("0123456789"))
}

func TestBankListOmitsBanksThatCannotReceiveNaira(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	assert.Equal(t, []string{"Zenith Bank"}, listBankNames(f, "057"))
	assert.Empty(t, listBankNames(f, "59002"))
}

func TestBankListKeepsBothNamesOfASharedCode(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Lagoon Microfinance Bank", "Tide Money"}, listBankNames(testserver.StartWithWallet(t), "59001"))
}

func TestExpiredBankListIsServedDuringAnOutage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	expected := listBankNames(f, "035A")
	f.Clock.Advance(24 * time.Hour)
	f.Paystack.InjectFault(fakepaystack.RouteListBanks, fakepaystack.FaultServerError)

	assert.Equal(t, expected, listBankNames(f, "035A"))
}

func TestResolvingShowsTheNameWithoutSavingTheAccount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	account := apiclient.Decode[api.BankAccount](resolveBankAccount(f))

	assert.Equal(t, fakepaystack.AccountName, account.AccountName)
	assert.Nil(t, f.Host.GetWallet(f.Event).BankAccount)
}

func TestInvalidAccountLeavesTheSavedOneInPlace(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	saved := f.Host.AddBankAccount(f.Event)

	for _, accountNumber := range []string{fakepaystack.UnknownAccountNumber, "12345", "01234five6", ""} {
		assert.Contains(t, *putBankAccount(f, accountNumber).RequireError(http.StatusBadRequest).Fields, "accountNumber")
	}
	assert.Equal(t, &saved, f.Host.GetWallet(f.Event).BankAccount)
}

func TestUnlistedBankIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	response := f.Host.Put(f.BuildPath("/bank-account"), apiclient.JSON{"bankCode": "000", "accountNumber": "0123456789"})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "bankCode")
}

func TestPaystackOutageIsNotBlamedOnTheAccountNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.Paystack.InjectFault(fakepaystack.RouteResolveAccount, fakepaystack.FaultHTMLNotFound)

	assert.Empty(t, putBankAccount(f, "0123456789").RequireError(http.StatusBadGateway).Fields)
}

func TestHostIsToldAboutANewAccountByItsLastDigits(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	putBankAccount(f, "0123456789").RequireSuccess()

	assert.Contains(t, f.WaitForMessage(*f.Host.User.Phone).Body, "Guaranty Trust Bank ending 6789")
}

func TestCoHostCannotSetTheBankAccount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)

	response := f.CreateStaff(api.StaffRoleCoHost).Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput("0123456789"))

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestAccountLookupsAreLimitedPerHour(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	now := f.Clock.Now()
	f.Clock.Advance(now.Truncate(time.Hour).Add(time.Hour).Sub(now))
	for range 30 {
		resolveBankAccount(f).RequireSuccess()
	}

	assert.Contains(t, resolveBankAccount(f).RequireError(http.StatusTooManyRequests).Message, "30")
}

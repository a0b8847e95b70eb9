package wallet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

func (f fixture) listBankNames(bankCode string) (names []string) {
	for _, bank := range apiclient.Decode[api.BankPage](f.Host.Get("/banks")).Items {
		if bank.Code == bankCode {
			names = append(names, bank.Name)
		}
	}
	return names
}

func (f fixture) putBankAccount(accountNumber string) apiclient.Response {
	return f.Host.Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput(accountNumber))
}

func (f fixture) resolveBankAccount() apiclient.Response {
	return f.Host.Post(f.BuildPath("/bank-account/resolve"), apiclient.BuildBankAccountInput("0123456789"))
}

func TestBankListOmitsBanksThatCannotReceiveNaira(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, []string{"Zenith Bank"}, f.listBankNames("057"))
	assert.Empty(t, f.listBankNames("59002"))
}

func TestBankListKeepsBothNamesOfASharedCode(t *testing.T) {
	assert.Equal(t, []string{"Lagoon Microfinance Bank", "Tide Money"}, startFixture(t).listBankNames("59001"))
}

func TestExpiredBankListIsServedDuringAnOutage(t *testing.T) {
	f := startFixture(t)
	expected := f.listBankNames("035A")
	f.Clock.Advance(24 * time.Hour)
	f.Paystack.InjectFault(fakepaystack.RouteListBanks, fakepaystack.FaultServerError)

	assert.Equal(t, expected, f.listBankNames("035A"))
}

func TestResolvingShowsTheNameWithoutSavingTheAccount(t *testing.T) {
	f := startFixture(t)

	account := apiclient.Decode[api.BankAccount](f.resolveBankAccount())

	assert.Equal(t, fakepaystack.AccountName, account.AccountName)
	assert.Nil(t, f.Host.GetWallet(f.Event).BankAccount)
}

func TestInvalidAccountLeavesTheSavedOneInPlace(t *testing.T) {
	f := startFixture(t)
	saved := f.Host.AddBankAccount(f.Event)

	for _, accountNumber := range []string{fakepaystack.UnknownAccountNumber, "12345", "01234five6", ""} {
		assert.Contains(t, *f.putBankAccount(accountNumber).RequireError(http.StatusBadRequest).Fields, "accountNumber")
	}
	assert.Equal(t, &saved, f.Host.GetWallet(f.Event).BankAccount)
}

func TestUnlistedBankIsRefused(t *testing.T) {
	f := startFixture(t)

	response := f.Host.Put(f.BuildPath("/bank-account"), apiclient.JSON{"bankCode": "000", "accountNumber": "0123456789"})

	assert.Contains(t, *response.RequireError(http.StatusBadRequest).Fields, "bankCode")
}

func TestPaystackOutageIsNotBlamedOnTheAccountNumber(t *testing.T) {
	f := startFixture(t)
	f.Paystack.InjectFault(fakepaystack.RouteResolveAccount, fakepaystack.FaultHTMLNotFound)

	assert.Empty(t, f.putBankAccount("0123456789").RequireError(http.StatusBadGateway).Fields)
}

func TestHostIsToldAboutANewAccountByItsLastDigits(t *testing.T) {
	f := startFixture(t)

	f.putBankAccount("0123456789").RequireSuccess()

	assert.Contains(t, f.WaitForMessage(*f.Host.User.Phone).Body, "Guaranty Trust Bank ending 6789")
}

func TestCoHostCannotSetTheBankAccount(t *testing.T) {
	f := startFixture(t)

	response := f.CreateStaff(api.StaffRoleCoHost).Put(f.BuildPath("/bank-account"), apiclient.BuildBankAccountInput("0123456789"))

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestAccountLookupsAreLimitedPerHour(t *testing.T) {
	f := startFixture(t)
	now := f.Clock.Now()
	f.Clock.Advance(now.Truncate(time.Hour).Add(time.Hour).Sub(now))
	for range 30 {
		f.resolveBankAccount().RequireSuccess()
	}

	assert.Contains(t, f.resolveBankAccount().RequireError(http.StatusTooManyRequests).Message, "30")
}

package vendors_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func listNames(f testserver.EventFixture, query string) []string {
	page := apiclient.Decode[api.VendorPage](f.Host.Get(f.BuildPath("/vendors" + query)))
	return database.MapRows(page.Items, func(vendor api.Vendor) string { return vendor.Name })
}

func TestVendorsAreListedByCategoryThenName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateVendor(f.Event, apiclient.JSON{"name": "DJ Kọ́lá", "category": "Music"})
	f.Host.CreateVendor(f.Event, apiclient.JSON{"name": "Zobo Stand", "category": "Catering"})
	f.Host.CreateVendor(f.Event, apiclient.JSON{"name": "Àyàn Drummers", "category": "Music"})

	assert.Equal(t, []string{"Zobo Stand", "Àyàn Drummers", "DJ Kọ́lá"}, listNames(f, ""))
}

func TestCategoryTakesTheSpellingOfItsGroup(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateVendor(f.Event, apiclient.JSON{"category": "Décor"})

	assert.Equal(t, "Décor", f.Host.CreateVendor(f.Event, apiclient.JSON{"category": " decor"}).Category)
}

func TestContactThatIsAPhoneNumberCanBeCalled(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	vendor := f.Host.CreateVendor(f.Event, apiclient.JSON{"contact": "0803 123 4567"})

	assert.Equal(t, new("+2348031234567"), vendor.Phone)
}

func TestOverpaymentIsRefusedWithoutConfirmation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	path := apiclient.BuildVendorPath(f.Host.CreateVendor(f.Event, nil), "")

	appError := f.Host.Patch(path, apiclient.JSON{"paidKobo": 500_000_00}).RequireError(http.StatusConflict)

	assert.Equal(t, "₦500,000 is ₦50,000 more than the agreed fee of ₦450,000.", appError.Message)
}

func TestLoweringTheFeeBelowTheAmountPaidNeedsConfirmation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	path := apiclient.BuildVendorPath(f.Host.CreateVendor(f.Event, apiclient.JSON{"paidKobo": 450_000_00}), "")

	appError := f.Host.Patch(path, apiclient.JSON{"feeKobo": 400_000_00}).RequireError(http.StatusConflict)

	assert.Equal(t, "overpayment", appError.Code)
}

func TestConfirmedOverpaymentSurvivesLaterEdits(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	vendor := f.Host.CreateVendor(f.Event, apiclient.JSON{"paidKobo": 500_000_00, "confirmOverpayment": true})

	edited := apiclient.Decode[api.Vendor](f.Host.Patch(apiclient.BuildVendorPath(vendor, ""), apiclient.JSON{"name": "Ṣọlá"}))

	assert.Equal(t, new(int64(500_000_00)), edited.PaidKobo)
}

func TestRepeatedArrivalKeepsItsFirstTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	first := f.Host.MarkVendorArrived(f.Host.CreateVendor(f.Event, nil))
	f.Clock.Advance(time.Hour)

	second := f.Host.MarkVendorArrived(first)

	assert.NotNil(t, first.ArrivedAt)
	assert.Equal(t, first.ArrivedAt, second.ArrivedAt)
}

func TestUndoneArrivalIsExpectedAgain(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.MarkVendorArrived(f.Host.CreateVendor(f.Event, nil))
	vendor := f.Host.MarkVendorArrived(f.Host.CreateVendor(f.Event, apiclient.JSON{"name": "DJ Kọ́lá"}))

	f.Host.Delete(apiclient.BuildVendorPath(vendor, "/arrival")).RequireSuccess()

	assert.Equal(t, []string{"DJ Kọ́lá"}, listNames(f, "?filter=expected"))
}

func TestVendorManagerReceivesNoAmounts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	vendor := f.Host.CreateVendor(f.Event, nil)
	manager := f.CreateStaff(api.StaffRoleVendorManager)

	for _, response := range []apiclient.Response{
		manager.Get(f.BuildPath("/vendors")),
		manager.Get(f.BuildPath("/vendors/totals")),
		manager.Put(apiclient.BuildVendorPath(vendor, "/arrival"), nil),
	} {
		assert.NotContains(t, string(response.RequireSuccess().Body), "Kobo")
	}
}

func TestTotalsLeaveOutARemovedVendor(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.MarkVendorArrived(f.Host.CreateVendor(f.Event, apiclient.JSON{"paidKobo": 100_00}))
	f.Host.CreateVendor(f.Event, nil)
	f.Host.Delete(apiclient.BuildVendorPath(f.Host.CreateVendor(f.Event, nil), "")).RequireSuccess()

	actual := apiclient.Decode[api.VendorTotals](f.Host.Get(f.BuildPath("/vendors/totals")))

	expected := api.VendorTotals{
		VendorCount: 2, ArrivedCount: 1, FeeKobo: new(int64(900_000_00)), PaidKobo: new(int64(100_00)), OwedKobo: new(int64(899_900_00)),
	}
	assert.Equal(t, expected, actual)
}

func TestOverpaymentHidesNoOtherVendorsDebt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateVendor(f.Event, apiclient.JSON{"feeKobo": 100_00, "paidKobo": 300_00, "confirmOverpayment": true})
	f.Host.CreateVendor(f.Event, apiclient.JSON{"feeKobo": 200_00})

	totals := apiclient.Decode[api.VendorTotals](f.Host.Get(f.BuildPath("/vendors/totals")))

	assert.Equal(t, new(int64(200_00)), totals.OwedKobo)
}

func TestDepositWithoutAFeeNeedsNoConfirmation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	vendor := f.Host.CreateVendor(f.Event, apiclient.JSON{"feeKobo": 0, "paidKobo": 50_000_00})

	assert.Equal(t, new(int64(50_000_00)), vendor.PaidKobo)
}

func TestVendorIsLookedUpWithinItsEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	vendor := f.Host.CreateVendor(f.Event, nil)
	other := f.CreateEventFixture()

	response := other.Host.Put(other.BuildPath("/vendors/"+vendor.ID.String()+"/arrival"), nil)

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Empty(t, listNames(f, "?filter=arrived"))
}

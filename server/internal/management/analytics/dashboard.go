package analytics

import (
	"database/sql"

	"ariya/internal/api"
	"ariya/internal/sales/tickets"
)

func buildDashboard(s snapshot) (api.Dashboard, error) {
	totals, err := readOverview(s)
	if err != nil {
		return api.Dashboard{}, err
	}
	sales, err := tickets.GetSales(s.tx, s.Event.ID)
	if err != nil {
		return api.Dashboard{}, err
	}
	var setup struct {
		FundCount, RegistryItemCount, StaffCount, CheckerCount int
		HasBankAccount                                         bool
	}
	err = s.tx.Raw(`
		SELECT count(*) AS staff_count,
		       count(*) FILTER (WHERE role = 'checker') AS checker_count,
		       (SELECT count(*) FROM funds WHERE event_id = @event AND archived_at IS NULL) AS fund_count,
		       (SELECT count(*) FROM registry_items WHERE event_id = @event AND archived_at IS NULL) AS registry_item_count,
		       EXISTS (SELECT FROM bank_accounts WHERE event_id = @event) AS has_bank_account
		FROM staff_assignments WHERE event_id = @event AND removed_at IS NULL`,
		sql.Named("event", s.Event.ID)).Scan(&setup).Error

	return api.Dashboard{
		Health:             classifyHealth(totals.healthIssues),
		Guests:             totals.guests,
		TicketsSold:        sales.Sold,
		TicketCapacity:     sales.Capacity,
		SprayedKobo:        totals.gifts.SprayedKobo,
		SprayCount:         totals.gifts.SprayCount,
		GiftedKobo:         totals.gifts.GiftedKobo,
		FundCount:          setup.FundCount,
		RegistryItemCount:  setup.RegistryItemCount,
		VendorCount:        totals.vendors.VendorCount,
		VendorArrivedCount: totals.vendors.ArrivedCount,
		StaffCount:         setup.StaffCount,
		CheckerCount:       setup.CheckerCount,
		AvailableKobo:      totals.wallet.AvailableKobo,
		HasBankAccount:     setup.HasBankAccount,
	}, err
}

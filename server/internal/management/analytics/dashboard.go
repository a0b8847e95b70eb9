package analytics

import (
	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payouts"
	"ariya/internal/gifting/registry"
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
	entries, err := registry.CountEntries(s.tx, s.Event.ID)
	if err != nil {
		return api.Dashboard{}, err
	}
	staff, err := events.CountStaff(s.tx, s.Event.ID)
	if err != nil {
		return api.Dashboard{}, err
	}
	recipient, err := payouts.FindRecipient(s.tx, s.Event.ID)

	return api.Dashboard{
		Health:             classifyHealth(totals.healthIssues),
		Guests:             totals.guests,
		TicketsSold:        sales.Sold,
		TicketCapacity:     sales.Capacity,
		SprayedKobo:        totals.gifts.Sprays.Kobo,
		SprayCount:         totals.gifts.Sprays.Count,
		GiftedKobo:         totals.gifts.SumRegistry().Kobo,
		FundCount:          entries.FundCount,
		RegistryItemCount:  entries.ItemCount,
		VendorCount:        totals.vendors.VendorCount,
		VendorArrivedCount: totals.vendors.ArrivedCount,
		StaffCount:         staff.StaffCount,
		CheckerCount:       staff.CheckerCount,
		AvailableKobo:      totals.wallet.AvailableKobo,
		HasBankAccount:     recipient != nil,
	}, err
}

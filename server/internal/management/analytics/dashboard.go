package analytics

import (
	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/questions"
	"ariya/internal/attendance/seating"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/sprays"
	"ariya/internal/gifting/thankyous"
	"ariya/internal/management/closingaccount"
	"ariya/internal/outreach/announcements"
	"ariya/internal/platform/optional"
	"ariya/internal/sales/shop"
	"ariya/internal/sales/tickets"
)

// dashboardReaders each add the figures of one feature to the dashboard.
var dashboardReaders = []func(snapshot, *api.Dashboard) error{
	addOverview, addGuests, addCurrentSubEvent,
	addOpenReplies, addSeating, addQuestions, addMessages, addTicketSales, addShop, addRegistryEntries, addStaff,
	addGiftStyle, addRecordedGifts, addBalances, addOwedRefunds, addBankAccount, addWrapUp,
}

func buildDashboard(s snapshot) (api.Dashboard, error) {
	var dashboard api.Dashboard
	for _, addFigures := range dashboardReaders {
		if err := addFigures(s, &dashboard); err != nil {
			return api.Dashboard{}, err
		}
	}
	return dashboard, nil
}

func addOverview(s snapshot, d *api.Dashboard) error {
	totals, err := readOverview(s)
	d.Health = classifyHealth(totals.findHealthIssues(s.reportScope))
	d.SprayedKobo, d.SprayCount = totals.gifts.Sprays.Kobo, totals.gifts.Sprays.Count
	d.GiftedKobo, d.GiftCount = totals.gifts.SumRegistry().Kobo, totals.gifts.SumRegistry().Count
	d.VendorCount, d.VendorArrivedCount = totals.vendors.VendorCount, totals.vendors.ArrivedCount
	d.VendorOwedCount, d.VendorOwedKobo = totals.vendors.OwedCount, totals.vendors.OwedKobo
	return err
}

func addGuests(s snapshot, d *api.Dashboard) (err error) {
	d.Guests, err = guestlists.CountGuests(s.tx, s.Event)
	return err
}

func addCurrentSubEvent(s snapshot, d *api.Dashboard) (err error) {
	if s.Event.Status != api.EventStatusLive {
		return nil
	}
	if d.Checkpoints, err = guestlists.CountCheckpoints(s.tx, s.Event, s.subEvent.ID); err != nil || !s.Event.HasSeveralSubEvents() {
		return err
	}
	counts, err := countSubEventGuests(s)
	d.CurrentSubEvent = &api.SubEventAttendance{ID: s.subEvent.ID, Title: s.subEvent.Title, Guests: counts}
	return err
}

func addOpenReplies(s snapshot, d *api.Dashboard) error {
	replies, err := guestlists.GetOpenReplies(s.tx, s.Event.ID)
	d.AwaitedReplyCount, d.OldestRequestAt = replies.AwaitedReplyCount, optional.ConvertToUTC(replies.OldestRequestAt)
	return err
}

func addSeating(s snapshot, d *api.Dashboard) (err error) {
	d.Seating, err = seating.GetSummary(s.tx, s.Event)
	return err
}

func addQuestions(s snapshot, d *api.Dashboard) error {
	asked, err := questions.ListAsked(s.tx, s.Event.ID)
	d.QuestionCount = len(asked)
	return err
}

func addMessages(s snapshot, d *api.Dashboard) error {
	counts, err := announcements.CountMessages(s.tx, s.Event.ID)
	d.ScheduledMessageCount, d.SentMessageCount = counts.ScheduledCount, counts.SentCount
	d.NextMessageAt = optional.ConvertToUTC(counts.NextSendAt)
	return err
}

func addTicketSales(s snapshot, d *api.Dashboard) error {
	sales, err := tickets.GetSales(s.tx, s.Event.ID)
	d.TicketsSold, d.TicketCapacity = sales.Sold, sales.Capacity
	return err
}

func addShop(s snapshot, d *api.Dashboard) (err error) {
	d.Shop, err = shop.FindSummary(s.tx, s.Event.ID)
	return err
}

func addRegistryEntries(s snapshot, d *api.Dashboard) error {
	entries, err := registry.CountEntries(s.tx, s.Event.ID)
	d.FundCount, d.RegistryItemCount = entries.FundCount, entries.ItemCount
	return err
}

func addGiftStyle(s snapshot, d *api.Dashboard) (err error) {
	d.GiftStyle, err = sprays.ReadGiftStyle(s.tx, s.Event)
	return err
}

func addRecordedGifts(s snapshot, d *api.Dashboard) error {
	recorded, err := gifts.GetRecordedBreakdown(s.tx, s.Event.ID)
	d.RecordedGiftCount, d.RecordedKobo = recorded.Sum().Count, recorded.Sum().Kobo
	return err
}

func addStaff(s snapshot, d *api.Dashboard) error {
	staff, err := events.CountStaff(s.tx, s.Event.ID)
	d.StaffCount, d.CheckerCount = staff.StaffCount, staff.CheckerCount
	return err
}

func addBalances(s snapshot, d *api.Dashboard) error {
	balances, err := wallet.GetBalances(s.tx, s.Event.ID)
	d.AvailableKobo, d.PendingKobo = balances.AvailableKobo, balances.PendingKobo
	return err
}

func addOwedRefunds(s snapshot, d *api.Dashboard) error {
	obligations, err := payments.GetObligations(s.tx, s.Event.ID)
	d.OwedRefundKobo = obligations.UnfundedRefundKobo + obligations.FailedRefundKobo
	return err
}

// addWrapUp groups every gift by giver, which a live event's frequent reloads must not pay for.
func addWrapUp(s snapshot, d *api.Dashboard) error {
	if s.Event.Status != api.EventStatusEnded && !s.Event.IsCancelled() {
		return nil
	}
	givers, err := thankyous.CountGivers(s.tx, s.Event.ID)
	if err != nil {
		return err
	}
	income, err := closingaccount.ReadIncome(s.tx, s.Event)
	d.WrapUp = &api.WrapUp{PendingGiverCount: givers.PendingCount, ReceivedKobo: income.SumAll().SumMethods()}
	return err
}

func addBankAccount(s snapshot, d *api.Dashboard) error {
	recipient, err := payouts.FindRecipient(s.tx, s.Event.ID)
	d.HasBankAccount = recipient != nil
	return err
}

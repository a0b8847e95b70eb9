package closingpages

import (
	"slices"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/finance/payouts"
	"ariya/internal/management/closingaccount"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/web/site"
)

// accountPage is the data of templates/closing-account.html.
type accountPage struct{ closingaccount.Account }

// sumTable is a column of signed amounts that add up to Total.
type sumTable struct {
	Heading string
	Rows    []amountRow
	Total   amountRow
}

type amountRow struct {
	Label string
	Note  string
	Kobo  int64
	// isOptional drops the row when Kobo is 0.
	isOptional bool
}

func (p Pages) showClosingAccount(c fiber.Ctx) error {
	account, err := p.ClosingAccounts.GetAccount(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "closing-account", site.View{
		Title: "Closing account for " + account.Event.Title, Theme: site.NewTheme(account.Event), Data: accountPage{account},
	})
}

// HasWalletEntries reports whether any money has passed through Ariya.
func (a accountPage) HasWalletEntries() bool { return a.Wallet.CollectedKobo > 0 }

// BuildFeeTable leads from the income that came through Ariya to what the wallet was credited.
func (a accountPage) BuildFeeTable() sumTable {
	return newSumTable("Fees", a.buildAfterFeesRow(), []amountRow{
		{Label: "Paid through Ariya", Kobo: a.Income.SumAll().PaidKobo},
		{Label: "Later refunded or disputed", Kobo: a.Returns.CollectedKobo, isOptional: true},
		{Label: "Top-ups by the hosts", Kobo: a.Wallet.ToppedUpKobo, isOptional: true},
		{Label: "Paystack’s charges", Kobo: -a.Wallet.ProviderFeeKobo},
		{Label: "Ariya’s fees", Kobo: -a.Wallet.PlatformFeeKobo},
	})
}

// BuildPayoutTable leads from what the wallet was credited to its balance.
func (a accountPage) BuildPayoutTable() sumTable {
	return newSumTable("Payouts and refunds", amountRow{Label: "Left in the wallet", Kobo: a.Wallet.BalanceKobo()}, slices.Concat(
		[]amountRow{a.buildAfterFeesRow()},
		database.MapRows(a.Payouts, newPayoutRow),
		[]amountRow{{Label: "Refunds", Kobo: -a.Returns.RefundKobo}, {Label: "Disputes", Kobo: -a.Returns.DisputeKobo, isOptional: true}},
	))
}

func (a accountPage) buildAfterFeesRow() amountRow {
	totals := a.Wallet
	return amountRow{Label: "After fees", Kobo: totals.CollectedKobo + totals.ToppedUpKobo - totals.ProviderFeeKobo - totals.PlatformFeeKobo}
}

func newSumTable(heading string, total amountRow, rows []amountRow) sumTable {
	return sumTable{Heading: heading, Total: total, Rows: slices.DeleteFunc(rows, func(row amountRow) bool { return row.isOptional && row.Kobo == 0 })}
}

// newPayoutRow masks the account number for every role, because the page is handed to other people.
func newPayoutRow(payout payouts.Payout) amountRow {
	row := amountRow{
		Label: payout.BankName + " " + payout.MaskAccountNumber().AccountNumber,
		Note:  clock.FormatDateWithYear(payout.CreatedAt),
		Kobo:  -payout.AmountKobo,
	}
	switch payout.Status {
	case api.PayoutStatusFailed:
		row.Note, row.Kobo = row.Note+" · "+money.FormatNaira(payout.AmountKobo)+" failed and came back", 0
	case api.PayoutStatusRequested, api.PayoutStatusProcessing:
		row.Note += " · On its way"
	case api.PayoutStatusPaid:
	}
	return row
}

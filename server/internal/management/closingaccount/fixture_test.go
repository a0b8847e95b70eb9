package closingaccount_test

import (
	"html"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	incomeHeading = "Money received, by purpose and method"
	feeHeading    = "Fees"
	payoutHeading = "Payouts and refunds"
	vendorHeading = "Vendor balances"
)

var (
	sectionPattern = regexp.MustCompile(`(?s)<h2[^>]*>(.*?)</h2>(.*?)</section>`)
	rowPattern     = regexp.MustCompile(`(?s)<th scope="row">([^<]*)(.*?)</tr>`)
	cellPattern    = regexp.MustCompile(`<td>(.*?)</td>`)
)

type printedRow struct {
	label       string
	amountsKobo []int64
}

// printedAccount holds the rows of the page's tables by heading.
type printedAccount map[string][]printedRow

func getAccountPage(f testserver.WalletFixture) string {
	return f.GetPage(f.Host.SignClosingAccountURL(f.Event))
}

func readAccount(t *testing.T, f testserver.WalletFixture) printedAccount {
	t.Helper()
	account := printedAccount{}
	for _, section := range sectionPattern.FindAllStringSubmatch(getAccountPage(f), -1) {
		for _, match := range rowPattern.FindAllStringSubmatch(section[2], -1) {
			row := printedRow{label: html.UnescapeString(match[1])}
			for _, cell := range cellPattern.FindAllStringSubmatch(match[2], -1) {
				row.amountsKobo = append(row.amountsKobo, parseKobo(t, cell[1]))
			}
			account[section[1]] = append(account[section[1]], row)
		}
	}
	return account
}

// parseKobo reads an amount of the page, such as "−₦1,024.10" or "–", or of an export.
func parseKobo(t *testing.T, amount string) int64 {
	t.Helper()
	if !strings.Contains(amount, ".") {
		amount += ".00"
	}
	kobo, err := strconv.ParseInt(strings.NewReplacer("−", "-", "–", "0", "₦", "", ",", "", ".", "").Replace(amount), 10, 64)
	require.NoError(t, err)
	return kobo
}

// getTotal returns the amounts of the last row under heading.
func (a printedAccount) getTotal(heading string) []int64 {
	return a[heading][len(a[heading])-1].amountsKobo
}

// requireReconciled checks that each table adds up, and that each leads into the next and on to the wallet.
func (a printedAccount) requireReconciled(t *testing.T, wallet api.Wallet) {
	t.Helper()
	for heading, rows := range a {
		sums := make([]int64, len(a.getTotal(heading)))
		for _, row := range rows[:len(rows)-1] {
			if row.label == "All gifts" {
				require.Equal(t, sums, row.amountsKobo, row.label)
				continue
			}
			for index, amountKobo := range row.amountsKobo {
				sums[index] += amountKobo
			}
		}
		require.Equal(t, sums, a.getTotal(heading), heading)
	}
	require.Equal(t, a.getTotal(incomeHeading)[:1], a[feeHeading][0].amountsKobo)
	require.Equal(t, a.getTotal(feeHeading), a[payoutHeading][0].amountsKobo)
	require.Equal(t, []int64{wallet.PendingKobo + wallet.AvailableKobo}, a.getTotal(payoutHeading))
}

func getDashboard(f testserver.WalletFixture) api.Dashboard {
	return apiclient.Decode[api.Dashboard](f.Host.Get(f.BuildPath("/dashboard")))
}

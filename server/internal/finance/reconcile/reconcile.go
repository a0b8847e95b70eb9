// Package reconcile checks the ledger against payments, refunds, disputes and payouts, and each stored total against its rows. It only reads.
package reconcile

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Finding is one row that a check selected.
type Finding struct {
	// Check is the name of the check, such as "payout_awaiting_otp".
	Check string
	// EventID is uuid.Nil for a transfer that matched no event.
	EventID uuid.UUID
	// RecordID is the payment, refund, dispute, payout or unmatched transfer.
	RecordID uuid.UUID
	Detail   string
	// AmountKobo is the money that an operator task concerns.
	AmountKobo int64
	// DeadlineAt is when an operator task can no longer be done. It is nil for most.
	DeadlineAt *time.Time
}

// Report is the result of all checks.
type Report struct {
	// Differences are disagreements between the ledger and the other tables, or between stored totals and their rows. Each is a defect.
	Differences []Finding
	// OperatorTasks is most urgent first.
	OperatorTasks []Task
}

// BuildReport runs every check on one snapshot, so it is safe beside running servers.
func BuildReport(ctx context.Context, db *gorm.DB, now time.Time) (Report, error) {
	var report Report
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if report.Differences, err = runChecks(tx, now, slices.Concat(ledgerChecks, moneyTotalsChecks, guestTotalsChecks)...); err != nil {
			return err
		}
		report.OperatorTasks, err = ListTasks(tx, now)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return report, err
}

// ListDifferences returns the disagreements between the ledger and the other tables. It reads the whole ledger.
func ListDifferences(db *gorm.DB, now time.Time) ([]Finding, error) {
	return runChecks(db, now, ledgerChecks...)
}

func runChecks(tx *gorm.DB, now time.Time, checks ...check) ([]Finding, error) {
	var findings []Finding
	for _, check := range checks {
		var rows []Finding
		query := clause.NamedExpr{SQL: check.query, Vars: []any{sql.Named("now", now)}}
		if err := tx.Raw("?", query).Scan(&rows).Error; err != nil {
			return nil, fmt.Errorf("run check %s: %w", check.name, err)
		}
		for _, row := range rows {
			row.Check = check.name
			findings = append(findings, row)
		}
	}
	return findings, nil
}

// String formats the report with one line for each finding.
func (r Report) String() string {
	return formatSection("Ledger differences", r.Differences) + formatSection("Operator tasks", r.OperatorTasks)
}

// String formats the finding as one line.
func (f Finding) String() string {
	line := fmt.Sprintf("%s %s (event %s): %s", f.Check, f.RecordID, f.EventID, f.Detail)
	if f.DeadlineAt != nil {
		line += "; deadline " + f.DeadlineAt.UTC().Format(time.RFC3339)
	}
	return line
}

func formatSection[Line fmt.Stringer](title string, lines []Line) string {
	var section strings.Builder
	fmt.Fprintf(&section, "%s: %d\n", title, len(lines))
	for _, line := range lines {
		fmt.Fprintf(&section, "  %s\n", line)
	}
	return section.String()
}

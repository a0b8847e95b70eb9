// Package reconcile checks the ledger against payments, refunds, disputes and payouts. It only reads.
package reconcile

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Finding is one row that a check selected.
type Finding struct {
	// Check is the name of the check, such as "payout_awaiting_otp".
	Check   string
	EventID uuid.UUID
	// RecordID is the payment, refund, dispute or payout.
	RecordID uuid.UUID
	Detail   string
}

// Report is the result of all checks.
type Report struct {
	// Differences are disagreements between the ledger and the other tables. Each is a defect.
	Differences []Finding
	// OperatorTasks are consistent states that only a person can move on.
	OperatorTasks []Finding
}

// BuildReport runs every check on one snapshot, so it is safe beside running servers.
func BuildReport(ctx context.Context, db *gorm.DB) (Report, error) {
	var report Report
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if report.Differences, err = runChecks(tx, ledgerChecks); err != nil {
			return err
		}
		report.OperatorTasks, err = runChecks(tx, operatorChecks)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return report, err
}

func runChecks(tx *gorm.DB, checks []check) ([]Finding, error) {
	var findings []Finding
	for _, check := range checks {
		var rows []Finding
		if err := tx.Raw(check.query).Scan(&rows).Error; err != nil {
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

func formatSection(title string, findings []Finding) string {
	var section strings.Builder
	fmt.Fprintf(&section, "%s: %d\n", title, len(findings))
	for _, finding := range findings {
		fmt.Fprintf(&section, "  %s %s (event %s): %s\n", finding.Check, finding.RecordID, finding.EventID, finding.Detail)
	}
	return section.String()
}

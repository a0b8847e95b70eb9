package main

import (
	"context"
	"errors"
	"fmt"

	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

func runReconcile(ctx context.Context, _ []string) (err error) {
	databaseURL, err := getDatabaseURL()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL, 1)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	report, err := reconcile.BuildReport(ctx, db, clock.System{}.Now())
	if err != nil {
		return err
	}
	fmt.Print(report)
	if len(report.Differences) > 0 {
		return errors.New("the ledger differs from the payments, refunds or payouts")
	}
	return nil
}

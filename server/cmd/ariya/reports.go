package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"ariya/internal/management/safety"
	"ariya/internal/platform/clock"
)

func runReports(ctx context.Context, _ []string) (err error) {
	application, err := createApp(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	reports, err := application.Safety.ListOpenReports(ctx)
	if err != nil {
		return err
	}
	for _, report := range reports {
		fmt.Printf("%s  %s  %s  %q  %q\n", report.EventID, clock.FormatDateTime(report.CreatedAt), report.Reason, report.EventTitle, report.Details)
	}
	fmt.Println("Open reports:", len(reports))
	return nil
}

func runDismiss(ctx context.Context, arguments []string) error {
	return runEventAction(ctx, arguments, (*safety.Service).ResolveReports)
}

func runTakeDown(ctx context.Context, arguments []string) error {
	return runEventAction(ctx, arguments, (*safety.Service).TakeDownEvent)
}

func runEventAction(ctx context.Context, arguments []string, action func(*safety.Service, context.Context, uuid.UUID) error) error {
	if len(arguments) != 1 {
		return errors.New("expected one argument, the event id")
	}
	eventID, err := uuid.Parse(arguments[0])
	if err != nil {
		return fmt.Errorf("parse event id %q: %w", arguments[0], err)
	}
	application, err := createApp(ctx)
	if err != nil {
		return err
	}
	return errors.Join(action(application.Safety, ctx, eventID), application.Close())
}

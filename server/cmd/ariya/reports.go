package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"ariya/internal/core/audit"
	"ariya/internal/management/operator"
	"ariya/internal/management/safety"
	"ariya/internal/platform/clock"
)

func runReports(ctx context.Context, _ []string) (err error) {
	application, err := createApp(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	reports, err := safety.ListOpenReports(application.DB.WithContext(ctx))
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
	return runEventAction(ctx, arguments, audit.ActionDismissReports)
}

func runTakeDown(ctx context.Context, arguments []string) error {
	return runEventAction(ctx, arguments, audit.ActionTakeDown)
}

func runEventAction(ctx context.Context, arguments []string, action audit.Action) error {
	if len(arguments) == 0 || len(arguments) > 2 {
		return errors.New(`expected the arguments EVENT_ID ["REASON"]`)
	}
	eventID, err := uuid.Parse(arguments[0])
	if err != nil {
		return fmt.Errorf("parse event id %q: %w", arguments[0], err)
	}
	request := operator.ActionRequest{Operator: "Command line", Action: action, EventID: eventID, Reason: "No reason given"}
	if len(arguments) == 2 {
		request.Reason = arguments[1]
	}
	application, err := createApp(ctx)
	if err != nil {
		return err
	}
	return errors.Join(application.Operator.PerformAction(ctx, request), application.Close())
}

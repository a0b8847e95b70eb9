// Command ariya is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"ariya/internal/platform/database"
)

type command struct {
	name    string
	summary string
	run     func(ctx context.Context, arguments []string) error
}

var commands = []command{
	{"serve", "Serve the API and the guest pages, and run the background jobs", runServe},
	{"migrate", "Apply pending database migrations", runMigrate},
	{"reconcile", "Check the ledger and list what needs an operator", runReconcile},
	{"reports", "List the events that users have reported", runReports},
	{"dismiss", "Close the reports of EVENT_ID without action, with an optional REASON", runDismiss},
	{"take-down", "Cancel EVENT_ID, refund its tickets, remove its content and freeze its wallet, with an optional REASON", runTakeDown},
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "ariya:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	usage := []string{"usage: ariya COMMAND"}
	for _, command := range commands {
		if len(arguments) > 0 && arguments[0] == command.name {
			return command.run(ctx, arguments[1:])
		}
		usage = append(usage, fmt.Sprintf("  %-10s %s", command.name, command.summary))
	}
	return errors.New(strings.Join(usage, "\n"))
}

func runMigrate(ctx context.Context, _ []string) error {
	databaseURL, err := getDatabaseURL()
	if err != nil {
		return err
	}
	return database.Migrate(ctx, databaseURL)
}

// getDatabaseURL serves the commands that need no other setting.
func getDatabaseURL() (string, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL is not set")
	}
	return databaseURL, nil
}

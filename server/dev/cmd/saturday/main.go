// Command saturday measures how many live events the production binary carries. docs/capacity.md has the method.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"os"
	"os/exec"
	"os/signal"
	"slices"
	"strconv"
	"strings"
	"syscall"
	"time"
)

// One live event.
const (
	guestCount       = 500
	giftCount        = 300
	scannerCount     = 4
	boardViewerCount = 10
	scanInterval     = time.Minute / 10
	giftInterval     = time.Minute / 2
)

// options holds the command's flags.
type options struct {
	eventCounts   []int
	binaryPath    string
	databaseName  string
	behaviour     behaviour
	instanceCount int
	duration      time.Duration
	isIdle        bool
	isSeedOnly    bool
}

func main() {
	log.SetFlags(0)
	run := runBenchmark
	if slices.Equal(os.Args[1:], []string{generatorArgument}) {
		run = runGenerator
	}
	if err := run(); err != nil {
		log.Fatal(err)
	}
}

func runBenchmark() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := parseOptions()
	if err != nil {
		return err
	}
	database, err := prepareDatabase(ctx, settings)
	if err != nil {
		return err
	}
	defer database.pool.Close()
	if settings.isSeedOnly {
		return nil
	}
	for _, eventCount := range settings.eventCounts {
		if err := checkOpenFileLimit(settings, eventCount); err != nil {
			return err
		}
		result, err := runLevel(ctx, settings, database, eventCount)
		if err != nil {
			return fmt.Errorf("run %d events: %w", eventCount, err)
		}
		result.printReport(settings)
		if !result.isWithinCapacity() {
			fmt.Printf("Stopped by latency or errors at %d events.\n", eventCount)
			return nil
		}
	}
	fmt.Println("Every level passed.")
	return nil
}

func parseOptions() (options, error) {
	var parsed options
	eventCounts := flag.String("events", "200,400,600,800,1000,1200", "the levels, as ascending numbers of events; the first that fails ends the run")
	clients := flag.String("clients", "streaming", "`streaming` as the app does, or polling every 2 s without a change stream")
	flag.StringVar(&parsed.binaryPath, "server", "", "the server's binary (default: a build of cmd/ariya)")
	flag.StringVar(&parsed.databaseName, "database", databasePrefix, "the database, which is seeded once and kept")
	flag.IntVar(&parsed.instanceCount, "instances", 1, "the number of instances; several run behind nginx")
	flag.DurationVar(&parsed.duration, "duration", 20*time.Second, "the measured time of each level")
	flag.BoolVar(&parsed.isIdle, "idle", false, "send no scans or gifts, and count SQL statements")
	flag.BoolVar(&parsed.isSeedOnly, "seed-only", false, "seed the largest level and exit")
	flag.Parse()

	for text := range strings.SplitSeq(*eventCounts, ",") {
		eventCount, err := strconv.Atoi(text)
		if err != nil {
			return options{}, fmt.Errorf("parse -events: %w", err)
		}
		parsed.eventCounts = append(parsed.eventCounts, eventCount)
	}
	var isKnown bool
	parsed.behaviour, isKnown = behaviourByName[*clients]
	switch {
	case !isKnown:
		return options{}, fmt.Errorf("-clients is %q, expected streaming or polling", *clients)
	case slices.Min(parsed.eventCounts) < 1 || parsed.instanceCount < 1 || parsed.duration <= 0:
		return options{}, errors.New("-events, -instances and -duration must be positive")
	case !strings.HasPrefix(parsed.databaseName, databasePrefix):
		return options{}, fmt.Errorf("-database must start with %s, because the benchmark rewrites its events", databasePrefix)
	case parsed.binaryPath != "":
		return parsed, nil
	}
	build := exec.Command("go", "tool", "-n", "ariya")
	build.Stderr = os.Stderr
	binaryPath, err := build.Output()
	parsed.binaryPath = strings.TrimSpace(string(binaryPath))
	return parsed, err
}

// checkOpenFileLimit refuses a level whose streams do not fit in its instances.
func checkOpenFileLimit(settings options, eventCount int) error {
	const reservedFileCount = 1000 // For requests, PostgreSQL and Redis.
	fileLimit, err := getOpenFileLimit()
	if err != nil {
		return err
	}
	fileCount := eventCount*settings.behaviour.countStreams()/settings.instanceCount + reservedFileCount
	if fileCount > fileLimit {
		return fmt.Errorf("stopped by the open-file limit, not by latency: %d events need %d files in each instance and the limit is %d; raise it or -instances",
			eventCount, fileCount, fileLimit)
	}
	return nil
}

// getOpenFileLimit returns the limit of a Go process, which raises its soft limit to the hard one.
func getOpenFileLimit() (int, error) {
	var limit syscall.Rlimit
	err := syscall.Getrlimit(syscall.RLIMIT_NOFILE, &limit)
	return int(limit.Cur), err
}

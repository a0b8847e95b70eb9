package main

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"time"

	"ariya/dev/processusage"
	"ariya/dev/standins"
)

const (
	// warmUpDuration outlasts the first gifts, so that each connection has planned their statements before the measurement.
	warmUpDuration        = paymentDuration + 5*time.Second
	maxEventsPerGenerator = 1000
	// payPath is where a generator pays a checkout at the fake Paystack.
	payPath = "/pay"
)

// level is a new deployment with the generators that load it.
type level struct {
	deployment
	database   benchmarkDatabase
	statements statementCounter
	generators []*generatorProcess
}

func runLevel(ctx context.Context, settings options, database benchmarkDatabase, eventCount int) (levelResult, error) {
	current := &level{database: database}
	current.logDirectory = filepath.Join(os.TempDir(), settings.databaseName)
	if err := os.MkdirAll(current.logDirectory, 0o750); err != nil {
		return levelResult{}, err
	}
	address, err := findFreeAddress()
	if err != nil {
		return levelResult{}, err
	}
	fakes, err := startFakes("http://" + address)
	if err != nil {
		return levelResult{}, err
	}
	defer fakes.Close()
	ctx, stopProcesses := context.WithCancel(ctx)
	defer current.processes.Wait()
	defer stopProcesses()

	environment := fakes.BuildEnvironment(database.url, database.redisURL, settings.databaseName)
	environment["TRUSTED_PROXIES"] = "127.0.0.0/8"
	environment["CHECKOUTS_PER_MINUTE"] = "100000"                                  // Paystack's own limit is reached at 600 events.
	environment["SWEEP_INTERVAL"] = min(30*time.Second, settings.duration).String() // Each measurement includes the sweeps.
	if settings.isIdle {
		if environment["DATABASE_URL"], err = current.statements.startProxy(ctx, database.url); err != nil {
			return levelResult{}, err
		}
	}
	if err := current.startServers(ctx, settings, address, environment); err != nil {
		return levelResult{}, err
	}

	// An event gets a random number of scans, which this bounds generously.
	events, err := database.resumeEvents(ctx, eventCount, 20+2*int(settings.duration/scanInterval))
	if err != nil {
		return levelResult{}, err
	}
	shared := workload{
		ServerURL: "http://" + address, PayURL: fakes.ToolsURL + payPath, AuthSecret: environment["AUTH_SECRET"],
		Behaviour: settings.behaviour, IsIdle: settings.isIdle,
	}
	for shared.Events = range slices.Chunk(events, maxEventsPerGenerator) {
		generator, err := current.startGenerator(ctx, shared)
		if err != nil {
			return levelResult{}, err
		}
		current.generators = append(current.generators, generator)
	}
	return current.measureLoad(ctx, len(events), settings.duration)
}

func startFakes(serverURL string) (*standins.StandIns, error) {
	fakes, err := standins.Start("127.0.0.1:0", serverURL)
	if err != nil {
		return nil, err
	}
	fakes.ToolsMux.HandleFunc("POST "+payPath, func(writer http.ResponseWriter, request *http.Request) {
		if err := fakes.Paystack.PayCheckout(request.FormValue("checkoutUrl")); err != nil {
			http.Error(writer, err.Error(), http.StatusBadGateway)
		}
	})
	return fakes, nil
}

func (l *level) measureLoad(ctx context.Context, eventCount int, duration time.Duration) (levelResult, error) {
	startAt := time.Now().Add(warmUpDuration)
	measured := period{StartAt: startAt, EndAt: startAt.Add(duration)}
	for _, generator := range l.generators {
		if err := generator.input.Encode(measured); err != nil {
			return levelResult{}, err
		}
	}
	initial, err := l.readUsageAt(ctx, measured.StartAt)
	if err != nil {
		return levelResult{}, err
	}
	final, err := l.readUsageAt(ctx, measured.EndAt)
	if err != nil {
		return levelResult{}, err
	}
	result := levelResult{eventCount: eventCount, initialUsage: initial, finalUsage: final}
	for _, generator := range l.generators {
		var received samples
		if err := generator.output.Decode(&received); err != nil {
			return levelResult{}, err
		}
		result.addSamples(received)
	}
	return result, nil
}

// usageSnapshot holds the counters of a level at one time, with each part's processes by id.
type usageSnapshot struct {
	server, postgreSQL, nginx, generator map[int]processusage.Usage
	statementCount                       int64
}

func (l *level) readUsageAt(ctx context.Context, readAt time.Time) (usageSnapshot, error) {
	select {
	case <-ctx.Done():
		return usageSnapshot{}, ctx.Err()
	case <-time.After(time.Until(readAt)):
	}
	databaseIDs, err := l.database.listProcessIDs(ctx)
	if err != nil {
		return usageSnapshot{}, err
	}
	generatorIDs := []int{os.Getpid()} // This process runs the fake Paystack.
	for _, generator := range l.generators {
		generatorIDs = append(generatorIDs, generator.processID)
	}
	workerIDs, err := l.listNginxWorkerIDs()
	return usageSnapshot{
		server: readUsages(l.instanceIDs), postgreSQL: readUsages(databaseIDs), nginx: readUsages(workerIDs), generator: readUsages(generatorIDs),
		statementCount: l.statements.count.Load(),
	}, err
}

// readUsages skips a process that has ended, as PostgreSQL's can at any time.
func readUsages(processIDs []int) map[int]processusage.Usage {
	usageByID := map[int]processusage.Usage{}
	for _, processID := range processIDs {
		if usage, err := processusage.ReadUsage(processID); err == nil {
			usageByID[processID] = usage
		}
	}
	return usageByID
}

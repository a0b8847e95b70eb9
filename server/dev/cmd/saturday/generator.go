package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"runtime/debug"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	// generatorArgument runs this command as a generator. Each has its own limit of open files.
	generatorArgument = "generator"
	// drainTimeout is how long after the measured period a delivery can arrive before it counts as missing.
	drainTimeout = 5 * time.Second
	// maxConnectingEvents is the number of events that open their streams at one time.
	maxConnectingEvents = 40
)

// workload is a generator's first input. It answers true once its streams are open,
// then reads the period to measure, and answers with its samples.
type workload struct {
	ServerURL, PayURL, AuthSecret string
	Behaviour                     behaviour
	IsIdle                        bool
	Events                        []seededEvent
}

type period struct{ StartAt, EndAt time.Time }

func (p period) containsTime(instant time.Time) bool {
	return instant.After(p.StartAt) && instant.Before(p.EndAt)
}

// generatorProcess is the coordinator's side of a generator.
type generatorProcess struct {
	processID int
	input     *json.Encoder
	output    *json.Decoder
}

// startGenerator returns once the phones of assigned have opened their streams.
func (d *deployment) startGenerator(ctx context.Context, assigned workload) (*generatorProcess, error) {
	command := exec.CommandContext(ctx, os.Args[0], generatorArgument)
	command.Stderr = os.Stderr
	input, err := command.StdinPipe()
	if err != nil {
		return nil, err
	}
	output, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := d.startProcess(command); err != nil {
		return nil, err
	}
	process := &generatorProcess{processID: command.Process.Pid, input: json.NewEncoder(input), output: json.NewDecoder(output)}
	if err := process.input.Encode(assigned); err != nil {
		return nil, err
	}
	if err := process.output.Decode(new(bool)); err != nil {
		return nil, fmt.Errorf("wait for generator %d: %w", process.processID, err)
	}
	return process, nil
}

// generator runs the phones of some events.
type generator struct {
	workload
	measured                                           period
	scannerNetwork, commandCenterNetwork, guestNetwork *network
	uploads, scans, gifts, reads                       *deliveryTracker

	errorMutex sync.Mutex
	errors     []error
}

func runGenerator() error {
	debug.SetGCPercent(400) // The generator shares its cores with the server.
	g := &generator{
		scannerNetwork: newNetwork(), commandCenterNetwork: newNetwork(), guestNetwork: newNetwork(),
		uploads: newDeliveryTracker(), scans: newDeliveryTracker(), gifts: newDeliveryTracker(), reads: newDeliveryTracker(),
	}
	input, output := json.NewDecoder(os.Stdin), json.NewEncoder(os.Stdout)
	if err := input.Decode(&g.workload); err != nil {
		return fmt.Errorf("read workload: %w", err)
	}
	events := make([]*liveEvent, len(g.Events))
	var connections errgroup.Group
	connections.SetLimit(maxConnectingEvents)
	for index, seeded := range g.Events {
		events[index] = g.newLiveEvent(seeded)
		connections.Go(events[index].openStreams)
	}
	if err := connections.Wait(); err != nil {
		return err
	}
	if err := output.Encode(true); err != nil {
		return err
	}
	if err := input.Decode(&g.measured); err != nil {
		return fmt.Errorf("read period: %w", err)
	}
	for _, event := range events {
		event.startLoad()
	}
	if err := output.Encode(g.collectSamples()); err != nil {
		return err
	}
	// The load continues until every generator has answered and the coordinator ends them.
	return input.Decode(new(any))
}

func (g *generator) collectSamples() (result samples) {
	time.Sleep(time.Until(g.measured.StartAt))
	g.scannerNetwork.byteCount.Store(0)
	g.commandCenterNetwork.byteCount.Store(0)
	time.Sleep(time.Until(g.measured.EndAt))
	result.ScannerBytes, result.CommandCenterBytes = g.scannerNetwork.byteCount.Load(), g.commandCenterNetwork.byteCount.Load()

	deadline := g.measured.EndAt.Add(drainTimeout)
	var unansweredCount int
	if result.UploadDelays, unansweredCount = g.uploads.waitForDeliveries(deadline); unansweredCount > 0 {
		g.recordError(fmt.Errorf("%d uploads were not acknowledged", unansweredCount))
	}
	if result.ReadDelays, unansweredCount = g.reads.waitForDeliveries(deadline); unansweredCount > 0 {
		g.recordError(fmt.Errorf("%d reads of the Command Center were not answered", unansweredCount))
	}
	result.AmberDelays, result.MissingScanCount = g.scans.waitForDeliveries(deadline)
	result.BoardDelays, result.MissingGiftCount = g.gifts.waitForDeliveries(deadline)

	g.errorMutex.Lock()
	defer g.errorMutex.Unlock()
	if result.ErrorCount = len(g.errors); result.ErrorCount > 0 {
		result.FirstError = g.errors[0].Error()
	}
	return result
}

// recordError ignores nil.
func (g *generator) recordError(err error) {
	if err == nil {
		return
	}
	g.errorMutex.Lock()
	defer g.errorMutex.Unlock()
	g.errors = append(g.errors, err)
}

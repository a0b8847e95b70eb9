package main

import (
	"fmt"
	"slices"
	"time"

	"ariya/dev/processusage"
)

const maxP99 = 500 * time.Millisecond

// levelResult is the outcome of one level.
type levelResult struct {
	samples
	eventCount               int
	initialUsage, finalUsage usageSnapshot
}

func (r levelResult) isWithinCapacity() bool {
	hasFailures := r.ErrorCount+r.MissingGiftCount+r.MissingScanCount > 0
	return !hasFailures && findPercentile(r.UploadDelays, 99) < maxP99 && findPercentile(r.BoardDelays, 99) < maxP99
}

func (r levelResult) printReport(settings options) {
	initial, final := r.initialUsage, r.finalUsage
	eventSeconds := float64(r.eventCount) * settings.duration.Seconds()
	toKilobytesPerHour := func(byteCount int64) float64 { return float64(byteCount) / 1000 / eventSeconds * time.Hour.Seconds() }
	countCores := func(initial, final map[int]processusage.Usage) (coreCount float64) {
		for processID, usage := range final {
			coreCount += float64(usage.CPUTime-initial[processID].CPUTime) / float64(settings.duration)
		}
		return coreCount
	}

	fmt.Printf("%d events\n", r.eventCount)
	if settings.isIdle {
		fmt.Printf("  SQL statements    %.2f a second for each event\n", float64(final.statementCount-initial.statementCount)/eventSeconds)
	} else {
		fmt.Printf("  Scan upload       %s\n", formatDelays(r.UploadDelays))
		fmt.Printf("  Webhook to board  %s, %d missing\n", formatDelays(r.BoardDelays), r.MissingGiftCount)
		fmt.Printf("  Scan to amber     %s, %d missing\n", formatDelays(r.AmberDelays), r.MissingScanCount)
		fmt.Printf("  Command Center    %s\n", formatDelays(r.ReadDelays))
	}
	fmt.Printf("  Errors            %d %s\n", r.ErrorCount, r.FirstError)
	fmt.Printf("  KB an hour        scanner %.0f, Command Center %.0f\n",
		toKilobytesPerHour(r.ScannerBytes/scannerCount), toKilobytesPerHour(r.CommandCenterBytes))
	fmt.Printf("  CPU cores         server %.2f, PostgreSQL %.2f, nginx %.2f, generator %.2f\n",
		countCores(initial.server, final.server), countCores(initial.postgreSQL, final.postgreSQL),
		countCores(initial.nginx, final.nginx), countCores(initial.generator, final.generator))
	for processID, usage := range final.server {
		coreCount := countCores(initial.server, map[int]processusage.Usage{processID: usage})
		fmt.Printf("  Instance          %d MB, %.2f cores\n", usage.ResidentBytes>>20, coreCount)
	}
}

func formatDelays(delays []time.Duration) string {
	return fmt.Sprintf("p99 %d ms, median %d ms, %d samples", findPercentile(delays, 99).Milliseconds(), findPercentile(delays, 50).Milliseconds(), len(delays))
}

// findPercentile returns 0 for no delays.
func findPercentile(delays []time.Duration, percent int) time.Duration {
	if len(delays) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(delays))[len(delays)*percent/100]
}

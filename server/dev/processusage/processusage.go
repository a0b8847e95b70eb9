// Package processusage reads the CPU time and memory of a running process from Linux's /proc.
package processusage

import (
	"fmt"
	"os"
	"strings"
	"time"
)

// The field numbers of /proc/<pid>/stat, as proc_pid_stat(5) counts them.
const (
	stateField         = 3
	userTimeField      = 14
	systemTimeField    = 15
	residentPagesField = 24
	clockTickDuration  = 10 * time.Millisecond
)

// Usage is what one process has used so far.
type Usage struct {
	// CPUTime is the user and system time.
	CPUTime       time.Duration
	ResidentBytes int
}

// ReadUsage returns the usage of processID.
func ReadUsage(processID int) (Usage, error) {
	content, err := os.ReadFile(fmt.Sprintf("/proc/%d/stat", processID))
	if err != nil {
		return Usage{}, fmt.Errorf("read usage of process %d: %w", processID, err)
	}
	// The command's name precedes the state in parentheses, and can hold spaces.
	line := string(content)
	fields := strings.Fields(line[strings.LastIndex(line, ")")+1:])
	values := fmt.Sprintln(fields[userTimeField-stateField], fields[systemTimeField-stateField], fields[residentPagesField-stateField])
	var userTicks, systemTicks, pageCount int
	if _, err := fmt.Sscan(values, &userTicks, &systemTicks, &pageCount); err != nil {
		return Usage{}, fmt.Errorf("parse usage of process %d: %w", processID, err)
	}
	return Usage{CPUTime: time.Duration(userTicks+systemTicks) * clockTickDuration, ResidentBytes: pageCount * os.Getpagesize()}, nil
}

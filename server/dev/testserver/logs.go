package testserver

import (
	"bytes"
	"sync"
	"testing"
)

// maxReportedLogBytes is how much of the end of a server's log a failed test prints.
const maxReportedLogBytes = 8 << 10

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func newLogBuffer(tb testing.TB) *LogBuffer {
	buffer := &LogBuffer{}
	tb.Cleanup(func() {
		if content := buffer.String(); tb.Failed() && content != "" {
			tb.Logf("server log:\n%s", content[max(0, len(content)-maxReportedLogBytes):])
		}
	})
	return buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

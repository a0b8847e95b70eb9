package main

import "time"

// behaviour is how staff phones keep their screens current.
type behaviour struct {
	HasChangeStream bool
	// NamesGuestByPassCode selects passCode over guestId in an upload.
	NamesGuestByPassCode  bool
	DownloadInterval      time.Duration
	ReportInterval        time.Duration
	CommandCenterInterval time.Duration
}

// behaviourByName holds the values of -clients. "streaming" follows src/sync/ServerSync.ts and src/api/reports.ts.
var behaviourByName = map[string]behaviour{
	"streaming": {HasChangeStream: true, DownloadInterval: 5 * time.Minute, ReportInterval: time.Minute, CommandCenterInterval: time.Minute},
	"polling":   {NamesGuestByPassCode: true, DownloadInterval: 2 * time.Second, ReportInterval: 30 * time.Second, CommandCenterInterval: 2 * time.Second},
}

// countStreams returns the open streams of one event.
func (b behaviour) countStreams() int {
	if b.HasChangeStream {
		return boardViewerCount + scannerCount + 1
	}
	return boardViewerCount
}

package httpserver

import (
	"os"
	"sync"

	"ariya/internal/platform/apperror"
)

// These bound the temporary files of all requests together, and of one address.
const (
	maxSpooledBytes        = 1 << 30
	maxAddressSpooledBytes = maxSpooledBytes / 2
)

var errSpoolFull = apperror.Unavailable("unavailable", "Ariya is busy right now. Please try again.")

// spool counts the bytes of the request bodies that are in temporary files.
type spool struct {
	mutex          sync.Mutex
	totalBytes     int64
	bytesByAddress map[string]int64
}

func (s *spool) reserveBytes(clientAddress string, byteCount int64) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.totalBytes+byteCount > maxSpooledBytes || s.bytesByAddress[clientAddress]+byteCount > maxAddressSpooledBytes {
		return errSpoolFull
	}
	s.totalBytes += byteCount
	s.bytesByAddress[clientAddress] += byteCount
	return nil
}

func (s *spool) releaseBody(body *spooledBody) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.totalBytes -= body.size
	s.bytesByAddress[body.clientAddress] -= body.size
	if s.bytesByAddress[body.clientAddress] == 0 {
		delete(s.bytesByAddress, body.clientAddress)
	}
}

// spooledBody is a temporary file whose size is reserved in spool.
type spooledBody struct {
	file          *os.File
	size          int64
	spool         *spool
	clientAddress string
}

func (b *spooledBody) Write(data []byte) (int, error) {
	if err := b.spool.reserveBytes(b.clientAddress, int64(len(data))); err != nil {
		return 0, err
	}
	b.size += int64(len(data))
	return b.file.Write(data)
}

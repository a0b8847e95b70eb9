// Package wallet owns the append-only ledger, and the running totals from which every balance is read.
package wallet

import "ariya/internal/platform/clock"

// Service appends ledger entries.
type Service struct {
	Clock clock.Clock
}

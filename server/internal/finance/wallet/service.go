// Package wallet owns the append-only ledger, from which every balance is summed.
package wallet

import "ariya/internal/platform/clock"

// Service appends ledger entries.
type Service struct {
	Clock clock.Clock
}

package gifts

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// Status is the state of a Gift. A gift whose payment failed stays pending, because the payment can still succeed.
type Status string

// The states of a paid gift. Only StatusSucceeded counts on the board.
const (
	StatusPending   Status = "pending"
	StatusSucceeded Status = "succeeded"
	StatusRefunded  Status = "refunded"
)

// The states of a recorded gift.
const (
	StatusRecorded Status = "recorded"
	StatusVoided   Status = "voided"
)

// Gift is a spray, a contribution to a fund, a registry purchase, or the record of a gift that was given directly.
type Gift struct {
	ID      uuid.UUID
	EventID uuid.UUID
	// PaymentID is nil for a recorded gift.
	PaymentID      *uuid.UUID
	Kind           api.GiftKind
	FundID         *uuid.UUID
	RegistryItemID *uuid.UUID
	// RoundID is nil for a gift outside rounds. It never changes.
	RoundID    *uuid.UUID
	AmountKobo int64
	Giver      `gorm:"embedded"`
	Method     api.GiftMethod `gorm:"default:checkout"`
	// SenderName and SenderKey keep the DisplayName and LeaderboardKey of a transfer while the host hides them.
	SenderName *string
	SenderKey  *string
	// IsHidden keeps the name and message off the board and the gift off the leaderboard.
	IsHidden bool
	// IsHiddenByGiver implies IsHidden, which no host can then clear.
	IsHiddenByGiver bool
	Status          Status
	// NoteCount is the number of notes that the payer of a spray can throw, and 0 for other kinds.
	NoteCount   int
	ThrownCount int
	CreatedAt   time.Time
	// SucceededAt is when the gift was confirmed or recorded.
	SucceededAt *time.Time
	// GuestID is nil for an anonymous gift.
	GuestID   *uuid.UUID
	PledgeID  *uuid.UUID
	ThankedAt *time.Time
	Record    `gorm:"embedded"`
}

package memory

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

//nolint:paralleltest // The budget belongs to the process.
func TestWorkAboveTheBudgetRunsAlone(t *testing.T) {
	release, err := Reserve(t.Context(), 2*budgetBytes)
	require.NoError(t, err)
	defer release()

	assert.False(t, budget.TryAcquire(1))
}

//nolint:paralleltest // The budget belongs to the process.
func TestReservationFailsWithTheDeadlineOfItsRequest(t *testing.T) {
	release, err := Reserve(t.Context(), budgetBytes)
	require.NoError(t, err)
	defer release()
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	_, err = Reserve(ctx, 1)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

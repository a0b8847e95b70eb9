package paystack_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/finance/paystack"
)

func TestDisputeOutcomeFollowsItsStatusAndResolution(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		status, resolution string
		isOpen, isWon      bool
	}{
		{"awaiting-merchant-feedback", "", true, false},
		{"awaiting-bank-feedback", "declined", true, false},
		{"resolved", "declined", false, true},
		{"resolved", "auto-accepted", false, false},
		{"archived", "", false, true},
		{"archived", "merchant-accepted", false, false},
	} {
		dispute := paystack.Dispute{Status: testCase.status, Resolution: testCase.resolution}

		assert.Equal(t, []bool{testCase.isOpen, testCase.isWon}, []bool{dispute.IsOpen(), dispute.IsWon()}, testCase)
	}
}

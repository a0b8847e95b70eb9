package csvexport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/platform/csvexport"
)

func TestEscapeTextKeepsAFormulaAsText(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"=1+1", "+2348031234567", "-2", "@SUM(A1)", "\t=1"} {
		assert.Equal(t, "'"+cell, csvexport.EscapeText(cell))
	}
}

func TestUnescapeTextReversesEscapeText(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"", "Adé", "=1+1", "'Tunde", "'=1"} {
		assert.Equal(t, cell, csvexport.UnescapeText(csvexport.EscapeText(cell)))
	}
}

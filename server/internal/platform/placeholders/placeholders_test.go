package placeholders_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/platform/placeholders"
)

func TestPlaceholdersMatchInAnyCase(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Bísí: https://a.ng/i/X", placeholders.Fill("{Name}: {LINK}", "Bísí", "https://a.ng/i/X"))
}

func TestPlaceholderInsideANameStaysText(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Hello {link} $1", placeholders.Fill("Hello {name}", "{link} $1", "https://a.ng/i/X"))
}

func TestUnknownPlaceholderStaysText(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Sit at {table}", placeholders.Fill("Sit at {table}", "Bísí", ""))
}

package listparser

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Each sample is an invented list, a separator line, and its model-labelled guests in the form of formatEntries.
func TestEachSampleGivesItsExpectedGuests(t *testing.T) {
	t.Parallel()
	paths, err := filepath.Glob("testdata/*.txt")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			sample, err := os.ReadFile(filepath.Clean(path))
			require.NoError(t, err)
			content, expected, _ := strings.Cut(string(sample), "-- expected --\n")

			assert.Equal(t, strings.Split(strings.TrimSpace(expected), "\n"), formatEntries(requireParsed(t, content)))
		})
	}
}

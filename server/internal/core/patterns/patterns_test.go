package patterns

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
)

func TestEveryPatternHasItsImagesUnder300KBInEveryColor(t *testing.T) {
	t.Parallel()
	specification, err := api.GetSpec()
	require.NoError(t, err)
	schemas := specification.Components.Schemas

	for _, patternValue := range schemas["CoverPattern"].Value.Enum {
		for _, colorValue := range schemas["ThemeColor"].Value.Enum {
			pattern, color := api.CoverPattern(patternValue.(string)), api.ThemeColor(colorValue.(string))
			for _, path := range []string{BuildTilePath(pattern, color), BuildPassStripPath(pattern, color), BuildPreviewPath(pattern, color)} {
				content, err := Files.ReadFile(path)

				require.NoError(t, err)
				assert.Less(t, len(content), 300_000, path)
			}
		}
	}
}

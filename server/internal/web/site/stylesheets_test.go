package site

import (
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	declarationBlockPattern = regexp.MustCompile(`\{[^{}]*\}`)
	declarationPattern      = regexp.MustCompile(`([\w-]+)\s*:\s*([^;}]+)`)
	// unsupportedPropertyPattern matches CSS variables, and the properties that Chrome added in version 87 or later.
	unsupportedPropertyPattern = regexp.MustCompile(
		`^(--.*|inset.*|(margin|padding|border)-(block|inline)|aspect-ratio|rotate|scale|translate)$`)
	// recentValuePattern matches the values for which Opera Mini discards a declaration.
	recentValuePattern = regexp.MustCompile(
		`\b(calc|min|max|clamp|gradient|color-mix|oklch)\(|\d[dsl]v[hw]\b|#([[:xdigit:]]{4}){1,2}\b`)
)

// listOldBrowserFaults returns the declarations of stylesheet that an old browser needs and cannot apply.
func listOldBrowserFaults(stylesheet string) (faults []string) {
	for _, block := range declarationBlockPattern.FindAllString(newTokenReplacer(defaultTheme).Replace(stylesheet), -1) {
		previousProperty := ""
		for _, match := range declarationPattern.FindAllStringSubmatch(block, -1) {
			declaration, property, value := match[0], match[1], match[2]
			switch {
			case unsupportedPropertyPattern.MatchString(property):
				faults = append(faults, declaration+": unsupported property")
			case strings.Contains(value, "var("):
				faults = append(faults, declaration+": not a token of style_tokens.go")
			case strings.HasSuffix(property, "gap") && !strings.Contains(block, "display: grid"):
				faults = append(faults, declaration+": needs display: grid in the same rule")
			case recentValuePattern.MatchString(value) && property != previousProperty:
				faults = append(faults, declaration+": needs a fallback declaration before it")
			}
			previousProperty = property
		}
	}
	return faults
}

func TestEveryGuestStylesheetWorksInOldBrowsers(t *testing.T) {
	t.Parallel()
	paths, err := filepath.Glob("../*/styles/*.css")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		if strings.HasPrefix(filepath.ToSlash(path), "../console/") {
			continue // Operators use a current browser.
		}
		stylesheet, err := os.ReadFile(filepath.Clean(path))
		require.NoError(t, err)
		assert.Empty(t, listOldBrowserFaults(string(stylesheet)), path)
	}
}

func TestStylesheetCheckFindsEachKindOfFault(t *testing.T) {
	t.Parallel()
	for _, declarations := range []string{
		"inset: 0", "--size: 4px", "color: var(--unknown)", "display: flex; gap: 4px", "width: min(4px, 1vw)", "color: #ffffff24",
	} {
		assert.Len(t, listOldBrowserFaults("p { "+declarations+" }"), 1, declarations)
	}
}

func TestTokensAreResolvedOnlyInTheStyleElement(t *testing.T) {
	t.Parallel()

	html := resolveStyleTokens("<title>var(--surface)</title><style>var(--surface)</style>var(--surface)", defaultTheme)

	assert.Equal(t, "<title>var(--surface)</title><style>#fff</style>var(--surface)", html)
}

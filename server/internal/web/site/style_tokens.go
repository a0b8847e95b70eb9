package site

import (
	"maps"
	"strings"

	"ariya/internal/api"
	"ariya/internal/core/patterns"
)

// colorTokens holds the colours of LOOK.md, which a stylesheet reads as var(--name).
var colorTokens = map[string]string{
	"primary": "#ff8a3c", "primary-pressed": "#f07422", "primary-subtle": "#fff3ea", "primary-muted": "#ffe0cc",
	"text-brand": "#a84300", "text-primary": "#24150c", "text-secondary": "#6b5e55", "text-on-dark-secondary": "#ddd5ce",
	"surface": "#fff", "surface-muted": "#f8f4f0",
	"border": "#efe8de", "border-button": "#e4dad0", "border-strong": "#968a80",
	"border-on-dark": "rgba(255, 255, 255, 0.14)", "border-button-on-dark": "rgba(255, 255, 255, 0.28)",
	"success": "#116b3c", "success-subtle": "#e2f5e9", "warning": "#805200", "warning-subtle": "#fff1cc",
	"error": "#b82219", "error-subtle": "#fdebe8", "accent": "#ffc24b", "accent-subtle": "#fff1dc",
}

// newTokenReplacer returns the replacer of each var(--name) that names a colour or a part of theme.
func newTokenReplacer(theme Theme) *strings.Replacer {
	tokens := map[string]string{
		"theme-base": theme.Base, "theme-light": theme.Light, "theme-dark": theme.Dark, "theme-background": theme.Background,
		"theme-pattern":    "url('" + theme.BuildPatternPath(theme.Pattern) + "')",
		"theme-band":       "url('" + theme.BuildPatternPath(api.CoverPatternAdireGrid) + "')",
		"theme-pass-strip": "url('/" + patterns.BuildPassStripPath(theme.Pattern, api.ThemeColor(theme.Base)) + "')",
	}
	maps.Copy(tokens, colorTokens)
	pairs := make([]string, 0, 2*len(tokens))
	for name, value := range tokens {
		pairs = append(pairs, "var(--"+name+")", value)
	}
	return strings.NewReplacer(pairs...)
}

// resolveStyleTokens replaces the tokens in the style element of html, because Opera Mini has no CSS variables.
func resolveStyleTokens(html string, theme Theme) string {
	start, end := strings.Index(html, "<style"), strings.Index(html, "</style>")
	return html[:start] + newTokenReplacer(theme).Replace(html[start:end]) + html[end:]
}

// Package placeholders personalizes the text that a host writes once for many people.
package placeholders

import (
	"regexp"
	"strings"
)

// The placeholders. They match in any case, because a phone's keyboard capitalizes.
const (
	Name = "{name}"
	Link = "{link}"
)

var placeholderPattern = regexp.MustCompile(`(?i)\{(name|link)\}`)

// Fill replaces the placeholders of template. A placeholder inside name stays text.
func Fill(template, name, link string) string {
	return placeholderPattern.ReplaceAllStringFunc(template, func(placeholder string) string {
		if strings.EqualFold(placeholder, Name) {
			return name
		}
		return link
	})
}

// HasLink reports whether template contains Link.
func HasLink(template string) bool {
	return strings.Contains(strings.ToLower(template), Link)
}

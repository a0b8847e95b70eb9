package apiclient

import (
	"html"
	"net/url"
	"regexp"
)

var hiddenFieldPattern = regexp.MustCompile(`<input type="hidden" name="([^"]*)" value="([^"]*)">`)

// ReadHiddenFields returns the hidden inputs of a page, which a browser would post with its form.
func (r Response) ReadHiddenFields() url.Values {
	fields := url.Values{}
	for _, match := range hiddenFieldPattern.FindAllStringSubmatch(string(r.Body), -1) {
		fields.Set(html.UnescapeString(match[1]), html.UnescapeString(match[2]))
	}
	return fields
}

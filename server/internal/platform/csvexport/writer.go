// Package csvexport writes CSV files that open safely in a spreadsheet.
package csvexport

import (
	"encoding/csv"
	"io"
	"strings"
)

const (
	byteOrderMark = "\ufeff"
	// escapedPrefixes start a formula, except the apostrophe, which is escaped so that UnescapeText is exact.
	escapedPrefixes = "=+-@\t\r'"
)

// NewWriter writes the UTF-8 byte order mark that Excel needs and returns a writer on output.
func NewWriter(output io.Writer) (*csv.Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	return writer, nil
}

// EscapeText keeps a cell of user text from running as a formula. Numeric cells do not need it.
func EscapeText(cell string) string {
	if needsEscape(cell) {
		return "'" + cell
	}
	return cell
}

// UnescapeText reverses EscapeText.
func UnescapeText(cell string) string {
	if original, isEscaped := strings.CutPrefix(cell, "'"); isEscaped && needsEscape(original) {
		return original
	}
	return cell
}

func needsEscape(cell string) bool {
	return cell != "" && strings.Contains(escapedPrefixes, cell[:1])
}

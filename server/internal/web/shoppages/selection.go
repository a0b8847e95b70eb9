package shoppages

import (
	"encoding/hex"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// listSeparator joins the values of a selection's lines in one field. A URL needs no escape for it.
const listSeparator = "."

// selection is the lines that a buyer has chosen. It reserves nothing, and a URL holds it as "<variant id>_2.<variant id>_1".
type selection []api.BasketLine

// parseSelection skips a malformed line. A later line of a variant replaces the earlier one, and a quantity of 0 removes it.
func parseSelection(encoded string) selection {
	var lines selection
	for encodedLine := range strings.SplitSeq(encoded, listSeparator) {
		if line, isValid := parseLine(encodedLine); isValid {
			lines = lines.withLine(line)
		}
	}
	return lines
}

func parseLine(encoded string) (line api.BasketLine, isValid bool) {
	encodedID, encodedQuantity, _ := strings.Cut(encoded, "_")
	variantID, idError := uuid.Parse(encodedID)
	quantity, quantityError := strconv.ParseUint(encodedQuantity, 10, 8)
	return api.BasketLine{VariantID: variantID, Quantity: int(quantity)}, idError == nil && quantityError == nil
}

func encodeLine(line api.BasketLine) string {
	return fmt.Sprintf("%s_%d", encodeVariantID(line.VariantID), line.Quantity)
}

// encodeVariantID omits the hyphens, so that the longest basket fits the draft cookie.
func encodeVariantID(variantID uuid.UUID) string {
	return hex.EncodeToString(variantID[:])
}

// Encode is the inverse of parseSelection.
func (s selection) Encode() string {
	return strings.Join(database.MapRows(s, encodeLine), listSeparator)
}

func (s selection) withLine(line api.BasketLine) selection {
	lines := slices.Clone(s)
	if index := lines.findIndex(line.VariantID); index >= 0 {
		lines[index] = line
	} else {
		lines = append(lines, line)
	}
	return slices.DeleteFunc(lines, func(line api.BasketLine) bool { return line.Quantity <= 0 })
}

func (s selection) getQuantity(variantID uuid.UUID) int {
	if index := s.findIndex(variantID); index >= 0 {
		return s[index].Quantity
	}
	return 0
}

func (s selection) findIndex(variantID uuid.UUID) int {
	return slices.IndexFunc(s, func(line api.BasketLine) bool { return line.VariantID == variantID })
}

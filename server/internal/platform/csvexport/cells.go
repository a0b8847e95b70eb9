package csvexport

import (
	"fmt"
	"time"

	"ariya/internal/platform/clock"
	"ariya/internal/platform/money"
)

// FormatAmountCell writes kobo as "-1024.10", which a spreadsheet reads as a number.
func FormatAmountCell(kobo int64) string {
	if kobo < 0 {
		return "-" + FormatAmountCell(-kobo)
	}
	return fmt.Sprintf("%d.%02d", kobo/money.KoboPerNaira, kobo%money.KoboPerNaira)
}

// FormatTimeCell writes timestamp in West Africa Time.
func FormatTimeCell(timestamp time.Time) string {
	return timestamp.In(clock.WAT).Format(time.DateTime)
}

// FormatNameCell escapes name, and writes an empty one as "Anonymous".
func FormatNameCell(name string) string {
	if name == "" {
		return "Anonymous"
	}
	return EscapeText(name)
}

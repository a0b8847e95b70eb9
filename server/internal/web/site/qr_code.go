package site

import (
	"fmt"
	"html/template"
	"strings"

	"github.com/skip2/go-qrcode"
)

// RenderQRCode returns content as an inline SVG with its quiet zone. label is its accessible name.
func RenderQRCode(content, label string) (template.HTML, error) {
	code, err := qrcode.New(content, qrcode.Medium)
	if err != nil {
		return "", err
	}
	modules := code.Bitmap()
	var outline strings.Builder
	for y, row := range modules {
		// One rectangle for each run of dark modules. The quiet zone ends the last run.
		runLength := 0
		for x, isDark := range row {
			if isDark {
				runLength++
			} else if runLength > 0 {
				fmt.Fprintf(&outline, "M%d %dh%dv1h-%[3]dz", x-runLength, y, runLength)
				runLength = 0
			}
		}
	}
	//nolint:gosec // The label is escaped and the outline holds only numbers.
	return template.HTML(fmt.Sprintf(
		`<svg class="qr-code" role="img" aria-label="%[1]s" viewBox="0 0 %[2]d %[2]d" shape-rendering="crispEdges">`+
			`<path fill="#fff" d="M0 0h%[2]dv%[2]dH0z"/><path fill="#14100E" d="%[3]s"/></svg>`,
		template.HTMLEscapeString(label), len(modules), outline.String())), nil
}

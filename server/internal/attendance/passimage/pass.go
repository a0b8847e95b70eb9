// Package passimage draws the pictures that people save and share: a pass, and an invitation for a story.
package passimage

import (
	"bytes"
	"cmp"
	"context"
	"image"
	"image/color"
	"image/png"
	"strings"
	"time"
	"unicode"

	"github.com/skip2/go-qrcode"
	"golang.org/x/sync/semaphore"

	"ariya/internal/api"
	"ariya/internal/core/patterns"
)

// The layout, in pixels. The height follows the text, which wraps and is never cut.
const (
	width      = 780
	margin     = 48
	gap        = 24
	patternEnd = 180
	qrSize     = 574
	dashLength = 12

	maxLineWidth = width - 2*margin
)

// passNumberLength characters of a pass code are the start of the guest's id.
const passNumberLength = 8

var (
	primaryColor   = color.RGBA{0x24, 0x15, 0x0C, 0xFF}
	secondaryColor = color.RGBA{0x6B, 0x5E, 0x55, 0xFF}
	borderColor    = color.RGBA{0xE4, 0xDA, 0xD0, 0xFF}

	titleStyle    = textStyle{font: displayFont, size: 56, lineHeight: 72, color: color.White}
	subtitleStyle = textStyle{font: regularFont, size: 28, lineHeight: 40, color: color.White}
	hintStyle     = textStyle{font: regularFont, size: 28, lineHeight: 40, color: secondaryColor}
	nameStyle     = textStyle{font: boldFont, size: 46, lineHeight: 64, color: primaryColor}
	detailsStyle  = textStyle{font: boldFont, size: 32, lineHeight: 44, color: secondaryColor}
	wordmarkStyle = textStyle{font: displayFont, size: 36, lineHeight: 48, color: secondaryColor}
)

const (
	// maxConcurrentPasses bounds memory: a pass allocates about 8 MB.
	maxConcurrentPasses = 8
	// slotTimeout replaces the request's timeout, because a browser keeps waiting for a download.
	slotTimeout = 45 * time.Second
)

// passSlots is apart from media.RunRender, so that a guest at the gate waits for no larger picture.
var passSlots = semaphore.NewWeighted(maxConcurrentPasses)

// Pass is the content of the picture.
type Pass struct {
	Title      string
	Subtitle   string
	Name       string
	Details    string
	Code       string
	ThemeColor api.ThemeColor
	Pattern    api.CoverPattern
	// Hint replaces "Show this at the gate" under a code that is not for a gate.
	Hint string
}

// EncodePNG draws pass.
func EncodePNG(ctx context.Context, pass Pass) ([]byte, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), slotTimeout)
	defer cancel()
	if err := passSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer passSlots.Release(1)

	code, err := qrcode.New(pass.Code, qrcode.Medium)
	if err != nil {
		return nil, err
	}
	tile, err := patterns.DecodeTile(pass.Pattern, pass.ThemeColor)
	if err != nil {
		return nil, err
	}
	var encoded bytes.Buffer
	err = (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&encoded, drawPass(pass, tile, code.Bitmap()))
	return encoded.Bytes(), err
}

// getDrawableName returns the name, or "Guest 3F2B8C1E" when the fonts have none of its letters.
func (p Pass) getDrawableName() string {
	isAlphanumeric := func(character rune) bool { return unicode.In(character, unicode.Letter, unicode.Number) }
	if strings.ContainsFunc(nameStyle.removeUndrawable(p.Name), isAlphanumeric) {
		return p.Name
	}
	return "Guest " + strings.ToUpper(p.Code[:passNumberLength])
}

func drawPass(pass Pass, tile *image.Paletted, codeModules [][]bool) *image.Paletted {
	title, subtitle := titleStyle.layOutText(pass.Title, maxLineWidth), subtitleStyle.layOutLines(pass.Subtitle, maxLineWidth)
	name, details := nameStyle.layOutText(pass.getDrawableName(), maxLineWidth), detailsStyle.layOutLines(pass.Details, maxLineWidth)
	hint, wordmark := hintStyle.layOutText(cmp.Or(pass.Hint, "Show this at the gate"), maxLineWidth), wordmarkStyle.layOutText("Ariya", maxLineWidth)

	titleTop := patternEnd + gap
	coverEnd := titleTop + title.getHeight() + subtitle.getHeight() + gap
	perforationY := coverEnd + qrSize + hint.getHeight() + gap
	nameTop := perforationY + margin
	wordmarkTop := nameTop + name.getHeight() + details.getHeight() + margin

	canvas := newPalettedCanvas(image.Rect(0, 0, width, wordmarkTop+wordmark.getHeight()+margin), color.White)
	canvas.drawPattern(tile, patternEnd)
	canvas.fillArea(image.Rect(0, patternEnd, width, coverEnd), canvas.addColors(parseThemeColor(pass.ThemeColor)))
	canvas.drawQRCode(codeModules, image.Rect(0, 0, qrSize, qrSize).Add(image.Pt((width-qrSize)/2, coverEnd)))
	borderIndex := canvas.addColors(borderColor)
	for x := margin; x < width-margin; x += 2 * dashLength {
		canvas.fillArea(image.Rect(x, perforationY, x+dashLength, perforationY+4), borderIndex)
	}
	canvas.drawParagraph(title, titleTop)
	canvas.drawParagraph(subtitle, titleTop+title.getHeight())
	canvas.drawParagraph(hint, coverEnd+qrSize)
	canvas.drawParagraph(name, nameTop)
	canvas.drawParagraph(details, nameTop+name.getHeight())
	canvas.drawParagraph(wordmark, wordmarkTop)
	return canvas.Paletted
}

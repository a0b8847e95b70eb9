// Package passimage draws a pass as the picture that a guest saves.
package passimage

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"

	"github.com/skip2/go-qrcode"
)

// The layout, in pixels.
const (
	width        = 780
	height       = 1300
	margin       = 48
	patternEnd   = 180
	coverEnd     = 350
	qrSize       = 574
	perforationY = 1000
	dashLength   = 12
)

var (
	primaryColor   = color.RGBA{0x24, 0x15, 0x0C, 0xFF}
	secondaryColor = color.RGBA{0x6B, 0x5E, 0x55, 0xFF}
	borderColor    = color.RGBA{0xE4, 0xDA, 0xD0, 0xFF}

	titleStyle    = textStyle{font: displayFont, size: 60, color: color.White}
	subtitleStyle = textStyle{font: regularFont, size: 28, color: color.White}
	hintStyle     = textStyle{font: regularFont, size: 28, color: secondaryColor}
	nameStyle     = textStyle{font: boldFont, size: 42, color: primaryColor}
	wordmarkStyle = textStyle{font: displayFont, size: 36, color: secondaryColor}
)

// Pass is the content of the picture.
type Pass struct {
	Title    string
	Subtitle string
	Name     string
	Details  string
	Code     string
	// ThemeColor fills the cover behind the title.
	ThemeColor color.Color
	// PatternTile is repeated across the top of the cover.
	PatternTile image.Image
}

// EncodePNG draws pass.
func EncodePNG(pass Pass) ([]byte, error) {
	code, err := qrcode.New(pass.Code, qrcode.Medium)
	if err != nil {
		return nil, err
	}
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	fillArea(canvas, canvas.Bounds(), color.White)
	drawCover(canvas, pass)
	qrArea := image.Rect(0, 0, qrSize, qrSize).Add(image.Pt((width-qrSize)/2, coverEnd))
	draw.Draw(canvas, qrArea, code.Image(qrSize), image.Point{}, draw.Src)
	for x := margin; x < width-margin; x += 2 * dashLength {
		fillArea(canvas, image.Rect(x, perforationY, x+dashLength, perforationY+4), borderColor)
	}

	for _, line := range []textLine{
		{pass.Title, titleStyle, 262},
		{pass.Subtitle, subtitleStyle, 316},
		{"Show this at the gate", hintStyle, 950},
		{pass.Name, nameStyle, 1090},
		{pass.Details, hintStyle, 1145},
		{"Ariya", wordmarkStyle, 1250},
	} {
		if err := drawCenteredLine(canvas, line); err != nil {
			return nil, err
		}
	}

	var encoded bytes.Buffer
	err = (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&encoded, canvas)
	return encoded.Bytes(), err
}

func drawCover(canvas draw.Image, pass Pass) {
	tileWidth := pass.PatternTile.Bounds().Dx()
	// Starting one tile left of a centred one keeps the pattern symmetrical.
	for x := (width-tileWidth)/2 - tileWidth; x < width; x += tileWidth {
		draw.Draw(canvas, image.Rect(x, 0, x+tileWidth, patternEnd), pass.PatternTile, image.Pt(0, (tileWidth-patternEnd)/2), draw.Src)
	}
	fillArea(canvas, image.Rect(0, patternEnd, width, coverEnd), pass.ThemeColor)
}

func fillArea(canvas draw.Image, area image.Rectangle, fill color.Color) {
	draw.Draw(canvas, area, image.NewUniform(fill), image.Point{}, draw.Src)
}

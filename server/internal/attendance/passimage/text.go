package passimage

import (
	"embed"
	"image"
	"image/color"
	"image/draw"
	"slices"
	"unicode"

	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

// minSizeRatio is how far a long line shrinks before it is truncated.
const minSizeRatio = 0.6

// The app's fonts, reduced to Latin with
// `pyftsubset --unicodes=20-24F,253,257,300-323,1E00-1EFF,2010-2027,20A6 --layout-features= --no-hinting`.
//
//go:embed fonts
var fontFiles embed.FS

var (
	regularFont = mustLoadFont("Inter-Regular")
	boldFont    = mustLoadFont("Inter-Bold")
	displayFont = mustLoadFont("Playfair-ExtraBold")

	maxLineWidth = fixed.I(width - 2*margin)
)

type textStyle struct {
	font  *opentype.Font
	size  float64
	color color.Color
}

type textLine struct {
	text     string
	style    textStyle
	baseline int
}

func drawCenteredLine(canvas draw.Image, line textLine) error {
	face, characters, err := fitLine(line)
	if err != nil {
		return err
	}
	drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(line.style.color), Face: face}
	drawer.Dot = fixed.Point26_6{X: (fixed.I(width) - drawer.MeasureString(string(characters))) / 2, Y: fixed.I(line.baseline)}

	var baseBounds fixed.Rectangle26_6
	for _, character := range characters {
		if unicode.Is(unicode.Mn, character) {
			drawMark(drawer, character, baseBounds)
			continue
		}
		baseBounds, _ = drawer.BoundString(string(character))
		drawer.DrawString(string(character))
	}
	return nil
}

// drawMark centres a combining mark over its letter. Yoruba's ẹ́ and ọ̀ have no precomposed
// form, and x/image does not apply a font's own mark positions.
func drawMark(drawer font.Drawer, mark rune, baseBounds fixed.Rectangle26_6) {
	markBounds, _, _ := drawer.Face.GlyphBounds(mark)
	lowerCaseBounds, _, _ := drawer.Face.GlyphBounds('o')
	drawer.Dot = fixed.Point26_6{
		X: (baseBounds.Min.X + baseBounds.Max.X - markBounds.Min.X - markBounds.Max.X) / 2,
		Y: baseBounds.Min.Y - lowerCaseBounds.Min.Y,
	}
	drawer.DrawString(string(mark))
}

// fitLine shrinks and then truncates line to maxLineWidth. It drops characters without a glyph, such as emoji.
func fitLine(line textLine) (face font.Face, characters []rune, err error) {
	characters = slices.DeleteFunc([]rune(line.text), func(character rune) bool {
		glyphIndex, err := line.style.font.GlyphIndex(nil, character)
		return err != nil || glyphIndex == 0
	})
	for size := line.style.size; size >= line.style.size*minSizeRatio; size-- {
		face, err = opentype.NewFace(line.style.font, &opentype.FaceOptions{Size: size, DPI: 72})
		if err != nil {
			return face, characters, err
		}
		if font.MeasureString(face, string(characters)) <= maxLineWidth {
			return face, characters, nil
		}
	}
	for font.MeasureString(face, string(characters)+"…") > maxLineWidth {
		characters = characters[:len(characters)-1]
	}
	return face, append(characters, '…'), nil
}

func mustLoadFont(name string) *opentype.Font {
	content, err := fontFiles.ReadFile("fonts/" + name + ".ttf")
	if err != nil {
		panic(err)
	}
	parsed, err := opentype.Parse(content)
	if err != nil {
		panic(err)
	}
	return parsed
}

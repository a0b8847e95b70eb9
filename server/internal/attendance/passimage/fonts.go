package passimage

import (
	"bytes"
	"embed"

	"codeberg.org/go-fonts/dejavu/dejavusansbold"
	"github.com/go-text/typesetting/font"
)

// The app's fonts, reduced to Latin with
// `pyftsubset --unicodes=20-24F,253,257,300-323,1E00-1EFF,2010-2027,20A6 --layout-features= --no-hinting`.
//
//go:embed fonts
var fontFiles embed.FS

var (
	regularFont = mustLoadSubset("Inter-Regular")
	boldFont    = mustLoadSubset("Inter-Bold")
	displayFont = mustLoadSubset("Playfair-ExtraBold")
	// fallbackFont has Arabic, Hebrew, Greek and Cyrillic, among others.
	fallbackFont = mustParseFont(dejavusansbold.TTF)
)

// fontStack implements shaping.Fontmap. A face caches glyphs, so goroutines cannot share one.
type fontStack struct{ primary, fallback *font.Face }

func newFontStack(primary *font.Font) fontStack {
	return fontStack{primary: font.NewFace(primary), fallback: font.NewFace(fallbackFont)}
}

func (s fontStack) ResolveFace(character rune) *font.Face {
	if _, hasGlyph := s.primary.NominalGlyph(character); hasGlyph {
		return s.primary
	}
	return s.fallback
}

func (s fontStack) hasGlyph(character rune) bool {
	_, hasGlyph := s.ResolveFace(character).NominalGlyph(character)
	return hasGlyph
}

func mustLoadSubset(name string) *font.Font {
	content, err := fontFiles.ReadFile("fonts/" + name + ".ttf")
	if err != nil {
		panic(err)
	}
	subset := mustParseFont(content)
	// Without the subset's empty GPOS table, the shaper positions marks itself, as Yoruba's ẹ́ and ọ̀ need.
	subset.GPOS = font.GPOS{}
	return subset
}

func mustParseFont(content []byte) *font.Font {
	face, err := font.ParseTTF(bytes.NewReader(content))
	if err != nil {
		panic(err)
	}
	return face.Font
}

package passimage

import (
	"cmp"
	"image"
	"image/color"
	"image/draw"
	"slices"
	"strings"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
)

type textStyle struct {
	font       *font.Font
	size       int
	lineHeight int
	color      color.Color
}

// paragraph is text that is shaped and wrapped.
type paragraph struct {
	lines []shaping.Line
	style textStyle
}

// removeUndrawable removes the characters that no font has, such as Chinese and most emoji.
func (s textStyle) removeUndrawable(text string) string {
	fonts := newFontStack(s.font)
	drawable := slices.DeleteFunc([]rune(text), func(character rune) bool { return !fonts.hasGlyph(character) })
	return strings.Join(strings.Fields(string(drawable)), " ")
}

func (s textStyle) layOutText(text string, maxWidth int) paragraph {
	characters := []rune(s.removeUndrawable(text))
	if len(characters) == 0 {
		return paragraph{style: s}
	}
	var (
		segmenter shaping.Segmenter
		shaper    shaping.HarfbuzzShaper
		wrapper   shaping.LineWrapper
		runs      []shaping.Output
	)
	for _, input := range segmenter.Split(shaping.Input{Text: characters, RunEnd: len(characters), Size: fixed.I(s.size)}, newFontStack(s.font)) {
		runs = append(runs, shaper.Shape(input))
	}
	lines, _ := wrapper.WrapParagraph(shaping.WrapConfig{}, maxWidth, characters, shaping.NewSliceIterator(runs))
	return paragraph{lines: lines, style: s}
}

// layOutLines is layOutText that keeps the line breaks of content.
func (s textStyle) layOutLines(content string, maxWidth int) paragraph {
	joined := paragraph{style: s}
	for line := range strings.Lines(content) {
		joined.lines = append(joined.lines, s.layOutText(line, maxWidth).lines...)
	}
	return joined
}

func (p paragraph) getHeight() int {
	return len(p.lines) * p.style.lineHeight
}

// drawCentered draws the paragraph below top, centred between the sides of canvas.
func (p paragraph) drawCentered(canvas draw.Image, top int) {
	mask := p.rasterizeCentered(canvas.Bounds(), top)
	draw.DrawMask(canvas, mask.Rect, image.NewUniform(p.style.color), image.Point{}, mask, mask.Rect.Min, draw.Over)
}

// rasterizeCentered returns the mask of the paragraph below top, centred between the sides of bounds.
func (p paragraph) rasterizeCentered(bounds image.Rectangle, top int) *image.Alpha {
	padding := p.style.lineHeight / 2 // Stacked marks reach past their line.
	// The rasterizer's fast path needs a mask at the origin.
	mask := image.NewAlpha(image.Rect(0, 0, bounds.Dx(), p.getHeight()+2*padding))
	rasterizer := vector.NewRasterizer(mask.Rect.Dx(), mask.Rect.Dy())
	for index, line := range p.lines {
		traceLine(rasterizer, line, fixed.I(padding+index*p.style.lineHeight+p.style.size))
	}
	rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
	mask.Rect = mask.Rect.Add(image.Pt(bounds.Min.X, top-padding))
	return mask
}

func traceLine(rasterizer *vector.Rasterizer, line shaping.Line, baseline fixed.Int26_6) {
	x := fixed.I(rasterizer.Size().X) / 2
	for _, run := range line {
		x -= run.Advance / 2
	}
	slices.SortFunc(line, func(left, right shaping.Output) int { return cmp.Compare(left.VisualIndex, right.VisualIndex) })
	for _, run := range line {
		scale := toPixels(run.Size) / float32(run.Face.Upem())
		for _, glyph := range run.Glyphs {
			if outline, isOutline := run.Face.GlyphData(glyph.GlyphID).(font.GlyphOutline); isOutline {
				traceOutline(rasterizer, outline, toPixels(x+glyph.XOffset), toPixels(baseline-glyph.YOffset), scale)
			}
			x += glyph.Advance
		}
	}
}

func traceOutline(rasterizer *vector.Rasterizer, outline font.GlyphOutline, originX, originY, scale float32) {
	for _, segment := range outline.Segments {
		var x, y [3]float32
		for index, point := range segment.Args {
			x[index], y[index] = originX+point.X*scale, originY-point.Y*scale
		}
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			rasterizer.MoveTo(x[0], y[0])
		case opentype.SegmentOpLineTo:
			rasterizer.LineTo(x[0], y[0])
		case opentype.SegmentOpQuadTo:
			rasterizer.QuadTo(x[0], y[0], x[1], y[1])
		case opentype.SegmentOpCubeTo:
			rasterizer.CubeTo(x[0], y[0], x[1], y[1], x[2], y[2])
		}
	}
}

func toPixels(length fixed.Int26_6) float32 {
	return float32(length) / float32(fixed.I(1))
}

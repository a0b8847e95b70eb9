package passimage

import (
	"encoding/hex"
	"image"
	"image/color"
	"image/draw"

	"golang.org/x/image/vector"

	"ariya/internal/api"
)

func parseThemeColor(themeColor api.ThemeColor) color.NRGBA {
	channels, _ := hex.DecodeString(string(themeColor[1:])) // Every value of the enum is valid hex.
	return color.NRGBA{R: channels[0], G: channels[1], B: channels[2], A: 0xFF}
}

func fillArea(canvas draw.Image, area image.Rectangle, fill color.Color) {
	draw.Draw(canvas, area, image.NewUniform(fill), image.Point{}, draw.Over)
}

// centerIn returns a rectangle of the given dimensions with the same centre as area.
func centerIn(area image.Rectangle, dimensions image.Point) image.Rectangle {
	return image.Rectangle{Max: dimensions}.Add(area.Min.Add(area.Size().Sub(dimensions).Div(2)))
}

// tileArea repeats a square tile across area. One tile is centred, which keeps the pattern symmetrical.
func tileArea(canvas draw.Image, area image.Rectangle, tile image.Image) {
	side := tile.Bounds().Dx()
	aboveLeft := tile.Bounds().Add(area.Min.Sub(image.Pt(side, side)))
	origin := centerIn(area, tile.Bounds().Size()).Min.Mod(aboveLeft)
	for y := origin.Y; y < area.Max.Y; y += side {
		for x := origin.X; x < area.Max.X; x += side {
			visible := image.Rect(x, y, x+side, y+side).Intersect(area)
			draw.Draw(canvas, visible, tile, visible.Min.Sub(image.Pt(x, y)), draw.Src)
		}
	}
}

// drawRounded draws source into area with rounded corners.
func drawRounded(canvas draw.Image, area image.Rectangle, source image.Image, radius float32) {
	right, bottom := float32(area.Dx()), float32(area.Dy())
	radius = min(radius, right/2, bottom/2)
	outline := vector.NewRasterizer(area.Dx(), area.Dy())
	outline.MoveTo(radius, 0)
	outline.LineTo(right-radius, 0)
	outline.QuadTo(right, 0, right, radius)
	outline.LineTo(right, bottom-radius)
	outline.QuadTo(right, bottom, right-radius, bottom)
	outline.LineTo(radius, bottom)
	outline.QuadTo(0, bottom, 0, bottom-radius)
	outline.LineTo(0, radius)
	outline.QuadTo(0, 0, radius, 0)

	mask := image.NewAlpha(outline.Bounds())
	outline.Draw(mask, mask.Bounds(), image.Opaque, image.Point{})
	draw.DrawMask(canvas, area, source, image.Point{}, mask, image.Point{}, draw.Over)
}

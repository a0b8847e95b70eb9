package passimage

import (
	"image"
	"slices"
	"strings"
	"testing"

	"github.com/go-text/typesetting/di"
	"github.com/stretchr/testify/assert"
)

const passCode = "3f2b8c1e-7d4a-4e59-9b06-52a1c8d7e930.221f031c4746e518"

func TestNameIsNeverBlank(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"Ọláolúwa Ẹ̀bùn", "عائشة محمد", "Иван Петров", "王伟", "ሰላም", "🎉"} {
		canvas := image.NewRGBA(image.Rect(0, 0, width, 3*nameStyle.lineHeight))

		nameStyle.layOutText(Pass{Name: name, Code: passCode}.getDrawableName(), maxLineWidth).drawCentered(canvas, nameStyle.lineHeight)

		assert.NotZero(t, slices.Max(canvas.Pix), name)
	}
}

func TestArabicNameIsDrawnRightToLeft(t *testing.T) {
	t.Parallel()

	name := nameStyle.layOutText(Pass{Name: "عائشة محمد", Code: passCode}.getDrawableName(), maxLineWidth)

	assert.Equal(t, di.DirectionRTL, name.lines[0][0].Direction)
}

func TestNameWithoutGlyphsBecomesThePassNumber(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Guest 3F2B8C1E", Pass{Name: "王伟 & 李娜", Code: passCode}.getDrawableName())
}

func TestLongTitleKeepsEveryCharacter(t *testing.T) {
	t.Parallel()

	characterCount := 0
	for _, line := range titleStyle.layOutText(strings.Repeat("W", 100), maxLineWidth).lines {
		assert.LessOrEqual(t, line[0].Advance.Floor(), maxLineWidth)
		characterCount += line[0].Runes.Count
	}

	assert.Equal(t, 100, characterCount)
}

package passimage

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"slices"
	"strings"
	"testing"
	"testing/synctest"

	"github.com/go-text/typesetting/di"
	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
	"ariya/internal/core/media"
)

const passCode = "3f2b8c1e-7d4a-4e59-9b06-52a1c8d7e930.221f031c4746e518"

var lacePass = Pass{Title: "Ọláyínká & Ṣẹ́gun", Name: "Ẹ̀bùn", Code: passCode, ThemeColor: api.ThemeColorWine, Pattern: api.CoverPatternLace}

func scanQRCode(t *testing.T, picture image.Image) string {
	t.Helper()
	bitmap, err := gozxing.NewBinaryBitmapFromImage(picture)
	require.NoError(t, err)
	result, err := qrcode.NewQRCodeReader().Decode(bitmap, map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_TRY_HARDER: true})
	require.NoError(t, err)
	return result.GetText()
}

func TestPassHasAScannableCode(t *testing.T) {
	t.Parallel()
	content, err := EncodePNG(t.Context(), lacePass)
	require.NoError(t, err)

	picture, err := png.Decode(bytes.NewReader(content))

	require.NoError(t, err)
	assert.Equal(t, passCode, scanQRCode(t, picture))
}

// synctest fails the test with a deadlock if the pass waits.
//
//nolint:paralleltest // It occupies every render slot of the process.
func TestPassDoesNotWaitForOtherRenders(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		const renderCount = 20
		for range renderCount {
			go func() {
				_, _ = media.RunRender(t.Context(), func() ([]byte, error) {
					<-t.Context().Done()
					return nil, context.Canceled
				})
			}()
		}
		synctest.Wait()

		_, err := EncodePNG(t.Context(), lacePass)

		assert.NoError(t, err)
	})
}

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

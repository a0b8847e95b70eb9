package passimage

import (
	"bytes"
	"image"
	"image/jpeg"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

const storyLink = "https://ariya.example/j/k7m2xq9dk7m2xq9d"

func decodeStory(t *testing.T, title string, flyer image.Image) image.Image {
	t.Helper()
	event := events.Event{Title: title, CoverPattern: api.CoverPatternLace, ThemeColor: api.ThemeColorWine}
	content, err := encodeStory(event, flyer, storyLink)
	require.NoError(t, err)
	story, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return story
}

func TestStoryIs1080By1920WithAnyFlyer(t *testing.T) {
	t.Parallel()
	for _, bounds := range []image.Rectangle{image.Rect(0, 0, 40, 50), image.Rect(0, 0, 1600, 1), image.Rect(0, 0, 1, 1600)} {
		story := decodeStory(t, "Ọláyínká & Ṣẹ́gun", image.NewGray(bounds))

		assert.Equal(t, image.Pt(1080, 1920), story.Bounds().Size())
	}
}

func TestStoryWithTheLongestTitleHasAScannableLink(t *testing.T) {
	t.Parallel()

	story := decodeStory(t, strings.Repeat("W", 100), nil)

	assert.Equal(t, storyLink, scanQRCode(t, story))
}

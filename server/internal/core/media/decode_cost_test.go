package media

import (
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

// buildJPEGHeader returns the header of a JPEG of 8,000 by 6,000 pixels with 4:2:0 subsampling.
func buildJPEGHeader(frameMarker string) []byte {
	return []byte("\xff\xd8\xff\xe0\x00\x07JFIF\x00" + frameMarker + "\x00\x11\x08\x17\x70\x1f\x40\x03\x01\x22\x00\x02\x11\x01\x03\x11\x01")
}

func TestBaselineJPEGIsEstimatedByItsSamples(t *testing.T) {
	t.Parallel()
	actual := estimateDecodeCost(buildJPEGHeader("\xff\xc0"), "jpeg", image.Config{})

	assert.InDelta(t, 1.5, actual.bytesPerPixel, 0)
}

func TestLargeProgressiveJPEGIsRefusedWithItsOwnLimit(t *testing.T) {
	t.Parallel()
	_, err := reencodeImage(t.Context(), buildJPEGHeader("\xff\xc2"))

	assert.ErrorContains(t, err, "This photo is a progressive JPEG, so its limit is 26 megapixels.")
}

func TestDamagedHeaderIsReadWithoutAPanic(t *testing.T) {
	t.Parallel()
	content := buildJPEGHeader("\xff\xc2")
	for index := 2; index < len(content); index++ {
		for _, damaged := range [][]byte{
			content[:index], slices.Concat(content[:index], []byte{0x00}, content[index+1:]), slices.Concat(content[:index], []byte{0xFF}, content[index+1:]),
		} {
			assert.NotPanics(t, func() { estimateDecodeCost(damaged, "jpeg", image.Config{}) }, "index %d", index)
		}
	}
}

package media

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildJPEGHeader returns the header of a JPEG of 8,000 by 6,000 pixels with 4:2:0 subsampling.
func buildJPEGHeader(frameMarker string) []byte {
	return []byte("\xff\xd8\xff\xe0\x00\x07JFIF\x00" + frameMarker + "\x00\x11\x08\x17\x70\x1f\x40\x03\x01\x22\x00\x02\x11\x01\x03\x11\x01")
}

// buildOrientedJPEG returns a JPEG with one white corner and little-endian EXIF data.
func buildOrientedJPEG(t *testing.T, orientation byte) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, imaging.Paste(imaging.New(32, 16, color.Black), imaging.New(8, 8, color.White), image.Point{}), nil))
	segment := "\xff\xe1\x00\x22Exif\x00\x00II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00"
	return slices.Insert(encoded.Bytes(), 2, append([]byte(segment), orientation, 0, 0, 0, 0, 0, 0, 0)...)
}

func TestBaselineJPEGIsEstimatedByItsSamples(t *testing.T) {
	t.Parallel()
	actual := estimateDecodeBytes(buildJPEGHeader("\xff\xc0"), "jpeg", image.Config{Width: 8000, Height: 6000})

	assert.EqualValues(t, 72_000_000, actual)
}

func TestProgressiveJPEGPastTheMemoryLimitIsRefusedFromItsHeader(t *testing.T) {
	t.Parallel()
	_, err := reencodeImage(t.Context(), buildJPEGHeader("\xff\xc2"))

	assert.ErrorContains(t, err, "too large for its format")
}

func TestEveryOrientationMatchesTheImagingLibrary(t *testing.T) {
	t.Parallel()
	for orientation := byte(2); orientation <= 8; orientation++ {
		content := buildOrientedJPEG(t, orientation)
		expected, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
		require.NoError(t, err)
		stored, err := imaging.Decode(bytes.NewReader(content))
		require.NoError(t, err)

		assert.Equal(t, expected, transformsByOrientation[readOrientation(content)](stored), "orientation %d", orientation)
	}
}

func TestDamagedHeaderIsReadWithoutAPanic(t *testing.T) {
	t.Parallel()
	content := buildOrientedJPEG(t, 6)
	for index := range 40 {
		for _, damaged := range [][]byte{
			content[:index], slices.Concat(content[:index], []byte{0x00}, content[index+1:]), slices.Concat(content[:index], []byte{0xFF}, content[index+1:]),
		} {
			assert.NotPanics(t, func() { readOrientation(damaged) }, "index %d", index)
		}
	}
}

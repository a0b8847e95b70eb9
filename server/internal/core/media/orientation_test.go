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

// buildOrientedJPEG returns a JPEG with one white corner and little-endian EXIF data.
func buildOrientedJPEG(t *testing.T, orientation byte) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, imaging.Paste(imaging.New(32, 16, color.Black), imaging.New(8, 8, color.White), image.Point{}), nil))
	segment := "\xff\xe1\x00\x22Exif\x00\x00II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00"
	return slices.Insert(encoded.Bytes(), 2, append([]byte(segment), orientation, 0, 0, 0, 0, 0, 0, 0)...)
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

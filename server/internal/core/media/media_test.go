package media_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func encodePNG(t *testing.T, width, height int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// uploadAndDownload returns the stored form of content.
func uploadAndDownload(server *testserver.Server, content []byte) []byte {
	uploaded := apiclient.Decode[api.UploadedImage](server.CreateAccount().PostFile("/images", "cover.png", content))
	return server.Public.Get(uploaded.URL).RequireSuccess().Body
}

func TestUploadIsScaledDownToAJPEG(t *testing.T) {
	t.Parallel()
	stored := uploadAndDownload(testserver.Start(t), encodePNG(t, 3200, 20))

	header, err := jpeg.DecodeConfig(bytes.NewReader(stored))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(1600, 10), image.Pt(header.Width, header.Height))
}

func TestUploadIsRotatedByItsEXIFOrientation(t *testing.T) {
	t.Parallel()
	// An APP1 segment whose only tag is orientation 6, a quarter turn. It follows the two bytes of the start marker.
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	var landscape bytes.Buffer
	require.NoError(t, jpeg.Encode(&landscape, image.NewGray(image.Rect(0, 0, 60, 40)), nil))
	photo := slices.Insert(landscape.Bytes(), 2, []byte(exifSegment)...)

	uploaded := apiclient.Decode[api.UploadedImage](testserver.Start(t).CreateAccount().PostFile("/images", "flyer.jpg", photo))

	assert.Equal(t, image.Pt(40, 60), image.Pt(uploaded.Width, uploaded.Height))
}

func TestUploadKeepsOnlyItsPixels(t *testing.T) {
	t.Parallel()
	stored := uploadAndDownload(testserver.Start(t), append(encodePNG(t, 8, 8), "GPSLatitude"...))

	assert.NotContains(t, string(stored), "GPSLatitude")
}

func TestImagePastFiftyMegapixelsIsRefusedFromItsHeader(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	// A JFIF header and a greyscale frame of 60,000 by 60,000 pixels, with no pixel data.
	header := "\xff\xd8\xff\xe0\x00\x07JFIF\x00" + "\xff\xc0\x00\x0b\x08\xea\x60\xea\x60\x01\x01\x11\x00"

	response := server.CreateAccount().PostFile("/images", "cover.jpg", []byte(header))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge).Message, "50 megapixels")
}

func TestFilePastTenMegabytesIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAccount().PostFile("/images", "cover.png", make([]byte, 10<<20+1))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge).Message, "10 MB")
}

func TestFileThatIsNotAnImageIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAccount().PostFile("/images", "cover.png", []byte("<svg/>"))

	assert.Contains(t, response.RequireError(http.StatusBadRequest).Message, "JPEG, PNG or WebP")
}

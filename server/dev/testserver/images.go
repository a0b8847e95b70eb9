package testserver

import (
	"bytes"
	"image"
	"image/png"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// SetCover uploads photo and makes it the event's cover.
func (f EventFixture) SetCover(photo image.Image) api.UploadedImage {
	f.tb.Helper()
	var encoded bytes.Buffer
	require.NoError(f.tb, png.Encode(&encoded, photo))
	uploaded := apiclient.Decode[api.UploadedImage](f.Host.PostFile("/images", "cover.png", encoded.Bytes()))
	f.UpdateEvent(apiclient.JSON{"coverImageId": uploaded.ID})
	return uploaded
}

// DownloadImage returns the dimensions and the length of the image at url.
func (s *Server) DownloadImage(url string) (dimensions image.Point, byteCount int) {
	s.tb.Helper()
	content := s.Public.Get(url).RequireSuccess().Body
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	require.NoError(s.tb, err)
	return image.Pt(header.Width, header.Height), len(content)
}

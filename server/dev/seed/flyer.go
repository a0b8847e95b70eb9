package seed

import (
	_ "embed"
	"time"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

//go:embed flyer.png
var flyerPNG []byte

// seedFlyer gives event, which organizer hosts, a flyer and every optional detail of an invitation.
func (s *seeder) seedFlyer(event api.Event) {
	flyer := apiclient.Decode[api.UploadedImage](s.organizer.PostFile("/images", "flyer.png", flyerPNG))
	s.organizer.Patch(apiclient.BuildEventPath(event, ""), apiclient.JSON{
		"coverImageId":  flyer.ID,
		"hostedBy":      "the Okafor family",
		"replyBy":       event.StartAt.AddDate(0, 0, -7).Format(time.DateOnly),
		"livestreamUrl": "https://live.example/amara-and-chidi",
	}).RequireSuccess()
}

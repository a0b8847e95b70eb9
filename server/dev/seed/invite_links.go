package seed

import (
	"fmt"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// seedInviteLinks gives the wedding replies to its main link, a link for each mother, and a full link.
func (s *seeder) seedInviteLinks() {
	replyCount := 0
	addReplies := func(link api.InviteLink, names ...string) {
		for _, name := range names {
			replyCount++
			s.public.PostLinkReply(link, apiclient.JSON{"name": name, "phone": fmt.Sprintf("+23480755501%02d", replyCount), "partySize": 2}).RequireSuccess()
		}
	}
	createLink := func(groupName string, seatLimit int) api.InviteLink {
		return s.host.CreateInviteLink(s.wedding, apiclient.JSON{"groupName": groupName, "seatLimit": seatLimit})
	}
	addReplies(s.host.UpdateInviteLink(s.host.ListInviteLinks(s.wedding)[0], apiclient.JSON{"seatLimit": 250}), "Halima Danjuma", "Efe Oghene")
	addReplies(createLink("Bride’s mother", 150), "Mọ́jísọ́lá Àjàyí", "Rónkẹ́ Fáṣọlá", "Comfort Udoh")
	addReplies(createLink("Groom’s mother", 150), "Yétúndé Ṣówándé")
	addReplies(createLink("Choir", 4), "Tamuno Briggs", "Ìfẹ́ Oyèlárán")
}

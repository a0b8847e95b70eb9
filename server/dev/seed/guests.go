package seed

import (
	"fmt"
	"strings"

	"ariya/dev/apiclient"
)

const sampleGuestCount = 417

var (
	guestFirstNames = [][]string{
		{"Adébọ́lá", "Bùkọ́lá", "Fọláṣadé", "Gbénga", "Jùmọ̀kẹ́", "Kúnlé", "Mojísọ́lá", "Ọláolúwa", "Tèmítọ́pẹ́", "Yétúndé"},
		{"Adaeze", "Chinedu", "Ebuka", "Emeka", "Ifeoma", "Kelechi", "Nkechi", "Obinna", "Somto", "Uche"},
		{"Aisha", "Bilkisu", "Ɗanladi", "Fatima", "Hauwa", "Jamila", "Kabiru", "Nasiru", "Sadiq", "Zainab"},
		{"Akpan", "Boma", "Doose", "Efe", "Idara", "Osas", "Preye", "Tamuno", "Terver", "Wari"},
	}
	guestLastNames = [][]string{
		{"Àjàyí", "Adéṣínà", "Balógun", "Coker", "Fágbèmí", "Lawal", "Ògúnlẹ́yẹ", "Ọlátúnjí", "Oyèlámì", "Shittu", "Ṣóyẹmí"},
		{"Okafor", "Anyanwu", "Chukwu", "Ekwueme", "Ibe", "Mbah", "Nnamdi", "Nwachukwu", "Okeke", "Onuoha", "Umeh"},
		{"Yakubu", "Abubakar", "Bello", "Ɗanjuma", "Gambo", "Ibrahim", "Maikano", "Sani", "Shehu", "Tanko", "Usman"},
		{"Ehigie", "Amachree", "Briggs", "Ekpo", "Igbinedion", "Iorwase", "Oghene", "Okon", "Omoruyi", "Tarka", "Udoh"},
	}
	guestGroups     = []string{"Bride’s family", "Groom’s family", "Friends", "Church", "Colleagues"}
	guestPartySizes = []int{1, 2, 1, 2, 1, 4, 2}
)

func (s *seeder) seedGuests() {
	s.host.ImportGuests(s.wedding, buildSampleGuestList())
	s.seedGuestHistory()

	s.host.AddAcceptedGuest(s.wedding, apiclient.JSON{
		"name": guestLogin.Name, "phone": guestLogin.Phone, "maxPartySize": 2, "groupName": "Friends", "tableLabel": "12",
		"note": "The bride’s classmate",
	})
	s.seedTables()
	unreached := s.host.AddGuest(s.wedding, apiclient.JSON{"name": "Abasi Etim", "phone": "+2348025550199"})
	s.executeSQL(`UPDATE guests SET invite_status = 'failed', invite_channel = 'sms', invite_error = 'The SMS could not be delivered.'
		WHERE id = ?`, unreached.ID)
	unreachable := s.host.AddGuest(s.wedding, apiclient.JSON{"name": "Mama Titi"})
	s.host.Post(apiclient.BuildEventPath(s.wedding, "/invitations"), apiclient.JSON{"guestIds": []any{unreachable.ID}, "channel": "sms"}).RequireSuccess()
}

// seedTables seats everyone so far, with a few tables to spare.
func (s *seeder) seedTables() {
	highTable := s.host.CreateTables(s.wedding, 1, 12)[0]
	s.host.UpdateTable(s.wedding, highTable, apiclient.JSON{"label": "High table", "groupName": guestGroups[0]})
	s.host.CreateTables(s.wedding, 76, 10)
	s.host.SeatAutomatically(s.wedding)
}

// buildSampleGuestList pairs 10 first names with 11 last names in step, which repeats no pair within 110 guests.
func buildSampleGuestList() string {
	var list strings.Builder
	list.WriteString("name,phone,party size,group\n")
	for index := range sampleGuestCount {
		firstNames, lastNames := guestFirstNames[index%len(guestFirstNames)], guestLastNames[index%len(guestLastNames)]
		nameIndex := index / len(guestFirstNames)
		fmt.Fprintf(&list, "%s %s,0802555%04d,%d,%s\n", firstNames[nameIndex%len(firstNames)], lastNames[nameIndex%len(lastNames)],
			1000+index, guestPartySizes[index%len(guestPartySizes)], guestGroups[index%len(guestGroups)])
	}
	return list.String()
}

// seedGuestHistory writes four weeks of invitations and replies, which the API cannot backdate:
// 8 requests, 26 declines, 72 guests without a reply, and acceptances from the rest.
func (s *seeder) seedGuestHistory() {
	s.executeSQL(`
		WITH shuffled AS (
			SELECT id, row_number() OVER (ORDER BY md5(phone)) AS rank FROM guests WHERE event_id = ?
		)
		UPDATE guests SET
			rsvp = CASE WHEN rank <= 8 THEN 'pending_request' WHEN rank <= 80 THEN 'invited' WHEN rank <= 106 THEN 'declined' ELSE 'accepted' END,
			replied_at = CASE WHEN rank > 80 THEN now() - interval '28 days' + interval '27 days' * power(rank * 37 % 100 / 100.0, 2) END,
			party_size = max_party_size,
			group_name = CASE WHEN rank > 8 THEN group_name ELSE '' END
		FROM shuffled WHERE guests.id = shuffled.id`, s.wedding.ID)
	s.executeSQL(`
		UPDATE guests SET invite_status = 'sent', invite_channel = 'sms',
			invite_sent_at = now() - interval '28 days', created_at = now() - interval '29 days'
		WHERE event_id = ? AND rsvp <> 'pending_request'`, s.wedding.ID)
}

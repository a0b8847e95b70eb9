package seed

import "ariya/dev/apiclient"

func (s *seeder) seedQuestions() {
	meals := []string{"Jollof rice", "Amala", "Pounded yam"}
	meal := s.host.CreateQuestion(s.wedding, apiclient.JSON{"choices": meals})
	song := s.host.CreateQuestion(s.wedding, apiclient.JSON{"prompt": "Which song gets you dancing?", "kind": "text"})
	songs := []string{"Anything by King Sunny Adé", "Ojuelegba", "Sweet Mother"}
	for index, guest := range s.host.ListGuests(s.wedding, "filter=accepted")[:20] {
		answers := apiclient.BuildAnswers(meal, meals[index%5%len(meals)])
		if index < len(songs) {
			answers[song.ID.String()] = songs[index]
		}
		s.host.UpdateGuest(guest, apiclient.JSON{"answers": answers})
	}
}

package api

// EventWithAttendance is the x-go-type of DiscoveredEvent. The generator would flatten its allOf,
// and each field of Event would then need copying.
type EventWithAttendance struct {
	Event
	Attendance *Attendance    `json:"attendance,omitempty"`
	Questions  AskedQuestions `json:"questions,omitempty"`
}

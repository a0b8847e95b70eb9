package seed

import "ariya/dev/apiclient"

// OperatorEmail is the test login of the operator console. It signs in with a real code.
const OperatorEmail = "operator@ariya.example"

// seedReports adds a task to the operator's queue, beside the failed refund of seedTickets.
func (s *seeder) seedReports() {
	bookDrive := s.publicEvents[2]
	report := apiclient.JSON{"reason": "scam", "details": "I rang two of the schools and they haven’t heard of it."}
	s.vendorManager.Post(apiclient.BuildEventPath(bookDrive, "/reports"), report).RequireSuccess()
}

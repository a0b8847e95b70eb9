// Package seed fills an empty development database through the server's own API.
package seed

import (
	"log"
	"net/http"

	"gorm.io/gorm"

	"ariya/dev/apiclient"
	"ariya/dev/standins"
	"ariya/internal/api"
)

// Login is a test account. It signs in with a real code, which the outbox shows.
type Login struct {
	Role  string `json:"role"`
	Name  string `json:"name"`
	Phone string `json:"phone"`
}

var (
	hostLogin          = Login{"Host", "Ọláyínká Akíntọ́lá", "+2348035550142"}
	coHostLogin        = Login{"Co-host", "Ṣẹ́gun Adébáyọ̀", "+2348035550143"}
	checkerLogin       = Login{"Checker", "Musa Garba", "+2348035550144"}
	vendorManagerLogin = Login{"Vendor manager", "Ngọzị Eze", "+2348035550145"}
	treasurerLogin     = Login{"Treasurer", "Ìdòwú Fáshọlá", "+2348035550148"}
	guestLogin         = Login{"Guest", "Chiamaka Nwosu", "+2348035550146"}
	organizerLogin     = Login{"Public events’ host", "Adé Bánkọ́lé", "+2348035550147"}

	// Logins has one account for each role.
	Logins = []Login{hostLogin, coHostLogin, checkerLogin, vendorManagerLogin, treasurerLogin, guestLogin, organizerLogin}
)

// seeder holds what the steps share.
type seeder struct {
	*standins.StandIns
	db     *gorm.DB
	public apiclient.Client

	host, coHost, checker, vendorManager, treasurer, guest, organizer apiclient.Account
	// wedding is live and hosted by host.
	wedding api.Event
	// privateEvents and publicEvents are published and hosted by organizer.
	privateEvents []api.Event
	publicEvents  []api.Event
}

// fatalReporter ends the process on a failed request.
type fatalReporter struct{}

func (fatalReporter) Helper() {}

func (fatalReporter) Fatalf(format string, arguments ...any) {
	log.Fatalf("seeding failed (start again with `npm run dev:server -- -reset`): "+format, arguments...)
}

// FillEmptyDatabase creates the sample data, unless db already has a user.
func FillEmptyDatabase(db *gorm.DB, standIns *standins.StandIns, serverURL string) error {
	var userCount int64
	if err := db.Table("users").Count(&userCount).Error; err != nil {
		return err
	}
	if userCount > 0 {
		return nil
	}
	s := &seeder{StandIns: standIns, db: db, public: apiclient.New(fatalReporter{}, serverURL, http.DefaultTransport)}
	s.seedAccounts()
	s.seedEvents()
	s.seedGuests()
	s.seedInvitations()
	s.seedInviteLinks()
	s.seedAnnouncements()
	s.seedTickets()
	s.seedRegistry()
	s.seedShop()
	s.seedWallet()
	s.seedSprays()
	s.seedRounds()
	s.seedTransfers()
	s.seedRecordedGifts()
	s.seedPledges()
	s.seedQuestions()
	s.seedSubEvents()
	s.seedCheckIns()
	s.seedUshers()
	s.seedVendors()
	s.seedHandover()
	s.seedThankYous()
	s.seedReports()
	return nil
}

func (s *seeder) seedAccounts() {
	signIn := func(login Login) apiclient.Account { return s.public.SignIn(s.Outbox, login.Phone, login.Name) }
	s.host, s.coHost, s.checker = signIn(hostLogin), signIn(coHostLogin), signIn(checkerLogin)
	s.vendorManager, s.treasurer = signIn(vendorManagerLogin), signIn(treasurerLogin)
	s.guest, s.organizer = signIn(guestLogin), signIn(organizerLogin)

	// The used codes would otherwise hold back each login's next code for 30 s.
	s.executeSQL("DELETE FROM sign_in_codes")
	s.Outbox.Clear()
}

// executeSQL is for what the API cannot do, such as moving timestamps into the past.
func (s *seeder) executeSQL(statement string, values ...any) {
	if err := s.db.Exec(statement, values...).Error; err != nil {
		fatalReporter{}.Fatalf("%v", err)
	}
}

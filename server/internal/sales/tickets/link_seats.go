package tickets

import (
	"gorm.io/gorm"

	"ariya/internal/sales/buyers"
)

// checkBuyerSeat refuses a buyer who came through an invite link, declined, and finds that link full.
func (s *Service) checkBuyerSeat(tx *gorm.DB, access buyers.Access) error {
	// One entry with a seat is enough, because a family can share a contact.
	for _, entry := range access.OwnGuests {
		if !entry.NeedsLinkSeat() {
			return nil
		}
	}
	if len(access.OwnGuests) == 0 {
		return nil
	}
	list, err := s.Guests.LockList(tx, access.Event.ID)
	if err != nil {
		return err
	}
	return list.CheckTicketSeats(access.OwnGuests[0])
}

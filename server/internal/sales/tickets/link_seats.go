package tickets

import (
	"gorm.io/gorm"
)

// checkBuyerSeat refuses a buyer who came through an invite link, declined, and finds that link full.
func (s *Service) checkBuyerSeat(tx *gorm.DB, access buyerAccess) error {
	// One entry with a seat is enough, because a family can share a contact.
	for _, entry := range access.ownGuests {
		if !entry.NeedsLinkSeat() {
			return nil
		}
	}
	if len(access.ownGuests) == 0 {
		return nil
	}
	list, err := s.Guests.LockList(tx, access.event.ID)
	if err != nil {
		return err
	}
	return list.CheckTicketSeats(access.ownGuests[0])
}

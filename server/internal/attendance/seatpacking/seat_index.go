package seatpacking

import "math/bits"

// seatIndex finds the first table with enough free seats in O(log n). It is a segment tree: the root
// is node 1, each node holds the maximum of its two children, and the second half holds the tables.
type seatIndex []int

func newSeatIndex(tableCount int) seatIndex {
	leafCount := 1 << bits.Len(uint(tableCount))
	return make(seatIndex, 2*leafCount)
}

func (s seatIndex) getMostSeats() int {
	return s[1]
}

func (s seatIndex) setSeats(tableIndex, seatCount int) {
	node := len(s)/2 + tableIndex
	s[node] = seatCount
	for node /= 2; node > 0; node /= 2 {
		s[node] = max(s[2*node], s[2*node+1])
	}
}

// findFirst needs a positive minSeatCount, because a table that is not in the index has 0 seats.
func (s seatIndex) findFirst(minSeatCount int) (tableIndex int, isFound bool) {
	if s.getMostSeats() < minSeatCount {
		return 0, false
	}
	node := 1
	for node < len(s)/2 {
		node *= 2
		if s[node] < minSeatCount {
			node++
		}
	}
	return node - len(s)/2, true
}

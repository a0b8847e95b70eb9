package seatpacking

// partyQueue holds parties that wait for a table.
type partyQueue struct {
	groupName     string
	partiesBySize map[int][]Party
	peopleCount   int
}

func newPartyQueue(groupName string, parties []Party) *partyQueue {
	queue := &partyQueue{groupName: groupName, partiesBySize: map[int][]Party{}}
	for _, party := range parties {
		queue.partiesBySize[party.Size] = append(queue.partiesBySize[party.Size], party)
		queue.peopleCount += party.Size
	}
	return queue
}

// takeParties removes the largest party that fits seatCount seats, and the parties that best fill the rest.
func (q *partyQueue) takeParties(seatCount int) []Party {
	sizes := q.listFittingSizes(seatCount)
	if len(sizes) == 0 {
		return nil
	}
	var taken []Party
	for _, size := range append(findBestSubset(sizes[1:], seatCount-sizes[0]), sizes[0]) {
		taken = append(taken, q.partiesBySize[size][0])
		q.partiesBySize[size] = q.partiesBySize[size][1:]
		q.peopleCount -= size
	}
	return taken
}

// listFittingSizes returns the waiting sizes in descending order, each at most as often as it fits seatCount.
func (q *partyQueue) listFittingSizes(seatCount int) []int {
	var sizes []int
	for size := min(seatCount, q.peopleCount); size > 0; size-- {
		for range min(len(q.partiesBySize[size]), seatCount/size) {
			sizes = append(sizes, size)
		}
	}
	return sizes
}

// findBestSubset returns the subset of sizes with the largest sum up to maxSum. It prefers
// the earliest sizes, so the small parties remain for the gaps at later tables.
func findBestSubset(sizes []int, maxSum int) []int {
	// lastSizeBySum[sum] is the size that first completed sum, or 0 while sum is unreachable.
	lastSizeBySum := make([]int, maxSum+1)
	bestSum := 0
	for _, size := range sizes {
		for sum := maxSum; sum >= size && bestSum < maxSum; sum-- {
			if lastSizeBySum[sum] == 0 && (sum == size || lastSizeBySum[sum-size] != 0) {
				lastSizeBySum[sum], bestSum = size, max(bestSum, sum)
			}
		}
	}
	var subset []int
	for sum := bestSum; sum > 0; sum -= lastSizeBySum[sum] {
		subset = append(subset, lastSizeBySum[sum])
	}
	return subset
}

package apiclient

import "sync"

// CountConcurrentStatuses sends requestCount requests at once and counts their responses by status.
func CountConcurrentStatuses(requestCount int, sendRequest func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = sendRequest(index).Status })
	}
	requests.Wait()

	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}

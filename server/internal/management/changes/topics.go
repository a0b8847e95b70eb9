// Package changes streams the names of the topics that change to an event's host and staff,
// and the changed guests to those who scan.
package changes

import (
	"maps"
	"slices"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// permissionByTopic holds the permission that a role needs to learn of a topic's changes.
// The gift book names funds and rounds, which belong to TopicRegistry and TopicSpray.
var permissionByTopic = map[api.Topic]api.Permission{
	api.TopicAnnouncements: api.PermissionManageGuests,
	api.TopicCheckins:      api.PermissionScanPasses,
	api.TopicCollection:    api.PermissionScanPasses,
	api.TopicEvent:         api.PermissionViewEvent,
	api.TopicGifts:         api.PermissionViewGiftBook,
	api.TopicGuests:        api.PermissionScanPasses,
	api.TopicRegistry:      api.PermissionViewGiftBook,
	api.TopicShop:          api.PermissionManageOrders,
	api.TopicSpray:         api.PermissionViewGiftBook,
	api.TopicStaff:         api.PermissionManageStaff,
	api.TopicTickets:       api.PermissionManageTickets,
	api.TopicVendors:       api.PermissionMarkVendors,
	api.TopicWallet:        api.PermissionViewWallet,
}

var allTopics = slices.Sorted(maps.Keys(permissionByTopic))

// filterTopics returns those of topics that role may learn of, sorted.
func filterTopics(topics []api.Topic, role api.Role) []api.Topic {
	// A member who cannot see the staff list reads their own responsibility with the event.
	if slices.Contains(topics, api.TopicStaff) && !events.HasPermission(role, permissionByTopic[api.TopicStaff]) {
		topics = append([]api.Topic{api.TopicEvent}, topics...)
	}
	return slices.DeleteFunc(slices.Clone(allTopics), func(topic api.Topic) bool {
		return !slices.Contains(topics, topic) || !events.HasPermission(role, permissionByTopic[topic])
	})
}

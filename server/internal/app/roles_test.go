package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// eventOperations lists which roles may call each operation on an event.
var eventOperations = []struct {
	allowedRoles []api.Role
	operationIDs []string
}{
	{[]api.Role{api.RoleHost}, []string{
		"RequestPayout", "CloseWallet", "SetBankAccount", "ResolveBankAccount", "GetHandover", "OfferHandover", "CancelHandover",
	}},
	{[]api.Role{api.RoleHost, api.RoleCoHost}, []string{
		"UpdateEvent", "DeleteEvent", "PublishEvent", "StartEvent", "EndEvent", "PreviewCancellation", "CancelEvent",
		"ListStaff", "AddStaff", "UpdateStaff", "RemoveStaff", "CreateGateCode",
		"ListGuests", "ListGuestIds", "GetGuestCounts", "AddGuest", "UpdateGuest", "RemoveGuest", "RemoveGuests", "AssignGuestTable",
		"ImportGuests", "ExportGuests", "ListGuestGroups", "RenameGuestGroup",
		"ListQuestions", "CreateQuestion", "UpdateQuestion", "RemoveQuestion", "ListAnswers", "GetAnswerTotals",
		"ListSubEvents", "CreateSubEvent", "UpdateSubEvent", "RemoveSubEvent", "SetSubEventGuests",
		"ListTables", "CreateTables", "UpdateTable", "RemoveTable", "SeatGuests",
		"GetSeatingPlan", "AutoAssignTables", "UndoSeatingRun", "SignGuestListLink",
		"SendInvitations", "GetInvitationProgress", "CreateWhatsAppLink", "PrintAccessCards", "ListAnnouncements", "SendAnnouncement",
		"UpdateAnnouncement", "CancelAnnouncement", "PreviewAnnouncement", "MeasureAnnouncement",
		"ListAnnouncementAudience", "GetUpcomingMessages", "SetReminder",
		"StartInvitationQueue", "GetWhatsAppQueue", "UpdateWhatsAppQueue", "ListQueueEntries", "SetQueueEntryStatus",
		"ReissueGuest", "ListNoticeBatches", "GetMessageCounts", "ListMessageOutcomes", "RetryMessages",
		"ListScannerDevices", "DismissScannerDevice", "ListScanConflicts", "CreateCheckpoint", "UpdateCheckpoint", "RemoveCheckpoint",
		"ListInviteLinks", "CreateInviteLink", "UpdateInviteLink", "ReplaceInviteLink", "RemoveInviteLink", "GetStoryPicture",
		"GetSprayConfig", "UpdateSprayConfig", "ReplaceSprayLink", "SignTableCardsLink", "UpdateGift", "ListHiddenNames", "SetNameHidden",
		"ListRounds", "CreateRound", "UpdateRound", "RemoveRound", "StartRound", "EndRound", "GetMcLink", "IssueMcLink", "RevokeMcLink",
		"GetTransferAccount", "UpdateTransferAccount", "CloseTransferAccount",
		"ListDiscountCodes", "CreateDiscountCode", "UpdateDiscountCode", "RemoveDiscountCode", "IssueComplimentaryTickets",
		"ListTicketTiers", "CreateTicketTier", "UpdateTicketTier", "RemoveTicketTier", "ListTickets", "GetTicketSales", "RefundTicket",
		"UpdateShopSettings", "CreateProduct", "UpdateProduct", "RemoveProduct", "PreviewShopRefund", "RefundShopOrder",
		"GetRegistry", "CreateFund", "UpdateFund", "RemoveFund",
		"CreateRegistryItem", "UpdateRegistryItem", "RemoveRegistryItem",
		"CreateVendor", "UpdateVendor", "RemoveVendor",
		"TransferTicket", "PreviewTicketRefund", "RetryRefund", "StartTopUp",
		"GetThankYouQueue", "UpdateThankYouQueue", "ListThankYous", "GetThankYou", "SetThankYouStatus",
		"GetDashboard", "GetCommandCenter", "GetAnalytics",
	}},
	{[]api.Role{api.RoleHost, api.RoleCoHost, api.RoleTreasurer}, []string{
		"GetWallet", "ListTransactions", "ExportStatement", "ExportGiftList", "ListOwedRefunds", "SignClosingAccountLink",
		"ListGifts", "GetGiftTotals", "GetGiftOptions", "SuggestGivers", "RecordGift", "VoidGift",
		"GetShopSettings", "ListProducts", "GetShopTotals", "GetShopQuantities", "ListShopOrders", "GetShopOrder", "AddShopOrder",
		"RecordOrderHandBack",
		"RecordOrderPayment", "VoidOrderPayment", "CancelShopOrder", "MarkOrderCollected", "UndoOrderCollection", "ListCollectionConflicts",
		"DismissCollectionConflict", "ReplaceCollectionCode",
		"PreviewShopReminders", "RemindOwingOrders", "RemindShopOrder", "ExportShopOrders",
		"ListPledges", "GetPledgeTotals", "GetPledge", "CreatePledge", "UpdatePledge", "RemovePledge",
		"ReplacePledgeLink", "RemindPledge", "RemindOpenPledges", "ExportPledges",
	}},
	{[]api.Role{api.RoleHost, api.RoleCoHost, api.RoleChecker}, []string{"GetScannerList", "GetScannerOrders", "SyncCheckIns", "GetHostContact", "ListCheckpoints"}},
	{[]api.Role{api.RoleHost, api.RoleCoHost, api.RoleVendorManager}, []string{
		"ListVendors", "GetVendorTotals", "MarkVendorArrived", "UndoVendorArrival",
	}},
	{[]api.Role{api.RoleHost, api.RoleCoHost, api.RoleChecker, api.RoleVendorManager, api.RoleTreasurer}, []string{"StreamChanges"}},
	{[]api.Role{api.RoleHost, api.RoleCoHost, api.RoleChecker, api.RoleVendorManager, api.RoleTreasurer, api.RoleGuest}, []string{"GetEvent", "ReportEvent"}},
}

// sessionOperations need a session and no role: they concern the caller or public events.
var sessionOperations = []string{
	"SignOut", "GetProfile", "UpdateProfile", "AddContact", "VerifyFreshCode", "DeleteAccount", "ListBlockedHosts", "UnblockHost", "UploadImage",
	"ListEvents", "CreateEvent", "ListInvitations", "DiscoverEvents", "GetPublicEvent", "RequestAttendance", "ListBanks", "ListOwnPayments",
	"ListReceivedOffers", "GetReceivedOffer", "AcceptHandover",
}

func findAllowedRoles(operationID string) []api.Role {
	for _, entry := range eventOperations {
		if slices.Contains(entry.operationIDs, operationID) {
			return entry.allowedRoles
		}
	}
	return nil
}

func listEventRequests(t *testing.T, f testserver.EventFixture) []sampleRequest {
	return slices.DeleteFunc(listSampleRequests(t, f.Event.ID), func(request sampleRequest) bool {
		return findAllowedRoles(request.OperationID) == nil
	})
}

// classifyAccess counts any refusal after authorization, such as an unknown guest id, as allowed.
func classifyAccess(response apiclient.Response) string {
	switch {
	case response.Status == http.StatusForbidden:
		return "forbidden"
	case response.Status == http.StatusNotFound && strings.Contains(string(response.Body), "this event"):
		return "hidden"
	case response.Status == http.StatusUnauthorized || response.Status >= http.StatusInternalServerError:
		return http.StatusText(response.Status)
	default:
		return "allowed"
	}
}

func TestEveryAuthenticatedOperationHasOneEntry(t *testing.T) {
	t.Parallel()
	listedIDs := slices.Clone(sessionOperations)
	for _, entry := range eventOperations {
		listedIDs = append(listedIDs, entry.operationIDs...)
	}

	var authenticatedIDs []string
	for _, request := range listSampleRequests(t, uuid.New()) {
		if request.requiresSession() {
			authenticatedIDs = append(authenticatedIDs, request.OperationID)
		}
	}

	assert.ElementsMatch(t, authenticatedIDs, listedIDs)
}

func TestEveryAuthenticatedOperationRefusesARequestWithoutASession(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, request := range listSampleRequests(t, f.Event.ID) {
		if request.requiresSession() {
			assert.Equal(t, http.StatusUnauthorized, request.send(f.Public).Status, request.OperationID)
		}
	}
}

func TestEveryEventOperationAllowsOnlyItsRoles(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	accounts := map[api.Role]apiclient.Account{
		api.RoleHost:          f.Host,
		api.RoleCoHost:        f.CreateStaff(api.StaffRoleCoHost),
		api.RoleChecker:       f.CreateStaff(api.StaffRoleChecker),
		api.RoleVendorManager: f.CreateStaff(api.StaffRoleVendorManager),
		api.RoleTreasurer:     f.CreateStaff(api.StaffRoleTreasurer),
		api.RoleGuest:         f.CreateAccount(),
	}
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": accounts[api.RoleGuest].User.Phone})

	for _, request := range listEventRequests(t, f) {
		for role, account := range accounts {
			expected := "forbidden"
			if slices.Contains(findAllowedRoles(request.OperationID), role) {
				expected = "allowed"
			}
			assert.Equal(t, expected, classifyAccess(request.send(account.Client)), "%s as %s", request.OperationID, role)
		}
	}
}

func TestEveryEventOperationHidesAPrivateEventFromAnUnrelatedUser(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	unrelatedUser := f.CreateAccount()

	for _, request := range listEventRequests(t, f) {
		assert.Equal(t, "hidden", classifyAccess(request.send(unrelatedUser.Client)), request.OperationID)
	}
}

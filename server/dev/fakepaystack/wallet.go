package fakepaystack

// The routes of banks, transfers and settlements, for InjectFault and CountRequests.
const (
	RouteListBanks               = "GET /bank"
	RouteResolveAccount          = "GET /bank/resolve"
	RouteCreateRecipient         = "POST /transferrecipient"
	RouteCreateTransfer          = "POST /transfer"
	RouteVerifyTransfer          = "GET /transfer/verify/{reference}"
	RouteListSettlements         = "GET /settlement"
	RouteListSettledTransactions = "GET /settlement/{id}/transactions"
)

const (
	initialBalanceKobo = 1_000_000_000_000
	defaultMaxPageSize = 100
)

// walletState holds transfers and settlements.
type walletState struct {
	balanceKobo int64
	transfers   []*Transfer
	// heldTransferStatus is empty while transfers finish by themselves.
	heldTransferStatus string
	// settlements is newest first.
	settlements []*settlement
	// settledCount is the number of paidTransactions that belong to a settlement.
	settledCount int
	maxPageSize  int
}

func (s *Server) registerWalletRoutes() {
	s.wallet = walletState{balanceKobo: initialBalanceKobo, maxPageSize: defaultMaxPageSize}
	s.registerAPIRoute(RouteListBanks, listBanks)
	s.registerAPIRoute(RouteResolveAccount, resolveAccount)
	s.registerAPIRoute(RouteCreateRecipient, createRecipient)
	s.registerAPIRoute(RouteCreateTransfer, s.createTransfer)
	s.registerAPIRoute(RouteVerifyTransfer, s.verifyTransfer)
	s.registerAPIRoute(RouteListSettlements, s.listSettlements)
	s.registerAPIRoute(RouteListSettledTransactions, s.listSettledTransactions)
	s.HandleFunc("POST /controls/settle", s.handleSettleControl)
	s.HandleFunc("POST /controls/dispute", s.handleDisputeControl)
}

package fakepaystack

// walletState holds recipients, transfers and settlements.
type walletState struct{}

func (s *Server) registerWalletRoutes() {
	s.wallet = walletState{}
}

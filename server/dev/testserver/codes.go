package testserver

// WaitForCodeDeliveries returns when an in-process server has sent or dropped every requested code.
func (s *Server) WaitForCodeDeliveries() {
	s.app.WaitForCodeDeliveries()
}

package wallet

// Handler serves the operations of openapi/wallet.yaml.
type Handler struct{ Service *Service }

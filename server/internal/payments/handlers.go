package payments

// Handler serves the operations of openapi/payments.yaml.
type Handler struct{ Service *Service }

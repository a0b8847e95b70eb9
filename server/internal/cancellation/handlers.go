package cancellation

// Handler serves the operations of openapi/cancellation.yaml.
type Handler struct{ Service *Service }

package guests

// Handler serves the operations of openapi/guests.yaml.
type Handler struct{ Service *Service }

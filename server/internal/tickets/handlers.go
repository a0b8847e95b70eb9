package tickets

// Handler serves the operations of openapi/tickets.yaml.
type Handler struct{ Service *Service }

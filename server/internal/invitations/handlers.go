package invitations

// Handler serves the operations of openapi/invitations.yaml.
type Handler struct{ Service *Service }

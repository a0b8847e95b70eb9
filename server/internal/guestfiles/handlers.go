package guestfiles

// Handler serves the operations of openapi/guestfiles.yaml.
type Handler struct{ Service *Service }

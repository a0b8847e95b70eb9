package sprays

// Handler serves the operations of openapi/sprays.yaml.
type Handler struct{ Service *Service }

package registry

// Handler serves the operations of openapi/registry.yaml.
type Handler struct{ Service *Service }

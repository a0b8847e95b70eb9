package gifts

// Handler serves the operations of openapi/gifts.yaml.
type Handler struct{ Service *Service }

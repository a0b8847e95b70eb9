package checkins

// Handler serves the operations of openapi/checkins.yaml.
type Handler struct{ Service *Service }

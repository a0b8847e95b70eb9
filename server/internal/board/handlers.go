package board

// Handler serves the operations of openapi/board.yaml.
type Handler struct{ Service *Service }

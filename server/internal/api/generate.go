package api

//go:generate go run ariya/tools/bundleopenapi ../../openapi ../../openapi.yaml
//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

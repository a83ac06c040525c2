// Package aaspaas holds the code generation commands of the server.
package aaspaas

//go:generate go tool -modfile=tools/generate/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/generate/go.mod sqlc generate

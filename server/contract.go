// Package server embeds the API contract, which validates requests at run time and responses in tests.
package server

import _ "embed"

// Contract is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte

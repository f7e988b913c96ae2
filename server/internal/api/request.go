package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"reflect"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"faintwave.app/server"
)

var uuidFormat = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))

var loadSchemas = sync.OnceValues(func() (openapi3.Schemas, error) {
	contract, err := openapi3.NewLoader().LoadFromData(server.Contract)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	schemas := contract.Components.Schemas
	// Spots are validated one by one, so that an invalid spot does not reject its batch.
	schemas["SpotBatchRequest"].Value.Properties["spots"].Value.Items = nil
	return schemas, nil
})

// Decode validates body against the contract's schema named like T and returns it as a T.
func Decode[T any](body []byte) (T, error) {
	var request T
	schemas, err := loadSchemas()
	if err != nil {
		return request, err
	}
	schema := schemas[reflect.TypeFor[T]().Name()].Value

	var properties map[string]any
	if err := json.Unmarshal(body, &properties); err != nil {
		return request, newRequestError("body must be a JSON object")
	}
	// encoding/json ignores the case of keys, so an unvalidated "CALL" could otherwise replace "call".
	maps.DeleteFunc(properties, func(name string, _ any) bool { return schema.Properties[name] == nil })
	if err := schema.VisitJSON(properties, uuidFormat); err != nil {
		return request, convertSchemaError(err)
	}

	validBody, err := json.Marshal(properties)
	if err != nil {
		return request, err
	}
	if err := json.Unmarshal(validBody, &request); err != nil {
		return request, newRequestError(err.Error())
	}
	return request, nil
}

// convertSchemaError keeps only the property and the reason: the full text quotes the value, which may be a password.
func convertSchemaError(err error) error {
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return newRequestError("body does not match the schema")
	}
	return NewFieldError(strings.Join(schemaErr.JSONPointer(), "."), schemaErr.Reason)
}

func newRequestError(message string) error {
	return NewError(http.StatusBadRequest, ErrorCodeInvalidRequest, message)
}

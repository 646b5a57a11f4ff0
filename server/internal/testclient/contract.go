package testclient

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3filter.RegisterBodyDecoder("application/x-ndjson", openapi3filter.FileBodyDecoder)
	_, sourcePath, _, _ := runtime.Caller(0)
	return openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "..", "..", "openapi.yaml"))
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// validateResponse fails the test unless openapi.yaml allows response for request.
func validateResponse(tb testing.TB, request *http.Request, response Response) {
	tb.Helper()
	router, err := loadRouter()
	require.NoError(tb, err)
	route, _, err := router.FindRoute(request)
	require.NoError(tb, err)
	require.NoError(tb, openapi3filter.ValidateResponse(tb.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
}

// decodeValidJSON fails the test unless data matches the schema named schemaName.
func decodeValidJSON[T any](tb testing.TB, schemaName string, data []byte) T {
	tb.Helper()
	contract, err := loadContract()
	require.NoError(tb, err)
	require.NoError(tb, contract.Components.Schemas[schemaName].Value.VisitJSON(decodeJSON[any](tb, data)))
	return decodeJSON[T](tb, data)
}

func decodeJSON[T any](tb testing.TB, data []byte) T {
	tb.Helper()
	var value T
	require.NoError(tb, json.Unmarshal(data, &value))
	return value
}

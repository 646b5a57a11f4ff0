package httpserver_test

import (
	"bytes"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"kolkehila.app/server/internal/httpserver"
	"kolkehila.app/server/internal/testclient"
)

// The peer address of every request that fiber.App.Test sends.
const peerAddress = "0.0.0.0"

func newApp(trustedProxies ...string) (*fiber.App, *bytes.Buffer) {
	logOutput := &bytes.Buffer{}
	app := httpserver.NewApp(slog.New(slog.NewTextHandler(logOutput, nil)), trustedProxies)
	app.Get("/error", func(*fiber.Ctx) error { return errors.New("internal detail") })
	app.Get("/panic", func(*fiber.Ctx) error { panic("internal detail") })
	app.All("/:section/:token", func(c *fiber.Ctx) error { return c.SendString(c.IP()) })
	return app, logOutput
}

func sendRequest(t *testing.T, app *fiber.App, method, path string, bodySizeBytes int) (testclient.Response, error) {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, path, strings.NewReader(strings.Repeat("a", bodySizeBytes)))
	request.Header.Set("X-Real-IP", "127.0.0.9")
	response, err := app.Test(request, -1)
	if err != nil {
		return testclient.Response{}, err
	}
	body, err := io.ReadAll(response.Body)
	return testclient.Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}, errors.Join(err, response.Body.Close())
}

func getResponse(t *testing.T, app *fiber.App, path string) testclient.Response {
	t.Helper()
	response, err := sendRequest(t, app, http.MethodGet, path, 0)
	require.NoError(t, err)
	return response
}

func TestAFailureIsLoggedButNotSentToTheClient(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/error", "/panic"} {
		app, logOutput := newApp()

		response := getResponse(t, app, path)

		assert.JSONEq(t, `{"message": "Internal Server Error"}`, string(response.Body), path)
		assert.Regexp(t, `status=500 .* error="internal detail"`, logOutput.String(), path)
	}
}

func TestTheRequestLogHoldsNoPathQueryOrAddress(t *testing.T) {
	t.Parallel()
	app, logOutput := newApp(peerAddress)

	getResponse(t, app, "/reset/secret?name=Rosenfeld")

	assert.Regexp(t, `^time=\S+ level=INFO msg=request method=GET route=/:section/:token status=200 duration_ms=\d+\n$`, logOutput.String())
}

func TestResponsesForbidIndexing(t *testing.T) {
	t.Parallel()
	app, _ := newApp()

	for _, path := range []string{"/communities/monsey", "/error", "/unknown"} {
		assert.Equal(t, "noindex", getResponse(t, app, path).Header.Get("X-Robots-Tag"), path)
	}
}

func TestTheClientAddressComesFromATrustedProxy(t *testing.T) {
	t.Parallel()
	app, _ := newApp(peerAddress)

	assert.Equal(t, "127.0.0.9", string(getResponse(t, app, "/console/sign-in").Body))
}

func TestAnUntrustedPeerCannotSetTheClientAddress(t *testing.T) {
	t.Parallel()
	app, _ := newApp()

	assert.Equal(t, peerAddress, string(getResponse(t, app, "/console/sign-in").Body))
}

func TestALargeBodyIsRefused(t *testing.T) {
	t.Parallel()
	app, _ := newApp()

	_, err := sendRequest(t, app, http.MethodPost, "/communities/monsey", 2000)

	assert.ErrorIs(t, err, fasthttp.ErrBodyTooLarge)
}

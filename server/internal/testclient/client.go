// Package testclient calls the API from tests, and checks every response against openapi.yaml.
package testclient

import (
	"io"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/openapi"
)

// Timeout bounds every wait in a test. It is long because test machines can be overloaded.
const Timeout = 30 * time.Second

// Client fails the test on a transport error or on a response that openapi.yaml does not allow.
type Client struct {
	tb         testing.TB
	address    string
	httpClient *http.Client
}

// Response holds a complete HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// New returns a Client for the server at address, given as host:port.
func New(tb testing.TB, address string) *Client {
	httpClient := &http.Client{Timeout: Timeout, Transport: &http.Transport{DisableKeepAlives: true}}
	return &Client{tb: tb, address: address, httpClient: httpClient}
}

// Get requests path. Unless header sets Accept-Encoding, gzip is requested and decoded.
func (c *Client) Get(path string, header http.Header) Response {
	c.tb.Helper()
	httpResponse := c.StartRequest(path, header)
	defer func() { require.NoError(c.tb, httpResponse.Body.Close()) }()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.tb, err)

	response := Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	validateResponse(c.tb, httpResponse.Request, response)
	return response
}

// StartRequest returns once the response headers arrive. The caller closes the body.
func (c *Client) StartRequest(path string, header http.Header) *http.Response {
	c.tb.Helper()
	request, err := http.NewRequestWithContext(c.tb.Context(), http.MethodGet, "http://"+c.address+path, nil)
	require.NoError(c.tb, err)
	maps.Copy(request.Header, header)
	response, err := c.httpClient.Do(request)
	require.NoError(c.tb, err)
	return response
}

// ListCommunities returns the body of a successful GET /communities.
func (c *Client) ListCommunities() []openapi.Community {
	c.tb.Helper()
	return decodeJSON[[]openapi.Community](c.tb, c.getSuccessfulResponse("/communities").Body)
}

// ListNoticeIDs returns the ids, in order, of a successful GET /notices?<query>.
func (c *Client) ListNoticeIDs(query string) []string {
	c.tb.Helper()
	var noticeIDs []string
	for _, notice := range decodeJSON[[]openapi.Notice](c.tb, c.getSuccessfulResponse("/notices?"+query).Body) {
		noticeIDs = append(noticeIDs, notice.ID)
	}
	return noticeIDs
}

// DownloadDirectory fails the test unless the file is valid and matches its checksum header.
func (c *Client) DownloadDirectory(communityID string) Directory {
	c.tb.Helper()
	response := c.getSuccessfulResponse("/communities/" + communityID + "/directory")
	directory := ParseDirectory(c.tb, response.Body)
	require.Equal(c.tb, response.Header.Get("X-Checksum-Sha256"), directory.Checksum)
	return directory
}

func (c *Client) getSuccessfulResponse(path string) Response {
	c.tb.Helper()
	response := c.Get(path, nil)
	require.Equal(c.tb, http.StatusOK, response.StatusCode, "GET %s: %s", path, response.Body)
	return response
}

package console_test

import (
	"bytes"
	"context"
	"html"
	"io"
	"log/slog"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kolkehila.app/server/internal/account"
	"kolkehila.app/server/internal/console"
	"kolkehila.app/server/internal/httpserver"
	"kolkehila.app/server/internal/mail"
	"kolkehila.app/server/internal/testdatabase"
)

const (
	origin      = "https://directory.example.org"
	monseyPath  = "/console/communities/monsey"
	password    = "correct horse battery"
	jwtSecret   = "a test secret of at least 32 bytes"
	newPassword = "another long password"
)

var (
	csrfTokenPattern    = regexp.MustCompile(`name="csrf_token" value="([^"]+)"`)
	passwordLinkPattern = regexp.MustCompile(regexp.QuoteMeta(origin+"/console/set-password?token=") + `(\w+)`)
)

type recordingMailer struct {
	messages []mail.Message
	err      error
}

func (m *recordingMailer) Enqueue(_ context.Context, message mail.Message) error {
	m.messages = append(m.messages, message)
	return m.err
}

// fixture has the communities monsey and lakewood, with ten published listings each, and the
// accounts admin, monsey and lakewood at example.org.
type fixture struct {
	t   *testing.T
	db  *testdatabase.Database
	app *fiber.App
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, db: testdatabase.New(t)}
	f.addEditor(account.Editor{Name: "admin", IsAdministrator: true})
	for _, communityID := range []string{"monsey", "lakewood"} {
		f.db.AddPublishedCommunity(communityID, 10)
		f.addEditor(account.Editor{Name: communityID, CommunityIDs: []string{communityID}})
	}
	f.startReplica(nil)
	return f
}

func (f *fixture) addEditor(editor account.Editor) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	require.NoError(f.t, err)
	editor.ID, editor.Email, editor.PasswordHash = editor.Name, editor.Name+"@example.org", string(hash)
	require.NoError(f.t, account.NewStore(f.db.GORM).CreateEditor(f.t.Context(), &editor))
}

// startReplica sends all later requests to a new server on the same database.
func (f *fixture) startReplica(mailer console.Mailer) {
	logger := slog.New(slog.NewTextHandler(f.t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	handlers, err := console.New(console.Config{JWTSecret: jwtSecret, PublicURL: origin}, f.db.GORM, mailer, logger)
	require.NoError(f.t, err)
	f.app = httpserver.NewApp(logger, nil)
	handlers.Register(f.app)
}

func (f *fixture) queryText(query string) string {
	return testdatabase.QueryValue[string](f.db, query)
}

type response struct {
	status  int
	header  http.Header
	cookies []*http.Cookie
	body    string
}

func (r response) getLocation() string {
	return r.header.Get("Location")
}

// browser keeps cookies and does not follow redirects.
type browser struct {
	*fixture

	jar *cookiejar.Jar
}

func (f *fixture) openBrowser() *browser {
	jar, err := cookiejar.New(nil)
	require.NoError(f.t, err)
	return &browser{fixture: f, jar: jar}
}

func (f *fixture) signInAs(name string) *browser {
	b := f.openBrowser()
	require.Equal(f.t, "/console", b.signIn(name, password).getLocation())
	return b
}

func (b *browser) signIn(name, password string) response {
	return b.post("/console/sign-in", "email", name+"@example.org", "password", password)
}

func (b *browser) isSignedIn() bool {
	return b.get("/console").status == http.StatusOK
}

func (b *browser) send(method, path, contentType string, body io.Reader) response {
	request := httptest.NewRequestWithContext(b.t.Context(), method, path, body)
	request.Header.Set("Content-Type", contentType)
	address, err := url.Parse(origin + path)
	require.NoError(b.t, err)
	for _, cookie := range b.jar.Cookies(address) {
		request.AddCookie(cookie)
	}
	received, err := b.app.Test(request, -1)
	require.NoError(b.t, err)
	content, err := io.ReadAll(received.Body)
	require.NoError(b.t, err)
	require.NoError(b.t, received.Body.Close())
	b.jar.SetCookies(address, received.Cookies())
	return response{status: received.StatusCode, header: received.Header, cookies: received.Cookies(), body: string(content)}
}

func (b *browser) get(path string) response {
	return b.send(http.MethodGet, path, "", nil)
}

func (b *browser) fetchCSRFToken() string {
	return html.UnescapeString(csrfTokenPattern.FindStringSubmatch(b.get("/console/sign-in").body)[1])
}

// post sends a form with a valid CSRF token, unless namesAndValues has another.
func (b *browser) post(path string, namesAndValues ...string) response {
	values := url.Values{"csrf_token": {b.fetchCSRFToken()}}
	for index := 0; index < len(namesAndValues); index += 2 {
		values.Set(namesAndValues[index], namesAndValues[index+1])
	}
	return b.send(http.MethodPost, path, fiber.MIMEApplicationForm, strings.NewReader(values.Encode()))
}

// upload returns the path of the preview.
func (b *browser) upload(content string) string {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(b.t, writer.WriteField("csrf_token", b.fetchCSRFToken()))
	file, err := writer.CreateFormFile("file", "members.csv")
	require.NoError(b.t, err)
	_, err = io.WriteString(file, content)
	require.NoError(b.t, err)
	require.NoError(b.t, writer.Close())
	received := b.send(http.MethodPost, monseyPath+"/import", writer.FormDataContentType(), &body)
	require.Equal(b.t, http.StatusSeeOther, received.status)
	return received.getLocation()
}

// redeemLink sets newPassword through the link in text.
func (b *browser) redeemLink(text string) response {
	match := passwordLinkPattern.FindStringSubmatch(text)
	require.NotNil(b.t, match, "expected a password link")
	return b.post("/console/set-password", "token", match[1], "new_password", newPassword, "repeated_password", newPassword)
}

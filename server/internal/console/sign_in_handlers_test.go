package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/account"
)

func (f *fixture) openBrowserWithCookie(cookie *http.Cookie) *browser {
	address, err := url.Parse(origin)
	require.NoError(f.t, err)
	b := f.openBrowser()
	b.jar.SetCookies(address, []*http.Cookie{cookie})
	return b
}

func TestSignInSetsAnHTTPOnlySecureCookie(t *testing.T) {
	cookies := newFixture(t).openBrowser().signIn("MONSEY", password).cookies

	require.Len(t, cookies, 1)
	assert.True(t, cookies[0].HttpOnly)
	assert.True(t, cookies[0].Secure)
}

func TestSignInDoesNotTellAnUnknownAddressFromAWrongPassword(t *testing.T) {
	visitor := newFixture(t).openBrowser()

	for _, name := range []string{"monsey", "nobody"} {
		page := visitor.signIn(name, "wrong password")

		assert.Equal(t, http.StatusUnauthorized, page.status)
		assert.Contains(t, page.body, "The e-mail address or the password is wrong.")
	}
}

func TestSignInReturnsOnlyToAConsolePage(t *testing.T) {
	visitor := newFixture(t).openBrowser()

	for next, expected := range map[string]string{monseyPath + "/notices": monseyPath + "/notices", "//other.example": "/console"} {
		received := visitor.post("/console/sign-in", "email", "monsey@example.org", "password", password, "next", next)

		assert.Equal(t, expected, received.getLocation())
	}
}

func TestSignInIsThrottledAcrossReplicas(t *testing.T) {
	f := newFixture(t)
	for range account.MaxAttemptsPerClientAndAccount {
		f.openBrowser().signIn("monsey", "wrong password")
	}
	f.startReplica(nil)

	assert.Equal(t, http.StatusTooManyRequests, f.openBrowser().signIn("monsey", password).status)
}

func TestThrottlingEndsWithItsWindow(t *testing.T) {
	f := newFixture(t)
	for range account.MaxAttemptsPerClientAndAccount + 1 {
		f.openBrowser().signIn("monsey", "wrong password")
	}
	f.db.Exec("UPDATE attempt_counters SET expires_at = now()")

	assert.True(t, f.signInAs("monsey").isSignedIn())
}

func TestSuccessfulSignInsAreNotThrottled(t *testing.T) {
	f := newFixture(t)
	for range account.MaxAttemptsPerClientAndAccount {
		f.signInAs("monsey")
	}

	assert.True(t, f.signInAs("monsey").isSignedIn())
}

func TestATokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	f := newFixture(t)
	cookie := f.openBrowser().signIn("monsey", password).cookies[0]
	token, _, err := jwt.NewParser().ParseUnverified(cookie.Value, jwt.MapClaims{})
	require.NoError(t, err)

	cookie.Value, err = token.SignedString([]byte("another secret"))

	require.NoError(t, err)
	assert.False(t, f.openBrowserWithCookie(cookie).isSignedIn())
}

func TestALargeUploadAfterTheSessionExpiredLeadsToSignIn(t *testing.T) {
	f := newFixture(t)
	cookie, claims := f.openBrowser().signIn("monsey", password).cookies[0], jwt.MapClaims{}
	token, _, err := jwt.NewParser().ParseUnverified(cookie.Value, claims)
	require.NoError(t, err)
	claims["exp"] = time.Now().Add(-time.Hour).Unix()
	cookie.Value, err = token.SignedString([]byte(jwtSecret))
	require.NoError(t, err)

	location := f.openBrowserWithCookie(cookie).upload(strings.Repeat(" ", 2<<20))

	assert.Equal(t, "/console/sign-in?expired", location)
}

func TestSignOutRevokesACopyOfTheCookie(t *testing.T) {
	f := newFixture(t)
	editor := f.openBrowser()
	copied := f.openBrowserWithCookie(editor.signIn("monsey", password).cookies[0])
	require.True(t, copied.isSignedIn())

	editor.post("/console/sign-out")

	assert.False(t, copied.isSignedIn())
}

func TestChangingAPasswordEndsOtherSignIns(t *testing.T) {
	f := newFixture(t)
	office, home := f.signInAs("monsey"), f.signInAs("monsey")

	office.post("/console/account", "current_password", password, "new_password", newPassword, "repeated_password", newPassword)

	assert.False(t, home.isSignedIn())
	assert.True(t, office.isSignedIn())
}

func TestChangingAPasswordRequiresTheCurrentOne(t *testing.T) {
	page := newFixture(t).signInAs("monsey").
		post("/console/account", "current_password", "wrong", "new_password", newPassword, "repeated_password", newPassword)

	assert.Contains(t, page.body, "This is not your current password.")
}

func TestAShortPasswordIsRefused(t *testing.T) {
	page := newFixture(t).signInAs("monsey").
		post("/console/account", "current_password", password, "new_password", "short", "repeated_password", "short")

	assert.Equal(t, http.StatusUnprocessableEntity, page.status)
}

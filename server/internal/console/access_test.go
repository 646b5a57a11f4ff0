package console_test

import (
	"net/http"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var publicPaths = []string{"/console/sign-in", "/console/forgot-password", "/console/set-password"}

type route struct{ method, pattern, path string }

// listProtectedRoutes reads the app's route table, so a new route is tested without being listed
// here. Each path names rows that exist in Monsey.
func (f *fixture) listProtectedRoutes(isIncluded func(pattern string) bool) []route {
	f.db.AddNotice("monsey", "notice-1")
	fillParameters := strings.NewReplacer(
		":communityID", "monsey", ":listingID", "monsey-1", ":noticeID", "notice-1", ":editorID", "monsey",
		":uploadID", path.Base(f.signInAs("monsey").upload("name,phone\nDovid,8455550101")))

	var routes []route
	for _, registered := range f.app.GetRoutes(true) {
		if registered.Method != http.MethodHead && !slices.Contains(publicPaths, registered.Path) && isIncluded(registered.Path) {
			routes = append(routes, route{registered.Method, registered.Path, fillParameters.Replace(registered.Path)})
		}
	}
	require.NotEmpty(f.t, routes)
	return routes
}

func (b *browser) request(target route) response {
	if target.method == http.MethodGet {
		return b.get(target.path)
	}
	return b.post(target.path)
}

func isCommunityRoute(pattern string) bool {
	return strings.Contains(pattern, ":communityID")
}

func isAdministratorRoute(pattern string) bool {
	return strings.Contains(pattern, "/admin/") || strings.HasSuffix(pattern, "/settings")
}

func TestEveryRouteRefusesASignedOutVisitor(t *testing.T) {
	f := newFixture(t)
	visitor := f.openBrowser()

	for _, target := range f.listProtectedRoutes(func(string) bool { return true }) {
		t.Run(target.method+" "+target.pattern, func(t *testing.T) {
			assert.Contains(t, visitor.request(target).getLocation(), "/console/sign-in?")
		})
	}
}

func TestEveryCommunityRouteRefusesAnotherCommunitysEditor(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("lakewood")

	for _, target := range f.listProtectedRoutes(isCommunityRoute) {
		t.Run(target.method+" "+target.pattern, func(t *testing.T) {
			assert.Equal(t, http.StatusNotFound, editor.request(target).status)
		})
	}
}

func TestARowCannotBeReachedThroughAnotherCommunitysPath(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("lakewood")

	for _, target := range f.listProtectedRoutes(func(pattern string) bool { return strings.Count(pattern, ":") == 2 }) {
		t.Run(target.method+" "+target.pattern, func(t *testing.T) {
			target.path = strings.Replace(target.path, monseyPath, "/console/communities/lakewood", 1)

			assert.Equal(t, http.StatusNotFound, editor.request(target).status)
		})
	}
}

func TestEveryAdministratorRouteRefusesAnEditor(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")

	for _, target := range f.listProtectedRoutes(isAdministratorRoute) {
		t.Run(target.method+" "+target.pattern, func(t *testing.T) {
			assert.Equal(t, http.StatusForbidden, editor.request(target).status)
		})
	}
}

func TestEveryPageOpensForAnAdministrator(t *testing.T) {
	f := newFixture(t)
	administrator := f.signInAs("admin")

	for _, target := range f.listProtectedRoutes(func(string) bool { return true }) {
		if target.method == http.MethodGet {
			assert.Equal(t, http.StatusOK, administrator.request(target).status, target.pattern)
		}
	}
}

func TestEveryWriteRefusesAnotherSessionsCSRFToken(t *testing.T) {
	f := newFixture(t)
	administrator, otherToken := f.signInAs("admin"), f.signInAs("admin").fetchCSRFToken()

	for _, registered := range f.app.GetRoutes(true) {
		if registered.Method == http.MethodPost {
			assert.Equal(t, http.StatusForbidden, administrator.post(registered.Path, "csrf_token", otherToken).status, registered.Path)
		}
	}
}

func TestAnEditorSeesOnlyTheirCommunities(t *testing.T) {
	page := newFixture(t).signInAs("monsey").get("/console")

	assert.Contains(t, page.body, "Monsey")
	assert.NotContains(t, page.body, "Lakewood")
}

func TestAnInternalErrorShowsNoDetail(t *testing.T) {
	f := newFixture(t)
	f.db.Exec("DROP TABLE notices CASCADE")

	page := f.signInAs("monsey").get(monseyPath + "/notices")

	assert.Equal(t, http.StatusInternalServerError, page.status)
	assert.NotContains(t, page.body, "SQLSTATE")
}

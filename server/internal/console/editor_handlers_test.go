package console_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f *fixture) inviteRivka() response {
	return f.signInAs("admin").
		post("/console/admin/editors/new", "name", "Rivka", "email", "Rivka@example.org", "communities", "monsey")
}

func TestAnInvitationLinkGivesAccessToTheChosenCommunity(t *testing.T) {
	f := newFixture(t)
	invitee := f.openBrowser()

	invitee.redeemLink(f.inviteRivka().body)

	assert.Equal(t, http.StatusOK, invitee.get(monseyPath+"/listings").status)
}

func TestAnInvitedEditorCannotSignInWithAnEmptyPassword(t *testing.T) {
	f := newFixture(t)
	f.inviteRivka()

	assert.Equal(t, http.StatusUnauthorized, f.openBrowser().signIn("rivka", "").status)
}

func TestAnAddressCanBeInvitedOnlyOnce(t *testing.T) {
	f := newFixture(t)
	f.inviteRivka()

	assert.Contains(t, f.inviteRivka().body, "This address already has an account.")
}

func TestALinkWorksOnce(t *testing.T) {
	f := newFixture(t)
	invitation := f.inviteRivka().body
	f.openBrowser().redeemLink(invitation)

	assert.Equal(t, http.StatusGone, f.openBrowser().redeemLink(invitation).status)
}

func TestALinkExpires(t *testing.T) {
	f := newFixture(t)
	invitation := f.inviteRivka().body
	f.db.Exec("UPDATE password_links SET expires_at = now()")

	assert.Equal(t, http.StatusGone, f.openBrowser().redeemLink(invitation).status)
}

func TestAnInvitationIsMailedAndNotShownWhenMailIsOn(t *testing.T) {
	f, mailer := newFixture(t), &recordingMailer{}
	f.startReplica(mailer)

	page := f.inviteRivka()

	require.Len(t, mailer.messages, 1)
	assert.Equal(t, "rivka@example.org", mailer.messages[0].To)
	assert.Regexp(t, passwordLinkPattern, mailer.messages[0].Body)
	assert.NotRegexp(t, passwordLinkPattern, page.body)
}

func TestAnInvitationIsShownWhenItCannotBeQueued(t *testing.T) {
	f := newFixture(t)
	f.startReplica(&recordingMailer{err: errors.New("connection refused")})

	assert.Regexp(t, passwordLinkPattern, f.inviteRivka().body)
}

func TestAMailedResetLinkEndsExistingSignIns(t *testing.T) {
	f, mailer := newFixture(t), &recordingMailer{}
	f.startReplica(mailer)
	editor := f.signInAs("monsey")
	f.openBrowser().post("/console/forgot-password", "email", "monsey@example.org")
	require.Len(t, mailer.messages, 1)

	f.openBrowser().redeemLink(mailer.messages[0].Body)

	assert.False(t, editor.isSignedIn())
}

func TestAResetRequestDoesNotRevealWhetherAnAddressHasAnAccount(t *testing.T) {
	f := newFixture(t)
	for _, queueErr := range []error{nil, errors.New("connection refused")} {
		f.startReplica(&recordingMailer{err: queueErr})

		known := f.openBrowser().post("/console/forgot-password", "email", "monsey@example.org")
		unknown := f.openBrowser().post("/console/forgot-password", "email", "nobody@example.org")

		assert.Equal(t, known.getLocation(), unknown.getLocation())
		assert.Equal(t, known.cookies, unknown.cookies)
	}
}

func TestDisablingAnEditorEndsTheirSignInsPermanently(t *testing.T) {
	f := newFixture(t)
	editor, administrator := f.signInAs("monsey"), f.signInAs("admin")

	administrator.post("/console/admin/editors/monsey/status", "status", "disabled")
	administrator.post("/console/admin/editors/monsey/status", "status", "enabled")

	assert.False(t, editor.isSignedIn())
}

func TestADisabledEditorCannotSignIn(t *testing.T) {
	f := newFixture(t)
	f.db.Exec("UPDATE editors SET is_disabled = true")

	assert.Equal(t, http.StatusUnauthorized, f.openBrowser().signIn("monsey", password).status)
}

func TestRemovingACommunityFromAnEditorTakesEffectAtOnce(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")

	f.signInAs("admin").post("/console/admin/editors/monsey", "name", "Baruch", "communities", "lakewood")

	assert.Equal(t, http.StatusNotFound, editor.get(monseyPath+"/listings").status)
}

func TestAnAdministratorCannotRemoveTheirOwnAccess(t *testing.T) {
	administrator := newFixture(t).signInAs("admin")

	administrator.post("/console/admin/editors/admin", "name", "Miriam", "role", "editor")
	administrator.post("/console/admin/editors/admin/status", "status", "disabled")

	assert.Equal(t, http.StatusOK, administrator.get("/console/admin/editors").status)
}

package gatecodes_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const usherName = "Blessing Udoh"

type codeFixture struct {
	testserver.EventFixture
	code api.GateCode
}

func startWithCode(t *testing.T) codeFixture {
	t.Helper()
	f := testserver.StartWithEvent(t)
	return codeFixture{EventFixture: f, code: f.Host.CreateGateCode(f.Event, nil)}
}

// createPhone returns a client that repeats one idempotency key.
func (f codeFixture) createPhone() apiclient.Client {
	return f.Public.WithHeader("Idempotency-Key", uuid.NewString())
}

func (f codeFixture) getRefusalCode() string {
	return f.Public.PostGateCodeClaim(f.code, "Tèmi Eze").RequireError(http.StatusConflict).Code
}

func previewCode(client apiclient.Client, code api.GateCode) api.GateCodePreview {
	return apiclient.Decode[api.GateCodePreview](client.Get(apiclient.BuildGateCodePath(code)))
}

func listStaff(f testserver.EventFixture) []api.StaffAssignment {
	return apiclient.Decode[api.StaffPage](f.Host.Get(f.BuildPath("/staff"))).Items
}

func fillStaff(t *testing.T, f testserver.EventFixture) {
	t.Helper()
	require.NoError(t, f.DB.Exec(`
		INSERT INTO staff_assignments (id, event_id, email, role, responsibility, created_at)
		SELECT gen_random_uuid(), ?, number || '@example.com', 'checker', '', now() FROM generate_series(1, 100) AS number`, f.Event.ID).Error)
}

func TestClaimListsTheUsherUnderStaff(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	f.Public.ClaimGateCode(f.code, "  Blessing   Udoh ")

	member := listStaff(f.EventFixture)[0]
	assert.Equal(t, []any{usherName, api.StaffRoleChecker, "Main gate", true}, []any{*member.DisplayName, member.Role, member.Responsibility, member.IsUsher})
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	f.Public.ClaimGateCode(f.code, usherName)

	assert.Equal(t, "gate_code_used", f.getRefusalCode())
}

func TestOneOfManyConcurrentClaimsSucceeds(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	actual := apiclient.CountConcurrentStatuses(12, func(int) apiclient.Response { return f.Public.PostGateCodeClaim(f.code, usherName) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 11}, actual)
	assert.Len(t, listStaff(f.EventFixture), 1)
}

func TestCodeWorksInItsLastSecond(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	f.Clock.Advance(10*time.Minute - time.Second)

	assert.Equal(t, http.StatusOK, f.Public.PostGateCodeClaim(f.code, usherName).Status)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	f.Clock.Advance(10 * time.Minute)

	assert.Equal(t, "gate_code_expired", f.getRefusalCode())
}

func TestRepeatedClaimReturnsTheSameSessionAfterExpiryAndWithAnotherName(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)
	phone := f.createPhone()
	first := phone.ClaimGateCode(f.code, usherName)
	f.Clock.Advance(time.Hour)

	second := phone.ClaimGateCode(f.code, "Blessing")

	assert.Equal(t, []string{first.Token, usherName}, []string{second.Token, second.User.DisplayName})
}

func TestClaimWithoutAKeyCannotBeRepeated(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)
	client := f.Public.WithoutHeader("Idempotency-Key")
	client.ClaimGateCode(f.code, usherName)

	assert.Equal(t, "gate_code_used", client.PostGateCodeClaim(f.code, usherName).RequireError(http.StatusConflict).Code)
}

func TestClaimCannotBeRepeatedAfterLeaving(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)
	phone := f.createPhone()

	phone.ClaimGateCode(f.code, usherName).Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, "gate_code_used", phone.PostGateCodeClaim(f.code, usherName).RequireError(http.StatusConflict).Code)
}

func TestBlankNameDoesNotUseTheCode(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	f.Public.PostGateCodeClaim(f.code, " ").RequireError(http.StatusBadRequest)

	assert.Equal(t, api.GateCodeStatusOpen, previewCode(f.Public, f.code).Status)
}

func TestCodeOfARemovedCoHostExpires(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)
	f.code = f.CreateStaff(api.StaffRoleCoHost).CreateGateCode(f.Event, nil)

	f.Host.Delete(f.BuildPath("/staff/" + listStaff(f.EventFixture)[0].ID.String())).RequireSuccess()

	assert.Equal(t, "gate_code_expired", f.getRefusalCode())
}

func TestCodeOfACancelledEventIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	f.CancelEvent()

	assert.Equal(t, "event_cancelled", f.getRefusalCode())
}

func TestClaimPastTheStaffLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	fillStaff(t, f.EventFixture)

	assert.Equal(t, "staff_limit", f.getRefusalCode())
}

func TestSignedInClaimantsAccountGainsNoRole(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)
	account := f.CreateAccount()

	account.ClaimGateCode(f.code, usherName)

	account.Get(f.BuildPath("/scanner")).RequireError(http.StatusNotFound)
}

func TestDraftHasNoGateCodes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := f.Host.PostGateCode(f.Host.CreateDraftEvent(nil), nil)

	assert.Equal(t, "event_draft", response.RequireError(http.StatusConflict).Code)
}

func TestCheckpointOfAnotherEventIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkpoint := f.Host.CreateCheckpoint(f.Host.CreatePublishedEvent(nil), nil)

	f.Host.PostGateCode(f.Event, apiclient.JSON{"checkpointId": checkpoint.ID}).RequireError(http.StatusNotFound)
}

func TestClaimNamesTheCodesCheckpoint(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkpoint := f.Host.CreateCheckpoint(f.Event, nil)
	code := f.Host.CreateGateCode(f.Event, apiclient.JSON{"checkpointId": checkpoint.ID})

	session := apiclient.Decode[api.UsherSession](f.Public.PostGateCodeClaim(code, usherName))

	assert.Equal(t, &checkpoint.ID, session.CheckpointID)
}

func TestRepeatedCreationReportsThatTheCodeIsUsed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	f.Public.ClaimGateCode(host.CreateGateCode(f.Event, nil), usherName)

	assert.Equal(t, api.GateCodeStatusUsed, host.CreateGateCode(f.Event, nil).Status)
}

func TestEventHasAtMost200UnexpiredCodes(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO gate_codes (id, event_id, token, gate_name, creator_id, expires_at)
		SELECT gen_random_uuid(), event_id, token || number, gate_name, creator_id, expires_at FROM gate_codes, generate_series(2, 200) AS number`).Error)

	f.Host.PostGateCode(f.Event, nil).RequireError(http.StatusTooManyRequests)
}

func TestPreviewTellsOnlyACheckerThatTheyCanAlreadyScan(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	assert.True(t, previewCode(f.CreateStaff(api.StaffRoleChecker).Client, f.code).CanAlreadyScan)
	assert.False(t, previewCode(f.CreateStaff(api.StaffRoleTreasurer).Client, f.code).CanAlreadyScan)
}

func TestSweepDeletesACodeADayAfterItsExpiry(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)
	f.Clock.Advance(25 * time.Hour)

	f.RunSweeps()

	assert.Zero(t, f.CountRows("gate_codes"))
}

package main

import (
	"context"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"clausemark/server/internal/store/storetest"
)

// newEnvironment returns a valid configuration on an empty schema.
func newEnvironment(t *testing.T) map[string]string {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":    storetest.CreateSchema(t),
		"TOKEN_SECRET":    "0123456789abcdef0123456789abcdef",
		"MEDIA_DIRECTORY": t.TempDir(),
		"LOG_LEVEL":       "error",
	}
	t.Setenv("TMPDIR", t.TempDir()) // Restores the variable, which serve sets.
	return environment
}

func newMigratedEnvironment(t *testing.T) map[string]string {
	t.Helper()
	environment := newEnvironment(t)
	_, err := runCommand(t.Context(), environment, "migrate")
	require.NoError(t, err)
	return environment
}

func runCommand(ctx context.Context, environment map[string]string, commandLine string) (string, error) {
	var output strings.Builder
	err := run(ctx, invocation{strings.Fields(commandLine), environment, &output})
	return output.String(), err
}

func queryStrings(t *testing.T, environment map[string]string, query string) []string {
	t.Helper()
	var values []string
	require.NoError(t, storetest.Open(t, environment["DATABASE_URL"]).DB.Raw(query).Scan(&values).Error)
	return values
}

// assignFreeAddresses sets each of variables to a distinct free loopback address.
func assignFreeAddresses(t *testing.T, environment map[string]string, variables ...string) {
	t.Helper()
	for _, variable := range variables {
		listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
		require.NoError(t, err)
		defer listener.Close()
		environment[variable] = listener.Addr().String()
	}
}

// getStatus returns 0 if the request fails.
func getStatus(ctx context.Context, url string) int {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, http.NoBody)
	if err != nil {
		return 0
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}

func TestInvalidCommandLinePrintsTheUsage(t *testing.T) {
	for _, commandLine := range []string{"", "company", "unknown", "migrate extra", "serve --port 1"} {
		_, err := runCommand(t.Context(), map[string]string{}, commandLine)

		require.ErrorContains(t, err, usage, commandLine)
	}
}

func TestServeRefusesMissingConfiguration(t *testing.T) {
	_, err := runCommand(t.Context(), map[string]string{"SPEECH_ENGINE": "unknown"}, "serve")

	require.ErrorContains(t, err, "TOKEN_SECRET")
	require.ErrorContains(t, err, "SPEECH_ENGINE")
}

func TestServeRefusesASchemaThatIsBehind(t *testing.T) {
	_, err := runCommand(t.Context(), newEnvironment(t), "serve")

	require.ErrorContains(t, err, "clausemark migrate")
}

func TestServeKeepsMetricsOnTheirOwnListener(t *testing.T) {
	environment := newMigratedEnvironment(t)
	assignFreeAddresses(t, environment, "LISTEN_ADDRESS", "METRICS_ADDRESS")
	apiURL, metricsURL := "http://"+environment["LISTEN_ADDRESS"], "http://"+environment["METRICS_ADDRESS"]
	ctx, shutDown := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() {
		_, err := runCommand(ctx, environment, "serve")
		result <- err
	}()

	require.Eventually(t, func() bool {
		return getStatus(ctx, apiURL+"/readyz") == http.StatusNoContent && getStatus(ctx, metricsURL+"/metrics") == http.StatusOK
	}, time.Minute, 10*time.Millisecond)

	require.Equal(t, http.StatusNotFound, getStatus(ctx, apiURL+"/metrics"))
	shutDown()
	require.NoError(t, <-result)
}

func TestCompanyCreateInvitesThePlannerAndCreatesNoAccount(t *testing.T) {
	environment := newMigratedEnvironment(t)

	output, err := runCommand(t.Context(), environment, "company create --name Plant --planner-email Planner@Example.com --language es")

	require.NoError(t, err)
	require.Contains(t, output, "Company code: "+queryStrings(t, environment, "SELECT code FROM companies")[0])
	require.Equal(t, []string{"planner@example.com planner es"}, queryStrings(t, environment,
		"SELECT concat_ws(' ', email, role, language) FROM invitations JOIN outbox ON subject_id = invitations.id"))
	require.Empty(t, queryStrings(t, environment, "SELECT email FROM users"))
}

func TestCompanyCreateWithInvalidInputCreatesNothing(t *testing.T) {
	environment := newMigratedEnvironment(t)

	for _, flags := range []string{
		"--name Plant", "--planner-email a@example.com", "--name Plant --planner-email a@example.com --language fr",
		"--name Plant --planner-email a@example.com --code a/b",
	} {
		_, err := runCommand(t.Context(), environment, "company create "+flags)
		require.Error(t, err, flags)
	}

	require.Empty(t, queryStrings(t, environment, "SELECT code FROM companies"))
}

func TestCompanyCodeIsUniqueInAnyLetterCase(t *testing.T) {
	environment := newMigratedEnvironment(t)
	_, err := runCommand(t.Context(), environment, "company create --name A --planner-email a@example.com --code PLANT")
	require.NoError(t, err)

	_, err = runCommand(t.Context(), environment, "company create --name B --planner-email b@example.com --code plant")

	require.ErrorContains(t, err, "another company has this code")
}

func TestCompanyInviteAddsAPlannerInvitation(t *testing.T) {
	environment := newMigratedEnvironment(t)
	_, err := runCommand(t.Context(), environment, "company create --name A --planner-email a@example.com --code PLANT")
	require.NoError(t, err)

	_, err = runCommand(t.Context(), environment, "company invite --code plant --planner-email b@example.com")

	require.NoError(t, err)
	require.Equal(t, []string{"planner"}, queryStrings(t, environment, "SELECT role FROM invitations WHERE email = 'b@example.com'"))
}

func TestEpochRotateReplacesTheEpoch(t *testing.T) {
	environment := newMigratedEnvironment(t)
	_, err := runCommand(t.Context(), environment, "company create --name A --planner-email a@example.com")
	require.NoError(t, err)
	previousEpochs := queryStrings(t, environment, "SELECT epoch FROM company_clocks")

	_, err = runCommand(t.Context(), environment, "epoch rotate")

	require.NoError(t, err)
	require.NotEqual(t, previousEpochs, queryStrings(t, environment, "SELECT epoch FROM company_clocks"))
}

package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/internal/config"
)

func newValidEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1/clausemark",
		"TOKEN_SECRET":    "0123456789abcdef0123456789abcdef",
		"MEDIA_DIRECTORY": "media",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"SMTP_HOST":       "127.0.0.1",
		"SMTP_USERNAME":   "user",
		"SMTP_PASSWORD":   "password",
		"MAIL_FROM":       "Clausemark <audits@example.com>",
	}
}

func listVariables(t *testing.T, err error) []string {
	t.Helper()
	require.Error(t, err)
	var variables []string
	for _, line := range strings.Split(err.Error(), "\n")[1:] {
		variables = append(variables, strings.Fields(line)[0])
	}
	return variables
}

func TestEveryMissingVariableIsNamed(t *testing.T) {
	_, serveError := config.Load[config.Serve](map[string]string{})
	_, workerError := config.Load[config.Worker](map[string]string{})

	require.ElementsMatch(t, []string{"DATABASE_URL", "TOKEN_SECRET", "MEDIA_DIRECTORY"}, listVariables(t, serveError))
	require.ElementsMatch(t, []string{"DATABASE_URL", "TOKEN_SECRET", "REDIS_URL", "SMTP_HOST", "MAIL_FROM"}, listVariables(t, workerError))
}

func TestDefaultsAreRestrictive(t *testing.T) {
	serve, err := config.Load[config.Serve](newValidEnvironment())
	require.NoError(t, err)
	worker, err := config.Load[config.Worker](newValidEnvironment())
	require.NoError(t, err)

	require.Equal(t, "127.0.0.1:8080", serve.ListenAddress)
	require.Empty(t, serve.MetricsAddress)
	require.Empty(t, serve.AllowedOrigins)
	require.Empty(t, serve.TrustedProxies)
	require.Equal(t, "starttls", worker.Security)
}

func TestInvalidServeVariableIsNamed(t *testing.T) {
	for _, assignment := range []string{
		"DATABASE_URL=mysql://127.0.0.1", "DATABASE_MAX_CONNECTIONS=many", "DATABASE_MAX_CONNECTIONS=0", "LOG_LEVEL=loud",
		"TOKEN_SECRET=0123456789abcdef", "TOKEN_SECRET=" + strings.Repeat("secret", 10),
		"LISTEN_ADDRESS=8080", "METRICS_ADDRESS=9090",
		"ALLOWED_ORIGINS=*", "ALLOWED_ORIGINS=https://*.example.com", "ALLOWED_ORIGINS=https://example.com/",
		"TRUSTED_PROXIES=0.0.0.0/0", "TRUSTED_PROXIES=proxy.example.com",
	} {
		t.Run(assignment, func(t *testing.T) {
			environment := newValidEnvironment()
			variable, value, _ := strings.Cut(assignment, "=")
			environment[variable] = value

			_, err := config.Load[config.Serve](environment)

			require.Equal(t, []string{variable}, listVariables(t, err))
		})
	}
}

func TestInvalidWorkerVariableIsNamed(t *testing.T) {
	for _, assignment := range []string{
		"TOKEN_SECRET=short", "REDIS_URL=http://127.0.0.1", "MAIL_FROM=nobody", "SMTP_PORT=smtp", "SMTP_PORT=70000",
		"SMTP_SECURITY=ssl", "SMTP_SECURITY=none", "SMTP_PASSWORD=", "JOB_QUEUE= ",
	} {
		t.Run(assignment, func(t *testing.T) {
			environment := newValidEnvironment()
			variable, value, _ := strings.Cut(assignment, "=")
			environment[variable] = value

			_, err := config.Load[config.Worker](environment)

			require.Equal(t, []string{variable}, listVariables(t, err))
		})
	}
}

func TestErrorQuotesNoValue(t *testing.T) {
	environment := newValidEnvironment()
	for _, variable := range []string{"DATABASE_URL", "REDIS_URL", "TOKEN_SECRET", "SMTP_PORT"} {
		environment[variable] = "x://u:hunter2@:x"
	}

	_, err := config.Load[config.Worker](environment)

	require.Len(t, listVariables(t, err), 4)
	require.NotContains(t, err.Error(), "hunter2")
}

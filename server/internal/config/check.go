package config

import (
	"fmt"
	"math"
	"net"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"

	"clausemark/server/internal/mail"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

type problem struct{ variable, requirement string }

type problemList []problem

func (problems *problemList) require(isValid bool, variable, requirement string) {
	if !isValid {
		*problems = append(*problems, problem{variable, requirement})
	}
}

// format lists the first problem of each variable.
func (problems problemList) format() string {
	var lines []string
	isListed := map[string]bool{}
	for _, entry := range problems {
		if !isListed[entry.variable] {
			isListed[entry.variable] = true
			lines = append(lines, "  "+entry.variable+" "+entry.requirement)
		}
	}
	return strings.Join(lines, "\n")
}

func (c Base) check() problemList {
	var problems problemList
	_, err := pgx.ParseConfig(c.DatabaseURL)
	problems.require(err == nil, "DATABASE_URL", "must be a PostgreSQL connection URL")
	problems.require(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS", "must be at least 2")
	return problems
}

func (c Serve) check() problemList {
	problems := c.Base.check()
	problems.requireStrongSecret(c.TokenSecret)
	problems.require(isHostAndPort(c.ListenAddress), "LISTEN_ADDRESS", "must be host:port")
	problems.require(c.MetricsAddress == "" || isHostAndPort(c.MetricsAddress), "METRICS_ADDRESS", "must be host:port")
	for _, origin := range c.AllowedOrigins {
		problems.require(isOrigin(origin), "ALLOWED_ORIGINS", "must list exact origins such as https://audit.example.com, without spaces")
	}
	for _, proxy := range c.TrustedProxies {
		problems.require(isProxyRange(proxy), "TRUSTED_PROXIES", "must list IP addresses or CIDR ranges other than /0, without spaces")
	}
	return problems
}

func (c Worker) check() problemList {
	problems := c.Base.check()
	problems.requireStrongSecret(c.TokenSecret)
	_, err := asynq.ParseRedisURI(c.RedisURL)
	problems.require(err == nil, "REDIS_URL", "must be a redis:// or rediss:// URL")
	problems.require(strings.TrimSpace(c.JobQueue) != "", "JOB_QUEUE", "must not be blank")
	_, err = netmail.ParseAddress(c.From)
	problems.require(err == nil, "MAIL_FROM", "must be an e-mail address, with or without a name")
	problems.require(c.Port > 0 && c.Port <= math.MaxUint16, "SMTP_PORT", "must be from 1 to 65535")
	problems.require(slices.Contains([]string{mail.SecurityStartTLS, mail.SecurityTLS, mail.SecurityNone}, c.Security),
		"SMTP_SECURITY", "must be starttls, tls or none")
	problems.require((c.Username == "") == (c.Password == ""), "SMTP_PASSWORD", "and SMTP_USERNAME must be set together")
	problems.require(c.Username == "" || c.Security != mail.SecurityNone, "SMTP_SECURITY", "must not be none if SMTP_USERNAME is set")
	return problems
}

func (problems *problemList) requireStrongSecret(secret string) {
	characters := []byte(secret)
	slices.Sort(characters)
	isStrong := len(secret) >= minSecretLength && len(slices.Compact(characters)) >= minSecretDistinctCharacters
	problems.require(isStrong, "TOKEN_SECRET",
		fmt.Sprintf("must have at least %d random characters: use `openssl rand -hex 32`", minSecretLength))
}

func isHostAndPort(address string) bool {
	_, _, err := net.SplitHostPort(address)
	return err == nil
}

func isOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Scheme == "https" || parsed.Scheme == "http") && parsed.Host != "" &&
		origin == parsed.Scheme+"://"+parsed.Host && !strings.Contains(origin, "*")
}

// isProxyRange refuses /0, with which any caller could choose its own address.
func isProxyRange(proxy string) bool {
	if prefix, err := netip.ParsePrefix(proxy); err == nil {
		return prefix.Bits() > 0
	}
	_, err := netip.ParseAddr(proxy)
	return err == nil
}

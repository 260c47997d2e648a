package accounts

import (
	"time"

	"clausemark/server/internal/ratelimit"
)

// The rules are keyed by the e-mail address as typed, so they apply alike to
// accounts that do not exist. docs/operations.md lists them.
var (
	guessesPerEmailAndClient = ratelimit.Rule{Name: "guess-email-client", MaxAttempts: 10, Window: 15 * time.Minute}
	guessesPerEmail          = ratelimit.Rule{Name: "guess-email", MaxAttempts: 100, Window: time.Hour}
	guessesPerClient         = ratelimit.Rule{Name: "guess-client", MaxAttempts: 500, Window: 15 * time.Minute}
	guessesPerUser           = ratelimit.Rule{Name: "guess-user", MaxAttempts: 10, Window: 15 * time.Minute}
	resetsPerEmail           = ratelimit.Rule{Name: "reset-email", MaxAttempts: 5, Window: time.Hour}
	resetsPerClient          = ratelimit.Rule{Name: "reset-client", MaxAttempts: 200, Window: time.Hour}
	invitationsPerCompany    = ratelimit.Rule{Name: "invitation-company", MaxAttempts: 200, Window: time.Hour}
)

// Each kind of secret has its own counters.
const (
	secretPassword       = "password"
	secretInvitationCode = "invitation-code"
	secretResetCode      = "reset-code"
	secretCompanyCode    = "company-code"
)

func getGuessCounters(secretKind, email, clientAddress string) []ratelimit.Counter {
	return []ratelimit.Counter{
		guessesPerEmailAndClient.For(secretKind, email, clientAddress),
		guessesPerClient.For(secretKind, clientAddress),
		guessesPerEmail.For(secretKind, email),
	}
}

package api

import (
	"net/mail"
	"regexp"
	"time"
)

var idPattern = regexp.MustCompile(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)

// IsValidID reports whether text matches the Id schema: a UUID in lower case.
func IsValidID(text string) bool { return idPattern.MatchString(text) }

// IsValidEmail reports whether text is one e-mail address without a display name.
func IsValidEmail(text string) bool {
	address, err := mail.ParseAddress(text)
	return err == nil && address.Address == text
}

// FormatTimestamp formats instant as the Timestamp schema requires.
func FormatTimestamp(instant time.Time) Timestamp {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}

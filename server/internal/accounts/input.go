package accounts

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
)

const (
	maxEmailLength = 254
	maxNameLength  = 200
)

var companyCodePattern = regexp.MustCompile(`^[A-Z0-9][A-Z0-9-]{2,63}$`)

// parseEmail returns the trimmed, lower-case form of a bare e-mail address.
func parseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	if !api.IsValidEmail(email) || len(email) > maxEmailLength {
		return "", apierror.New(api.ErrorCodeInvalidRequest, "email must be one e-mail address", "email")
	}
	return email, nil
}

// parseName returns input trimmed, or an error that names field.
func parseName(field, input string) (string, error) {
	name := strings.TrimSpace(input)
	if name == "" || utf8.RuneCountInString(name) > maxNameLength || strings.ContainsFunc(name, unicode.IsControl) {
		message := fmt.Sprintf("%s must have 1 to %d characters and no control character", field, maxNameLength)
		return "", apierror.New(api.ErrorCodeInvalidRequest, message, field)
	}
	return name, nil
}

// parseCompanyCode returns the trimmed, upper-case form of a company code.
func parseCompanyCode(input string) (string, bool) {
	code := strings.ToUpper(strings.TrimSpace(input))
	return code, companyCodePattern.MatchString(code)
}

package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base32"
	"strings"
)

// Crockford's alphabet omits the letters that resemble digits.
var codeEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")

var codeNormalizer = strings.NewReplacer("-", "", " ", "", "O", "0", "I", "1", "L", "1")

// DeriveCode returns the 60-bit one-time code of the invitation or password
// reset with rowID. Codes are derived from secret and never stored, so a copy
// of the database or of Redis reveals none.
func DeriveCode(secret, rowID string) string {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte("one-time-code:" + rowID))
	code := codeEncoding.EncodeToString(mac.Sum(nil))
	return code[:4] + "-" + code[4:8] + "-" + code[8:12]
}

// MatchesCode reports whether code is the code of rowID. It ignores letter
// case, spaces and hyphens.
func MatchesCode(secret, rowID, code string) bool {
	return hmac.Equal(normalizeCode(code), normalizeCode(DeriveCode(secret, rowID)))
}

func normalizeCode(code string) []byte {
	return []byte(codeNormalizer.Replace(strings.ToUpper(strings.TrimSpace(code))))
}

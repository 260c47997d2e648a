/** The `atext` of RFC 5322, with the characters outside ASCII of RFC 6532. */
const ATOM = "[\\w!#$%&'*+/=?^`{|}~\\u0080-\\uffff-]+";
const DOT_ATOM = `${ATOM}(?:\\.${ATOM})*`;
const EMAIL_PATTERN = new RegExp(`^${DOT_ATOM}@${DOT_ATOM}$`);

/**
 * The rule of the server's `IsValidEmail`, except that a bracketed IP address
 * is not accepted as the domain.
 */
export function isValidEmail(email: string): boolean {
  return EMAIL_PATTERN.test(email);
}

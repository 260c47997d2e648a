import { isAuditOverdue } from "@/domain/auditStatus";

test.each([
  ["planned", "2027-01-05", true],
  ["in_progress", "2027-01-05", true],
  ["in_progress", "2027-01-04", false],
  ["completed", "2027-01-05", false],
  ["closed", "2027-01-05", false],
] as const)(
  "a %s audit that ends on 2027-01-04 is overdue on %s: %s",
  (status, today, expected) => {
    const audit = { status, endDate: "2027-01-04" };

    expect(isAuditOverdue(audit, today)).toBe(expected);
  },
);

import { isActionOverdue } from "@/domain/actions";

test.each([
  ["open", "2027-03-01", false],
  ["open", "2027-03-02", true],
  ["done", "2027-03-02", false],
] as const)(
  "an action due on 2027-03-01 that is %s is overdue on %s: %s",
  (status, today, expected) => {
    const action = { status, dueDate: "2027-03-01" };

    expect(isActionOverdue(action, today)).toBe(expected);
  },
);

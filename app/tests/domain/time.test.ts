import * as fc from "fast-check";

import { assertCalendarDate, getEditTimestamp } from "@/domain/time";

import { SEEDED } from "../support/property";

test.each(["2027-02-30", "2027-13-01", "1 May 2027", ""])(
  "%j is not a calendar date",
  (value) => {
    expect(() => assertCalendarDate("dueDate", value)).toThrow("dueDate");
  },
);

test("an edit is later than the version it replaces, on any clock", async () => {
  const timestamp = fc
    .integer({ min: 0, max: 5 })
    .map((offset) => new Date(1_800_000_000_000 + offset).toISOString());

  await fc.assert(
    fc.property(timestamp, timestamp, (now, previous) => {
      const actual = getEditTimestamp(now, previous);

      expect(actual > previous && actual >= now).toBe(true);
    }),
    SEEDED,
  );
});

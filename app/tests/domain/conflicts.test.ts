import { hasDisplacedNegative, parseConflict } from "@/domain/conflicts";

import {
  buildAnswer,
  buildSnapshot,
  TIMESTAMP,
} from "../support/recordBuilders";

test.each([
  {
    displaced: "negative",
    current: "positive",
    reviewedAt: null,
    expected: true,
  },
  {
    displaced: "negative",
    current: "negative",
    reviewedAt: null,
    expected: false,
  },
  { displaced: "na", current: "positive", reviewedAt: null, expected: false },
  {
    displaced: "negative",
    current: "na",
    reviewedAt: TIMESTAMP,
    expected: false,
  },
] as const)(
  "$current over $displaced, reviewed at $reviewedAt, marks findings: $expected",
  ({ displaced, current, reviewedAt, expected }) => {
    const key = { auditId: "audit", questionId: "question" };
    const conflict = parseConflict(
      buildSnapshot(buildAnswer({ ...key, result: displaced }), { reviewedAt }),
    );

    expect(hasDisplacedNegative({ ...key, result: current }, [conflict])).toBe(
      expected,
    );
  },
);

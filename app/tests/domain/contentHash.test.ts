import * as fc from "fast-check";

import { computeContentHash } from "@/domain/contentHash";

import { SEEDED } from "../support/property";
import { buildAnswer, buildFinding } from "../support/recordBuilders";

const emptyContent = {
  answers: [],
  findings: [],
  evidence: [],
  conclusion: "",
  disagreements: "",
};

test("the hash does not depend on the order of records", async () => {
  await fc.assert(
    fc.property(fc.array(fc.string()), (texts) => {
      const answers = texts.map((note, index) =>
        buildAnswer({ auditId: "audit", questionId: `q${index}`, note }),
      );
      const findings = texts.map((description) =>
        buildFinding({ auditId: "audit", description }),
      );

      expect(computeContentHash({ ...emptyContent, answers, findings })).toBe(
        computeContentHash({
          ...emptyContent,
          answers: [...answers].reverse(),
          findings: [...findings].reverse(),
        }),
      );
    }),
    SEEDED,
  );
});

test("moving text from one field to the next changes the hash", async () => {
  await fc.assert(
    fc.property(fc.string(), fc.string({ minLength: 1 }), (head, tail) => {
      const joined = { ...emptyContent, conclusion: head + tail };
      const split = { ...emptyContent, conclusion: head, disagreements: tail };

      expect(computeContentHash(joined)).not.toBe(computeContentHash(split));
    }),
    SEEDED,
  );
});

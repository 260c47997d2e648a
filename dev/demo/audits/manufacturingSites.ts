import type { DemoAudit } from "../demoTypes";

export const manufacturingSiteAudits: DemoAudit[] = [
  {
    title: "Depot waste review",
    site: "South depot",
    checklist: "waste",
    auditors: ["environmentAuditor"],
    startOffset: -215,
    results: {
      notApplicable: [20],
      findings: [
        {
          questionNumber: 4,
          severity: "major",
          description:
            "Four drums of waste oil stand outside the bund, three metres from a surface drain.",
          textEvidence: "The bund holds eight drums and twelve were on site.",
          action: {
            status: "verified",
            owner: "environmentAuditor",
            dueAfterDays: 10,
            rootCause: "Collections were ordered only once the bund was full.",
            action: "Book a collection as soon as six drums are in store.",
          },
        },
        {
          questionNumber: 13,
          severity: "minor",
          description: "The spill kit at the fuel pump has no drain cover.",
          action: {
            status: "done",
            owner: "environmentAuditor",
            dueAfterDays: 20,
            rootCause: "Kits are not restocked after use.",
            action:
              "Seal each kit and check the seals on the weekly yard round.",
          },
        },
      ],
    },
    conclusion:
      "Waste records are sound. The storage of liquid waste was a pollution risk and needs prompt correction.",
  },
  {
    title: "Shop floor safety",
    site: "North plant",
    checklist: "safety",
    auditors: ["leadAuditor", "environmentAuditor"],
    startOffset: -130,
    results: {
      findings: [
        {
          questionNumber: 6,
          severity: "major",
          description: "The door interlock of saw 3 was defeated with tape.",
          textEvidence: "The saw was stopped and isolated during the audit.",
          action: {
            status: "verified",
            owner: "leadAuditor",
            dueAfterDays: 7,
            rootCause: "A worn hinge tripped the switch during normal cutting.",
            action:
              "Fit a new hinge and a coded switch, and test interlocks every week.",
          },
        },
        {
          questionNumber: 18,
          severity: "minor",
          description:
            "The night shift has had no evacuation drill for 18 months.",
          action: {
            status: "verified",
            owner: "environmentAuditor",
            dueAfterDays: 40,
            rootCause: "Drills were scheduled per site instead of per shift.",
            action: "Schedule one drill a year for each shift.",
          },
        },
        {
          questionNumber: 8,
          severity: "observation",
          description: "Walkway markings are worn near the dispatch door.",
        },
      ],
    },
    conclusion:
      "Workers know the hazards of their tasks, but machine guarding was not reliably maintained.",
  },
  {
    title: "Yard and loading safety",
    site: "South depot",
    checklist: "safety",
    auditors: ["environmentAuditor"],
    startOffset: -35,
    results: {
      notApplicable: [6, 13],
      findings: [
        {
          questionNumber: 8,
          severity: "minor",
          description:
            "Visiting drivers cross the lift truck route to reach the office.",
          action: {
            status: "open",
            owner: "environmentAuditor",
            dueAfterDays: 28,
            rootCause: "The office moved and the walkway did not.",
            action:
              "Install a barrier and a marked walkway along the east wall.",
          },
        },
        {
          questionNumber: 10,
          severity: "minor",
          description:
            "A bent upright in aisle 4 was reported twice and is still loaded.",
          action: {
            status: "open",
            owner: "leadAuditor",
            dueAfterDays: 55,
            rootCause: "Inspection reports do not create repair orders.",
            action:
              "Unload the bay, replace the upright and assign an owner to each report.",
          },
        },
      ],
    },
    conclusion:
      "The depot conforms, with two minor nonconformities in traffic separation and racking repair.",
  },
  {
    title: "Waste storage and spill response",
    site: "South depot",
    checklist: "waste",
    auditors: ["environmentAuditor"],
    startOffset: -4,
    results: {
      notApplicable: [5, 20],
      findings: [
        {
          questionNumber: 13,
          severity: "minor",
          description:
            "The spill kit at the fuel pump has no absorbent pads left.",
          textEvidence:
            "The seal is broken. The last yard round on record was five weeks ago.",
        },
        {
          questionNumber: 14,
          severity: "observation",
          description: "The colour coding on two yard drains has worn away.",
        },
      ],
    },
  },
  {
    title: "Air emissions monitoring",
    site: "North plant",
    checklist: "emissions",
    auditors: ["environmentAuditor", "leadAuditor"],
    startOffset: -3,
  },
];

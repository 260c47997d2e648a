import type { DemoAudit } from "../demoTypes";

export const manufacturingQualityAudits: DemoAudit[] = [
  {
    title: "Production baseline",
    site: "North plant",
    checklist: "production",
    auditors: ["leadAuditor"],
    startOffset: -340,
    results: {
      notApplicable: [9, 25],
      findings: [
        {
          questionNumber: 4,
          severity: "minor",
          description:
            "Three of the last six services of press 2 were more than a month late.",
          action: {
            status: "verified",
            owner: "qualityAuditor",
            dueAfterDays: 30,
            rootCause: "The production plan left no time for maintenance.",
            action: "Reserve a weekly maintenance slot in the production plan.",
          },
        },
        {
          questionNumber: 7,
          severity: "minor",
          description:
            "Two torque wrenches on line 1 carry no calibration label.",
          action: {
            status: "verified",
            owner: "qualityAuditor",
            dueAfterDays: 21,
            rootCause: "New tools went straight from goods-in to the line.",
            action: "Route new tools through the gauge room before issue.",
          },
        },
        {
          questionNumber: 23,
          severity: "major",
          description:
            "Batch 2291 could not be traced to its steel certificate.",
          textEvidence:
            "The coil number on the route card is blank. Stores issued two coils that day.",
          action: {
            status: "verified",
            owner: "leadAuditor",
            dueAfterDays: 14,
            rootCause: "The coil number was optional when a job was booked.",
            action: "Require a scan of the coil label before a job can start.",
          },
        },
        {
          questionNumber: 41,
          severity: "observation",
          description:
            "Corrective actions are closed without data that shows their effect.",
        },
      ],
    },
    conclusion:
      "Production is controlled in most respects. Traceability must be restored before the next customer audit.",
  },
  {
    title: "Annual supplier review",
    site: "Head office",
    checklist: "purchasing",
    auditors: ["qualityAuditor"],
    startOffset: -250,
    results: {
      notApplicable: [8],
      findings: [
        {
          questionNumber: 17,
          severity: "minor",
          description:
            "Two of the five largest suppliers have not been re-evaluated for three years.",
          action: {
            status: "verified",
            owner: "qualityAuditor",
            dueAfterDays: 45,
            rootCause: "Review dates were kept in a former buyer’s calendar.",
            action: "Record review dates in the approved supplier list.",
          },
        },
        {
          questionNumber: 5,
          severity: "observation",
          description:
            "The only supplier of seals has no identified alternative.",
        },
      ],
    },
    conclusion:
      "Purchasing conforms, apart from overdue supplier re-evaluations.",
  },
  {
    title: "Production mid-year audit",
    site: "North plant",
    checklist: "production",
    auditors: ["leadAuditor", "qualityAuditor"],
    startOffset: -180,
    results: {
      notApplicable: [9, 25],
      findings: [
        {
          questionNumber: 7,
          severity: "minor",
          description:
            "Micrometer MC-031 was six weeks past its calibration date.",
          textEvidence:
            "The register shows a reminder sent to a mailbox that nobody reads.",
          action: {
            status: "done",
            owner: "qualityAuditor",
            dueAfterDays: 30,
            rootCause: "Calibration reminders went to an unused mailbox.",
            action: "Send a monthly list of due gauges to each shift leader.",
          },
        },
        {
          questionNumber: 15,
          severity: "minor",
          description:
            "Uncontrolled copies of two instructions were found in the packing area.",
          action: {
            status: "open",
            owner: "leadAuditor",
            dueAfterDays: 160,
            rootCause:
              "Nobody collects printed copies when a revision is issued.",
            action:
              "Replace printed instructions with a display at each station.",
          },
        },
        {
          questionNumber: 36,
          severity: "observation",
          description:
            "The quarantine cage is full, and two rejected pallets stand beside it.",
        },
      ],
    },
    conclusion:
      "Traceability is now effective. Calibration control has failed in two consecutive audits and needs management attention.",
  },
  {
    title: "Assembly process audit",
    site: "East workshop",
    checklist: "production",
    auditors: ["qualityAuditor"],
    startOffset: -75,
    results: {
      notApplicable: [9, 19, 33],
      findings: [
        {
          questionNumber: 18,
          severity: "minor",
          description:
            "A temporary worker assembled valves alone before being assessed.",
          action: {
            status: "open",
            owner: "qualityAuditor",
            dueAfterDays: 82,
            rootCause: "Agency staff are missing from the skills matrix.",
            action: "Add agency staff to the skills matrix on their first day.",
          },
        },
        {
          questionNumber: 7,
          severity: "observation",
          description:
            "The calibration label on the leak tester is hard to read.",
        },
      ],
    },
    conclusion:
      "The assembly process is effective. The assessment of temporary staff needs tightening.",
  },
  {
    title: "Production and calibration",
    site: "North plant",
    checklist: "production",
    auditors: ["leadAuditor", "qualityAuditor"],
    startOffset: 0,
    results: {
      notApplicable: [9, 25],
      flagged: [10],
      toDo: [10, 11, 12, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42],
      findings: [
        {
          questionNumber: 7,
          severity: "major",
          description:
            "Gauge PG-204 in use past its due date. The register holds no later certificate.",
          photoCaption: "Gauge PG-204 on the test bench",
          textEvidence:
            "Certificate 4471 expired six weeks ago. The gauge was used for today’s pressure tests.",
        },
        {
          questionNumber: 15,
          severity: "minor",
          description: "Superseded instruction posted at line 2.",
          textEvidence:
            "WI-118 revision C is posted. The master list shows revision E.",
        },
        {
          questionNumber: 24,
          severity: "observation",
          description: "Batch labels fade near the wash station.",
        },
      ],
    },
  },
  {
    title: "Purchasing and supplier control",
    site: "Head office",
    checklist: "purchasing",
    auditors: ["qualityAuditor"],
    startOffset: 3,
  },
  {
    title: "Design and development",
    site: "Head office",
    checklist: "design",
    auditors: ["leadAuditor", "environmentAuditor"],
    startOffset: 22,
  },
];

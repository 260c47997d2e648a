import type { DemoAudit } from "../demoTypes";

export const logisticsAudits: DemoAudit[] = [
  {
    title: "Warehouse safety review",
    site: "Central warehouse",
    checklist: "safety",
    auditors: ["leadAuditor"],
    startOffset: -160,
    results: {
      notApplicable: [6],
      findings: [
        {
          questionNumber: 17,
          severity: "major",
          description: "Pallets block the fire exit at the end of aisle 12.",
          action: {
            status: "verified",
            owner: "leadAuditor",
            dueAfterDays: 7,
            rootCause: "Returns have no storage area of their own.",
            action: "Mark out a returns area and hatch the floor at each exit.",
          },
        },
        {
          questionNumber: 9,
          severity: "minor",
          description: "Two reach trucks had no pre-use check this week.",
          action: {
            status: "done",
            owner: "qualityAuditor",
            dueAfterDays: 30,
            rootCause:
              "Check sheets are kept in an office that is locked at night.",
            action: "Keep the check sheets on the trucks.",
          },
        },
      ],
    },
    conclusion:
      "Safety arrangements are suitable, but daily checks and housekeeping are inconsistent.",
  },
  {
    title: "Warehouse safety follow-up",
    site: "Central warehouse",
    checklist: "safety",
    auditors: ["leadAuditor", "qualityAuditor"],
    startOffset: -1,
    results: {
      notApplicable: [6],
      toDo: [13, 14, 15, 16, 17, 18, 19, 20, 21, 22],
      findings: [
        {
          questionNumber: 9,
          severity: "minor",
          description:
            "Truck 7 was signed off as fit with a horn that does not work.",
        },
      ],
    },
  },
  {
    title: "Carrier and supplier control",
    site: "Head office",
    checklist: "purchasing",
    auditors: ["qualityAuditor"],
    startOffset: -6,
    results: { notApplicable: [13], findings: [] },
  },
  {
    title: "Fleet workshop waste",
    site: "Harbour terminal",
    checklist: "waste",
    auditors: ["leadAuditor"],
    startOffset: 12,
  },
];

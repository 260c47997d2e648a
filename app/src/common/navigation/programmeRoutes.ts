import type { InsightFilter, InsightSubject } from "@/domain/insights";

export interface ProgrammeRoutes {
  CorrectiveAction: { actionId: string };
  /** The records behind one figure of Insights. */
  InsightList: {
    title: string;
    filter: InsightFilter;
    subject: InsightSubject;
  };
}

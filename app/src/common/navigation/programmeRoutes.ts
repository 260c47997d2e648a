export interface ProgrammeRoutes {
  CorrectiveAction: { auditId: string; findingId: string; actionId?: string };
}

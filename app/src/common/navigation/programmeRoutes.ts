export interface ProgrammeRoutes {
  CorrectiveAction: { actionId: string };
}

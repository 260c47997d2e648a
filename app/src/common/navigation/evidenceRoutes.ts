export interface EvidenceRoutes {
  EvidenceViewer: { auditId: string; evidenceId: string };
}

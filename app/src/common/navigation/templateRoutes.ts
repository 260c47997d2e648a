export interface TemplateRoutes {
  /** Creates a template if `templateId` is absent. */
  TemplateEditor: { templateId?: string } | undefined;
  TemplateVersions: { templateId: string };
  TemplateImport: undefined;
  ManagementSystems: undefined;
}

export interface TemplateRoutes {
  TemplateEditor: { templateId?: string } | undefined;
  ManagementSystems: undefined;
}

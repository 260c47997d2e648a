import type { StackScreens, TabScreens } from "@/common/navigation/routes";

import { ManagementSystemsScreen } from "./screens/ManagementSystemsScreen";
import { TemplateEditorScreen } from "./screens/TemplateEditorScreen";
import { TemplateImportScreen } from "./screens/TemplateImportScreen";
import { TemplatesScreen } from "./screens/TemplatesScreen";
import { TemplateVersionsScreen } from "./screens/TemplateVersionsScreen";

export { ChecklistPreview } from "./components/ChecklistPreview";
export { SystemDialog } from "./components/SystemDialog";

export const templatesScreens: StackScreens = {
  ManagementSystems: ManagementSystemsScreen,
  TemplateEditor: TemplateEditorScreen,
  TemplateImport: TemplateImportScreen,
  TemplateVersions: TemplateVersionsScreen,
};

export const templatesTab: TabScreens = { Templates: TemplatesScreen };

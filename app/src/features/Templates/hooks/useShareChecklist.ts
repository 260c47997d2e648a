import { useTranslation } from "react-i18next";

import { useServices } from "@/common/hooks/useServices";
import { exportChecklist } from "@/domain/checklistImport/exportChecklist";
import type { ImportedSection } from "@/domain/checklistImport/types";
import { createFileName } from "@/domain/fileName";
import { XLSX_MIME_TYPE } from "@/domain/spreadsheet/writeXlsx";

import { getExportLabels } from "../services/importText";

export function useShareChecklist(): (
  name: string,
  sections: ImportedSection[],
) => Promise<void> {
  const { t } = useTranslation("templates");
  const { documents } = useServices();
  return async (name, sections) => {
    await documents.shareFile({
      name: createFileName(name, "xlsx"),
      mimeType: XLSX_MIME_TYPE,
      bytes: exportChecklist(name, sections, getExportLabels(t)),
    });
  };
}

import { useRef, useState } from "react";

import { flushAutosaves } from "@/common/feedback/autosave";
import { showError } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { usePreference, useServices } from "@/common/hooks/useServices";
import { useLanguage } from "@/common/hooks/useLanguage";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { createFileName } from "@/domain/fileName";
import { assertRule } from "@/domain/RuleError";
import { writeXlsx, XLSX_MIME_TYPE } from "@/domain/spreadsheet/writeXlsx";
import type { PdfDocument } from "@/platform/documents/PdfPlatform";

import { loadReport } from "../services/loadReport";
import { PAGE_LAYOUTS } from "../services/pdf/pageLayouts";
import { readPhotos } from "../services/pdf/readPhotos";
import { renderReportHtml } from "../services/pdf/renderReportHtml";
import type { Report } from "../services/reportModel";
import { buildReportSheets } from "../services/reportSheets";
import { useTextContext } from "./useTextContext";

export type ExportKind = "share" | "print" | "spreadsheet";

export interface PhotoProgress {
  readCount: number;
  totalCount: number;
}

export interface ReportExport {
  runningKind: ExportKind | null;
  /** Null unless photos are being read. */
  photoProgress: PhotoProgress | null;
  startExport: (kind: ExportKind) => Promise<void>;
  cancelExport: () => void;
}

export function useReportExport(auditId: string): ReportExport {
  const context = useTextContext();
  const { t } = context;
  const { store, media } = useWorkspace();
  const { documents, core } = useServices();
  const language = useLanguage();
  const layout = PAGE_LAYOUTS[usePreference("paperSize")];
  const [runningKind, setRunningKind] = useState<ExportKind | null>(null);
  const [photoProgress, setPhotoProgress] = useState<PhotoProgress | null>(
    null,
  );
  const controllerRef = useRef<AbortController>(null);

  function getFileName({ audit, isDraft }: Report, extension: string): string {
    const prefix = isDraft ? `${t("draft")} ` : "";
    return createFileName(
      `${prefix}${audit.startDate} ${audit.title}`,
      extension,
    );
  }

  /** Null if the user cancels. */
  async function createPdf(report: Report): Promise<PdfDocument | null> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const totalCount = report.photos.length;
    const photos = await readPhotos(report.photos, {
      media,
      signal,
      onProgress: (readCount) => setPhotoProgress({ readCount, totalCount }),
      logError: (error) => core.errorLog.logError(error, "media"),
    });
    setPhotoProgress(null);
    if (signal.aborted) return null;

    const missingCount = totalCount - photos.size;
    if (missingCount > 0) {
      const isConfirmed = await askConfirmation({
        title: t("export.missingTitle", { count: missingCount }),
        message: t("export.missingMessage"),
        confirmLabel: t("export.continue"),
      });
      if (!isConfirmed) return null;
    }
    return {
      name: getFileName(report, "pdf"),
      html: renderReportHtml(report, { ...context, photos, layout, language }),
      layout,
    };
  }

  async function exportReport(kind: ExportKind): Promise<void> {
    await flushAutosaves();
    const report = await loadReport(store, auditId);
    assertRule(report, "not_found", `audit ${auditId} is not on the device`);
    if (kind === "spreadsheet") {
      await documents.shareFile({
        name: getFileName(report, "xlsx"),
        bytes: writeXlsx(buildReportSheets(report, context)),
        mimeType: XLSX_MIME_TYPE,
      });
      return;
    }
    const pdf = await createPdf(report);
    if (!pdf) return;
    await (kind === "share"
      ? documents.sharePdf(pdf)
      : documents.printPdf(pdf));
  }

  return {
    runningKind,
    photoProgress,
    cancelExport: () => controllerRef.current?.abort(),
    async startExport(kind) {
      setRunningKind(kind);
      await exportReport(kind).catch(showError);
      setRunningKind(null);
    },
  };
}

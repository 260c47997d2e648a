import type { PageLayout } from "@/platform/documents/PdfPlatform";
import type { Preferences } from "@/session/preferences";

export const PAGE_LAYOUTS: Record<Preferences["paperSize"], PageLayout> = {
  a4: { width: 595, height: 842, margin: 46 },
  letter: { width: 612, height: 792, margin: 46 },
};

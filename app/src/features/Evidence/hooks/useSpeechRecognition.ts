import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/common/hooks/useLanguage";
import { useIsOnline } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { Recording } from "@/platform/media/Recorders";

const CAPABILITIES_STALE_TIME_MS = 5 * 60_000;

interface SpeechRecognition {
  /** The translated reason, or null when speech can be transcribed. */
  unavailableReason: string | null;
  transcribeFile: (
    file: Pick<Recording, "uri" | "mimeType">,
  ) => Promise<string>;
}

export function useSpeechRecognition(): SpeechRecognition {
  const { t } = useTranslation("evidence");
  const language = useLanguage();
  const { api, media } = useWorkspace();
  const isOnline = useIsOnline();
  const { data: capabilities } = useQuery({
    queryKey: ["capabilities"],
    queryFn: () => api.getCapabilities(),
    enabled: isOnline,
    staleTime: CAPABILITIES_STALE_TIME_MS,
  });

  function getUnavailableReason(): string | null {
    if (!isOnline) return t("dictation.offline");
    const languages = capabilities?.dictationLanguages;
    if (!languages || languages.includes(language)) return null;
    return languages.length === 0
      ? t("dictation.notSetUp")
      : t("dictation.languageNotSetUp");
  }

  return {
    unavailableReason: getUnavailableReason(),
    transcribeFile: (file) => media.transcribeFile(file, language),
  };
}

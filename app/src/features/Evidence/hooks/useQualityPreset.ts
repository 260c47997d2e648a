import { usePreference } from "@/common/hooks/useServices";
import { QUALITY_PRESETS, type QualityPreset } from "@/media/quality";

export function useQualityPreset(): QualityPreset {
  return QUALITY_PRESETS[usePreference("mediaQuality")];
}

import type { IconName } from "@/common/components/Icon";
import type {
  AnswerResult,
  AuditStatus,
  Severity,
  SystemCategory,
} from "@/domain/records";

import type { ToneName } from "./palettes";

interface Appearance {
  tone: ToneName;
  icon: IconName;
}

export const statusAppearances: Record<AuditStatus, Appearance> = {
  planned: { tone: "neutral", icon: "calendar-blank-outline" },
  in_progress: { tone: "primary", icon: "progress-clock" },
  completed: { tone: "positive", icon: "check" },
  closed: { tone: "information", icon: "lock-outline" },
};

export const resultAppearances: Record<
  AnswerResult,
  Appearance & { outlineIcon: IconName }
> = {
  none: {
    tone: "neutral",
    icon: "circle-outline",
    outlineIcon: "circle-outline",
  },
  positive: {
    tone: "positive",
    icon: "check-circle",
    outlineIcon: "check-circle-outline",
  },
  negative: {
    tone: "negative",
    icon: "close-circle",
    outlineIcon: "close-circle-outline",
  },
  na: {
    tone: "neutral",
    icon: "minus-circle",
    outlineIcon: "minus-circle-outline",
  },
};

export const severityTones: Record<Severity, ToneName> = {
  observation: "information",
  minor: "warning",
  major: "negative",
};

export const categoryIcons: Record<SystemCategory, IconName> = {
  quality: "certificate-outline",
  environment: "leaf",
  safety: "hard-hat",
  security: "shield-lock-outline",
  food: "silverware-fork-knife",
  energy: "lightning-bolt",
  other: "clipboard-check-outline",
};

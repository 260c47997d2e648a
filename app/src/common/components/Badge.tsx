import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  resultAppearances,
  severityTones,
  statusAppearances,
} from "@/common/theme/appearances";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";
import type { AnswerResult, AuditStatus, Severity } from "@/domain/records";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export const Badge = memo(function Badge({
  label,
  tone = "neutral",
  icon,
}: BadgeProps): ReactNode {
  const { text, container } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

export function StatusBadge({ status }: { status: AuditStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...statusAppearances[status]} />;
}

export function SeverityBadge({ severity }: { severity: Severity }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge label={t(`severity.${severity}`)} tone={severityTones[severity]} />
  );
}

export function ResultBadge({ result }: { result: AnswerResult }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = resultAppearances[result];
  return <Badge label={t(`result.${result}`)} tone={tone} icon={icon} />;
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: radii.full,
    flexDirection: "row",
    gap: 4,
    maxWidth: "100%",
    minHeight: 26,
    paddingHorizontal: 10,
  },
  label: { fontSize: 12 },
});

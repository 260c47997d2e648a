import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AnswerSummary } from "@/common/components/AnswerSummary";
import { Byline } from "@/common/components/Byline";
import { Card } from "@/common/components/Card";
import { Icon, type IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import type { HistoryEntry } from "@/database/repositories/history";
import type { Checklist } from "@/domain/checklist";

const APPEARANCES: Record<
  HistoryEntry["kind"],
  { icon: IconName; tone: ToneName }
> = {
  save: { icon: "content-save-outline", tone: "primary" },
  conflict: { icon: "account-switch-outline", tone: "warning" },
  beforeRestore: { icon: "archive-outline", tone: "neutral" },
  restore: { icon: "restore", tone: "information" },
};

interface HistoryRowProps {
  entry: HistoryEntry;
  checklist: Checklist;
  onPress: () => void;
}

export function HistoryRow({
  entry,
  checklist,
  onPress,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation("history");
  const { colors } = useTheme();
  const { kind, changes, conflict } = entry;
  const change = kind === "restore" ? undefined : changes[0];
  const question = checklist.questionsById.get(change?.questionId ?? "");
  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <IconTile {...APPEARANCES[kind]} />
        <Column fill gap={6}>
          <Column>
            <Text variant="label">
              {t(`entry.${kind}`, {
                number: question?.number,
                count: changes.length,
              })}
            </Text>
            <Byline
              userId={entry.createdBy}
              timestamp={conflict?.displacedAnswer.updatedAt ?? entry.createdAt}
            />
          </Column>
          {question && (
            <Text tone="muted" numberOfLines={2}>
              {question.text}
            </Text>
          )}
          {change && (
            <AnswerSummary
              answer={conflict ? change.before : change.after}
              maxNoteLines={2}
            />
          )}
        </Column>
        <Icon name="chevron-right" color={colors.mutedText} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  content: { flexDirection: "row", gap: 14, padding: 16 },
});

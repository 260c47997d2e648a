import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/common/components/Card";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";

import { useQuestion, type QuestionLocation } from "../hooks/syncQueries";

export interface QueueCardProps {
  icon: IconName;
  title: string;
  /** Rendered under the title: the audit, the author, the time. */
  caption: ReactNode;
  location: QuestionLocation | null;
  /** Why the item did not reach the server. */
  problem?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function QueueCard({
  icon,
  title,
  caption,
  location,
  problem,
  actions,
  children,
}: QueueCardProps): ReactNode {
  const { t } = useTranslation();
  const question = useQuestion(location);
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap={14} align="flex-start">
        <IconTile icon={icon} tone={problem ? "negative" : "primary"} />
        <Column fill gap={6}>
          <Column>
            <Text variant="label">{title}</Text>
            {caption}
          </Column>
          {question && (
            <Text tone="muted" numberOfLines={2}>
              {[
                t("questionNumber", { number: question.number }),
                question.text,
              ].join(" · ")}
            </Text>
          )}
          {children}
          {problem !== undefined && (
            <Text variant="bodyStrong" tone="negative">
              {problem}
            </Text>
          )}
        </Column>
      </Row>
      {actions && (
        <Row wrap justify="flex-end">
          {actions}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: 12, padding: 16 } });

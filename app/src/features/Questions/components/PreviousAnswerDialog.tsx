import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AnswerSummary } from "@/common/components/AnswerSummary";
import { SeverityBadge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Dialog } from "@/common/components/Dialog";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { ActionLink } from "@/features/Actions";

import type { PreviousAnswer } from "../hooks/usePreviousAnswer";

interface PreviousAnswerDialogProps {
  previous: PreviousAnswer;
  onDismiss: () => void;
}

export function PreviousAnswerDialog({
  previous: { audit, question, answer, findings, actions },
  onDismiss,
}: PreviousAnswerDialogProps): ReactNode {
  const { t } = useTranslation("actions");
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();

  function openAction(actionId: string): void {
    onDismiss();
    navigation.navigate("CorrectiveAction", { actionId });
  }

  return (
    <Dialog title={t("previous.title")} maxWidth={600} onDismiss={onDismiss}>
      <Column gap={4}>
        <Text variant="caption" tone="muted">
          {[audit.title, formatDate(audit.startDate)].join(" · ")}
        </Text>
        <Text variant="heading">{question.text}</Text>
      </Column>
      <AnswerSummary answer={answer} />
      {findings.map((finding) => (
        <Card key={finding.id} gap={6} style={styles.finding}>
          <Row wrap>
            <Text variant="label">{finding.reference}</Text>
            <SeverityBadge severity={finding.severity} />
          </Row>
          <Text selectable>{finding.description}</Text>
          {actions
            .filter(({ findingId }) => findingId === finding.id)
            .map((action) => (
              <ActionLink
                key={action.id}
                action={action}
                onPress={() => openAction(action.id)}
              />
            ))}
        </Card>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ finding: { padding: 14 } });

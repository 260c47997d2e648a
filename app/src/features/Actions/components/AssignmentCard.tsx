import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "@/common/components/Avatar";
import { Card } from "@/common/components/Card";
import { IconButton } from "@/common/components/IconButton";
import { IconTile } from "@/common/components/IconTile";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useToday } from "@/common/hooks/useToday";
import type { CorrectiveAction } from "@/domain/records";

import { useOwnerName } from "../hooks/actionQueries";
import { getActionState } from "../services/actionState";
import { DueLabel } from "./ActionBadges";

interface AssignmentCardProps {
  action: CorrectiveAction;
  isReadOnly: boolean;
  onEdit: () => void;
}

export function AssignmentCard({
  action,
  isReadOnly,
  onEdit,
}: AssignmentCardProps): ReactNode {
  const { t } = useTranslation("actions");
  const today = useToday();
  const { formatDate } = useFormatter();
  const ownerName = useOwnerName()(action);
  return (
    <Card
      title={t("form.owner")}
      gap={14}
      action={
        !isReadOnly && (
          <IconButton
            icon="pencil-outline"
            tone="primary"
            label={t("form.change")}
            onPress={onEdit}
          />
        )
      }
    >
      <Row gap={12}>
        <Avatar name={ownerName} size={38} />
        <Column fill>
          <Text variant="bodyStrong">{ownerName}</Text>
          {action.ownerId === "" && (
            <Text selectable variant="caption" tone="muted">
              {action.ownerEmail}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap gap={12}>
        <IconTile icon="calendar-blank-outline" tone="neutral" size={38} />
        <Column accessible style={styles.dueDate}>
          <Text variant="caption" tone="muted">
            {t("form.dueDate")}
          </Text>
          <Text variant="bodyStrong">{formatDate(action.dueDate)}</Text>
        </Column>
        {getActionState(action, today) === "overdue" && (
          <DueLabel action={action} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ dueDate: { flexBasis: 110, flexGrow: 1 } });

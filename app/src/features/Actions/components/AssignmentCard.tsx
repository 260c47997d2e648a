import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "@/common/components/Avatar";
import { Card } from "@/common/components/Card";
import { DetailRow } from "@/common/components/DetailRow";
import { IconButton } from "@/common/components/IconButton";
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
        <Avatar name={ownerName} size={44} />
        <Column fill>
          <Text variant="bodyStrong">{ownerName}</Text>
          {action.ownerId === "" && (
            <Text selectable variant="caption" tone="muted">
              {action.ownerEmail}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap>
        <Column style={styles.dueDate}>
          <DetailRow
            icon="calendar-blank-outline"
            label={t("form.dueDate")}
            value={formatDate(action.dueDate)}
          />
        </Column>
        {getActionState(action, today) === "overdue" && (
          <DueLabel action={action} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ dueDate: { flexBasis: 140, flexGrow: 1 } });

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/common/components/Avatar";
import { Card } from "@/common/components/Card";
import { DetailRow } from "@/common/components/DetailRow";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useFormatter } from "@/common/hooks/useFormatter";
import type { CorrectiveAction } from "@/domain/records";

import { useOwnerName } from "../hooks/actionQueries";
import { getActionState } from "../services/actionState";
import { DueLabel } from "./ActionBadges";
import { ReassignDialog } from "./ReassignDialog";

interface AssignmentCardProps {
  action: CorrectiveAction;
  isReadOnly: boolean;
}

export function AssignmentCard({
  action,
  isReadOnly,
}: AssignmentCardProps): ReactNode {
  const { t } = useTranslation("actions");
  const { formatDate } = useFormatter();
  const ownerName = useOwnerName()(action);
  const [isEditing, setIsEditing] = useState(false);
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
            onPress={() => setIsEditing(true)}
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
      <Row>
        <Column fill>
          <DetailRow
            icon="calendar-blank-outline"
            label={t("form.dueDate")}
            value={formatDate(action.dueDate)}
          />
        </Column>
        {getActionState(action) === "overdue" && <DueLabel action={action} />}
      </Row>
      {isEditing && (
        <ReassignDialog action={action} onDismiss={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Column, Row } from "@/common/components/Stack";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { Finding } from "@/domain/records";

import { useAuditActions, useCanManageActions } from "../hooks/actionQueries";
import { ActionLink } from "./ActionLink";
import { AddActionButton } from "./AddActionButton";

interface FindingActionsProps {
  finding: Finding;
  hasAddButton: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Links to the corrective actions of a finding. */
export function FindingActions({
  finding,
  hasAddButton,
  style,
}: FindingActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const canAdd = useCanManageActions(finding.auditId) && hasAddButton;
  const actions = useAuditActions(finding.auditId).data?.filter(
    ({ findingId }) => findingId === finding.id,
  );
  if (!actions) return null;
  const hasActions = actions.length > 0;
  if (!hasActions && !canAdd) return null;
  return (
    <Row gap={0} style={style}>
      {hasActions && (
        <Column fill>
          {actions.map((action) => (
            <ActionLink
              key={action.id}
              action={action}
              onPress={() =>
                navigation.navigate("CorrectiveAction", { actionId: action.id })
              }
            />
          ))}
        </Column>
      )}
      {canAdd && (
        <AddActionButton
          finding={finding}
          isLabelHidden={hasActions}
          style={hasActions ? styles.trailingButton : styles.leadingButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  leadingButton: { marginStart: -13 },
  trailingButton: { marginEnd: -13 },
});

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/common/components/Button";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask } from "@/common/feedback/messages";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { Finding } from "@/domain/records";

import { useAuditActions, useCanManageActions } from "../hooks/actionQueries";
import { loadActionDraft } from "../services/actionDraft";
import type { AssignmentValues } from "../services/assignmentForm";
import { ActionLink } from "./ActionLink";
import { NewActionDialog } from "./NewActionDialog";

interface FindingActionsProps {
  finding: Finding;
  style?: StyleProp<ViewStyle>;
}

/** Links to the corrective actions of a finding, and adds one. */
export function FindingActions({
  finding,
  style,
}: FindingActionsProps): ReactNode {
  const { t } = useTranslation("actions");
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const canAdd = useCanManageActions(finding.auditId);
  const actions = useAuditActions(finding.auditId).data?.filter(
    ({ findingId }) => findingId === finding.id,
  );
  const [draft, setDraft] = useState<AssignmentValues | null>(null);
  if (!actions || (actions.length === 0 && !canAdd)) return null;

  function openDialog(): void {
    runTask(async () => {
      await flushAutosaves();
      setDraft(await loadActionDraft(store, finding.id));
    });
  }

  return (
    <Row gap={0} style={style}>
      {actions.length === 0 ? (
        <Button
          variant="text"
          icon="wrench-outline"
          label={t("add")}
          onPress={openDialog}
          style={styles.addButton}
        />
      ) : (
        <Column fill>
          {actions.map((action) => (
            <ActionLink
              key={action.id}
              action={action}
              onPress={() =>
                navigation.push("CorrectiveAction", { actionId: action.id })
              }
            />
          ))}
        </Column>
      )}
      {actions.length > 0 && canAdd && (
        <IconButton
          icon="plus"
          tone="primary"
          label={t("addAnother")}
          onPress={openDialog}
        />
      )}
      {draft && (
        <NewActionDialog
          finding={finding}
          initialValues={draft}
          onDismiss={() => setDraft(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ addButton: { marginStart: -13 } });

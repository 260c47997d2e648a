import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { Column, Row } from "@/common/components/Stack";
import { runTask } from "@/common/feedback/messages";
import { useIsPlanner, useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { READING_MAX_WIDTH } from "@/common/theme/tokens";
import { countQuestions } from "@/domain/checklist";
import { toImportedSections } from "@/domain/checklistImport/convertSections";
import { ChecklistPreview } from "@/features/Templates";

import {
  moveChecklistToDraft,
  type TemplateChange,
} from "../services/moveChecklistToDraft";

interface ChecklistButtonProps {
  change: TemplateChange;
  isRejected: boolean;
}

/** Opens the questions of a queued version. Key it by the change's id. */
export function ChecklistButton({
  change,
  isRejected,
}: ChecklistButtonProps): ReactNode {
  const { t } = useTranslation("sync");
  const { store } = useWorkspace();
  const isPlanner = useIsPlanner();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { name, sections } = change.payload;

  async function saveAsDraft(): Promise<void> {
    const templateId = await moveChecklistToDraft(store, change);
    setIsOpen(false);
    navigation.navigate("TemplateEditor", { templateId });
  }

  return (
    <Row>
      <Button
        icon="format-list-numbered"
        label={t("checklist.read", { count: countQuestions(sections) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          isFullHeight
          title={name}
          maxWidth={READING_MAX_WIDTH}
          onDismiss={() => setIsOpen(false)}
          actions={
            isRejected &&
            isPlanner && (
              <Button
                variant="primary"
                label={t("checklist.saveAsDraft")}
                onPress={() => runTask(saveAsDraft)}
              />
            )
          }
        >
          <Column fill style={styles.preview}>
            <ChecklistPreview sections={toImportedSections(sections)} />
          </Column>
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ preview: { marginBottom: 12 } });

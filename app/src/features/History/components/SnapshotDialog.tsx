import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { Byline } from "@/common/components/Byline";
import { Chip } from "@/common/components/Chip";
import { Dialog } from "@/common/components/Dialog";
import { QueryView } from "@/common/components/QueryView";
import { ScreenList } from "@/common/components/ScreenList";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { showMessage } from "@/common/feedback/messages";
import { useMemberName } from "@/common/hooks/companyQueries";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { AuditSummary } from "@/database/repositories/auditQueries";
import {
  filterRestoredAnswers,
  previewSnapshot,
  restoreSnapshot,
  type HistoryEntry,
  type SnapshotAnswer,
} from "@/database/repositories/history";
import { useAnswerReplacement } from "@/features/Findings";

import { AnswerVersion } from "./AnswerVersion";

/** More differences than this fill the dialog with a virtualized list. */
const MAX_INLINE_DIFFERENCES = 10;

interface SnapshotDialogProps {
  audit: AuditSummary;
  entry: HistoryEntry;
  onDismiss: () => void;
}

/** Previews a snapshot and is the confirmation of its Restore. */
export function SnapshotDialog({
  audit,
  entry,
  onDismiss,
}: SnapshotDialogProps): ReactNode {
  const { t } = useTranslation(["history", "common"]);
  const { store } = useWorkspace();
  const getMemberName = useMemberName();
  const replaceAnswers = useAnswerReplacement(audit.id);
  const { submit } = useSingleSubmission({ isRepeatable: true });
  const [confirmedIds, setConfirmedIds] = useState<string[]>([]);
  const snapshotKey = { auditId: audit.id, snapshotId: entry.id };
  const differencesQuery = useStoreQuery({
    key: ["snapshotDifferences", entry.id],
    auditId: audit.id,
    entities: ["answers"],
    async read() {
      const answers = await previewSnapshot(store, snapshotKey);
      return answers
        .filter(({ isDifferent }) => isDifferent)
        .map((answer) => ({ ...answer, id: answer.question.id }));
    },
  });
  const differences = differencesQuery.data ?? [];
  const isLong = differences.length > MAX_INLINE_DIFFERENCES;
  const changes = filterRestoredAnswers(differences, confirmedIds).map(
    ({ question, current, restored }) => ({
      questionId: question.id,
      before: current.result,
      after: restored.result,
    }),
  );

  async function restore(): Promise<void> {
    onDismiss();
    await restoreSnapshot(store, {
      ...snapshotKey,
      colleagueQuestionIds: confirmedIds,
    });
    showMessage(t("preview.restored"));
  }

  function renderDifference({
    question,
    current,
    restored,
    isColleagueAnswer,
  }: SnapshotAnswer) {
    const isConfirmed = confirmedIds.includes(question.id);
    return (
      <Column gap={8} style={isLong && styles.listItem}>
        <Text variant="bodyStrong">
          {[question.number, question.text].join(". ")}
        </Text>
        <Row wrap align="stretch">
          <AnswerVersion label={t("preview.now")} answer={current} />
          <AnswerVersion label={t("preview.inSnapshot")} answer={restored} />
        </Row>
        {isColleagueAnswer && audit.isEditable && (
          <Row>
            <Chip
              role="checkbox"
              tone="warning"
              icon={isConfirmed ? "checkbox-marked" : "checkbox-blank-outline"}
              label={t("preview.replaceColleague", {
                name: getMemberName(current.updatedBy),
              })}
              isSelected={isConfirmed}
              onPress={() =>
                setConfirmedIds(
                  isConfirmed
                    ? confirmedIds.filter((id) => id !== question.id)
                    : [...confirmedIds, question.id],
                )
              }
            />
          </Row>
        )}
      </Column>
    );
  }

  return (
    <Dialog
      title={t(audit.isEditable ? "preview.title" : "preview.readOnlyTitle")}
      maxWidth={680}
      isFullHeight={isLong}
      onDismiss={onDismiss}
      actions={
        audit.isEditable && (
          <>
            <Button
              variant="text"
              label={t("common:cancel")}
              onPress={onDismiss}
            />
            <Button
              variant="primary"
              icon="restore"
              label={t("preview.restore")}
              isDisabled={changes.length === 0}
              onPress={() => submit(() => replaceAnswers(changes, restore))}
            />
          </>
        )
      }
    >
      <Column gap={4} style={isLong && styles.listItem}>
        <Byline userId={entry.createdBy} timestamp={entry.createdAt} />
        {differencesQuery.data && (
          <Text tone="muted">
            {differences.length === 0
              ? t("preview.same")
              : t("preview.differences", { count: differences.length })}
          </Text>
        )}
      </Column>
      <QueryView query={differencesQuery}>
        {() =>
          isLong ? (
            <ScreenList
              data={differences}
              renderItem={({ item }) => renderDifference(item)}
            />
          ) : (
            differences.map((item) => (
              <Column key={item.id}>{renderDifference(item)}</Column>
            ))
          )
        }
      </QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  listItem: { paddingBottom: 16, paddingHorizontal: 20 },
});

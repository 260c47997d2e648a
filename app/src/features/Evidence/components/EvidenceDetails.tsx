import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Column } from "@/common/components/Stack";
import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask, showMessage } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import {
  deleteEvidence,
  type EvidenceItem,
  reviseEvidence,
} from "@/database/repositories/evidence";
import type { Evidence } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";

import { EarlierVersions } from "./EarlierVersions";
import { EvidenceAutosaveField } from "./EvidenceAutosaveField";
import { FindingLinkField } from "./FindingLinkField";
import { TranscribeButton } from "./TranscribeButton";
import { UploadStatusRow } from "./UploadStatusRow";

interface EvidenceDetailsProps {
  evidence: EvidenceItem;
  readOnly: boolean;
}

/** All edits made while it is mounted form one revision. Key it by the id. */
export function EvidenceDetails({
  evidence,
  readOnly,
}: EvidenceDetailsProps): ReactNode {
  const { t } = useTranslation("evidence");
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const [revisionId] = useState(() => store.createId());
  const { id, auditId, kind, file, text, caption } = evidence;

  function saveRevision(
    patch: Partial<Pick<Evidence, "text" | "caption" | "findingId">>,
  ): Promise<void> {
    return reviseEvidence(store, { id, revisionId, ...patch });
  }

  async function removeEvidence(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("viewer.removeTitle"),
      message: t("viewer.removeMessage"),
      confirmLabel: t("viewer.confirmRemove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await flushAutosaves();
    await deleteEvidence(store, id);
    navigation.goBack();
    showMessage(t("viewer.removed"));
  }

  return (
    <Column gap={16}>
      {file && <UploadStatusRow evidence={evidence} />}
      {kind === "photo" && !readOnly && (
        <Button
          variant="tonal"
          icon="draw"
          label={t("editor.title")}
          onPress={() =>
            navigation.navigate("PhotoEditor", { auditId, evidenceId: id })
          }
        />
      )}
      {kind === "audio" && file && !text && !readOnly && (
        <TranscribeButton
          evidence={evidence}
          file={file}
          onConfirm={(transcript) => saveRevision({ text: transcript })}
        />
      )}
      {text !== null && (
        <EvidenceAutosaveField
          evidenceId={id}
          label={t(kind === "text" ? "text.label" : "viewer.transcript")}
          multiline
          minLines={5}
          readOnly={readOnly}
          maxLength={TEXT_LIMITS.longText}
          value={text}
          onSave={(value) => saveRevision({ text: value })}
        />
      )}
      {(caption !== "" || (file && !readOnly)) && (
        <EvidenceAutosaveField
          evidenceId={id}
          label={t("viewer.caption")}
          placeholder={t("viewer.captionPlaceholder")}
          multiline
          readOnly={readOnly}
          maxLength={TEXT_LIMITS.caption}
          value={caption}
          onSave={(value) => saveRevision({ caption: value })}
        />
      )}
      {evidence.actionId === null && (
        <FindingLinkField
          evidence={evidence}
          readOnly={readOnly}
          onChange={(findingId) => runTask(() => saveRevision({ findingId }))}
        />
      )}
      <EarlierVersions evidence={evidence} />
      {!readOnly && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t("viewer.remove")}
          onPress={() => runTask(removeEvidence)}
        />
      )}
    </Column>
  );
}

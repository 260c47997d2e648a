import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Column, Row } from "@/common/components/Stack";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { runTask } from "@/common/feedback/messages";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createEvidence } from "@/database/repositories/evidence";
import type { EvidenceTarget } from "@/media/MediaService";

import { useEvidenceList } from "../hooks/useEvidence";
import { CaptureButtons } from "./CaptureButtons";
import { EvidenceThumbnail } from "./EvidenceThumbnail";
import { TextEvidenceField } from "./TextEvidenceField";

interface PanelOptions {
  readOnly: boolean;
  /** Receives a confirmed transcript. Without it, that becomes text evidence. */
  onDictated?: (transcript: string) => void;
}

function PanelContent({
  target,
  readOnly,
  onDictated,
}: PanelOptions & { target: EvidenceTarget }): ReactNode {
  const { t } = useTranslation(["evidence", "common"]);
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const { data: items = [], error, refetch } = useEvidenceList(target);
  const [draftIds, setDraftIds] = useState<string[]>([]);

  const files = items.filter(({ kind }) => kind !== "text");
  const texts = new Map(
    items.filter(({ kind }) => kind === "text").map((item) => [item.id, item]),
  );
  if (draftIds.some((id) => texts.has(id))) {
    setDraftIds(draftIds.filter((id) => !texts.has(id)));
  }
  // Ids sort by creation time, so a draft keeps its position once it is saved.
  const textIds = [...new Set([...texts.keys(), ...draftIds])].sort();

  function openViewer(evidenceId: string): void {
    const { auditId } = target;
    navigation.navigate("EvidenceViewer", { auditId, evidenceId, readOnly });
  }

  function addTextEvidence(text: string): void {
    runTask(() => createEvidence(store, { ...target, kind: "text", text }));
  }

  if (readOnly && items.length === 0 && !error) return null;
  return (
    <Column gap={12}>
      {error && (
        <Banner
          tone="negative"
          message={getErrorMessage(error)}
          action={{ label: t("common:retry"), onPress: () => void refetch() }}
        />
      )}
      {files.length > 0 && (
        <Row wrap gap={10} role="group" aria-label={t("listLabel")}>
          {files.map((evidence) => (
            <EvidenceThumbnail
              key={evidence.id}
              evidence={evidence}
              onPress={() => openViewer(evidence.id)}
            />
          ))}
        </Row>
      )}
      {!readOnly && (
        <CaptureButtons
          target={target}
          onAddText={() => setDraftIds([...draftIds, store.createId()])}
          onDictated={onDictated ?? addTextEvidence}
        />
      )}
      {textIds.map((id) => (
        <TextEvidenceField
          key={id}
          id={id}
          evidence={texts.get(id)}
          target={target}
          readOnly={readOnly}
          onOpen={() => openViewer(id)}
          onDiscard={() => setDraftIds(draftIds.filter((it) => it !== id))}
        />
      ))}
    </Column>
  );
}

interface EvidencePanelProps extends PanelOptions {
  auditId: string;
  questionId: string | null;
  /** New evidence is linked to this finding. */
  findingId?: string | null;
  actionId?: string | null;
}

/** The evidence of a question, a corrective action or the audit itself. */
export function EvidencePanel({
  auditId,
  questionId,
  findingId = null,
  actionId = null,
  ...options
}: EvidencePanelProps): ReactNode {
  return (
    <PanelContent
      // Drafts and recordings stay with the record that they were begun on.
      key={actionId ?? questionId ?? auditId}
      target={{ auditId, questionId, findingId, actionId }}
      {...options}
    />
  );
}

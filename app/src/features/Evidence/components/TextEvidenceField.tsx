import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { AutosaveTextFieldHandle } from "@/common/components/AutosaveTextField";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Stack";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import {
  createEvidence,
  reviseEvidence,
} from "@/database/repositories/evidence";
import type { Evidence } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";
import type { EvidenceTarget } from "@/media/MediaService";

import { DictateButton } from "./DictateButton";
import { EvidenceAutosaveField } from "./EvidenceAutosaveField";

interface TextEvidenceFieldProps {
  id: string;
  /** Absent until the first text is saved, which creates the record. */
  evidence: Evidence | undefined;
  target: EvidenceTarget;
  readOnly: boolean;
  onOpen: () => void;
  onDiscard: () => void;
}

/** All edits made while it is mounted form one revision. */
export function TextEvidenceField({
  id,
  evidence,
  target,
  readOnly,
  onOpen,
  onDiscard,
}: TextEvidenceFieldProps): ReactNode {
  const { t } = useTranslation("evidence");
  const { store } = useWorkspace();
  const [revisionId] = useState(() => store.createId());
  const fieldRef = useRef<AutosaveTextFieldHandle>(null);
  const isCreatedRef = useRef(evidence !== undefined);

  async function saveText(text: string): Promise<void> {
    if (isCreatedRef.current) {
      await reviseEvidence(store, { id, revisionId, text });
    } else if (text.trim() !== "") {
      const fields = { ...target, id, revisionId, text };
      await createEvidence(store, { ...fields, kind: "text" });
      isCreatedRef.current = true;
    }
  }

  const buttons = (
    <Row gap={0}>
      {!readOnly && (
        <DictateButton
          {...target}
          onTranscript={(text) => fieldRef.current?.appendText(text)}
        />
      )}
      <IconButton
        icon={evidence ? "chevron-right" : "close"}
        tone="neutral"
        label={t(evidence ? "text.details" : "text.discard")}
        onPress={evidence ? onOpen : onDiscard}
      />
    </Row>
  );
  return (
    <EvidenceAutosaveField
      ref={fieldRef}
      evidenceId={id}
      label={t("text.label")}
      placeholder={t("text.placeholder")}
      multiline
      minLines={1}
      autoFocus={evidence === undefined}
      readOnly={readOnly}
      maxLength={TEXT_LIMITS.longText}
      value={evidence?.text ?? ""}
      onSave={saveText}
      trailing={buttons}
    />
  );
}

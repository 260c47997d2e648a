import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ReferencedFinding } from "@/domain/findings";

import { DeletedFindings } from "./DeletedFindings";
import { FindingEditor } from "./FindingEditor";

interface FindingEditorsProps {
  auditId: string;
  questionId: string | null;
  /** The stored findings of this question. */
  findings: ReferencedFinding[];
  isReadOnly: boolean;
  /** Opens a form while there is no finding, as for a negative result. */
  isRequired?: boolean;
  /** How often the user tried to leave without the required finding. */
  blockedCount?: number;
  needsReview?: boolean;
  startsWithDraft?: boolean;
}

export function FindingEditors({
  auditId,
  questionId,
  findings,
  isReadOnly,
  isRequired = false,
  blockedCount = 0,
  needsReview = false,
  startsWithDraft = false,
}: FindingEditorsProps): ReactNode {
  const { t } = useTranslation("findings");
  const { store } = useWorkspace();
  const [draft, setDraft] = useState(() => ({
    id: store.createId(),
    isOpen: startsWithDraft,
  }));
  const resetDraft = () => setDraft({ id: store.createId(), isOpen: false });

  const isDraftStored = findings.some(({ id }) => id === draft.id);
  if (isDraftStored) resetDraft();
  const isMissing = isRequired && findings.length === 0;
  const hasDraft = !isReadOnly && !isDraftStored && (draft.isOpen || isMissing);

  const editors = findings.map((finding) => (
    <FindingEditor
      key={finding.id}
      values={finding}
      finding={finding}
      isReadOnly={isReadOnly}
      needsReview={needsReview}
    />
  ));
  // The draft is in the same array, so that its editor keeps focus once stored.
  if (hasDraft) {
    editors.push(
      <FindingEditor
        key={draft.id}
        values={{
          id: draft.id,
          auditId,
          questionId,
          description: "",
          severity: isRequired ? "minor" : "observation",
        }}
        isReadOnly={false}
        autoFocus={draft.isOpen}
        blockedCount={isMissing ? blockedCount : 0}
        onDiscard={isMissing ? undefined : resetDraft}
      />,
    );
  }

  return (
    <>
      {editors}
      {!isReadOnly && !hasDraft && (
        <Button
          variant="text"
          icon="flag-plus-outline"
          label={t(findings.length > 0 ? "addAnother" : "add")}
          onPress={() => setDraft({ ...draft, isOpen: true })}
          style={styles.button}
        />
      )}
      <DeletedFindings
        auditId={auditId}
        questionId={questionId}
        buttonStyle={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginStart: -8, marginVertical: -10 },
});

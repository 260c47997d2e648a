import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { TextField } from "@/common/components/TextField";

import { MAX_LABEL_LENGTH } from "../services/annotation";

interface LabelDialogProps {
  onSubmit: (text: string) => void;
  onDismiss: () => void;
}

function LabelForm({
  onSubmit,
}: Pick<LabelDialogProps, "onSubmit">): ReactNode {
  const { t } = useTranslation("evidence");
  const [text, setText] = useState("");
  const isBlank = text.trim() === "";
  const submitLabel = (): void => {
    if (!isBlank) onSubmit(text.trim());
  };
  return (
    <>
      <TextField
        autoFocus
        label={t("editor.labelText")}
        value={text}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitLabel}
      />
      <Button
        variant="primary"
        label={t("editor.addLabel")}
        isDisabled={isBlank}
        onPress={submitLabel}
      />
    </>
  );
}

export function LabelDialog({
  onSubmit,
  onDismiss,
}: LabelDialogProps): ReactNode {
  const { t } = useTranslation("evidence");
  return (
    <Dialog title={t("editor.tool.label")} onDismiss={onDismiss}>
      <LabelForm onSubmit={onSubmit} />
    </Dialog>
  );
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { runTask, showMessage } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { Evidence, EvidenceFile } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";

import { useSpeechRecognition } from "../hooks/useSpeechRecognition";

interface TranscribeButtonProps {
  evidence: Evidence;
  file: EvidenceFile;
  onConfirm: (transcript: string) => Promise<void>;
}

export function TranscribeButton({
  evidence,
  file: { mimeType },
  onConfirm,
}: TranscribeButtonProps): ReactNode {
  const { t } = useTranslation("evidence");
  const { media } = useWorkspace();
  const { unavailableReason, transcribeFile } = useSpeechRecognition();
  const [isTranscribing, setIsTranscribing] = useState(false);

  async function fetchTranscript(): Promise<string> {
    const uri = await media.createDecryptedCopy(evidence);
    const text = await transcribeFile({ uri, mimeType }).finally(() =>
      media.platform.files.deleteCacheFile(uri),
    );
    return [...text.trim()].slice(0, TEXT_LIMITS.longText).join("");
  }

  async function transcribeAudio(): Promise<void> {
    setIsTranscribing(true);
    const transcript = await fetchTranscript().finally(() =>
      setIsTranscribing(false),
    );
    if (transcript === "") {
      showMessage(t("dictation.noSpeech"));
      return;
    }
    const isConfirmed = await askConfirmation({
      title: t("viewer.transcript"),
      message: transcript,
      confirmLabel: t("viewer.saveTranscript"),
    });
    if (isConfirmed) await onConfirm(transcript);
  }

  return (
    <Column gap={6}>
      <Button
        variant="tonal"
        icon="text-recognition"
        label={t("viewer.transcribe")}
        isDisabled={unavailableReason !== null}
        isLoading={isTranscribing}
        onPress={() => runTask(transcribeAudio)}
      />
      {unavailableReason && (
        <Text variant="caption" tone="muted" isCentered>
          {unavailableReason}
        </Text>
      )}
    </Column>
  );
}

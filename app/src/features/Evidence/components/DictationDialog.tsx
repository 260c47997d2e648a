import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { LiveRegion } from "@/common/components/LiveRegion";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";

import type { DictationSession } from "../hooks/useDictation";
import { LevelMeter } from "./LevelMeter";

interface DictationDialogProps {
  session: DictationSession;
  onTranscript: (transcript: string) => void;
}

/** Dismissing it keeps the audio, so a stray touch loses nothing. */
export function DictationDialog({
  session,
  onTranscript,
}: DictationDialogProps): ReactNode {
  const { t } = useTranslation("evidence");
  const { colors } = useTheme();
  const styles = useStyles();
  const { recorder, step, stopListening, keepAudio, discardAudio } = session;

  const actions = (
    <>
      <Button
        variant="text"
        label={t("dictation.discard")}
        onPress={discardAudio}
      />
      {step.name === "listening" ? (
        <Button
          variant="primary"
          icon="stop"
          label={t("dictation.stop")}
          onPress={stopListening}
        />
      ) : (
        <Button label={t("dictation.keepAudio")} onPress={keepAudio} />
      )}
      {step.name === "confirming" && (
        <Button
          variant="primary"
          label={t("dictation.insert")}
          onPress={() => {
            onTranscript(step.transcript);
            discardAudio();
          }}
        />
      )}
    </>
  );

  return (
    <Dialog
      title={t("dictation.dictate")}
      onDismiss={keepAudio}
      actions={actions}
    >
      {step.name === "listening" && (
        <>
          <Text tone="muted">{t("dictation.listening")}</Text>
          <LevelMeter recorder={recorder} onEnd={stopListening} />
        </>
      )}
      {step.name === "transcribing" && (
        <Row gap={12} aria-live="polite">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text tone="muted">{t("dictation.transcribing")}</Text>
        </Row>
      )}
      {step.name === "confirming" && (
        <>
          <Text tone="muted">{t("dictation.confirm")}</Text>
          <LiveRegion message={step.transcript} style={styles.transcript}>
            <Text selectable>{step.transcript}</Text>
          </LiveRegion>
        </>
      )}
    </Dialog>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  transcript: {
    backgroundColor: colors.inset,
    borderRadius: radii.field,
    padding: 16,
  },
}));

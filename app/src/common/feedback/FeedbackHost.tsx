import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { Text } from "@/common/components/Text";
import { useAnnouncement } from "@/common/hooks/useAnnouncement";
import { radii } from "@/common/theme/tokens";

import { dismissMessage, useMessageStore } from "./messages";
import { usePromptStore } from "./prompts";

/** Keeps the tab bar and a screen's footer reachable. */
const MESSAGE_OFFSET = 76;

export function PromptHost(): ReactNode {
  const { t } = useTranslation();
  const prompt = usePromptStore((state) => state.prompt);
  if (!prompt) return null;
  const cancel = () => prompt.resolve(null);
  return (
    <Dialog
      title={prompt.title}
      onDismiss={cancel}
      actions={
        <>
          <Button
            variant="text"
            label={prompt.cancelLabel ?? t("cancel")}
            onPress={cancel}
          />
          {prompt.choices.map(({ value, label, variant }, index) => (
            <Button
              key={value}
              label={label}
              variant={variant}
              onPress={() => prompt.resolve(index)}
            />
          ))}
        </>
      }
    >
      <Text tone="muted">{prompt.message}</Text>
    </Dialog>
  );
}

export function MessageHost(): ReactNode {
  const message = useMessageStore((state) => state.message);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  useAnnouncement(message?.text);
  if (!message) return null;
  return (
    <Snackbar
      key={message.text}
      visible
      duration={message.action ? 8000 : 5000}
      action={message.action}
      onDismiss={dismissMessage}
      wrapperStyle={[
        styles.wrapper,
        { bottom: keyboardHeight + MESSAGE_OFFSET },
      ]}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: "center", maxWidth: 560 },
  snackbar: { borderRadius: radii.button },
});

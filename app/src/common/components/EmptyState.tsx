import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import type { ToneName } from "@/common/theme/palettes";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";
import { Text } from "./Text";

/** In a lower window, such as a phone on its side, only the text fits. */
const ICON_MIN_WINDOW_HEIGHT = 480;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactNode {
  const hasIcon = useWindowDimensions().height >= ICON_MIN_WINDOW_HEIGHT;
  return (
    <Column
      align="center"
      justify="center"
      gap={20}
      style={[styles.container, hasIcon && styles.padded]}
    >
      {hasIcon && <IconTile icon={icon} tone={tone} size={104} />}
      <Column gap={8} style={styles.text}>
        <Text role="heading" variant="question" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={t("loadFailed")}
      message={getErrorMessage(error)}
    >
      <Button icon="refresh" label={t("retry")} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 16 },
  padded: { paddingVertical: 40 },
  text: { maxWidth: 380 },
});

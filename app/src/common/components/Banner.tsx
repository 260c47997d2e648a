import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ToneName } from "@/common/theme/palettes";
import { useAnnouncement } from "@/common/hooks/useAnnouncement";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = "information",
  icon = tone === "negative" ? "alert-circle" : "information",
  action,
}: BannerProps): ReactNode {
  const { text, container } = useTheme().colors.tones[tone];
  useAnnouncement(tone === "negative" ? message : undefined);
  return (
    <Row
      role={tone === "negative" ? "alert" : undefined}
      aria-live="polite"
      wrap
      gap={12}
      justify="flex-end"
      style={[styles.banner, { backgroundColor: container }]}
    >
      <Row gap={12} style={styles.message}>
        <Icon name={icon} color={text} />
        <Text tone={tone}>{message}</Text>
      </Row>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.button, paddingHorizontal: 14, rowGap: 0 },
  // A long action wraps below the message instead of squeezing it.
  message: { flexBasis: 225, flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
  action: {
    justifyContent: "center",
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
  },
});

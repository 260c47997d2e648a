import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";

import { Row } from "./Stack";
import { Text } from "./Text";

const MAX_VISIBLE_AVATARS = 3;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: ToneName;
  /** Replaces the initials. */
  text?: string;
}

export const Avatar = memo(function Avatar({
  name,
  size = 40,
  tone = "primary",
  text = getInitials(name),
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors.tones[tone].container;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant="label"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {text}
      </Text>
    </View>
  );
});

export function AvatarGroup({ names }: { names: string[] }): ReactNode {
  const styles = useStyles();
  const hiddenCount = names.length - MAX_VISIBLE_AVATARS;
  return (
    <Row role="img" aria-label={names.join(", ")} gap={0}>
      {names.slice(0, MAX_VISIBLE_AVATARS).map((name, index) => (
        <View key={index} style={styles.overlapped}>
          <Avatar
            name={name}
            size={30}
            tone={index % 2 === 0 ? "primary" : "information"}
          />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Avatar name="" text={`+${hiddenCount}`} size={30} tone="neutral" />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  avatar: {
    alignItems: "center",
    borderColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 2,
    justifyContent: "center",
  },
  overlapped: { marginEnd: -6 },
}));

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";

import { Text } from "./Text";

export function CountBadge({
  count,
  tone,
}: {
  count: number;
  tone: ToneName;
}): ReactNode {
  const backgroundColor = useTheme().colors.tones[tone].container;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="captionStrong" tone={tone}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: radii.full,
    justifyContent: "center",
    minHeight: 26,
    minWidth: 28,
    paddingHorizontal: 8,
  },
});

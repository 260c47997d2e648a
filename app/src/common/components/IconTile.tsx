import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconTile({
  icon,
  tone = "primary",
  size = 44,
}: IconTileProps): ReactNode {
  const { text, container } = useTheme().colors.tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: container }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";

interface ListControlsProps {
  filter: ReactNode;
  search: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A list's filter and search field: one row on a large screen, otherwise two. */
export function ListControls({
  filter,
  search,
  style,
}: ListControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.controls, style]}>
      <View style={styles.filter}>{filter}</View>
      <View style={styles.search}>{search}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ isLarge }) => ({
  controls: {
    flexDirection: isLarge ? "row" : "column-reverse",
    gap: isLarge ? 16 : 6,
  },
  filter: isLarge ? { flex: 1, minWidth: 0 } : {},
  search: isLarge ? { width: 300 } : {},
}));

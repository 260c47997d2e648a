import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 0,
  align,
  justify,
  fill = false,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

export function Row({
  gap = 8,
  align = "center",
  wrap = false,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});

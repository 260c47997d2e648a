import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";

interface PanesProps {
  main: ReactNode;
  side: ReactNode;
}

/** Two columns on a wide screen; otherwise `side` follows `main`. */
export function Panes({ main, side }: PanesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.main}>{main}</View>
      <View style={styles.side}>{side}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ isWide, isLarge }) => ({
  panes: { flexDirection: isWide ? "row" : "column", gap: 16 },
  main: isWide ? { flex: 1, gap: 16, minWidth: 0 } : { gap: 16 },
  side: isWide ? { gap: 16, width: isLarge ? 340 : 280 } : { gap: 16 },
}));

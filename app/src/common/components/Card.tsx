import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii } from "@/common/theme/tokens";

import { Row } from "./Stack";
import { Text } from "./Text";

interface CardProps extends ViewProps {
  title?: string;
  /** Rendered at the end of the title row. */
  action?: ReactNode;
  gap?: number;
  /** Removes the padding, for rows that span the card. */
  isFlush?: boolean;
}

export function Card({
  title,
  action,
  gap = 12,
  isFlush = false,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.card,
        isFlush ? styles.flush : [styles.padded, { gap }],
        style,
      ]}
    >
      {title !== undefined && (
        <Row justify="space-between" style={isFlush && styles.padded}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  flush: { overflow: "hidden" },
  padded: { padding: isPhone ? 16 : 20 },
  action: { marginEnd: -12, marginVertical: -12 },
}));

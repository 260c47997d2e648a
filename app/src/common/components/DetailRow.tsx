import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/common/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
}

export function DetailRow({ icon, label, value }: DetailRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row accessible gap={12} align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} color={colors.mutedText} />
      </View>
      <Column fill>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 8 } });

import type { ReactNode } from "react";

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
    <Row accessible gap={12}>
      <Icon name={icon} color={colors.mutedText} />
      <Column fill>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Column>
    </Row>
  );
}

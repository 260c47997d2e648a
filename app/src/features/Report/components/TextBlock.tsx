import type { ReactNode } from "react";

import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";

import type { LabeledText } from "../services/reportText";

export function TextBlock({ label, value }: LabeledText): ReactNode {
  return (
    <Column accessible gap={2}>
      <Text variant="captionStrong" tone="muted">
        {label}
      </Text>
      <Text>{value}</Text>
    </Column>
  );
}

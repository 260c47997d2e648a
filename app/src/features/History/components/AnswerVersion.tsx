import type { ReactNode } from "react";
import { View } from "react-native";

import { AnswerSummary } from "@/common/components/AnswerSummary";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii } from "@/common/theme/tokens";
import type { AnswerContent } from "@/domain/answers";

interface AnswerVersionProps {
  label: string;
  answer: AnswerContent;
  byline?: ReactNode;
  action?: ReactNode;
}

/** One side of a comparison. Two of them share a wrapping row. */
export function AnswerVersion({
  label,
  answer,
  byline,
  action,
}: AnswerVersionProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.version}>
      <Column gap={8}>
        <Column gap={2}>
          <Text variant="overline" tone="muted">
            {label}
          </Text>
          {byline}
        </Column>
        <AnswerSummary answer={answer} />
      </Column>
      {action}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  version: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radii.button,
    borderWidth: 1,
    flexBasis: isPhone ? "100%" : 140,
    flexGrow: 1,
    gap: 16,
    justifyContent: "space-between",
    padding: 14,
  },
}));

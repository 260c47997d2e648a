import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";

/** Longer guidance would push the result buttons off a phone's screen. */
const COLLAPSED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 3;

export function Guidance({ text }: { text: string }): ReactNode {
  const { t } = useTranslation("questions");
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= COLLAPSED_LENGTH) return <Text tone="muted">{text}</Text>;
  return (
    <Column>
      <Text
        tone="muted"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {text}
      </Text>
      <Column align="flex-end">
        <Button
          variant="text"
          label={t(isExpanded ? "hideGuidance" : "showGuidance")}
          trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Column>
    </Column>
  );
}

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/common/components/Badge";
import { Touchable } from "@/common/components/Touchable";
import { useFormatter } from "@/common/hooks/useFormatter";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { usePreviousAnswer } from "../hooks/usePreviousAnswer";
import { PreviousAnswerDialog } from "./PreviousAnswerDialog";

interface PreviousResultProps {
  previousAuditId: string;
  questionKey: string;
}

/** "Negative last time · Jul 2026". A press shows what was recorded then. */
export function PreviousResult({
  previousAuditId,
  questionKey,
}: PreviousResultProps): ReactNode {
  const { t } = useTranslation("actions");
  const { formatMonthAndYear } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const previous = usePreviousAnswer(previousAuditId, questionKey);
  if (!previous) return null;

  const { audit, answer, findings, actions } = previous;
  const isNegative = answer.result === "negative";
  const openActionCount = actions.filter(
    ({ status }) => status === "open",
  ).length;
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.target}>
        <Badge
          icon="repeat"
          tone={isNegative ? "warning" : "neutral"}
          label={t(`previous.result.${answer.result}`, {
            month: formatMonthAndYear(audit.startDate),
          })}
        />
        {!isNegative && findings.length > 0 && (
          <Badge
            icon="flag"
            tone="warning"
            label={t("previous.findingCount", { count: findings.length })}
          />
        )}
        {openActionCount > 0 && (
          <Badge
            icon="clipboard-check-outline"
            tone="primary"
            label={t("previous.openActionCount", { count: openActionCount })}
          />
        )}
      </Touchable>
      {isOpen && (
        <PreviousAnswerDialog
          previous={previous}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target from raising the badge row.
  target: {
    alignContent: "center",
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    gap: 8,
    marginVertical: -11,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 11,
  },
});

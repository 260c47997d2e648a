import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AnswerContent } from "@/domain/answers";

import { Badge, ResultBadge } from "./Badge";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface AnswerSummaryProps {
  answer: AnswerContent;
  maxNoteLines?: number;
}

export function AnswerSummary({
  answer,
  maxNoteLines,
}: AnswerSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      <Row wrap gap={6}>
        <ResultBadge result={answer.result} />
        {answer.score !== null && (
          <Badge
            tone="information"
            icon="star"
            label={t("scoreValue", { score: answer.score })}
          />
        )}
        {answer.flagged && (
          <Badge tone="negative" icon="flag" label={t("flagged")} />
        )}
      </Row>
      {answer.note !== "" && (
        <Text
          selectable={maxNoteLines === undefined}
          numberOfLines={maxNoteLines}
        >
          {answer.note}
        </Text>
      )}
    </Column>
  );
}

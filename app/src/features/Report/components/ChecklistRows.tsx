import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ResultBadge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { ResultBar } from "@/common/components/ResultProgress";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii } from "@/common/theme/tokens";

import { useTextContext } from "../hooks/useTextContext";
import type {
  ReportEvidence,
  ReportQuestion,
  ReportSection,
} from "../services/reportModel";
import {
  describeAttributes,
  formatQuestionScore,
  formatScore,
} from "../services/reportText";
import { EvidenceList } from "./EvidenceList";
import { TextBlock } from "./TextBlock";

export function SectionRow({ section }: { section: ReportSection }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={16} style={styles.section}>
      <Column fill>
        <Text role="heading" variant="heading">
          {section.title}
        </Text>
      </Column>
      <View style={styles.bar}>
        <ResultBar progress={section.progress} />
      </View>
      <Text variant="label" style={styles.score}>
        {formatScore(section.score) ?? "–"}
      </Text>
    </Row>
  );
}

export function QuestionRow({
  question,
}: {
  question: ReportQuestion;
}): ReactNode {
  const context = useTextContext();
  const styles = useStyles();
  const { note, result } = question.answer;
  const title = `${question.number}. ${question.text}`;
  const attributes = describeAttributes(question, context);
  const score = formatQuestionScore(question);
  return (
    <Column gap={8} style={styles.question}>
      <View style={styles.heading}>
        <Column gap={2} style={styles.wording}>
          <Text variant="bodyStrong">{title}</Text>
          {attributes !== "" && (
            <Text variant="caption" tone="muted">
              {attributes}
            </Text>
          )}
        </Column>
        <Row style={styles.answer}>
          <ResultBadge result={result} />
          {score !== null && (
            <Text variant="caption" tone="muted">
              {score}
            </Text>
          )}
        </Row>
      </View>
      {note.trim() !== "" && (
        <TextBlock label={context.t("sheets.note")} value={note} />
      )}
      <EvidenceList evidence={question.evidence} />
    </Column>
  );
}

export function GeneralEvidenceRow({
  evidence,
}: {
  evidence: ReportEvidence[];
}): ReactNode {
  const { t } = useTranslation("report");
  const styles = useStyles();
  return (
    <Card title={t("generalEvidence")} style={styles.generalEvidence}>
      <EvidenceList evidence={evidence} />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  section: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.button,
    borderWidth: 1,
    marginTop: 12,
    paddingHorizontal: isPhone ? 16 : 20,
    paddingVertical: 14,
  },
  bar: { width: isPhone ? 56 : 200 },
  score: { minWidth: 56, textAlign: "right" },
  question: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: isPhone ? 16 : 20,
    paddingVertical: 12,
  },
  heading: {
    alignItems: "flex-start",
    flexDirection: isPhone ? "column" : "row",
    gap: isPhone ? 6 : 16,
  },
  wording: isPhone ? { alignSelf: "stretch" } : { flex: 1 },
  answer: { flexDirection: isPhone ? "row" : "row-reverse" },
  generalEvidence: { marginTop: 8 },
}));

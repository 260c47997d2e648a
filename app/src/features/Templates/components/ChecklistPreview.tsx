import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { VirtualList } from "@/common/components/VirtualList";
import { createStyleHook } from "@/common/theme/createStyleHook";
import type {
  ImportedQuestion,
  ImportedSection,
} from "@/domain/checklistImport/types";

type NumberedQuestion = ImportedQuestion & { number: number };

function SectionHeading({ section }: { section: ImportedSection }): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
  return (
    <Row gap={12} style={styles.section}>
      <Column fill>
        <Text role="heading" variant="label">
          {section.title}
        </Text>
      </Column>
      <Text variant="caption" tone="muted">
        {t("questionCount", { count: section.questions.length })}
      </Text>
    </Row>
  );
}

function QuestionSummary({
  question,
}: {
  question: NumberedQuestion;
}): ReactNode {
  const { t } = useTranslation(["templates", "common"]);
  const styles = useStyles();
  const { number, text, guidance, clause, maxScore, allowNA } = question;
  return (
    <Row gap={12} align="flex-start" style={styles.question}>
      <Text tone="muted" style={styles.number}>
        {number}
      </Text>
      <Column fill gap={6}>
        <Text variant="bodyStrong">{text}</Text>
        {guidance !== "" && (
          <Text variant="caption" tone="muted">
            {guidance}
          </Text>
        )}
        <Row wrap gap={6}>
          {clause !== "" && <Badge label={t("common:clause", { clause })} />}
          {maxScore !== null && (
            <Badge tone="primary" label={t("scoreRange", { maxScore })} />
          )}
          {allowNA && <Badge tone="information" label={t("naAllowed")} />}
        </Row>
      </Column>
    </Row>
  );
}

/** A read-only, virtualized checklist. */
export function ChecklistPreview({
  sections,
}: {
  sections: ImportedSection[];
}): ReactNode {
  const items = useMemo(() => listItems(sections), [sections]);
  return (
    <VirtualList
      data={items}
      tabIndex={0}
      getItemType={(item) => ("title" in item ? "section" : "question")}
      renderItem={({ item }) =>
        "title" in item ? (
          <SectionHeading section={item} />
        ) : (
          <QuestionSummary question={item} />
        )
      }
    />
  );
}

function listItems(
  sections: ImportedSection[],
): (ImportedSection | NumberedQuestion)[] {
  let number = 0;
  return sections.flatMap((section) => [
    section,
    ...section.questions.map((question) => ({ ...question, number: ++number })),
  ]);
}

const useStyles = createStyleHook(({ colors }) => ({
  section: {
    backgroundColor: colors.inset,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  question: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  number: { flexShrink: 0, minWidth: 24 },
}));

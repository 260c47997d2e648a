import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/common/components/Card";
import { ChipGroup } from "@/common/components/ChipGroup";
import { ScreenList } from "@/common/components/ScreenList";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";

import type {
  Report,
  ReportEvidence,
  ReportFinding,
  ReportQuestion,
  ReportSection,
} from "../services/reportModel";
import { GeneralEvidenceRow, QuestionRow, SectionRow } from "./ChecklistRows";
import { FindingCard } from "./FindingCard";
import { ReportSummary } from "./ReportSummary";
import { TextBlock } from "./TextBlock";

type ReportPart = "findings" | "sections" | "checklist";

type ListItem = { id: string } & (
  | { type: "finding"; finding: ReportFinding }
  | { type: "section"; section: ReportSection }
  | { type: "question"; question: ReportQuestion }
  | { type: "generalEvidence"; evidence: ReportEvidence[] }
);

function listItems(report: Report, part: ReportPart): ListItem[] {
  if (part === "findings") {
    return report.findings.map((finding) => ({
      id: finding.id,
      type: "finding",
      finding,
    }));
  }
  const items: ListItem[] = [];
  for (const section of report.sections) {
    items.push({ id: section.id, type: "section", section });
    if (part === "sections") continue;
    for (const question of section.questions) {
      items.push({ id: question.id, type: "question", question });
    }
  }
  const evidence = report.generalEvidence;
  if (part === "checklist" && evidence.length > 0) {
    items.push({ id: report.audit.id, type: "generalEvidence", evidence });
  }
  return items;
}

function renderItem({ item }: { item: ListItem }) {
  switch (item.type) {
    case "finding":
      return <FindingCard finding={item.finding} />;
    case "section":
      return <SectionRow section={item.section} />;
    case "question":
      return <QuestionRow question={item.question} />;
    case "generalEvidence":
      return <GeneralEvidenceRow evidence={item.evidence} />;
  }
}

/** The summary, followed by one virtualized part of the report. */
export function ReportList({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const [part, setPart] = useState<ReportPart>("findings");
  const findingsLabel = `${t("common:findings")} ${report.findings.length}`;
  const checklistLabel = `${t("checklist")} ${report.audit.progress.total}`;
  return (
    <ScreenList
      data={listItems(report, part)}
      renderItem={renderItem}
      getItemType={({ type }) => type}
      ListHeaderComponent={
        <Column gap={16} style={styles.header}>
          <ReportSummary report={report} />
          <ChipGroup
            label={t("part")}
            isScrollable
            value={part}
            onChange={setPart}
            options={[
              { value: "findings", label: findingsLabel },
              { value: "sections", label: t("scoreBySection") },
              { value: "checklist", label: checklistLabel },
            ]}
          />
        </Column>
      }
      ListEmptyComponent={
        part === "findings" ? (
          <Card>
            <Text tone="muted">{t("noFindings")}</Text>
          </Card>
        ) : null
      }
      ListFooterComponent={
        <Column gap={12} style={styles.footer}>
          <TextBlock label={t("sampling")} value={t("samplingStatement")} />
          <TextBlock
            label={t("contentHash")}
            value={report.contentHash.replace(/.{8}(?!$)/g, "$& ")}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  footer: { paddingTop: 20 },
});

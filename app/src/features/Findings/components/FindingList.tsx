import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/common/components/ChipGroup";
import { EmptyState } from "@/common/components/EmptyState";
import { ScreenList } from "@/common/components/ScreenList";
import {
  useAnswerMarks,
  useUnreviewedConflicts,
} from "@/common/hooks/auditQueries";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import { listEvidence } from "@/database/repositories/evidence";
import { hasDisplacedNegative } from "@/domain/conflicts";
import { selectFindingEvidence } from "@/domain/findingEvidence";
import type { ReferencedFinding } from "@/domain/findings";
import type { Severity } from "@/domain/records";

import { FindingRow } from "./FindingRow";

type SeverityFilter = Severity | "all";

const FILTERS: SeverityFilter[] = ["all", "major", "minor", "observation"];

interface FindingListProps {
  audit: AuditDetail;
  findings: ReferencedFinding[];
}

export function FindingList({ audit, findings }: FindingListProps): ReactNode {
  const { t } = useTranslation(["findings", "common"]);
  const auditId = audit.id;
  const [filter, setFilter] = useState<SeverityFilter>("all");
  const marks = useAnswerMarks(auditId);
  const conflicts = useUnreviewedConflicts(auditId).data ?? [];
  const evidence =
    useStoreQuery({
      key: ["findingEvidence"],
      auditId,
      entities: ["evidence", "media", "findings"],
      read: (store) => listEvidence(store, { auditId, actionId: null }),
    }).data ?? [];

  const filterFindings = (by: SeverityFilter) =>
    findings.filter(({ severity }) => by === "all" || severity === by);

  function renderItem({ item: finding }: { item: ReferencedFinding }) {
    const question = audit.checklist.questionsById.get(
      finding.questionId ?? "",
    );
    const answer = question && marks.get(question.id);
    return (
      <FindingRow
        finding={finding}
        question={question}
        thumbnail={selectFindingEvidence(finding, evidence).find(
          ({ kind }) => kind === "photo",
        )}
        needsReview={
          answer !== undefined && hasDisplacedNegative(answer, conflicts)
        }
      />
    );
  }

  return (
    <ScreenList
      data={filterFindings(filter)}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.filters}>
          <ChipGroup
            label={t("filter")}
            isScrollable
            value={filter}
            onChange={setFilter}
            options={FILTERS.map((value) => ({
              value,
              label: `${value === "all" ? t("all") : t(`common:severity.${value}`)} ${filterFindings(value).length}`,
            }))}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="flag-outline" tone="neutral" title={t("noMatch")} />
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: 12 },
});

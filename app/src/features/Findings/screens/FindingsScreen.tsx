import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuditFallback } from "@/common/components/AuditFallback";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { useAudit, useFindings } from "@/common/hooks/auditQueries";
import type { ScreenProps } from "@/common/navigation/routes";
import { useTheme } from "@/common/theme/theme";

import { FindingList } from "../components/FindingList";

export function FindingsScreen({
  route,
  navigation,
}: ScreenProps<"Findings">): ReactNode {
  const { auditId } = route.params;
  const { t } = useTranslation("findings");
  const { isPhone } = useTheme();
  const auditQuery = useAudit(auditId);
  const findingsQuery = useFindings(auditId);
  const audit = auditQuery.data;
  if (!audit) return <AuditFallback query={auditQuery} />;
  return (
    <Screen
      title={t("title")}
      eyebrow={audit.title}
      isScrollable={findingsQuery.data?.length === 0}
      actions={
        audit.isEditable && (
          <Button
            icon="plus"
            label={t("addGeneral")}
            isLabelHidden={isPhone}
            onPress={() =>
              navigation.navigate("GeneralFindings", {
                auditId,
                isAdding: true,
              })
            }
          />
        )
      }
    >
      <QueryView query={findingsQuery}>
        {(findings) =>
          findings.length > 0 ? (
            <FindingList audit={audit} findings={findings} />
          ) : (
            <EmptyState
              icon="flag-outline"
              title={t("emptyTitle")}
              message={t(
                audit.status === "closed" ? "emptyClosed" : "emptyMessage",
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

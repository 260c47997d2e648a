import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { Row } from "@/common/components/Stack";
import { useAudits } from "@/common/hooks/auditQueries";
import { useIsPlanner } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";
import { UnsentCompanyNotices } from "@/features/Auth";
import { LastSyncLabel, SyncButton } from "@/features/Sync";

import { CompanyButton } from "../components/CompanyButton";
import { EmptyPlan } from "../components/EmptyPlan";
import { PlanList } from "../components/PlanList";

export function AuditPlanScreen(): ReactNode {
  const { t } = useTranslation("audits");
  const { isLarge, isPhone } = useTheme();
  const navigation = useAppNavigation();
  const auditsQuery = useAudits();
  const hasCreateButton = useIsPlanner() && Boolean(auditsQuery.data?.length);
  const createButton = hasCreateButton && (
    <Button
      variant="primary"
      icon="plus"
      isLabelHidden={isPhone}
      label={t("createAudit")}
      onPress={() => navigation.navigate("AuditForm")}
    />
  );
  return (
    <Screen
      isTab
      isScrollable={false}
      title={t("plan.title")}
      eyebrow={<CompanyButton />}
      actions={
        <>
          {isLarge && <LastSyncLabel />}
          <SyncButton />
          {createButton}
        </>
      }
    >
      {!isLarge && (
        <Row style={styles.syncRow}>
          <LastSyncLabel />
        </Row>
      )}
      <UnsentCompanyNotices />
      <QueryView query={auditsQuery}>
        {(audits) =>
          audits.length === 0 ? <EmptyPlan /> : <PlanList audits={audits} />
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ syncRow: { marginVertical: -16 } });

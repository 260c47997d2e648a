import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { ListRow } from "@/common/components/ListRow";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

export function CompanyCard(): ReactNode {
  const { t } = useTranslation(["settings", "auth", "team", "common"]);
  const navigation = useAppNavigation();
  const { company } = useWorkspace();
  return (
    <Card isFlush>
      <ListRow
        icon="domain"
        title={company.name}
        description={t("company.code", { code: company.code })}
        trailing={
          <Badge
            tone={company.role === "planner" ? "primary" : "neutral"}
            label={t(`common:role.${company.role}`)}
          />
        }
      />
      <ListRow
        icon="swap-horizontal"
        title={t("auth:companies.title")}
        description={t("company.setupHint")}
        hasDivider
        onPress={() => navigation.navigate("CompanySetup")}
      />
      {company.role === "planner" && (
        <ListRow
          icon="account-group-outline"
          title={t("team:title")}
          description={t("company.teamHint")}
          hasDivider
          onPress={() => navigation.navigate("Team")}
        />
      )}
    </Card>
  );
}

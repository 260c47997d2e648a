import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/common/components/Screen";
import { runTask } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ScreenProps } from "@/common/navigation/routes";
import { FORM_MAX_WIDTH } from "@/common/theme/tokens";

import { AddCompanyCard } from "../components/AddCompanyCard";
import { CompanyList } from "../components/CompanyList";
import { useUnsentChanges } from "../hooks/useUnsentChanges";
import { useUserReload } from "../hooks/useUserReload";

export function CompanySetupScreen({
  navigation,
}: ScreenProps<"CompanySetup">): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const { user, company } = useWorkspace();
  const unsentChanges = useUnsentChanges();
  useUserReload();

  return (
    <Screen
      title={t("companies.title")}
      eyebrow={user.email}
      maxWidth={FORM_MAX_WIDTH}
    >
      <CompanyList
        companies={user.companies}
        activeCompanyId={company.id}
        unsentChanges={unsentChanges}
        onSelect={({ id }) => {
          if (id === company.id) navigation.goBack();
          else runTask(() => session.switchCompany(id));
        }}
      />
      <AddCompanyCard />
    </Screen>
  );
}

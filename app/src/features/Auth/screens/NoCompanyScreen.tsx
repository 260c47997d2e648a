import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { runTask } from "@/common/feedback/messages";
import { useServices, useSessionState } from "@/common/hooks/useServices";

import { AddCompanyCard } from "../components/AddCompanyCard";
import { AuthLayout } from "../components/AuthLayout";
import { CompanyList } from "../components/CompanyList";
import { LogoutButton } from "../components/LogoutButton";

export function NoCompanyScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const state = useSessionState();
  if (state.status !== "noCompany") return null;

  const { user, removedFrom } = state;
  const hasCompanies = user.companies.length > 0;
  return (
    <AuthLayout
      title={t(hasCompanies ? "noCompany.title" : "noCompany.joinTitle")}
      message={
        removedFrom
          ? t("noCompany.removed", { company: removedFrom.companyName })
          : t("noCompany.message", { email: user.email })
      }
    >
      {removedFrom !== null && removedFrom.unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="content-save-outline"
          message={t("noCompany.unsentKept", {
            count: removedFrom.unsentCount,
          })}
        />
      )}
      {hasCompanies && (
        <CompanyList
          companies={user.companies}
          activeCompanyId={null}
          onSelect={({ id }) => runTask(() => session.switchCompany(id))}
        />
      )}
      <AddCompanyCard />
      <LogoutButton />
    </AuthLayout>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { ListRow } from "@/common/components/ListRow";
import { Column } from "@/common/components/Stack";
import type { Company } from "@/domain/records";
import type { UnsentChanges } from "@/session/SessionManager";

interface CompanyListProps {
  companies: Company[];
  activeCompanyId: string | null;
  unsentChanges?: UnsentChanges[];
  onSelect: (company: Company) => void;
}

export function CompanyList({
  companies,
  activeCompanyId,
  unsentChanges = [],
  onSelect,
}: CompanyListProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);

  function describeCompany({ id, code, role }: Company): string {
    const unsent = unsentChanges.find(({ company }) => company.id === id);
    const parts = [t(`common:role.${role}`), code];
    if (unsent) parts.push(t("logout.unsentCount", { count: unsent.count }));
    return parts.join(" · ");
  }

  return (
    <Card title={t("companies.listTitle")} isFlush>
      <Column role="radiogroup" aria-label={t("companies.listTitle")}>
        {companies.map((company) => {
          const isActive = company.id === activeCompanyId;
          return (
            <ListRow
              key={company.id}
              role="radio"
              title={company.name}
              description={describeCompany(company)}
              leading={
                <IconTile
                  icon="domain"
                  tone={isActive ? "primary" : "neutral"}
                />
              }
              isChecked={isActive}
              hasDivider
              onPress={() => onSelect(company)}
            />
          );
        })}
      </Column>
    </Card>
  );
}

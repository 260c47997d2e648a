import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { runTask } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";

import { useUnsentChanges } from "../hooks/useUnsentChanges";

/** Only the open company syncs, so the sync button omits the others' work. */
export function UnsentCompanyNotices(): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const activeCompanyId = useWorkspace().company.id;
  return useUnsentChanges()
    .filter(
      ({ company, isMember }) => isMember && company.id !== activeCompanyId,
    )
    .map(({ company: { id, name }, count }) => (
      <Banner
        key={id}
        tone="warning"
        icon="cloud-upload-outline"
        message={t("companies.unsent", { name, count })}
        action={{
          label: t("companies.switch"),
          onPress: () => runTask(() => session.switchCompany(id)),
        }}
      />
    ));
}

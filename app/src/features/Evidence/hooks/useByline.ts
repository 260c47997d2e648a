import { useTranslation } from "react-i18next";

import { useMemberName } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";

type FormatByline = (entry: { createdBy: string; createdAt: string }) => string;

/** Returns a function that formats who created an entry, and when. */
export function useByline(): FormatByline {
  const { t } = useTranslation("evidence");
  const { formatRecentTime } = useFormatter();
  const getMemberName = useMemberName();
  return ({ createdBy, createdAt }) =>
    t("viewer.byline", {
      author: getMemberName(createdBy),
      time: formatRecentTime(createdAt),
    });
}

import { useTranslation } from "react-i18next";

import { useFormatter } from "@/common/hooks/useFormatter";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { listMembers } from "@/database/repositories/members";

type FormatByline = (entry: { createdBy: string; createdAt: string }) => string;

/** Returns a function that formats who created an entry, and when. */
export function useByline(): FormatByline {
  const { t } = useTranslation(["evidence", "common"]);
  const { formatRecentTime } = useFormatter();
  const { data: members } = useStoreQuery({
    key: ["members"],
    entities: ["members"],
    read: listMembers,
  });
  return ({ createdBy, createdAt }) => {
    const time = formatRecentTime(createdAt);
    if (!members) return time;
    const author = members.find(({ id }) => id === createdBy)?.displayName;
    return t("viewer.byline", {
      author: author ?? t("common:formerMember"),
      time,
    });
  };
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Byline } from "@/common/components/Byline";
import { Card } from "@/common/components/Card";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import type { Evidence } from "@/domain/records";

function getWording({ text, caption }: Pick<Evidence, "text" | "caption">) {
  return [text, caption].filter(Boolean).join("\n");
}

/** Lists the wordings that a later revision replaced, newest first. */
export function EarlierVersions({
  evidence: { revisions },
}: {
  evidence: Evidence;
}): ReactNode {
  const { t } = useTranslation("evidence");
  const replacedRevisions = revisions.filter((revision, index) => {
    const next = revisions[index + 1];
    const wording = getWording(revision);
    return next && wording !== "" && wording !== getWording(next);
  });
  if (replacedRevisions.length === 0) return null;
  return (
    <Card title={t("text.earlierVersions")}>
      {replacedRevisions.reverse().map((revision) => (
        <Column key={revision.id} gap={2}>
          <Byline userId={revision.createdBy} timestamp={revision.createdAt} />
          <Text selectable>{getWording(revision)}</Text>
        </Column>
      ))}
    </Card>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Text } from "@/common/components/Text";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { runTask } from "@/common/feedback/messages";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import {
  deleteRefusedText,
  type RefusedText,
} from "@/database/repositories/refusedTexts";

import { confirmDiscard } from "../services/confirmDiscard";
import { QueueCard } from "./QueueCard";

export function RefusedTextCard({
  refusedText: { id, label, text, reason, refusedAt },
}: {
  refusedText: RefusedText;
}): ReactNode {
  const { t } = useTranslation(["sync", "common"]);
  const { formatRecentTime } = useFormatter();
  const { store } = useWorkspace();

  async function discardText(): Promise<void> {
    if (await confirmDiscard(t)) await deleteRefusedText(store, id);
  }

  return (
    <QueueCard
      icon="text"
      title={label}
      location={null}
      caption={
        <Text variant="caption" tone="muted">
          {t("queue.editedAt", { time: formatRecentTime(refusedAt) })}
        </Text>
      }
      problem={t("refused.problem", {
        reason: getErrorMessage({ code: reason }),
      })}
      actions={
        <Button
          variant="text"
          label={t("queue.discard")}
          onPress={() => runTask(discardText)}
        />
      }
    >
      <Text selectable>{text}</Text>
    </QueueCard>
  );
}

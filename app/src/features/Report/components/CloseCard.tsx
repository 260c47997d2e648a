import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { ListRow } from "@/common/components/ListRow";
import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask, showMessage } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { closeAudit } from "@/database/repositories/auditClosing";

import {
  type CloseIssue,
  describeCloseIssue,
  listCloseIssues,
} from "../services/closeIssues";
import type { Report } from "../services/reportModel";

const ICON_SIZE = 32;

export function CloseCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const { store } = useWorkspace();
  const { haptics } = useServices().core;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { audit, closeCheck, contentHash } = report;
  const auditId = audit.id;
  const issues = listCloseIssues(closeCheck, t);

  function openIssue({ route, questions }: CloseIssue): void {
    if (route === "QuestionStep") {
      navigation.navigate(route, { auditId, questionId: questions[0]?.id });
    } else if (route === "Sync") {
      navigation.navigate(route);
    } else {
      navigation.navigate(route, { auditId });
    }
  }

  async function confirmClose(): Promise<void> {
    const issueLines = issues.map(({ title }) => `\n• ${title}`).join("");
    const reminder = issueLines && `\n\n${t("close.unresolved")}${issueLines}`;
    const isConfirmed = await askConfirmation({
      title: t("close.title"),
      message: t("close.message") + reminder,
      confirmLabel: t("close.button"),
    });
    if (!isConfirmed) return;
    await flushAutosaves();
    await closeAudit(store, { auditId, contentHash });
    haptics.play("success");
    showMessage(t("close.done"));
  }

  return (
    <Card title={t("check.title")} isFlush>
      {issues.length === 0 && (
        <ListRow
          title={t("check.ready")}
          leading={<IconTile icon="check" tone="positive" size={ICON_SIZE} />}
          hasDivider
        />
      )}
      {issues.map((issue) => (
        <ListRow
          key={issue.title}
          title={issue.title}
          description={describeCloseIssue(issue, t)}
          leading={
            <IconTile
              icon={issue.isBlocking ? "close" : "exclamation-thick"}
              tone={issue.isBlocking ? "negative" : "warning"}
              size={ICON_SIZE}
            />
          }
          hasDivider
          onPress={() => openIssue(issue)}
        />
      ))}
      <Button
        variant="primary"
        icon="lock-outline"
        label={t("close.button")}
        isDisabled={closeCheck.blockers.length > 0}
        onPress={() => runTask(confirmClose)}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  button: { margin: isPhone ? 16 : 20, marginTop: 8 },
}));

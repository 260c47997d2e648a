import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SeverityBadge } from "@/common/components/Badge";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useFindings } from "@/common/hooks/auditQueries";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import type { AuditDetail } from "@/database/repositories/auditQueries";

const VISIBLE_COUNT = 3;

export function FindingsPreview({ audit }: { audit: AuditDetail }): ReactNode {
  const { t } = useTranslation(["audits", "common"]);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const auditId = audit.id;
  const findings = useFindings(auditId).data ?? [];
  const openFindings = () => navigation.navigate("Findings", { auditId });
  return (
    <Card
      title={t(
        audit.status === "closed" ? "common:findings" : "detail.findingsSoFar",
      )}
      action={
        findings.length > 0 && (
          <Button
            variant="text"
            label={t("detail.seeAll")}
            onPress={openFindings}
          />
        )
      }
      style={styles.card}
    >
      {findings.length === 0 && (
        <Text tone="muted">{t("detail.noFindings")}</Text>
      )}
      {findings
        .slice(0, VISIBLE_COUNT)
        .map(({ id, questionId, questionNumber, severity, description }) => (
          <Touchable
            key={id}
            onPress={
              questionId
                ? () =>
                    navigation.navigate("QuestionStep", { auditId, questionId })
                : openFindings
            }
            style={styles.finding}
          >
            <Row wrap>
              <SeverityBadge severity={severity} />
              {questionNumber !== null && (
                <Text variant="caption" tone="muted">
                  {t("common:questionNumber", { number: questionNumber })}
                </Text>
              )}
            </Row>
            <Text numberOfLines={2}>{description}</Text>
          </Touchable>
        ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexGrow: 1 },
  finding: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: 4,
    paddingTop: 12,
  },
}));

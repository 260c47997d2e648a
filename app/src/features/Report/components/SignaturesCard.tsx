import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/common/components/Badge";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { IconButton } from "@/common/components/IconButton";
import { SignatureImage } from "@/common/components/SignatureImage";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { deleteSignature } from "@/database/repositories/signatures";

import type { Report, ReportSignature } from "../services/reportModel";
import { joinParts } from "../services/reportText";

interface SignatureEntryProps {
  signature: ReportSignature;
  isRemovable: boolean;
}

function SignatureEntry({
  signature,
  isRemovable,
}: SignatureEntryProps): ReactNode {
  const { t } = useTranslation("report");
  const { formatDateTime } = useFormatter();
  const { store } = useWorkspace();
  const name = signature.operatorName;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("signatures.removeTitle"),
      message: t("signatures.removeMessage", { name }),
      confirmLabel: t("signatures.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSignature(store, signature.id);
  }

  return (
    <Column gap={8} align="flex-start">
      <SignatureImage signature={signature} />
      <Row style={styles.signer}>
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="muted">
            {joinParts([
              signature.operatorRole,
              formatDateTime(signature.signedAt),
            ])}
          </Text>
        </Column>
        {isRemovable && (
          <IconButton
            icon="trash-can-outline"
            label={t("signatures.remove", { name })}
            onPress={() => runTask(confirmRemoval)}
          />
        )}
      </Row>
      {signature.isOutdated && (
        <Badge label={t("signatures.outdated")} tone="warning" icon="alert" />
      )}
    </Column>
  );
}

export function SignaturesCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation("report");
  const navigation = useAppNavigation();
  const { audit, signatures } = report;
  return (
    <Card title={t("signatures.title")}>
      {signatures.length === 0 && (
        <Text tone="muted">{t("signatures.none")}</Text>
      )}
      {signatures.map((signature) => (
        <SignatureEntry
          key={signature.id}
          signature={signature}
          isRemovable={audit.isEditable}
        />
      ))}
      {audit.isEditable && (
        <Button
          variant="tonal"
          icon="draw"
          label={t("signatures.add")}
          onPress={() =>
            navigation.navigate("Signature", { auditId: audit.id })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ signer: { alignSelf: "stretch" } });
